import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onCleanUp } from '../cleanUp';

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'servo-terminal-'));
  onCleanUp(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
