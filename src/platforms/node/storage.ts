import Sqlite from 'better-sqlite3';
import { accessSync, constants, existsSync, lstatSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { resolve, sep, toNamespacedPath } from 'node:path';
import type { Storage } from '../../ports/storage';
import { createDatabaseStorage } from '../database/createDatabaseStorage';
import type { FileFacts } from '../database/judgeFile';

export const DATABASE_NAME = 'servo-terminal.db';

function inspect(path: string): FileFacts {
  // Not read-only: SQLite has to be able to roll back a save that a crash cut short.
  const database = new Sqlite(path, { fileMustExist: true });
  const column = (sql: string) => database.prepare<[], string>(sql).pluck().all();
  try {
    const tables = column("select name from sqlite_master where type = 'table'");
    // To SQLite, a file that was cut to nothing is a new one, and the limits in it never were.
    if (tables.length === 0)
      throw new Error('it is empty: restore it, or delete it to start afresh');
    return {
      version: Number(column('pragma user_version')),
      integrity: String(column('pragma integrity_check(1)')),
      tables,
    };
  } finally {
    database.close();
  }
}

export function createNodeStorage(dataFolder: string, { readOnly = false } = {}): Storage {
  const path = resolve(dataFolder, DATABASE_NAME);
  const copyPath = `${path}.format-1`;
  return createDatabaseStorage({
    // WatermelonDB takes only a leading slash as absolute, so Windows needs the //?/C:/ form.
    dbName: toNamespacedPath(path).replaceAll(sep, '/'),
    label: `The database ${path}`,
    inspect: async () => (lstatSync(path, { throwIfNoEntry: false }) ? inspect(path) : null),
    keepCopy: async () => writeFile(copyPath, await readFile(path), { flush: true }),
    dropCopy: () => rm(copyPath, { force: true }),
    isWritable() {
      try {
        accessSync(path, constants.W_OK);
        return true;
      } catch {
        return !existsSync(path);
      }
    },
    readOnly,
  });
}

/**
 * For `bridge`, which runs on what `app` stored. It has nobody's edits to keep, and by never
 * writing it cannot overwrite those of an `app` on the same folder, nor hold a move up for the disk.
 */
export function createReadOnlyStorage(dataFolder: string): Storage {
  const file = createNodeStorage(dataFolder, { readOnly: true });
  let texts: Map<string, string> | undefined;
  return {
    async load() {
      texts ??= new Map((await file.load()).map(({ key, json }) => [key, json]));
      return [...texts].map(([key, json]) => ({ key, json }));
    },
    apply: async (changes) =>
      changes.forEach(({ key, json }) =>
        json === null ? texts?.delete(key) : texts?.set(key, json),
      ),
  };
}
