import { clamp } from '../../support/range';
import type { Easing } from '../sequences/sequence';

/** How fast a move starts and ends, as multiples of its mean speed. Between them it is a cubic. */
export type Ease = readonly [startSpeed: number, endSpeed: number];

/** Within this, a move never turns back or passes its end. */
const STEADY_SPEEDS = { min: 0, max: 3 };
/** A part of such a move can start or end faster than that. */
export const EASE_SPEEDS = { min: 0, max: 4 };

export const EASES: Record<Easing, Ease> = {
  linear: [1, 1],
  'ease-in': [0, 2],
  'ease-out': [2, 0],
  'ease-in-out': [0, 0],
};

export const thousandths = (value: number): number => Math.round(value * 1000) / 1000;

export const easeOf = (startSpeed: number, endSpeed: number, range = STEADY_SPEEDS): Ease => [
  thousandths(clamp(startSpeed, range)),
  thousandths(clamp(endSpeed, range)),
];

/** How much of the way is done at that share of the time. */
export function easedShare(startSpeed: number, endSpeed: number, t: number): number {
  const share =
    t * (startSpeed + t * (3 - 2 * startSpeed - endSpeed + t * (startSpeed + endSpeed - 2)));
  return share < 0 ? 0 : share > 1 ? 1 : share;
}

/** The same, for one of a step's four. */
export const shareBy = (easing: Easing, t: number): number =>
  easedShare(EASES[easing][0], EASES[easing][1], t);

const speedAt = (startSpeed: number, endSpeed: number, t: number): number =>
  6 * t * (1 - t) + startSpeed * (1 - t) * (1 - 3 * t) + endSpeed * t * (3 * t - 2);

/** The top speed, as a multiple of the mean. */
export function peakSpeedOf(startSpeed: number, endSpeed: number): number {
  const turn = (2 * startSpeed + endSpeed - 3) / (3 * (startSpeed + endSpeed - 2));
  const between = turn > 0 && turn < 1 ? speedAt(startSpeed, endSpeed, turn) : 0;
  return Math.max(startSpeed, endSpeed, between);
}

/** The ease of the part between two shares of the time, so that cutting a move changes nothing. */
export function partOf(ease: Ease, from: number, to: number): Ease {
  const meanSpeed = (easedShare(...ease, to) - easedShare(...ease, from)) / (to - from);
  if (!(meanSpeed > 0)) return EASES.linear;
  return easeOf(speedAt(...ease, from) / meanSpeed, speedAt(...ease, to) / meanSpeed, EASE_SPEEDS);
}
