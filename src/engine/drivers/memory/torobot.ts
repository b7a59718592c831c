import { formatMove } from '../../../model/commands/formatCommand';
import { misstored, type Conversation, type Memory, type Stored } from './memory';

/** It has no count that means for ever. */
const PASSES = { once: 1, loop: 999 };

const clearPowerUp = (board: Conversation) =>
  board.demand('#Disable', /^#Disable\+OK/i, 'clear what it plays at power-up');

async function check(
  group: string,
  lines: string[],
  board: Conversation,
): Promise<Stored['check']> {
  const listing = (await board.ask('#Flist', /^#(Name|$)/))?.pop();
  if (listing === undefined) return 'acknowledged';
  // Some firmware gives the size in bytes.
  const size = Number(new RegExp(`Name:${group}\\.txt--Size:(\\d+)`).exec(listing)?.[1] ?? 0);
  if (size < lines.length) throw new Error(`the board kept ${size} of ${lines.length} steps`);

  const replies = await board.ask(`#FRead-${group}.txt`, /^#End/, lines.join('\r\n').length);
  if (!replies) return size === lines.length ? 'counted' : 'acknowledged';
  const kept = replies.filter((reply) => /^#\d/.test(reply));
  const wrong = lines.findIndex((line, index) => line !== kept[index]);
  if (wrong >= 0) throw misstored(wrong);
  return 'read back';
}

/** Each sequence becomes a new group, under a number that the board picks. */
export const TOROBOT_MEMORY: Memory = {
  clearPowerUp,
  async store({ steps, powerUp }, board) {
    const lines: string[] = [];
    // Kit firmware reads nothing back until it has been greeted. Older boards may not answer.
    await board.ask('#Veri+200001010000', /^#Veri/i);
    await board.demand(
      '#Down',
      /^A$/,
      'begin the upload. Check the board profile and the baud rate',
    );
    for (const step of steps) {
      const line = formatMove(step);
      await board.demand(line, /^A$/, `take step ${lines.length + 1}. Its memory may be full`);
      board.report('writing', lines.push(line));
    }
    const [, group] = await board.demand(
      '#Stop',
      /^#Down\+OK\+(\d+)/,
      'keep the steps. Its memory may be full',
    );
    board.report('checking', 0);
    const checked = await check(group!, lines, board);
    if (powerUp !== 'keep') {
      await clearPowerUp(board);
      await board.demand(
        `#Enable#${group}GC${PASSES[powerUp]}`,
        /^#Enable\+OK/i,
        `agree to play group ${group} at power-up`,
      );
    }
    return { playLine: `#${group}GC1`, check: checked };
  },
};
