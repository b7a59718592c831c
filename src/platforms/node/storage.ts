import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { resolve, sep, toNamespacedPath } from 'node:path';
import { messageOf } from '../../support/messageOf';
import type { Storage } from '../../ports/storage';
import { createDatabaseStorage } from '../database/createDatabaseStorage';
import type { FileFacts } from '../database/judgeFile';

export const DATABASE_NAME = 'servo-terminal.db';

function inspect(path: string): FileFacts {
  if (!existsSync(path)) return { kind: 'absent' };
  let database: Sqlite.Database | undefined;
  try {
    // Not read-only: SQLite has to be able to roll back a save that a crash cut short.
    database = new Sqlite(path, { fileMustExist: true });
    const tables = database.prepare<[], string>(
      `select name from sqlite_master where type='table'`,
    );
    return {
      kind: 'readable',
      version: Number(database.pragma('user_version', { simple: true })),
      integrity: String(database.pragma('integrity_check(1)', { simple: true })),
      tables: tables.pluck().all(),
    };
  } catch (error) {
    return { kind: 'unreadable', message: messageOf(error) };
  } finally {
    database?.close();
  }
}

export function createNodeStorage(dataFolder: string, { createIfEmpty = true } = {}): Storage {
  const path = resolve(dataFolder, DATABASE_NAME);
  return createDatabaseStorage({
    // WatermelonDB takes only a leading slash as absolute, so Windows needs the //?/C:/ form.
    dbName: toNamespacedPath(path).replaceAll(sep, '/'),
    label: `The database ${path}`,
    inspect: async () => inspect(path),
    createIfEmpty,
  });
}

/**
 * For `bridge`, which runs on what `app` stored. It has nobody's edits to keep, and by never
 * writing it cannot overwrite those of an `app` on the same folder, nor hold a move up for the disk.
 */
export function createReadOnlyStorage(dataFolder: string): Storage {
  const { load } = createNodeStorage(dataFolder, { createIfEmpty: false });
  return { load, apply: async () => {} };
}
