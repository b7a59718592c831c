import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { loadUpToDate } from '../../../src/engine/library/documents/format1';
import { createNodeStorage, DATABASE_NAME } from '../../../src/platforms/node/storage';
import { FORMAT_1 } from '../../../src/ports/storage';
import { temporaryFolder } from './temporaryFolder';

type Table = 'preferences' | 'channels' | 'groups' | 'saved_commands' | 'sequences';

/** A data folder that already holds these documents, given in format 1's plain way: by table and id. */
export async function seedDataFolder(data: Partial<Record<Table, Record<string, object>>>) {
  const folder = temporaryFolder();
  const storage = createNodeStorage(folder);
  await storage.load();
  await storage.apply(
    Object.entries(data).flatMap(([table, documents]) =>
      Object.entries(documents).map(([id, value]) => ({
        key: `${FORMAT_1}${table}/${id}`,
        json: JSON.stringify(value),
      })),
    ),
  );
  await loadUpToDate(storage);
  return folder;
}

/** A data folder with the database that release 1.0.0 wrote. Never change that file. */
export function releasedDataFolder() {
  const folder = temporaryFolder();
  const packed = readFileSync('test/fixtures/release-1.0.0/servo-terminal.db.gz');
  writeFileSync(join(folder, DATABASE_NAME), gunzipSync(packed));
  return folder;
}
