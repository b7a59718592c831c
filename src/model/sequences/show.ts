import * as v from 'valibot';
import { wholeNumber } from '../../support/check';
import { nameSchemaOf } from '../names';

const MAX_ACTS = 200;
const MAX_IDLES = 8;
export const PAUSE_RANGE_MS = { min: 0, max: 3_600_000 };
export const IDLE_RANGE_MS = { min: 500, max: 600_000 };
export const INTERVAL_RANGE_MS = { min: 60_000, max: 86_400_000 };

const ActSchema = v.object({
  sequenceId: v.string(),
  /** After it. */
  pauseMs: wholeNumber('pause', PAUSE_RANGE_MS),
});
export type Act = v.InferOutput<typeof ActSchema>;

/** A sequence that fills the pauses, at random. */
const IdleSchema = v.object({
  sequenceId: v.string(),
  /** On average. */
  everyMs: wholeNumber('idle gap', IDLE_RANGE_MS),
});
export type Idle = v.InferOutput<typeof IdleSchema>;

export const ShowSchema = v.object({
  id: v.string(),
  name: nameSchemaOf('show'),
  createdAt: v.number(),
  acts: v.optional(
    v.pipe(v.array(ActSchema), v.maxLength(MAX_ACTS, `a show holds at most ${MAX_ACTS} sequences`)),
    [],
  ),
  shuffled: v.optional(v.boolean(), false),
  idles: v.optional(
    v.pipe(
      v.array(IdleSchema),
      v.maxLength(MAX_IDLES, `a show has at most ${MAX_IDLES} idle sequences`),
    ),
    [],
  ),
  repeat: v.optional(v.picklist(['once', 'loop', 'interval']), 'once'),
  /** From one start to the next. */
  intervalMs: v.optional(wholeNumber('interval', INTERVAL_RANGE_MS), 600_000),
  parkPoseId: v.optional(v.nullable(v.string()), null),
  relaxes: v.optional(v.boolean(), false),
});
export type Show = v.InferOutput<typeof ShowSchema>;

export const showOf = (chosen: v.InferInput<typeof ShowSchema>): Show =>
  v.parse(ShowSchema, chosen);

export const comesToRest = ({ parkPoseId, relaxes }: Show): boolean =>
  parkPoseId !== null || relaxes;
