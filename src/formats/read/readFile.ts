import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { messageOf } from '../../support/messageOf';
import { quote, trimLine } from '../../model/commands/parseCommand';
import { refuse, type Result } from '../../support/result';
import { findNodeCountFault, findSizeFault } from '../limits';
import { oneLine } from '../oneLine';
import { RIG_FORMAT } from '../rigFile';
import type { FileContents, ReadOptions, UnitQuestion } from './contents';
import { readBlender } from './readBlender';
import { readLines } from './readLines';
import { readMaestro } from './readMaestro';
import { readRig } from './readRig';
import { readRtrobot } from './readRtrobot';
import { parseRoot } from './xml';

type Reading = Result<FileContents | UnitQuestion>;

function readXml(text: string, options: ReadOptions): Reading {
  const root = parseRoot(text);
  if (!root.ok) return root;
  const { name } = root.value;
  if (name === 'RTrobot') return readRtrobot(root.value, options);
  if (name === 'UscSettings') return readMaestro(root.value, options);
  return refuse(`XML that starts with ${quote(name)} is neither RTrobot XML nor Maestro settings`);
}

function readJson(text: string, options: ReadOptions): Reading {
  let json: Record<string, unknown>;
  try {
    json = JSON.parse(text);
  } catch (error) {
    return refuse(`the JSON is damaged: ${oneLine(messageOf(error))}`);
  }
  if (json.format === RIG_FORMAT) return readRig(json);
  if ('positions' in json || 'servos' in json) return readBlender(json, options);
  return refuse('this JSON is neither a rig file nor a Blender Servo Animation export');
}

function readText(text: string, options: ReadOptions): Reading {
  const trimmed = trimLine(text);
  if (trimmed.startsWith('<')) return findNodeCountFault(text, /</) ?? readXml(trimmed, options);
  if (/^[{[]/.test(trimmed)) return findNodeCountFault(text, /[{[]/) ?? readJson(trimmed, options);
  return readLines(text, options);
}

/** Tells the format by content: names mislead, since Maestro saves XML as `.txt`. */
export function readFile(bytes: Uint8Array, options: ReadOptions): Reading {
  const reading = findSizeFault(bytes.length) ?? readText(legacyHookDecode(bytes), options);
  if (!reading.ok) return reading;
  const contents = reading.value;
  if (contents.format === 'needs-unit' || contents.format === 'rig') return reading;
  const named = [...contents.sequences, ...contents.channels];
  if (named.length === 0) return refuse('the file holds no moves');
  if (named.some(({ name }) => name.includes('\uFFFD'))) {
    contents.notices.push(
      'Some letters in names are unreadable. Save the file as UTF-8 to keep them.',
    );
  }
  return reading;
}
