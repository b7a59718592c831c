import { atom, type Atom } from 'jotai/vanilla';
import type { Clock } from '../../ports/clock';
import type { BoardName } from '../../model/board';
import type { Settings } from '../../model/preferences';
import type { Preference } from '../library/documents/preference';
import type { Atoms } from '../atoms';
import type { Reply } from '../drivers/driver';
import { createDeferred } from '../timing/throttle';
import type { Connection } from './createConnection';

const POWER_HINT_MS = 3000;

/** What the device's answers, or its silence, suggest to the user. */
export interface Hints {
  mayLackPowerAtom: Atom<boolean>;
  /** A profile that fits the board's replies better than the one in use. */
  offeredBoardAtom: Atom<BoardName | null>;
  dismissPowerHint(): void;
  dismissOffer(): void;
  noteWrite(): void;
  noteReply(reply: Reply): void;
}

interface Dependencies {
  connection: Connection;
  clock: Clock;
  atoms: Atoms;
  settings: Preference<Settings>;
}

export function createHints({ connection, clock, atoms, settings }: Dependencies): Hints {
  const mayLackPowerAtom = atom(false);
  /** It is made once for each connection, and stands while the board `insteadOf` is chosen. */
  const offerAtom = atom<{ board: BoardName; insteadOf: BoardName } | 'dismissed' | null>(null);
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
    atoms.set(offerAtom, null);
  });

  return {
    mayLackPowerAtom,
    offeredBoardAtom: atom((get) => {
      const offer = get(offerAtom);
      return offer !== 'dismissed' && offer?.insteadOf === get(settings.atom).board
        ? offer.board
        : null;
    }),
    dismissPowerHint,
    dismissOffer: () => atoms.set(offerAtom, 'dismissed'),
    noteWrite() {
      if (watchingForSilence) silence.request();
    },
    noteReply({ soundsLike: board }) {
      if (board) atoms.set(offerAtom, (made) => made ?? { board, insteadOf: settings.get().board });
    },
  };
}
