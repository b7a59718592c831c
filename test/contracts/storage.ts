import type { Storage, StoredDocument } from '../../src/ports/storage';

/** Each call of the result opens the same store, which starts empty, as a new run would. */
export type StorageRig = () => Storage | Promise<Storage>;

const sorted = (documents: StoredDocument[]) =>
  [...documents].sort((a, b) => (a.key < b.key ? -1 : 1));

export function describeStorageContract(
  name: string,
  setUp: () => StorageRig | Promise<StorageRig>,
) {
  describe(`Storage contract: ${name}`, () => {
    let reopen: StorageRig;
    let storage: Storage;
    const stored = async () => sorted(await (await reopen()).load());
    const group = (json) => ({ key: 'a', json });

    beforeEach(async () => {
      reopen = await setUp();
      storage = await reopen();
      expect(await storage.load()).toEqual([]);
    });

    it('replaces and deletes, and ignores the deletion of what is not there', async () => {
      await storage.apply([group('1'), { ...group('2'), key: 'b' }]);
      await storage.apply([group('3'), { ...group(null), key: 'b' }, { ...group(null), key: 'c' }]);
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
      const key = `1:'; drop table documents; --`;
      const document = { ...group(JSON.stringify(`'"; -- \0 é 腕 \n`)), key };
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
