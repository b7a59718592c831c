import Sqlite from 'better-sqlite3';
import { readFileSync, writeFileSync } from 'node:fs';
import { createAndroidPorts } from '../../../src/platforms/android';
import { createPhone } from '../phone';

let phone, files, storage, clipboard;

beforeEach(() => {
  phone = createPhone();
  ({ files, storage, clipboard } = createAndroidPorts());
});

describe('the picker', () => {
  function offer(bytes, size) {
    phone.files.picked = { uri: 'content://documents/1', name: 'walk.txt', size };
    phone.files.stored.set('content://documents/1', bytes);
  }

  it('gives the file, or null when dismissed', async () => {
    expect(await files.pick(1e6)).toBeNull();
    offer(Buffer.from([0, 255]), 2);
    const { name, bytes } = await files.pick(1e6);
    expect([name, ...bytes]).toEqual(['walk.txt', 0, 255]);
  });

  it.each([
    ['stated, unread', null, 1e6 + 1],
    ['not stated', Buffer.alloc(1e6 + 1), null],
  ])('refuses a size over the limit, %s', async (_, bytes, size) => {
    offer(bytes, size);
    await expect(files.pick(1e6)).rejects.toThrow('walk.txt is larger than the limit of 1 MB');
  });
});

it('shares text as a file, and takes a dismissed sheet for no error', async () => {
  await files.share('arm.json', 'application/json', '"é 🦾"');
  expect(phone.files.shared).toEqual([
    { url: 'file:///exports/arm.json', type: 'application/json', text: '"é 🦾"' },
  ]);
});

it('reports a full disk, and can still share what was recorded', async () => {
  const recording = await files.createRecording('a.log');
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
