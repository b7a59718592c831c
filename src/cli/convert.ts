import { Command, Option } from 'commander';
import { basename } from 'node:path';
import { BOARD_NAMES, BOARD_PROFILES, type BoardName, type BoardProfile } from '../model/board';
import { buildWiring } from '../model/wiring';
import { planImport } from '../engine/files/import/planImport';
import type { FileContents } from '../formats/read/contents';
import type { PositionUnit } from '../formats/read/positionUnits';
import { emptyRigFile, type RigFile } from '../formats/rigFile';
import { writeLines } from '../engine/files/write/writeLines';
import { writeRig } from '../formats/write/writeRig';
import { pinBaudOf, writeSketch } from '../engine/files/write/writeSketch';
import { ANY_CHANNEL } from '../model/pose';
import { BaudSchema } from '../model/preferences';
import { STEP_TIME_RANGE_MS } from '../model/sequence';
import { ok, refuse, type Result } from '../support/result';
import { numberParserFor } from './arguments';
import {
  chooseSequences,
  fileArgument,
  readSequenceFile,
  sequenceOption,
  unitOption,
  unwrap,
} from './readSequenceFile';

const OUTPUTS = ['lines', 'arduino', 'rig'] as const;

interface ConvertOptions {
  to: (typeof OUTPUTS)[number];
  unit?: PositionUnit;
  sequence?: string;
  board?: BoardName;
  baud?: number;
}

/** Blender's servo IDs end at 255. */
const NO_BOARD: BoardProfile = {
  ...BOARD_PROFILES.standard,
  channels: { min: 0, max: 256 },
  timeRangeMs: STEP_TIME_RANGE_MS,
};

/** The rig that the file belongs to. Other programs' files say little about it. */
function rigOf(contents: FileContents, { board, baud }: ConvertOptions): RigFile {
  const rig = contents.format === 'rig' ? contents.rig : emptyRigFile();
  board ??= contents.format === 'rtrobot' ? 'rtrobot-32' : rig.settings.board;
  return { ...rig, settings: { ...rig.settings, board, baud: baud ?? rig.settings.baud } };
}

function toRigFile(path: string, contents: FileContents, options: ConvertOptions): Result<string> {
  let rig = rigOf(contents, options);
  if (contents.format !== 'rig') {
    const origin = { fileName: path === '-' ? '' : basename(path), nowMs: Date.now() };
    const { setup, sequences } = planImport(rig, contents, origin);
    rig = { ...rig, ...setup, sequences };
  }
  const sequences = chooseSequences(rig.sequences, options.sequence);
  return sequences.ok ? ok(writeRig({ ...rig, sequences: sequences.value })) : sequences;
}

function toCommands(contents: FileContents, options: ConvertOptions): Result<string> {
  const sequences = chooseSequences(contents.sequences, options.sequence);
  if (!sequences.ok) return sequences;
  const { settings, channels } = rigOf(contents, options);
  const isBound = options.to === 'arduino' || options.board !== undefined;
  const wiring = buildWiring(isBound ? BOARD_PROFILES[settings.board] : NO_BOARD, channels);
  const text =
    options.to === 'arduino'
      ? writeSketch(
          sequences.value,
          wiring,
          options.baud ?? pinBaudOf(wiring.profile, settings.baud),
        )
      : writeLines(sequences.value, wiring);
  if (text.ok || !isBound) return text;
  return refuse(`${text.reason} (on the board "${settings.board}"; --board chooses another)`);
}

async function convert(path: string, options: ConvertOptions): Promise<void> {
  const channels = options.to === 'rig' ? ANY_CHANNEL : NO_BOARD.channels;
  const contents = await readSequenceFile(path, { channels, unit: options.unit });
  const text =
    options.to === 'rig' ? toRigFile(path, contents, options) : toCommands(contents, options);
  const output = unwrap(path, text);
  for (const notice of contents.notices) console.error(`note: ${notice}`);
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // A reader such as `head` may leave early.
    if (error.code === 'EPIPE') return;
    console.error(`error: could not write the output: ${error.message}`);
    process.exitCode = 1;
  });
  process.stdout.write(output);
}

export default new Command('convert')
  .description('print a sequence file as plain command lines, an Arduino sketch or a rig file')
  .addArgument(fileArgument())
  .addOption(unitOption())
  .addOption(new Option('--to <format>', 'what to print').choices(OUTPUTS).default('lines'))
  .addOption(sequenceOption())
  .addOption(
    new Option('--board <name>', "keep to this board's channels and times").choices(BOARD_NAMES),
  )
  .option('--baud <n>', "the sketch's baud rate", numberParserFor(BaudSchema))
  .action(convert);
