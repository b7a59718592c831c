import { execFileSync, spawn } from 'node:child_process';
import { readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { isRegExp } from 'node:util/types';
import { onCleanUp } from '../../support/cleanUp';
import { temporaryFolder } from '../../support/real/temporaryFolder';
import { bytecode } from './bytecode';
import { APP_SEGMENT, MESSAGE_SEGMENT } from './inside/link';
import { AS_MODULE, programPath } from './programs';

/** A shell starts a program many times sooner than a large Node process does. */
const COMPILE_EACH = 'while read -r source; do "$@" -O0 "$source" > "$0"; done';

const asSource = (value: unknown) =>
  isRegExp(value) || value === undefined
    ? String(value)
    : `JSON.parse(${JSON.stringify(JSON.stringify(value))})`;

/** Starts the VM with the stand-ins in it. `diskModules` answer the calls that it passes out. */
export async function startHermes(diskModules: object) {
  const [phonePath, appPath] = await bytecode();
  const folder = temporaryFolder();
  // Hermes looks for segment N beside the program, as "main.N".
  const main = join(folder, 'main');
  symlinkSync(phonePath, main);
  symlinkSync(appPath, `${main}.${APP_SEGMENT}`);
  const inbox = `${main}.${MESSAGE_SEGMENT}`;
  execFileSync('mkfifo', [inbox]);
  const compiler = spawn('sh', ['-c', COMPILE_EACH, inbox, programPath('hermesc'), ...AS_MODULE], {
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  onCleanUp(() => compiler.kill());

  const hermes = spawn(programPath('hermes'), ['-w', '-Xmicrotask-queue', '-b', main]);
  onCleanUp(() => hermes.kill());
  const complaint = text(hermes.stderr);
  const lines = createInterface(hermes.stdout)[Symbol.asyncIterator]();
  let messageCount = 0;

  async function receive() {
    const { value, done } = await lines.next();
    if (done) throw new Error(`Hermes ended: ${await complaint}`);
    return JSON.parse(value);
  }

  async function exchange({ args, ...rest }: Record<string, unknown[] | unknown>) {
    const source = join(folder, `${++messageCount}.js`);
    const argsSource = args && `[${(args as unknown[]).map(asSource)}]`;
    writeFileSync(
      source,
      `module.exports = ${asSource(rest)}; module.exports.args = ${argsSource};`,
    );
    compiler.stdin.write(`${source}\n`);
    return receive();
  }

  const answer = ({ module, method, args }) =>
    diskModules[module][method](...args).then(
      (value) => ({ value }),
      ({ message, code }) => ({ error: { message, code } }),
    );

  async function carryOut(order) {
    let message = await exchange(order);
    while (message.call) message = await exchange(await answer(message.call));
    for (const line of message.logs) process.stdout.write(`${line}\n`);
    if (message.faults.length > 0) throw new Error(message.faults.join('\n'));
    return message.value;
  }

  let lastOrder: Promise<unknown> = Promise.resolve(await receive());
  return {
    /** Orders take turns. One fails if the app reports an error or a warning meanwhile. */
    order(order: object) {
      const outcome = lastOrder.then(() => carryOut(order));
      // Nobody waits for an assignment, so its failure goes to the next order.
      lastOrder = 'assigned' in order ? outcome : outcome.catch(() => {});
      return outcome;
    },
    /** How long its JavaScript thread has run, and has waited for a free processor. Linux only. */
    schedulerTimes() {
      const [ranNs, waitedNs] = readFileSync(`/proc/${hermes.pid}/schedstat`, 'utf8').split(' ');
      return { ranMs: Number(ranNs) / 1e6, waitedMs: Number(waitedNs) / 1e6 };
    },
  };
}
