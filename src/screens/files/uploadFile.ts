import type { Commands } from '../../client/types';
import type { FileInPieces } from '../../ports/files';
import { valueOf } from '../../support/result';

/** Hands a picked file to the engine, which keeps it until `files.close`. */
export async function uploadFile({ files }: Commands, file: FileInPieces): Promise<void> {
  const number = valueOf(await files.open(file.name, file.sizeBytes ?? 0));
  for (let piece; (piece = await file.nextPiece()).length > 0;) {
    valueOf(await files.addPiece(number, piece));
  }
}
