import type { Work } from '../../support/work';
import { mapPose, roundUs, SLIDER_TIME_RANGE_MS, type Pose } from '../poses/pose';
import { EASINGS, MAX_STEPS, STEP_TIME_RANGE_MS, type Easing } from '../sequences/sequence';
import type { StepList } from '../sequences/stepList';
import { StepListBuilder } from '../sequences/stepListBuilder';
import { startsMsOf, STAYS, valueAt } from '../sequences/stepPage';
import type { Curve } from './curve';
import { EASES, shareBy } from './ease';
import { NO_KEYS, type KeyList } from './keyList';
import { KEY_TIME_RANGE_MS, type Key } from './keyPage';

/** Steps that are shorter would play slower than written on most boards. */
const SHORTEST_STEP_MS = 100;
/** A step stands for a stretch of a curve that it misses by no more than this. */
const CLOSE_US = 4;

/** One joint's way through the steps. A wheel gives its neutral, since it starts from there. */
export function* keysFromSteps(
  steps: StepList,
  jointId: number,
  neutralUs?: number,
): Work<KeyList> {
  let keys = NO_KEYS;
  let last = { atMs: -1, value: neutralUs };
  for (const [pageIndex, page] of steps.pages.entries()) {
    const found: Key[] = [];
    function add(atMs: number, value: number | undefined, easing: Easing = 'linear'): void {
      if (value === undefined || atMs <= last.atMs || atMs > KEY_TIME_RANGE_MS.max) return;
      last = { atMs, value };
      found.push({ atMs, value, ease: EASES[easing] });
    }
    const startsMs = startsMsOf(page);
    page.columns.pulsesUs[jointId]?.forEach((pulseUs, offset) => {
      if (pulseUs === STAYS) return;
      const startMs = steps.pageStartsMs[pageIndex]! + startsMs[offset]!;
      add(startMs, last.value);
      const endMs = Math.max(last.atMs + 1, startMs + valueAt(page.columns.moveMs, offset));
      add(endMs, pulseUs, valueAt(page.columns.easing, offset));
    });
    // The last hold is part of a loop's time.
    if (pageIndex === steps.pages.length - 1) add(steps.durationMs, last.value);
    if (found.length > 0) keys = keys.append(found);
    yield;
  }
  return keys;
}

function findEasing(curve: Curve, fromMs: number, toMs: number): Easing | undefined {
  const from = curve.poseAt(fromMs);
  const between = [0.25, 0.5, 0.75].map((share) => ({
    share,
    pose: curve.poseAt(fromMs + share * (toMs - fromMs)),
  }));
  const to = curve.poseAt(toMs);
  return EASINGS.find((easing) =>
    between.every(({ share, pose }) =>
      curve.jointIds.every(
        (id) =>
          Math.abs(from[id]! + (to[id]! - from[id]!) * shareBy(easing, share) - pose[id]!) <=
          CLOSE_US,
      ),
    ),
  );
}

/** A step for each stretch between keys, and more where no easing fits. It gives up past the limit. */
export function* stepsFromCurve(curve: Curve): Work<StepList> {
  const poseAt = (atMs: number): Pose => mapPose(curve.poseAt(atMs), roundUs);
  let atMs = Math.min(curve.cornerFrom(0), curve.durationMs, STEP_TIME_RANGE_MS.max);
  let lastPose = poseAt(atMs);
  const steps = new StepListBuilder();
  steps.add({
    pose: lastPose,
    moveMs: atMs || SLIDER_TIME_RANGE_MS.max,
    holdMs: 0,
    easing: 'linear',
  });

  while (atMs < curve.durationMs && steps.length <= MAX_STEPS) {
    const cornerMs = Math.min(curve.cornerFrom(atMs + SHORTEST_STEP_MS), curve.durationMs);
    let moveMs = Math.ceil(Math.min(cornerMs - atMs, STEP_TIME_RANGE_MS.max));
    let easing = findEasing(curve, atMs, atMs + moveMs);
    while (!easing && moveMs >= 2 * SHORTEST_STEP_MS) {
      moveMs = Math.floor(moveMs / 2);
      easing = findEasing(curve, atMs, atMs + moveMs);
    }
    atMs += moveMs;
    const pose = poseAt(atMs);
    const isHold = curve.jointIds.every((id) => pose[id] === lastPose[id]);
    if (!(isHold && steps.lengthenHold(moveMs))) {
      steps.add({ pose, moveMs, holdMs: 0, easing: easing ?? 'linear' });
    }
    lastPose = pose;
    yield;
  }
  return steps.finish();
}
