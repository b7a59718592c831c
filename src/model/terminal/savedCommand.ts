import * as v from 'valibot';
import { shortText, wholeNumber } from '../../support/check';
import { LINE_ENDINGS } from '../settings';

const COMMAND_LABEL_LENGTH = 32;
const COMMAND_TEXT_LENGTH = 256;
const REPEAT_RANGE_MS = { min: 10, max: 3_600_000 };

/** `servo` checks each line. The other two send anything, and escape the channel limits. */
export const InputModeSchema = v.picklist(['servo', 'raw', 'hex']);
export type InputMode = v.InferOutput<typeof InputModeSchema>;

export const SavedCommandSchema = v.object({
  id: v.string(),
  label: shortText('label', COMMAND_LABEL_LENGTH),
  text: v.pipe(shortText('command', COMMAND_TEXT_LENGTH), v.nonEmpty('command is empty')),
  /** Version 1.0 stored neither of these two, so its commands follow the Terminal's until edited. */
  mode: v.nullish(InputModeSchema, null),
  lineEnding: v.nullish(v.picklist(LINE_ENDINGS), null),
  /** Null sends it once. */
  repeatMs: v.nullish(wholeNumber('interval', REPEAT_RANGE_MS), null),
  createdAt: v.number(),
  /** Sorts it in place of `createdAt`, once it has been moved. */
  order: v.nullish(v.number(), null),
});
export type SavedCommand = v.InferOutput<typeof SavedCommandSchema>;

/** A new command has no id yet. */
export const CommandDraftSchema = v.partial(SavedCommandSchema, ['id', 'createdAt']);
export type CommandDraft = v.InferOutput<typeof CommandDraftSchema>;

export const titleOf = ({ label, text }: SavedCommand): string => label || text;

export const orderOf = ({ order, createdAt }: SavedCommand): number => order ?? createdAt;
