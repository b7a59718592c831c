import * as v from 'valibot';
import { isWithin, outside, type Range } from './range';
import { ok, refuse, type Result } from './result';

/** Runs a schema and keeps its first message. */
export function check<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): Result<v.InferOutput<Schema>> {
  const parsed = v.safeParse(schema, input, { abortEarly: true });
  return parsed.success ? ok(parsed.output) : refuse(parsed.issues[0].message);
}

export const readJson = <Value>(
  schema: v.GenericSchema<unknown, Value>,
  text: unknown,
): Result<Value> => check(v.pipe(v.string(), v.parseJson(), schema), text);

export function wholeNumber(subject: string, range: Range): v.GenericSchema<number> {
  return v.custom<number>(
    (input) => Number.isInteger(input) && isWithin(input as number, range),
    ({ input }) => {
      if (typeof input !== 'number' || Number.isNaN(input)) return `${subject} must be a number`;
      if (!Number.isInteger(input)) return `${subject} ${input} is not a whole number`;
      return outside(subject, input, range);
    },
  );
}

export function numberWithin(subject: string, range: Range): v.GenericSchema<number> {
  return v.pipe(
    v.number(`${subject} must be a number`),
    v.check(
      (input) => isWithin(input, range),
      ({ input }) => outside(subject, input, range),
    ),
  );
}

export function shortText(subject: string, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(`${subject} must be text`),
    v.maxLength(maxLength, `${subject} is longer than ${maxLength} characters`),
  );
}
