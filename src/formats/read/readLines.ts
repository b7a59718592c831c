import { ANY_BOARD } from '../../model/commands/anyBoard';
import { readWhole } from '../../model/commands/fields';
import { parseCommand, quote, trimLine, type Grammar } from '../../model/commands/parseCommand';
import { pulsesByChannel, PULSE_RANGE_US, type Pose } from '../../model/poses/pose';
import { STEP_TIME_RANGE_MS } from '../../model/sequences/sequence';
import { valueOf } from '../../support/result';
import type { Work } from '../../support/work';
import type { FileContents, ReadOptions } from '../contents';
import { fail, failAt, quoteName, within } from '../faults';
import { Collector } from './collector';
import { forEachLine, inPieces, type Text } from './text';
import { childrenOf, type XmlElement } from './trees';

const HEADING = /^;\s*sequence\s*:(.*)$/i;
const HOLD = /D[ \t]*(-?\d+(?:\.\d*)?)$/i;
/** The SSC-32's `S`, in microseconds a second, with the target that it follows. */
const SPEED = /(#[ \t]*(\d+)[ \t]*P[ \t]*[\d.]+[ \t]*)S[ \t]*(-?[\d.]+)/gi;
const SPEED_RANGE_US_PER_S = { min: 0, max: 65_535 };

/** From an unknown place, a servo may have to come from the far end. `S0` sets no speed. */
function timeAtSpeedMs([, , name, speed]: RegExpMatchArray, from: Pose, to: Pose): number {
  const channel = Number(name);
  const [fromUs, toUs] = [from[channel], to[channel] as number];
  const farthestUs = Math.max(toUs - PULSE_RANGE_US.min, PULSE_RANGE_US.max - toUs);
  const distanceUs = fromUs === undefined ? farthestUs : Math.abs(toUs - fromUs);
  const usPerS = within(`channel ${channel} speed`, Number(speed), SPEED_RANGE_US_PER_S);
  return usPerS && within('time', Math.ceil((1000 * distanceUs) / usPerS), STEP_TIME_RANGE_MS);
}

/** Reads move lines, each with an optional `D<ms>` hold and `;` comment. */
function readMoves(text: Text, collector: Collector, { channels, board }: ReadOptions): Work<void> {
  const grammar: Grammar = {
    ...ANY_BOARD,
    channels,
    unit: (board ?? ANY_BOARD).unit,
    timeRangeMs: STEP_TIME_RANGE_MS,
    programs: { min: 0, max: Infinity },
  };
  let reached: number[] = [];

  function readStep(line: string): void {
    const hold = HOLD.exec(line);
    const holdMs = hold ? valueOf(readWhole('hold', hold[1], STEP_TIME_RANGE_MS)) : 0;
    if (hold?.index === 0) return collector.wait(holdMs);
    let move = line.slice(0, hold?.index);
    const speeds = /s/i.test(move) ? [...move.matchAll(SPEED)] : [];
    // Spaces take each speed's place, so that a fault's column stays true.
    if (speeds.length > 0) move = move.replace(SPEED, (all, target) => target.padEnd(all.length));
    const command = valueOf(parseCommand(move, grammar));
    if (command.kind !== 'move') fail(`${quote(line)} is not a move, so it cannot be a step`);
    const pose = pulsesByChannel(command.targets);
    const timesMs = speeds.map((speed) => timeAtSpeedMs(speed, reached, pose));
    if (speeds.length > 0) {
      collector.notices.add(
        "Speeds (S) become move times. A servo's first allows for the longest way.",
      );
    } else if (command.timeMs === null) {
      collector.notices.add(
        'Moves with no T get a move time of 0, the fastest that the board allows.',
      );
    }
    for (const { channel, pulseUs } of command.targets) reached[channel] = pulseUs;
    const moveMs = Math.max(command.timeMs ?? 0, ...timesMs);
    collector.add({ pose, moveMs, holdMs, easing: 'linear' });
  }

  return forEachLine(text, (line, number) => {
    const commentAt = line.indexOf(';');
    const heading = commentAt === 0 ? HEADING.exec(line) : null;
    if (heading) {
      collector.begin(heading[1] ?? '');
      reached = [];
    }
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
        yield* readMoves(inPieces(text.trimStart()), collector, { channels: options.channels });
      }
    } catch (error) {
      failAt(`group ${quoteName(name)}, `, error);
    }
    yield;
  }
  return collector.finish('rtrobot');
}
