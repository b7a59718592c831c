import type { Atom } from 'jotai/vanilla';
import type { Engine } from '../engine/createEngine';
import type { Cancel } from '../support/cancel';
import type { RunOptions } from './runOptions';

/** Prints each change of the device and the server. Traffic is left out: printing can block. */
export function narrateBridge(engine: Engine, { serial, listen }: RunOptions): Cancel {
  const { atoms, library } = engine;

  function narrate<Value>(source: Atom<Value>, describe: (value: Value) => string | null): Cancel {
    let last: string | null = null;
    function print(): void {
      const line = describe(atoms.get(source));
      if (line === null || line === last) return;
      console.log(line);
      last = line;
    }
    print();
    return atoms.sub(source, print);
  }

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
        : 'Waiting for a CH340. For another chip, or one of several, pass --serial.';
    }),
    narrate(engine.remote.serverAtom, ({ status, address }) => {
      if (status === 'off') return null;
      return status === 'listening'
        ? `Listening on UDP ${address?.host}:${library.remote.get().port}`
        : `Waiting for a network with the address ${listen}`;
    }),
  ];
  return () => cancels.forEach((cancel) => cancel());
}
