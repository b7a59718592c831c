import { COLLECTIONS, type Storage, type StoredDocument } from '../../src/ports/storage';

/** Each call of the result opens the same store, which starts empty, as a new run would. */
export type StorageRig = () => Storage | Promise<Storage>;

const sorted = (documents: StoredDocument[]) =>
  [...documents].sort((a, b) => (`${a.collection}/${a.id}` < `${b.collection}/${b.id}` ? -1 : 1));

export function describeStorageContract(
  name: string,
  setUp: () => StorageRig | Promise<StorageRig>,
) {
  describe(`Storage contract: ${name}`, () => {
    let reopen: StorageRig;
    let storage: Storage;
    const stored = async () => sorted(await (await reopen()).load());
    const group = (json) => ({ collection: 'groups' as const, id: 'a', json });

    beforeEach(async () => {
      reopen = await setUp();
      storage = await reopen();
      expect(await storage.load()).toEqual([]);
    });

    it('keeps one id apart in each collection', async () => {
      const documents = COLLECTIONS.map((collection) => ({
        collection,
        id: 'same',
        json: `"${collection}"`,
      }));
      await storage.apply(documents);
      expect(await stored()).toEqual(sorted(documents));
    });

    it('replaces and deletes, and ignores the deletion of what is not there', async () => {
      await storage.apply([group('1'), { ...group('2'), id: 'b' }]);
      await storage.apply([group('3'), { ...group(null), id: 'b' }, { ...group(null), id: 'c' }]);
      expect(await stored()).toEqual([group('3')]);
    });

    it('lets the last of several changes to a document win', async () => {
      await storage.apply([group('1'), group(null), group('2')]);
      expect(await storage.load()).toEqual([group('2')]);
    });

    it('replaces a document from an earlier run', async () => {
      await storage.apply([group('1')]);
      const later = await reopen();
      await later.load();
      await later.apply([group('2')]);
      expect(await stored()).toEqual([group('2')]);
    });

    it('keeps text as text', async () => {
      const id = `1:'; drop table groups; --`;
      const document = { ...group(JSON.stringify(`'"; -- \0 é 腕 \n`)), id };
      await storage.apply([document]);
      expect(await stored()).toEqual([document]);
    });

    it('keeps megabytes whole, and leaves nothing of them behind a short version', async () => {
      const json = `"${'🦾'.repeat(1_000_000)}"`;
      await storage.apply([group(json)]);
      expect((await stored()).map((document) => document.json === json)).toEqual([true]);
      const later = await reopen();
      await later.load();
      await later.apply([group('1')]);
      expect(await stored()).toEqual([group('1')]);
    });
  });
}
