import { autoDetect } from '@serialport/bindings-cpp';
import { messageOf } from '../../../support/result';
import type { LineSettings, Signals } from '../../../ports/serial';
import { isLocked } from './isLocked';
import type { Port } from './transfer';

export const permissionAdvice = (path: string): string =>
  `No permission to open ${path}. Join its group, usually with ` +
  '"sudo usermod -aG dialout $USER", then log in again.';

const busyAdvice = (path: string): string =>
  `${path} is in use by another program. Close that program and try again.`;

// The binding reports failures as text only, with no code.
const ADVICE: [RegExp, (path: string) => string][] = [
  [/cannot lock port|resource busy|access denied/i, busyAdvice],
  [/permission denied/i, permissionAdvice],
  [
    /no such (file|device)|file not found/i,
    (path) => `${path} is not there. Check the cable, or run "servo-terminal ports".`,
  ],
  [
    /inappropriate ioctl|is a directory/i,
    (path) => `${path} is not a serial port. Run "servo-terminal ports" to list them.`,
  ],
  [/invalid parity/i, () => 'This computer offers no mark or space parity. Choose another.'],
];

export async function setSignals(port: Port, signals: Signals): Promise<void> {
  try {
    await port.set({ dtr: signals.dtr, rts: signals.rts, brk: signals.break });
  } catch (error) {
    throw new Error(`This port has no DTR, RTS or break (${messageOf(error)})`, { cause: error });
  }
}

export async function openPort(
  path: string,
  { baud, ...framing }: LineSettings,
  signals: Signals,
): Promise<Port> {
  // The binding sets the framing before it tries the lock, which would garble the other's line.
  if (await isLocked(path)) throw new Error(busyAdvice(path));
  try {
    const port = await autoDetect().open({ path, baudRate: baud, ...framing });
    // A pseudo-terminal has no such lines, and is usable all the same.
    await setSignals(port, signals).catch(() => {});
    return port;
  } catch (error) {
    const message = messageOf(error);
    const advice = ADVICE.find(([pattern]) => pattern.test(message))?.[1](path);
    throw new Error(advice ?? `Cannot open ${path}: ${message}`, { cause: error });
  }
}
