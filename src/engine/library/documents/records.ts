import { atom, type Atom } from 'jotai/vanilla';
import * as v from 'valibot';
import type { Atoms } from '../../context';
import { ONLY, type Kind } from './kinds';
import type { Saver } from './saver';

/** The documents of one kind, held whole in memory so that nothing waits for the database. */
export interface Records<Item> {
  atom: Atom<readonly Item[]>;
  all(): readonly Item[];
  find(id: string): Item | undefined;
  /** Adds or replaces. The caller has validated the items. */
  put(...items: Item[]): void;
  remove(...items: Item[]): void;
}

type Identity = {
  id?: string;
  channel?: number;
  slot?: number;
  order?: number | null;
  createdAt?: number;
};
const idOf = ({ channel, slot, id }: Identity): string => String(channel ?? slot ?? id ?? ONLY);
const orderOf = ({ channel, slot, order, createdAt }: Identity) =>
  channel ?? slot ?? order ?? createdAt ?? 0;

export function createRecords<Item extends object>(
  saver: Saver,
  atoms: Atoms,
  { path, schema, together }: Kind<Item>,
): Records<Item> {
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

  function read(key: string, fields: unknown): Item {
    const item = v.parse(schema, fields, {
      abortEarly: true,
      message: 'a field is missing or wrong',
    });
    if (path + idOf(item) !== key) throw new Error('it is stored in the wrong place');
    if (together) v.parse(together, [...byId.values(), item]);
    byId.set(idOf(item), item);
    return item;
  }

  saver.readers.push({ path, read, onRead: publish });
  return {
    atom: itemsAtom,
    all: () => sorted,
    find: (id) => byId.get(id),
    put: (...items) => change(items, true),
    remove: (...items) => change(items, false),
  };
}
