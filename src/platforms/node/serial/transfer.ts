import { readSync, writeSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import type { AutoDetectTypes } from '@serialport/bindings-cpp';

export type Port = Awaited<ReturnType<AutoDetectTypes['open']>>;
type UnixPort = Extract<Port, { poller: unknown }>;

/** Moves bytes through an open port. Both calls reject once it is closed or gone. */
export interface Transfer {
  /** Resolves with at least one byte. One call at a time. `areDue` says that some should be there. */
  read(areDue: boolean): Promise<Uint8Array>;
  /** Returns null when the driver took everything at once. */
  write(bytes: Uint8Array, isWanted: () => boolean): Promise<void> | null;
  /** A write is waiting because the system has no room for it. */
  isFull(): boolean;
}

const READ_BYTES = 16 * 1024;
const RETRY_MS = 2;

/** The binding's own calls, which Windows needs. */
function bindingTransfer(port: Port): Transfer {
  const buffer = Buffer.alloc(READ_BYTES);
  return {
    async read() {
      const { bytesRead } = await port.read(buffer, 0, buffer.length);
      return new Uint8Array(buffer.subarray(0, bytesRead));
    },
    write: (bytes) => port.write(Buffer.from(bytes)),
    isFull: () => false,
  };
}

/**
 * The descriptor never blocks, so this skips the binding's trips through the thread pool. It also
 * avoids two of its faults: its read spins for ever on a device that hung up, and its poller stops
 * watching for input while it waits for room to write.
 */
function descriptorTransfer(port: UnixPort): Transfer {
  const buffer = Buffer.alloc(READ_BYTES);
  let isFull = false;

  /** Null where the call would have had to wait. */
  function attempt(call: (fd: number) => number): number | null {
    if (port.fd === null) throw new Error('The port is closed');
    try {
      return call(port.fd);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'EAGAIN') return null;
      throw error;
    }
  }

  const readable = (): Promise<void> =>
    new Promise((resolve, reject) => {
      if (port.fd === null) reject(new Error('The port is closed'));
      else
        port.poller.once('readable', (error: Error | null) => (error ? reject(error) : resolve()));
    });

  const writeFrom = (bytes: Uint8Array, offset: number): number =>
    offset + (attempt((fd) => writeSync(fd, bytes, offset)) ?? 0);

  async function finish(bytes: Uint8Array, start: number, isWanted: () => boolean): Promise<void> {
    for (let offset = start; offset < bytes.length; offset = writeFrom(bytes, offset)) {
      await sleep(RETRY_MS);
      if (!isWanted()) return;
    }
  }

  return {
    async read(areDue) {
      for (let waits = !areDue; ; waits = true) {
        if (waits) await readable();
        const count = attempt((fd) => readSync(fd, buffer));
        if (count === 0) throw new Error('The device hung up');
        if (count !== null) return new Uint8Array(buffer.subarray(0, count));
      }
    },
    write(bytes, isWanted) {
      const written = writeFrom(bytes, 0);
      isFull = written < bytes.length;
      return isFull ? finish(bytes, written, isWanted).finally(() => (isFull = false)) : null;
    },
    isFull: () => isFull,
  };
}

export const createTransfer = (port: Port): Transfer =>
  'poller' in port ? descriptorTransfer(port) : bindingTransfer(port);
