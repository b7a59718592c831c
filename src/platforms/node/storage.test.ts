import Sqlite from 'better-sqlite3';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { releasedDataFolder } from '../../../test/support/real/seedDataFolder';
import { temporaryFolder } from '../../../test/support/real/temporaryFolder';
import { lockDataFolder } from './lockDataFolder';
import { createNodeStorage, createReadOnlyStorage, DATABASE_NAME } from './storage';

const group = { key: 'new', json: '1' };

let folder: string;
let path: string;

beforeEach(() => {
  folder = temporaryFolder();
  path = join(folder, DATABASE_NAME);
});

const runSql = (sql: string) => new Sqlite(path).exec(sql).close();

it.each([
  ['a newer release', () => runSql('pragma user_version = 99'), /newer release/],
  ['no version', () => runSql('pragma user_version = 0'), /cannot migrate/],
  ['a missing table', () => runSql('drop table groups'), /no such table/],
  ['other contents', () => writeFileSync(path, 'not a database '.repeat(99)), /damaged/],
  ['a lost tail', () => truncateSync(path, 10_000), /damaged/],
  [
    'a ruined page',
    () => writeFileSync(path, readFileSync(path).fill(7, -4096 + readFileSync(path).length)),
    /damaged/,
  ],
])('refuses a file with %s, and leaves it untouched', async (_, spoil, message) => {
  copyFileSync(join(releasedDataFolder(), DATABASE_NAME), path);
  spoil();
  const before = readFileSync(path);
  const storage = createNodeStorage(folder);
  await expect(storage.load()).rejects.toThrow(message);
  await expect(storage.apply([group])).rejects.toThrow(/nothing was saved/);
  expect(readFileSync(path).equals(before)).toBe(true);
});

it('saves all or nothing, and carries on after a failure', async () => {
  const storage = createNodeStorage(folder);
  await storage.load();
  await storage.apply([group]);
  runSql(`create trigger fail before insert on documents when new.key = 'other'
    begin select raise(abort, 'full'); end`);
  const failing = [
    { ...group, json: null },
    { ...group, key: 'other' },
  ];
  await expect(storage.apply(failing)).rejects.toThrow('full');
  expect(await createNodeStorage(folder).load()).toEqual([group]);
  await storage.apply([{ ...group, json: '2' }]);
  expect(await storage.load()).toEqual([{ ...group, json: '2' }]);
});

it("keeps each row well inside Android's 2 MB cursor window", async () => {
  const storage = createNodeStorage(folder);
  await storage.load();
  await storage.apply([{ ...group, json: '腕'.repeat(2_000_000) }]);
  const longest = new Sqlite(path).prepare('select max(octet_length(text)) from documents');
  expect(longest.pluck().get()).toBeLessThan(500_000);
});

it('keeps every finished save, and frees the folder, when killed in the middle of saving', async () => {
  const saveForEver = `
    const folder = process.argv[1];
    const unlock = require('./src/platforms/node/lockDataFolder').lockDataFolder(folder);
    const storage = require('./src/platforms/node/storage').createNodeStorage(folder);
    storage.load().then(async () => {
      for (let count = 1; ; count++) {
        const json = String(count).padEnd(1e6);
        await storage.apply(['a', 'b'].map((key) => ({ key, json })));
        if (count === 3) console.log('saved');
      }
    }).finally(unlock);`;
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', '-e', saveForEver, folder]);
  try {
    await once(child.stdout, 'data');
    expect(() => lockDataFolder(folder)).toThrow(/Another "servo-terminal app" is using/);
  } finally {
    child.kill('SIGKILL');
  }
  await once(child, 'exit');

  lockDataFolder(folder)();
  const [a, b] = (await createNodeStorage(folder).load()).map(({ json }) => Number(json));
  expect(a).toBeGreaterThanOrEqual(3);
  expect(b).toBe(a);
});

it('saves once a file that was read-only at the start has been made writable', async () => {
  await createNodeStorage(folder).load();
  const saveTwice = `
    const [, folder, path] = process.argv;
    const { createNodeStorage } = require('./src/platforms/node/storage');
    createNodeStorage(folder, { readOnly: true }).load().then(async () => {
      // Permissions do not hold for root.
      if (process.getuid() === 0) {
        for (const owned of [folder, path]) fs.chownSync(owned, 65534, 65534);
        process.setuid(65534);
      }
      fs.chmodSync(path, 0o400);
      const storage = createNodeStorage(folder);
      await storage.load();
      const save = () => storage.apply([${JSON.stringify(group)}]);
      await save().catch(({ message }) => console.log(message));
      fs.chmodSync(path, 0o600);
      await save();
    });`;
  const output = execFileSync(process.execPath, [
    '--require',
    'tsx/cjs',
    '-e',
    saveTwice,
    folder,
    path,
  ]);
  expect(String(output)).toContain('readonly database');
  expect(await createNodeStorage(folder).load()).toEqual([group]);
});

it('neither creates nor changes a database when read-only', async () => {
  const reader = createReadOnlyStorage(folder);
  expect(await reader.load()).toEqual([]);
  expect(readdirSync(folder)).toEqual([]);

  const writer = createNodeStorage(folder);
  await writer.load();
  await writer.apply([group]);
  await reader.load();
  await reader.apply([{ ...group, json: null }]);
  expect(await writer.load()).toEqual([group]);
});
