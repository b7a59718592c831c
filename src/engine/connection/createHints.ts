import { atom, type Atom } from 'jotai/vanilla';
import type { Clock } from '../../ports/clock';
import { BOARD_PROFILES, type BoardName } from '../../model/board';
import type { Settings } from '../../model/preferences';
import type { Preference } from '../library/documents/preference';
import type { Atoms } from '../atoms';
import { createDeferred } from '../timing/throttle';
import type { Connection } from './createConnection';

export const POWER_HINT = 'Device may lack power; enable USB power in phone settings if available.';
const POWER_HINT_MS = 3000;
const OFFERED_BOARD = BOARD_PROFILES['torobot-16'];

/** What the device's answers, or its silence, suggest to the user. */
export interface Hints {
  mayLackPowerAtom: Atom<boolean>;
  /** A profile that fits the board's replies better than the one in use. */
  offeredBoardAtom: Atom<BoardName | null>;
  dismissPowerHint(): void;
  dismissOffer(): void;
  noteWrite(): void;
  noteReply(line: string): void;
}

interface Dependencies {
  connection: Connection;
  clock: Clock;
  atoms: Atoms;
  settings: Preference<Settings>;
}

export function createHints({ connection, clock, atoms, settings }: Dependencies): Hints {
  const mayLackPowerAtom = atom(false);
  const offerAtom = atom<'unheard' | 'heard' | 'dismissed'>('unheard');
  const silence = createDeferred(clock, POWER_HINT_MS, () => atoms.set(mayLackPowerAtom, true));
  let watchingForSilence = false;

  function dismissPowerHint(): void {
    if (!watchingForSilence) return;
    watchingForSilence = false;
    silence.cancel();
    atoms.set(mayLackPowerAtom, false);
  }

  connection.events.on('opened', () => (watchingForSilence = true));
  connection.events.on('data', dismissPowerHint);
  connection.events.on('closed', () => {
    dismissPowerHint();
    atoms.set(offerAtom, 'unheard');
  });

  return {
    mayLackPowerAtom,
    offeredBoardAtom: atom((get) =>
      get(offerAtom) === 'heard' && get(settings.atom).board === 'standard'
        ? OFFERED_BOARD.name
        : null,
    ),
    dismissPowerHint,
    dismissOffer: () => atoms.set(offerAtom, 'dismissed'),
    noteWrite() {
      if (watchingForSilence) silence.request();
    },
    noteReply(line) {
      if (line !== OFFERED_BOARD.replies.moveDone || settings.get().board !== 'standard') return;
      if (atoms.get(offerAtom) === 'unheard') atoms.set(offerAtom, 'heard');
    },
  };
}
