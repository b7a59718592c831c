import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { LogRequest } from '../../model/terminal/log';
import type { Work } from '../../support/work';
import { showsAsHex, type Marked } from './formatLine';
import { formatHex, parseHex } from './hex';
import { LINES_PER_STEP, type LogLine } from './logLine';

/** Finds plain text in any case. In rows shown as hex, a query that reads as hex finds those bytes. */
export function* search(
  lines: LogLine[],
  { query, directions, isHex }: LogRequest,
): Work<{ found: LogLine[]; marked: Marked }> {
  const hex = parseHex(query);
  const marked = { text: query, hex: hex.ok ? formatHex(hex.value) : '' };
  if (query === '' && directions.length === 0) return { found: lines, marked };
  const wanted = query.toLowerCase();
  const wantedBytes = hex.ok && latin1toString(hex.value);

  function matches(line: LogLine): boolean {
    if (directions.length > 0 && !directions.includes(line.dir)) return false;
    if (wantedBytes && showsAsHex(line, isHex)) return line.raw.includes(wantedBytes);
    return !wanted || !!line.peer?.includes(wanted) || line.text.toLowerCase().includes(wanted);
  }

  const found: LogLine[] = [];
  for (let at = 0; at < lines.length; at += LINES_PER_STEP) {
    found.push(...lines.slice(at, at + LINES_PER_STEP).filter(matches));
    yield;
  }
  return { found, marked };
}
