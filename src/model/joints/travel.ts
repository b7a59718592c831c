import type { Range } from '../../support/range';
import { nearestStepUs } from '../boards/board';
import type { Move } from '../commands/command';
import { targetOn, type Target } from '../poses/pose';
import { reflect, type Wiring } from './wiring';

/** Where a servo probably is, and the range in which it may be. */
export interface Position extends Range {
  pulseUs: number;
}

/** Undefined for a servo that has never been driven. */
export type Locate = (channel: number) => Position | undefined;

export const exactly = (pulseUs: number): Position => ({ pulseUs, min: pulseUs, max: pulseUs });

export const isExact = (position?: Position): boolean =>
  position !== undefined && position.max - position.min < 1;

const travelMs = ({ min, max }: Range, toUs: number, usPerS: number): number =>
  Math.ceil((1000 * Math.max(toUs - min, max - toUs)) / usPerS);

/** The least time within every joint's speed cap, wherever it may start. A neutral has no cap. */
export function cappedTimeMs(wiring: Wiring, targets: readonly Target[], locate: Locate): number {
  let timeMs = 0;
  for (const { channel, pulseUs } of targets) {
    const wired = wiring.channels.get(channel);
    if (!wired?.joint.speedCapUsPerS) continue;
    if (pulseUs === wired.joint.homeUs && wired.isWheel) continue;
    const from = locate(channel) ?? wired.rangeUs;
    timeMs = Math.max(timeMs, travelMs(from, pulseUs, wired.joint.speedCapUsPerS));
  }
  return timeMs;
}

/** The move with the time that the board gives it, to keep to the speeds that it names. */
export function atOwnSpeeds(move: Move, locate: Locate): Move {
  let timeMs = 0;
  for (const { channel, pulseUs, speedUsPerS } of move.targets) {
    const from = speedUsPerS && locate(channel);
    if (from) timeMs = Math.max(timeMs, travelMs(from, pulseUs, speedUsPerS));
  }
  return timeMs > (move.timeMs ?? 0) ? { ...move, timeMs } : move;
}

/** The way-point at that share of a move. A joint with no known start goes the whole way. */
export function partWay(
  wiring: Wiring,
  targets: readonly Target[],
  startUs: (channel: number) => number | undefined,
  share: number,
): Target[] {
  const onStep = (pulseUs: number): number => nearestStepUs(pulseUs, wiring.profile.unit.range);
  function partWayUs({ channel, pulseUs }: Target): number {
    // A mirror is reflected, not rounded apart from its leader.
    const { joint, leader } = wiring.channels.get(channel) ?? {};
    const led = leader && targetOn(targets, leader.channel);
    if (joint && leader && led) return onStep(reflect(partWayUs(led), leader, joint));
    const fromUs = startUs(channel) ?? pulseUs;
    return onStep(fromUs + (pulseUs - fromUs) * share);
  }
  return targets.map((target) => ({ channel: target.channel, pulseUs: partWayUs(target) }));
}
