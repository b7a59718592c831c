import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { numberWithin, shortText, wholeNumber } from '../../support/check';
import { refuse } from '../../support/result';
import { GaitSchema } from '../gaits/gait';
import { NAME_LENGTH } from '../names';
import { PoseSchema, type Pose } from '../poses/pose';
import type { Soundtrack } from '../sound/soundtrack';
import type { StepList } from './stepList';
import type { Track } from '../timeline/track';

export const MAX_STEPS = 200_000;
export const TOO_MANY_STEPS = `a sequence holds at most ${MAX_STEPS} steps`;
export const STEP_TIME_RANGE_MS = { min: 0, max: 3_600_000 };
export const SPEED_RANGE = { min: 0.1, max: 4 };
export const EASINGS = ['linear', 'ease-in', 'ease-out', 'ease-in-out'] as const;
export type Easing = (typeof EASINGS)[number];

/** Moves the channels in `pose` over `moveMs`, then waits `holdMs`. Other channels stay put. */
export const StepSchema = v.object({
  name: v.exactOptional(shortText('step name', NAME_LENGTH)),
  pose: PoseSchema,
  /** Links it to a pose in the library, whose values it then has for as long as that exists. */
  poseId: v.exactOptional(v.string()),
  moveMs: wholeNumber('move time', STEP_TIME_RANGE_MS),
  holdMs: wholeNumber('hold', STEP_TIME_RANGE_MS),
  easing: v.picklist(EASINGS),
});
export type Step = v.InferOutput<typeof StepSchema>;

/** How long a range of steps is to take in all. */
export const StretchSchema = wholeNumber('length', { min: 1, max: 100 * STEP_TIME_RANGE_MS.max });

/** With other values it is no longer its library pose. */
export function withPose(step: Step, pose: Pose): Step {
  const { poseId, ...unlinked } = step;
  return { ...(poseId !== undefined && isEqual(pose, step.pose) ? step : unlinked), pose };
}

export const SequenceNameSchema = v.pipe(
  shortText('name', NAME_LENGTH),
  v.check((name) => name.trim() !== '', 'a sequence needs a name'),
);

export const SequenceSchema = v.object({
  id: v.string(),
  name: SequenceNameSchema,
  steps: v.pipe(v.array(StepSchema), v.maxLength(MAX_STEPS, TOO_MANY_STEPS)),
  createdAt: v.number(),
  /** When it is played from a screen. */
  loops: v.exactOptional(v.boolean()),
  speed: v.exactOptional(numberWithin('speed', SPEED_RANGE)),
  /** Its steps are frames of a curve, not way-points. */
  isAnimation: v.exactOptional(v.literal(true)),
  gait: v.exactOptional(GaitSchema),
});
/** As a file holds it. */
export type PlainSequence = v.InferOutput<typeof SequenceSchema>;
export type Sequence = Omit<PlainSequence, 'steps'> & {
  steps: StepList;
  tracks?: Track[];
  sound?: Soundtrack;
};

export const SEQUENCE_GONE = refuse('that sequence no longer exists');
