import * as v from 'valibot';
import { BOARD_NAMES } from '../../model/boards/board';
import { BaudSchema } from '../../model/settings';
import { RuleValuesSchema } from '../../model/joints/ruleValues';
import { readJson } from '../../support/check';
import { isRefusal, type Link, type Patience } from './link';
import { explainRefusal } from './refusals';

const StatusSchema = v.object({
  device: v.string(),
  baud: BaudSchema,
  board: v.picklist(BOARD_NAMES),
  paused: v.boolean(),
  /** In the board's own unit. */
  pose: v.record(v.string(), v.number()),
  lagMs: v.number(),
  forwarded: v.number(),
  rejected: v.number(),
  replaced: v.number(),
});
export type Status = v.InferOutput<typeof StatusSchema>;

const LimitsSchema = v.object({
  joints: v.array(RuleValuesSchema),
  locked: v.array(v.number()),
  resting: StatusSchema.entries.pose,
});
export type Limits = v.InferOutput<typeof LimitsSchema>;

const askFor =
  <Value>(word: string, schema: v.GenericSchema<unknown, Value>) =>
  async (link: Link, patience?: Patience): Promise<Value> => {
    const answer = await link.ask(word, `${word} `, patience);
    if (isRefusal(answer) && !answer.includes(word))
      throw new Error(explainRefusal(link.name, answer));
    const read = readJson(schema, answer.slice(word.length));
    if (read.ok) return read.value;
    throw new Error(
      `${link.name} gave an unknown answer to ${word}. Update both ends to one version.`,
    );
  };

export const askStatus = askFor('STATUS', StatusSchema);
export const askLimits = askFor('LIMITS', LimitsSchema);
