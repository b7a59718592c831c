import * as v from 'valibot';
import { shortText } from '../support/check';

const COMMAND_LABEL_LENGTH = 32;
const COMMAND_TEXT_LENGTH = 256;

/** `servo` checks each line. The other two send anything, and escape the channel limits. */
export const InputModeSchema = v.picklist(['servo', 'raw', 'hex']);
export type InputMode = v.InferOutput<typeof InputModeSchema>;

export const SavedCommandSchema = v.object({
  id: v.string(),
  label: shortText('label', COMMAND_LABEL_LENGTH),
  text: v.pipe(shortText('command', COMMAND_TEXT_LENGTH), v.nonEmpty('command is empty')),
  createdAt: v.number(),
});
export type SavedCommand = v.InferOutput<typeof SavedCommandSchema>;

/** A new command has no id yet. */
export const CommandDraftSchema = v.partial(SavedCommandSchema, ['id', 'createdAt']);
export type CommandDraft = v.InferOutput<typeof CommandDraftSchema>;

export const titleOf = ({ label, text }: SavedCommand): string => label || text;
