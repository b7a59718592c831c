import { shareBy } from '../../model/timeline/ease';
import type { Step } from '../../model/sequences/sequence';
import type { StepList } from '../../model/sequences/stepList';
import type { Curve } from '../../model/timeline/curve';

/** Adds its pose at a phase from 0 to 1, times `weight`, to `sumsUs`. */
export type GaitLoop = (phase: number, weight: number, sumsUs: number[]) => void;

/** A sequence as an endless loop. A joint that it never names keeps its place in `othersUs`. */
export function loopOfSteps(
  steps: StepList,
  jointIds: readonly number[],
  othersUs: readonly number[],
): GaitLoop {
  const lastPose = steps.poseAfter(steps.length - 1);
  const endsUs = jointIds.map((id, index) => lastPose[id] ?? othersUs[index]!);

  function pulsesAfter(stepIndex: number): number[] {
    if (stepIndex < 0) return endsUs;
    const pose = steps.poseAfter(stepIndex);
    return jointIds.map((id, index) => pose[id] ?? endsUs[index]!);
  }

  function spanAt(atMs: number, last?: { index: number; toUs: number[] }) {
    const index = steps.indexAt(atMs);
    const { pose, moveMs, holdMs, easing } = steps.at(index) as Step;
    const startMs = steps.startMsOf(index);
    const fromUs = last?.index === index - 1 ? last.toUs : pulsesAfter(index - 1);
    const toUs = jointIds.map((id, place) => pose[id] ?? fromUs[place]!);
    return { index, startMs, endMs: startMs + moveMs + holdMs, moveMs, easing, fromUs, toUs };
  }

  let span = spanAt(0);
  return (phase, weight, sumsUs) => {
    const atMs = phase * steps.durationMs;
    if (atMs < span.startMs || atMs >= span.endMs) span = spanAt(atMs, span);
    const { startMs, moveMs, easing, fromUs, toUs } = span;
    const done = atMs - startMs < moveMs ? shareBy(easing, (atMs - startMs) / moveMs) : 1;
    for (let index = 0; index < sumsUs.length; index++) {
      sumsUs[index]! += weight * (fromUs[index]! + (toUs[index]! - fromUs[index]!) * done);
    }
  };
}

/** The same for a sequence with keys, at the price of a new pose for each tick. */
export function loopOfCurve(
  curve: Curve,
  jointIds: readonly number[],
  othersUs: readonly number[],
): GaitLoop {
  return (phase, weight, sumsUs) => {
    const pose = curve.poseAt(phase * curve.durationMs);
    jointIds.forEach((id, index) => (sumsUs[index]! += weight * (pose[id] ?? othersUs[index]!)));
  };
}
