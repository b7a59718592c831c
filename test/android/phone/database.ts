import NodeBridge from '@nozbe/watermelondb/adapters/sqlite/sqlite-node/DatabaseBridge';
import Sqlite from 'better-sqlite3';
import { copyFileSync, existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const OPENING_METHODS = ['initialize', 'setUpWithSchema', 'setUpWithMigrations'];
let phoneCount = 0;

/** WatermelonDB's Android bridge and the app's own check, both over a real SQLite file. */
export function scriptDatabase(folder: string) {
  const pathOf = (dbName: string) => join(folder, `${dbName}.db`);
  const phoneNumber = ++phoneCount;

  const callOf =
    (method: string) =>
    (tag, ...given) =>
      new Promise((resolve, reject) => {
        // Android's methods take one more argument than Node's.
        const args = OPENING_METHODS.includes(method)
          ? [pathOf(given[0]), ...given.slice(1, -1)]
          : given;
        const fail = (_code, _message, error) => reject(error);
        NodeBridge[method](`${phoneNumber}/${tag}`, ...args, resolve, fail);
      });
  const methods = [...OPENING_METHODS, 'unsafeQueryRaw', 'batch'];
  const bridge = Object.fromEntries(methods.map((method) => [method, callOf(method)]));

  const check = {
    keepCopy: async (dbName) => copyFileSync(pathOf(dbName), `${pathOf(dbName)}.format-1`),
    dropCopy: async (dbName) => rmSync(`${pathOf(dbName)}.format-1`, { force: true }),
    async inspect(dbName) {
      if (!existsSync(pathOf(dbName))) return null;
      const database = new Sqlite(pathOf(dbName), { readonly: true });
      const column = (sql) => database.prepare(sql).pluck().all();
      try {
        return {
          version: column('PRAGMA user_version')[0],
          integrity: column('PRAGMA quick_check(1)')[0],
          tables: column("SELECT name FROM sqlite_master WHERE type = 'table'"),
        };
      } finally {
        database.close();
      }
    },
  };

  return { databasePath: pathOf('servo-terminal'), bridge, check };
}
