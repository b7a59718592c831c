import { atom } from 'jotai';
import type { LineFormat } from '../../engine/log/formatLine';
import { formatHex, parseHex } from '../../engine/log/hex';
import type { LogLine } from '../../engine/log/logLine';
import type { LogDirection } from '../../engine/log/trafficLog';

export const formatAtom = atom<LineFormat>({ isHex: false, stamps: 'clock' });

export interface Search {
  query: string;
  directions: readonly LogDirection[];
}

export const EMPTY_SEARCH: Search = { query: '', directions: [] };

/** Null while the search bar is closed: no filter is ever in force unseen. */
export const searchAtom = atom<Search | null>(null);

// Narrower views of it, so that a keystroke redraws only the field and the rows.
export const isSearchingAtom = atom((get) => get(searchAtom) !== null);
export const queryAtom = atom((get) => get(searchAtom)?.query ?? '');
export const hasQueryAtom = atom((get) => get(queryAtom) !== '');
export const directionsAtom = atom((get) => (get(searchAtom) ?? EMPTY_SEARCH).directions);
export const isFilteredAtom = atom((get) => get(hasQueryAtom) || get(directionsAtom).length > 0);

/** The query as the rows would show it. */
export const markedTextAtom = atom((get) => {
  const hex = get(formatAtom).isHex ? parseHex(get(queryAtom)) : null;
  return hex?.ok ? formatHex(hex.value) : get(queryAtom);
});

export const isQueryFocusedAtom = atom(false);

export const isPlotShownAtom = atom(false);

/** The lines that the view holds on to while it is paused. */
export const pausedLinesAtom = atom<readonly LogLine[] | null>(null);

export const draftAtom = atom('');
