import { atom, type Atom } from 'jotai/vanilla';
import type * as v from 'valibot';
import type { Collection } from '../../../ports/storage';
import { check } from '../../../support/check';
import { DONE, type Result } from '../../../support/result';
import type { Atoms } from '../../atoms';
import type { Saver } from './saver';

/** A stored collection, held whole in memory so that nothing waits for the database. */
export interface Records<Item> {
  atom: Atom<readonly Item[]>;
  all(): readonly Item[];
  find(id: string): Item | undefined;
  /** Adds or replaces. The caller has validated the items. */
  put(...items: Item[]): void;
  remove(...items: Item[]): void;
  /** Adds what is already on disk. */
  load(documents: unknown[]): Result;
}

export interface RecordsShape<Item> {
  collection: Collection;
  schema: v.GenericSchema<unknown, Item[]>;
  idOf(item: Item): string;
  orderOf(item: Item): number;
}

export function createRecords<Item extends object>(
  { saver, atoms }: { saver: Saver; atoms: Atoms },
  { collection, schema, idOf, orderOf }: RecordsShape<Item>,
): Records<Item> {
  const byId = new Map<string, Item>();
  let sorted: readonly Item[] = [];
  const itemsAtom = atom(sorted);

  function publish(): void {
    sorted = [...byId.values()].sort((a, b) => orderOf(a) - orderOf(b));
    atoms.set(itemsAtom, sorted);
  }

  return {
    atom: itemsAtom,
    all: () => sorted,
    find: (id) => byId.get(id),
    put: (...items) =>
      saver.save(
        items.map((value) => ({ collection, id: idOf(value), value })),
        () => {
          for (const item of items) byId.set(idOf(item), item);
          publish();
        },
      ),
    remove: (...items) =>
      saver.save(
        items.map((item) => ({ collection, id: idOf(item), value: null })),
        () => {
          for (const item of items) byId.delete(idOf(item));
          publish();
        },
      ),
    load(documents) {
      const checked = check(schema, documents);
      if (!checked.ok) return checked;
      for (const item of checked.value) byId.set(idOf(item), item);
      publish();
      return DONE;
    },
  };
}
