import { boardTimeMs } from '../../model/boards/board';
import type { Move } from '../../model/commands/command';
import { DONE, refuse, type Result } from '../../support/result';
import type { Frames } from '../drivers/driver';
import type { Input, Stream } from './inputs';
import { watchStream } from './overload';
import type { Entry } from './queue';
import type { MotionParts } from './createMotion';

export const MAX_QUEUED = 1000;
/** A servo command that would wait longer than this is refused. */
const MAX_BACKLOG_MS = 30_000;
const MAX_RAW_BYTES = 65_536;
/** Raw text is never thinned, so it may fill the queue for far longer. */
const MAX_RAW_BACKLOG_MS = 300_000;
const QUEUE_FULL = refuse('the queue is full: send more slowly or raise the baud rate');
const NO_MOVE: Move = { targets: [], timeMs: null };

/** The queue's door: it refuses what does not fit, and thins a stream that outruns the wire. */
export type Intake = ReturnType<typeof createIntake>;

export function createIntake(parts: MotionParts, onReplaced: (count: number) => void) {
  const { queue, wire, wiring } = parts;
  const watches = new Map<Stream, ReturnType<typeof watchStream>>();

  const isFull = (limitMs = MAX_BACKLOG_MS): boolean =>
    queue.entries().length >= MAX_QUEUED || queue.backlogMs() > limitMs;

  function entryOf(kind: Entry['kind'], input: Input, frames: Frames, move: Move): Entry {
    const { targets, timeMs, pauseMs } = move;
    const boardMs = boardTimeMs(wiring().profile, timeMs) + (pauseMs ?? 0);
    return { kind, input, targets, timeMs, pauseMs, frames, wireMs: wire.timeMs(frames), boardMs };
  }

  function isThinned(entry: Entry, stream: Stream): boolean {
    if (!watches.has(stream)) watches.set(stream, watchStream(parts, stream, onReplaced));
    return watches.get(stream)!(entry);
  }

  return {
    move(
      move: Move,
      input: Input,
      { ending, mayShare }: Pick<Entry, 'ending' | 'mayShare'>,
    ): Result {
      const entry = entryOf('move', input, wire.driver().move(move, ending), move);
      const stream = input.stream && isThinned(entry, input.stream) ? input.stream : null;
      if (isFull()) return QUEUE_FULL;
      entry.ending = ending;
      entry.mayShare = mayShare;
      if (!stream) queue.push(entry);
      else if (queue.pushNewest(entry, stream)) onReplaced(1);
      return DONE;
    },

    /** For bringing joints to rest, which is never refused. */
    force: (move: Move): void => queue.push(entryOf('move', {}, wire.driver().move(move), move)),

    /** A queue that is full of moves still takes it. */
    relax(relaxed: readonly number[], input: Input, frames: Frames): Result {
      if (queue.entries().length >= 2 * MAX_QUEUED) return QUEUE_FULL;
      queue.push({ ...entryOf('relax', input, frames, NO_MOVE), relaxed });
      return DONE;
    },

    line(frames: Frames, input: Input, answer?: Entry['answer']): Result {
      if (isFull()) return QUEUE_FULL;
      queue.push({ ...entryOf('line', input, frames, NO_MOVE), answer });
      return DONE;
    },

    program(frames: Frames, input: Input): Result {
      if (isFull()) return QUEUE_FULL;
      queue.push(entryOf('program', input, frames, NO_MOVE));
      return DONE;
    },

    raw(bytes: Uint8Array, input: Input, readsAs?: Move | null): Result {
      if (bytes.length > MAX_RAW_BYTES) return refuse(`text is over ${MAX_RAW_BYTES} bytes`);
      if (isFull(MAX_RAW_BACKLOG_MS - wire.timeMs([bytes]))) return QUEUE_FULL;
      const length = wire.pieceLength();
      for (let start = 0; start < bytes.length; start += length) {
        const move = (start + length >= bytes.length && readsAs) || NO_MOVE;
        queue.push(entryOf('raw', input, [bytes.subarray(start, start + length)], move));
      }
      return DONE;
    },

    /** Every move counts again, until a stream next outruns the wire. */
    endThinning: (): void => watches.clear(),
  };
}
