import { atom } from 'jotai';
import type { LineFormat } from '../../core/log/formatLine';
import type { LogLine } from '../../core/log/logLine';
import type { LogDirection } from '../../core/log/trafficLog';

export const formatAtom = atom<LineFormat>({ isHex: false, stamps: 'clock' });

export interface Search {
  query: string;
  directions: readonly LogDirection[];
}

export const EMPTY_SEARCH: Search = { query: '', directions: [] };

/** Null while the search bar is closed: no filter is ever in force unseen. */
export const searchAtom = atom<Search | null>(null);

export const isPlotShownAtom = atom(false);

/** The lines that the view holds on to while it is paused. */
export const pausedLinesAtom = atom<readonly LogLine[] | null>(null);

export const draftAtom = atom('');
