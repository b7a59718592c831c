import { atom, useAtomValue } from 'jotai';
import type { LogRequest, ShownLog } from '../../model/log';
import type { InputMode } from '../../model/savedCommand';
import { useTopicFor } from '../useApi';

export const FOLLOWING = { isPaused: false, skip: 0, take: 100 };

const wholeRequestAtom = atom<LogRequest>({
  ...FOLLOWING,
  query: '',
  directions: [],
  isHex: false,
  stamps: 'clock',
  hasPlot: false,
});

/** Set with only the fields that change. */
export const requestAtom = atom(
  (get) => get(wholeRequestAtom),
  (get, set, change: Partial<LogRequest>) =>
    set(wholeRequestAtom, { ...get(wholeRequestAtom), ...change }),
);

export const useShownLog = (): ShownLog | null | undefined =>
  useTopicFor('log.shown', useAtomValue(requestAtom));

/** Closing the search bar ends the search, so that no filter is ever in force unseen. */
export const isSearchingAtom = atom(false);
export const isQueryFocusedAtom = atom(false);

export const modeAtom = atom<InputMode>('servo');
export const draftAtom = atom('');
