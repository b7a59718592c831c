import * as v from 'valibot';
import type { BoardProfile } from '../boards/board';
import { REPEAT_RANGE } from '../poses/group';
import type { Target } from '../poses/pose';
import { check } from '../../support/check';
import { ok, refuse, type Result } from '../../support/result';
import type { Command } from './command';
import { readDialect } from './dialects';
import { findRepeat, NUMBER, readRounded, readTarget, readWhole } from './fields';

export type Grammar = Pick<
  BoardProfile,
  'firmware' | 'channels' | 'unit' | 'timeRangeMs' | 'requiresTime' | 'programs'
>;

const field = (pattern: string): RegExp => new RegExp(`${pattern}[ \\t]*`, 'iy');
const PAIR = field(`#[ \\t]*${NUMBER}[ \\t]*P[ \\t]*${NUMBER}`);
const GROUP = field(`#[ \\t]*${NUMBER}[ \\t]*G`);
const TIME = field(`T[ \\t]*${NUMBER}`);
const COUNT = field(`C[ \\t]*${NUMBER}`);
const STOP = /^#[ \t]*STOP$/i;
const TRIMMED_LINES = /[^\s\0](?:[^\r\n]*[^\s\0])?/g;
const QUOTED_LENGTH = 16;

const isPadding = (character: string): boolean => character === '\0' || character.trim() === '';

/** Drops whitespace, NUL and byte-order marks from both ends. */
export function trimLine(line: string): string {
  let start = 0;
  let end = line.length;
  while (start < end && isPadding(line.charAt(start))) start++;
  while (end > start && isPadding(line.charAt(end - 1))) end--;
  return line.slice(start, end);
}

/** The trimmed lines of a text with any line endings, less the blank ones. */
export const splitLines = (text: string): string[] => text.match(TRIMMED_LINES) ?? [];

/** A short printable excerpt, safe to put in an answer. */
export const quote = (text: string): string =>
  `"${text.slice(0, QUOTED_LENGTH).replace(/[^ -~]/g, '?')}"`;

export function matchAt(pattern: RegExp, line: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(line);
}

/** Reads the optional last field, which must end the line. */
function readLastField(
  line: string,
  index: number,
  pattern: RegExp,
  read: (text?: string) => Result<number>,
): Result<number | null> {
  const match = matchAt(pattern, line, index);
  const end = match ? pattern.lastIndex : index;
  if (end < line.length) return refuse(`unexpected ${quote(line.slice(end))} at column ${end + 1}`);
  return match ? read(match[1]) : ok(null);
}

function readMove(line: string, grammar: Grammar): Result<Command> | null {
  const targets: Target[] = [];
  let index = 0;
  for (let pair; (pair = matchAt(PAIR, line, index)); index = PAIR.lastIndex) {
    const target = readTarget(pair, grammar);
    if (!target.ok) return target;
    targets.push(target.value);
  }
  if (targets.length === 0) return null;
  const readTime = (text?: string) => readRounded('time', text, grammar.timeRangeMs);
  const time = findRepeat(targets) ?? readLastField(line, index, TIME, readTime);
  if (!time.ok) return time;
  if (time.value === null && grammar.requiresTime) {
    return refuse('this board needs a time, such as T500');
  }
  return ok({ kind: 'move', targets, timeMs: time.value });
}

function readGroupRun(line: string, grammar: Grammar): Result<Command> | null {
  const groups: number[] = [];
  let index = 0;
  for (let match; (match = matchAt(GROUP, line, index)); index = GROUP.lastIndex) {
    const group = readWhole('group', match[1], grammar.programs);
    if (!group.ok) return group;
    groups.push(group.value);
  }
  if (groups.length === 0) return null;
  const count = readLastField(line, index, COUNT, (text) =>
    readWhole('repeat count', text, REPEAT_RANGE),
  );
  return count.ok ? ok({ kind: 'groups', groups, count: count.value }) : count;
}

function readCommand(line: string, grammar: Grammar): Result<Command> {
  const common = readMove(line, grammar) ?? readGroupRun(line, grammar);
  if (common?.ok) return common;
  if (STOP.test(line)) return ok({ kind: 'stop' });
  return (
    readDialect(line, grammar) ??
    common ??
    refuse(`${quote(line)} is not a command like #1P1500T500`)
  );
}

/** The command grammar, shared by the screens, UDP and files. */
const CommandSchema = v.pipe(
  v.custom<{ line: string; grammar: Grammar }>(() => true),
  v.rawTransform(({ dataset: { value }, addIssue, NEVER }) => {
    const command = readCommand(trimLine(value.line), value.grammar);
    if (command.ok) return command.value;
    addIssue({ message: command.reason });
    return NEVER;
  }),
);

export const parseCommand = (line: string, grammar: Grammar): Result<Command> =>
  check(CommandSchema, { line, grammar });
