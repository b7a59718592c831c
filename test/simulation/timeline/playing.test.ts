import { startDriving } from '../../support/simulated/driving';
import { addKeyed, keysOf, type PlainKey } from '../../support/simulated/keys';
import { startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import {
  createMemoryStorage,
  startSimulatedApp,
  step,
  valueOf,
} from '../../support/simulated/simulatedApp';

const NOD: PlainKey[] = [
  [0, 1500],
  [1050, 1900, 'ease-in-out'],
  [2230, 1200, 'ease-in-out'],
  [3000, 1500, 'ease-out'],
];

test.each(['standard', 'torobot-16', 'rtrobot-16', 'maestro-6', 'lx-16a'] as const)(
  'on the board %s, the servo follows the keys and a loop keeps its time',
  async (board) => {
    const app = await startOnVirtualBoard(board);
    await app.clock.advance(1000);
    await app.place({ 1: 1500 });
    const id = addKeyed(app, { 1: NOD });
    valueOf(app.engine.player.play(id, { passes: 3 }));
    let worstUs = 0;
    for (let atMs = 10; atMs < 9000; atMs += 10) {
      await app.clock.advance(10);
      worstUs = Math.max(worstUs, Math.abs(app.pulseUs(1) - keysOf(NOD).valueAt(atMs % 3000)));
    }
    // A Torobot steps every 20 ms, which at this speed is 18 µs by itself.
    expect(worstUs).toBeLessThan(25);
    expect(app.engine.player.playheadMs(id)).toBeCloseTo(2990);
    await app.clock.advance(11);
    expect(app.read(app.engine.player.statesAtom)).toEqual({});
  },
);

test('the way to the first key, and back to it for a loop, is unhurried', async () => {
  const app = await startSimulatedApp();
  await app.place({ 1: 600 });
  app.engine.player.play(
    addKeyed(app, {
      1: [
        [0, 1000],
        [200, 1300],
      ],
    }),
    { passes: 2 },
  );
  await app.clock.advance(5000);
  const pass = ['#1P1150T100', '#1P1300T100'];
  expect(app.line.lines()).toEqual(['#1P1000T800', ...pass, '#1P1000T600', ...pass]);
});

test('a track overrides the steps for its joint, and a joint at rest is left out', async () => {
  const app = await startSimulatedApp();
  await app.place({ 1: 1000, 2: 1000 });
  const steps = [step({ 1: 2000, 2: 1000 }, 200), step({ 2: 1200 }, 200)];
  app.engine.player.play(
    addKeyed(
      app,
      {
        1: [
          [0, 1000],
          [200, 1100],
        ],
      },
      steps,
    ),
  );
  await app.clock.advance(1000);
  expect(app.line.lines()).toEqual([
    '#1P1050#2P1000T100',
    '#1P1100T100',
    '#2P1100T100',
    '#2P1200T100',
  ]);
});

test('a capped joint falls behind and still arrives, while the others keep time', async () => {
  const app = await startSimulatedApp();
  await app.place({ 1: 1000, 2: 1000 });
  app.setUp(1, { speedCapUsPerS: 1000 });
  const dash: PlainKey[] = [
    [0, 1000],
    [200, 1400],
  ];
  app.engine.player.play(addKeyed(app, { 1: dash, 2: dash }));
  await app.clock.advance(1000);
  expect(app.line.lines().join(' ')).toMatch(
    /^#1P1100#2P1200T100 #1P1200#2P1400T100 #1P1300T10\d #1P1400T10\d$/,
  );
});

test('a slow wire gets fewer frames in the same time', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  const joints = Array.from({ length: 16 }, (_, index) => index + 1);
  await app.place(Object.fromEntries(joints.map((joint) => [joint, 1500])));
  const id = addKeyed(app, Object.fromEntries(joints.map((joint) => [joint, NOD])));
  app.engine.player.play(id);
  await app.clock.advance(3001);
  expect(app.engine.player.playheadMs(id)).toBeNull();
  expect(app.line.lines().length).toBeLessThan(13);
  expect(app.line.lines().join()).toMatch(/#16P1900.*#16P1200.*#16P1500T\d+$/);
});

test('a key outside the limits is refused before anything moves', async () => {
  const app = await startSimulatedApp();
  app.setUp(1, { maxUs: 1800 });
  expect(app.engine.player.play(addKeyed(app, { 1: NOD }))).toEqual({
    ok: false,
    reason: 'a key on the timeline: channel 1 pulse 1900 is outside 500-1800',
  });
  expect(app.line.lines()).toEqual([]);
});

test('a wheel rests through the lead-in, a pause and the end', async () => {
  const app = await startSimulatedApp();
  app.setUp(2, { continuous: true });
  const id = addKeyed(app, { 1: [[1000, 1000]], 2: [[0, 1700]] });
  const wheelUs = async (afterMs: number) => {
    await app.clock.advance(afterMs);
    return app.engine.motion.board.commandedPose()[2];
  };
  app.engine.player.play(id);
  expect([await wheelUs(500), await wheelUs(800)]).toEqual([1500, 1700]);
  app.engine.player.pause(id);
  expect(await wheelUs(500)).toBe(1500);
  app.engine.player.resume(id);
  expect([await wheelUs(200), await wheelUs(1000)]).toEqual([1700, 1500]);
});

test('Step goes from key to key', async () => {
  const app = await startSimulatedApp();
  const id = addKeyed(app, { 1: NOD });
  for (const [atMs, pulseUs] of NOD.slice(1, 3)) {
    valueOf(app.engine.player.step(id));
    await app.clock.advance(5000);
    expect(app.engine.player.playheadMs(id)).toBe(atMs);
    expect(app.engine.motion.board.commandedPose()[1]).toBe(pulseUs);
  }
});

test('motion follows a conductor whose clock is off, and tells it of every start and stop', async () => {
  const { clock, engine, ...app } = await startSimulatedApp();
  await app.place({ 1: 1000 });
  const calls = [];
  let started = { fromMs: 0, atMs: 0 };
  const positionMs = () => started.fromMs + 1.01 * (clock.nowMs() - started.atMs);
  engine.player.conductWith(() => ({
    isReady: () => true,
    positionMs,
    start(fromMs, speed) {
      started = { fromMs, atMs: clock.nowMs() };
      calls.push([Math.round(fromMs / 1000), speed]);
    },
    stop: () => calls.push('stop'),
  }));
  const id = addKeyed(
    { ...app, engine },
    {
      1: [
        [0, 1000],
        [60_000, 2000],
      ],
    },
  );
  engine.player.play(id, { passes: 2 });
  await clock.advance(50_000);
  expect(Math.abs(engine.player.playheadMs(id) - positionMs())).toBeLessThan(2);
  engine.player.pause(id);
  await clock.advance(1000);
  engine.player.resume(id);
  await clock.advance(15_000);
  engine.stop();
  expect(calls).toEqual([[0, 1], 'stop', [51, 1], 'stop', [0, 1], 'stop']);
});

test('a lane that is written from samples is thinned, stored and undone', async () => {
  const storage = createMemoryStorage();
  const { engine, addSequence } = await startSimulatedApp({ storage });
  const id = addSequence('Jaw', []);
  const samples = Array.from({ length: 500 }, (_, index) => ({
    atMs: 20 * index,
    value: 1500 + 400 * Math.sin(index / 25),
  }));
  valueOf(await engine.timeline.writeLane(id, 3, samples));
  await engine.library.saver.flush();

  const reopened = await startSimulatedApp({ storage });
  const [{ lane, keys }] = reopened.engine.library.sequences.find(id).tracks;
  expect(lane).toBe(3);
  expect(keys.length).toBeLessThan(25);
  const missesUs = samples.map(({ atMs, value }) => Math.abs(keys.valueAt(atMs) - value));
  expect(Math.max(...missesUs)).toBeLessThan(2000 / 360);
  engine.sequences.travel(engine.library.sequences.find(id), 'undo');
  expect(engine.library.sequences.find(id).tracks).toBeUndefined();
});

test('a sequence with keys can be a gait on a pad', async () => {
  const app = await startDriving({ board: 'ssc-32', baud: 115_200 });
  app.bind('left-y', { kind: 'gaits', low: null, high: addKeyed(app, { 1: NOD }), stand: null });
  await app.hold({ 'left-y': 1 }, 3000);
  const pulsesUs = app.takePulses(1);
  expect([Math.min(...pulsesUs), Math.max(...pulsesUs)]).toEqual([
    expect.closeTo(1200, -1),
    expect.closeTo(1900, -1),
  ]);
});
