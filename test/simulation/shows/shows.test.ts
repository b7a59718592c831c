import { controlOf } from '../../../src/model/drive/controls';
import type { Show } from '../../../src/model/sequences/show';
import { SCREENS } from '../../../src/engine/motion/inputs';
import { createFakeClock } from '../../support/simulated/fakeClock';
import {
  createMemoryStorage,
  startSimulatedApp,
  step,
  valueOf,
} from '../../support/simulated/simulatedApp';

const MINUTE_MS = 60_000;

/** Sequences A, B and C move channels 1 to 3 for a second each, with a pause of two after each. */
async function startWithShow(
  chosen: (ids: Record<string, string>) => Partial<Show> = () => ({}),
  options: Parameters<typeof startSimulatedApp>[0] = {},
) {
  const app = await startSimulatedApp(options);
  const { shows, library, motion } = app.engine;
  await app.place({ 1: 1500, 2: 1500, 3: 1500, 4: 1500, 5: 1500 });
  const ids = {
    a: app.addSequence('A', [step({ 1: 1600 }, 1000)]),
    b: app.addSequence('B', [step({ 2: 1600 }, 1000)]),
    c: app.addSequence('C', [step({ 3: 1600 }, 1000)]),
    blink: app.addSequence('Blink', [step({ 4: 1600 }, 300)]),
    glance: app.addSequence('Glance', [step({ 5: 1600 }, 900)]),
  };
  library.poses.put({ id: 'park', name: 'Park', values: { 6: 1200 }, createdAt: 1 });
  const id = valueOf(shows.create('Evening'));
  const acts = [ids.a, ids.b, ids.c].map((sequenceId) => ({ sequenceId, pauseMs: 2000 }));
  valueOf(shows.update(id, { acts, ...chosen(ids) }));

  const startMs = app.clock.nowMs();
  const moves: [channel: number, atMs: number][] = [];
  motion.events.on('written', ({ targets }) =>
    moves.push([targets[0]!.channel, app.clock.nowMs() - startMs]),
  );
  return {
    ...app,
    shows,
    id,
    ids,
    moves,
    timesOf: (wanted: number) =>
      moves.flatMap(([channel, atMs]) => (channel === wanted ? atMs : [])),
    isRunning: () => app.read(shows.stateAtom) !== null,
  };
}

test('a show plays its sequences in order with their pauses, then parks and relaxes', async () => {
  const app = await startWithShow(() => ({ parkPoseId: 'park', relaxes: true }), {
    board: 'ssc-32',
  });
  valueOf(app.shows.start(app.id));
  await app.clock.advance(7500);
  expect(app.moves).toEqual([
    [1, 0],
    [2, 3000],
    [3, 6000],
    [6, 7000],
  ]);
  expect(app.engine.servos.relaxed()).toEqual([]);
  await app.clock.advance(5000);
  expect(app.engine.servos.relaxed()).toEqual(expect.arrayContaining([1, 2, 3, 6]));
  expect(app.isRunning()).toBe(false);
  expect(app.errors()).toEqual([]);
});

test('shuffled, each pass has every sequence once, and none plays twice running', async () => {
  const app = await startWithShow(() => ({ shuffled: true, repeat: 'loop' }));
  app.shows.start(app.id);
  await app.clock.advance(40 * 9000 - 1);
  const played = app.moves.map(([channel]) => channel).join('');
  const passes = played.match(/.../g)!;
  expect(passes.map((pass) => [...pass].sort().join(''))).toEqual(Array(40).fill('123'));
  expect(new Set(passes).size).toBeGreaterThan(1);
  expect(played).not.toMatch(/(.)\1/);
});

test('idle sequences come at uneven moments, and only where they fit into a pause', async () => {
  const app = await startWithShow(({ a, blink, glance }) => ({
    repeat: 'loop',
    acts: [{ sequenceId: a!, pauseMs: 19_000 }],
    idles: [
      { sequenceId: blink!, everyMs: 2000 },
      { sequenceId: glance!, everyMs: 8000 },
    ],
  }));
  app.shows.start(app.id);
  await app.clock.advance(10 * MINUTE_MS - 1);
  const [blinks, glances] = [4, 5].map((channel) => app.timesOf(channel).map((ms) => ms % 20_000));
  expect(app.timesOf(1)).toEqual(Array.from({ length: 30 }, (_, pass) => pass * 20_000));
  expect(blinks!.filter((atMs) => atMs < 1000 || atMs > 19_710)).toEqual([]);
  expect(glances!.filter((atMs) => atMs < 1000 || atMs > 19_110)).toEqual([]);
  expect(glances!.length).toBeGreaterThanOrEqual(30);
  expect(new Set(blinks).size).toBeGreaterThan(2 * glances!.length);
});

test('on an interval it starts on the minute, and stays parked in between', async () => {
  const app = await startWithShow(({ a, blink }) => ({
    acts: [{ sequenceId: a!, pauseMs: 2000 }],
    idles: [{ sequenceId: blink!, everyMs: 1000 }],
    repeat: 'interval',
    intervalMs: MINUTE_MS,
    parkPoseId: 'park',
  }));
  app.shows.start(app.id);
  await app.clock.advance(2.5 * MINUTE_MS);
  expect(app.timesOf(1)).toEqual([0, 60_000, 120_000]);
  expect(app.timesOf(6)).toEqual([1000, 61_000, 121_000]);
  expect(app.timesOf(4)).toEqual([]);

  valueOf(app.shows.start(app.id));
  expect(app.timesOf(1).at(-1)).toBe(150_000);
  expect(app.shows.start(app.id)).toMatchObject({ reason: '"Evening" is already running' });
});

test('timers that are always late add up to nothing over an hour', async () => {
  const exact = createFakeClock();
  const clock = { ...exact, at: (atMs: number, task: () => void) => exact.at(atMs + 7, task) };
  const app = await startWithShow(() => ({ repeat: 'loop' }), { clock });
  app.shows.start(app.id);
  await app.clock.advance(60 * MINUTE_MS + 500);
  expect(app.timesOf(1).at(-1)).toBe(60 * MINUTE_MS + 7);
});

test('it outlasts the screens, and keeps the phone awake through its pauses', async () => {
  const app = await startWithShow(() => ({ repeat: 'loop' }));
  app.engine.drive.controls.change([controlOf('button-1', { job: { kind: 'show', id: app.id } })]);
  valueOf(app.engine.drive.work({ 'button-1': 1 }, { parent: SCREENS }));
  const reportCount = app.background.reports.length;
  app.engine.motion.releaseScreens();
  await app.clock.advance(MINUTE_MS - 1);
  expect(app.moves).toHaveLength(20);
  expect(app.background.reports.slice(reportCount - 1)).toMatchObject([{ playing: true }]);
});

type App = Awaited<ReturnType<typeof startWithShow>>;
const ENDINGS: Record<string, (app: App) => unknown> = {
  Stop: (app) => app.engine.stop(),
  'Stop over UDP': (app) => app.network.send('#STOP'),
  'a command for one of its joints': (app) => app.network.send('#1P1400T100'),
  'a command for a joint that it has yet to move': (app) => app.network.send('#3P1400T100'),
  'deleting it': (app) => app.shows.remove(app.id),
  'another robot': (app) => app.engine.robots.create({ name: 'Other' }),
  'Disconnect and Connect': async ({ engine, clock }) => {
    await Promise.all([engine.connection.disconnect(), clock.advance(100)]);
    void engine.connection.connect();
  },
};

describe.each(Object.keys(ENDINGS))('%s', (ending) => {
  test.each([500, 2000, 7300, 30_000])('ends it for good at %i ms', async (atMs) => {
    const app = await startWithShow(({ blink }) => ({
      idles: [{ sequenceId: blink!, everyMs: 500 }],
      repeat: 'interval',
      intervalMs: MINUTE_MS,
      parkPoseId: 'park',
    }));
    app.shows.start(app.id);
    await app.clock.advance(atMs);
    await ENDINGS[ending]!(app);
    await app.clock.advance(50);
    app.moves.length = 0;
    await app.clock.advance(5 * MINUTE_MS);
    expect(app.moves).toEqual([]);
    expect(app.isRunning()).toBe(false);
    expect(app.background.reports.at(-1)).toMatchObject({ playing: false, connected: true });
  });
});

test('a joint that the show does not use can be moved beside it', async () => {
  const app = await startWithShow();
  app.shows.start(app.id);
  await app.clock.advance(1500);
  app.network.send('#9P1400T100');
  await app.clock.advance(MINUTE_MS);
  expect(app.moves.map(([channel]) => channel)).toEqual([1, 9, 2, 3]);
});

test('finishing early goes straight to the park pose, and stops a wheel', async () => {
  const app = await startWithShow(() => ({ repeat: 'loop', parkPoseId: 'park' }));
  app.setUp(1, { continuous: true });
  app.shows.start(app.id);
  await app.clock.advance(500);
  valueOf(app.shows.finish());
  await app.clock.advance(MINUTE_MS);
  expect(app.engine.motion.board.commandedPose()).toMatchObject({ 1: 1500, 2: 1500, 6: 1200 });
  expect(app.isRunning()).toBe(false);
});

test('after a restart the show is there, and does not run', async () => {
  const storage = createMemoryStorage();
  const before = await startWithShow(() => ({ repeat: 'interval' }), { storage });
  before.shows.start(before.id);
  await before.clock.advance(MINUTE_MS);
  const after = await startSimulatedApp({ storage });
  await after.clock.advance(60 * MINUTE_MS);
  expect(after.engine.library.shows.all()).toEqual(before.engine.library.shows.all());
  expect(after.line.take()).toEqual([]);
});

test('a fault that would come later refuses the start', async () => {
  const app = await startWithShow(() => ({ parkPoseId: 'park' }));
  const refusal = () => (app.shows.start(app.id) as { reason?: string }).reason;
  app.engine.poses.remove('park');
  expect(refusal()).toBe('the park pose has been deleted');
  app.setUp(3, { maxUs: 1550 });
  expect(refusal()).toMatch(/^"C": step 1: .*1550/);
  app.engine.library.sequences.remove(app.engine.library.sequences.find(app.ids.b)!);
  expect(refusal()).toBe('a sequence of the show has been deleted');
  expect(app.moves).toEqual([]);
});
