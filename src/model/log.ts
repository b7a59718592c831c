import * as v from 'valibot';
import { shortText, wholeNumber } from '../support/check';
import { LOG_LINES_RANGE } from './preferences';

export const LOG_DIRECTIONS = ['out', 'in', 'udp-in', 'udp-out', 'error'] as const;
export type LogDirection = (typeof LOG_DIRECTIONS)[number];

export const MAX_QUERY_LENGTH = 512;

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
  /** The window, counted back from the newest row. */
  skip: wholeNumber('rows to skip', { min: 0, max: LOG_LINES_RANGE.max }),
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
}

export interface Plot {
  /** Values run oldest first, one for each sample, with null where it lacks that label. */
  series: { label: string; values: (number | null)[]; latest: number }[];
  min: number;
  max: number;
}

export interface ShownLog extends Pick<LogRequest, 'skip'> {
  /** The window, newest first. */
  rows: ShownRow[];
  /** All the rows that pass the search. */
  count: number;
  newestId: number;
  plot: Plot | null;
}
