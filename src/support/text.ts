import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

const NOT_ASCII = /[\x80-\xff]/;
const encoder = new TextEncoder();

export const encodeText = (text: string): Uint8Array => encoder.encode(text);

/** For whole messages. Bytes that are not UTF-8 become U+FFFD. */
export const decodeText = (bytes: Uint8Array): string => utf8toStringLoose(bytes);

/** The same, for bytes that are held as one character each. */
export const decodeRawText = (raw: string): string =>
  NOT_ASCII.test(raw) ? decodeText(latin1fromString(raw)) : raw;

export const encodeJson = (value: unknown): Uint8Array => encodeText(JSON.stringify(value));
