import Sqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Cancel } from '../../support/cancel';
import { messageOf } from '../../support/result';

/**
 * Two writers would overwrite each other's documents, so a folder has one. SQLite's file lock is
 * the operating system's: it ends with the process, however that ends, and is never left stale.
 */
export function lockDataFolder(dataFolder: string): Cancel {
  try {
    mkdirSync(dataFolder, { recursive: true });
    const lock = new Sqlite(join(dataFolder, 'app.lock'), { timeout: 0 });
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return () => void lock.close();
  } catch (error) {
    const isTaken = (error as NodeJS.ErrnoException).code === 'SQLITE_BUSY';
    const problem = isTaken
      ? `Another "servo-terminal app" is using ${dataFolder}, or a bridge with --share is. Close it`
      : `Cannot keep data in ${dataFolder} (${messageOf(error)}). Make it a writable folder`;
    throw new Error(`${problem}, or name another folder with --data.`, { cause: error });
  }
}
