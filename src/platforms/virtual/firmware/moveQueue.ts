import type { Cancel } from '../../../support/cancel';
import type { Pulses } from '../horns';
import type { Hardware } from './firmware';

export interface QueuedMove {
  pulses: Pulses;
  timeMs: number;
  pauseMs?: number;
  onDone(): void;
}

export interface MoveQueue {
  /** A full queue drops the move without a word. Either way, a frozen queue runs again. */
  add(move: QueuedMove): void;
  /** Abandons the running move where it is. Waiting moves stay. */
  freeze(): void;
  clear(): void;
}

/** For firmware that finishes each move before it starts the next. */
export function createMoveQueue(
  { clock, horns }: Hardware,
  { capacity, stepMs }: { capacity: number; stepMs?: number },
): MoveQueue {
  const waiting: QueuedMove[] = [];
  let cancelRunning: Cancel | null = null;

  function runNext(): void {
    const move = cancelRunning ? undefined : waiting.shift();
    if (!move) return;
    horns.drive(move.pulses, move.timeMs, stepMs);
    cancelRunning = clock.at(clock.nowMs() + move.timeMs + (move.pauseMs ?? 0), () => {
      cancelRunning = null;
      move.onDone();
      runNext();
    });
  }

  function freeze(): void {
    cancelRunning?.();
    cancelRunning = null;
    horns.freeze();
  }

  return {
    add(move) {
      if (waiting.length < capacity) waiting.push(move);
      runNext();
    },
    freeze,
    clear() {
      waiting.length = 0;
      freeze();
    },
  };
}
