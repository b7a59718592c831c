import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { quote } from '../../model/commands/parseCommand';
import { ok, refuse, type Result } from '../../support/result';

const SEPARATOR = /(?:[\s,:;]|\\x)+/;
const DIGITS = /^(?:0x)?([\da-f]+)$/i;

export const formatHex = (bytes: Uint8Array): string =>
  toHex(bytes)
    .toUpperCase()
    .replace(/..(?!$)/g, '$& ');

/** Reads `55 AA 1`, `55aa01`, `0x55, 0xAA` and `\x55\xAA`. */
export function parseHex(text: string): Result<Uint8Array> {
  let allDigits = '';
  for (const word of text.split(SEPARATOR)) {
    if (word === '') continue;
    const digits = DIGITS.exec(word)?.[1];
    if (digits === undefined) return refuse(`${quote(word)} is not hex, such as 55 AA 01`);
    if (digits.length > 1 && digits.length % 2 === 1) {
      return refuse(`${quote(word)} has an odd number of digits`);
    }
    allDigits += digits.padStart(2, '0');
  }
  return allDigits === '' ? refuse('type some hex, such as 55 AA 01') : ok(fromHex(allDigits));
}
