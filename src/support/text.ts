import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

export const encodeText = (text: string): Uint8Array => utf8fromStringLoose(text);

/** For whole messages. Bytes that are not UTF-8 become U+FFFD. */
export const decodeText = (bytes: Uint8Array): string => utf8toStringLoose(bytes);

export const encodeJson = (value: unknown): Uint8Array => encodeText(JSON.stringify(value));
