import { atom, type Atom } from 'jotai/vanilla';
import { messageOf } from '../../../support/messageOf';
import type { Collection, Storage } from '../../../ports/storage';
import { PagedList } from '../../../support/pagedList';
import { DONE, refuse, type Result } from '../../../support/result';
import type { Atoms } from '../../atoms';

export interface Saver {
  /** Why the last save failed. The changes stay in memory, and `flush` tries them again. */
  errorAtom: Atom<string | null>;
  /** Null deletes. Saves made in one tick reach the disk together or not at all. */
  save(changes: Change[], adopt: () => void): void;
  /** All or nothing: `edit` runs once to learn what to write and, once that is on disk, for real. */
  saveFirst(edit: () => void): Promise<Result>;
  /** Resolves once every change so far is on disk. */
  flush(): Promise<Result>;
}

export interface DocumentKey {
  collection: Collection;
  id: string;
}

export interface Change extends DocumentKey {
  value: object | null;
}

export function createSaver(storage: Storage, atoms: Atoms): Saver {
  const errorAtom = atom<string | null>(null);
  const unsaved = new Map<string, Change>();
  let running: Promise<Result> = Promise.resolve(DONE);
  let rehearsed: Change[] | null = null;
  let next: Promise<Result> | null = null;

  async function write(changes: Change[]): Promise<Result> {
    try {
      await storage.apply(
        changes.map(({ value, ...key }) => ({
          ...key,
          json:
            value &&
            JSON.stringify(value, (_, part) => (part instanceof PagedList ? [...part] : part)),
        })),
      );
      return DONE;
    } catch (error) {
      return refuse(messageOf(error));
    }
  }

  async function writeUnsaved(): Promise<Result> {
    next = null;
    const batch = [...unsaved];
    if (batch.length === 0) return DONE;
    const written = await write(batch.map(([, change]) => change));
    if (!written.ok) {
      atoms.set(errorAtom, written.reason);
      return refuse(`Could not save: ${written.reason}`);
    }
    for (const [key, change] of batch) if (unsaved.get(key) === change) unsaved.delete(key);
    atoms.set(errorAtom, null);
    return DONE;
  }

  function flush(): Promise<Result> {
    next ??= running = running.then(writeUnsaved);
    return next;
  }

  return {
    errorAtom,
    flush,
    saveFirst: (edit) =>
      (running = running.then(async () => {
        const changes = (rehearsed = []);
        edit();
        rehearsed = null;
        const written = await write(changes);
        if (written.ok) edit();
        return written;
      })),
    save(changes, adopt) {
      if (rehearsed) return void rehearsed.push(...changes);
      adopt();
      for (const change of changes) unsaved.set(`${change.collection}/${change.id}`, change);
      void flush();
    },
  };
}
