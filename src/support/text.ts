import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

const encoder = new TextEncoder();

export const encodeText = (text: string): Uint8Array => encoder.encode(text);

/** For whole messages. Bytes that are not UTF-8 become U+FFFD. */
export const decodeText = (bytes: Uint8Array): string => utf8toStringLoose(bytes);

export const encodeJson = (value: unknown): Uint8Array => encodeText(JSON.stringify(value));
