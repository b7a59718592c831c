import type { Sequence } from '../../model/sequences/sequence';
import type { StepList } from '../../model/sequences/stepList';
import { keysFromSteps } from '../../model/timeline/convert';
import { NO_KEYS, type KeyList } from '../../model/timeline/keyList';
import { traitsOf, type Stage } from '../../model/timeline/lanes';
import type { LaneId, Track } from '../../model/timeline/track';
import type { Work } from '../../support/work';

/** Only the steps last asked about, since Undo keeps many lists alive. */
let known = { steps: null as StepList | null, byLane: new Map<string, KeyList>() };

export const lanesOf = ({ steps, tracks = [] }: Sequence): LaneId[] => [
  ...new Set([...steps.jointIds, ...tracks.map(({ lane }) => lane)]),
];

export const followsSteps = ({ steps, tracks }: Sequence, lane: LaneId): boolean =>
  steps.extents.has(lane as number) && !tracks?.some((track) => track.lane === lane);

/** A lane's own keys or, if it has none, those that its steps amount to. */
export function* keysOf(sequence: Sequence, lane: LaneId, stage: Stage): Work<KeyList> {
  const { steps, tracks } = sequence;
  if (!followsSteps(sequence, lane))
    return tracks?.find((one) => one.lane === lane)?.keys ?? NO_KEYS;
  if (known.steps !== steps) known = { steps, byLane: new Map() };
  const { byLane } = known;
  const { turnsWheels, rest } = traitsOf(lane, stage);
  const neutralUs = turnsWheels ? rest : undefined;
  const name = `${lane} ${neutralUs}`;
  const keys = byLane.get(name) ?? (yield* keysFromSteps(steps, lane as number, neutralUs));
  byLane.set(name, keys);
  return keys;
}

/** Of one lane, or with null of all that move. */
export function* tracksOf(sequence: Sequence, lane: LaneId | null, stage: Stage): Work<Track[]> {
  const tracks: Track[] = [];
  for (const one of lane === null ? lanesOf(sequence) : [lane]) {
    tracks.push({ lane: one, keys: yield* keysOf(sequence, one, stage) });
  }
  return tracks;
}
