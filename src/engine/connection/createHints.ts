import { atom } from 'jotai/vanilla';
import type { BoardName } from '../../model/boards/board';
import type { Context } from '../context';
import { createDeferred } from '../timing/throttle';

const POWER_HINT_MS = 3000;

/** What the device's answers, or its silence, suggest to the user. */
export function createHints({ clock, atoms, library, connection, motion }: Context) {
  const { settings } = library;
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

  motion.events.on('progressed', () => watchingForSilence && silence.request());
  motion.events.on('reply', ({ soundsLike: board }) => {
    if (board) atoms.set(offerAtom, (made) => made ?? { board, insteadOf: settings.get().board });
  });
  connection.events.on('opened', () => (watchingForSilence = true));
  connection.events.on('data', dismissPowerHint);
  connection.events.on('closed', () => {
    dismissPowerHint();
    atoms.set(offerAtom, null);
  });

  return {
    /** A board's own fault says more. */
    mayLackPowerAtom: atom((get) => get(mayLackPowerAtom) && !get(motion.faultAtom)),
    /** A profile that fits the board's replies better than the one in use. */
    offeredBoardAtom: atom((get) => {
      const offer = get(offerAtom);
      return offer !== 'dismissed' && offer?.insteadOf === get(settings.atom).board
        ? offer.board
        : null;
    }),
    dismissPowerHint,
    dismissOffer: (): void => atoms.set(offerAtom, 'dismissed'),
  };
}
