import { check, numberWithin } from '../../support/check';
import { mixedPose, SWING } from '../drive/mix';
import type { Pose } from '../poses/pose';
import type { Sequence } from '../sequences/sequence';
import { endMsOf } from '../sound/soundtrack';
import { poseOf, resolvePose, type Wiring } from '../joints/wiring';
import { valueBetween, type KeyList } from './keyList';
import { findMix, sharesOfLane, type Stage } from './lanes';
import { firstPoseOf, stepCurveOf } from './stepCurve';
import { withTracks } from './track';

/** The part of a sequence that says how it moves. A track overrides the steps for its joint. */
export type Score = Pick<Sequence, 'steps' | 'tracks' | 'isAnimation' | 'sound'>;

/** Where the joints are at every moment of one pass. */
export interface Curve {
  durationMs: number;
  jointIds: number[];
  poseAt(atMs: number): Pose;
  /** The first key or end of a step at or after that time. Infinity past the last. */
  cornerFrom(atMs: number): number;
}

/** A curve keeps its time, and is sampled as often as the board allows. Steps are never skipped. */
export const playsAsCurve = ({ tracks, isAnimation, sound }: Score): boolean =>
  isAnimation === true || sound !== undefined || (tracks?.length ?? 0) > 0;

export const isEmpty = ({ steps, tracks, sound }: Score): boolean =>
  !sound && !steps.length && !tracks?.length;

export const durationMsOf = ({ steps, tracks = [], sound }: Score): number =>
  Math.max(steps.durationMs, sound ? endMsOf(sound) : 0, ...tracks.map(({ keys }) => keys.endMs));

/** In order. */
export function jointIdsOf({ steps, tracks = [] }: Score, stage: Stage): number[] {
  const tracked = tracks.flatMap(({ lane }) =>
    typeof lane === 'number' ? lane : sharesOfLane(lane, stage).map(({ jointId }) => jointId),
  );
  return [...new Set([...steps.jointIds, ...tracked])].sort((a, b) => a - b);
}

/** Why the set-up excludes one of the tracks, if it does. */
export function findTrackFault({ tracks = [] }: Score, stage: Stage): string | null {
  for (const { lane, keys } of tracks) {
    if (typeof lane === 'string' && !findMix(lane, stage))
      return 'a lane on the timeline: its mix no longer exists';
    for (const value of keys.length > 0 ? [keys.extent.min, keys.extent.max] : []) {
      const checked =
        typeof lane === 'number'
          ? resolvePose(stage.wiring, { [lane]: value })
          : check(numberWithin('mix value', SWING), value);
      if (!checked.ok) return `a key on the timeline: ${checked.reason}`;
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
export function curveOf(score: Score, stage: Stage, isRepeat = false): Curve {
  const { wiring } = stage;
  const { steps } = score;
  const tracks = withTracks(score.tracks);
  const mixes = tracks.flatMap(({ lane, keys }) =>
    typeof lane === 'string' ? { keys, shares: sharesOfLane(lane, stage) } : [],
  );
  const startPose = isRepeat
    ? steps.poseAfter(steps.length - 1)
    : withWheelsAtRest(firstPoseOf(steps), wiring);
  const stepCurve = steps.length > 0 ? stepCurveOf(steps, startPose) : null;

  return {
    durationMs: durationMsOf(score),
    jointIds: jointIdsOf(score, stage),
    poseAt(atMs) {
      const pose = stepCurve?.poseAt(atMs) ?? {};
      for (const { lane, keys } of tracks) {
        if (typeof lane === 'number') pose[lane] = valueOn(keys, atMs, isRepeat);
      }
      if (mixes.length === 0) return pose;
      const values = mixes.map(({ keys, shares }) => ({
        shares,
        value: valueOn(keys, atMs, isRepeat),
      }));
      return mixedPose(wiring, pose, values);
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
