import { atom, type Atom } from 'jotai/vanilla';
import * as v from 'valibot';
import type { Atoms } from '../../atoms';
import type { Kind } from './kinds';
import type { Reader, Saver } from './saver';

/** The documents of one kind, held whole in memory so that nothing waits for the database. */
export interface Records<Item> {
  kind: Kind<Item>;
  atom: Atom<readonly Item[]>;
  all(): readonly Item[];
  find(id: string): Item | undefined;
  /** Adds or replaces. The caller has validated the items. */
  put(...items: Item[]): void;
  remove(...items: Item[]): void;
  readerOf(id: string): Reader;
  /** Makes known what its readers have read. */
  publish(): void;
}

export function createRecords<Item extends object>(
  saver: Saver,
  atoms: Atoms,
  kind: Kind<Item>,
): Records<Item> {
  const { path, schema, together, idOf, orderOf } = kind;
  const byId = new Map<string, Item>();
  let sorted: readonly Item[] = [];
  const itemsAtom = atom(sorted);

  function publish(): void {
    sorted = [...byId.values()].sort((a, b) => orderOf(a) - orderOf(b));
    atoms.set(itemsAtom, sorted);
  }

  const change = (items: Item[], keeps: boolean): void =>
    saver.save(
      items.map((item) => [path + idOf(item), keeps ? item : null]),
      () => {
        items.forEach((item) => (keeps ? byId.set(idOf(item), item) : byId.delete(idOf(item))));
        publish();
      },
    );

  return {
    kind,
    publish,
    atom: itemsAtom,
    all: () => sorted,
    find: (id) => byId.get(id),
    put: (...items) => change(items, true),
    remove: (...items) => change(items, false),
    readerOf: (id) => (fields) => {
      const item = v.parse(schema, fields, { abortEarly: true });
      if (idOf(item) !== id) throw new Error('it is stored in the wrong place');
      if (together) v.parse(together, [...byId.values(), item]);
      byId.set(id, item);
      return item;
    },
  };
}
