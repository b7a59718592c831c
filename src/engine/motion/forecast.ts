import { PULSE_RANGE_US } from '../../model/pose';
import type { Positions } from './positions';
import type { Queue } from './queue';

/** The servos as a move that is queued now will find them. */
export interface Forecast {
  positions: Positions;
  /** When that move will start. */
  atMs: number;
}

/** Plays what is waiting onto a copy of the positions, from when the first of it can start. */
export function forecast(written: Positions, queue: Queue, firstStartMs: number): Forecast {
  const positions = queue.length() === 0 ? written : written.copy();
  let atMs = firstStartMs;
  for (const { moves, costMs } of queue.waiting()) {
    for (const { targets, timeMs } of moves) {
      for (const target of targets) positions.begin(target, PULSE_RANGE_US, atMs, timeMs ?? 0);
    }
    atMs += costMs;
  }
  return { positions, atMs };
}
