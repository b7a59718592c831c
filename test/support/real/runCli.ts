import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { onCleanUp } from '../cleanUp';
import { waitFor } from '../waitFor';

export const CLI_PATH = resolve(__dirname, '../../../dist/cli.js');

/** Starts the built `servo-terminal`. It is killed at clean-up if it still runs. */
export function startCli(
  args: string[],
  { path = CLI_PATH, nodeArgs = [] as string[], env = {}, within = [] as string[] } = {},
) {
  const [program, ...words] = [...within, process.execPath, ...nodeArgs, path, ...args];
  const child = spawn(program, words, {
    env: { ...process.env, ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const exited = once(child, 'close').then(([code]) => ({
    code: code as number | null,
    ...output,
  }));

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  onCleanUp(() => stop('SIGKILL'));

  const waitForOutput = (pattern: RegExp) =>
    waitFor(() => {
      const match = pattern.exec(output.stdout + output.stderr);
      if (!match) throw new Error(`Wanted ${pattern} in:\n${output.stdout}${output.stderr}`);
      return match;
    });

  return { child, output, exited, stop, waitForOutput };
}

/** Runs the built `servo-terminal` to its end. */
export function runCli(args: string[], input: string | Uint8Array = '') {
  const { child, exited } = startCli(args);
  // A command may exit without reading its input.
  child.stdin.on('error', () => {}).end(input);
  return exited;
}
