import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { Files, PickedFile } from '../../ports/files';
import { messageOf } from '../../support/messageOf';
import { fileTooLarge } from '../shared/fileTooLarge';
import NativeFiles from './specs/NativeFiles';

function explain(error: unknown): never {
  const message = messageOf(error);
  throw new Error(/ENOSPC|EDQUOT|No space left/.test(message) ? 'The disk is full' : message);
}

async function pickAndRead(maxBytes: number): Promise<PickedFile> {
  const [{ uri, size, name: givenName }] = await pick();
  const name = givenName ?? 'The file';
  const base64 = (size ?? 0) > maxBytes ? null : await NativeFiles.readDocument(uri, maxBytes);
  if (base64 === null) throw fileTooLarge(name, maxBytes);
  return { name, bytes: fromBase64(base64) };
}

async function shareFile(url: Promise<string>, type: string): Promise<void> {
  await Share.open({ url: await url.catch(explain), type, failOnCancel: false });
}

export const androidFiles: Files = {
  pick: (maxBytes) =>
    pickAndRead(maxBytes).catch((error) =>
      isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
        ? null
        : explain(error),
    ),
  share: async (name, mimeType, text) =>
    shareFile(NativeFiles.writeExport(name, toBase64(utf8fromStringLoose(text))), mimeType),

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
  shareRecording: (name) => shareFile(NativeFiles.recordingUrl(name), 'text/plain'),
  deleteRecording: (name) => NativeFiles.deleteRecording(name),
};
