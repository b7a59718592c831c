import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Argument, Option } from 'commander';
import { findSizeFault } from '../formats/limits';
import type { FileContents, FileSequence } from '../formats/read/contents';
import { quoteName } from '../formats/read/place';
import { POSITION_UNITS, unitLabel, type PositionUnit } from '../formats/read/positionUnits';
import { readFile } from '../formats/read/readFile';
import { sequenceNameKey } from '../model/sequence';
import type { Range } from '../support/check';
import { ok, refuse, type Result } from '../support/result';
import { messageOf } from '../support/messageOf';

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

async function readBytes(path: string): Promise<Result<Uint8Array>> {
  try {
    const tooLarge = path !== STANDARD_INPUT && findSizeFault((await stat(path)).size);
    if (tooLarge) return tooLarge;
    // A pipe has no size to ask for.
    const chunks: Buffer[] = [];
    let sizeBytes = 0;
    for await (const chunk of path === STANDARD_INPUT ? process.stdin : createReadStream(path)) {
      const fault = findSizeFault((sizeBytes += chunk.length));
      if (fault) return fault;
      chunks.push(chunk);
    }
    return ok(Buffer.concat(chunks));
  } catch (error) {
    return refuse(CAUSES[(error as NodeJS.ErrnoException).code ?? ''] ?? messageOf(error));
  }
}

/** Reads a file of any known format, or `-` for standard input. Throws what to tell the user. */
export async function readSequenceFile(
  path: string,
  options: { channels: Range; unit?: PositionUnit },
): Promise<FileContents> {
  const contents = unwrap(path, readFile(unwrap(path, await readBytes(path)), options));
  if (contents.format !== 'needs-unit') return contents;
  const { min, max } = contents.positions;
  const choices = POSITION_UNITS.map((unit) => `\n  --unit ${unit.padEnd(8)} ${unitLabel(unit)}`);
  const reason = `its positions run from ${min} to ${max}, but it names no unit. Add one:${choices.join('')}`;
  return unwrap(path, refuse(reason));
}
