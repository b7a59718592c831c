import * as v from 'valibot';
import { toPulseUs, type BoardProfile } from '../board';
import { REPEAT_RANGE } from '../group';
import { findRepeatedChannel, type Target } from '../pose';
import { check, isWithin, outside, type Range } from '../../support/check';
import { ok, refuse, type Refusal, type Result } from '../../support/result';
import type { Command } from './command';

export type Grammar = Pick<
  BoardProfile,
  'channels' | 'unit' | 'timeRangeMs' | 'requiresTime' | 'programs'
>;

// Signs and fractions are matched so that they are refused by name.
const NUMBER = String.raw`(-?\d+(?:\.\d*)?)`;
const field = (pattern: string): RegExp => new RegExp(`${pattern}[ \\t]*`, 'iy');
const PAIR = field(`#[ \\t]*${NUMBER}[ \\t]*P[ \\t]*${NUMBER}`);
const GROUP = field(`#[ \\t]*${NUMBER}[ \\t]*G`);
const TIME = field(`T[ \\t]*${NUMBER}`);
const COUNT = field(`C[ \\t]*${NUMBER}`);
const STOP = /^#[ \t]*STOP$/i;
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
export const splitLines = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map(trimLine)
    .filter((line) => line !== '');

/** A short printable excerpt, safe to put in an answer. */
export const quote = (text: string): string =>
  `"${text.slice(0, QUOTED_LENGTH).replace(/[^ -~]/g, '?')}"`;

function matchAt(pattern: RegExp, line: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(line);
}

function findNumberFault(subject: string, value: number, range: Range): Refusal | null {
  if (!isWithin(value, range)) return refuse(outside(subject, value, range));
  return Number.isInteger(value) ? null : refuse(`${subject} ${value} is not a whole number`);
}

/** Reads the optional last field, which must end the line. */
function readLastField(
  line: string,
  index: number,
  pattern: RegExp,
  subject: string,
  range: Range,
): Result<number | null> {
  const match = matchAt(pattern, line, index);
  const end = match ? pattern.lastIndex : index;
  if (end < line.length) return refuse(`unexpected ${quote(line.slice(end))} at column ${end + 1}`);
  if (!match) return ok(null);
  const value = Number(match[1]);
  return findNumberFault(subject, value, range) ?? ok(value);
}

function readMove(line: string, grammar: Grammar): Result<Command> | null {
  const targets: Target[] = [];
  let index = 0;
  for (let pair; (pair = matchAt(PAIR, line, index)); index = PAIR.lastIndex) {
    const channel = Number(pair[1]);
    const value = Number(pair[2]);
    const fault =
      findNumberFault('channel', channel, grammar.channels) ??
      findNumberFault(`channel ${channel} pulse`, value, grammar.unit.range);
    if (fault) return fault;
    // Adding 0 turns -0 into 0.
    targets.push({ channel: channel + 0, pulseUs: toPulseUs(value, grammar.unit.range) });
  }
  if (targets.length === 0) return null;
  const repeated = findRepeatedChannel(targets);
  if (repeated !== undefined) return refuse(`channel ${repeated} is named twice`);
  const time = readLastField(line, index, TIME, 'time', grammar.timeRangeMs);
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
    const group = Number(match[1]);
    const fault = findNumberFault('group', group, grammar.programs);
    if (fault) return fault;
    groups.push(group);
  }
  if (groups.length === 0) return null;
  const count = readLastField(line, index, COUNT, 'repeat count', REPEAT_RANGE);
  return count.ok ? ok({ kind: 'groups', groups, count: count.value }) : count;
}

function readCommand(line: string, grammar: Grammar): Result<Command> {
  if (STOP.test(line)) return ok({ kind: 'stop' });
  return (
    readMove(line, grammar) ??
    readGroupRun(line, grammar) ??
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
