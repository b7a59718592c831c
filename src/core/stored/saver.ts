import { atom, type Atom } from 'jotai/vanilla';
import type { Collection, Storage } from '../../ports/storage';
import { DONE, messageOf, refuse, type Result } from '../support/result';
import type { Store } from '../support/store';

export interface Saver {
  /** Why the last save failed. The changes stay in memory, and `flush` tries them again. */
  errorAtom: Atom<string | null>;
  /** Null deletes. Saves made in one tick reach the disk together or not at all. */
  save(collection: Collection, id: string, value: object | null): void;
  /** Resolves once every change so far is on disk. */
  flush(): Promise<Result>;
}

interface Unsaved {
  collection: Collection;
  id: string;
  value: object | null;
}

export function createSaver(storage: Storage, store: Store): Saver {
  const errorAtom = atom<string | null>(null);
  const unsaved = new Map<string, Unsaved>();
  let running: Promise<Result> = Promise.resolve(DONE);
  let next: Promise<Result> | null = null;

  async function writeUnsaved(): Promise<Result> {
    next = null;
    const batch = [...unsaved];
    if (batch.length === 0) return DONE;
    try {
      await storage.apply(
        batch.map(([, { collection, id, value }]) => ({
          collection,
          id,
          json: value && JSON.stringify(value),
        })),
      );
    } catch (error) {
      store.set(errorAtom, messageOf(error));
      return refuse(`Could not save: ${messageOf(error)}`);
    }
    for (const [key, change] of batch) if (unsaved.get(key) === change) unsaved.delete(key);
    store.set(errorAtom, null);
    return DONE;
  }

  function flush(): Promise<Result> {
    next ??= running = running.then(writeUnsaved);
    return next;
  }

  return {
    errorAtom,
    flush,
    save(collection, id, value) {
      unsaved.set(`${collection}/${id}`, { collection, id, value });
      void flush();
    },
  };
}
