import { setTimeout as sleep } from 'node:timers/promises';
import { messageOf } from '../../../support/result';
import {
  WRITE_TIMEOUT_MS,
  type LineSettings,
  type SerialLink,
  type SerialListener,
  type Signals,
} from '../../../ports/serial';
import { createGathering } from './gathering';
import { openPort, setSignals } from './openPort';
import { watchOutflow } from './outflow';
import { createTransfer, type Port } from './transfer';

const framingOf = ({ dataBits, parity, stopBits }: LineSettings): string =>
  `${dataBits} ${parity} ${stopBits}`;

export async function openLink(
  path: string,
  initialSettings: LineSettings,
  listener: SerialListener,
): Promise<SerialLink> {
  let settings = initialSettings;
  let signals: Signals = { dtr: false, rts: false, break: false };
  let port = await openPort(path, settings, signals);
  let transfer = createTransfer(port);
  let outflow = watchOutflow(port);
  /** The write that the device is keeping waiting. */
  let blocked: { isWanted: boolean } | null = null;
  /** Changes of settings and signals. They run in turn, and writes wait for them. */
  let adjusting: Promise<void> | null = null;
  let closed: Promise<void> | null = null;
  const gathering = createGathering();

  function close(): Promise<void> {
    // These reject only where the port has gone already.
    return (closed ??= Promise.resolve(adjusting)
      .then(() => outflow.finish())
      .finally(() => port.close())
      .catch(() => {}));
  }

  function lose(cause: 'detached' | 'error', message: string): void {
    if (closed) return;
    void close();
    listener.onLost(cause, message);
  }

  async function readUntilGone(from: Port): Promise<void> {
    const { read } = transfer;
    for (let restMs = 0; ;) {
      const bytes = await read(restMs > 0).catch(() => null);
      if (closed || !from.isOpen) return;
      if (!bytes) return lose('detached', `${path} was unplugged`);
      listener.onData(bytes);
      restMs = gathering.restMsAfter(bytes.length, settings.baud);
      if (restMs > 0) await sleep(restMs);
    }
  }

  async function write(bytes: Uint8Array): Promise<void> {
    while (adjusting) await adjusting;
    if (closed) throw new Error('The port is closed');
    gathering.noteWrite();
    const backlog = outflow.backlog();
    const mine = { isWanted: true };
    const send = (): Promise<void> | null => {
      const rest = mine.isWanted ? transfer.write(bytes, () => mine.isWanted) : null;
      outflow.noteWritten(bytes.length, settings.baud);
      return rest;
    };
    const remainder = backlog?.then(send) ?? send();
    if (!remainder) return;

    blocked = mine;
    await new Promise<void>((resolve, reject) => {
      const timer = setTimeout(() => {
        mine.isWanted = false;
        // What the driver still holds would be stale motion by the time it left.
        port.flush().catch(() => {});
        reject(new Error(`The device took no data for ${WRITE_TIMEOUT_MS} ms`));
      }, WRITE_TIMEOUT_MS);
      remainder.then(() => resolve(), reject).finally(() => clearTimeout(timer));
    }).finally(() => (blocked = null));
  }

  function adjust(change: () => Promise<void>): Promise<void> {
    const result = (adjusting ?? Promise.resolve()).then(() => {
      if (closed) throw new Error('The port is closed');
      return change();
    });
    const done = (): void => {
      if (adjusting === turn) adjusting = null;
    };
    const turn = result.then(done, done);
    adjusting = turn;
    return result;
  }

  /** The binding can change only the baud rate of an open port. */
  async function reopen(next: LineSettings): Promise<void> {
    await port.close();
    try {
      port = await openPort(path, next, signals);
    } finally {
      if (!port.isOpen) {
        port = await openPort(path, settings, signals).catch((error: unknown) => {
          lose('error', messageOf(error));
          throw error;
        });
      }
      transfer = createTransfer(port);
      outflow = watchOutflow(port);
      void readUntilGone(port);
    }
  }

  void readUntilGone(port);

  return {
    write,
    dropStalled() {
      if (!outflow.isStalled() && !transfer.isFull()) return false;
      if (blocked) blocked.isWanted = false;
      adjust(() => port.flush()).catch(() => {});
      return true;
    },
    configure: (next) =>
      adjust(async () => {
        // Either change discards what the driver holds, which would cut a line.
        await port.drain();
        if (framingOf(next) !== framingOf(settings)) await reopen(next);
        else if (next.baud !== settings.baud) await port.update({ baudRate: next.baud });
        settings = next;
      }),
    setSignals: (next) =>
      adjust(async () => {
        await setSignals(port, next);
        signals = next;
      }),
    close,
  };
}
