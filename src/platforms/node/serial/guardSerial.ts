import type { SerialLink } from '../../../ports/serial';
import type { NodeSerial } from './createNodeSerial';

export interface GuardedSerial {
  serial: NodeSerial;
  setStopText(stopText: string | null): void;
  /** Shuts the engine out, writes the stop text after any write in flight, and closes the port. */
  halt(): Promise<void>;
}

const ignore = (): void => {};

/** Stops the machine on behalf of an engine that is lost, or about to be. */
export function guardSerial(serial: NodeSerial): GuardedSerial {
  const halts = new Set<() => Promise<void>>();
  let stopText: string | null = null;
  let halted: Promise<void> | null = null;
  let opening: Promise<unknown> = Promise.resolve();

  function guard(link: SerialLink): SerialLink {
    let writing: Promise<void> = Promise.resolve();

    async function halt(): Promise<void> {
      await writing.catch(ignore);
      // If this fails, the device is gone or deaf, and nothing more can be done for it.
      if (stopText !== null) await link.write(Buffer.from(stopText)).catch(ignore);
      await link.close();
    }
    halts.add(halt);

    return {
      ...link,
      // Once halted, the engine's writes are dropped: nothing may follow the stop.
      write: (bytes) => halted ?? (writing = link.write(bytes)),
      close: () => halted ?? link.close().then(() => void halts.delete(halt)),
    };
  }

  return {
    serial: {
      ...serial,
      open(...request) {
        if (halted) return Promise.reject(new Error('The program is shutting down'));
        const opened = serial.open(...request).then(guard);
        opening = Promise.allSettled([opening, opened]).then(ignore);
        return opened;
      },
    },
    setStopText(text) {
      if (!halted) stopText = text;
    },
    halt: () =>
      (halted ??= opening.then(() => Promise.all([...halts].map((halt) => halt()))).then(ignore)),
  };
}
