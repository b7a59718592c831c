import { atom, type Atom } from 'jotai/vanilla';
import { BOARD_NAMES, BOARD_PROFILES, type BoardName } from '../../model/boards/board';
import type { Settings } from '../../model/settings';
import type { SerialDevice } from '../../ports/serial';
import { isCh34x, isMaestro, usbNameOf, type UsbName } from '../../ports/usbIds';

/** What a device's USB id says of the board. */
export interface DeviceMatch {
  usbName: UsbName;
  /** The likeliest first. */
  boards: BoardName[];
  /** A `wrong` board is sent no command. A `doubtful` one is merely mentioned. */
  verdict: 'fits' | 'doubtful' | 'wrong';
}

/** Those that connect by themselves: the chosen board's own kind, if there is one. */
export function preferredOf(devices: SerialDevice[], board: BoardName): SerialDevice[] {
  const own = devices.filter((device) => usbNameOf(device) === BOARD_PROFILES[board].usbName);
  const preferred = (own.length > 0 ? own : devices).filter(({ isPreferred }) => isPreferred);
  return preferred.length > 0 ? preferred : own;
}

function matchOf(device: SerialDevice, { board, keptBoards }: Settings): DeviceMatch | null {
  const usbName = usbNameOf(device);
  if (!usbName) return null;
  const boards = BOARD_NAMES.filter((name) => BOARD_PROFILES[name].usbName === usbName);
  const isDefault = board === 'standard';
  let verdict: DeviceMatch['verdict'] = 'fits';
  // Any board may sit behind a plain serial chip, or behind an Arduino that passes bytes on.
  if (isDefault && boards.length > 0 && !isCh34x(device)) verdict = 'doubtful';
  if (isMaestro(device) || (isDefault && usbName === 'Arduino')) verdict = 'wrong';
  if ([...boards, keptBoards[usbName], keptBoards.any].includes(board)) verdict = 'fits';
  return { usbName, boards, verdict };
}

export const matchAtomOf = (
  sessionAtom: Atom<{ device: SerialDevice | null }>,
  settingsAtom: Atom<Settings>,
): Atom<DeviceMatch | null> =>
  atom((get) => {
    const { device } = get(sessionAtom);
    return device && matchOf(device, get(settingsAtom));
  });

export const findMismatch = (match: DeviceMatch | null): string | null =>
  match?.verdict === 'wrong'
    ? `the device's USB id says ${match.usbName}: choose its board, such as ${match.boards[0]}`
    : null;
