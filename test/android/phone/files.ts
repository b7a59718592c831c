export function scriptFiles() {
  const files = {
    /** By URL. */
    stored: new Map<string, Buffer>(),
    isDiskFull: false,
    /** What the system's picker gives, or null when it is dismissed. */
    picked: null,
    shared: [],
    offer(name: string, content: string | Uint8Array) {
      const [uri, bytes] = [`content://documents/${name}`, Buffer.from(content)];
      files.picked = { uri, name, size: bytes.length };
      files.stored.set(uri, bytes);
    },
  };

  function urlOf(folder, name) {
    if (/^\.*$|\//.test(name)) throw new Error(`"${name}" is not a plain file name`);
    return `file:///${folder}/${name}`;
  }

  function write(url, ...pieces) {
    if (files.isDiskFull) throw new Error('write failed: ENOSPC (No space left on device)');
    files.stored.set(url, Buffer.concat(pieces));
    return url;
  }

  let exported: Buffer[];
  let unread: Buffer;
  const module = {
    openDocument: async (uri) => void (unread = files.stored.get(uri)),
    async readDocument(maxBytes) {
      const piece = unread.subarray(0, maxBytes);
      unread = unread.subarray(maxBytes);
      return piece.toString('base64');
    },
    async createExport(name) {
      exported = [];
      return write(urlOf('exports', name));
    },
    appendToExport: async (_, base64) => void exported.push(Buffer.from(base64, 'base64')),
    async createRecording(name) {
      const url = urlOf('recordings', name);
      return !files.stored.has(url) && Boolean(write(url));
    },
    async appendToRecording(name, base64) {
      const url = urlOf('recordings', name);
      write(url, files.stored.get(url), Buffer.from(base64, 'base64'));
    },
    listRecordings: async () =>
      [...files.stored]
        .filter(([url]) => url.includes('/recordings/'))
        .map(([url, bytes]) => ({ name: url.split('/').pop(), sizeBytes: bytes.length })),
    readRecording: async (name, offset, maxBytes) =>
      files.stored.get(urlOf('recordings', name)).toString('base64', offset, offset + maxBytes),
    recordingUrl: async (name) => urlOf('recordings', name),
    deleteRecording: async (name) => void files.stored.delete(urlOf('recordings', name)),
  };

  const picker = {
    async pick() {
      if (files.picked) return [files.picked];
      throw Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
    },
  };

  const share = {
    isBase64File: async () => false,
    async open({ url, type }) {
      if (url.includes('/exports/')) write(url, Buffer.concat(exported));
      files.shared.push({ url, type, text: files.stored.get(url).toString() });
      return { success: false, dismissedAction: true };
    },
  };

  return { files, module, picker, share };
}
