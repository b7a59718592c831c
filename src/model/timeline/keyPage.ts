import * as v from 'valibot';
import { isWithin } from '../../support/range';
import { newIds, PAGE_LENGTH, type Page } from '../../support/pagedList';
import { EASE_SPEEDS, type Ease } from './ease';

/** A day. */
export const KEY_TIME_RANGE_MS = { min: 0, max: 86_400_000 };

export interface Sample {
  /** Whole. */
  atMs: number;
  /** A joint's microseconds before trim and direction, or a mix's value. */
  value: number;
}

export interface Key extends Sample {
  /** Of the move that ends at this key. */
  ease: Ease;
}

const Column = v.custom<number[]>((input) => Array.isArray(input) && input.every(Number.isFinite));
const ColumnsSchema = v.object({
  atMs: Column,
  value: Column,
  startSpeed: Column,
  endSpeed: Column,
});
type Columns = v.InferOutput<typeof ColumnsSchema>;

export interface KeyPage extends Page {
  columns: Columns;
  /** Of its values. */
  min: number;
  max: number;
}

const pageOf = (columns: Columns, ids: readonly number[]): KeyPage => ({
  ids,
  columns,
  min: Math.min(...columns.value),
  max: Math.max(...columns.value),
});

export function packKeys(keys: readonly Key[], ids: readonly number[]): KeyPage {
  const columns = {
    atMs: keys.map((key) => key.atMs),
    value: keys.map((key) => key.value),
    startSpeed: keys.map((key) => key.ease[0]),
    endSpeed: keys.map((key) => key.ease[1]),
  };
  return pageOf(columns, ids);
}

export const unpackKey = ({ columns }: KeyPage, offset: number): Key => ({
  atMs: columns.atMs[offset]!,
  value: columns.value[offset]!,
  ease: [columns.startSpeed[offset]!, columns.endSpeed[offset]!],
});

export const mapValues = ({ columns, ids }: KeyPage, convert: (value: number) => number): KeyPage =>
  pageOf({ ...columns, value: columns.value.map(convert) }, ids);

function isIntact(input: unknown): boolean {
  if (!v.is(ColumnsSchema, input)) return false;
  const { atMs, value, startSpeed, endSpeed } = input;
  const isInTurn = (ms: number, offset: number): boolean =>
    Number.isInteger(ms) && ms > (atMs[offset - 1] ?? -1) && ms <= KEY_TIME_RANGE_MS.max;
  return (
    isWithin(atMs.length, { min: 1, max: PAGE_LENGTH }) &&
    [value, startSpeed, endSpeed].every(({ length }) => length === atMs.length) &&
    atMs.every(isInTurn) &&
    startSpeed.concat(endSpeed).every((speed) => isWithin(speed, EASE_SPEEDS))
  );
}

/** Reads a page's stored columns. It keeps that very object, by which a saved page is known. */
export const KeyPageSchema = v.pipe(
  v.custom<Columns>(isIntact, 'some keys are damaged or out of order'),
  v.transform((columns) => pageOf(columns, newIds(columns.atMs.length))),
);
