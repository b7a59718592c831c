import { MAX_PIECE_BYTES, type Files } from '../../ports/files';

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

export const createPageFiles = (recordingsPath: string): Files => ({
  async pick() {
    const file = await choose();
    if (!file) return null;
    let offset = 0;
    const nextPiece = async (): Promise<Uint8Array> =>
      new Uint8Array(await file.slice(offset, (offset += MAX_PIECE_BYTES)).arrayBuffer());
    return { name: file.name, sizeBytes: file.size, nextPiece };
  },
  async share({ name, nextPiece }, type) {
    const pieces: BlobPart[] = [];
    for (let piece; (piece = await nextPiece()).length > 0;) pieces.push(piece.slice());
    const href = URL.createObjectURL(new Blob(pieces, { type }));
    download(href, name);
    setTimeout(() => URL.revokeObjectURL(href), BLOB_LIFE_MS);
  },
  shareRecording: async (name) => download(recordingsPath + encodeURIComponent(name), name),
});
