import { setTimeout as sleep } from 'node:timers/promises';
import { WRITE_TIMEOUT_MS } from '../../../ports/serial';
import type { Port } from './transfer';

/** A device has stalled when the system holds bytes for this much longer than their wire time. */
const STALL_MS = 100;
/** With parity and two stop bits. */
const MOST_BITS_A_BYTE = 12;

export interface Outflow {
  noteWritten(byteCount: number, baud: number): void;
  /** Null while the device keeps up. Otherwise it resolves when the device has caught up. */
  stall(): Promise<void> | null;
  /** Lets the last bytes leave, or drops them if they cannot. */
  finish(): Promise<void>;
}

/** Watches written bytes leave. The system would take seconds of moves for a stalled device. */
export function watchOutflow(port: Pick<Port, 'drain' | 'flush'>): Outflow {
  let draining: Promise<void> | null = null;
  let overdueAtMs = Infinity;
  const done = (): void => void (draining = null);

  return {
    noteWritten(byteCount, baud) {
      if (draining) return;
      overdueAtMs = performance.now() + (1000 * byteCount * MOST_BITS_A_BYTE) / baud + STALL_MS;
      // Asking takes a thread, which the bytes on their way should not have to share a core with.
      draining = sleep(STALL_MS / 2)
        .then(() => port.drain())
        .then(done, done);
    },
    stall: () => (performance.now() > overdueAtMs ? draining : null),
    async finish() {
      const isStuck = await Promise.race([
        port.drain(),
        sleep(WRITE_TIMEOUT_MS, true, { ref: false }),
      ]);
      if (isStuck) await port.flush();
    },
  };
}
