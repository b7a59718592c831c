import type { BoardProfile } from '../../model/boards/board';
import type { GroupRun } from '../../model/commands/command';
import { targetOn, type Target } from '../../model/poses/pose';
import { ok, refuse, type Result } from '../../support/result';
import type { Driver } from './driver';
import { TOROBOT_MEMORY } from './memory/torobot';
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

/**
 * `#STOP` only freezes this firmware: with the next move, halted servos jump to their old targets.
 * So that move also tells them to stay where they are.
 */
export function torobotDriver(board: BoardProfile): Driver {
  const driver = createTextDriver(board, {
    stopLines: () => ['#STOP'],
    // It ignores the command without a count.
    programLine: ({ groups, count }) => groupLine({ groups, count: count ?? 1 }),
    meaningOf: (reply) => ({ endsProgram: reply === '#AGF' }),
    bareReply: /A/,
  });
  let halted: readonly Target[] = [];

  function withHalted(targets: readonly Target[]): Target[] {
    const others = halted.filter(({ channel }) => !targetOn(targets, channel));
    halted = [];
    return [...targets, ...others];
  }

  return {
    ...driver,
    memory: TOROBOT_MEMORY,
    stop(order) {
      halted = withHalted(order.halted);
      const neutrals = order.neutrals.length > 0 ? withHalted(order.neutrals) : [];
      return driver.stop({ ...order, neutrals });
    },
    prepare: ({ targets, timeMs }, frames) =>
      halted.length > 0 ? driver.move({ targets: withHalted(targets), timeMs }) : frames,
    noteUnknown: () => void (halted = []),
  };
}

export const rtrobotDriver = (board: BoardProfile): Driver =>
  createTextDriver(board, {
    stopLines: () => ['~ST'],
    bareReply: /OK/,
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
