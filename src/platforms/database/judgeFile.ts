import { ok, refuse, type Result } from '../../support/result';
import { migrations, schema } from './schema';

/** What plain SQLite says of the file. */
export interface FileFacts {
  /** `PRAGMA user_version` */
  version: number;
  /** The first row of `PRAGMA integrity_check` or `quick_check`. */
  integrity: string;
  /** Every table in `sqlite_master`. */
  tables: string[];
}

const SYSTEM_TABLE = /^(android_metadata$|sqlite_)/;

/**
 * The file's version, or 0 for an empty one. WatermelonDB silently resets any file that it cannot
 * migrate, so it gets only those it can.
 */
export function judgeFile({ version, integrity, tables }: FileFacts): Result<number> {
  if (version > schema.version) {
    return refuse('was written by a newer release, so update the app to open it');
  }
  if (integrity !== 'ok') return refuse('is damaged (it fails the integrity check)');
  if (version === 0 && tables.every((name) => SYSTEM_TABLE.test(name))) return ok(0);
  if (version < migrations.minVersion || migrations.maxVersion < schema.version) {
    return refuse(`has a layout (version ${version}) that this release cannot migrate`);
  }
  return ok(version);
}
