import * as v from 'valibot';
import { shortText, wholeNumber } from '../../support/check';
import {
  findRepeatedChannel,
  pulsesByChannel,
  SliderTimeSchema,
  TargetSchema,
  type Target,
} from './pose';
import { targetsOf, type Wiring } from '../joints/wiring';

export const GROUP_SLOTS = [1, 2, 3] as const;
export type GroupSlot = (typeof GROUP_SLOTS)[number];

export const GROUP_NAME_LENGTH = 24;
export const REPEAT_RANGE = { min: 1, max: 99 };
export const RepeatSchema = wholeNumber('repeat count', REPEAT_RANGE);

export const ServoGroupSchema = v.object({
  id: v.string(),
  slot: v.picklist(GROUP_SLOTS),
  name: shortText('name', GROUP_NAME_LENGTH),
  /** A pose, as a list: `channel` is the joint's id, which is the channel that it was first on. */
  members: v.pipe(
    v.array(TargetSchema),
    v.minLength(1, 'a group needs at least one channel'),
    v.check(
      (members) => findRepeatedChannel(members) === undefined,
      ({ input }) => `channel ${findRepeatedChannel(input)} is named twice`,
    ),
  ),
  timeMs: SliderTimeSchema,
  repeat: RepeatSchema,
  updatedAt: v.number(),
});
export type ServoGroup = v.InferOutput<typeof ServoGroupSchema>;

export const targetsOfGroup = ({ members }: ServoGroup, wiring: Wiring): Target[] =>
  targetsOf(pulsesByChannel(members), wiring);

/** As the editor has it, with targets for members. */
export const GroupDraftSchema = v.pick(ServoGroupSchema, ['name', 'members', 'timeMs']);
export type GroupDraft = v.InferOutput<typeof GroupDraftSchema>;
