import { readRounded } from '../../../../model/commands/fields';
import { quote } from '../../../../model/commands/parseCommand';
import { refuse, type Refusal, type Result } from '../../../../support/result';

const TIME_RANGE_MS = { min: 0, max: 60_000 };

/** As any language prints one, such as -0.5 or 1e-05. */
export const DECIMAL = String.raw`[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?`;
export const QUOTED = String.raw`"(?:[^"\\]|\\.)*"`;
export const NAME = String.raw`${QUOTED}|[^\s="]+`;

const ALL_QUOTED = new RegExp(QUOTED, 'g');
export const UNCLOSED = refuse('a quote is not closed');

export const hasUnclosedQuote = (text: string): boolean =>
  text.replace(ALL_QUOTED, '').includes('"');

/** For text that matches NAME. */
export const unquote = (name: string): string =>
  name[0] === '"' ? name.slice(1, -1).replace(/\\(["\\])/g, '$1') : name;

export const readTime = (text: string): Result<number> => readRounded('time', text, TIME_RANGE_MS);

export const refuseRest = (rest: string, example: string): Refusal =>
  hasUnclosedQuote(rest) ? UNCLOSED : refuse(`unexpected ${quote(rest)}: write it like ${example}`);
