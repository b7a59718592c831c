import { parseCommand, quote, trimLine, type Grammar } from '../../model/commands/parseCommand';
import { poseOf } from '../../model/pose';
import { STEP_TIME_RANGE_MS } from '../../model/sequence';
import { check, wholeNumber } from '../../support/check';
import { DONE, ok, refuse, type Result } from '../../support/result';
import type { FileContents, ReadOptions } from './contents';
import { refuseAt } from './place';
import { createSequenceCollector, type SequenceCollector } from './sequenceCollector';

const HEADING = /^;\s*sequence\s*:(.*)$/i;
const HOLD = /D[ \t]*(-?\d+(?:\.\d*)?)$/i;
const HoldSchema = wholeNumber('hold', STEP_TIME_RANGE_MS);

export interface LineReader {
  collector: SequenceCollector;
  /** A refusal counts lines from the start of `text`. */
  read(text: string): Result;
  notices(): string[];
}

/** Reads move lines, each with an optional `D<ms>` hold and `;` comment. */
export function createLineReader({ channels }: ReadOptions): LineReader {
  const grammar: Grammar = {
    channels,
    timeRangeMs: STEP_TIME_RANGE_MS,
    requiresTime: false,
    programs: { min: 0, max: Infinity },
  };
  const collector = createSequenceCollector();
  let hasUntimedMove = false;

  function readStep(line: string): Result {
    const hold = HOLD.exec(line);
    const holdMs = hold ? check(HoldSchema, Number(hold[1]) + 0) : ok(0);
    if (!holdMs.ok) return holdMs;
    if (hold?.index === 0) return collector.wait(holdMs.value);
    const command = parseCommand(line.slice(0, hold?.index), grammar);
    if (!command.ok) return command;
    if (command.value.kind !== 'move') {
      return refuse(`${quote(line)} is not a move, so it cannot be a step`);
    }
    const { targets, timeMs } = command.value;
    hasUntimedMove ||= timeMs === null;
    const pose = poseOf(targets);
    return collector.add({ pose, moveMs: timeMs ?? 0, holdMs: holdMs.value, easing: 'linear' });
  }

  function readLine(line: string): Result {
    const commentAt = line.indexOf(';');
    if (commentAt !== 0) return readStep(commentAt < 0 ? line : trimLine(line.slice(0, commentAt)));
    const heading = HEADING.exec(line);
    if (heading) collector.begin(heading[1] ?? '');
    return DONE;
  }

  return {
    collector,
    read(text) {
      // Starting at a visible character skips any run of blank lines in one go.
      const nextLine = /[^\s\0][^\r\n]*/g;
      for (let match; (match = nextLine.exec(text));) {
        const outcome = readLine(trimLine(match[0]));
        if (!outcome.ok) return refuseAt(`line ${lineNumberAt(text, match.index)}`, outcome);
      }
      return DONE;
    },
    notices: () =>
      hasUntimedMove
        ? ['Moves with no T get a move time of 0, the fastest that the board allows.']
        : [],
  };
}

function lineNumberAt(text: string, index: number): number {
  const lineEnd = /\r\n|[\r\n]/g;
  let lineNumber = 1;
  while (lineEnd.test(text) && lineEnd.lastIndex <= index) lineNumber++;
  return lineNumber;
}

export function readLines(text: string, options: ReadOptions): Result<FileContents> {
  const reader = createLineReader(options);
  const outcome = reader.read(text);
  if (!outcome.ok) return outcome;
  const { sequences } = reader.collector;
  return ok({ format: 'lines', sequences, channels: [], notices: reader.notices() });
}
