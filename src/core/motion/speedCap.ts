import type { Rig } from '../channels/rig';
import type { Move } from '../commands/command';
import type { Target } from '../model/pose';
import { clamp } from '../support/check';
import type { Positions } from './positions';

/** The least time in which every target can be reached within its channel's speed cap. */
export function cappedTimeMs(
  rig: Rig,
  positions: Positions,
  targets: readonly Target[],
  atMs: number,
): number {
  let timeMs = 0;
  for (const target of targets) {
    const found = rig.channels.get(target.channel);
    if (!found?.setup.speedCapUsPerS) continue;
    const distanceUs = positions.distanceUs(target, found.rangeUs, atMs);
    timeMs = Math.max(timeMs, Math.ceil((1000 * distanceUs) / found.setup.speedCapUsPerS));
  }
  return timeMs;
}

export interface FittedMove {
  now: Move;
  /** What is left when the move is longer than the board allows. */
  restMs: number;
}

/** Lengthens a move to its speed caps, and cuts off as much as the board can take in one line. */
export function fitMove(rig: Rig, positions: Positions, move: Move, atMs: number): FittedMove {
  const { timeRangeMs } = rig.profile;
  const { targets } = move;
  const timeMs = Math.max(move.timeMs ?? 0, cappedTimeMs(rig, positions, targets, atMs));
  if (move.timeMs === null && timeMs === 0) return { now: move, restMs: 0 };

  const canCut =
    timeMs > timeRangeMs.max &&
    targets.some(({ channel }) => positions.estimateUs(channel, atMs) !== null);
  if (!canCut) return { now: { targets, timeMs: clamp(timeMs, timeRangeMs) }, restMs: 0 };

  const pieceMs = Math.round(timeMs / Math.ceil(timeMs / timeRangeMs.max));
  const partWay = targets.map(({ channel, pulseUs }) => {
    const fromUs = positions.estimateUs(channel, atMs) ?? pulseUs;
    return { channel, pulseUs: Math.round(fromUs + ((pulseUs - fromUs) * pieceMs) / timeMs) };
  });
  return { now: { targets: partWay, timeMs: pieceMs }, restMs: timeMs - pieceMs };
}
