/** A device streams once it has talked for this long, unasked and with no pause. */
const STREAMING_AFTER_MS = 250;
const PAUSE_MS = 50;
const LONGEST_REST_MS = 20;
/** Linux holds 4 kB for its reader. Over half of that stays free, for when this process is late. */
const GATHERED_BYTES = 1800;
/** Native USB, which ignores the baud rate, or a process that was late. */
const NEARLY_FULL_BYTES = 3500;
const BITS_PER_BYTE = 10;

/**
 * Waking for each of a thousand USB packets a second costs more than all else in a recording, so a
 * stream is read in gulps. An answer, or a burst, is read at once.
 */
export interface Gathering {
  noteWrite(): void;
  restMsAfter(readBytes: number, baud: number): number;
}

export function createGathering(): Gathering {
  let startMs = 0;
  let readAtMs = -Infinity;
  return {
    noteWrite: () => void (startMs = performance.now()),
    restMsAfter(readBytes, baud) {
      const nowMs = performance.now();
      if (nowMs - readAtMs > PAUSE_MS || readBytes > NEARLY_FULL_BYTES) startMs = nowMs;
      readAtMs = nowMs;
      if (nowMs - startMs < STREAMING_AFTER_MS) return 0;
      return Math.min(LONGEST_REST_MS, (1000 * GATHERED_BYTES * BITS_PER_BYTE) / baud);
    },
  };
}
