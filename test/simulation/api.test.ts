import { openSession } from '../../src/api/session';
import { createClient } from '../../src/client/createClient';
import { startSimulatedApp, step, wideLine } from '../support/simulated/simulatedApp';

async function startWithClient(options = {}) {
  const app = await startSimulatedApp(options);
  const screen = { batches: [], taken: Promise.resolve() };
  let session;
  const client = createClient(
    (deliver) =>
      (session = openSession(app.engine, (changes) => {
        screen.batches.push({ atMs: app.clock.nowMs(), keys: changes.map(([key]) => key) });
        deliver(structuredClone(changes));
        return screen.taken;
      })),
  );
  await app.clock.advance(0);
  screen.batches.length = 0;

  async function stream(count: number) {
    for (let index = 1; index <= count; index++) {
      app.network.send(wideLine(2, 1000 + index));
      await app.clock.advance(5);
    }
    await app.clock.advance(500);
  }
  return { ...app, ...client, session, screen, stream };
}

test('a client starts with all plain state, and then hears only what it follows', async () => {
  const { read, screen, stream } = await startWithClient();
  expect(read('connection.session').state).toBe('connected');
  await stream(20);
  expect(screen.batches).toEqual([]);
});

test('state comes at most once a frame, and ends on the last value', async () => {
  const { read, follow, screen, stream } = await startWithClient();
  follow('joints.positionUs', 1, () => {});
  await stream(100);
  const gapsMs = screen.batches
    .slice(1)
    .map(({ atMs }, index) => atMs - screen.batches[index].atMs);
  expect(gapsMs.length).toBeGreaterThan(20);
  expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(16);
  expect(read('joints.positionUs', 1)).toBe(1100);
});

test('sixteen streamed rows come less often than two, and every number ends on its pulse', async () => {
  const { clock, network, read, follow, screen, stream } = await startWithClient();
  follow('control.rows', undefined, () => {});
  await stream(400);
  const batchesForTwo = screen.batches.splice(0).length;

  for (let index = 1; index <= 100; index++) {
    network.send(wideLine(16, 2000 + index));
    await clock.advance(20);
  }
  await clock.advance(500);

  expect(screen.batches.length).toBeLessThan(batchesForTwo / 2);
  const numbers = Object.values(read('control.rows')).map(({ numberUs }) => numberUs);
  expect(numbers).toEqual(Array(16).fill(2100));
});

test('a client that stalls is owed one batch, and delays no move', async () => {
  const { clock, line, read, follow, screen, stream } = await startWithClient();
  let recover;
  screen.taken = new Promise((resolve) => (recover = resolve));
  follow('control.rows', undefined, () => {});
  await stream(100);
  expect([screen.batches.length, line.lines().length]).toEqual([1, 100]);
  recover();
  await clock.advance(500);
  expect([screen.batches.length, read('control.rows')[1].pulseUs]).toEqual([2, 1100]);
});

test('an app that is out of sight is sent nothing, and catches up on its return', async () => {
  const { clock, read, follow, setPaused, screen, stream } = await startWithClient();
  follow('control.rows', undefined, () => {});
  setPaused(true);
  await stream(10);
  expect(screen.batches).toEqual([]);
  setPaused(false);
  await clock.advance(20);
  expect(read('control.rows')[1].pulseUs).toBe(1010);
});

test('a paused tab hears nothing, and on its return learns what the others were told', async () => {
  const app = await startWithClient();
  const tab = app.branch();
  const listener = jest.fn();
  app.follow('control.rows', undefined, () => {});
  tab.follow('control.rows', undefined, listener);
  tab.setPaused(true);
  await app.stream(10);
  expect(listener).not.toHaveBeenCalled();
  tab.setPaused(false);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a command acts at once, and is answered after the state that it changed', async () => {
  const { api, clock, line, read, follow } = await startWithClient();
  follow('control.rows', undefined, () => {});
  await clock.advance(1);
  void api.control.setLive(true);
  const shown = api.control.setPulse(1, 900, { send: true }).then(() => read('control.rows')[1]);
  expect(line.lines()).toEqual(['#1P900T500']);
  await clock.advance(500);
  expect((await shown).pulseUs).toBe(900);
});

test.each([
  ['control.setPulse', [1, '900', { send: true }]],
  ['control.setPulse', [1, 900]],
  ['control.nudge', [1, NaN]],
  ['control.sendAll', null],
  ['control.rows', []],
  ['constructor.name', []],
  ['app.choose', [{ lineUnclaimed: true }]],
  ['app.choose', [{ maxLogLines: 1 }]],
  ['remote.configure', [{ paused: true }]],
  ['connection.connect', ['/etc/passwd']],
])('%s with %j is refused, and changes nothing', async (name, args) => {
  const { engine, line, session } = await startWithClient();
  engine.control.setLive(true);
  const stateOf = () => [
    engine.library.settings.get(),
    engine.library.remote.get(),
    engine.control.row(1),
  ];
  const before = stateOf();
  expect(await session.call(name, args)).toEqual({ ok: false, reason: expect.any(String) });
  expect([line.lines(), stateOf(), engine.connection.isConnected()]).toEqual([[], before, true]);
});

test('a creep key that is held waits for the servo, and Stop ends it', async () => {
  const { api, clock, line, place } = await startWithClient();
  await place({ 1: 1500 });
  const withinUs = { min: 500, max: 2500 };
  const creep = (isRepeat) => api.joints.creep(1, 5, { pastLimits: false, withinUs, isRepeat });
  await creep(false);
  await creep(true);
  await clock.advance(150);
  await creep(true);
  await clock.advance(150);
  await api.app.stop();
  await clock.advance(150);
  expect((await creep(true)).ok).toBe(false);
  expect(line.lines()).toEqual(['#1P1505T100', '#1P1510T100', '#STOP']);
});

describe('when pages come and go', () => {
  const sway = (channel) => [step({ [channel]: 1000 }, 500), step({ [channel]: 2000 }, 500)];
  const answer = async () => {};

  async function startPlaying() {
    const app = await startSimulatedApp();
    app.engine.player.play(app.addSequence('page', sway(1)), { passes: Infinity });
    app.addSequence('script', sway(2));
    app.network.send('PLAY script 99');
    async function channelsMovedAfter(delayMs: number) {
      await app.clock.advance(delayMs);
      app.line.take();
      await app.clock.advance(1000);
      return [...new Set(app.line.take().map((text) => text[1]))].sort();
    }
    return { ...app, join: app.engine.screens.join, channelsMovedAfter };
  }

  test("a page's run ends 3 s after the last has gone, and a script's goes on", async () => {
    const { join, channelsMovedAfter } = await startPlaying();
    const [leave, leaveToo] = [join(answer), join(answer)];
    leave();
    expect(await channelsMovedAfter(5000)).toEqual(['1', '2']);
    leaveToo();
    expect(await channelsMovedAfter(1900)).toEqual(['1', '2']);
    expect(await channelsMovedAfter(150)).toEqual(['2']);
  });

  test('a reload ends nothing', async () => {
    const { clock, join, channelsMovedAfter } = await startPlaying();
    join(answer)();
    await clock.advance(2900);
    join(answer);
    expect(await channelsMovedAfter(10_000)).toEqual(['1', '2']);
  });

  test.each([
    [5000, ['1', '2']],
    [8000, ['2']],
  ])('a page that hangs for %i ms leaves channels %j moving', async (hangMs, moving) => {
    const { clock, join, channelsMovedAfter } = await startPlaying();
    const recovered = new Promise<void>((resolve) => clock.at(clock.nowMs() + hangMs, resolve));
    join(() => recovered);
    expect(await channelsMovedAfter(20_000)).toEqual(moving);
  });
});
