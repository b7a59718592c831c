import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { FileInPieces, Files } from '../../ports/files';
import type { Recordings } from '../../ports/recordings';
import { messageOf } from '../../support/result';
import NativeFiles from './specs/NativeFiles';

/** As much base64 as a phone decodes in a few milliseconds. */
const PIECE_BYTES = 32_768;

function explain(error: unknown): never {
  const message = messageOf(error);
  throw new Error(/ENOSPC|EDQUOT|No space left/.test(message) ? 'The disk is full' : message);
}

async function pickDocument(): Promise<FileInPieces> {
  const [{ uri, size, name }] = await pick();
  await NativeFiles.openDocument(uri);
  const nextPiece = async (): Promise<Uint8Array> =>
    fromBase64(await NativeFiles.readDocument(PIECE_BYTES));
  return { name: name ?? 'The file', sizeBytes: size, nextPiece };
}

async function writeExport({ name, nextPiece }: FileInPieces): Promise<string> {
  const url = await NativeFiles.createExport(name);
  for (let piece; (piece = await nextPiece()).length > 0;) {
    await NativeFiles.appendToExport(name, toBase64(piece));
  }
  return url;
}

async function shareFile(url: Promise<string>, type: string): Promise<void> {
  await Share.open({ url: await url.catch(explain), type, failOnCancel: false });
}

export const androidFiles: Files = {
  pick: () =>
    pickDocument().catch((error) =>
      isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
        ? null
        : explain(error),
    ),
  share: (file, mimeType) => shareFile(writeExport(file), mimeType),
  shareRecording: (name) => shareFile(NativeFiles.recordingUrl(name), 'text/plain'),
};

export const androidRecordings: Recordings = {
  async createRecording(name) {
    const isNew = await NativeFiles.createRecording(name).catch(explain);
    if (!isNew) throw new Error('A recording with that name exists already');
    return {
      append: (bytes) => NativeFiles.appendToRecording(name, toBase64(bytes)).catch(explain),
      // Each append opens and closes the file.
      close: async () => {},
    };
  },
  listRecordings: () => NativeFiles.listRecordings(),
  readRecording: (name, offset, maxBytes) =>
    NativeFiles.readRecording(name, offset, maxBytes).then((base64) => fromBase64(base64)),
  deleteRecording: (name) => NativeFiles.deleteRecording(name),
};
