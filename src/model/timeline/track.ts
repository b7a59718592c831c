import * as v from 'valibot';
import { shortText } from '../../support/check';
import { JointIdSchema } from '../poses/pose';
import { KeyListSchema } from './keyList';

export const MAX_KEYS = 2_000_000;
export const TOO_MANY_KEYS = `a sequence holds at most ${MAX_KEYS} keys`;

/** A joint's id, which is a number, or a mix's, which is text. */
export const LaneIdSchema = v.union([JointIdSchema, shortText('mix', 64)]);
export type LaneId = v.InferOutput<typeof LaneIdSchema>;

const TrackSchema = v.object({ lane: LaneIdSchema, keys: KeyListSchema });
export type Track = v.InferOutput<typeof TrackSchema>;

export const keyCountOf = (tracks: readonly Track[] = []): number =>
  tracks.reduce((count, { keys }) => count + keys.length, 0);

export const TracksSchema = v.pipe(
  v.array(TrackSchema),
  v.check(
    (tracks) => new Set(tracks.map(({ lane }) => lane)).size === tracks.length,
    'two tracks share a lane',
  ),
  v.check(
    (tracks) => tracks.every(({ keys }) => keys.arePagesInOrder()),
    'some keys are out of order',
  ),
  v.check((tracks) => keyCountOf(tracks) <= MAX_KEYS, TOO_MANY_KEYS),
);

/** Each of `changed` takes its lane's place. A lane with no keys has no track. */
export function withTracks(tracks: readonly Track[] = [], changed: readonly Track[] = []): Track[] {
  const byLane = new Map([...tracks, ...changed].map((track) => [track.lane, track]));
  return [...byLane.values()].filter(({ keys }) => keys.length > 0);
}
