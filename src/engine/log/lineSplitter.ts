import type { LogLine } from './logLine';
import { StreamScanner } from './streamScanner';

const CR = 0x0d;
const LF = 0x0a;
const NO_BYTES = new Uint8Array(0);

/** A longer line goes on in another row, so that a device with no newline cannot grow one without bound. */
export const ROW_BYTES = 512;
/** How far a row may overrun to keep a character, an escape or a line ending whole. */
const OVERRUN_BYTES = 64;

/** Cuts a byte stream into rows at LF, CR LF or a lone CR. Every byte lands in exactly one row. */
export class LineSplitter {
  /** The row that the next byte may still join. */
  openLine: LogLine | null = null;

  private readonly scanner = new StreamScanner();
  private length = 0;
  private cutAtLength = ROW_BYTES;
  private hasText = false;
  private endedByCr = false;
  private wasCut = false;

  constructor(private readonly addLine: (content: Uint8Array) => LogLine) {}

  push(bytes: Uint8Array): void {
    const { scanner } = this;
    let start = 0;
    for (let index = 0; index < bytes.length; index++) {
      const byte = bytes[index] as number;
      const isLineEnd = byte === CR || byte === LF;
      if ((this.endedByCr || this.length >= this.cutAtLength) && this.endsBefore(isLineEnd)) {
        this.close(bytes.subarray(start, index), this.endedByCr);
        start = index;
      }
      if (this.length++ === 0) this.open();
      scanner.scan(byte);
      if (byte === LF) {
        this.close(bytes.subarray(start, index + 1), true);
        start = index + 1;
      } else if (byte === CR) {
        // A CR that starts a row, as in LF CR or a progress line, ends nothing.
        this.endedByCr = this.hasText;
      } else {
        this.hasText = true;
        if (scanner.unfinishedBytes === 0 && !this.endedByCr)
          index = this.skipPlainText(bytes, index);
      }
    }
    if (!this.openLine) return;
    this.openLine.append(bytes.subarray(start), scanner.unfinishedBytes);
    this.openLine.isEnded = this.endedByCr;
  }

  /** Ends the open row before its next whole character. */
  cutSoon(): void {
    if (this.openLine) this.cutAtLength = 0;
  }

  /** Ends the open row now, unless that would halve a character. */
  cut(): void {
    if (this.scanner.isMidCharacter) return;
    this.drop();
  }

  /** Ends the open row, whatever it holds. */
  drop(): void {
    const wasUnfinished = this.scanner.unfinishedBytes > 0;
    if (wasUnfinished) this.openLine?.append(NO_BYTES, 0);
    this.reset();
  }

  /** Most bytes are plain ASCII, which changes nothing but the length. Returns the index of the last. */
  private skipPlainText(bytes: Uint8Array, index: number): number {
    const end = Math.min(bytes.length, index + 1 + this.cutAtLength - this.length);
    let next = index + 1;
    for (; next < end; next++) {
      const byte = bytes[next] as number;
      if (byte < 0x20 || byte > 0x7f) break;
    }
    this.length += next - index - 1;
    return next - 1;
  }

  private endsBefore(isLineEnd: boolean): boolean {
    if (this.length >= ROW_BYTES + OVERRUN_BYTES) return true;
    return !isLineEnd && this.scanner.unfinishedBytes === 0;
  }

  private open(): void {
    this.openLine = this.addLine(NO_BYTES);
    this.openLine.openingStyle = this.scanner.style;
    this.openLine.isContinuation = this.wasCut;
  }

  private close(rest: Uint8Array, isEnded: boolean): void {
    if (this.openLine) {
      this.openLine.append(rest, 0);
      this.openLine.isEnded = isEnded;
    }
    this.wasCut = !isEnded;
    this.reset();
  }

  private reset(): void {
    this.openLine = null;
    this.length = 0;
    this.cutAtLength = ROW_BYTES;
    this.hasText = this.endedByCr = false;
    this.scanner.finish();
  }
}
