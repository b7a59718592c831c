import { createReadStream } from 'node:fs';
import { Option, type Command } from 'commander';
import { isAsking, MAX_FILE_BYTES, TOO_LARGE } from '../formats/contents';
import type {
  Answers,
  FileContents,
  FileSequence,
  Question,
  ReadOptions,
} from '../formats/contents';
import { fail, quoteName } from '../formats/faults';
import { POSITION_UNITS } from '../formats/read/positionUnits';
import { readFile } from '../formats/read/readFile';
import { nameKey } from '../model/names';
import { wholeNumber } from '../support/check';
import { messageOf } from '../support/result';
import { runAtOnce } from '../support/work';
import { numberParserFor } from './arguments';

const STANDARD_INPUT = '-';
const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'that is a folder',
  EACCES: 'you have no permission to read it',
};

export interface FileOptions extends Omit<Answers, 'config'> {
  config?: string;
  sequence?: string;
}

export const takingFile = (command: Command): Command =>
  command
    .argument(
      '<file>',
      'a rig file, command lines, or a file from Blender, LeRobot, Lynxmotion, Maestro or RTrobot; - for standard input',
    )
    .addOption(
      new Option('--unit <unit>', 'unit of the positions in a Blender file').choices(
        POSITION_UNITS,
      ),
    )
    .option(
      '--fps <n>',
      'frame rate of a Blender .bin file',
      numberParserFor(wholeNumber('frame rate', { min: 1, max: 1000 })),
    )
    .option('--config <file>', 'the ConfigSSC32.cfg that belongs to a Lynxmotion CSV file')
    .option('--sequence <name>', 'only this sequence (default: all, in file order)');

function describeQuestion({ key, text, options, configName }: Question): string {
  const flags = options.map(
    ({ value, label, note }) => `--${key} ${`${value}`.padEnd(8)} ${label} (${note})`,
  );
  return [`${text} Add one:`, ...(configName ? [`--config ${configName}`] : []), ...flags].join(
    '\n  ',
  );
}

function choose(sequences: FileSequence[], name: string): FileSequence[] {
  const chosen = sequences.filter((one) => nameKey(one.name) === nameKey(name));
  const names = sequences.map((one) => quoteName(one.name)).join(', ');
  if (chosen.length === 0) fail(`no sequence is named ${quoteName(name)}. It has: ${names}`);
  return chosen;
}

/** Gives a file's bytes to `read`, and puts the file's name before whatever goes wrong. */
async function withFile<Value>(path: string, read: (pieces: Buffer[]) => Value): Promise<Value> {
  try {
    const pieces: Buffer[] = [];
    let sizeBytes = 0;
    for await (const piece of path === STANDARD_INPUT ? process.stdin : createReadStream(path)) {
      if ((sizeBytes += piece.length) > MAX_FILE_BYTES) fail(TOO_LARGE);
      pieces.push(piece);
    }
    return read(pieces);
  } catch (cause) {
    const reason = CAUSES[(cause as NodeJS.ErrnoException).code ?? ''] ?? messageOf(cause);
    throw new Error(`${path === STANDARD_INPUT ? 'standard input' : path}: ${reason}`, { cause });
  }
}

/** Reads a file of any known format, or `-` for standard input. Throws what to tell the user. */
export async function readSequenceFile(
  path: string,
  { unit, fps, config, sequence }: FileOptions,
  target: Pick<ReadOptions, 'channels' | 'board'>,
): Promise<FileContents> {
  const answers = { unit, fps, config: config ? await withFile(config, Buffer.concat) : null };
  const isOpen = ({ key, options }: Question): boolean =>
    options.every(({ value }) => value !== answers[key]);
  return withFile(path, (pieces) => {
    const contents = runAtOnce(readFile(pieces, { ...answers, ...target }));
    const { questions = [], sequences } = contents;
    if (isAsking(contents))
      throw new Error(questions.filter(isOpen).map(describeQuestion).join('\n'));
    return sequence === undefined
      ? contents
      : { ...contents, sequences: choose(sequences, sequence) };
  });
}
