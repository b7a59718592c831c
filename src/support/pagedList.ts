import * as v from 'valibot';

/** Small enough that an interpreter unpacks and packs a page in a few milliseconds. */
export const PAGE_LENGTH = 256;

export interface Page {
  /** One for each item, which keeps it through every edit. They last as long as the process. */
  ids: readonly number[];
  /** The items as they are stored: a few long arrays, which give the garbage collector no work. */
  columns: object;
}

let lastId = 0;
export function newIds(count: number): number[] {
  const ids: number[] = [];
  while (ids.length < count) ids[ids.length] = ++lastId;
  return ids;
}

/** 0, then the total after each size. */
export function runningTotals(sizes: readonly number[]): number[] {
  let total = 0;
  return [0, ...sizes.map((size) => (total += size))];
}

/** Which span between running totals holds the value. One past either end belongs to that end. */
export function spanAt(totals: readonly number[], value: number): number {
  let low = 0;
  for (let high = totals.length - 2; low < high;) {
    const middle = Math.ceil((low + high) / 2);
    if ((totals[middle] as number) <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * An immutable list of any length. An edit shares every page that it does not touch, so it costs
 * about a page to make, to keep for Undo and to save.
 */
export abstract class PagedList<Item, ItemPage extends Page> {
  readonly pages: readonly ItemPage[];
  readonly length: number;
  /** The index of each page's first item. */
  readonly pageStarts: readonly number[];

  constructor(pages: readonly ItemPage[]) {
    this.pages = pages;
    this.pageStarts = runningTotals(pages.map(({ ids }) => ids.length));
    this.length = this.pageStarts[pages.length] as number;
  }

  protected abstract pack(items: readonly Item[], ids: readonly number[]): ItemPage;
  protected abstract unpack(page: ItemPage, offset: number): Item;
  protected abstract withPages(pages: readonly ItemPage[]): this;

  protected locate(index: number): { page?: ItemPage; pageIndex: number; offset: number } {
    const pageIndex = spanAt(this.pageStarts, index);
    const offset = index - (this.pageStarts[pageIndex] as number);
    return { page: this.pages[pageIndex], pageIndex, offset };
  }

  /** Undefined outside the list, below 0 too. */
  at(index: number): Item | undefined {
    const { page, offset } = this.locate(index);
    return page?.ids[offset] === undefined ? undefined : this.unpack(page, offset);
  }

  idAt(index: number): number | undefined {
    const { page, offset } = this.locate(index);
    return page?.ids[offset];
  }

  /** -1 when that item has gone. */
  indexOf(id: number | null): number {
    if (id === null) return -1;
    const pageIndex = this.pages.findIndex(({ ids }) => ids.includes(id));
    const page = this.pages[pageIndex];
    return page ? (this.pageStarts[pageIndex] as number) + page.ids.indexOf(id) : -1;
  }

  slice(from: number, to: number): Item[] {
    const length = Math.min(to, this.length) - from;
    return Array.from({ length }, (_, offset) => this.at(from + offset) as Item);
  }

  *[Symbol.iterator](): Generator<Item> {
    for (const page of this.pages) {
      for (let offset = 0; offset < page.ids.length; offset++) yield this.unpack(page, offset);
    }
  }

  /** Puts `added` in the place of `count` items. Give `addedIds` for items that are not new. */
  splice(
    index: number,
    count: number,
    added: readonly Item[] = [],
    addedIds = newIds(added.length),
  ): this {
    const first = this.locate(index);
    const last = this.locate(index + Math.max(0, count - 1));
    const idsBefore = first.page?.ids.slice(0, first.offset) ?? [];
    const idsAfter = last.page?.ids.slice(last.offset + Math.min(count, 1)) ?? [];
    const before = this.slice(index - idsBefore.length, index);
    const after = this.slice(index + count, index + count + idsAfter.length);
    return this.withPages([
      ...this.pages.slice(0, first.pageIndex),
      ...this.paginate(before.concat(added, after), idsBefore.concat(addedIds, idsAfter)),
      ...this.pages.slice(last.pageIndex + 1),
    ]);
  }

  /** The items from one index up to another, with their ids. */
  part(from: number, to = this.length): this {
    return this.withPages(
      this.pages.flatMap((page, pageIndex) => {
        const start = this.pageStarts[pageIndex] as number;
        const [first, end] = [Math.max(from, start), Math.min(to, start + page.ids.length)];
        if (end - first === page.ids.length) return [page];
        if (first >= end) return [];
        return [this.pack(this.slice(first, end), page.ids.slice(first - start, end - start))];
      }),
    );
  }

  /** As `splice`, for a list of any length. Its items keep their ids. */
  spliceList(index: number, count: number, added: this): this {
    // Pages of their own for a few items would leave the list in crumbs after many edits.
    if (added.length > PAGE_LENGTH) {
      return this.part(0, index)
        .concat(added)
        .concat(this.part(index + count));
    }
    const ids = added.pages.flatMap((page) => page.ids);
    return this.splice(index, count, [...added], ids);
  }

  /** The item keeps its id, so that whoever has selected it follows it. */
  replace(index: number, item: Item, toIndex = index): this {
    const ids = [this.idAt(index) as number];
    if (toIndex === index) return this.splice(index, 1, [item], ids);
    return this.splice(index, 1).splice(toIndex, 0, [item], ids);
  }

  /** A long list is built a page at a time, with other work in between. */
  append(added: readonly Item[]): this {
    const room = PAGE_LENGTH - (this.pages.at(-1)?.ids.length ?? 0);
    return added.length <= room
      ? this.splice(this.length, 0, added)
      : this.withPages([...this.pages, ...this.paginate(added, newIds(added.length))]);
  }

  /** The two must have no item in common. */
  concat(other: this): this {
    return this.withPages([...this.pages, ...other.pages]);
  }

  private paginate(items: readonly Item[], ids: readonly number[]): ItemPage[] {
    const pageLength = Math.ceil(items.length / Math.ceil(items.length / PAGE_LENGTH));
    const pages: ItemPage[] = [];
    for (let from = 0; from < items.length; from += pageLength) {
      const to = from + pageLength;
      pages.push(this.pack(items.slice(from, to), ids.slice(from, to)));
    }
    return pages;
  }
}

/** Takes a list as it is, or its pages' columns. `page` and `join` let a file be read in slices. */
export type PagedListSchema<List = unknown, ItemPage = unknown> = v.GenericSchema<unknown, List> & {
  page: v.GenericSchema<unknown, ItemPage>;
  join(pages: ItemPage[]): List;
};

export function pagedListOf<List, ItemPage>(
  page: v.GenericSchema<unknown, ItemPage>,
  join: (pages: ItemPage[]) => List,
): PagedListSchema<List, ItemPage> {
  const fromColumns = v.pipe(v.array(page), v.transform(join));
  const asItIs = v.custom<List>(() => true);
  return { ...v.lazy((input) => (input instanceof PagedList ? asItIs : fromColumns)), page, join };
}
