import { createReadStream } from 'node:fs';
import { Argument, Option } from 'commander';
import { MAX_FILE_BYTES, TOO_LARGE } from '../formats/contents';
import type { FileContents, FileSequence, ReadOptions } from '../formats/contents';
import { quoteName, refusingFaults } from '../formats/faults';
import { POSITION_UNITS, unitLabel } from '../model/positionUnits';
import { readFile } from '../formats/read/readFile';
import { sequenceNameKey } from '../model/sequence';
import { ok, refuse, type Result } from '../support/result';
import { messageOf } from '../support/messageOf';
import { runAtOnce } from '../support/work';

const STANDARD_INPUT = '-';
const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'that is a folder',
  EACCES: 'you have no permission to read it',
};

export const unitOption = (): Option =>
  new Option('--unit <unit>', 'unit of the positions in a Blender file').choices(POSITION_UNITS);

export const fileArgument = (): Argument =>
  new Argument(
    '<file>',
    'rig file, command lines, RTrobot XML, Maestro settings or Blender JSON; - for standard input',
  );

export const sequenceOption = (): Option =>
  new Option('--sequence <name>', 'only this sequence (default: all, in file order)');

export function chooseSequences<One extends FileSequence>(
  sequences: One[],
  name: string | undefined,
): Result<One[]> {
  if (name === undefined) return ok(sequences);
  const chosen = sequences.filter((one) => sequenceNameKey(one.name) === sequenceNameKey(name));
  if (chosen.length > 0) return ok(chosen);
  const names = sequences.map((one) => quoteName(one.name)).join(', ');
  return refuse(`no sequence is named ${quoteName(name)}. It has: ${names}`);
}

export function unwrap<Value>(path: string, result: Result<Value>): Value {
  if (result.ok) return result.value;
  throw new Error(`${path === STANDARD_INPUT ? 'standard input' : path}: ${result.reason}`);
}

async function readPieces(path: string): Promise<Result<Uint8Array[]>> {
  try {
    const pieces: Buffer[] = [];
    let sizeBytes = 0;
    for await (const piece of path === STANDARD_INPUT ? process.stdin : createReadStream(path)) {
      if ((sizeBytes += piece.length) > MAX_FILE_BYTES) return refuse(TOO_LARGE);
      pieces.push(piece);
    }
    return ok(pieces);
  } catch (error) {
    return refuse(CAUSES[(error as NodeJS.ErrnoException).code ?? ''] ?? messageOf(error));
  }
}

/** Reads a file of any known format, or `-` for standard input. Throws what to tell the user. */
export async function readSequenceFile(path: string, options: ReadOptions): Promise<FileContents> {
  const reading = readFile(unwrap(path, await readPieces(path)), options);
  const contents = unwrap(path, runAtOnce(refusingFaults(reading)));
  if (!contents.positions || options.unit) return contents;
  const { min, max } = contents.positions;
  const choices = POSITION_UNITS.map((unit) => `\n  --unit ${unit.padEnd(8)} ${unitLabel(unit)}`);
  const reason = `its positions run from ${min} to ${max}, but it names no unit. Add one:${choices.join('')}`;
  return unwrap(path, refuse(reason));
}
