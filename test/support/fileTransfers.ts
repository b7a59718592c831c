import type { ExportRequest, ImportChoice } from '../../src/api/files';
import type { Commands } from '../../src/client/types';
import { MAX_PIECE_BYTES } from '../../src/ports/files';
import { valueOf } from '../../src/support/result';

/** Sends a file to the engine as a screen does. Unless told otherwise, all of it goes into the open robot. */
export async function openFile({ files }: Commands, text: string | Buffer, name = 'walk.txt') {
  const bytes = typeof text === 'string' ? Buffer.from(text) : text;
  const number = valueOf(await files.open(name, bytes.length));
  for (let start = 0; start < bytes.length; start += MAX_PIECE_BYTES) {
    const piece = new Uint8Array(bytes.subarray(start, start + MAX_PIECE_BYTES));
    valueOf(await files.addPiece(number, piece));
  }
  const choose = (choice?: Partial<ImportChoice>) => ({
    unit: null,
    asNewRobot: false,
    withSetup: true,
    withDevice: true,
    ...choice,
  });
  return {
    preview: async (choice?: Partial<ImportChoice>) =>
      valueOf(await files.preview(choose(choice))).preview,
    import: (choice?: Partial<ImportChoice>) => files.import(choose(choice)),
  };
}

export async function exportFile({ files }: Commands, request: ExportRequest) {
  const { name } = valueOf(await files.export(request));
  const pieces = [];
  for (let piece; (piece = valueOf(await files.takePiece())).length > 0;) pieces.push(piece);
  return {
    name,
    pieces,
    get text() {
      return Buffer.concat(pieces).toString();
    },
  };
}
