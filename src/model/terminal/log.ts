import * as v from 'valibot';
import { shortText, wholeNumber } from '../../support/check';

export const LOG_DIRECTIONS = ['out', 'in', 'udp-in', 'udp-out', 'error'] as const;
export type LogDirection = (typeof LOG_DIRECTIONS)[number];

export const MAX_QUERY_LENGTH = 512;

export const PlaceSchema = wholeNumber('row', { min: 0, max: 1_000_000 });

/** What one screen wants to see of the log. */
export const LogRequestSchema = v.object({
  isHex: v.boolean(),
  stamps: v.picklist(['clock', 'delta']),
  query: shortText('search', MAX_QUERY_LENGTH),
  /** None means all. */
  directions: v.array(v.picklist(LOG_DIRECTIONS)),
  /** Keeps the rows that were last shown, whatever comes or is trimmed meanwhile. */
  isPaused: v.boolean(),
  hasPlot: v.boolean(),
  hasRoutine: v.boolean(),
  /** The match to show among its neighbours, counted from the oldest. Null lists only the matches. */
  match: v.nullable(PlaceSchema),
  /** The window, counted back from the newest row. Null puts it around that match. */
  skip: v.nullable(PlaceSchema),
  take: wholeNumber('rows to read', { min: 0, max: 500 }),
});
export type LogRequest = v.InferOutput<typeof LogRequestSchema>;

export interface Span {
  text: string;
  /** `red`, `bright-red` and so on for the 16 named colours, else `rgb(r, g, b)`. */
  color?: string | null;
  background?: string | null;
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  isMatch?: boolean;
}

export interface ShownRow {
  stamp: string;
  dir: LogDirection;
  peer: string | null;
  spans: Span[];
  remark: string | null;
}

export interface Plot {
  /** Values run oldest first, one for each sample, with null where it lacks that label. */
  series: { label: string; values: (number | null)[]; latest: number }[];
  min: number;
  max: number;
}

export interface ShownLog {
  /** The window, newest first. */
  rows: ShownRow[];
  skip: number;
  /** All the rows that are listed. */
  count: number;
  matchCount: number;
  /** Where the chosen match is in the list. */
  matchPlace: number | null;
  addedCount: number;
  plot: Plot | null;
}
