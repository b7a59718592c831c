import { showsAsHex } from './formatLine';
import { parseHex } from './hex';
import type { LogLine } from './logLine';
import type { LogDirection } from './trafficLog';

export interface LineFilter {
  query: string;
  /** None means all. */
  directions: readonly LogDirection[];
  isHex: boolean;
}

function holds(bytes: Uint8Array, wanted: Uint8Array): boolean {
  const first = wanted[0] as number;
  for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
    let matched = 1;
    while (matched < wanted.length && bytes[at + matched] === wanted[matched]) matched++;
    if (matched === wanted.length) return true;
  }
  return false;
}

// On a full log, `filter` takes twice as long, and a keystroke then misses its frame.
function linesContaining(lines: readonly LogLine[], folded: string): LogLine[] {
  const found = new Array<LogLine>(lines.length);
  let count = 0;
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index] as LogLine;
    if (line.searchText.includes(folded) || line.peer?.includes(folded)) found[count++] = line;
  }
  found.length = count;
  return found;
}

/** Plain text in any case. In the hex view, a query that reads as hex finds those bytes. */
export function filterLines(
  lines: readonly LogLine[],
  { query, directions, isHex }: LineFilter,
): readonly LogLine[] {
  const directed =
    directions.length === 0 ? lines : lines.filter(({ dir }) => directions.includes(dir));
  if (query === '') return directed;
  const hex = isHex ? parseHex(query) : null;
  if (hex?.ok) {
    return directed.filter((line) => showsAsHex(line, isHex) && holds(line.bytes, hex.value));
  }
  return linesContaining(directed, query.toLowerCase());
}

/** `filterLines`, but while a query is typed each key looks only through what the last one found. */
export function createNarrowingFilter(): typeof filterLines {
  let last:
    { lines: readonly LogLine[]; filter: LineFilter; found: readonly LogLine[] } | undefined;
  return (lines, filter) => {
    const narrows =
      last?.lines === lines &&
      last.filter.directions === filter.directions &&
      !last.filter.isHex &&
      !filter.isHex &&
      filter.query.toLowerCase().includes(last.filter.query.toLowerCase());
    const among = narrows && last ? last.found : lines;
    const kept = filterLines(among, filter);
    // The same array, so that the same rows are not drawn again.
    const found = kept.length === among.length ? among : kept;
    last = { lines, filter, found };
    return found;
  };
}

/** Readies up to `count` more lines for searching, so that no one keystroke pays for all. True if any are left. */
export function indexSome(lines: readonly LogLine[], count: number): boolean {
  const waiting = lines.filter((line) => !line.isIndexed);
  for (const line of waiting.slice(0, count)) void line.searchText;
  return waiting.length > count;
}
