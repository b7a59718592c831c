import { ALL_TIME } from '../../../src/model/timeline/keyEdits';
import { joint, largestStep, startDriving } from '../../support/simulated/driving';
import { addKeyed, keysOf, type PlainKey } from '../../support/simulated/keys';
import { startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import {
  createMemoryStorage,
  startSimulatedApp,
  step,
  valueOf,
} from '../../support/simulated/simulatedApp';

const HALF_DEGREE_US = 2000 / 360;
const COUNT_IN_MS = 3000;
const SWEEP: PlainKey[] = [
  [0, 1000],
  [10_000, 2000, 'ease-in-out'],
];

/** A head that looks about, from -1 to 1. */
const gaze = (atMs: number) => 0.7 * Math.sin(atMs / 420) + 0.3 * Math.sin(atMs / 230);

const laneOf = ({ engine }, id: string, lane) =>
  engine.library.sequences.find(id).tracks?.find((track) => track.lane === lane)?.keys;

test.each(['standard', 'maestro-6', 'rtrobot-16'] as const)(
  'on the board %s, ten seconds over UDP become about 25 keys within half a degree, while the rest plays',
  async (board) => {
    const app = await startOnVirtualBoard(board);
    await app.clock.advance(1000);
    await app.place({ 1: 1000, 2: 1500 });
    const id = addKeyed(app, { 1: SWEEP });
    const other = laneOf(app, id, 1);
    valueOf(app.engine.laneTakes.start(id, [2], ALL_TIME));
    await app.clock.advance(COUNT_IN_MS);

    const performedUs = [];
    const timeMs = board === 'standard' ? 100 : 40;
    let [pulseUs, usPerMs] = [1500, 0];
    for (let atMs = 0; atMs < 10_000; atMs += 10) {
      const targetUs = Math.round(1500 + 400 * gaze(atMs));
      if (atMs % 40 === 0) {
        app.network.send(`#2P${targetUs}T${timeMs}`);
        usPerMs = (targetUs - pulseUs) / timeMs;
      }
      performedUs.push(pulseUs);
      pulseUs += 10 * usPerMs;
      await app.clock.advance(10);
      if (atMs === 4990) expect(app.pulseUs(1)).toBeCloseTo(1500, -1);
    }
    app.engine.laneTakes.finish();

    const keys = laneOf(app, id, 2);
    expect(keys.length).toBeLessThanOrEqual(28);
    expect(
      Math.max(...performedUs.map((us, index) => Math.abs(keys.valueAt(10 * index) - us))),
    ).toBeLessThan(HALF_DEGREE_US);
    expect(laneOf(app, id, 1)).toBe(other);
    app.engine.sequences.travel(app.engine.library.sequences.find(id), 'undo');
    expect(laneOf(app, id, 2)).toBeUndefined();
  },
);

test('it counts in for three seconds, and ending it then changes nothing', async () => {
  const app = await startSimulatedApp();
  const id = addKeyed(app, { 1: SWEEP });
  const before = app.engine.library.sequences.find(id);
  const counts = [];
  app.engine.laneTakes.start(id, [1], ALL_TIME);
  for (const waitMs of [500, 1000, 1000, 499]) {
    app.network.send('#1P900T100');
    await app.clock.advance(waitMs);
    counts.push(app.read(app.engine.laneTakes.stateAtom).count);
  }
  app.engine.laneTakes.finish();
  expect(counts).toEqual([3, 2, 1, 1]);
  expect(app.engine.library.sequences.find(id)).toBe(before);
});

test('a take over a range ends by itself, leaves the rest as it was, and joins it with no jump', async () => {
  const app = await startDriving();
  const id = addKeyed(app, { 1: SWEEP, 2: SWEEP });
  const unmoved = laneOf(app, id, 2);
  app.bind('fader-1', joint(1));
  valueOf(app.engine.laneTakes.start(id, [1, 2], { fromMs: 3000, toMs: 7000 }));
  await app.hold({ 'fader-1': -0.8 }, COUNT_IN_MS + 4010);
  expect(app.read(app.engine.laneTakes.stateAtom)).toBeNull();

  const valuesUs = Array.from({ length: 1001 }, (_, index) =>
    laneOf(app, id, 1).valueAt(10 * index),
  );
  valuesUs.forEach((us, index) => {
    if (index <= 300 || index >= 700) expect(us).toBeCloseTo(keysOf(SWEEP).valueAt(10 * index), 0);
    if (index >= 400 && index <= 600) expect(us).toBe(app.pulses()[1]);
  });
  expect(largestStep(valuesUs)).toBeLessThan(20);
  expect(laneOf(app, id, 2)).toBe(unmoved);
});

test('a mix is performed on top of the lanes of its joints, and plays back the same', async () => {
  const app = await startDriving();
  await app.place({ 1: 1000, 2: 1500 });
  const id = app.addSequence('Talk', [step({ 1: 1000 }, 100), step({ 1: 1800 }, 3900)]);
  const mix = app.addMix('Smile', { 1: 1400, 2: 1700 }, { 1: 1600, 2: 1300 });
  valueOf(app.engine.laneTakes.start(id, [mix.id], ALL_TIME));
  await app.clock.advance(COUNT_IN_MS + 1000);
  valueOf(app.drive.mixes.set(mix.id, 1, { timeMs: 1000 }));
  await app.clock.advance(3500);
  expect(app.pulses()).toEqual({ 1: 1900, 2: 1300 });
  app.engine.laneTakes.finish();
  expect(app.engine.library.sequences.find(id).steps.length).toBe(2);

  await app.place({ 1: 1000, 2: 1500 });
  valueOf(app.engine.player.play(id));
  await app.clock.advance(6000);
  expect(app.pulses()).toEqual({ 1: 1900, 2: 1300 });
});

test('a joint that is turned by hand is recorded, and is not driven meanwhile', async () => {
  const app = await startOnVirtualBoard('feetech-sts');
  await app.clock.advance(1000);
  const id = addKeyed(app, { 1: SWEEP, 2: SWEEP });
  valueOf(app.engine.servos.relax(2));
  valueOf(app.engine.laneTakes.start(id, [2], ALL_TIME));
  await app.clock.advance(COUNT_IN_MS);
  for (let atMs = 0; atMs < 11_000; atMs += 10) {
    app.bench.turnByHand(2, 1500 + 200 * gaze(atMs));
    await app.clock.advance(10);
  }
  expect(app.pulseUs(2)).toBeNull();
  app.engine.laneTakes.finish();
  const keys = laneOf(app, id, 2);
  expect(keys.length).toBeLessThan(45);
  for (let atMs = 500; atMs < 11_000; atMs += 500) {
    expect(Math.abs(keys.valueAt(atMs) - 1500 - 200 * gaze(atMs))).toBeLessThan(10);
  }
});

test.each(['Stop', 'an unplugged cable', 'a kill', 'a deleted sequence'])(
  'a take survives %s',
  async (mishap) => {
    const storage = createMemoryStorage();
    let app = await startSimulatedApp({ storage });
    await app.place({ 2: 1500 });
    const id = addKeyed(app, { 1: SWEEP });
    app.engine.laneTakes.start(id, [2], ALL_TIME);
    await app.clock.advance(COUNT_IN_MS + 500);
    app.network.send('#2P1900T1000');
    await app.clock.advance(1300);
    await app.engine.library.saver.flush();

    if (mishap === 'Stop') app.engine.stop();
    if (mishap === 'an unplugged cable') app.line.unplug('detached');
    if (mishap === 'a kill') app = await startSimulatedApp({ storage });
    if (mishap === 'a deleted sequence')
      app.engine.sequences.remove(app.engine.library.sequences.find(id));
    await app.clock.advance(10);
    const keys = laneOf(app, app.engine.library.sequences.all()[0].id, 2);
    expect([0, 1000, 1600].map((atMs) => Math.round(keys.valueAt(atMs) / 10))).toEqual([
      150, 170, 190,
    ]);
    expect(app.read(app.engine.laneTakes.stateAtom)).toBeNull();
    expect(app.engine.library.laneTakes.all()).toEqual([]);
  },
);

test('a wheel that was turning as the take ended comes to rest in its lane', async () => {
  const app = await startSimulatedApp();
  app.setUp(2, { continuous: true });
  const id = addKeyed(app, { 1: SWEEP });
  app.engine.laneTakes.start(id, [2], { fromMs: 2000, toMs: 5000 });
  app.network.send('#2P1700T100');
  await app.clock.advance(COUNT_IN_MS + 3100);
  expect([1000, 3500, 6000].map((atMs) => laneOf(app, id, 2).valueAt(atMs))).toEqual([
    1500, 1700, 1500,
  ]);
});

test("a pad's other axis leaves a playing joint alone", async () => {
  const app = await startDriving();
  const id = addKeyed(app, { 1: SWEEP });
  app.bind('left-x', joint(1));
  app.bind('left-y', joint(2));
  app.engine.laneTakes.start(id, [2], ALL_TIME);
  await app.hold({ 'left-x': -0.9, 'left-y': 0.5 }, COUNT_IN_MS + 10_100);
  app.engine.laneTakes.finish();
  await app.clock.advance(2000);
  expect(app.pulses()).toEqual({ 1: 2000, 2: 2000 });
  expect(laneOf(app, id, 2).valueAt(5000)).toBe(2000);
});

test('a wheel under an armed mix rests when its performer is lost, and one on a slider when the take ends', async () => {
  const app = await startDriving();
  [1, 2].forEach((channel) => app.setUp(channel, { continuous: true }));
  const mix = app.addMix('Throttle', { 1: 1200 }, { 1: 1800 });
  valueOf(app.engine.laneTakes.start(app.addSequence('Trip', []), [mix.id, 2], ALL_TIME));
  valueOf(app.drive.mixes.set(mix.id, 1, { input: app.hand }));
  valueOf(app.engine.laneTakes.perform(2, 1700));
  await app.clock.advance(COUNT_IN_MS + 1000);
  expect(app.pulses()).toEqual({ 1: 1800, 2: 1700 });
  app.engine.motion.release((input) => input === app.hand);
  await app.clock.advance(210);
  expect(app.pulses()).toEqual({ 1: 1500, 2: 1700 });
  app.engine.laneTakes.finish();
  await app.clock.advance(10);
  expect(app.pulses()).toEqual({ 1: 1500, 2: 1500 });
});
