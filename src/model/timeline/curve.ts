import type { Pose } from '../pose';
import type { Sequence } from '../sequence';
import { poseOf, resolvePose, type Wiring } from '../wiring';
import { valueBetween, type KeyList } from './keyList';
import { firstPoseOf, stepCurveOf } from './stepCurve';

/** The part of a sequence that says how it moves. A track overrides the steps for its joint. */
export type Score = Pick<Sequence, 'steps' | 'tracks' | 'isAnimation'>;

/** What a score is played on. */
export interface Stage {
  wiring: Wiring;
}

/** Where the joints are at every moment of one pass. */
export interface Curve {
  durationMs: number;
  jointIds: number[];
  poseAt(atMs: number): Pose;
  /** The first key or end of a step at or after that time. Infinity past the last. */
  cornerFrom(atMs: number): number;
}

/** A curve keeps its time, and is sampled as often as the board allows. Steps are never skipped. */
export const playsAsCurve = ({ tracks, isAnimation }: Score): boolean =>
  isAnimation === true || (tracks?.length ?? 0) > 0;

export const isEmpty = ({ steps, tracks }: Score): boolean => !steps.length && !tracks?.length;

export const durationMsOf = ({ steps, tracks = [] }: Score): number =>
  Math.max(steps.durationMs, ...tracks.map(({ keys }) => keys.endMs));

/** In order. */
export function jointIdsOf({ steps, tracks = [] }: Score): number[] {
  const tracked = tracks.flatMap(({ lane }) => (typeof lane === 'number' ? lane : []));
  return [...new Set([...steps.jointIds, ...tracked])].sort((a, b) => a - b);
}

/** Why the set-up excludes one of the tracks, if it does. */
export function findTrackFault({ tracks = [] }: Score, wiring: Wiring): string | null {
  for (const { lane, keys } of tracks) {
    for (const pulseUs of typeof lane === 'number' ? [keys.extent.min, keys.extent.max] : []) {
      const resolved = resolvePose(wiring, { [lane]: pulseUs });
      if (!resolved.ok) return `a key on the timeline: ${resolved.reason}`;
    }
  }
  return null;
}

function valueOn(keys: KeyList, atMs: number, isRepeat: boolean): number {
  const first = isRepeat ? keys.at(0) : undefined;
  return first && atMs < first.atMs
    ? valueBetween({ atMs: 0, value: keys.valueAt(Infinity)! }, first, atMs)
    : keys.valueAt(atMs)!;
}

/** On a repeat, each joint makes for its first key from where the last pass left it. */
export function curveOf(score: Score, { wiring }: Stage, isRepeat = false): Curve {
  const { steps, tracks = [] } = score;
  const startPose = isRepeat
    ? steps.poseAfter(steps.length - 1)
    : withWheelsAtRest(firstPoseOf(steps), wiring);
  const stepCurve = steps.length > 0 ? stepCurveOf(steps, startPose) : null;

  return {
    durationMs: durationMsOf(score),
    jointIds: jointIdsOf(score),
    poseAt(atMs) {
      const pose = stepCurve?.poseAt(atMs) ?? {};
      for (const { lane, keys } of tracks) {
        if (typeof lane === 'number') pose[lane] = valueOn(keys, atMs, isRepeat);
      }
      return pose;
    },
    cornerFrom: (atMs) =>
      Math.min(
        stepCurve?.cornerFrom(atMs) ?? Infinity,
        ...tracks.map(({ keys }) => keys.at(keys.indexFrom(atMs))?.atMs ?? Infinity),
      ),
  };
}

/** A wheel's value is a speed, not a place: going there would set the robot rolling. */
export function withWheelsAtRest(pose: Pose, wiring: Wiring): Pose {
  const neutrals = Object.entries(poseOf(wiring.neutrals, wiring));
  return { ...pose, ...Object.fromEntries(neutrals.filter(([id]) => id in pose)) };
}
