import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { read, ROOT } from './project';

export const CACHE = join(ROOT, 'node_modules/.cache/servo-terminal');
const UNFINISHED = 'unfinished-';

export const hashText = (text: string) => createHash('sha1').update(text).digest('hex');

export const hashFiles = (paths: string[]) =>
  hashText(JSON.stringify(paths.map((path) => [path, read(path)])));

/** A folder that `fill` has filled for this key, now or on an earlier run. Older ones are removed. */
export async function cached(
  kind: string,
  key: string,
  fill: (folder: string) => Promise<unknown>,
) {
  const parent = join(CACHE, kind);
  const folder = join(parent, key);
  if (existsSync(folder)) return folder;

  mkdirSync(parent, { recursive: true });
  for (const name of readdirSync(parent)) {
    if (!name.startsWith(UNFINISHED)) rmSync(join(parent, name), { recursive: true, force: true });
  }
  const unfinished = mkdtempSync(join(parent, UNFINISHED));
  try {
    await fill(unfinished);
    // Another process may have been quicker.
    if (!existsSync(folder)) renameSync(unfinished, folder);
  } finally {
    rmSync(unfinished, { recursive: true, force: true });
  }
  return folder;
}
