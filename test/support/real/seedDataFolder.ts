import { createNodeStorage } from '../../../src/platforms/node/storage';
import type { Collection } from '../../../src/ports/storage';
import { temporaryFolder } from './temporaryFolder';

/** A data folder that already holds these documents, by collection and id. */
export async function seedDataFolder(data: Partial<Record<Collection, Record<string, object>>>) {
  const folder = temporaryFolder();
  const storage = createNodeStorage(folder);
  await storage.load();
  await storage.apply(
    Object.entries(data).flatMap(([collection, documents]) =>
      Object.entries(documents).map(([id, value]) => ({
        collection: collection as Collection,
        id,
        json: JSON.stringify(value),
      })),
    ),
  );
  return folder;
}
