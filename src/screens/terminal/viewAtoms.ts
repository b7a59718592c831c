import { atom, useAtomValue } from 'jotai';
import type { LogRequest, ShownLog } from '../../model/terminal/log';
import type { InputMode } from '../../model/terminal/savedCommand';
import { useTopicFor } from '../useApi';

export const FOLLOWING = { isPaused: false, match: null, skip: 0 };
/** A paused view reads at least this many rows beyond each edge. */
export const MARGIN_ROWS = 100;

export const aroundMatch = (match: number): Partial<LogRequest> => ({
  isPaused: true,
  match,
  skip: null,
});

/** A few to scroll up to. */
const SPARE_ROWS = 5;
/** How many lines fill the view. */
export const lineCountAtom = atom(25);

const choicesAtom = atom<Omit<LogRequest, 'take'>>({
  ...FOLLOWING,
  query: '',
  directions: [],
  isHex: false,
  stamps: 'clock',
  hasPlot: false,
  hasRoutine: false,
});

/** Set with only the fields that change. */
export const requestAtom = atom(
  (get): LogRequest => {
    const choices = get(choicesAtom);
    return {
      ...choices,
      take: choices.isPaused ? 4 * MARGIN_ROWS : get(lineCountAtom) + SPARE_ROWS,
    };
  },
  (get, set, change: Partial<LogRequest>) => set(choicesAtom, { ...get(choicesAtom), ...change }),
);

export const useShownLog = (): ShownLog | null | undefined =>
  useTopicFor('log.shown', useAtomValue(requestAtom));

/** Closing the search bar ends the search, so that no filter is ever in force unseen. */
export const isSearchingAtom = atom(false);
export const isQueryFocusedAtom = atom(false);

export const isFiltered = ({ query, directions }: LogRequest): boolean =>
  query !== '' || directions.length > 0;

export const sendsRawAtom = atom(false);
export const sendsHexAtom = atom(false);
export const modeAtom = atom((get): InputMode =>
  get(sendsHexAtom) ? 'hex' : get(sendsRawAtom) ? 'raw' : 'servo',
);
export const draftAtom = atom('');
