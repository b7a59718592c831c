import { atom, type Atom } from 'jotai/vanilla';
import * as v from 'valibot';
import { idOf } from '../../../model/robot';
import type { Atoms } from '../../context';
import { isOfKind, keyOf, placeOf, type Kind } from './kinds';
import type { Saver } from './saver';

/** What every kind of document is kept with. */
export interface Keeping {
  saver: Saver;
  atoms: Atoms;
  /** The id of the robot that is open. */
  openIdAtom: Atom<string>;
}

/** One owner's documents of one kind. */
interface Holding<Item> {
  all(): readonly Item[];
  find(id: string): Item | undefined;
  /** Adds or replaces. The caller has validated the items. */
  put(...items: Item[]): void;
  remove(...items: Item[]): void;
}

/** The device's or the open robot's, held whole in memory so that nothing waits for the database. */
export interface Records<Item> extends Holding<Item> {
  kind: Kind<Item>;
  atom: Atom<readonly Item[]>;
  /** By owner. */
  everyonesAtom: Atom<Record<string, readonly Item[] | undefined>>;
  of(robotId: string): Holding<Item>;
}

type Ordered = { channel?: number; slot?: number; order?: number | null; createdAt?: number };
const orderOf = ({ channel, slot, order, createdAt }: Ordered) =>
  channel ?? slot ?? order ?? createdAt ?? 0;

const NONE = [] as const;

export function createRecords<Item extends object>(
  { saver, atoms, openIdAtom }: Keeping,
  kind: Kind<Item>,
): Records<Item> {
  const byOwner: Record<string, Map<string, Item>> = {};
  const everyonesAtom = atom<Record<string, readonly Item[] | undefined>>({});
  const itemsOf = (owner: string) => (byOwner[owner] ??= new Map());

  function publish(owner: string): void {
    const sorted = [...itemsOf(owner).values()].sort((a, b) => orderOf(a) - orderOf(b));
    atoms.set(everyonesAtom, (others) => ({ ...others, [owner]: sorted }));
  }

  const change = (owner: string, items: Item[], keeps: boolean): void =>
    saver.save(
      items.map((item) => [keyOf(owner, kind, idOf(item)), keeps ? item : null]),
      () => {
        const byId = itemsOf(owner);
        items.forEach((item) => (keeps ? byId.set(idOf(item), item) : byId.delete(idOf(item))));
        publish(owner);
      },
    );

  function read(key: string, fields: unknown): Item {
    const { owner, id } = placeOf(key);
    const item = v.parse(kind.schema, fields, {
      abortEarly: true,
      message: 'a field is missing or wrong',
    });
    if (idOf(item) !== id) throw new Error('it is stored in the wrong place');
    if (kind.together) v.parse(kind.together, [...itemsOf(owner).values(), item]);
    itemsOf(owner).set(id, item);
    return item;
  }

  const heldBy = (owner: () => string): Holding<Item> => ({
    all: () => atoms.get(everyonesAtom)[owner()] ?? NONE,
    find: (id) => itemsOf(owner()).get(id),
    put: (...items) => change(owner(), items, true),
    remove: (...items) => change(owner(), items, false),
  });

  saver.readers.push({
    takes: (key) => isOfKind(key, kind),
    read,
    onRead: () => Object.keys(byOwner).forEach(publish),
  });
  return {
    ...heldBy(() => kind.owner ?? atoms.get(openIdAtom)),
    atom: atom((get) => get(everyonesAtom)[kind.owner ?? get(openIdAtom)] ?? NONE),
    kind,
    everyonesAtom,
    of: (robotId) => heldBy(() => robotId),
  };
}

/** Later than the newest, so that the order survives a clock that stands still or is set back. */
export const nextCreatedAt = (
  oldestFirst: readonly { createdAt: number }[],
  wallMs: number,
): number => Math.max(wallMs, (oldestFirst.at(-1)?.createdAt ?? 0) + 1);
