import type { Cancel } from '../../../support/cancel';
import type { Pulses } from '../horns';
import type { Hardware } from './firmware';

interface QueuedMove {
  pulses: Pulses;
  timeMs: number;
  pauseMs?: number;
  onDone(): void;
}

export interface MoveQueue {
  /** A full queue drops the move without a word. Either way, a frozen queue runs again. */
  add(move: QueuedMove): void;
  /** Abandons the running move where it is, and returns its targets. Waiting moves stay. */
  freeze(): Pulses | undefined;
  clear(): void;
}

/** For firmware that finishes each move before it starts the next. */
export function createMoveQueue(
  { clock, horns }: Hardware,
  { capacity, stepMs }: { capacity: number; stepMs?: number },
): MoveQueue {
  const waiting: QueuedMove[] = [];
  let running: { pulses: Pulses; cancel: Cancel } | null = null;

  function runNext(): void {
    const move = running ? undefined : waiting.shift();
    if (!move) return;
    horns.drive(move.pulses, move.timeMs, stepMs);
    const cancel = clock.at(clock.nowMs() + move.timeMs + (move.pauseMs ?? 0), () => {
      running = null;
      move.onDone();
      runNext();
    });
    running = { pulses: move.pulses, cancel };
  }

  function freeze(): Pulses | undefined {
    const abandoned = running;
    running = null;
    abandoned?.cancel();
    horns.freeze();
    return abandoned?.pulses;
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
