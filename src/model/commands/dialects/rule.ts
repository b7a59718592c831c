import { ok, valueOf } from '../../../support/result';
import type { Command } from '../command';
import { findRepeat, NUMBER, readRounded, readWhole } from '../fields';
import type { Grammar } from '../parseCommand';

/** One form of line, in upper case and with no spaces. Its reader throws the reason for a refusal. */
export type Rule = [form: RegExp, read: (match: RegExpExecArray, grammar: Grammar) => Command];

/** What fits in a board's 16 bits. */
export const ANY_WORD = { min: 0, max: 65_535 };

/** In a pattern, `n` stands for a number. */
const expand = (pattern: RegExp): string => pattern.source.replace(/n/g, NUMBER);

export const rule = (pattern: RegExp, read: Rule[1]): Rule => [
  new RegExp(`^(?:${expand(pattern)})$`),
  read,
];

/** Gives a function that finds each such field of a line. */
export function each(pattern: RegExp): (line: string) => RegExpExecArray[] {
  const field = new RegExp(expand(pattern), 'g');
  return (line) => [...line.matchAll(field)];
}

export const channelIn = (text: string | undefined, { channels }: Grammar): number =>
  valueOf(readWhole('channel', text, channels));

export const timeIn = (text: string | undefined, { timeRangeMs }: Grammar): number =>
  valueOf(readRounded('time', text, timeRangeMs));

export const programIn = (text: string | undefined, { programs }: Grammar): number =>
  valueOf(readWhole('group', text, programs));

export const countIn = (text?: string): number =>
  valueOf(readWhole('repeat count', text, ANY_WORD));

export const namedOnce = <Item extends { channel: number }>(items: Item[]): Item[] =>
  valueOf(findRepeat(items) ?? ok(items));

export const together = (commands: Command[]): Command =>
  commands.length === 1 ? commands[0]! : { kind: 'several', commands };
