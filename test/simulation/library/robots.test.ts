import { readFileSync } from 'node:fs';
import { PART_NAMES } from '../../../src/model/robot';
import { exportFile, openFile } from '../../support/fileTransfers';
import { rigText } from '../../support/samples/sampleRig';
import { addKeyed } from '../../support/simulated/keys';
import { createMemoryStorage, step, valueOf } from '../../support/simulated/simulatedApp';
import { startWithApi } from '../../support/simulated/withApi';

const BY_DEFAULT = { asNewRobot: null, withSetup: null, withDevice: null };

async function start({ storage = createMemoryStorage(), overrides = {} } = {}) {
  const app = await startWithApi({ storage, overrides });
  const { library } = app.engine;
  return {
    ...app,
    storage,
    library,
    names: () => library.robots.list().map(({ name }) => name),
    idOf: (name) => library.robots.findByName(name).id,
    openName: () => library.robots.read(library.robots.openId()).name,
    exported: async (robotId) => (await exportFile(app.api, { format: 'rig', robotId })).text,
    async restart(overrides = {}) {
      await library.saver.flush();
      return start({ storage, overrides });
    },
  };
}

/** An arm that is open, and an empty rover. */
async function startTwo() {
  const app = await start();
  const arm = app.idOf('My robot');
  valueOf(await app.api.robots.rename(arm, 'Arm'));
  app.setUp(1, { minUs: 900 });
  app.setUp(6, { continuous: true, homeUs: 1480 });
  app.saveGroup(1, { 1: 1000 });
  const wave = app.addSequence('Wave', [step({ 1: 1000, 6: 1800 }, 500), step({ 1: 2000 }, 500)]);
  const rover = valueOf(await app.api.robots.create('Rover'));
  valueOf(await app.api.app.choose({ board: 'rtrobot-16', unit: 'percent' }));
  valueOf(await app.api.robots.open(arm));
  return { ...app, arm, rover, wave };
}

test('each robot has its own board, joints, groups, sequences and sliders', async () => {
  const app = await startTwo();
  await app.api.control.setPulse(2, 700, { send: false });
  await app.api.control.setPulse(2, 800, { send: false });
  expect(await app.linesOf(() => app.api.robots.open(app.rover))).toEqual([]);

  for (const { library, engine } of [app, await app.restart()]) {
    expect(library.settings.get()).toMatchObject({ board: 'rtrobot-16', unit: 'percent' });
    expect(PART_NAMES.flatMap((name) => library[name].all())).toEqual([]);
    expect(engine.control.row(2).pulseUs).toBe(1500);
  }
  await app.api.robots.open(app.arm);
  expect(app.library.settings.get()).toMatchObject({ board: 'standard', unit: 'board' });
  expect(app.engine.control.row(2).pulseUs).toBe(800);
  valueOf(await app.api.sequences.play(app.wave));
});

test("switching stops what moves in the old board's words, pauses scripts, and keeps a take", async () => {
  const { api, engine, library, clock, linesOf, arm, rover, wave } = await startTwo();
  const { id } = valueOf(await api.sequences.create('Take'));
  valueOf(await api.sequences.record(id));
  valueOf(engine.player.play(wave, { passes: Infinity }));
  await clock.advance(700);

  expect(await linesOf(() => api.robots.open(rover))).toEqual(['#STOP', '#6P1480T100']);
  expect(library.remote.get().paused).toBe(true);
  expect(engine.control.row(1)).toMatchObject({ pulseUs: 1500, positionKnown: false });
  expect(library.sequences.all()).toEqual([]);
  expect(library.sequences.of(arm).find(id).steps.length).toBeGreaterThan(0);
});

test('a script that is between two moves does not go on with the next robot', async () => {
  const { api, network, linesOf, rover } = await startTwo();
  await linesOf(() => network.send('#1P1000T100'));
  await api.robots.open(rover);
  expect(await linesOf(() => network.send('#1P2000T100'))).toEqual([]);
  expect(network.takeAnswers()).toEqual(['ERR stopped']);
});

test('an Undo that outlives a switch does not touch the other robot', async () => {
  const { api, library, arm, rover } = await startTwo();
  const undo = valueOf(await api.groups.clear(1));
  await api.robots.open(rover);
  expect((await api.app.undo(undo)).reason).toBe('that was done on another robot');
  await api.robots.open(arm);
  valueOf(await api.app.undo(undo));
  expect([arm, rover].map((id) => library.groups.of(id).all().length)).toEqual([1, 0]);
});

test('a copy is whole and apart, and names stay distinct', async () => {
  const app = await startTwo();
  addKeyed(app, {
    2: [
      [0, 900],
      [500, 1200],
    ],
  });
  expect(valueOf(await app.api.robots.duplicate(app.arm))).toBe('Arm (2)');
  const before = await app.exported(app.arm);
  for (const { id } of app.library.sequences.all()) await app.api.sequences.remove(id);

  const again = await app.restart();
  expect(await again.exported(again.idOf('Arm (2)'))).toBe(before.replace('"Arm"', '"Arm (2)"'));
  expect((await again.api.robots.rename(app.arm, ' rover')).reason).toBe(
    'another robot has that name',
  );
  expect((await again.api.robots.create('  ')).reason).toBe('a robot needs a name');
});

test('deleting can be undone, and frees the disk once it no longer can', async () => {
  const app = await startTwo();
  const before = await app.exported(app.arm);
  const undo = valueOf(await app.api.robots.remove(app.arm));
  expect([app.names(), app.openName()]).toEqual([['Rover'], 'Rover']);
  valueOf(await app.api.app.undo(undo));
  expect([app.openName(), await app.exported(app.arm)]).toEqual(['Arm', before]);

  for (const id of [app.arm, app.rover]) valueOf(await app.api.robots.remove(id));
  const again = await app.restart();
  await again.api.app.choose({ keepAwake: true });
  expect((await again.restart()).names()).toEqual(['My robot']);
  expect([...app.storage.documents.keys()].filter((key) => key.startsWith(`${app.arm}/`))).toEqual(
    [],
  );
});

test('a robot and a board named at launch hold for that run, and that robot', async () => {
  const first = await startTwo();
  const app = await first.restart({ robot: 'rover', settings: { board: 'ssc-32' } });
  expect([app.openName(), app.library.settings.get().board]).toEqual(['Rover', 'ssc-32']);
  expect((await app.restart()).openName()).toBe('Arm');
  await app.api.robots.open(first.arm);
  expect(app.library.settings.get().board).toBe('standard');
  expect((await app.restart({ robot: 'Dog' })).started.reason).toBe(
    'No robot is named "Dog". The robots are "Arm", "Rover".',
  );
});

describe('a rig file', () => {
  test.each([
    ['2', rigText(), 'Arm (2)'],
    ['1', readFileSync('test/fixtures/release-1.0.0/rig.json', 'utf8'), 'hexapod'],
  ])('of version %s becomes a new robot, and changes nothing else', async (_, text, name) => {
    const app = await startTwo();
    const before = JSON.parse(await app.exported());
    const undo = valueOf(await (await openFile(app.api, text, 'hexapod.json')).import(BY_DEFAULT));
    const { device, ...robot } = JSON.parse(await app.exported());
    expect(robot).toMatchObject({ name, board: 'torobot-24' });
    expect(robot.joints[0].angleScale).toEqual({ degreesAt500Us: -90.5, degreesAt2500Us: 90 });
    expect({ ...device, savedCommands: [] }).toEqual(before.device);

    valueOf(await app.api.app.undo(undo));
    expect([app.names(), JSON.parse(await app.exported())]).toEqual([['Arm', 'Rover'], before]);
  });

  test('carries tracks of keys, and nothing of the device unless it is a backup', async () => {
    const app = await startTwo();
    addKeyed(app, {
      2: Array.from({ length: 2000 }, (_, index) => [index * 20, 1000 + (index % 700)]),
    });
    const text = await app.exported(app.arm);
    expect(JSON.parse(text).device).toBeUndefined();

    const other = await start();
    valueOf(await (await openFile(other.api, text)).import(BY_DEFAULT));
    expect(await (await other.restart()).exported(other.idOf('Arm'))).toBe(text);
    const added = async (file) => (await (await openFile(other.api, file)).preview()).sequences;
    expect(await added(text)).toEqual([]);
    expect(await added(text.replace('1699,', '1698,'))).toMatchObject([
      { name: 'Keyed (2)', channels: [2], durationMs: 39_980 },
    ]);
  });

  test.each([
    ['motion starts', ({ network }) => network.send('#2P900T1000'), /^Servos are moving/],
    [
      'another robot is opened',
      ({ engine, rover }) => engine.robots.open(rover),
      /changed meanwhile/,
    ],
  ])('changes nothing if %s during its long save', async (_, act, reason) => {
    const app = await startTwo();
    const rig = JSON.parse(rigText());
    rig.sequences[0].steps = Array(20_000).fill(step({ 1: 1000 }, 100));
    const file = await openFile(app.api, JSON.stringify(rig));
    await app.library.saver.flush();
    const { apply } = app.storage;
    jest
      .spyOn(app.storage, 'apply')
      .mockImplementationOnce((changes) => (act(app), apply(changes)));

    expect((await file.import()).reason).toMatch(reason);
    for (const { library } of [app, await app.restart()]) {
      const robots = [app.arm, app.rover].map(library.robots.read);
      expect(robots.map(({ board, sequences }) => [board, sequences.length])).toEqual([
        ['standard', 1],
        ['rtrobot-16', 0],
      ]);
    }
  });
});
