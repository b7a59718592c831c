import { toBase32crockford } from '@exodus/bytes/base32.js';
import * as v from 'valibot';
import { version } from '../../package.json';

/** A page and an engine work together only if they are of one release. */
export const RELEASE = version;

const CERTIFICATE_LETTERS = 10;
const SECRET_LETTERS = 6;

const lettersOf = (bytes: Uint8Array, count: number): string =>
  toBase32crockford(bytes).slice(0, count);

/**
 * A pairing code starts with the host's certificate, so that a computer can tell the host from an
 * impostor before it gives away the secret at the end.
 */
export const codeOf = (fingerprint: Uint8Array, secret: Uint8Array): string =>
  lettersOf(fingerprint, CERTIFICATE_LETTERS) + lettersOf(secret, SECRET_LETTERS);

export const isCodeOf = (fingerprint: Uint8Array, code: string): boolean =>
  code.startsWith(lettersOf(fingerprint, CERTIFICATE_LETTERS));

export const formatCode = (code: string): string => code.replace(/.{4}(?!$)/g, '$&-');

/** A code as people type it. It never has O, I or L. */
export const TypedCodeSchema = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.transform((text) => text.replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1')),
  v.length(CERTIFICATE_LETTERS + SECRET_LETTERS, 'a pairing code has four groups of four'),
);

const NameSchema = v.pipe(v.string(), v.maxLength(256));

/** A computer's first message. It has the code when it pairs, and its key ever after. */
export const HelloSchema = v.object({
  release: NameSchema,
  computer: NameSchema,
  code: v.optional(v.string()),
  key: v.optional(v.string()),
  /** It shows a page, on which someone can press Stop. */
  isScreen: v.boolean(),
});
export type Hello = v.InferOutput<typeof HelloSchema>;

export const WelcomeSchema = v.union([
  v.object({ key: v.string() }),
  v.object({ refusal: v.picklist(['unpaired', 'code', 'guesses', 'release', 'storage']) }),
]);
export type Welcome = v.InferOutput<typeof WelcomeSchema>;

/** Every device hears this question on the same port, whichever its own is. */
export const FIND = { port: 6599, question: 'FIND' };

export const FoundSchema = v.object({
  /** Tells one device with two addresses from two devices. */
  id: v.string(),
  robot: v.string(),
  /** Given if it listens on that address alone. */
  host: v.optional(v.pipe(v.string(), v.ipv4())),
  port: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65535)),
  servesUdp: v.boolean(),
  shares: v.boolean(),
});
export type Found = v.InferOutput<typeof FoundSchema>;
