import { messageOf, ok, refuse, type Result } from '../../../support/result';
import type { Command } from '../command';
import type { Grammar } from '../parseCommand';
import { RTROBOT, TOROBOT } from './robotBoards';
import type { Rule } from './rule';
import { SSC_32 } from './ssc32';
import { ZHONGLING } from './zhongling';

/** Only what is listed passes, so nothing does that erases a board or changes what it keeps. */
const DIALECTS: Partial<Record<Grammar['firmware'], Rule[]>> = {
  torobot: TOROBOT,
  rtrobot: RTROBOT,
  'ssc-32': SSC_32,
  zhongling: ZHONGLING,
};

/** One inside a number is kept, so that the line is refused. */
const SPACES = /([\d.][ \t]+(?=[\d.]))|[ \t]+/g;

/** Reads a line in the board's own words. Null if it has none of their forms. */
export function readDialect(line: string, grammar: Grammar): Result<Command> | null {
  const compact = line.toUpperCase().replace(SPACES, '$1');
  for (const [form, read] of DIALECTS[grammar.firmware] ?? []) {
    const match = form.exec(compact);
    try {
      if (match) return ok(read(match, grammar));
    } catch (error) {
      return refuse(messageOf(error));
    }
  }
  return null;
}
