import { clamp, type Range } from '../../support/range';
import { PAGE_LENGTH } from '../../support/pagedList';
import type { Work } from '../../support/work';
import { EASINGS } from '../sequences/sequence';
import { easeOf, EASES, partOf, thousandths } from './ease';
import type { KeyList, Span } from './keyList';
import { KEY_TIME_RANGE_MS, type Key, type Sample } from './keyPage';

/** The usual four shape the way to a key. `smooth` takes the corner out of the key itself. */
export const KEY_EASINGS = ['smooth', ...EASINGS] as const;
export type KeyEasing = (typeof KEY_EASINGS)[number];

export const ALL_TIME: Span = { fromMs: 0, toMs: KEY_TIME_RANGE_MS.max };

export const momentOf = (atMs: number): Span => ({ fromMs: atMs, toMs: atMs });

/** With a key at that time, and the same curve. An empty lane gets `value`. */
export function pinned(keys: KeyList, atMs: number, value = 0): KeyList {
  const index = keys.indexFrom(atMs);
  const [last, next] = [keys.at(index - 1), keys.at(index)];
  if (next?.atMs === atMs) return keys;
  const key = { atMs, value: thousandths(keys.valueAt(atMs) ?? value), ease: EASES['ease-in-out'] };
  if (!last || !next || last.value === next.value) return keys.splice(index, 0, [key]);
  const share = (atMs - last.atMs) / (next.atMs - last.atMs);
  return keys.splice(index, 1, [
    { ...key, ease: partOf(next.ease, 0, share) },
    { ...next, ease: partOf(next.ease, share, 1) },
  ]);
}

/** Only the keys in the span. */
export const keysWithin = (keys: KeyList, { fromMs, toMs }: Span): KeyList =>
  keys
    .replaceSpan({ fromMs: toMs + 1, toMs: Infinity })
    .replaceSpan({ fromMs: 0, toMs: fromMs - 1 });

function* changeEach(
  keys: KeyList,
  [from, to]: [number, number],
  change: (key: Key, index: number) => Key,
): Work<KeyList> {
  let changed = keys;
  for (let start = from; start < to; start += PAGE_LENGTH) {
    const some = keys.slice(start, Math.min(to, start + PAGE_LENGTH));
    changed = changed.splice(
      start,
      some.length,
      some.map((key, offset) => change(key, start + offset)),
    );
    yield;
  }
  return changed;
}

/** How far the keys in the span can be moved in time before they meet others. */
export function roomAround(keys: KeyList, span: Span): Range {
  const [from, to] = keys.indexesIn(span);
  if (from === to) return { min: -Infinity, max: Infinity };
  return {
    min: (keys.at(from - 1)?.atMs ?? -1) + 1 - keys.at(from)!.atMs,
    max: (keys.at(to)?.atMs ?? KEY_TIME_RANGE_MS.max + 1) - 1 - keys.at(to - 1)!.atMs,
  };
}

/** The caller has seen that there is room. */
export const shiftKeys = (keys: KeyList, span: Span, byMs: number): Work<KeyList> =>
  changeEach(keys, byMs === 0 ? [0, 0] : keys.indexesIn(span), (key) => ({
    ...key,
    atMs: key.atMs + byMs,
  }));

/** Each stops at the end of the range. */
export const raiseKeys = (keys: KeyList, span: Span, by: number, range: Range): Work<KeyList> =>
  changeEach(keys, by === 0 ? [0, 0] : keys.indexesIn(span), (key) => ({
    ...key,
    value: clamp(thousandths(key.value + by), range),
  }));

const slopeOf = (from?: Sample, to?: Sample): number =>
  from && to ? (to.value - from.value) / (to.atMs - from.atMs) : 0;

/** The speed at which a move meets its neighbour with no corner. At a turn, both are at rest. */
const meetingSpeed = (slope: number, otherSlope: number): number =>
  slope * otherSlope > 0 ? (2 * otherSlope) / (slope + otherSlope) : 0;

export function easeKeys(keys: KeyList, span: Span, easing: KeyEasing): Work<KeyList> {
  const [from, to] = keys.indexesIn(span);
  if (easing !== 'smooth')
    return changeEach(keys, [from, to], (key) => ({ ...key, ease: EASES[easing] }));
  const slopeTo = (index: number): number => slopeOf(keys.at(index - 1), keys.at(index));
  return changeEach(keys, [from, from < to ? Math.min(to + 1, keys.length) : to], (key, index) => ({
    ...key,
    ease: easeOf(
      index > from ? meetingSpeed(slopeTo(index), slopeTo(index - 1)) : key.ease[0],
      index < to ? meetingSpeed(slopeTo(index), slopeTo(index + 1)) : key.ease[1],
    ),
  }));
}
