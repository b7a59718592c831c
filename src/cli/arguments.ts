import { InvalidArgumentError } from 'commander';
import type { GenericSchema } from 'valibot';
import { check } from '../support/check';

/** A commander parser that holds a value to the rule that the screens use. */
export function parserFor<Value>(schema: GenericSchema<Value>): (input: unknown) => Value {
  return (input) => {
    const checked = check(schema, input);
    if (checked.ok) return checked.value;
    throw new InvalidArgumentError(
      `${checked.reason.replace(/^./, (first) => first.toUpperCase())}.`,
    );
  };
}

export function numberParserFor(schema: GenericSchema<number>): (text: string) => number {
  const parse = parserFor(schema);
  return (text) => parse(/^-?\d+(\.\d+)?$/.test(text) ? Number(text) : text);
}
