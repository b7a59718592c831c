import { defaultJoint } from '../../src/model/joints/joint';
import { startSimulatedApp, step } from '../support/simulated/simulatedApp';

test('limits hold for every source', async () => {
  const { engine, clock, line, network, read, setUp, saveGroup, addSequence } =
    await startSimulatedApp();
  saveGroup(1, { 1: 2400 });
  const id = addSequence('reach', [step({ 1: 1500 }, 100), step({ 1: 2400 }, 100)]);
  setUp(1, { minUs: 1000, maxUs: 2000 });
  const reason = 'channel 1 pulse 2400 is outside 1000-2000';
  engine.control.setLive(true);

  network.send('#2P1500#1P2400T100');
  expect(network.takeAnswers()).toEqual([`ERR ${reason}`]);
  expect(read(engine.groups.cardsAtom)[0].fault).toBe(reason);
  expect(engine.groups.run({ groups: [1], count: null })).toEqual({ ok: false, reason });
  expect(engine.player.play(id)).toEqual({ ok: false, reason: `step 2: ${reason}` });
  expect(engine.control.setPulse(1, 2400).ok).toBe(false);
  expect(engine.control.row(1).pulseUs).toBe(2000);
  await clock.advance(1000);
  expect(line.lines()).toEqual([]);
});

test('a mirror moves in the same line, within both limits, and is never fought', async () => {
  const { engine, clock, line, network, setUp } = await startSimulatedApp();
  setUp(2, { mirrors: 1, homeUs: 1400, minUs: 1000 });
  for (const text of [
    '#1P1700T100',
    '#2P1300#1P1600T100',
    '#1P1901',
    '#2P1400',
    '#1P1700#2P1700',
  ]) {
    network.send(text);
  }
  await clock.advance(100);
  expect(line.lines()).toEqual(['#1P1700#2P1200T100', '#1P1600#2P1300T100']);
  expect(network.takeAnswers()).toEqual([
    'ERR channel 2 pulse 999 is outside 1000-2500 (it mirrors channel 1)',
    ...new Array(2).fill('ERR channel 2 mirrors channel 1: move that one instead'),
  ]);
  expect(engine.joints.wiring().channels.get(1)?.rangeUs).toEqual({ min: 500, max: 1900 });
  for (const [channel, mirrors] of [
    [3, 2],
    [1, 4],
    [5, 5],
  ]) {
    expect(engine.joints.save({ ...defaultJoint(channel), mirrors }).ok).toBe(false);
  }
});

test('the speed cap measures from the farthest limit, then from the estimate', async () => {
  const { clock, line, network, setUp } = await startSimulatedApp();
  setUp(1, { minUs: 1000, maxUs: 2000, speedCapUsPerS: 1000 });
  network.send('#1P1200T100');
  await clock.advance(2000);
  network.send('#1P2000T100');
  await clock.advance(400);
  network.send('#1P1200');
  await clock.advance(2000);
  network.send('#1P1250T100');
  expect(line.lines()).toEqual(['#1P1200T800', '#1P2000T800', '#1P1200T400', '#1P1250T100']);
});

test('a capped move longer than the board allows is cut, until a newer command takes over', async () => {
  const { clock, line, network, setUp, place } = await startSimulatedApp();
  await place({ 1: 1000, 2: 1000 });
  setUp(1, { speedCapUsPerS: 300 });
  network.send('#1P1900#2P1300T100');
  await clock.advance(1500);
  network.send('#2P1000T100');
  await clock.advance(10_000);
  expect(line.lines()).toEqual([
    '#1P1300#2P1100T1000',
    '#1P1600#2P1200T1000',
    '#2P1000T100',
    '#1P1900T1000',
  ]);
});

test('Home all moves known channels together and wakes the rest one at a time', async () => {
  const { engine, clock, line, setUp, place } = await startSimulatedApp();
  for (let channel = 5; channel <= 16; channel++) setUp(channel, { hidden: true });
  setUp(2, { homeUs: 900 });
  await place({ 1: 2000, 3: 2000 });
  const startMs = clock.nowMs();
  engine.control.homeAll();
  await clock.advance(5000);
  expect(line.lines()).toEqual(['#1P1500#3P1500T500', '#2P900T500', '#4P1500T500']);
  expect(line.writes.map(({ atMs }) => atMs - startMs)).toEqual([0, 500, 1000]);
});

test('calibration creeps from a known position, and past a limit only when asked', async () => {
  const { engine, clock, line, setUp } = await startSimulatedApp();
  setUp(1, { maxUs: 1530 });
  expect(engine.calibration.creep(1, 10).ok).toBe(false);
  engine.calibration.wake(1);
  for (const pastLimits of [false, false, false, true]) {
    await clock.advance(1000);
    engine.calibration.creep(1, 500, { pastLimits });
  }
  expect(line.lines()).toEqual(['#1P1500T1000', '#1P1525T100', '#1P1530T100', '#1P1555T100']);
});

describe('a continuous-rotation channel', () => {
  async function drive(...datagrams: string[]) {
    const app = await startSimulatedApp();
    app.setUp(1, { continuous: true, homeUs: 1490 });
    for (const text of datagrams) {
      await app.clock.advance(100);
      app.network.send(text);
    }
    app.line.take();
    return app;
  }

  test('goes to neutral 500 ms after its stream falls silent, and not before', async () => {
    const { clock, line } = await drive('#1P2000T100', '#1P2000T100', '#2P900T100');
    await clock.advance(499);
    expect(line.lines()).toEqual([]);
    await clock.advance(1);
    expect(line.lines()).toEqual(['#1P1490T100']);
    await clock.advance(5000);
    expect(line.lines()).toHaveLength(1);
  });

  test('keeps turning after a one-off command', async () => {
    const { clock, line } = await drive('#1P2000T100', '#2P900T100');
    await clock.advance(5000);
    expect(line.lines()).toEqual([]);
  });

  test('is left alone once someone else has taken it', async () => {
    const { engine, clock, line } = await drive('#1P2000T100', '#1P2000T100');
    engine.motion.move({ targets: [{ channel: 1, pulseUs: 1800 }], timeMs: 100 });
    await clock.advance(5000);
    expect(line.lines()).toEqual(['#1P1800T100']);
  });
});

test.each(['#1G', '#1GC5'])('a capped pose stays slow when %s follows it', async (text) => {
  const { clock, line, network, setUp, place, saveGroup } = await startSimulatedApp({
    groupRun: 'both',
  });
  await place({ 1: 1000 });
  setUp(1, { speedCapUsPerS: 100 });
  saveGroup(1, { 1: 2000 });
  network.send(text);
  await clock.advance(20_000);
  const pulsesUs = line.lines().flatMap((one) => /P(\d+)/.exec(one)?.slice(1).map(Number) ?? []);
  const stridesUs = pulsesUs.map((pulseUs, index) => pulseUs - (pulsesUs[index - 1] ?? 1000));
  expect(Math.max(...stridesUs)).toBeLessThanOrEqual(100);
  expect(pulsesUs.at(-1)).toBe(2000);
});

test.each([
  ['has no line ending', 'none', 'servo'],
  ['joins unfinished text', 'crlf', 'raw'],
])('the speed cap does not trust a Terminal move that %s', async (_, lineEnding, mode) => {
  const { engine, clock, line, network, setUp, place } = await startSimulatedApp({ lineEnding });
  await place({ 1: 1000 });
  setUp(1, { minUs: 1000, maxUs: 2000, speedCapUsPerS: 1000 });
  engine.motion.raw(Buffer.from('x'));
  engine.terminal.send('#1P2000T1000', mode);
  await clock.advance(2000);
  network.send('#1P2000T100');
  await clock.advance(100);
  expect(line.lines().at(-1)).toBe('#1P2000T1000');
});

test.each([
  ['a stored program', ({ network }) => network.send('#1G')],
  ['raw text', ({ engine }) => engine.motion.raw(Buffer.from('x\r\n'))],
  ['a replug', ({ line }) => (line.unplug(), line.plug())],
])('after %s a capped move takes as long as it would from the farthest limit', async (_, act) => {
  const app = await startSimulatedApp({ groupRun: 'board' });
  await app.place({ 1: 1400 });
  app.setUp(1, { minUs: 1000, maxUs: 2000, speedCapUsPerS: 250 });
  act(app);
  await app.clock.advance(100);
  app.line.take();
  app.network.send('#1P2000T100');
  await app.clock.advance(10_000);
  expect(app.line.lines()).toEqual([1550, 1700, 1850, 2000].map((us) => `#1P${us}T1000`));
});

test.each([
  [{ maxUs: 2400 }, ['#1P900T100']],
  [{ speedCapUsPerS: 5000 }, ['#1P900T100']],
  [{ continuous: true }, ['#1P900T100']],
  [{ name: 'Elbow' }, ['#1P900T100', '#1G', '#2G']],
])('with %j and no Group run chosen, #1G and #2G write %j', async (joint, lines) => {
  const { clock, line, network, setUp, saveGroup } = await startSimulatedApp();
  setUp(2, joint);
  saveGroup(1, { 1: 900 });
  network.send('#1G\n#2G');
  await clock.advance(1000);
  expect(line.lines()).toEqual(lines);
});

test('renaming a joint, or setting up another, does not stop its move', async () => {
  const { clock, line, network, setUp, place } = await startSimulatedApp();
  await place({ 1: 1000 });
  setUp(1, { speedCapUsPerS: 100 });
  network.send('#1P1200T100');
  setUp(1, { speedCapUsPerS: 100, name: 'Elbow' });
  setUp(2, { maxUs: 2000 });
  await clock.advance(5000);
  expect(line.lines()).toEqual(['#1P1100T1000', '#1P1200T1000']);
});

test('a move that is heading past a new limit is stopped', async () => {
  const { clock, line, network, setUp } = await startSimulatedApp();
  network.send('#1P2400T1000');
  await clock.advance(100);
  setUp(1, { maxUs: 2000 });
  expect(line.lines()).toEqual(['#1P2400T1000', '#STOP']);
});

test('a nudge takes one joint out of Home all, and the others go on', async () => {
  const { engine, clock, line, setUp } = await startSimulatedApp();
  for (let channel = 4; channel <= 16; channel++) setUp(channel, { hidden: true });
  engine.control.setLive(true);
  engine.control.homeAll();
  engine.control.nudge(2, 10);
  await clock.advance(5000);
  expect(line.lines()).toEqual(['#1P1500T500', '#2P1510T500', '#3P1500T500']);
});

test('Wake keeps to limits that are not stored yet, and a creep during Return does not lurch', async () => {
  const { engine, clock, line } = await startSimulatedApp({ baud: 4_000_000 });
  engine.calibration.wake(1, { min: 2100, max: 2300 });
  await clock.advance(2000);
  engine.calibration.wake(1);
  await clock.advance(500);
  engine.calibration.creep(1, 5);
  expect(line.lines()).toEqual(['#1P2100T1000', '#1P1500T1000', '#1P1805T100']);
});

test('the speed readout keeps to the caps', async () => {
  const { engine, setUp } = await startSimulatedApp();
  setUp(1, { speedCapUsPerS: 200 });
  engine.control.setPulse(1, 2500);
  expect(engine.control.speedPerMs()).toBe(0.2);
});

test('LIMITS names what has been set, and the servos that are known to rest', async () => {
  const { network, setUp, place } = await startSimulatedApp();
  setUp(2, { name: 'Elbow', maxUs: 2000 });
  await place({ 1: 1000 });
  network.send('#2P900T100\nLIMITS');
  expect(network.takeAnswers()).toEqual([
    'LIMITS {"joints":[{"channel":2,"max":2000}],"locked":[],"resting":{"1":1000}}',
  ]);
});
