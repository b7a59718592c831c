import { openFile } from '../support/fileTransfers';
import { blenderJson } from '../support/samples/sampleFiles';
import { startOnVirtualBoard } from '../support/simulated/onVirtualBoard';
import { openPage } from '../support/simulated/openPage';
import {
  createMemoryStorage,
  startSimulatedApp,
  step,
  valueOf,
} from '../support/simulated/simulatedApp';

const PICK = [
  step({ 1: 1000, 2: 1000 }, 200),
  step({ 2: 1200 }, 200),
  step({ 3: 1600 }, 200),
  step({ 1: 1100 }, 200),
];

async function open(steps = PICK, options = {}) {
  const app = await startSimulatedApp(options);
  const id = app.addSequence('Pick', steps);
  const { api, look } = openPage(app);
  return {
    ...app,
    control: api.control,
    groups: api.groups,
    sequences: api.sequences,
    id,
    look,
    at: (number) => ({ id, stepId: app.engine.library.sequences.find(id).steps.idAt(number - 1) }),
    state: () => app.read(app.engine.player.statesAtom)[id],
  };
}

test('Play from a step goes, unhurried, to the whole pose that the robot would have had there', async () => {
  const { sequences, id, clock, line, at, place } = await open();
  await place({ 1: 1500, 2: 1500, 3: 1500 });
  await sequences.choose(id, { speed: 2 });
  await sequences.playFrom(at(3));
  await clock.advance(5000);
  expect(line.lines()).toEqual(['#1P1000#2P1200#3P1600T1000', '#1P1100T100']);
});

test('each tap on Step plays a step, also during a move', async () => {
  const long = step({ 1: 2000 }, 2000);
  const { sequences, id, clock, line, state } = await open([PICK[0], long, ...PICK.slice(1)]);
  for (const gapMs of [50, 50, 400, 9000]) {
    await sequences.step(id);
    await clock.advance(gapMs);
  }
  expect(line.writes.map(({ atMs }) => atMs)).toEqual([0, 200, 1200, 2200, 2400]);
  expect(state()).toMatchObject({ status: 'paused', stepIndex: 3 });
});

test('Go to while paused stays paused there, and Continue goes on from it', async () => {
  const { sequences, engine, id, clock, line, at, state, read } = await open();
  await sequences.step(id);
  await clock.advance(1000);
  await sequences.goTo(at(3));
  await clock.advance(2000);
  expect(state()).toMatchObject({ status: 'paused', stepIndex: 2 });
  await sequences.resume(id);
  await clock.advance(2000);
  expect(line.lines().slice(1)).toEqual([
    '#1P1000#2P1200#3P1600T1000',
    '#1P1100#2P1200#3P1600T200',
  ]);
  expect(read(engine.player.faultsAtom)[id]).toBeUndefined();

  await sequences.step(id);
  await sequences.goTo(at(4));
  expect([state(), read(engine.player.faultsAtom)[id]]).toEqual([undefined, undefined]);
});

test('undoing a reorder leaves the same step selected', async () => {
  const { sequences, id, at, look } = await open();
  const selection = at(2);
  await sequences.moveSteps(selection, 1);
  await sequences.undo(id);
  expect((await look('sequences.opened', selection)).selected).toMatchObject({
    index: 1,
    step: PICK[1],
  });
});

test('a recording just after connecting keeps moves a second apart', async () => {
  const { sequences, engine, id, clock, network } = await open([]);
  await sequences.record(id);
  for (const text of ['#1P1200T100', '#2P1800T100']) {
    network.send(text);
    await clock.advance(1000);
  }
  await sequences.finishTake(id);
  expect([...engine.library.sequences.find(id).steps]).toEqual([
    step({ 1: 1500, 2: 1500 }, 1000),
    step({ 1: 1200 }, 100, { holdMs: 900 }),
    step({ 2: 1800 }, 100),
  ]);
});

test('groups that run together repeat', async () => {
  const { groups, clock, line, saveGroup } = await open();
  saveGroup(1, { 1: 900 });
  saveGroup(3, { 2: 900 });
  await groups.setRepeat(1, 2);
  await groups.setRepeat(3, 3);
  await groups.run([1, 3]);
  await clock.advance(1000);
  const pose = '#1P900#2P900T100';
  expect(line.lines()).toEqual([pose, '#1G#3GC3', pose, pose]);
});

test("a sequence's Loop and speed are saved, and go with its copy", async () => {
  const storage = createMemoryStorage();
  const { sequences, engine, id } = await open(PICK.slice(3), { storage });
  await sequences.choose(id, { passes: Infinity });
  await sequences.choose(id, { speed: 0.5 });
  const copy = valueOf(await sequences.duplicate(id));
  await engine.library.saver.flush();

  const next = await startSimulatedApp({ storage });
  await openPage(next).api.sequences.play(copy.id);
  await next.clock.advance(1000);
  expect(next.line.lines()).toEqual(Array(3).fill('#1P1100T400'));
});

test('Live follows Move time until it has its own, which keeps to what the board takes', async () => {
  const { control, clock, line } = await open();
  await control.setLive(true);
  await control.setEnabled(1, true);
  await control.setTimeMs(800);
  for (const [pulseUs, liveTimeMs] of [
    [1000, null],
    [1100, 150],
    [1200, 20],
  ]) {
    await control.setLiveTimeMs(liveTimeMs);
    await control.setPulse(1, pulseUs, { send: true });
    await clock.advance(1000);
  }
  await control.sendAll();
  expect(line.lines()).toEqual(['#1P1000T800', '#1P1100T150', '#1P1200T100', '#1P1200T800']);
});

describe.each(['standard', 'torobot-16', 'ssc-32'] as const)(
  'a Blender animation on %s',
  (board) => {
    const curveUs = (frame) => Math.round(1526 + 400 * Math.sin(frame / 16));

    test('goes to its first frame unhurried, then keeps its time and its curve', async () => {
      const app = await startOnVirtualBoard(board);
      const { api } = openPage(app);
      const channel = app.engine.joints.wiring().profile.channels.min;
      const frames = Array.from({ length: 100 }, (_, frame) => ({
        0: curveUs(frame),
        1: 1500 + frame,
        2: 1500 - frame,
      }));
      valueOf(
        await (await openFile(api, blenderJson(frames, 30), 'nod.json')).import({ unit: 'us' }),
      );
      await app.send(`#${channel}P500T100`, 1000);

      await app.send('PLAY nod', 1000);
      expect(Math.abs(app.pulseUs(channel) - (500 + 1526) / 2)).toBeLessThan(30);
      await app.clock.advance(1000);
      for (let frame = 9; frame < 100; frame += 10) {
        await app.clock.advance(1000 / 3);
        expect(Math.abs(app.pulseUs(channel) - curveUs(frame))).toBeLessThan(30);
      }
      await app.clock.advance(20);
      expect(app.read(app.engine.player.statesAtom)).toEqual({});
    });
  },
);
