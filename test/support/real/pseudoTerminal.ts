import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, constants, openSync, rmSync, symlinkSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ReadStream } from 'node:tty';
import { onCleanUp } from '../cleanUp';
import { temporaryFolder } from './temporaryFolder';
import { waitFor } from '../waitFor';

// Node has no unlockpt. Python only prepares the descriptor: no byte passes through it.
const UNLOCK = `
import ctypes, tty
libc = ctypes.CDLL(None)
libc.ptsname.restype = ctypes.c_char_p
libc.grantpt(3); libc.unlockpt(3); tty.setraw(3)
print(libc.ptsname(3).decode(), end="")`;

const FLAGS = constants.O_RDWR | constants.O_NOCTTY | constants.O_NONBLOCK;

/** A real serial line. The app opens `path`; the test plays the board at the far end. */
export function createPseudoTerminal() {
  const path = join(temporaryFolder(), 'tty');
  const listeners = new Set<(bytes: Buffer) => void>();
  let chunks: Buffer[] = [];
  let plug: { master: number; slave: number; stream: ReadStream } | null = null;

  function replug() {
    if (plug) return;
    const master = openSync('/dev/ptmx', FLAGS);
    const device = execFileSync('python3', ['-c', UNLOCK], {
      stdio: ['ignore', 'pipe', 'inherit', master],
      encoding: 'utf8',
    });
    // Reading fails while nobody has the near end open, so it is held, and never read.
    const slave = openSync(device, FLAGS);
    const stream = new ReadStream(master).on('data', (bytes: Buffer) => {
      chunks.push(bytes);
      listeners.forEach((listener) => listener(bytes));
    });
    plug = { master, slave, stream };
    symlinkSync(device, path);
  }

  async function unplug() {
    if (!plug) return;
    const { slave, stream } = plug;
    plug = null;
    rmSync(path);
    await once(stream.destroy(), 'close');
    closeSync(slave);
  }

  /** Sends as the board would, and waits while the line is full. */
  async function write(data: string | Uint8Array) {
    const bytes = Buffer.from(data);
    for (let offset = 0; offset < bytes.length;) {
      if (!plug) throw new Error('The pseudo-terminal is unplugged');
      try {
        offset += writeSync(plug.master, bytes, offset);
      } catch (error) {
        if (error.code !== 'EAGAIN') throw error;
        await sleep(1);
      }
    }
  }

  const bytes = () => Buffer.concat(chunks);
  const text = () => bytes().toString();

  replug();
  onCleanUp(unplug);

  return {
    path,
    write,
    unplug,
    replug,
    /** All that has arrived since the start, or since `clear`. */
    bytes,
    text,
    /** The whole lines among it, without their CR LF. */
    lines: () => text().split('\r\n').slice(0, -1),
    clear: () => void (chunks = []),
    waitForText: (expected: string) =>
      waitFor(() => {
        if (text().includes(expected)) return;
        throw new Error(`Wanted ${JSON.stringify(expected)} in ${JSON.stringify(text())}`);
      }),
    onData(listener: (bytes: Buffer) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** A board that stops reading, so that the line fills. */
    pause: () => void plug?.stream.pause(),
    resume: () => void plug?.stream.resume(),
  };
}

export type PseudoTerminal = ReturnType<typeof createPseudoTerminal>;
