import Sqlite from 'better-sqlite3';
import { createStore } from 'jotai/vanilla';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { releasedDataFolder } from '../../../../test/support/real/seedDataFolder';
import { step } from '../../../../test/support/simulated/simulatedApp';
import {
  createNodeStorage,
  createReadOnlyStorage,
  DATABASE_NAME,
} from '../../../platforms/node/storage';
import { DONE } from '../../../support/result';
import { createLibrary } from '../createLibrary';

// Release 1.0.0 exported this from the same data, before the long sequence was added.
const RIG = JSON.parse(readFileSync('test/fixtures/release-1.0.0/rig.json', 'utf8'));
const LONG = Array.from({ length: 2000 }, (_, at) =>
  step({ 1: 1000 + (at % 10), 24: 1000 + Math.floor(at / 100) }, 20),
);

let folder: string;
let path: string;
let released: Buffer;

beforeEach(() => {
  folder = releasedDataFolder();
  path = join(folder, DATABASE_NAME);
  released = readFileSync(path);
});

async function open(storage) {
  const atoms = createStore();
  const library = createLibrary(storage, atoms, {});
  expect(await library.load()).toEqual(DONE);
  return { library, notices: atoms.get(library.setAside.noticesAtom) };
}

async function expectWhole(storage) {
  const { library, notices } = await open(storage);
  expect(notices).toEqual([]);
  expect(library.settings.get()).toMatchObject(RIG.settings);
  expect(library.control.get()).toMatchObject(RIG.control);
  expect(library.remote.get()).toMatchObject({
    ...RIG.remote,
    enabled: true,
    paused: true,
    lastPeer: { host: '192.168.1.20', port: 50_000 },
  });
  expect(library.joints.all()).toMatchObject(RIG.channels);
  expect(library.groups.all()).toMatchObject(RIG.groups);
  expect(library.savedCommands.all()).toMatchObject(RIG.savedCommands);
  const sequences = library.sequences.all().map((one) => ({ ...one, steps: [...one.steps] }));
  expect(sequences).toMatchObject([...RIG.sequences, { name: 'Long 腕' }]);
  expect(JSON.stringify(sequences[2].steps)).toBe(JSON.stringify(LONG));
}

it("opens release 1.0.0's database whole, and again once it is in format 2", async () => {
  await expectWhole(createNodeStorage(folder));
  expect(readdirSync(folder)).toEqual([DATABASE_NAME]);
  const keys = (await createNodeStorage(folder).load()).map(({ key }) => key);
  expect(new Set(keys.map((key) => key.replace(/\/[^/]*$/, '')))).toEqual(
    new Set([
      ...['settings', 'remote', 'command'].map((kind) => `device/${kind}`),
      ...['robot', 'control', 'joint', 'group', 'sequence'].map((kind) => `robot-1/${kind}`),
    ]),
  );
  await expectWhole(createNodeStorage(folder));
});

it('opens it whole for the bridge, which changes nothing', async () => {
  await expectWhole(createReadOnlyStorage(folder));
  expect(readdirSync(folder)).toEqual([DATABASE_NAME]);
  expect(readFileSync(path).equals(released)).toBe(true);
});

it.each([
  ['the tables are being replaced', 'drop table', 1],
  ['the tables have been replaced', 'select \\* from documents', 1],
  ['the new documents are half written', 'insert into documents .* values', 9],
  ['they are being read back', 'select \\* from documents', 2],
])('opens it whole after a kill when %s', async (_, statement, count) => {
  const migrate = `
    const { prototype } = require('better-sqlite3');
    let left = ${count};
    for (const name of ['exec', 'prepare']) {
      const real = prototype[name];
      prototype[name] = function (sql) {
        const result = real.call(this, sql);
        if (/${statement}/.test(sql) && --left === 0) process.kill(process.pid, 'SIGKILL');
        return result;
      };
    }
    const storage = require('./src/platforms/node/storage').createNodeStorage(process.argv[1]);
    require('./src/engine/library/documents/format1').loadUpToDate(storage);`;
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', '-e', migrate, folder]);
  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);

  expect(readFileSync(`${path}.format-1`).equals(released)).toBe(true);
  await expectWhole(createReadOnlyStorage(folder));
  await expectWhole(createNodeStorage(folder));
  expect(readdirSync(folder)).toEqual([DATABASE_NAME]);
});

it('keeps the copy, and does not start, when the new documents do not read back', async () => {
  const storage = createNodeStorage(folder);
  const forgetful = { ...storage, apply: (changes) => storage.apply(changes.slice(1)) };
  expect(await createLibrary(forgetful, createStore(), {}).load()).toMatchObject({
    reason: expect.stringContaining('did not read back'),
  });
  expect(readFileSync(`${path}.format-1`).equals(released)).toBe(true);
  await expectWhole(createNodeStorage(folder));
});

it('carries damaged documents over as they are, and opens the rest', async () => {
  new Sqlite(path)
    .exec(
      `delete from sequences where part_index = 1; update channels set text = '{"chan' where document_id = '4'`,
    )
    .close();
  const { library, notices } = await open(createNodeStorage(folder));
  expect(notices).toEqual([
    'Set aside the set-up of channel 4: its text is damaged. It does not move until you save its set-up again.',
    'Set aside sequence "Long 腕": its text is damaged.',
  ]);
  expect(library.sequences.all().map(({ name }) => name)).toEqual(['Pick', 'Empty']);
  expect(await createNodeStorage(folder).load()).toContainEqual({
    key: 'robot-1/joint/4',
    json: '{"chan',
  });
});
