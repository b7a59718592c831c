import * as v from 'valibot';
import { ok, refuse, type Refusal, type Result } from '../../support/result';

export const refuseAt = (place: string, { reason }: Refusal): Refusal =>
  refuse(`${place}: ${reason}`);

const SHOWN_LENGTH = 40;
const shorten = (text: string): string =>
  text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text;

/** A name from a file, made safe to print on one line. */
export const quoteName = (name: string): string => JSON.stringify(shorten(name));

function pathOf({ path }: v.BaseIssue<unknown>): string {
  return (path ?? [])
    .map(({ key }) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .replace(/^\./, '');
}

const plainMessage = ({ input, expected, received }: v.BaseIssue<unknown>): string =>
  input === undefined ? 'it is missing' : `expected ${expected}, found ${shorten(received)}`;

/** Runs a schema on parsed JSON, and names the path to the first fault. */
export function checkJson<Schema extends v.GenericSchema>(
  schema: Schema,
  json: unknown,
): Result<v.InferOutput<Schema>> {
  const parsed = v.safeParse(schema, json, { abortEarly: true, message: plainMessage });
  if (parsed.success) return ok(parsed.output);
  const [issue] = parsed.issues;
  return refuseAt(pathOf(issue), refuse(issue.message));
}
