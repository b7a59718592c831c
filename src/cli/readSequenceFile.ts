import { createReadStream } from 'node:fs';
import { Argument, Option } from 'commander';
import { MAX_FILE_BYTES, TOO_LARGE } from '../formats/contents';
import type { FileContents, FileSequence, ReadOptions } from '../formats/contents';
import { fail, quoteName } from '../formats/faults';
import { POSITION_UNITS, unitLabel } from '../model/positionUnits';
import { readFile } from '../formats/read/readFile';
import { sequenceNameKey } from '../model/sequence';
import { messageOf } from '../support/result';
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

function choose(sequences: FileSequence[], name: string): FileSequence[] {
  const chosen = sequences.filter((one) => sequenceNameKey(one.name) === sequenceNameKey(name));
  const names = sequences.map((one) => quoteName(one.name)).join(', ');
  if (chosen.length === 0) fail(`no sequence is named ${quoteName(name)}. It has: ${names}`);
  return chosen;
}

/** Reads a file of any known format, or `-` for standard input. Throws what to tell the user. */
export async function readSequenceFile(
  path: string,
  options: ReadOptions & { sequence?: string },
): Promise<FileContents> {
  try {
    const pieces: Buffer[] = [];
    let sizeBytes = 0;
    for await (const piece of path === STANDARD_INPUT ? process.stdin : createReadStream(path)) {
      if ((sizeBytes += piece.length) > MAX_FILE_BYTES) fail(TOO_LARGE);
      pieces.push(piece);
    }
    const contents = runAtOnce(readFile(pieces, options));
    if (contents.positions && !options.unit) throw new Error(askUnit(contents.positions));
    if (options.sequence === undefined) return contents;
    return { ...contents, sequences: choose(contents.sequences, options.sequence) };
  } catch (cause) {
    const reason = CAUSES[(cause as NodeJS.ErrnoException).code ?? ''] ?? messageOf(cause);
    throw new Error(`${path === STANDARD_INPUT ? 'standard input' : path}: ${reason}`, { cause });
  }
}

function askUnit({ min, max }: NonNullable<FileContents['positions']>): string {
  const choices = POSITION_UNITS.map((unit) => `\n  --unit ${unit.padEnd(8)} ${unitLabel(unit)}`);
  return `its positions run from ${min} to ${max}, but it names no unit. Add one:${choices.join('')}`;
}
