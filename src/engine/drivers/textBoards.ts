import type { BoardProfile } from '../../model/board';
import type { GroupRun } from '../../model/commands/command';
import { ok, refuse, type Result } from '../../support/result';
import type { Driver } from './driver';
import { createTextDriver, lineFrame } from './textDriver';

const groupLine = ({ groups, count }: GroupRun): Result<string> =>
  ok(groups.map((group) => `#${group}G`).join('') + (count === null ? '' : `C${count}`));

const oneProgram = ({ label }: BoardProfile, { groups }: GroupRun, line: string): Result<string> =>
  groups.length > 1 ? refuse(`${label} runs one stored program at a time`) : ok(line);

export const standardDriver = (board: BoardProfile): Driver =>
  createTextDriver(board, {
    stopLines: () => ['#STOP'],
    programLine: groupLine,
    meaningOf: (reply) =>
      reply === '#CC' ? { soundsLike: 'torobot-16' } : { endsProgram: reply === '#AGF' },
  });

export const torobotDriver = (board: BoardProfile): Driver =>
  createTextDriver(board, {
    stopLines: () => ['#STOP'],
    // It ignores the command without a count.
    programLine: ({ groups, count }) => groupLine({ groups, count: count ?? 1 }),
    meaningOf: (reply) => ({ endsProgram: reply === '#AGF' }),
  });

export const rtrobotDriver = (board: BoardProfile): Driver =>
  createTextDriver(board, {
    stopLines: () => ['~ST'],
    programLine: (run) => oneProgram(board, run, `G${run.groups[0]}F${run.count ?? 1}`),
  });

export const ssc32Driver = (board: BoardProfile): Driver => ({
  ...createTextDriver(board, {
    stopLines: ({ channels, endsProgram }) => [
      ...(endsProgram ? ['PL0'] : []),
      ...channels.map((channel) => `STOP${channel}`),
    ],
    programLine: (run) =>
      (run.count ?? 1) > 1
        ? refuse(`${board.label} cannot repeat a stored program`)
        : oneProgram(board, run, `PL0SQ${run.groups[0]}ONCE`),
  }),
  relax: (channels) => [lineFrame(channels.map((channel) => `#${channel}P0`).join(''))],
});
