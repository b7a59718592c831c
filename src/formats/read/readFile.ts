import { quote } from '../../model/commands/parseCommand';
import type { Work } from '../../support/work';
import type { FileContents, ReadOptions } from '../contents';
import { fail } from '../faults';
import { readRig, RIG_FORMAT } from '../rigFile';
import { readBlender } from './readBlender';
import { isBlenderBinary, parseBlenderBinary, parseBlenderHeader } from './readBlenderBytes';
import { isLeRobot, readLeRobot } from './readLeRobot';
import { readLines, readRtrobot } from './readLines';
import { LYNXMOTION_HEADER, readLynxmotion } from './readLynxmotion';
import { readMaestro } from './readMaestro';
import { decode, firstBytesOf } from './text';
import { parseJson, parseXml, type XmlElement } from './trees';

/** How much of a file's start tells its format. */
const TELLING_BYTES = 32;
const TELLING_LENGTH = 1000;

function readXml(root: XmlElement, options: ReadOptions): Work<FileContents> {
  if (root.name === 'RTrobot') return readRtrobot(root, options);
  if (root.name === 'UscSettings') return readMaestro(root, options);
  fail(`XML that starts with ${quote(root.name)} is neither RTrobot XML nor Maestro settings`);
}

function* readJson(json: object, options: ReadOptions): Work<FileContents> {
  if ('format' in json && json.format === RIG_FORMAT) return yield* readRig(json);
  if ('positions' in json || 'servos' in json) return yield* readBlender(json, options);
  if (isLeRobot(json)) return readLeRobot(json, options);
  if ('calib_mode' in json) fail('this calibration is from an old LeRobot, and holds no limits');
  fail('this JSON is not a rig file, a Blender Servo Animation export or a LeRobot calibration');
}

/** Reads a parsed file, and can do so again with other answers. */
export type Reader = (options: ReadOptions) => Work<FileContents>;

const readerOf =
  <Parsed>(
    parsed: Parsed,
    read: (parsed: Parsed, options: ReadOptions) => Work<FileContents>,
  ): Reader =>
  (options) =>
    read(parsed, options);

/** Tells the format by content: names mislead, since Maestro saves XML as `.txt`. */
export function* parseFile(file: readonly Uint8Array[]): Work<Reader> {
  if (isBlenderBinary(firstBytesOf(file, TELLING_BYTES))) {
    return readerOf(yield* parseBlenderBinary(file), readBlender);
  }
  let start = '';
  for (const piece of decode(file)) {
    start = (start + piece).replace(/^[\s\0]+/, '');
    if (start.length >= TELLING_LENGTH) break;
    yield;
  }
  const text = { [Symbol.iterator]: () => decode(file) };
  if (start.startsWith('<')) return readerOf(yield* parseXml(text), readXml);
  if (/^[{[]/.test(start)) return readerOf(yield* parseJson(text), readJson);
  if (/^\s*const\b.*\bPROGMEM\b/m.test(start)) {
    return readerOf(yield* parseBlenderHeader(text), readBlender);
  }
  if (LYNXMOTION_HEADER.test(start)) return readerOf(text, readLynxmotion);
  if (/^((true|false)\s+){2}\d/i.test(start))
    fail('this is the set-up of a Lynxmotion CSV file. Choose that file first');
  return readerOf(text, readLines);
}

export function* readFile(file: readonly Uint8Array[], options: ReadOptions): Work<FileContents> {
  const read = yield* parseFile(file);
  return yield* read(options);
}
