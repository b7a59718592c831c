import { dsvFormat } from 'd3-dsv';
import { BOARD_PROFILES } from '../../model/boards/board';
import { quote } from '../../model/commands/parseCommand';
import { CENTRE_US, PULSE_RANGE_US } from '../../model/poses/pose';
import { STEP_TIME_RANGE_MS } from '../../model/sequences/sequence';
import { clamp, isWithin, type Range } from '../../support/range';
import type { Work } from '../../support/work';
import { asking, type FileContents, type Question, type ReadOptions } from '../contents';
import { fail, failAt, within } from '../faults';
import { Collector } from './collector';
import { decode, forEachLine, type Text } from './text';

/** Finds the header, and the separator that the sequencer or a spreadsheet gave it. */
export const LYNXMOTION_HEADER = /\bPIN\d+"? *([;,\t|])(?: *"?PIN\d+"? *\1){30}/i;

const CONFIG_NAME = 'ConfigSSC32.cfg';
const PIN_COUNT = 32;
const LINES_PER_PIN = 8;
const NUMBER = /^[-+]?(?:\d*[.,])?\d+(?:[eE][-+]?\d+)?$/;

/** The sequencer puts 0 degrees at the centre, and scales each side of it to that side's limit. */
interface Pin {
  centreUs: number;
  rangeUs: Range;
  degrees: Range;
}

const USUAL_PIN: Pin = {
  centreUs: CENTRE_US,
  rangeUs: PULSE_RANGE_US,
  degrees: { min: -90, max: 90 },
};

const QUESTION: Question = {
  key: 'unit',
  title: 'Angles',
  text: `The file holds angles. The pulses that they stand for are in ${CONFIG_NAME}, in the sequencer's folder.`,
  options: [
    { value: 'deg', label: 'No servo was calibrated', note: '-90° to 90° is 500 to 2500 µs' },
  ],
  configName: CONFIG_NAME,
};

function readNumber(subject: string, text: string | undefined): number {
  if (!text) fail(`${subject} is missing`);
  if (!NUMBER.test(text)) fail(`${subject} ${quote(text)} is not a number`);
  // Windows writes a decimal comma in many countries.
  return Number(text.replace(',', '.'));
}

/** `1.000` and `1,000` could each be a second or a millisecond. */
function readTimeMs(subject: string, text = ''): number {
  if (!/^\d+([.,]00?)?$/.test(text)) fail(`${subject} ${quote(text)} is not a time such as 1000`);
  return within(subject, readNumber(subject, text), STEP_TIME_RANGE_MS);
}

/** Null for a pin whose two switches are not as the sequencer first sets them. */
function* readConfig(config: Uint8Array): Work<(Pin | null)[]> {
  const lines: string[] = [];
  yield* forEachLine(decode([config]), (line) => lines.push(line.toLowerCase()));
  return Array.from({ length: PIN_COUNT }, (_, pin) => {
    const own = lines.slice(pin * LINES_PER_PIN, (pin + 1) * LINES_PER_PIN);
    const switches = own.slice(0, 2).join();
    if (!/^(true|false),(true|false)$/.test(switches)) fail(`that is not a whole ${CONFIG_NAME}`);
    const value = (name: string, index: number, range: Range): number => {
      const subject = `${CONFIG_NAME}, pin ${pin}: ${name}`;
      return within(subject, readNumber(subject, own[index]), range);
    };
    const min = value('minimum', 4, PULSE_RANGE_US);
    const rangeUs = { min, max: value('maximum', 5, { ...PULSE_RANGE_US, min }) };
    const degrees = {
      min: value('least angle', 6, { min: -360, max: 0 }),
      max: value('greatest angle', 7, { min: 0, max: 360 }),
    };
    const centreUs = clamp(value('centre', 3, PULSE_RANGE_US), rangeUs);
    return switches === 'true,false' ? { centreUs, rangeUs, degrees } : null;
  });
}

function toPulseUs(subject: string, angle: number, { centreUs, rangeUs, degrees }: Pin): number {
  if (!isWithin(angle, degrees)) {
    fail(`${subject} is at ${angle}°, outside ${degrees.min}° to ${degrees.max}°`);
  }
  const side = angle < 0 ? 'min' : 'max';
  return Math.round(centreUs + (rangeUs[side] - centreUs) * (angle / degrees[side] || 0));
}

/** The CSV export of Lynxmotion's Visual Sequencer: a row a step, with an angle and a time for each pin. */
export function* readLynxmotion(text: Text, options: ReadOptions): Work<FileContents> {
  const { board = BOARD_PROFILES['ssc-32'], unit, config } = options;
  if (!config && unit !== 'deg') return asking('lynxmotion', [QUESTION]);
  const pins = config ? yield* readConfig(config) : Array<Pin>(PIN_COUNT).fill(USUAL_PIN);
  const collector = new Collector();
  const { notices } = collector;
  collector.noticeFirstChannel('The SSC-32', 'pin', board);
  const servos = pins.flatMap((scale, pin) => {
    if (!scale)
      notices.add(`Pin ${pin} is left out: ${CONFIG_NAME} switches it off or reverses it.`);
    const columns = { angleColumn: `PIN${pin}`, timeColumn: `T${pin}` };
    return scale ? [{ ...scale, ...columns, channel: board.channels.min + pin }] : [];
  });
  /** By channel, for those that the board lacks: where each stays, or NaN once it has moved. */
  const restsUs: number[] = [];
  let sequenceName: string | undefined;

  function readRow(cell: (column: string) => string | undefined): void {
    const name = `${cell('PROJECT') ?? ''} ${readNumber('SEQUENCE', cell('SEQUENCE'))}`;
    if (name !== sequenceName) collector.begin((sequenceName = name));
    const slowest = cell('TMAX');
    const moveMs = readTimeMs('TMAX', slowest);
    const pauseMs = readTimeMs('TTOTAL', cell('TTOTAL')) - moveMs;
    if (pauseMs > 0) {
      notices.add('Where TTOTAL is more than TMAX, the rest becomes a pause before the step.');
      collector.wait(pauseMs);
    }
    const pose: Record<number, number> = {};
    for (const servo of servos) {
      const { channel, angleColumn, timeColumn } = servo;
      const pulseUs = toPulseUs(angleColumn, readNumber(angleColumn, cell(angleColumn)), servo);
      // Every row names all 32 pins, in use or not.
      if (channel > board.channels.max && pulseUs === (restsUs[channel] ??= pulseUs)) {
        notices.add('Pins that this board lacks are left out, as long as they do not move.');
      } else {
        pose[channel] = pulseUs;
        restsUs[channel] = NaN;
      }
      const time = cell(timeColumn);
      if (time !== slowest && readTimeMs(timeColumn, time) < moveMs) {
        notices.add("A step's servos all take the time of its slowest.");
      }
    }
    collector.add({ pose, moveMs, holdMs: 0, easing: 'linear' });
  }

  let table: { split(line: string): string[]; columns: Map<string, number> } | undefined;
  yield* forEachLine(text, (line, number) => {
    const separator = line.toUpperCase().includes('PIN') && LYNXMOTION_HEADER.exec(line)?.[1];
    if (separator) {
      const { parseRows } = dsvFormat(separator);
      const split = (row: string): string[] => parseRows(row)[0]!.map((cell) => cell.trim());
      table = { split, columns: new Map(split(line.toUpperCase()).map((name, at) => [name, at])) };
    } else if (table && /\d/.test(line)) {
      const [cells, { columns }] = [table.split(line), table];
      try {
        readRow((column) => cells[columns.get(column) ?? -1]);
      } catch (error) {
        failAt(`line ${number}: `, error);
      }
    }
  });
  if (sequenceName === undefined) fail('the file holds no moves');
  const channels = servos
    .filter(({ channel }) => config && isWithin(channel, board.channels))
    .map(({ channel, centreUs: homeUs, rangeUs: { min: minUs, max: maxUs } }) => {
      return { channel, name: '', minUs, maxUs, homeUs, speedCapUsPerS: null };
    });
  return { ...collector.finish('lynxmotion', channels), questions: [QUESTION] };
}
