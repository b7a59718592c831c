import { formatServoMoves, padded } from '../../../model/commands/formatCommand';
import { misstored, type Conversation, type Memory, type Stored } from './memory';

const PASSES = { once: 1, loop: 0 };

async function check(
  first: number,
  poses: string[],
  board: Conversation,
): Promise<Stored['check']> {
  for (const [index, pose] of poses.entries()) {
    board.report('checking', index);
    const replies = await board.ask(
      `$PTG:${first + index}-${first + index}!`,
      /^\{|^@NoGroup/,
      pose.length,
    );
    // Not all firmware can print a pose.
    if (!replies && index === 0) return 'acknowledged';
    if (replies?.pop() !== `{${pose}}`) throw misstored(index);
  }
  return 'read back';
}

/** Each step becomes one numbered pose. */
export const ZHONGLING_MEMORY: Memory = {
  clearPowerUp: (board) => board.demand('<$!>', /@CLEAR/, 'clear what it plays at power-up'),
  async store({ steps, firstPose, powerUp }, board) {
    const poses: string[] = [];
    for (const step of steps) {
      const pose = `G${padded(firstPose + poses.length, 4)}${formatServoMoves(step)}`;
      const what = `take step ${poses.length + 1}. It may have no memory, or take fewer servos in a pose`;
      await board.demand(`<${pose}>`, /^A$/, what);
      board.report('writing', poses.push(pose));
    }
    const checked = await check(firstPose, poses, board);
    const play = (count: number): string =>
      `$DGT:${firstPose}-${firstPose + steps.length - 1},${count}!`;
    if (powerUp !== 'keep') {
      await board.demand(`<${play(PASSES[powerUp])}>`, /@SET/, 'agree to play it at power-up');
    }
    return { playLine: play(1), check: checked };
  },
};
