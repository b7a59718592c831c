import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const CACHE = join(__dirname, '../../../node_modules/.cache/peers');

/**
 * A folder with a package that is no dependency, since it would bring native builds to every
 * install. `unpack` takes its own files alone, and `install` also what it cannot do without.
 */
export function fromNpm(how: 'unpack' | 'install', name: string, version: string) {
  const folder = join(CACHE, `${name}-${version}`);
  if (existsSync(folder)) return folder;
  mkdirSync(CACHE, { recursive: true });
  const cwd = mkdtempSync(`${folder}-`);
  const run = (program: string, ...words: string[]) =>
    execFileSync(program, words, { cwd, stdio: 'pipe' });
  try {
    if (how === 'install') {
      run(
        'npm',
        'install',
        '--prefix=.',
        '--omit=optional',
        '--ignore-scripts',
        `${name}@${version}`,
      );
    } else {
      run('npm', 'pack', `${name}@${version}`);
      run('tar', 'xzf', `${name}-${version}.tgz`, '--strip-components=1');
    }
    if (!existsSync(folder)) renameSync(cwd, folder);
  } finally {
    rmSync(cwd, { recursive: true, force: true });
  }
  return folder;
}
