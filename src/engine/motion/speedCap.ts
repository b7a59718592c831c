import { reflect, type Wiring } from '../../model/wiring';
import type { Move } from '../../model/commands/command';
import type { Target } from '../../model/pose';
import { clamp } from '../../support/check';
import type { Positions } from './positions';

/** The least time in which every target can be reached within its channel's speed cap. */
export function cappedTimeMs(
  wiring: Wiring,
  positions: Positions,
  targets: readonly Target[],
  atMs: number,
): number {
  let timeMs = 0;
  for (const target of targets) {
    const found = wiring.channels.get(target.channel);
    if (!found?.joint.speedCapUsPerS) continue;
    const distanceUs = positions.distanceUs(target, found.rangeUs, atMs);
    timeMs = Math.max(timeMs, Math.ceil((1000 * distanceUs) / found.joint.speedCapUsPerS));
  }
  return timeMs;
}

export interface FittedMove {
  now: Move;
  /** What is left when the move is longer than the board allows. */
  restMs: number;
}

/** Takes as much of a move as the board allows in one line. */
export function cutMove(
  wiring: Wiring,
  positions: Positions,
  { targets, timeMs }: Move & { timeMs: number },
  atMs: number,
): FittedMove {
  const { timeRangeMs } = wiring.profile;
  const canCut =
    timeMs > timeRangeMs.max &&
    targets.some(({ channel }) => positions.estimateUs(channel, atMs) !== null);
  if (!canCut) return { now: { targets, timeMs: clamp(timeMs, timeRangeMs) }, restMs: 0 };

  const pieceMs = Math.round(timeMs / Math.ceil(timeMs / timeRangeMs.max));
  function partWayUs({ channel, pulseUs }: Target): number {
    // A mirror is reflected, not rounded apart from its leader.
    const { joint, leader } = wiring.channels.get(channel) ?? {};
    const led = targets.find((other) => other.channel === leader?.channel);
    if (joint && leader && led) return reflect(partWayUs(led), leader, joint);
    const fromUs = positions.estimateUs(channel, atMs) ?? pulseUs;
    return Math.round(fromUs + ((pulseUs - fromUs) * pieceMs) / timeMs);
  }
  const partWay = targets.map((target) => ({
    channel: target.channel,
    pulseUs: partWayUs(target),
  }));
  return { now: { targets: partWay, timeMs: pieceMs }, restMs: timeMs - pieceMs };
}

/** Lengthens a move to its speed caps, then cuts it. */
export function fitMove(
  wiring: Wiring,
  positions: Positions,
  move: Move,
  atMs: number,
): FittedMove {
  const timeMs = Math.max(move.timeMs ?? 0, cappedTimeMs(wiring, positions, move.targets, atMs));
  if (move.timeMs === null && timeMs === 0) return { now: move, restMs: 0 };
  return cutMove(wiring, positions, { targets: move.targets, timeMs }, atMs);
}
