import * as v from 'valibot';
import { shortText } from '../support/check';

const COMMAND_LABEL_LENGTH = 32;
const COMMAND_TEXT_LENGTH = 256;

export const SavedCommandSchema = v.object({
  id: v.string(),
  label: shortText('label', COMMAND_LABEL_LENGTH),
  text: v.pipe(shortText('command', COMMAND_TEXT_LENGTH), v.nonEmpty('command is empty')),
  createdAt: v.number(),
});
export type SavedCommand = v.InferOutput<typeof SavedCommandSchema>;
