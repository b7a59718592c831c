import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { LogRequest } from '../../model/log';
import type { Work } from '../../support/work';
import { showsAsHex } from './formatLine';
import { formatHex, parseHex } from './hex';
import { LINES_PER_STEP, type LogLine } from './logLine';

/**
 * Finds plain text in any case. In the hex view, a query that reads as hex finds those bytes.
 * `marked` is the query as the rows would show it.
 */
export function* search(
  lines: LogLine[],
  { query, directions, isHex }: LogRequest,
): Work<{ found: LogLine[]; marked: string }> {
  if (query === '' && directions.length === 0) return { found: lines, marked: '' };
  const hex = isHex ? parseHex(query) : null;
  const wanted = hex?.ok ? latin1toString(hex.value) : query.toLowerCase();

  function matches(line: LogLine): boolean {
    if (directions.length > 0 && !directions.includes(line.dir)) return false;
    if (hex?.ok) return showsAsHex(line, isHex) && line.raw.includes(wanted);
    return !wanted || !!line.peer?.includes(wanted) || line.text.toLowerCase().includes(wanted);
  }

  const found: LogLine[] = [];
  for (let at = 0; at < lines.length; at += LINES_PER_STEP) {
    found.push(...lines.slice(at, at + LINES_PER_STEP).filter(matches));
    yield;
  }
  return { found, marked: hex?.ok ? formatHex(hex.value) : query };
}
