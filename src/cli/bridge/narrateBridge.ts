import { findMismatch } from '../../engine/connection/deviceMatch';
import type { Engine } from '../../engine/createEngine';
import type { ListedSender } from '../../engine/inputs/udp/access';
import { quoteName } from '../../formats/faults';
import type { Cancel } from '../../support/cancel';
import { narrateSharing, narratorOf } from '../narrate';
import type { RunOptions } from '../runOptions';

const STANDINGS: Record<ListedSender['standing'], (address: string) => string> = {
  allowed: (address) => `${address} may command`,
  approved: (address) => `${address} may command, as approved in the app`,
  first: (address) => `${address} is in control, as the first sender`,
  refused: (address) => `Refused ${address}. To let it command, pass --allow ${address}`,
};

const faultLines = (fault: string | null): string[] => (fault ? [`Board: ${fault}`] : []);

/** Prints each change of the device, server and senders. Traffic is left out: printing can block. */
export function narrateBridge(engine: Engine, { serial, listen }: RunOptions): Cancel {
  const { atoms, library } = engine;
  const usbName = engine.joints.wiring().profile.usbName ?? 'CH340';

  const narrate = narratorOf(engine, console.log);

  const robots = library.robots.list();
  const robot = robots.find(({ id }) => id === library.robots.openId());
  if (robots.length > 1)
    console.log(`The robot is ${quoteName(robot!.name)}. --robot chooses another.`);
  for (const notice of atoms.get(library.setAside.noticesAtom)) console.log(notice);
  if (library.remote.getStored().paused) {
    console.log('Remote control is paused in the app. That does not hold for the bridge.');
  }

  const cancels = [
    narrate(engine.connection.sessionAtom, ({ state, device, errorMessage }) => {
      if (state === 'connected') {
        return `Connected to ${device?.name} at ${library.settings.get().baud} baud`;
      }
      if (state === 'error') return `${errorMessage} (retrying)`;
      if (state !== 'none') return null;
      return serial
        ? `Waiting for ${serial}`
        : `Waiting for ${/^[AF]/.test(usbName) ? 'an' : 'a'} ${usbName}. For another chip, or one of several, pass --serial.`;
    }),
    narrate(engine.connection.matchAtom, (match) => faultLines(findMismatch(match))),
    narrate(engine.motion.faultAtom, faultLines),
    narrate(engine.servos.alarmsAtom, (alarms) => alarms),
    narrate(engine.speaker.faultAtom, (fault) => fault ?? []),
    narrate(engine.shows.faultAtom, (fault) => fault ?? []),
    narrate(engine.remote.serverAtom, ({ status, address }) => {
      if (status === 'off') return null;
      return status === 'listening'
        ? `Listening on UDP ${address?.host}:${library.remote.get().port}`
        : `Waiting for a network with the address ${listen}`;
    }),
    narrate(engine.remote.access.stateAtom, ({ rule, senders }) =>
      rule === 'anyone'
        ? 'Anyone nearby may command'
        : senders.map(({ address, standing }) => STANDINGS[standing](address)),
    ),
    narrateSharing(engine, console.log),
  ];
  return () => cancels.forEach((cancel) => cancel());
}
