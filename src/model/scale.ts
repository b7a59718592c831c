import type * as v from 'valibot';
import { outside, wholeNumber, type Range } from '../support/check';
import { toBoardValue, toPulseUs, type Unit } from './board';
import { PULSE_RANGE_US } from './pose';

/** How people see and type a position. Screens and messages convert in no other way. */
export interface Scale extends Omit<Unit, 'range'> {
  show(pulseUs: number): number;
  /** Gives microseconds. */
  read(shown: number): number;
  /** With the symbol. */
  label(pulseUs: number): string;
  range(rangeUs: Range): Range;
  /** For distances and speeds. */
  usPerUnit: number;
  /** Checks a number as it was typed. */
  schemaOf(subject: string): v.GenericSchema<number>;
  /** Such as "pulse 2600 is outside 500-2500". */
  outside(pulseUs: number, rangeUs: Range): string;
}

export function scaleOf({ range: values, ...words }: Unit): Scale {
  const show = (pulseUs: number): number => toBoardValue(pulseUs, values);
  const range = ({ min, max }: Range): Range => ({ min: show(min), max: show(max) });
  return {
    ...words,
    show,
    range,
    read: (shown) => toPulseUs(shown, values),
    label: (pulseUs) => `${show(pulseUs)} ${words.symbol}`,
    usPerUnit: (PULSE_RANGE_US.max - PULSE_RANGE_US.min) / (values.max - values.min),
    schemaOf: (subject) => wholeNumber(subject, values),
    outside: (pulseUs, rangeUs) => outside(words.noun, show(pulseUs), range(rangeUs)),
  };
}
