import { Command } from 'commander';
import { withMixes } from '../../formats/contents';
import { BOARD_PROFILES } from '../../model/boards/board';
import { RepeatSchema } from '../../model/poses/group';
import { ANY_CHANNEL } from '../../model/poses/pose';
import { isEmpty } from '../../model/timeline/curve';
import { numberParserFor } from '../arguments';
import { readSequenceFile, takingFile, type FileOptions } from '../readSequenceFile';
import { HOST_HELP, locate, portOption } from '../remote/address';
import { trackDelivery } from '../remote/delivery';
import { openLink, type Link } from '../remote/link';
import { ADVICE } from '../remote/refusals';
import { askLimits, askStatus, type Status } from '../remote/status';
import { planLines } from './planLines';
import { playLines } from './playLines';

interface PlayOptions extends FileOptions {
  port: number;
  repeat: number;
}

const SLOWED = {
  'speed cap': 'Some steps are faster than a speed cap allows, so they play slower.',
  wire: 'The wire cannot carry some steps in time, so they play slower. Raise the baud rate.',
  board: 'The board cannot move as briefly as some steps ask, so they play slower.',
};

async function askReadyStatus(link: Link): Promise<Status> {
  const status = await askStatus(link);
  if (status.paused) throw new Error(`${link.name} is paused. ${ADVICE['ERR stopped']}`);
  if (status.device === 'connected') return status;
  throw new Error(`${link.name} has no device. ${ADVICE['ERR no device']}`);
}

async function play(host: string, path: string, options: PlayOptions): Promise<void> {
  const address = await locate(host, options.port);
  const queries = await openLink(address);
  const status = await askReadyStatus(queries);
  const board = BOARD_PROFILES[status.board];
  const contents = await readSequenceFile(path, options, { channels: ANY_CHANNEL, board });
  const sequences = withMixes(contents).filter((sequence) => !isEmpty(sequence));
  if (sequences.length === 0) throw new Error('the file has no steps to play');
  const setups = contents.rig?.joints ?? [];

  const planned = planLines({ sequences, setups }, options.repeat, {
    ...status,
    ...(await askLimits(queries)),
  });
  if (!planned.ok) throw new Error(`${planned.reason} (on the board "${status.board}")`);
  const plan = planned.value;
  for (const notice of contents.notices) console.error(`note: ${notice}`);
  if (plan.slowedBy) console.error(`note: ${SLOWED[plan.slowedBy]}`);
  // A check that is still waiting for its answer no longer matters.
  process.exit(await playLines(address, trackDelivery(queries, status), plan));
}

export default takingFile(new Command('play').argument('<host>', HOST_HELP))
  .addOption(portOption())
  .option('--repeat <n>', 'how many times to play it', numberParserFor(RepeatSchema), 1)
  .addHelpText('after', '\nCtrl-C sends Stop until it is answered. An ERR ends it with a Stop too.')
  .action(play);
