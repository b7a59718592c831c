import { atom, type Atom } from 'jotai/vanilla';
import { v4 as uuid } from 'uuid';
import type { DocumentChange, Storage, StoredDocument } from '../../../ports/storage';
import { attempt, DONE, messageOf, refuse, type Result } from '../../../support/result';
import { takeTurns } from '../../../support/turns';
import type { Atoms } from '../../context';
import { createCodec, headKeyOf, keepUnknown } from './codec';

/** Pages go to the disk about this many characters at a time, so that moves get their turn. */
const BATCH_LENGTH = 64_000;

/** A null value deletes. */
type Change = [key: string, value: object | null];

/** The documents on disk, and the changes on their way there. */
export interface Saver {
  /** Why the last save failed. The changes stay in memory, and `flush` tries them again. */
  errorAtom: Atom<string | null>;
  /** A change to one of these first moves what is there to a key under `set-aside/`. */
  unreadableAtom: Atom<Unreadable[]>;
  /** A document that has no reader is left alone. */
  readers: Reader[];
  open(documents: StoredDocument[]): void;
  /** Calls `adopt` to put the changes in memory. Those of one tick reach the disk together. */
  save(changes: Change[], adopt?: () => void): void;
  /**
   * All or nothing: `edit` runs once to learn what to write and, once that is on disk, for real.
   * `isWanted` can call it off until the last write.
   */
  saveFirst(edit: () => void, isWanted?: () => boolean): Promise<Result>;
  /** They go from the disk with the next change. Nothing may use them any more. */
  discard(keys: string[]): void;
  /** Resolves once every change so far is on disk. */
  flush(): Promise<Result>;
}

export type Unreadable = StoredDocument & { reason: string };

interface Reader {
  takes(key: string): boolean;
  /** Throws for a damaged document, and gives what it understood of any other. */
  read(key: string, fields: unknown): object;
  onRead(): void;
}

interface OnDisk {
  json?: string;
  pageKeys: Set<string>;
  /** As it was found, and as it was understood. */
  head?: unknown;
  known?: object;
  /** The texts, by key, of a document that could not be read. */
  unreadable?: Map<string, string>;
}

export function createSaver(storage: Storage, atoms: Atoms): Saver {
  const errorAtom = atom<string | null>(null);
  const unreadableAtom = atom<Unreadable[]>([]);
  const readers: Reader[] = [];
  const onDisk = new Map<string, OnDisk>();
  const unsaved = new Map<string, object | null>();
  let codec = createCodec();
  /** Pages that a crash left without their document. */
  let leftovers: string[] = [];
  let rehearsed: Change[] | null = null;
  const inTurn = takeTurns();
  let next: Promise<Result> | null = null;

  function open(key: string, texts: Map<string, string>): void {
    const reader = readers.find(({ takes }) => takes(key));
    if (!reader) return;
    const found: OnDisk = { json: texts.get(key), pageKeys: new Set() };
    onDisk.set(key, found);
    try {
      if (found.json !== undefined) {
        const { head, whole, pageKeys } = codec.decode(key, texts);
        Object.assign(found, { known: reader.read(key, whole), head, pageKeys });
      }
      leftovers.push(...[...texts.keys()].filter((one) => one !== key && !found.pageKeys.has(one)));
    } catch (error) {
      found.unreadable = texts;
      const reason = error instanceof SyntaxError ? 'its text is damaged' : messageOf(error);
      atoms.set(unreadableAtom, (others) => [...others, { key, reason, json: found.json ?? '' }]);
    }
  }

  /** New pages count for nothing until a document names them, so only the last batch is atomic. */
  async function write(changes: Iterable<Change>, beforeLast?: () => void): Promise<void> {
    const last: DocumentChange[] = leftovers.map((key) => ({ key, json: null }));
    const written = new Map<string, OnDisk>();
    let batch: DocumentChange[] = [];
    let batchLength = 0;
    for (const [key, value] of changes) {
      const { head, known, unreadable, ...old } = onDisk.get(key) ?? {
        pageKeys: new Set<string>(),
      };
      const { json, pages = new Map() } = value
        ? codec.encode(key, keepUnknown(head, known, value))
        : {};
      if (json === old.json) continue;
      for (const [pageKey, columns] of pages) {
        if (old.pageKeys.has(pageKey)) continue;
        if (batchLength > BATCH_LENGTH) {
          await storage.apply(batch);
          [batch, batchLength] = [[], 0];
        }
        const text = JSON.stringify(columns);
        batch.push({ key: pageKey, json: text });
        batchLength += text.length;
      }
      const aside = unreadable && `set-aside/${uuid()}/`;
      unreadable?.forEach((text, at) =>
        last.push({ key: aside + at, json: text }, { key: at, json: null }),
      );
      old.pageKeys.forEach((at) => pages.has(at) || last.push({ key: at, json: null }));
      last.push({ key, json: json ?? null });
      written.set(key, { json, head, known, pageKeys: new Set(pages.keys()) });
    }
    beforeLast?.();
    if (written.size > 0) await storage.apply([...batch, ...last]);
    written.forEach((now, key) => onDisk.set(key, now));
    if (written.size > 0) leftovers = [];
  }

  async function writeUnsaved(): Promise<Result> {
    next = null;
    const changes = [...unsaved];
    const written = await attempt(write(changes));
    atoms.set(errorAtom, written.ok ? null : written.reason);
    if (!written.ok) return refuse(`Could not save: ${written.reason}`);
    for (const [key, value] of changes) if (unsaved.get(key) === value) unsaved.delete(key);
    return DONE;
  }

  const flush = (): Promise<Result> => (next ??= inTurn(writeUnsaved));

  return {
    errorAtom,
    unreadableAtom,
    flush,
    readers,
    discard: (keys) => void (leftovers = leftovers.concat(keys)),
    open(documents) {
      codec = createCodec(documents.map(({ key }) => key));
      const textsByHead = new Map(documents.map(({ key }) => [headKeyOf(key), new Map()]));
      for (const { key, json } of documents) textsByHead.get(headKeyOf(key))?.set(key, json);
      textsByHead.forEach((texts, key) => open(key, texts));
      for (const { onRead } of readers) onRead();
    },
    save(changes, adopt) {
      if (rehearsed) return void rehearsed.push(...changes);
      for (const [key, value] of changes) unsaved.set(key, value);
      adopt?.();
      const left = atoms.get(unreadableAtom).filter(({ key }) => !unsaved.has(key));
      if (left.length < atoms.get(unreadableAtom).length) atoms.set(unreadableAtom, left);
      void flush();
    },
    saveFirst(edit, isWanted = () => true) {
      function checkWanted(): void {
        if (!isWanted()) throw new Error('it was called off');
      }
      async function rehearseAndWrite(): Promise<void> {
        checkWanted();
        const changes = (rehearsed = []);
        try {
          edit();
        } finally {
          rehearsed = null;
        }
        await write(new Map(changes), checkWanted);
        edit();
      }
      return inTurn(() => attempt(rehearseAndWrite()));
    },
  };
}
