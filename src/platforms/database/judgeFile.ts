import { migrations, schema } from './schema';

/** What plain SQLite says of the file. Finding out must neither change nor delete it. */
export type FileFacts =
  | { kind: 'absent' }
  | { kind: 'unreadable'; message: string }
  | {
      kind: 'readable';
      /** `PRAGMA user_version` */
      version: number;
      /** The first row of `PRAGMA integrity_check` or `quick_check`. */
      integrity: string;
      /** Every table in `sqlite_master`. */
      tables: string[];
    };

export type Verdict = { kind: 'empty' } | { kind: 'usable' } | { kind: 'refused'; problem: string };

const SYSTEM_TABLE = /^(android_metadata$|sqlite_)/;

const refused = (problem: string): Verdict => ({ kind: 'refused', problem });

/** WatermelonDB silently resets any file that it cannot migrate, so it gets only those it can. */
export function judgeFile(facts: FileFacts): Verdict {
  if (facts.kind === 'absent') return { kind: 'empty' };
  if (facts.kind === 'unreadable') return refused(`is damaged or unreadable (${facts.message})`);

  const { version, integrity, tables } = facts;
  if (version > schema.version) {
    return refused('was written by a newer release, so update the app to open it');
  }
  if (integrity !== 'ok') return refused('is damaged (it fails the integrity check)');
  if (version === 0 && tables.every((name) => SYSTEM_TABLE.test(name))) return { kind: 'empty' };
  if (version < migrations.minVersion || migrations.maxVersion < schema.version) {
    return refused(`has a layout (version ${version}) that this release cannot migrate`);
  }
  return { kind: 'usable' };
}
