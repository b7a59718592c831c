import type { Range } from '../../support/range';
import { PagedList, pagedListOf, spanAt } from '../../support/pagedList';
import { easedShare } from './ease';
import { KeyPageSchema, packKeys, unpackKey, type Key, type KeyPage, type Sample } from './keyPage';

/** Both ends belong to it. */
export interface Span {
  fromMs: number;
  toMs: number;
}

export function valueBetween(from: Sample, to: Key, atMs: number): number {
  const timeShare = (atMs - from.atMs) / (to.atMs - from.atMs);
  return from.value + (to.value - from.value) * easedShare(to.ease[0], to.ease[1], timeShare);
}

/** One lane's keys in the order of time, no two at once. A curve never passes its keys' values. */
export class KeyList extends PagedList<Key, KeyPage> {
  private readonly pageStartsMs = [...this.pages.map(({ columns }) => columns.atMs[0]!), Infinity];
  readonly endMs = this.pages.at(-1)?.columns.atMs.at(-1) ?? 0;
  readonly extent: Range = {
    min: Math.min(...this.pages.map(({ min }) => min)),
    max: Math.max(...this.pages.map(({ max }) => max)),
  };

  /** The caller has validated the keys. */
  static of(keys: readonly Key[]): KeyList {
    return new KeyList([]).append(keys);
  }

  protected pack = packKeys;
  protected unpack = unpackKey;
  protected withPages(pages: readonly KeyPage[]): this {
    return new KeyList(pages) as this;
  }

  /** The index of the first key at or after that time, or the length. */
  indexFrom(atMs: number): number {
    const pageIndex = spanAt(this.pageStartsMs, atMs);
    const times = this.pages[pageIndex]?.columns.atMs ?? [];
    let offset = spanAt(times, atMs);
    while (times[offset]! < atMs) offset++;
    return this.pageStarts[pageIndex]! + offset;
  }

  /** From the first key in the span to just past the last. */
  indexesIn({ fromMs, toMs }: Span): [from: number, to: number] {
    return [this.indexFrom(fromMs), this.indexFrom(Math.floor(toMs) + 1)];
  }

  /** It rests at its first key until then, and at its last from then on. Undefined with no keys. */
  valueAt(atMs: number): number | undefined {
    const index = this.indexFrom(atMs);
    const last = this.at(index - 1);
    const next = this.at(index);
    return last && next && next.atMs > atMs
      ? valueBetween(last, next, atMs)
      : (next ?? last)?.value;
  }

  /** Puts `keys`, which lie in the span, in the place of those that are there. */
  replaceSpan(span: Span, keys: readonly Key[] = []): this {
    const [from, to] = this.indexesIn(span);
    return from === to && keys.length === 0 ? this : this.splice(from, to - from, keys);
  }

  /** Each page is checked by itself as it is read. */
  arePagesInOrder(): boolean {
    return this.pages.every(({ columns }, at) => columns.atMs.at(-1)! < this.pageStartsMs[at + 1]!);
  }
}

export const NO_KEYS = KeyList.of([]);

export const KeyListSchema = pagedListOf(KeyPageSchema, (pages) => new KeyList(pages));
