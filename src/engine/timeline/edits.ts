import * as v from 'valibot';
import {
  ALL_TIME,
  easeKeys,
  KEY_EASINGS,
  pinned,
  raiseKeys,
  roomAround,
  shiftKeys,
} from '../../model/timeline/keyEdits';
import type { KeyList, Span } from '../../model/timeline/keyList';
import { KEY_TIME_RANGE_MS } from '../../model/timeline/keyPage';
import { traitsOf, type Stage } from '../../model/timeline/lanes';
import { LaneIdSchema, type Track } from '../../model/timeline/track';
import { wholeNumber } from '../../support/check';
import { clamp, isWithin, type Range } from '../../support/range';
import type { Work } from '../../support/work';

export const PAST_THE_END = 'a timeline ends after 24 hours';

export const TimeSchema = wholeNumber('time', KEY_TIME_RANGE_MS);

export const SpanSchema = v.object({ fromMs: TimeSchema, toMs: TimeSchema });

/** The keys in a span of one lane or, with null, of all. A single key's span has no length. */
export const SelectionSchema = v.pipe(
  v.object({ ...SpanSchema.entries, lane: v.nullable(LaneIdSchema) }),
  v.check(({ fromMs, toMs }) => fromMs <= toMs, 'a range must not end before it starts'),
);
export type Selection = v.InferOutput<typeof SelectionSchema>;

export const ShiftSchema = v.object({
  kind: v.literal('shift'),
  byMs: v.pipe(v.number(), v.integer()),
  byValue: v.pipe(v.number(), v.finite()),
});
export type Shift = v.InferOutput<typeof ShiftSchema>;

export const KeyEditSchema = v.variant('kind', [
  ShiftSchema,
  v.object({ kind: v.literal('add') }),
  v.object({ kind: v.literal('ease'), easing: v.picklist(KEY_EASINGS) }),
  v.object({ kind: v.literal('remove') }),
]);
export type KeyEdit = v.InferOutput<typeof KeyEditSchema>;

/** How far the keys in the span can move as one. */
export function roomOf(tracks: readonly Track[], span: Span): Range {
  const rooms = tracks.map(({ keys }) => roomAround(keys, span));
  return {
    min: Math.max(-span.toMs, ...rooms.map(({ min }) => min)),
    max: Math.min(KEY_TIME_RANGE_MS.max - span.toMs, ...rooms.map(({ max }) => max)),
  };
}

/** The tracks after the edit, and where the span's keys then are. Keys stop short of other keys. */
export function* applyEdit(
  tracks: readonly Track[],
  span: Span,
  edit: KeyEdit,
  stage: Stage,
): Work<{ tracks: Track[]; span: Span }> {
  const byMs = edit.kind === 'shift' ? clamp(edit.byMs, roomOf(tracks, span)) : 0;

  function* change({ lane, keys }: Track): Work<KeyList> {
    const { range, rest } = traitsOf(lane, stage);
    switch (edit.kind) {
      case 'add':
        return pinned(keys, span.fromMs, rest);
      case 'remove':
        return keys.replaceSpan(span);
      case 'ease':
        return yield* easeKeys(keys, span, edit.easing);
      case 'shift':
        return yield* shiftKeys(yield* raiseKeys(keys, span, edit.byValue, range), span, byMs);
    }
  }

  const edited: Track[] = [];
  for (const track of tracks) edited.push({ ...track, keys: yield* change(track) });
  return {
    tracks: edited,
    span: { fromMs: Math.max(0, span.fromMs + byMs), toMs: span.toMs + byMs },
  };
}

/** Puts copied keys, that much later, in the place of those that are there. Throws if they do not fit. */
export function* pasteInto(
  { lane, keys }: Track,
  copied: KeyList,
  byMs: number,
  stage: Stage,
): Work<Track> {
  const { name, range } = traitsOf(lane, stage);
  if (!isWithin(copied.extent.min, range) || !isWithin(copied.extent.max, range)) {
    throw new Error(`the copied keys go beyond the limits of ${name}`);
  }
  if (copied.endMs + byMs > KEY_TIME_RANGE_MS.max) throw new Error(PAST_THE_END);
  const pasted = yield* shiftKeys(copied, ALL_TIME, byMs);
  const before = keys.replaceSpan({ fromMs: pasted.at(0)!.atMs, toMs: Infinity });
  const after = keys.replaceSpan({ fromMs: 0, toMs: pasted.endMs });
  return { lane, keys: before.concat(pasted).concat(after) };
}
