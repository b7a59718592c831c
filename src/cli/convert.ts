import { Command, Option } from 'commander';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { planAdditions } from '../engine/files/additions';
import { mergeSetup } from '../engine/files/setup';
import { findStepFaults } from '../engine/library/sequences/faults';
import type { FileContents } from '../formats/contents';
import { quoteName } from '../formats/faults';
import { emptyRigFile, writeRig, type RigFile } from '../formats/rigFile';
import { writeLines } from '../formats/write/writeLines';
import { pinBaudOf, writeSketch } from '../formats/write/writeSketch';
import { BOARD_NAMES, BOARD_PROFILES, type BoardName, type BoardProfile } from '../model/board';
import { ANY_CHANNEL } from '../model/pose';
import type { PositionUnit } from '../model/positionUnits';
import { BaudSchema } from '../model/preferences';
import { STEP_TIME_RANGE_MS } from '../model/sequence';
import { buildWiring } from '../model/wiring';
import { ok, refuse, type Result } from '../support/result';
import { runAtOnce } from '../support/work';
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
const WRITE_LENGTH = 65_536;

type Output = Result<Iterable<string>>;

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
  const rig = contents.rig ?? emptyRigFile();
  board ??= contents.format === 'rtrobot' ? 'rtrobot-32' : rig.settings.board;
  return { ...rig, settings: { ...rig.settings, board, baud: baud ?? rig.settings.baud } };
}

function toRigFile(path: string, contents: FileContents, options: ConvertOptions): Output {
  let rig = rigOf(contents, options);
  if (!contents.rig) {
    const file = { ...contents, fileName: path === '-' ? '' : basename(path) };
    const { sequences } = runAtOnce(planAdditions(rig, file, Date.now()));
    rig = { ...rig, ...mergeSetup(rig, contents), sequences };
  }
  const sequences = chooseSequences(rig.sequences, options.sequence);
  return sequences.ok ? ok(writeRig({ ...rig, sequences: sequences.value })) : sequences;
}

function toCommands(contents: FileContents, options: ConvertOptions): Output {
  const sequences = chooseSequences(contents.sequences, options.sequence);
  if (!sequences.ok) return sequences;
  const { settings, channels } = rigOf(contents, options);
  const isBound = options.to === 'arduino' || options.board !== undefined;
  const wiring = buildWiring(isBound ? BOARD_PROFILES[settings.board] : NO_BOARD, channels);
  const advice = isBound ? ` (on the board "${settings.board}"; --board chooses another)` : '';
  // Lines are printed as they are made, so a fault must be found before the first.
  for (const { name, steps } of sequences.value) {
    const [first] = findStepFaults(steps, wiring);
    const place = name && `sequence ${quoteName(name)}, `;
    if (first) return refuse(`${place}step ${first[0] + 1}: ${first[1]}${advice}`);
  }
  if (options.to === 'lines') return ok(writeLines(sequences.value, wiring));
  const baud = options.baud ?? pinBaudOf(wiring.profile, settings.baud);
  return ok(writeSketch(sequences.value, wiring, baud));
}

function* inLongWrites(texts: Iterable<string>): Iterable<string> {
  let pending = '';
  for (const text of texts) {
    if ((pending += text).length < WRITE_LENGTH) continue;
    yield pending;
    pending = '';
  }
  yield pending;
}

async function convert(path: string, options: ConvertOptions): Promise<void> {
  const channels = options.to === 'rig' ? ANY_CHANNEL : NO_BOARD.channels;
  const contents = await readSequenceFile(path, { channels, unit: options.unit });
  const text =
    options.to === 'rig' ? toRigFile(path, contents, options) : toCommands(contents, options);
  const output = unwrap(path, text);
  for (const notice of contents.notices) console.error(`note: ${notice}`);
  await pipeline(inLongWrites(output), process.stdout).catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` may leave early.
    if (error.code !== 'EPIPE') throw new Error(`could not write the output: ${error.message}`);
  });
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
