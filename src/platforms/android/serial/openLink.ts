import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Cancel } from '../../../support/cancel';
import type { Clock } from '../../../ports/clock';
import { messageOf } from '../../../support/result';
import {
  WRITE_TIMEOUT_MS,
  type LineSettings,
  type SerialDevice,
  type SerialLink,
  type SerialListener,
} from '../../../ports/serial';
import NativeUsbSerial, { type Framing } from '../specs/NativeUsbSerial';
import { VENDOR_DRIVER } from './describeDevice';

/** A CH340 hands over 32 bytes at a time: nearly 3,000 reads a second at 921600 baud. */
export const READ_GAP_MS = 8;
const PARITIES: LineSettings['parity'][] = ['none', 'odd', 'even', 'mark', 'space'];
const CLOSED = 'The port is closed';

let lastSession = 0;

const framingOf = ({ baud, dataBits, stopBits, parity }: LineSettings): Framing => ({
  baud,
  dataBits,
  stopBits,
  parity: PARITIES.indexOf(parity),
});

export async function openLink(
  device: SerialDevice,
  settings: LineSettings,
  listener: SerialListener,
  clock: Clock,
): Promise<SerialLink> {
  const session = ++lastSession;
  let isOpening = true;
  let endedBecause: string | null = null;
  let closed: Promise<void> | null = null;
  let pendingWrite: { resolve(): void; reject(error: Error): void } | null = null;
  let nextReadMs = -Infinity;
  let cancelRead: Cancel | null = null;

  function read(): void {
    nextReadMs = clock.nowMs() + READ_GAP_MS;
    const base64 = NativeUsbSerial.read(session);
    if (base64) listener.onData(fromBase64(base64));
  }

  const subscriptions = [
    NativeUsbSerial.onReadable((readable) => {
      if (readable !== session) return;
      if (clock.nowMs() >= nextReadMs) read();
      else cancelRead = clock.at(nextReadMs, read);
    }),
    NativeUsbSerial.onWritten((written) => {
      if (written !== session) return;
      pendingWrite?.resolve();
      pendingWrite = null;
    }),
    NativeUsbSerial.onEnded(({ session: ended, detached, message }) => {
      if (ended !== session) return;
      endedBecause = message;
      // A board's last words often say why it went.
      read();
      if (closed) return;
      void close();
      if (!isOpening) listener.onLost(detached ? 'detached' : 'error', message);
    }),
  ];

  function close(): Promise<void> {
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
    cancelRead?.();
    pendingWrite?.reject(new Error(endedBecause ?? CLOSED));
    pendingWrite = null;
    return (closed ??= NativeUsbSerial.close(session));
  }

  try {
    const usesVendorDriver = device.driver === VENDOR_DRIVER;
    await NativeUsbSerial.open(session, device.id, usesVendorDriver, framingOf(settings));
    if (endedBecause !== null) throw new Error(endedBecause);
  } catch (error) {
    await close();
    const advice = 'Check the line settings, or unplug it and plug it in again.';
    throw new Error(`Could not open ${device.name}: ${messageOf(error)}. ${advice}`);
  }
  isOpening = false;

  return {
    write: (bytes) =>
      new Promise((resolve, reject) => {
        if (closed) throw new Error(endedBecause ?? CLOSED);
        if (pendingWrite) throw new Error('A write is already under way');
        // Were it refused, `onEnded` is on its way, and rejects this with the cause.
        NativeUsbSerial.write(session, toBase64(bytes), WRITE_TIMEOUT_MS);
        pendingWrite = { resolve, reject };
      }),
    configure: (changed) => NativeUsbSerial.configure(session, framingOf(changed)),
    setSignals: (signals) =>
      NativeUsbSerial.setSignals(session, signals.dtr, signals.rts, signals.break),
    close,
  };
}
