import { setTimeout as sleep } from 'node:timers/promises';
import { WRITE_TIMEOUT_MS } from '../../../ports/serial';
import type { Port } from './transfer';

/** Asking the system takes a thread, so one question serves the writes of this long. */
const ASK_AFTER_MS = 50;
const PATIENCE_MS = 100;
/** With parity and two stop bits. */
const MOST_BITS_A_BYTE = 12;

export interface Outflow {
  noteWritten(byteCount: number, baud: number): void;
  /** What the next write has to wait for, if the system has not been seen empty for a while. */
  backlog(): Promise<void> | null;
  /** The system still holds bytes that should have crossed the wire well before now. */
  isStalled(): boolean;
  /** Lets the last bytes leave, or drops them if they cannot. */
  finish(): Promise<void>;
}

/** Watches written bytes leave. The system would take seconds of moves for a stalled device. */
export function watchOutflow(port: Pick<Port, 'drain' | 'flush'>): Outflow {
  let draining: Promise<void> | null = null;
  let askedAtMs = Infinity;
  let emptyAtMs = 0;

  async function awaitEmpty(): Promise<void> {
    await sleep(ASK_AFTER_MS);
    askedAtMs = performance.now();
    await port.drain().catch(() => {});
    askedAtMs = Infinity;
    draining = null;
  }

  return {
    noteWritten(byteCount, baud) {
      const wireMs = (1000 * byteCount * MOST_BITS_A_BYTE) / baud;
      emptyAtMs = Math.max(emptyAtMs, performance.now() + wireMs);
      draining ??= awaitEmpty();
    },
    backlog: () => (performance.now() > askedAtMs + PATIENCE_MS ? draining : null),
    isStalled: () => performance.now() > Math.max(askedAtMs, emptyAtMs) + PATIENCE_MS,
    async finish() {
      const patienceMs = Math.max(0, emptyAtMs - performance.now()) + WRITE_TIMEOUT_MS;
      const isStuck = await Promise.race([port.drain(), sleep(patienceMs, true, { ref: false })]);
      if (isStuck) await port.flush();
    },
  };
}
