import { decodeText, encodeText } from '../../support/text';
import { toPlainText, toSpans, toVisibleText, type Span } from './ansi';
import type { LogDirection } from './trafficLog';

/** One row of the log. It keeps what crossed the wire, and works out its text only when asked. */
export class LogLine {
  /** The colour codes that earlier lines left in force. */
  openingStyle = '';
  /** True for the rest of a line whose start is in an earlier row. */
  isContinuation = false;
  /** True once its line ending has come. */
  isEnded = false;

  private content: Uint8Array | string;
  private unfinishedBytes = 0;
  private decoded: string | null = null;
  private colouredSpans: Span[] | null = null;
  private plainText: string | null = null;
  private foldedText: string | null = null;

  constructor(
    readonly id: number,
    readonly atMs: number,
    /** Since the line before it, in any direction. */
    readonly deltaMs: number,
    readonly dir: LogDirection,
    readonly peer: string | null,
    content: Uint8Array | string,
  ) {
    this.content = content;
  }

  /** Line ending included. A new array whenever the line grows. */
  get bytes(): Uint8Array {
    if (typeof this.content === 'string') this.content = encodeText(this.content);
    return this.content;
  }

  /** Escapes and control characters included. */
  private get source(): string {
    if (typeof this.content === 'string') return this.content;
    const wholeLength = this.content.length - this.unfinishedBytes;
    return (this.decoded ??= decodeText(this.content.subarray(0, wholeLength)));
  }

  get text(): string {
    return (this.plainText ??= (this.isFromDevice ? toPlainText : toVisibleText)(this.source));
  }

  /** The text in the device's colours. Null when it has none. */
  get spans(): Span[] | null {
    if (!this.isFromDevice) return null;
    const { source, openingStyle } = this;
    if (openingStyle === '' && !source.includes('\x1b')) return null;
    return (this.colouredSpans ??= toSpans(source, openingStyle));
  }

  /** Only a device's escapes are obeyed. In anything else they are drawn. */
  private get isFromDevice(): boolean {
    return this.dir === 'in' || this.dir === 'udp-out';
  }

  /** What a search looks through. */
  get searchText(): string {
    return (this.foldedText ??= this.text.toLowerCase());
  }

  get isIndexed(): boolean {
    return this.foldedText !== null;
  }

  /** Copies `more`. The last `unfinishedBytes` are half a character or escape, and stay out of the text. */
  append(more: Uint8Array, unfinishedBytes: number): void {
    const grown = new Uint8Array(this.bytes.length + more.length);
    grown.set(this.bytes);
    grown.set(more, this.bytes.length);
    this.content = grown;
    this.unfinishedBytes = Math.min(unfinishedBytes, grown.length);
    this.decoded = this.colouredSpans = this.plainText = this.foldedText = null;
  }
}
