import type { Pose } from '../../model/poses/pose';
import type { Sequence } from '../../model/sequences/sequence';
import { curveOf, durationMsOf } from '../../model/timeline/curve';
import type { Stage } from '../../model/timeline/lanes';
import type { WiredJoint } from '../../model/joints/wiring';
import { loopOfSteps, loopOfCurve, type GaitLoop } from './gaitLoop';
import type { Layer } from './mixer';

const BLEND_MS = 200;

/** Legs that go through gaits, all at one phase. */
export type Walk = ReturnType<typeof createWalk>;

export function createWalk(legs: readonly WiredJoint[], standPose: Pose, onLost: () => void) {
  const jointIds = legs.map(({ joint }) => joint.id);
  const homesUs = legs.map(({ own }) => own.joint.homeUs);
  const standUs = jointIds.map((id, index) => standPose[id] ?? homesUs[index]!);
  const wheelIndices = legs.flatMap((leg, index) => (leg.isWheel ? index : []));
  const offsetsUs = standUs.map((pulseUs, index) => pulseUs - homesUs[index]!);
  const loops = new Map<Sequence, GaitLoop>();
  const stand: GaitLoop = (_, weight, sumsUs) =>
    standUs.forEach((pulseUs, index) => (sumsUs[index]! += weight * pulseUs));

  /** They add up to 1, so a change in the middle of a blend is as smooth as any other. */
  const weights = new Map([[stand, 1]]);
  let chosen = stand;
  let phase = 0;
  let loopsPerMs = 0;

  function blend(elapsedMs: number): void {
    const before = weights.get(chosen) ?? 0;
    const after = Math.min(1, before + elapsedMs / BLEND_MS);
    if (after === 1) weights.clear();
    weights.forEach((weight, loop) => weights.set(loop, (weight * (1 - after)) / (1 - before)));
    weights.set(chosen, after);
  }

  const isStanding = (): boolean => chosen === stand && weights.get(stand) === 1;

  const layer: Layer = {
    jointIds,
    offsetsUs,
    restsUs: null,
    onLost,
    advance(elapsedMs) {
      if (isStanding()) return false;
      phase = (phase + loopsPerMs * elapsedMs) % 1;
      blend(elapsedMs);
      for (let index = 0; index < legs.length; index++) offsetsUs[index] = -homesUs[index]!;
      weights.forEach((weight, loop) => loop(phase, weight, offsetsUs));
      if (chosen === stand) for (const index of wheelIndices) offsetsUs[index] = 0;
      return true;
    },
  };

  return {
    layer,
    isStanding,
    hasWheels: wheelIndices.length > 0,
    stand: (): void => void (chosen = stand),
    /** At a speed of 2 it goes twice as fast as it was written. */
    go(sequence: Sequence, stage: Stage, speed: number): void {
      const { steps, tracks } = sequence;
      chosen =
        loops.get(sequence) ??
        (tracks
          ? loopOfCurve(curveOf({ steps, tracks }, stage, true), jointIds, standUs)
          : loopOfSteps(steps, jointIds, standUs));
      loops.set(sequence, chosen);
      loopsPerMs = speed / durationMsOf({ steps, tracks });
    },
  };
}
