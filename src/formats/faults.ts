import * as v from 'valibot';
import { isWithin, outside, type Range } from '../support/range';
import { messageOf } from '../support/result';

/** Readers and writers throw what is wrong with a file, in words for the user. */
export function fail(reason: string): never {
  throw new Error(oneLine(reason));
}

export const failAt = (place: string, error: unknown): never => fail(place + messageOf(error));

export const within = (subject: string, value: number, range: Range): number =>
  isWithin(value, range) ? value : fail(outside(subject, value, range));

/** Text from a file or a user, made unable to end its line or steer a terminal. */
export const oneLine = (text: string): string =>
  // eslint-disable-next-line no-control-regex
  text.replace(/[\0-\x1f\x7f-\x9f\u2028\u2029]+/g, ' ').trim();

const SHOWN_LENGTH = 40;
const shorten = (text: string): string =>
  text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text;

export const quoteName = (name: string): string => `"${oneLine(shorten(name))}"`;

const plainMessage = ({ input, expected, received }: v.BaseIssue<unknown>): string =>
  input === undefined ? 'it is missing' : `expected ${expected}, found ${shorten(received)}`;

/** Runs a schema on parsed JSON that was found under `keys`, and names the path to a fault. */
export function checkJson<Schema extends v.GenericSchema>(
  schema: Schema,
  json: unknown,
  ...keys: unknown[]
): v.InferOutput<Schema> {
  const parsed = v.safeParse(schema, json, { abortEarly: true, message: plainMessage });
  if (parsed.success) return parsed.output;
  const [{ path = [], message }] = parsed.issues;
  const place = [...keys, ...path.map(({ key }) => key)]
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${shorten(String(key))}`))
    .join('');
  return fail(`${place.replace(/^\./, '')}: ${message}`);
}

/** A list that is too long to check without a pause: whoever reads it checks each item. */
export const longList = <Item>(maxLength: number, tooLong: string): v.GenericSchema<Item[]> =>
  v.pipe(v.custom<Item[]>(Array.isArray, 'it is not a list'), v.maxLength(maxLength, tooLong));
