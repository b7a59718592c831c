import { quote } from '../../model/commands/parseCommand';
import type { Work } from '../../support/work';
import type { FileContents, ReadOptions } from '../contents';
import { fail } from '../faults';
import { readRig, RIG_FORMAT } from '../rigFile';
import { readBlender } from './readBlender';
import { readLines, readRtrobot } from './readLines';
import { readMaestro } from './readMaestro';
import { decode, parseJson, parseXml, type XmlElement } from './syntax';

function readXml(root: XmlElement, options: ReadOptions): Work<FileContents> {
  if (root.name === 'RTrobot') return readRtrobot(root, options);
  if (root.name === 'UscSettings') return readMaestro(root, options);
  fail(`XML that starts with ${quote(root.name)} is neither RTrobot XML nor Maestro settings`);
}

function readJson(json: object, options: ReadOptions): Work<FileContents> {
  if ('format' in json && json.format === RIG_FORMAT) return readRig(json);
  if ('positions' in json || 'servos' in json) return readBlender(json, options);
  fail('this JSON is neither a rig file nor a Blender Servo Animation export');
}

/** Tells the format by content: names mislead, since Maestro saves XML as `.txt`. */
export function* readFile(file: readonly Uint8Array[], options: ReadOptions): Work<FileContents> {
  let start = '';
  for (const piece of decode(file)) {
    start = piece.replace(/^[\s\0]+/, '');
    if (start !== '') break;
    yield;
  }
  const text = decode(file);
  if (start.startsWith('<')) return yield* readXml(yield* parseXml(text), options);
  if (/^[{[]/.test(start)) return yield* readJson(yield* parseJson(text), options);
  return yield* readLines(text, options);
}
