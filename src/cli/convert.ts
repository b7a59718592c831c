import { Command, Option } from 'commander';
import { once } from 'node:events';
import { basename } from 'node:path';
import * as v from 'valibot';
import { planAdditions } from '../engine/files/additions';
import { mergeSetup, wiringOf } from '../engine/files/setup';
import { describeFirstFault } from '../model/sequences/stepFaults';
import { withMixes, type FileContents } from '../formats/contents';
import { fail, quoteName } from '../formats/faults';
import { DeviceSchema, writeRig, type RigFile } from '../formats/rigFile';
import {
  EXPORT_FORMAT_NAMES,
  EXPORT_FORMATS,
  type ExportFormatName,
} from '../formats/write/exportFormats';
import { inLongPieces } from '../formats/write/frames';
import {
  BOARD_NAMES,
  BOARD_PROFILES,
  type BoardName,
  type BoardProfile,
} from '../model/boards/board';
import { ANY_CHANNEL } from '../model/poses/pose';
import { BaudSchema } from '../model/settings';
import { robotOf } from '../model/robot';
import { STEP_TIME_RANGE_MS } from '../model/sequences/sequence';
import { findTrackFault } from '../model/timeline/curve';
import { buildWiring } from '../model/joints/wiring';
import { runAtOnce } from '../support/work';
import { numberParserFor } from './arguments';
import { readSequenceFile, takingFile, type FileOptions } from './readSequenceFile';

const OUTPUTS = [...EXPORT_FORMAT_NAMES, 'rig'] as const;

interface ConvertOptions extends FileOptions {
  to: (typeof OUTPUTS)[number];
  board?: BoardName;
  baud?: number;
}

/** Blender's servo IDs end at 255. */
const NO_BOARD: BoardProfile = {
  ...BOARD_PROFILES.standard,
  channels: { min: 0, max: 256 },
  timeRangeMs: STEP_TIME_RANGE_MS,
};

const USUAL_BOARDS: Partial<Record<FileContents['format'], BoardName>> = {
  rtrobot: 'rtrobot-32',
  lynxmotion: 'ssc-32',
};

/** The rig that the file belongs to. Other programs' files say little about it. */
function rigOf(contents: FileContents, { board }: ConvertOptions): RigFile {
  const rig = contents.rig ?? robotOf();
  return { ...rig, board: board ?? USUAL_BOARDS[contents.format] ?? rig.board };
}

function toRigFile(
  path: string,
  contents: FileContents,
  options: ConvertOptions,
): Iterable<string> {
  const given = rigOf(contents, options);
  const rig: RigFile = contents.rig ? given : { ...mergeSetup(given, contents), converted: true };
  const file = { ...contents, fileName: path === '-' ? '' : basename(path) };
  const { sequences } = runAtOnce(planAdditions(robotOf(), file, wiringOf(rig), Date.now()));
  const { baud } = options;
  const device = baud
    ? v.parse(DeviceSchema, {
        remote: {},
        savedCommands: [],
        ...rig.device,
        settings: { ...rig.device?.settings, baud },
      })
    : rig.device;
  return writeRig({ ...rig, sequences, device });
}

function toCommands(
  format: ExportFormatName,
  contents: FileContents,
  options: ConvertOptions,
): Iterable<string> {
  const rig = rigOf(contents, options);
  const isBound = format !== 'lines' || options.board !== undefined;
  const board = BOARD_PROFILES[rig.board];
  const { unit, shortestGlideMs = board.timeRangeMs.min } = board;
  const wiring = buildWiring(
    isBound ? board : { ...NO_BOARD, unit, shortestGlideMs: contents.rig && shortestGlideMs },
    rig.joints,
  );
  const sequences = withMixes(contents);
  const advice = isBound ? ` (on the board "${rig.board}"; --board chooses another)` : '';
  // Lines are printed as they are made, so a fault must be found before the first.
  for (const { name, steps, tracks, mixes } of sequences) {
    const place = name && `sequence ${quoteName(name)}, `;
    const fault =
      describeFirstFault(steps, wiring) ?? findTrackFault({ steps, tracks }, { wiring, mixes });
    if (fault) fail(place + fault + advice);
  }
  // With no board to fit, an animation keeps every frame.
  if (!isBound) for (const sequence of sequences) delete sequence.isAnimation;
  const baud = options.baud ?? board.pinBaud ?? rig.device?.settings.baud ?? board.baud;
  return EXPORT_FORMATS[format].write(sequences, wiring, baud);
}

async function convert(path: string, options: ConvertOptions): Promise<void> {
  const channels = options.to === 'rig' ? ANY_CHANNEL : NO_BOARD.channels;
  const board = options.board && BOARD_PROFILES[options.board];
  const contents = await readSequenceFile(path, options, { channels, board });
  const text =
    options.to === 'rig'
      ? toRigFile(path, contents, options)
      : toCommands(options.to, contents, options);
  for (const notice of contents.notices) console.error(`note: ${notice}`);
  process.stdout.on('error', ({ code, message }: NodeJS.ErrnoException) => {
    // A reader such as `head` may leave early.
    if (code !== 'EPIPE') console.error(`error: could not write the output: ${message}`);
    process.exit(code === 'EPIPE' ? 0 : 1);
  });
  for (const piece of inLongPieces(text)) {
    if (piece && !process.stdout.write(piece)) await once(process.stdout, 'drain');
  }
}

export default takingFile(new Command('convert'))
  .addOption(new Option('--to <format>', 'what to print').choices(OUTPUTS).default('lines'))
  .addOption(
    new Option('--board <name>', "keep to this board's channels and times").choices(BOARD_NAMES),
  )
  .option('--baud <n>', "the sketch's baud rate", numberParserFor(BaudSchema))
  .action(convert);
