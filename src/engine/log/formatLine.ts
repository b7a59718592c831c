import type { LogRequest, ShownRow } from '../../model/terminal/log';
import { formatHex } from './hex';
import { highlight } from './highlight';
import type { LogLine } from './logLine';

const pad = (value: number, length = 2): string => String(value).padStart(length, '0');

/** A phone is slow to work out local time, and most rows share their second with the one before. */
let lastClock = { second: NaN, text: '' };

function clockOf(second: number): string {
  if (second !== lastClock.second) {
    const at = new Date(1000 * second);
    const text = `${pad(at.getHours())}:${pad(at.getMinutes())}:${pad(at.getSeconds())}`;
    lastClock = { second, text };
  }
  return lastClock.text;
}

/** Local time as `14:03:59.120`, or the gap since the line before as `+0.020`. */
function formatStamp({ atMs, deltaMs }: LogLine, stamps: LogRequest['stamps']): string {
  // The wall clock can be set back.
  if (stamps === 'delta') return `+${(Math.max(0, deltaMs) / 1000).toFixed(3)}`;
  return `${clockOf(Math.floor(atMs / 1000))}.${pad(Math.floor(atMs % 1000), 3)}`;
}

/** An error is the app's own sentence and no traffic, so it is never shown as hex. */
export const showsAsHex = ({ kind, dir }: LogLine, isHex: boolean): boolean =>
  kind.isBinary || (isHex && dir !== 'error');

/** A query as each kind of row would show it. */
export interface Marked {
  text: string;
  hex: string;
}

export function toRow(line: LogLine, { isHex, stamps }: LogRequest, marked: Marked): ShownRow {
  const { dir, peer, remark } = line;
  const spans = showsAsHex(line, isHex)
    ? highlight([{ text: formatHex(line.bytes) }], marked.hex)
    : highlight(line.spans, marked.text);
  return { stamp: formatStamp(line, stamps), dir, peer, spans, remark };
}

export function formatLine(line: LogLine, { isHex, stamps }: LogRequest): string {
  const body = showsAsHex(line, isHex) ? formatHex(line.bytes) : line.text;
  const peer = line.peer === null ? '' : `${line.peer} `;
  const remark = line.remark === null ? '' : ` (${line.remark})`;
  return `${formatStamp(line, stamps)} ${line.dir} ${peer}${body}${remark}\n`;
}
