import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = resolve(__dirname, '../../..');
export const MAIN = 'android/app/src/main';
export const SLOW_MS = 600_000;

export const read = (path: string) => readFileSync(resolve(ROOT, path), 'utf8');

export const filesIn = (folder: string, pattern: RegExp) =>
  (readdirSync(resolve(ROOT, folder), { recursive: true }) as string[])
    .filter((name) => pattern.test(name))
    .map((name) => join(folder, name));

export const kotlinFiles = () => filesIn('android/app/src', /\.kt$/);

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

/** Resolves with standard output. A failure carries all that the program printed. */
export async function run(program: string, ...args: string[]) {
  const env = {
    ...process.env,
    // Jest sets this to "test", which changes what Babel makes.
    NODE_ENV: undefined,
    // The Kotlin tools end before the JVM's optimising compiler has paid for itself.
    JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
  };
  const options = { cwd: ROOT, env, maxBuffer: 2 ** 28 };
  try {
    return (await promisify(execFile)(program, args, options)).stdout;
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout}`);
  }
}

export const runNode = (script: string, ...args: string[]) =>
  run(process.execPath, join('node_modules', script), ...args);
