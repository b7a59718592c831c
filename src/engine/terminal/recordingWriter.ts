import type { Clock } from '../../ports/clock';
import type { RecordingFile } from '../../ports/recordings';
import { messageOf } from '../../support/messageOf';
import { createDeferred } from '../timing/throttle';

/** The most that a killed process can lose. */
export const FLUSH_DELAY_MS = 250;
/** A minute and a half at 921600 baud. Past it the disk is taken for dead. */
export const MAX_BACKLOG_BYTES = 8 * 1024 * 1024;
const MAX_APPEND_BYTES = 256 * 1024;

export interface RecordingWriter {
  write(bytes: Uint8Array): void;
  /** Resolves once everything so far is in the file, or has failed. */
  flush(): Promise<void>;
}

interface WriterOptions {
  clock: Clock;
  /** It may still be opening: bytes wait for it. */
  file: Promise<RecordingFile>;
  onWritten(sizeBytes: number): void;
  /** At most once. The file holds an unbroken start of the stream, and nothing after a gap. */
  onFailure(message: string): void;
}

/** Gathers reads into few appends, in order and one at a time. */
export function createRecordingWriter(options: WriterOptions): RecordingWriter {
  const { clock, file, onWritten, onFailure } = options;
  let waiting: Uint8Array[] = [];
  let backlogBytes = 0;
  let sizeBytes = 0;
  let hasFailed = false;
  let drained = Promise.resolve();
  const flushSoon = createDeferred(clock, FLUSH_DELAY_MS, () => void flush());

  function fail(message: string): void {
    if (hasFailed) return;
    hasFailed = true;
    onFailure(message);
  }

  function takeBatch(): Uint8Array {
    let count = 0;
    let length = 0;
    while (count < waiting.length && length < MAX_APPEND_BYTES) {
      length += (waiting[count++] as Uint8Array).length;
    }
    const batch = new Uint8Array(length);
    let offset = 0;
    for (const read of waiting.splice(0, count)) {
      batch.set(read, offset);
      offset += read.length;
    }
    return batch;
  }

  async function drain(): Promise<void> {
    try {
      // Reads that come meanwhile wait for the next flush, or a fast stream would never be batched.
      for (let dueBytes = backlogBytes; dueBytes > 0;) {
        const batch = takeBatch();
        await (await file).append(batch);
        dueBytes -= batch.length;
        backlogBytes -= batch.length;
        onWritten((sizeBytes += batch.length));
      }
    } catch (error) {
      waiting = [];
      backlogBytes = 0;
      fail(messageOf(error));
    }
  }

  function flush(): Promise<void> {
    flushSoon.cancel();
    return (drained = drained.then(drain));
  }

  return {
    flush,
    write(bytes) {
      if (hasFailed) return;
      if (backlogBytes + bytes.length > MAX_BACKLOG_BYTES) return fail('the disk cannot keep up');
      waiting.push(bytes);
      backlogBytes += bytes.length;
      flushSoon.request();
    },
  };
}
