import type { Recordings } from '../../src/ports/recordings';

export interface RecordingsRig {
  files: Recordings;
  /** What the file holds now. */
  read(name: string): Uint8Array | Promise<Uint8Array>;
}

export function describeRecordingsContract(
  name: string,
  setUp: () => RecordingsRig | Promise<RecordingsRig>,
) {
  describe(`Recordings contract: ${name}`, () => {
    let rig: RecordingsRig;

    async function record(...pieces: number[][]) {
      const file = await rig.files.createRecording('a.log');
      for (const piece of pieces) await file.append(new Uint8Array(piece));
      await file.close();
    }

    beforeEach(async () => {
      rig = await setUp();
    });

    it('keeps every byte, and lists the file with its size', async () => {
      await record([0, 255], [13, 10, 128]);
      expect([...(await rig.read('a.log'))]).toEqual([0, 255, 13, 10, 128]);
      expect(await rig.files.listRecordings()).toEqual([{ name: 'a.log', sizeBytes: 5 }]);
    });

    it('gives it back in pieces', async () => {
      await record([1, 2, 3]);
      const pieceAt = async (offset) => [...(await rig.files.readRecording('a.log', offset, 2))];
      expect([await pieceAt(0), await pieceAt(2), await pieceAt(3)]).toEqual([[1, 2], [3], []]);
    });

    it('never overwrites a recording', async () => {
      await record([1]);
      await expect(record([2])).rejects.toThrow(/\w/);
      expect([...(await rig.read('a.log'))]).toEqual([1]);
    });

    it('deletes a recording', async () => {
      await record([1]);
      await rig.files.deleteRecording('a.log');
      expect(await rig.files.listRecordings()).toEqual([]);
    });

    it.each(['../a.log', 'folder/a.log', '..', ''])('refuses the name "%s"', async (bad) => {
      await expect(rig.files.createRecording(bad)).rejects.toThrow(/\w/);
      await expect(rig.files.readRecording(bad, 0, 1)).rejects.toThrow(/\w/);
      await expect(rig.files.deleteRecording(bad)).rejects.toThrow(/\w/);
    });
  });
}
