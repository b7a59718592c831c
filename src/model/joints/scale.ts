import type * as v from 'valibot';
import { numberWithin, wholeNumber } from '../../support/check';
import { outside, type Range } from '../../support/range';
import { pulseAtDegrees, type AngleScale } from './angle';
import { toBoardValue, toPulseUs, type Unit } from '../boards/board';
import { fromWireUs, toWireUs, type Joint } from './joint';
import { PULSE_RANGE_US, PULSE_SPAN_US, roundUs } from '../poses/pose';

/** What a robot's positions are shown in. `board` is microseconds, or a bus servo's steps. */
export const SHOWN_UNITS = ['board', 'degrees', 'percent'] as const;
export type ShownUnit = (typeof SHOWN_UNITS)[number];

interface Measure {
  symbol: string;
  name: string;
  /** What such a value is called. */
  noun: string;
  /** A slider's usual step, and the least that is shown. */
  step: number;
  fineStep: number;
  /** The finest drag's, which passes over none of the board's own steps. */
  dragStep: number;
  /** What one more on the screen adds to the pulse. It can be negative. */
  slopeUs: number;
  show(pulseUs: number): number;
  /** Gives microseconds. */
  read(shown: number): number;
}

/** How people see and type a position. Screens and messages convert in no other way. */
export interface Scale extends Measure {
  /** With the symbol. */
  label(pulseUs: number): string;
  /** The same, for a number that is already in this unit. */
  withSymbol(shown: number | string): string;
  range(rangeUs: Range): Range;
  /** For distances and speeds. */
  usPerUnit: number;
  /** Checks a number as it was typed. */
  schemaOf(subject: string): v.GenericSchema<number>;
  /** Such as "pulse 2600 is outside 500-2500". */
  outside(pulseUs: number, rangeUs: Range): string;
}

export function mapRange({ min, max }: Range, convert: (value: number) => number): Range {
  const ends = [convert(min), convert(max)];
  return { min: Math.min(...ends), max: Math.max(...ends) };
}

function scaleBy(measure: Measure): Scale {
  const { show, symbol, noun, slopeUs, fineStep } = measure;
  const range = (rangeUs: Range): Range => mapRange(rangeUs, show);
  const withSymbol = (shown: number | string): string =>
    symbol.length > 1 ? `${shown} ${symbol}` : shown + symbol;
  return {
    ...measure,
    range,
    withSymbol,
    label: (pulseUs) => withSymbol(show(pulseUs)),
    usPerUnit: Math.abs(slopeUs),
    schemaOf: (subject) =>
      (fineStep < 1 ? numberWithin : wholeNumber)(subject, range(PULSE_RANGE_US)),
    outside: (pulseUs, rangeUs) => outside(noun, show(pulseUs), range(rangeUs)),
  };
}

/** The value in `#1P1500`. */
export const scaleOf = ({ range: values, symbol, name, noun }: Unit): Scale =>
  scaleBy({
    symbol,
    name,
    noun,
    step: 10,
    fineStep: 1,
    dragStep: 1,
    slopeUs: PULSE_SPAN_US / (values.max - values.min),
    show: (pulseUs) => toBoardValue(pulseUs, values),
    read: (shown) => toPulseUs(shown, values),
  });

const DEGREES = { symbol: '°', name: 'degrees', noun: 'angle' };
const PERCENT = { symbol: '%', name: 'percent', noun: 'position' };

function inTenths(words: typeof DEGREES, zeroUs: number, slopeUs: number, board: Scale): Measure {
  return {
    ...words,
    slopeUs,
    step: 1,
    fineStep: 0.1,
    dragStep: board.usPerUnit / Math.abs(2 * slopeUs),
    show(pulseUs) {
      const exact = (pulseUs - zeroUs) / slopeUs;
      // A whole number that was typed stays whole on the nearest of the board's steps.
      const isWhole = Math.abs((exact - Math.round(exact)) * slopeUs) < 0.55 * board.usPerUnit;
      return (isWhole ? Math.round(exact) : Math.round(10 * exact) / 10) || 0;
    },
    read: (shown) => roundUs(zeroUs + shown * slopeUs),
  };
}

interface Travel {
  angles: AngleScale;
  rangeUs: Range;
  homeUs: number;
  isWheel: boolean;
}

function measureOf(unit: ShownUnit, board: Scale, travel: Travel): Measure {
  const { angles, homeUs, rangeUs } = travel;
  if (unit === 'board') return board;
  // A wheel has no angle, and turns either way from its neutral.
  if (travel.isWheel) {
    const fullUs = Math.max(1, homeUs - rangeUs.min, rangeUs.max - homeUs);
    return inTenths({ ...PERCENT, noun: 'speed' }, homeUs, fullUs / 100, board);
  }
  if (unit === 'percent') {
    return inTenths(PERCENT, rangeUs.min, Math.max(1, rangeUs.max - rangeUs.min) / 100, board);
  }
  const zeroUs = pulseAtDegrees(angles, 0);
  return inTenths(DEGREES, zeroUs, pulseAtDegrees(angles, 1) - zeroUs, board);
}

/** For a joint's stored positions. What is shown for its home or a limit reads as exactly that. */
export function ownScaleOf(unit: ShownUnit, board: Scale, travel: Travel): Scale {
  const measure = measureOf(unit, board, travel);
  const { homeUs, rangeUs } = travel;
  const [home, atMin, atMax] = [homeUs, rangeUs.min, rangeUs.max].map(measure.show);
  return scaleBy({
    ...measure,
    read(shown) {
      if (shown === home) return homeUs;
      if (shown === atMin) return rangeUs.min;
      return shown === atMax ? rangeUs.max : measure.read(shown);
    },
  });
}

/** Shows the same numbers for the joint's pulses on the wire. */
export const wireScaleOf = (own: Scale, joint: Joint): Scale =>
  scaleBy({
    ...own,
    slopeUs: joint.reversed ? -own.slopeUs : own.slopeUs,
    show: (pulseUs) => own.show(fromWireUs(joint, pulseUs)),
    read: (shown) => toWireUs(joint, own.read(shown)),
  });
