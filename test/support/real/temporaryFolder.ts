import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onCleanUp } from '../cleanUp';

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'servo-terminal-'));
  onCleanUp(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Its name says nothing of its format. */
export function temporaryFile(text: string) {
  const path = join(temporaryFolder(), 'file.dat');
  writeFileSync(path, text);
  return path;
}
