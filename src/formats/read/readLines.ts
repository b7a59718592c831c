import { ANY_BOARD } from '../../model/commands/anyBoard';
import { parseCommand, quote, trimLine, type Grammar } from '../../model/commands/parseCommand';
import { poseOf } from '../../model/pose';
import { STEP_TIME_RANGE_MS } from '../../model/sequence';
import { check, wholeNumber } from '../../support/check';
import { valueOf } from '../../support/result';
import type { Work } from '../../support/work';
import type { FileContents, ReadOptions } from '../contents';
import { fail, failAt, quoteName } from '../faults';
import { Collector } from './collector';
import { childrenOf, forEachLine, inPieces, type Text, type XmlElement } from './syntax';

const HEADING = /^;\s*sequence\s*:(.*)$/i;
const HOLD = /D[ \t]*(-?\d+(?:\.\d*)?)$/i;
const HoldSchema = wholeNumber('hold', STEP_TIME_RANGE_MS);
const UNTIMED = 'Moves with no T get a move time of 0, the fastest that the board allows.';

/** Reads move lines, each with an optional `D<ms>` hold and `;` comment. */
function readMoves(text: Text, collector: Collector, { channels }: ReadOptions): Work<void> {
  const grammar: Grammar = {
    ...ANY_BOARD,
    channels,
    timeRangeMs: STEP_TIME_RANGE_MS,
    programs: { min: 0, max: Infinity },
  };

  function readStep(line: string): void {
    const hold = HOLD.exec(line);
    const holdMs = hold ? valueOf(check(HoldSchema, Number(hold[1]) + 0)) : 0;
    if (hold?.index === 0) return collector.wait(holdMs);
    const command = valueOf(parseCommand(line.slice(0, hold?.index), grammar));
    if (command.kind !== 'move') fail(`${quote(line)} is not a move, so it cannot be a step`);
    const { targets, timeMs } = command;
    if (timeMs === null) collector.notices.add(UNTIMED);
    collector.add({ pose: poseOf(targets), moveMs: timeMs ?? 0, holdMs, easing: 'linear' });
  }

  return forEachLine(text, (line, number) => {
    const commentAt = line.indexOf(';');
    const heading = commentAt === 0 ? HEADING.exec(line) : null;
    if (heading) collector.begin(heading[1] ?? '');
    try {
      if (commentAt !== 0) readStep(commentAt < 0 ? line : trimLine(line.slice(0, commentAt)));
    } catch (error) {
      failAt(`line ${number}: `, error);
    }
  });
}

export function* readLines(text: Text, options: ReadOptions): Work<FileContents> {
  const collector = new Collector();
  yield* readMoves(text, collector, options);
  return collector.finish('lines');
}

/** RTrobot's program wraps the same lines in XML, one element for each of its groups. */
export function* readRtrobot(root: XmlElement, options: ReadOptions): Work<FileContents> {
  const collector = new Collector();
  for (const [index, group] of childrenOf(root, 'Group').entries()) {
    const name = group.attributes.alias?.trim() || `Group ${group.attributes.id ?? index}`;
    collector.begin(name);
    try {
      for (const { text } of childrenOf(group, 'value')) {
        yield* readMoves(inPieces(text.trimStart()), collector, options);
      }
    } catch (error) {
      failAt(`group ${quoteName(name)}, `, error);
    }
    yield;
  }
  return collector.finish('rtrobot');
}
