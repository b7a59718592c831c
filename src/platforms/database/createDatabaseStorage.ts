import DatabaseAdapterCompat from '@nozbe/watermelondb/adapters/compat';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { buildQueryDescription } from '@nozbe/watermelondb/QueryDescription';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { messageOf } from '../../support/messageOf';
import { COLLECTIONS, type Storage, type StoredDocument } from '../../ports/storage';
import { joinDocuments, rowId, splitDocument, type Row } from './documentRows';
import { judgeFile, type FileFacts } from './judgeFile';
import { migrations, schema } from './schema';

export interface DatabaseFile {
  /** WatermelonDB's name for it: an absolute path on Node, a bare name on Android. */
  dbName: string;
  /** How messages name it, as the start of a sentence. */
  label?: string;
  /** Runs before WatermelonDB opens the file. */
  inspect(): Promise<FileFacts>;
  /** An empty or absent file stays so, for a process that only reads. */
  createIfEmpty?: boolean;
}

/**
 * This uses WatermelonDB's adapter and not its `Database`, whose writer queue waits on
 * `setTimeout`, which stops in the background, and whose cache would hold every document twice.
 */
export function createDatabaseStorage(file: DatabaseFile): Storage {
  const { dbName, label = 'The stored data', createIfEmpty = true } = file;
  let adapter: DatabaseAdapterCompat | null = null;
  /** By `collection/id`. Null until a load succeeds, so that refused data is never written to. */
  let partCounts: Map<string, number> | null = null;

  const refusal = (problem: string): Error =>
    new Error(`${label} ${problem}. It has been left untouched.`);

  async function open(): Promise<DatabaseAdapterCompat> {
    logger.silence();
    const sqlite = new SQLiteAdapter({ dbName, schema, migrations, jsi: false });
    await sqlite.initializingPromise;
    return new DatabaseAdapterCompat(sqlite);
  }

  async function readAll(from: DatabaseAdapterCompat): Promise<StoredDocument[]> {
    const documents: StoredDocument[] = [];
    const counts = new Map<string, number>();
    for (const collection of COLLECTIONS) {
      const query = { table: collection, description: buildQueryDescription([]), associations: [] };
      const rows: Row[] = await from.unsafeQueryRaw(query);
      for (const { id, json, partCount } of joinDocuments(rows)) {
        documents.push({ collection, id, json });
        counts.set(`${collection}/${id}`, partCount);
      }
    }
    partCounts = counts;
    return documents;
  }

  return {
    async load() {
      partCounts = null;
      if (!adapter) {
        const verdict = judgeFile(await file.inspect());
        if (verdict.kind === 'refused') throw refusal(verdict.problem);
        if (verdict.kind === 'empty' && !createIfEmpty) return [];
      }
      try {
        adapter ??= await open();
        return await readAll(adapter);
      } catch (error) {
        throw refusal(`is damaged or unreadable (${messageOf(error)})`);
      }
    },

    async apply(changes) {
      const stored = partCounts;
      if (!adapter || !stored) throw new Error(`${label} is not open, so nothing was saved.`);
      const changed = new Map<string, number>();
      const operations: BatchOperation[] = [];
      for (const { collection, id, json } of changes) {
        const key = `${collection}/${id}`;
        const oldCount = changed.get(key) ?? stored.get(key) ?? 0;
        for (let index = 0; index < oldCount; index++) {
          operations.push(['destroyPermanently', collection, rowId(id, index)]);
        }
        const rows = json === null ? [] : splitDocument(id, json);
        for (const row of rows) {
          operations.push(['create', collection, { ...row, _status: 'created', _changed: '' }]);
        }
        changed.set(key, rows.length);
      }
      await adapter.batch(operations).catch((error: unknown) => {
        // The driver's own error class loses its message on the way out of a worker thread.
        throw new Error(messageOf(error));
      });
      changed.forEach((count, key) => stored.set(key, count));
    },
  };
}
