import { latin1toString } from '@exodus/bytes/single-byte.js';
import { HALF_CHARACTER, styleAfter, UNFINISHED } from './ansi';
import type { LogLine } from './logLine';

/** A longer line goes on in another row, so that a device with no newline cannot grow one without bound. */
export const ROW_BYTES = 512;
/** How far a row may overrun to keep a character, an escape or a line ending whole. */
const OVERRUN_BYTES = 64;
// A CR that starts a row, as in LF CR or a progress line, ends nothing.
const LINE = /^\r*[^\r\n]*\r*\n?/;

function firstRow(raw: string, cutAt: number): string {
  const [line] = LINE.exec(raw)!;
  for (let end = cutAt; end < line.length; end++) {
    const row = line.slice(0, end);
    if (!'\r\n'.includes(line.charAt(end)) && !UNFINISHED.test(row)) return row;
  }
  return line;
}

/** Cuts a byte stream into rows at LF, CR LF or a lone CR. Every byte lands in exactly one row. */
export class LineSplitter {
  /** The row that the next byte may still join. */
  openLine: LogLine | null = null;

  private cutAt = ROW_BYTES;
  /** What the next row starts with. */
  private style = '';
  private isMidLine = false;

  constructor(
    private readonly addLine: () => LogLine,
    private readonly onGrowth?: (line: LogLine) => void,
  ) {}

  push(bytes: Uint8Array): void {
    const raw = (this.openLine?.raw ?? '') + latin1toString(bytes);
    for (let at = 0; at < raw.length;) {
      const line = (this.openLine ??= this.open());
      const isOneFrame = line.kind.isBinary || line.remark !== null;
      const most = raw.slice(at, at + ROW_BYTES + OVERRUN_BYTES);
      const row = isOneFrame ? most : firstRow(most, this.cutAt);
      if (row !== line.raw) {
        line.fill(row, true);
        this.onGrowth?.(line);
      }
      at += row.length;
      if (at < raw.length || (!isOneFrame && row.endsWith('\n'))) this.close();
    }
  }

  /** Ends the open row before its next whole character. */
  cutSoon(): void {
    if (this.openLine) this.cutAt = this.openLine.raw.length;
  }

  /** Ends the open row now, unless that would halve a character. */
  cut(): void {
    if (this.openLine && !HALF_CHARACTER.test(this.openLine.raw)) this.close();
  }

  /** Starts a new stream, with no colour in force. */
  restart({ isMidLine }: { isMidLine: boolean }): void {
    this.close();
    this.style = '';
    this.isMidLine = isMidLine;
  }

  /** Ends the open row, whatever it holds. */
  close(): void {
    if (!this.openLine) return;
    const { raw, openingStyle, isEnded } = this.openLine;
    this.openLine.fill(raw, false);
    this.openLine = null;
    this.cutAt = ROW_BYTES;
    this.style = styleAfter(openingStyle, raw);
    this.isMidLine = !isEnded;
  }

  private open(): LogLine {
    const line = this.addLine();
    line.openingStyle = this.style;
    line.isContinuation = this.isMidLine;
    return line;
  }
}
