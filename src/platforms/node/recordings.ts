import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Recordings } from '../../ports/recordings';

const EXPLANATIONS: Record<string, string> = {
  EEXIST: 'A recording with that name exists already',
  ENOSPC: 'The disk is full',
  EDQUOT: 'The disk is full',
};

function explain(error: NodeJS.ErrnoException): never {
  throw new Error(EXPLANATIONS[error.code ?? ''] ?? error.message, { cause: error });
}

export function createRecordings(dataFolder: string): Recordings {
  const folder = join(dataFolder, 'recordings');
  const makeFolder = (): Promise<unknown> =>
    mkdir(folder, { recursive: true }).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') explain(error);
      throw new Error(`${folder} is a file, where a folder is needed. Move or rename it`);
    });

  function pathOf(name: string): string {
    if (/^\.*$/.test(name) || name !== basename(name)) {
      throw new Error(`"${name}" is not a plain file name`);
    }
    return join(folder, name);
  }

  return {
    async createRecording(name) {
      await makeFolder();
      const file = await open(pathOf(name), 'ax').catch(explain);
      return {
        append: (bytes) => file.appendFile(bytes).catch(explain),
        close: () => file.close().catch(explain),
      };
    },
    async listRecordings() {
      await makeFolder();
      const files = (await readdir(folder, { withFileTypes: true })).filter((one) => one.isFile());
      return Promise.all(
        files.map(async ({ name }) => ({ name, sizeBytes: (await stat(pathOf(name))).size })),
      );
    },
    async readRecording(name, position, maxBytes) {
      const file = await open(pathOf(name));
      const read = file.read({ buffer: Buffer.alloc(maxBytes), position });
      const { buffer, bytesRead } = await read.finally(() => file.close());
      return buffer.subarray(0, bytesRead);
    },
    deleteRecording: async (name) => rm(pathOf(name), { force: true }),
  };
}
