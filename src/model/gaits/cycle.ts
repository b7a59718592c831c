import { BOARD_PROFILES } from '../boards/board';
import type { Angles, Point } from '../linkage/figure';
import { GAIT_MOVES, PATTERN_NAMES, PATTERNS } from './gait';
import type { GaitMove, GaitSettings, PatternName } from './gait';
import { alongLeg, solveLeg, type Leg } from './legs';

/** No move is shorter, so that the same gait plays on any board. */
const LEAST_MOVE_MS = BOARD_PROFILES.standard.timeRangeMs.min;
const MOST_FRAMES = 24;

/** Where the body goes, in strides. */
const TRAVELS: Record<GaitMove, { ahead?: number; left?: number; turn?: number }> = {
  stand: {},
  forward: { ahead: 1 },
  back: { ahead: -1 },
  'turn-left': { turn: 1 },
  'turn-right': { turn: -1 },
  'step-left': { left: 1 },
  'step-right': { left: -1 },
};

/** Only a leg with a knee can reach sideways. */
export const movesOf = (legs: readonly Leg[]): GaitMove[] =>
  GAIT_MOVES.filter((move) => !TRAVELS[move].left || legs.every(({ knee }) => knee !== null));

export const patternsOf = (legs: readonly Leg[]): PatternName[] =>
  PATTERN_NAMES.filter((name) => PATTERNS[name].lifts.length === legs.length);

/** A swing takes one move up and one down. */
const leastFramesOf = (pattern: PatternName): number =>
  (2 * PATTERNS[pattern].beatCount) / PATTERNS[pattern].swingBeats;

export const leastPeriodMsOf = (pattern: PatternName): number =>
  leastFramesOf(pattern) * LEAST_MOVE_MS;

/** The pose at the end of each of a cycle's even moves, none of which is shorter than `leastMs`. */
export function* cycleOf(
  legs: readonly Leg[],
  settings: GaitSettings,
  move: GaitMove,
  leastMs = 0,
): Generator<Angles> {
  const { pattern, strideMm, liftMm, heightMm, periodMs, size } = settings;
  const rests = legs.map((leg) => alongLeg(leg, size, size.hipMm + size.thighMm, -heightMm));
  const solve = (feet: Point[]): Angles =>
    Object.assign({}, ...legs.map((leg, index) => solveLeg(leg, size, feet[index]!)));
  if (move === 'stand') return yield solve(rests);

  const { beatCount, swingBeats, liftsFor } = PATTERNS[pattern];
  const lifts = liftsFor?.[move] ?? PATTERNS[pattern].lifts;
  const { ahead = 0, left = 0, turn = 0 } = TRAVELS[move];
  const turnRadians = (turn * strideMm) / Math.max(...rests.map(([x, y]) => Math.hypot(x, y)));
  const fitting = Math.min(MOST_FRAMES, periodMs / Math.max(LEAST_MOVE_MS, leastMs));
  const frameCount = leastFramesOf(pattern) * (Math.floor(fitting / leastFramesOf(pattern)) || 1);
  const swingFrames = (frameCount * swingBeats) / beatCount;

  function footAt([x, y, z]: Point, sinceLift: number): Point {
    const swing = Math.PI * Math.min(1, sinceLift / swingFrames);
    const stance = Math.max(0, sinceLift - swingFrames) / (frameCount - swingFrames);
    // From half a stride behind its rest to half ahead through the air, then evenly back.
    const lead = -Math.cos(swing) / 2 - stance;
    const [cos, sin] = [Math.cos(lead * turnRadians), Math.sin(lead * turnRadians)];
    return [
      x * cos - y * sin + lead * ahead * strideMm,
      x * sin + y * cos + lead * left * strideMm,
      z + Math.sin(swing) * liftMm,
    ];
  }

  for (let frame = 1; frame <= frameCount; frame++) {
    const sinceLift = (beat: number): number =>
      (frame + frameCount - (beat * frameCount) / beatCount) % frameCount;
    yield solve(rests.map((rest, index) => footAt(rest, sinceLift(lifts[index]!))));
  }
}
