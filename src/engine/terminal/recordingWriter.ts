import type { Clock } from '../../ports/clock';
import { messageOf } from '../../support/result';
import { createDeferred } from '../timing/throttle';

/** The most that a killed process can lose. */
export const FLUSH_DELAY_MS = 250;
/** A minute and a half at 921600 baud. Past it the disk is taken for dead. */
export const MAX_BACKLOG_BYTES = 8 * 1024 * 1024;
/** So that catching up after a stall holds up no servo. */
const READS_PER_APPEND = 500;

/** Gathers reads into few appends, in order and one at a time. */
export function createRecordingWriter(
  clock: Clock,
  append: (bytes: Uint8Array) => Promise<void>,
  onFailure: (message: string) => void,
) {
  const waiting: Uint8Array[] = [];
  let backlogBytes = 0;
  /** It stays rejected after a failure, so nothing is written after a gap. */
  let drained = Promise.resolve();
  const flushSoon = createDeferred(clock, FLUSH_DELAY_MS, () => void flush());

  async function drain(): Promise<void> {
    // Reads that come meanwhile wait for the next flush, or a fast stream would never be batched.
    for (const due = waiting.splice(0); due.length > 0;) {
      const reads = due.splice(0, READS_PER_APPEND);
      const batch = new Uint8Array(reads.reduce((sum, { length }) => sum + length, 0));
      let offset = 0;
      for (const read of reads) {
        batch.set(read, offset);
        offset += read.length;
      }
      await append(batch);
      backlogBytes -= batch.length;
    }
  }

  function flush(): Promise<void> {
    flushSoon.cancel();
    return (drained = drained.then(drain)).catch((error) => onFailure(messageOf(error)));
  }

  return {
    /** Resolves once everything so far is in the file, or has failed. */
    flush,
    write(bytes: Uint8Array): void {
      if ((backlogBytes += bytes.length) > MAX_BACKLOG_BYTES)
        return onFailure('the disk cannot keep up');
      waiting.push(bytes);
      flushSoon.request();
    },
  };
}
