const ESC = 0x1b;
const BRACKET = 0x5b;
const COLOUR_FINAL = 0x6d;
const MAX_ESCAPE_BYTES = 64;
const MAX_STYLES = 8;
const RESET = /^0*(;|$)/;
const COLOUR_PARAMETERS = /^[\d;]*$/;

/** Follows a byte stream just far enough to know where it can be cut, and which colours are in force. */
export class StreamScanner {
  /** The bytes so far of a character or an escape that is not yet whole. */
  unfinishedBytes = 0;
  /** Escapes that restore the present colours. */
  style = '';

  private state: 'text' | 'character' | 'escape' | 'sequence' = 'text';
  private characterBytes = 0;
  private parameters = '';
  private styles: string[] = [];

  get isMidCharacter(): boolean {
    return this.state === 'character';
  }

  scan(byte: number): void {
    if (this.state !== 'text' && this.continueWith(byte)) return;
    if (byte === ESC) {
      this.state = 'escape';
    } else if (byte >= 0xc2 && byte <= 0xf4) {
      this.state = 'character';
      this.characterBytes = byte < 0xe0 ? 2 : byte < 0xf0 ? 3 : 4;
    } else {
      return;
    }
    this.unfinishedBytes = 1;
  }

  finish(): void {
    this.state = 'text';
    this.unfinishedBytes = 0;
    this.parameters = '';
  }

  /** False when `byte` is no part of what was under way. */
  private continueWith(byte: number): boolean {
    this.unfinishedBytes++;
    if (this.state === 'character') {
      const isContinuation = (byte & 0xc0) === 0x80;
      if (!isContinuation || this.unfinishedBytes === this.characterBytes) this.finish();
      return isContinuation;
    }
    if (this.state === 'escape' && byte === BRACKET) {
      this.state = 'sequence';
      return true;
    }
    if (this.state === 'sequence') {
      if (byte >= 0x20 && byte < 0x40 && this.unfinishedBytes < MAX_ESCAPE_BYTES) {
        this.parameters += String.fromCharCode(byte);
        return true;
      }
      if (byte === COLOUR_FINAL) this.applyStyle(this.parameters);
    }
    this.finish();
    return false;
  }

  private applyStyle(parameters: string): void {
    if (!COLOUR_PARAMETERS.test(parameters)) return;
    const escape = `\x1b[${parameters}m`;
    const earlier = RESET.test(parameters) ? [] : this.styles.filter((other) => other !== escape);
    this.styles = Number(parameters) === 0 ? [] : [...earlier.slice(1 - MAX_STYLES), escape];
    this.style = this.styles.join('');
  }
}
