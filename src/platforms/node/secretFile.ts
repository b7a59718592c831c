import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { SecretFile } from '../../ports/sharing';
import { watchByPolling } from './watchByPolling';

const POLL_MS = 1000;

export function createSecretFile(dataFolder: string, name: string): SecretFile {
  const folder = join(dataFolder, 'sharing');
  const path = join(folder, name);

  const read = (): Promise<string | null> =>
    readFile(path, 'utf8').catch((error: NodeJS.ErrnoException) =>
      error.code === 'ENOENT' ? null : Promise.reject(error),
    );

  return {
    read,
    async write(text) {
      const draft = `${path}.${process.pid}`;
      await mkdir(folder, { recursive: true });
      await writeFile(draft, text, { mode: 0o600, flush: true });
      await rename(draft, path);
    },
    onChange: watchByPolling(POLL_MS, read),
  };
}
