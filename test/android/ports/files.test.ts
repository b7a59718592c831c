import Sqlite from 'better-sqlite3';
import { copyFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { loadUpToDate } from '../../../src/engine/library/documents/format1';
import { createAndroidPorts, createAndroidScreenPorts } from '../../../src/platforms/android';
import { releasedDataFolder } from '../../support/real/seedDataFolder';
import { createPhone } from '../phone';

let phone, files, recordings, storage, clipboard;

beforeEach(() => {
  phone = createPhone();
  ({ recordings, storage } = createAndroidPorts());
  ({ files, clipboard } = createAndroidScreenPorts());
});

it('gives the picked file in pieces, or null when the picker is dismissed', async () => {
  expect(await files.pick()).toBeNull();
  const bytes = Buffer.alloc(100_000, Buffer.from([0, 255, 7]));
  phone.files.picked = { uri: 'content://documents/1', name: 'walk.txt', size: null };
  phone.files.stored.set('content://documents/1', bytes);

  const file = await files.pick();
  const pieces = [];
  for (let piece; (piece = await file.nextPiece()).length > 0;) pieces.push(piece);
  expect(file).toMatchObject({ name: 'walk.txt', sizeBytes: null });
  expect(pieces.length).toBeGreaterThan(1);
  expect(Buffer.concat(pieces).equals(bytes)).toBe(true);
});

it('shares pieces as one file, and takes a dismissed sheet for no error', async () => {
  const pieces = ['"é ', '🦾"', ''].map((text) => Buffer.from(text));
  await files.share(
    { name: 'arm.json', nextPiece: async () => pieces.shift() },
    'application/json',
  );
  expect(phone.files.shared).toEqual([
    { url: 'file:///exports/arm.json', type: 'application/json', text: '"é 🦾"' },
  ]);
});

it('reports a full disk, and can still share what was recorded', async () => {
  const recording = await recordings.createRecording('a.log');
  await recording.append(new Uint8Array([79, 75]));
  phone.files.isDiskFull = true;
  await expect(recording.append(new Uint8Array([33]))).rejects.toThrow('The disk is full');
  await files.shareRecording('a.log');
  expect(phone.files.shared).toMatchObject([{ text: 'OK' }]);
});

it('copies text', async () => {
  await clipboard.copy('#1G');
  expect(phone.clipboard).toBe('#1G');
});

it.each([
  ['damaged', (path) => writeFileSync(path, 'not a database '.repeat(100))],
  ['newer release', (path) => new Sqlite(path).exec('PRAGMA user_version = 999').close()],
])('leaves a database untouched: %s', async (words, spoil) => {
  spoil(phone.databasePath);
  const before = readFileSync(phone.databasePath);
  await expect(storage.load()).rejects.toThrow(words);
  expect(readFileSync(phone.databasePath).equals(before)).toBe(true);
});

it('keeps a copy of a format 1 database until the new one has been read back', async () => {
  const released = `${releasedDataFolder()}/servo-terminal.db`;
  const copy = `${phone.databasePath}.format-1`;
  copyFileSync(released, phone.databasePath);
  await storage.load();
  expect(readFileSync(copy).equals(readFileSync(released))).toBe(true);
  expect((await loadUpToDate(storage)).map(({ key }) => key)).toContain('robot-1/joint/4');
  expect(existsSync(copy)).toBe(false);
});
