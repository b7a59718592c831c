import * as v from 'valibot';
import { isWithin, outside, type Range } from '../support/check';
import { ok, refuse, type Result } from '../support/result';
import type { Work } from '../support/work';

/** What is wrong with a file, in words for the user. */
class FileFault extends Error {}

export function fail(reason: string): never {
  throw new FileFault(oneLine(reason));
}

export const orFail = <Value>(result: Result<Value>): Value =>
  result.ok ? result.value : fail(result.reason);

export const within = (subject: string, value: number, range: Range): number =>
  isWithin(value, range) ? value : fail(outside(subject, value, range));

/** Throws `error` again, with the place before its words if the file is at fault. */
export function failAt(place: string, error: unknown): never {
  if (error instanceof FileFault) fail(place + error.message);
  throw error;
}

export function* refusingFaults<Value>(work: Work<Value>): Work<Result<Value>> {
  try {
    return ok(yield* work);
  } catch (error) {
    if (error instanceof FileFault) return refuse(error.message);
    throw error;
  }
}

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
