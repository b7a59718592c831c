import { ok, refuse, type Refusal, type Result } from '../../support/result';
import type { Work } from '../../support/work';
import type { MemoryTraits } from './board';
import type { Target } from '../poses/pose';
import type { Score } from '../timeline/curve';
import type { Stage } from '../timeline/lanes';
import { planSequence } from '../timeline/planCurve';
import { neutralsOwed } from '../joints/wiring';

/** What the board plays when it is switched on. */
export const POWER_UPS = ['keep', 'once', 'loop'] as const;
export type PowerUp = (typeof POWER_UPS)[number];

/** Pose numbers have four digits. */
const MAX_STORED_STEPS = 10_000;
const MAX_SERVOS_PER_STEP = 32;

export interface StoredStep {
  targets: readonly Target[];
  timeMs: number;
}

export function findPlaceFault(
  firstPose: number,
  stepCount: number,
  { posesPerBlock }: MemoryTraits,
): Refusal | null {
  if (posesPerBlock === null) return null;
  if (firstPose < 0 || firstPose % posesPerBlock !== 0) {
    return refuse(
      `the board erases ${posesPerBlock} poses at a time, so start at 0, ${posesPerBlock}, ${2 * posesPerBlock} and so on`,
    );
  }
  return firstPose + stepCount > MAX_STORED_STEPS
    ? refuse(`the board's last pose is ${MAX_STORED_STEPS - 1}`)
    : null;
}

/** A board knows only moves, so a hold is a move to where the servos already are. */
export function* planStoredSteps(
  score: Score,
  { wiring, mixes }: Stage,
  { leastStepMs }: MemoryTraits,
): Work<Result<StoredStep[]>> {
  const timeRangeMs = { min: leastStepMs, max: wiring.profile.timeRangeMs.max };
  const pace = {
    wiring: { ...wiring, profile: { ...wiring.profile, timeRangeMs } },
    mixes,
    wireMs: () => 0,
  };
  const reached: Record<number, number> = {};
  const stored: StoredStep[] = [];
  /** A wait before the first move has no pose to hold, so it is put at the end. */
  let leadMs = 0;
  let holdMs = 0;

  function addHold(): void {
    const last = stored[stored.length - 1];
    const count = Math.ceil(holdMs / timeRangeMs.max);
    if (!last) leadMs = holdMs;
    else if (holdMs < leastStepMs)
      last.timeMs = Math.min(timeRangeMs.max, last.timeMs + Math.round(holdMs));
    else {
      for (let part = 0; part < count && stored.length <= MAX_STORED_STEPS; part++) {
        stored.push({ targets: last.targets, timeMs: Math.round(holdMs / count) });
      }
    }
    holdMs = 0;
  }

  for (const frame of planSequence(score, pace, { reached, reported: {} })) {
    if (!frame.ok) return frame;
    const { targets, timeMs, lastsMs } = frame.value;
    if (targets.length > MAX_SERVOS_PER_STEP)
      return refuse(`a stored step moves at most ${MAX_SERVOS_PER_STEP} servos`);
    if (targets.length > 0) {
      addHold();
      stored.push({ targets, timeMs });
    }
    holdMs += Math.max(0, lastsMs - timeMs);
    if (stored.length > MAX_STORED_STEPS) break;
    yield;
  }
  addHold();
  const turning = neutralsOwed(wiring, reached);
  if (turning.length > 0) stored.push({ targets: turning, timeMs: leastStepMs });
  holdMs = leadMs;
  addHold();

  if (stored.length === 0) return refuse('the sequence moves nothing');
  return stored.length > MAX_STORED_STEPS
    ? refuse(`it needs over ${MAX_STORED_STEPS} steps in the board`)
    : ok(stored);
}
