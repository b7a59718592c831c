import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import type { LogDirection, Span } from '../../model/terminal/log';
import { decodeRawText, encodeText } from '../../support/text';
import { toPlainText, toSpans, toVisibleText, UNFINISHED } from './ansi';
import type { WriteKind } from './trafficLog';

/** A phone decodes about this many in a millisecond. */
export const LINES_PER_STEP = 20;

/** One row of the log. It keeps what crossed the wire, and works out its text only when asked. */
export class LogLine {
  /** The colour codes that earlier lines left in force. */
  openingStyle = '';
  /** True for the rest of a line whose start is in an earlier row. */
  isContinuation = false;

  private wireBytes = '';
  private isOpen = false;
  private plainText: string | null = null;

  constructor(
    readonly id: number,
    readonly atMs: number,
    /** Since the line before it, in any direction. */
    readonly deltaMs: number,
    readonly dir: LogDirection,
    readonly kind: WriteKind,
    readonly peer: string | null = null,
    /** The text of a row that did not cross the serial wire. */
    private readonly note: string | null = null,
  ) {}

  /** Its bytes, line ending included, as one character each. */
  get raw(): string {
    return this.note === null ? this.wireBytes : latin1toString(encodeText(this.note));
  }

  get bytes(): Uint8Array {
    return latin1fromString(this.raw);
  }

  get remark(): string | null {
    return (this.dir === 'out' && this.kind.remark) || null;
  }

  get isEnded(): boolean {
    return this.wireBytes.endsWith('\n') || this.wireBytes.endsWith('\r');
  }

  get text(): string {
    return (this.plainText ??= (this.isFromDevice ? toPlainText : toVisibleText)(this.source));
  }

  /** The text in the device's colours. */
  get spans(): Span[] {
    const isColoured = this.isFromDevice && (this.openingStyle + this.raw).includes('\x1b');
    return isColoured ? toSpans(this.source, this.openingStyle) : [{ text: this.text }];
  }

  /** While more may join it, half a character or escape at its end stays out of the text. */
  fill(raw: string, isOpen: boolean): void {
    this.wireBytes = raw;
    this.isOpen = isOpen;
    this.plainText = null;
  }

  /** Escapes and control characters included. */
  private get source(): string {
    const whole = this.isOpen ? this.wireBytes.replace(UNFINISHED, '') : this.wireBytes;
    return this.note ?? decodeRawText(whole);
  }

  /** Only a device's escapes are obeyed. In anything else they are drawn. */
  private get isFromDevice(): boolean {
    return this.dir === 'in' || this.dir === 'udp-out';
  }
}
