import { shareBy } from './ease';
import type { Pose } from '../poses/pose';
import type { StepList } from '../sequences/stepList';
import { STAYS } from '../sequences/stepPage';

/** Up to this far ahead, walking there is quicker than looking the step up. */
const NEAR_MS = 500;

interface StepCurve {
  /** A new object each time. */
  poseAt(atMs: number): Record<number, number>;
  cornerFrom(atMs: number): number;
}

/** Where each joint is sent first. */
export function firstPoseOf(steps: StepList): Pose {
  const pose: Record<number, number> = {};
  for (const { lanes } of steps.pages) {
    for (const { jointId, pulsesUs } of lanes) {
      pose[jointId] ??= pulsesUs.find((pulseUs) => pulseUs !== STAYS)!;
    }
  }
  return pose;
}

/** The path through steps, of which there is at least one. It is quickest when asked in order. */
export function stepCurveOf(steps: StepList, startPose: Pose): StepCurve {
  const placeAt = (index: number) => ({
    index,
    step: steps.at(index)!,
    startMs: steps.startMsOf(index),
    before: { ...startPose, ...steps.poseAfter(index - 1) },
  });
  let place = placeAt(0);

  function goTo(atMs: number): typeof place {
    for (;;) {
      const { index, step, startMs, before } = place;
      const endMs = startMs + step.moveMs + step.holdMs;
      if (atMs >= startMs && (atMs <= endMs || index === steps.length - 1)) return place;
      if (atMs < startMs || atMs > endMs + NEAR_MS) return (place = placeAt(steps.indexAt(atMs)));
      const after = { ...before, ...step.pose };
      place = { index: index + 1, step: steps.at(index + 1)!, startMs: endMs, before: after };
    }
  }

  return {
    poseAt(atMs) {
      const { step, startMs, before } = goTo(atMs);
      const isThere = atMs >= startMs + step.moveMs;
      const share = isThere ? 1 : shareBy(step.easing, (atMs - startMs) / step.moveMs);
      const pose = { ...before };
      for (const id in step.pose) pose[id] = before[id]! + (step.pose[id]! - before[id]!) * share;
      return pose;
    },
    cornerFrom(atMs) {
      const { step, startMs } = goTo(atMs);
      const cornersMs = [startMs, startMs + step.moveMs, startMs + step.moveMs + step.holdMs];
      return cornersMs.find((cornerMs) => cornerMs >= atMs) ?? Infinity;
    },
  };
}
