import isSame from 'fast-deep-equal';
import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import type { ReadFile } from '../engine/files/additions';
import { runInSlices } from '../engine/timing/slices';
import { FORMAT_LABELS, isAsking, MAX_FILE_BYTES, TOO_LARGE } from '../formats/contents';
import { fail } from '../formats/faults';
import { POSITION_UNITS } from '../formats/read/positionUnits';
import { parseFile, type Reader } from '../formats/read/readFile';
import { EXPORT_FORMAT_NAMES, EXPORT_FORMATS } from '../formats/write/exportFormats';
import { ANY_CHANNEL } from '../model/poses/pose';
import { InputModeSchema } from '../model/terminal/savedCommand';
import { MAX_PIECE_BYTES } from '../ports/files';
import { ok } from '../support/result';
import type { Work } from '../support/work';
import { ON_ANY_ROBOT, type Caller } from './caller';
import { command, topic } from './define';

export type { ExportRequest } from '../engine/files/exportFile';
export type { ImportPreview } from '../engine/files/planImport';
export type { Question } from '../formats/contents';
export type ImportChoice = v.InferOutput<typeof ChoiceSchema>;

const NOT_OPEN = 'that file is no longer open. Choose it again';
const MAX_CONFIG_BYTES = 10_000;

const PieceSchema = v.custom<Uint8Array>(
  (piece) => piece instanceof Uint8Array && piece.length <= MAX_PIECE_BYTES,
  `a piece is up to ${MAX_PIECE_BYTES} bytes`,
);
const ChoiceSchema = v.object({
  unit: v.nullish(v.picklist(POSITION_UNITS)),
  fps: v.nullish(v.number()),
  config: v.nullish(
    v.pipe(PieceSchema, v.maxLength(MAX_CONFIG_BYTES, 'that is not a servo set-up')),
  ),
  asNewRobot: v.nullish(v.boolean()),
  withSetup: v.nullish(v.boolean()),
  withDevice: v.nullish(v.boolean()),
});
const RequestSchema = v.variant('format', [
  v.object({ format: v.literal('rig'), robotId: v.optional(v.string()) }),
  v.object({ format: v.picklist(EXPORT_FORMAT_NAMES), sequenceId: v.string() }),
]);

interface Incoming {
  name: string;
  sizeBytes: number;
  pieces: Uint8Array[];
  reader?: Reader;
  last?: { options: object; file: ReadFile };
}

/** A client has one file on its way in, and one on its way out. Another of either replaces it. */
export function filesApi({ clock, files, joints, sounds, terminal }: Engine, caller: Caller) {
  let incoming: Incoming | null = null;
  let incomingNumber = 0;
  let outgoing: Uint8Array[] = [];
  const close = (): void => void (incoming = null);
  caller.onLeave(close);
  caller.onLeave(() => (outgoing = []));

  function runWhile<Value>(isWanted: () => boolean, work: Work<Value>): Promise<Value> {
    const next = (): IteratorResult<void, Value> => (isWanted() ? work.next() : fail(NOT_OPEN));
    return runInSlices(clock, { next });
  }

  async function read({ unit, fps, config }: ImportChoice): Promise<ReadFile> {
    const open = incoming ?? fail(NOT_OPEN);
    const options = { channels: ANY_CHANNEL, board: joints.wiring().profile, unit, fps, config };
    if (open.last && isSame(open.last.options, options)) return open.last.file;
    const isOpen = (): boolean => incoming === open;
    open.reader ??= await runWhile(isOpen, parseFile(open.pieces));
    const contents = await runWhile(isOpen, open.reader(options));
    open.last = { options, file: { ...contents, fileName: open.name } };
    return open.last.file;
  }

  return {
    /** Answers with a number for its pieces. `sizeBytes` may be 0, where it is not known. */
    open: command([v.string(), v.number()], (name, sizeBytes) => {
      incoming = sizeBytes > MAX_FILE_BYTES ? null : { name, sizeBytes: 0, pieces: [] };
      return incoming ? ok(++incomingNumber) : fail(TOO_LARGE);
    }),
    addPiece: command([v.number(), PieceSchema], (number, piece) => {
      if (!incoming || number !== incomingNumber) fail(NOT_OPEN);
      incoming.pieces.push(piece);
      if ((incoming.sizeBytes += piece.length) <= MAX_FILE_BYTES) return;
      close();
      fail(TOO_LARGE);
    }),
    preview: command([ChoiceSchema], async (choice) => {
      const file = await read(choice);
      const preview = isAsking(file) ? null : await runInSlices(clock, files.preview(file, choice));
      return ok({ format: FORMAT_LABELS[file.format], questions: file.questions ?? [], preview });
    }),
    import: command([ChoiceSchema], async (choice) =>
      caller.undoable(await files.import(await read(choice), choice), ON_ANY_ROBOT),
    ),
    sendToDevice: command([InputModeSchema], (mode) =>
      terminal.sendFile(incoming ?? fail(NOT_OPEN), mode),
    ),
    useAsSound: command([v.string()], async (sequenceId) => {
      const file = incoming ?? fail(NOT_OPEN);
      close();
      return caller.undoable(await sounds.attach(sequenceId, file));
    }),
    close: command([], close),

    exportFormats: topic({
      on: [],
      read: () =>
        EXPORT_FORMAT_NAMES.map((format) => {
          const { label, note } = EXPORT_FORMATS[format];
          return { format, label, note };
        }),
    }),
    export: command([RequestSchema], async (request) => {
      const own: Uint8Array[] = (outgoing = []);
      const { pieces, ...file } = await runWhile(() => outgoing === own, files.export(request));
      own.push(...pieces, new Uint8Array());
      return ok(file);
    }),
    /** An empty piece is the last. */
    takePiece: command([], () => ok(outgoing.shift() ?? fail('the export was cut short'))),
  };
}
