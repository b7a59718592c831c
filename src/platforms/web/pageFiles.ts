import type { Files } from '../../ports/files';
import { fileTooLarge } from '../shared/fileTooLarge';
import { RECORDINGS_PATH } from '../shared/hostProtocol';

/** The browser needs a blob's address only until the download has begun. */
const BLOB_LIFE_MS = 60_000;

function choose(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari forgets a picker that is not in the document.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

function download(href: string, name: string): void {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export const pageFiles: Pick<Files, 'pick' | 'share' | 'shareRecording'> = {
  async pick(maxBytes) {
    const file = await choose();
    if (!file) return null;
    if (file.size > maxBytes) throw fileTooLarge(file.name, maxBytes);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  async share(name, mimeType, text) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    download(href, name);
    setTimeout(() => URL.revokeObjectURL(href), BLOB_LIFE_MS);
  },
  shareRecording: async (name) => download(RECORDINGS_PATH + encodeURIComponent(name), name),
};
