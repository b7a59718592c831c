import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import type { Sequence } from '../../model/sequences/sequence';
import { curveOf } from '../../model/timeline/curve';
import type { KeyList } from '../../model/timeline/keyList';
import type { Key } from '../../model/timeline/keyPage';
import { traitsOf, type LaneTraits } from '../../model/timeline/lanes';
import { layOver } from '../../model/timeline/layOver';
import { leastBeatMs } from '../../model/timeline/planCurve';
import { findTooFast, type TooFast } from '../../model/timeline/tooFast';
import { LaneIdSchema, type LaneId, type Track } from '../../model/timeline/track';
import { ViewSchema, type View } from '../../model/timeline/view';
import { targetsOf } from '../../model/joints/wiring';
import type { Range } from '../../support/range';
import type { Work } from '../../support/work';
import { stageOf, type Context } from '../context';
import { drawLane, type DrawnLane } from './drawLane';
import { applyEdit, roomOf, SelectionSchema, ShiftSchema, type Selection } from '../timeline/edits';
import { keysOf, tracksOf } from '../timeline/laneKeys';

const MOST_LANES_DRAWN = 100;

export const SheetRequestSchema = v.object({
  view: ViewSchema,
  lanes: v.pipe(v.array(LaneIdSchema), v.maxLength(MOST_LANES_DRAWN)),
  selection: v.nullable(SelectionSchema),
  /** The selection is being dragged this far. */
  shift: v.nullable(ShiftSchema),
});
export type SheetRequest = v.InferOutput<typeof SheetRequestSchema>;

/** What is selected, as it lies with the drag applied. */
interface Selected extends Selection {
  keyCount: number;
  first: Key | null;
  roomMs: Range;
}

/** The part of a timeline that is in view. */
export interface Sheet {
  view: View;
  lanes: (DrawnLane & { lane: LaneId })[];
  selected: Selected | null;
  /** In the whole sequence. */
  tooFastCount: number;
}

const knownPlaces = new WeakMap<KeyList, { limits: string; places: TooFast[] }>();

function* placesIn(keys: KeyList, traits: LaneTraits, beatMs: number): Work<TooFast[]> {
  const limits = [traits.topSpeed, traits.degree, beatMs].join();
  const known = knownPlaces.get(keys);
  const places = known?.limits === limits ? known.places : yield* findTooFast(keys, traits, beatMs);
  knownPlaces.set(keys, { limits, places });
  return places;
}

/** During a take or a drag, all but a lane or two are as they were. */
const knownLanes = new WeakMap<KeyList, { given: unknown[]; drawn: DrawnLane }>();

function* drawnLane(
  keys: KeyList,
  traits: LaneTraits,
  beatMs: number,
  view: View,
): Work<DrawnLane> {
  const given = [traits, beatMs, view];
  const known = knownLanes.get(keys);
  if (known && isEqual(known.given, given)) return known.drawn;
  const drawn = yield* drawLane(keys, traits, yield* placesIn(keys, traits, beatMs), view);
  knownLanes.set(keys, { given, drawn });
  return drawn;
}

/** With all of the sequence's joints moving at once. */
export function beatMsOf(context: Context, sequence: Sequence): number {
  const stage = stageOf(context);
  const targets = targetsOf(curveOf(sequence, stage).poseAt(0), stage.wiring);
  return leastBeatMs(
    targets.filter(({ channel }) => stage.wiring.channels.has(channel)),
    { ...stage, wireMs: context.motion.wireTimeMs },
  );
}

/** For each lane that moves, where it is too fast. */
export function* surveySpeeds(
  context: Context,
  sequence: Sequence,
): Work<{ lane: LaneId; places: TooFast[] }[]> {
  const stage = stageOf(context);
  const beatMs = beatMsOf(context, sequence);
  const survey = [];
  for (const { lane, keys } of yield* tracksOf(sequence, null, stage)) {
    survey.push({ lane, places: yield* placesIn(keys, traitsOf(lane, stage), beatMs) });
  }
  return survey;
}

function describeSelected(tracks: readonly Track[], selection: Selection): Selected {
  const selected: Selected = {
    ...selection,
    keyCount: 0,
    first: null,
    roomMs: roomOf(tracks, selection),
  };
  for (const { keys } of tracks) {
    const [from, to] = keys.indexesIn(selection);
    selected.keyCount += to - from;
    if (from < to) selected.first ??= keys.at(from)!;
  }
  return selected;
}

/** `takes` are being recorded, and are shown as if they had ended now. */
export function* drawSheet(
  context: Context,
  sequence: Sequence,
  { view, lanes, selection, shift }: SheetRequest,
  takes: readonly Track[],
): Work<Sheet> {
  const stage = stageOf(context);
  const beatMs = beatMsOf(context, sequence);
  const survey = yield* surveySpeeds(context, sequence);
  const tooFastCount = survey.reduce((count, { places }) => count + places.length, 0);
  const sheet: Sheet = { view, lanes: [], selected: null, tooFastCount };

  let drafts: Track[] = [];
  if (selection) {
    const tracks = yield* tracksOf(sequence, selection.lane, stage);
    const dragged = shift ? yield* applyEdit(tracks, selection, shift, stage) : null;
    drafts = dragged?.tracks ?? tracks;
    sheet.selected = describeSelected(drafts, { ...selection, ...dragged?.span });
  }

  for (const lane of lanes) {
    const among = (tracks: readonly Track[]) => tracks.find((track) => track.lane === lane)?.keys;
    const traits = traitsOf(lane, stage);
    const stored = among(drafts) ?? (yield* keysOf(sequence, lane, stage));
    const take = among(takes);
    const keys = take ? layOver(stored, take, traits) : stored;
    sheet.lanes.push({ lane, ...(yield* drawnLane(keys, traits, beatMs, view)) });
  }
  return sheet;
}
