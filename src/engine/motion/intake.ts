import type { Clock } from '../../ports/clock';
import type { Wiring } from '../../model/wiring';
import type { Move } from '../../model/commands/command';
import { DONE, refuse, type Result } from '../../support/result';
import type { QueuedMove, Stream } from './items';
import type { Queue } from './queue';
import { createStreamWatch } from './streamWatch';
import { pieceLength } from './wire';

export const MAX_QUEUED_LINES = 1000;
/** A servo command that would wait longer than this is refused. */
const MAX_BACKLOG_MS = 30_000;
const MAX_RAW_BYTES = 65_536;
/** Raw text is never thinned, so it may fill the queue for far longer. */
const MAX_RAW_BACKLOG_MS = 300_000;
const QUEUE_FULL = refuse('the queue is full: send more slowly or raise the baud rate');

/** The queue's door: it refuses what does not fit, and thins a stream that outruns the wire. */
export interface Intake {
  move(move: QueuedMove): Result;
  program(line: string, ending: string): Result;
  raw(bytes: Uint8Array, readsAs: Move | null): Result;
  /** Every line counts again, until a stream next outruns the wire. */
  endThinning(): void;
}

interface Dependencies {
  clock: Clock;
  queue: Queue;
  wiring(): Wiring;
  byteMs(): number;
  lagMs(): number;
  onReplaced(count: number): void;
}

export function createIntake({
  clock,
  queue,
  wiring,
  byteMs,
  lagMs,
  onReplaced,
}: Dependencies): Intake {
  const outruns = { slider: createStreamWatch(), udp: createStreamWatch() };
  const thinned = new Set<Stream>();

  const isFull = (): boolean =>
    queue.length() >= MAX_QUEUED_LINES || queue.backlogMs() > MAX_BACKLOG_MS;

  function isThinned(stream: Stream): boolean {
    // On a board that finishes each move first, every older slider position is pure delay.
    const outrun =
      outruns[stream](clock.nowMs(), lagMs()) ||
      (stream === 'slider' && wiring().profile.queuesMoves);
    if (outrun && !thinned.has(stream)) {
      thinned.add(stream);
      onReplaced(queue.thin(stream));
    }
    return thinned.has(stream);
  }

  return {
    move(move) {
      const { source, timeMs, wireMs } = move;
      const costMs = Math.max(wireMs, wiring().profile.queuesMoves ? (timeMs ?? 0) : 0);
      const thins = (source === 'slider' || source === 'udp') && isThinned(source);
      if (isFull() && !move.urgent) return QUEUE_FULL;
      if (!thins) queue.push(move, costMs);
      else if (queue.pushNewest({ ...move, source }, costMs)) onReplaced(1);
      return DONE;
    },

    program(line, ending) {
      if (isFull()) return QUEUE_FULL;
      queue.push({ kind: 'program', line, ending }, (line.length + ending.length) * byteMs());
      return DONE;
    },

    raw(bytes, move) {
      if (bytes.length > MAX_RAW_BYTES) return refuse(`text is over ${MAX_RAW_BYTES} bytes`);
      if (queue.backlogMs() + bytes.length * byteMs() > MAX_RAW_BACKLOG_MS) return QUEUE_FULL;
      if (queue.length() >= MAX_QUEUED_LINES) return QUEUE_FULL;
      const length = pieceLength(byteMs());
      for (let start = 0; start < bytes.length; start += length) {
        const piece = bytes.subarray(start, start + length);
        const readsAs = start + length >= bytes.length ? move : null;
        queue.push({ kind: 'raw', bytes: piece, readsAs }, piece.length * byteMs());
      }
      return DONE;
    },

    endThinning: () => thinned.clear(),
  };
}
