import * as v from 'valibot';
import { BOARD_NAMES } from '../../model/board';

import { BaudSchema } from '../../model/preferences';
import { check } from '../../support/check';
import { isRefusal, type Link, type Patience } from './link';
import { explainRefusal } from './refusals';

const PREFIX = 'STATUS ';

const StatusSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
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
  }),
);
export type Status = v.InferOutput<typeof StatusSchema>;

export async function askStatus(link: Link, patience?: Patience): Promise<Status> {
  const answer = await link.ask('STATUS', PREFIX, patience);
  if (isRefusal(answer)) throw new Error(explainRefusal(link.name, answer));
  const status = check(StatusSchema, answer.slice(PREFIX.length));
  if (status.ok) return status.value;
  throw new Error(`${link.name} sent an unknown kind of status. Update both ends to one version.`);
}
