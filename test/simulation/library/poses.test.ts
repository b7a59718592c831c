import { StepList } from '../../../src/model/sequences/stepList';
import { exportFile, openFile } from '../../support/fileTransfers';
import { openPage } from '../../support/simulated/openPage';
import {
  createMemoryStorage,
  startSimulatedApp,
  step,
  valueOf,
} from '../../support/simulated/simulatedApp';

async function start(storage = createMemoryStorage()) {
  const app = await startSimulatedApp({ storage });
  const { library, control } = app.engine;
  const { api, look } = openPage(app);
  const slide = (pulses) =>
    Object.keys(pulses).forEach((channel) => control.setPulse(Number(channel), pulses[channel]));
  const stepsOf = (id) => library.sequences.find(id).steps;
  return {
    ...app,
    api,
    look,
    slide,
    stepsOf,
    posesIn: (id) => [...stepsOf(id)].map(({ pose }) => pose),
    async capture(name, pulses) {
      slide(pulses);
      return valueOf(await api.poses.capture(name)).id;
    },
    async build(name, poseIds) {
      const id = app.addSequence(name, []);
      for (const poseId of poseIds)
        valueOf(await api.sequences.addPose({ id, stepId: null }, poseId));
      return id;
    },
    async restart() {
      await library.saver.flush();
      return start(storage);
    },
  };
}

const REACH = { 1: 1000, 2: 2000 };
const REST = { 1: 1400, 2: 1600 };
const TAUGHT = { 1: 1100, 2: 1900 };

async function startWithJob() {
  const app = await start();
  const reach = await app.capture('Reach', REACH);
  const rest = await app.capture('Rest', REST);
  const id = await app.build('Job', [reach, rest, reach]);
  async function teach() {
    app.slide(TAUGHT);
    return valueOf<number>(await app.api.poses.update(reach));
  }
  return { ...app, reach, rest, id, teach, first: { id, stepId: app.stepsOf(id).idAt(0) } };
}

test('teaching a pose again corrects every sequence, moves nothing, and outlasts a restart', async () => {
  const app = await startWithJob();
  const other = await app.build('Other', [app.reach]);
  await app.teach();
  expect(app.line.lines()).toEqual([]);
  const { posesIn, look } = await app.restart();
  expect([posesIn(app.id), posesIn(other)]).toEqual([[TAUGHT, REST, TAUGHT], [TAUGHT]]);
  expect((await look('poses.uses', [app.reach]))[0].sequences).toMatchObject([
    { name: 'Job', stepCount: 2 },
    { name: 'Other', stepCount: 1 },
  ]);
});

test('Undo takes an update back, also after a second tap on it', async () => {
  const { api, id, teach, posesIn } = await startWithJob();
  await teach();
  await api.app.undo(await teach());
  expect(posesIn(id)).toEqual([REACH, REST, REACH]);
});

test('steps and sequences that come back have the pose as it is now', async () => {
  const app = await startWithJob();
  const other = await app.build('Other', [app.reach]);
  await app.api.sequences.removeSteps(app.first);
  const undo = valueOf(await app.api.sequences.remove(other));
  await app.teach();
  await app.api.sequences.undo(app.id);
  await app.api.app.undo(undo);
  expect([app.posesIn(app.id), app.posesIn(other)]).toEqual([[TAUGHT, REST, TAUGHT], [TAUGHT]]);
});

test("deleting a pose keeps its steps' values, and Undo links them again", async () => {
  const { api, id, reach, first, look, teach, posesIn } = await startWithJob();
  const undo = valueOf(await api.poses.remove(reach));
  expect(posesIn(id)).toEqual([REACH, REST, REACH]);
  expect((await look('sequences.opened', first)).selected.poseName).toBeUndefined();
  await api.app.undo(undo);
  await teach();
  expect(posesIn(id)).toEqual([TAUGHT, REST, TAUGHT]);
});

test('a step keeps its link through a new time, and loses it to positions of its own', async () => {
  const { api, id, reach, first, stepsOf, slide, teach, posesIn } = await startWithJob();
  const inPlace = { toIndex: null, retimesAll: false };
  await api.sequences.rewriteStep(first, step({ 1: 700 }, 900, { poseId: reach }), inPlace);
  expect(stepsOf(id).at(0)).toEqual(step(REACH, 900, { poseId: reach }));
  slide({ 1: 800, 2: 800 });
  await api.sequences.teach({ id, stepId: stepsOf(id).idAt(2) });
  await teach();
  expect(posesIn(id)).toEqual([TAUGHT, REST, { 1: 800, 2: 800 }]);
});

test('a pose keeps to its own joints until others are chosen', async () => {
  const { api, id, reach, slide, teach, posesIn, stepsOf } = await startWithJob();
  slide({ 3: 900 });
  await teach();
  expect(posesIn(id)[0]).toEqual(TAUGHT);
  const undo = valueOf(await api.poses.chooseJoints(reach, [2, 3]));
  expect(posesIn(id)).toEqual([{ 2: 1900, 3: 900 }, REST, { 2: 1900, 3: 900 }]);
  expect((await api.poses.chooseJoints(reach, [])).reason).toBe(
    'a pose needs at least one channel',
  );
  await api.app.undo(undo);
  expect(stepsOf(id).jointIds).toEqual([1, 2]);
});

test('a new pose takes the named joints too, and needs a name of its own', async () => {
  const { api, engine, setUp, capture } = await start();
  expect((await api.poses.capture('A')).reason).toBe('Move a slider or switch on a channel first');
  setUp(4, { name: 'Wrist', trimUs: 30 });
  setUp(5, { name: 'Wheel', continuous: true });
  const id = await capture(' Reach ', { 1: 900 });
  expect(engine.library.poses.find(id)).toMatchObject({ name: 'Reach' });
  expect(engine.library.poses.find(id).values).toEqual({ 1: 900, 4: 1500 });
  expect((await api.poses.capture('reach')).reason).toBe('another pose has that name');
  expect((await api.poses.rename(id, ' ')).reason).toBe('a pose needs a name');
  await api.app.undo(valueOf(await api.poses.rename(id, 'Far')));
  await api.app.undo(valueOf<{ undo: number }>(await api.poses.capture('Spare')).undo);
  expect(engine.library.poses.all().map(({ name }) => name)).toEqual(['Reach']);
});

test('going to a pose keeps to trim and limits, and starts no wheel', async () => {
  const { api, clock, line, setUp, capture } = await start();
  setUp(3, { continuous: true });
  const id = await capture('Off', { 1: 1000, 3: 1900 });
  setUp(1, { trimUs: 25 });
  await api.poses.goTo(id);
  await clock.advance(2000);
  expect(line.take()).toEqual(['#1P1025T1000']);
  setUp(1, { minUs: 1200 });
  expect((await api.poses.goTo(id)).reason).toBe('channel 1 pulse 1000 is outside 1200-2500');
});

describe('mirroring', () => {
  async function startBiped() {
    const app = await start();
    app.setUp(2, { homeUs: 1600, maxUs: 2000 });
    await app.api.poses.pair([
      { id: 1, partner: 2, flips: false },
      { id: 3, partner: 3, flips: true },
    ]);
    return { ...app, left: await app.capture('Wave left', { 1: 1800, 2: 1500, 3: 1300, 4: 900 }) };
  }

  test('a pose gets a copy for the other side, to which mirrored steps then link', async () => {
    const { api, engine, left, build, stepsOf } = await startBiped();
    const right = valueOf<{ id: string }>(await api.poses.mirror(left)).id;
    const values = { 1: 1400, 2: 1900, 3: 1700, 4: 900 };
    expect(engine.library.poses.find(right)).toMatchObject({ name: 'Wave right', values });
    const id = await build('Hello', [left, right]);
    await api.sequences.mirrorSteps({
      id,
      ...valueOf<object>(await api.sequences.rangeAt(id, 0, 1)),
    });
    expect([...stepsOf(id)].map(({ poseId }) => poseId)).toEqual([right, left]);
    expect(stepsOf(id).at(0).pose).toEqual(values);
  });

  test('an image that passes a limit is refused, and nothing changes', async () => {
    const { api, capture, build, stepsOf, left } = await startBiped();
    const far = await capture('Far', { 1: 2000 });
    const fault = 'channel 2 pulse 2100 is outside 500-2000';
    expect((await api.poses.mirror(far)).reason).toBe(`mirrored, ${fault}`);
    const id = await build('Hello', [left, far]);
    const before = stepsOf(id);
    const range = { id, stepId: before.idAt(0), throughId: before.idAt(1) };
    expect((await api.sequences.mirrorSteps(range)).reason).toBe(`step 2, mirrored: ${fault}`);
    expect(stepsOf(id)).toBe(before);
  });
});

test('teaching rewrites only the pages that link to the pose', async () => {
  const { engine, reach, teach, stepsOf } = await startWithJob();
  const steps = Array.from({ length: 20_000 }, (_, at) =>
    at === 12_345 ? step(REACH, 20, { poseId: reach }) : step(REACH, 20),
  );
  const { id } = valueOf<{ id: string }>(engine.sequences.create('Long', StepList.of(steps)));
  const { pages } = stepsOf(id);
  await teach();
  expect(stepsOf(id).pages.filter((page) => !pages.includes(page))).toHaveLength(1);
  expect(
    stepsOf(id)
      .slice(12_344, 12_347)
      .map(({ pose }) => pose),
  ).toEqual([REACH, TAUGHT, REACH]);
});

test('a kill between saving a pose and saving its sequences is mended at the next start', async () => {
  const storage = createMemoryStorage();
  const app = await start(storage);
  const reach = await app.capture('Reach', REACH);
  const id = await app.build('Job', [reach]);
  await app.engine.library.saver.flush();
  const key = `robot-1/pose/${reach}`;
  storage.documents.set(
    key,
    JSON.stringify({ ...JSON.parse(storage.documents.get(key)), values: TAUGHT }),
  );
  expect((await start(storage)).posesIn(id)).toEqual([TAUGHT]);
});

test("teaching a robot's copy leaves the first one alone", async () => {
  const { engine, id, teach, posesIn } = await startWithJob();
  const { robots } = engine.library;
  const firstId = robots.openId();
  engine.robots.open(robots.findByName(valueOf(engine.robots.duplicate(firstId))).id);
  await teach();
  expect(posesIn(id)[0]).toEqual(TAUGHT);
  engine.robots.open(firstId);
  expect(posesIn(id)[0]).toEqual(REACH);
});

test('links travel in a rig file, but never change what an import brings', async () => {
  const { api, engine, id, teach, posesIn } = await startWithJob();
  const { text } = await exportFile(api, { format: 'rig' });
  await teach();
  valueOf(await (await openFile(api, text)).import({ asNewRobot: false, withSetup: false }));
  expect(posesIn(engine.library.sequences.all().find(({ name }) => name === 'Job (2)').id)).toEqual(
    [REACH, REST, REACH],
  );

  valueOf(await (await openFile(api, text)).import({ asNewRobot: true }));
  expect(posesIn(id)).toEqual([REACH, REST, REACH]);
  await teach();
  expect(posesIn(id)).toEqual([TAUGHT, REST, TAUGHT]);
});
