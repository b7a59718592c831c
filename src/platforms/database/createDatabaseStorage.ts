import DatabaseAdapterCompat from '@nozbe/watermelondb/adapters/compat';
import SQLiteAdapter, { type SQLiteQuery } from '@nozbe/watermelondb/adapters/sqlite';
import { buildQueryDescription, unsafeSqlQuery } from '@nozbe/watermelondb/QueryDescription';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { FORMAT_1, type DocumentChange, type Storage } from '../../ports/storage';
import { attempt, messageOf, ok } from '../../support/result';
import { joinRows, splitText } from './documentRows';
import { judgeFile, type FileFacts } from './judgeFile';
import { INSERT, migrations, schema, SELECT_FORMAT_1 } from './schema';

export interface DatabaseFile {
  /** WatermelonDB's name for it: an absolute path on Node, a bare name on Android. */
  dbName: string;
  /** How messages name it, as the start of a sentence. */
  label?: string;
  /** Null when it is absent. Finding out must neither change nor delete it. */
  inspect(): Promise<FileFacts | null>;
  /** A format 1 file is copied, and the copy is kept until the engine has read the new one back. */
  keepCopy(): Promise<void>;
  dropCopy(): Promise<void>;
  isWritable?(): boolean;
  /** For a process that only loads: it neither creates nor migrates the file. */
  readOnly?: boolean;
}

const isOfFormat1 = ({ key }: DocumentChange): boolean => key.startsWith(FORMAT_1);

const statementsFor = ({ key, json }: DocumentChange): SQLiteQuery[] => [
  ['delete from documents where key = ?', [key]],
  ...(json === null ? [] : splitText(json)).map((text, index, { length }): SQLiteQuery => [
    `${INSERT} values (?, ?, ?, ?, ?)`,
    [`${index}:${key}`, key, index, length, text],
  ]),
];

/**
 * This uses WatermelonDB's adapter and not its `Database`, whose writer queue waits on
 * `setTimeout`, which stops in the background, and whose cache would hold every document twice.
 */
export function createDatabaseStorage(file: DatabaseFile): Storage {
  const { dbName, label = 'The stored data', readOnly, isWritable = () => true } = file;
  /** Null until a load succeeds, so that refused data is never written to. */
  let adapter: DatabaseAdapterCompat | null = null;
  let wasWritable = true;

  const refusal = (problem: string): Error =>
    new Error(`${label} ${problem}. It has been left untouched.`);

  async function open(version = schema.version): Promise<DatabaseAdapterCompat> {
    logger.silence();
    wasWritable = isWritable();
    const layout = readOnly ? { schema: { ...schema, version } } : { schema, migrations };
    const sqlite = new SQLiteAdapter({ dbName, ...layout, jsi: false, onSetUpError() {} });
    await sqlite.initializingPromise;
    return new DatabaseAdapterCompat(sqlite);
  }

  return {
    async load() {
      const facts = await attempt(file.inspect());
      if (!facts.ok) throw refusal(`is damaged or unreadable (${facts.reason})`);
      const verdict = facts.value ? judgeFile(facts.value) : ok(0);
      if (!verdict.ok) throw refusal(verdict.reason);
      const version = verdict.value;
      if (version === 0 && readOnly) return [];
      const migrates = version === 1 && !readOnly;
      try {
        if (migrates) await file.keepCopy();
        const opened = adapter ?? (await open(version));
        const sql = version === 1 && readOnly ? SELECT_FORMAT_1 : 'select * from documents';
        const description = buildQueryDescription([unsafeSqlQuery(sql)]);
        const rows = await opened.unsafeQueryRaw({
          table: 'documents',
          description,
          associations: [],
        });
        if (migrates && rows.length === 0) await file.dropCopy();
        adapter = opened;
        return joinRows(rows);
      } catch (error) {
        const problem = migrates ? 'could not be brought up to date' : 'is damaged or unreadable';
        throw refusal(`${problem} (${messageOf(error)})`);
      }
    },

    async apply(changes) {
      if (!adapter) throw new Error(`${label} is not open, so nothing was saved.`);
      try {
        // SQLite keeps to reading a file that it could not write when it opened it.
        if (!wasWritable && isWritable()) adapter = await open();
        if (changes.some(isOfFormat1)) await file.dropCopy();
        await adapter.unsafeExecute({ sqls: changes.flatMap(statementsFor) });
      } catch (error) {
        // The driver's own error class loses its message on the way out of a worker thread.
        throw new Error(messageOf(error), { cause: error });
      }
    },
  };
}
