/** A device streams once it has talked for this long, unasked and with no pause. */
const STREAMING_AFTER_MS = 250;
const PAUSE_MS = 100;
const LONGEST_REST_MS = 20;
/** Linux holds 4 kB for its reader. Over half of that stays free, for when this process is late. */
const GATHERED_BYTES = 1800;
/** After such a read, more is probably waiting. */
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
  let stream = { startMs: 0, bytes: 0 };
  let readAtMs = -Infinity;
  return {
    noteWrite: () => void (readAtMs = -Infinity),
    restMsAfter(readBytes, baud) {
      const nowMs = performance.now();
      if (nowMs - readAtMs > PAUSE_MS) stream = { startMs: nowMs, bytes: 0 };
      readAtMs = nowMs;
      stream.bytes += readBytes;
      const lastedMs = nowMs - stream.startMs;
      if (lastedMs < STREAMING_AFTER_MS || readBytes > NEARLY_FULL_BYTES) return 0;
      // A device with native USB ignores the baud rate.
      const bytesPerMs = Math.max(baud / BITS_PER_BYTE / 1000, stream.bytes / lastedMs);
      return Math.floor(Math.min(LONGEST_REST_MS, GATHERED_BYTES / bytesPerMs));
    },
  };
}
