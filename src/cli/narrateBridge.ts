import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core/createCore';
import type { Cancel } from '../ports/cancel';
import type { RunOptions } from './runOptions';

/** Prints each change of the device and the server. Traffic is left out: printing can block. */
export function narrateBridge(core: Core, { serial, listen }: RunOptions): Cancel {
  const { store, stored } = core;

  function narrate<Value>(source: Atom<Value>, describe: (value: Value) => string | null): Cancel {
    let last: string | null = null;
    function print(): void {
      const line = describe(store.get(source));
      if (line === null || line === last) return;
      console.log(line);
      last = line;
    }
    print();
    return store.sub(source, print);
  }

  if (stored.remote.getStored().paused) {
    console.log('Remote control is paused in the app. That does not hold for the bridge.');
  }

  const cancels = [
    narrate(core.connection.sessionAtom, ({ state, device, errorMessage }) => {
      if (state === 'connected') {
        return `Connected to ${device?.name} at ${stored.settings.get().baud} baud`;
      }
      if (state === 'error') return `${errorMessage} (retrying)`;
      if (state !== 'none') return null;
      return serial
        ? `Waiting for ${serial}`
        : 'Waiting for a CH340. For another chip, or one of several, pass --serial.';
    }),
    narrate(core.remote.serverAtom, ({ status, address }) => {
      if (status === 'off') return null;
      return status === 'listening'
        ? `Listening on UDP ${address?.host}:${stored.remote.get().port}`
        : `Waiting for a network with the address ${listen}`;
    }),
  ];
  return () => cancels.forEach((cancel) => cancel());
}
