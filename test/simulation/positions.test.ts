import { startSimulatedApp, type SimulatedApp } from '../support/simulated/simulatedApp';

/** Channel 1 may go from 1000 to 2000 at one microsecond a millisecond, so T is the distance. */
async function startCapped(board = 'ssc-32') {
  const app = await startSimulatedApp({ board, baud: 4_000_000, groupRun: 'board' });
  app.setUp(1, { minUs: 1000, maxUs: 2000, speedCapUsPerS: 1000 });
  return app;
}

async function timeOf({ clock, line, network }: SimulatedApp, text: string) {
  network.send(text);
  await clock.advance(10_000);
  return Number(/T(\d+)$/.exec(line.lines().at(-1))?.[1]);
}

const about = (value: number) => expect.closeTo(value, -0.7);

describe('a speed cap measures from', () => {
  test.each([
    [1000, 600],
    [2000, 900],
  ])('the farthest that a first move may have got: to %i takes %i ms', async (toUs, timeMs) => {
    const app = await startCapped();
    app.network.send('#1P1200T800');
    await app.clock.advance(400);
    expect(await timeOf(app, `#1P${toUs}`)).toEqual(about(timeMs));
  });

  test('where Stop halted the servo', async () => {
    const app = await startCapped();
    await app.place({ 1: 1000 });
    app.network.send('#1P2000');
    await app.clock.advance(300);
    await timeOf(app, '#STOP');
    expect(await timeOf(app, '#1P2000')).toEqual(about(700));
  });

  test('the farthest that it may be, when Stop halted its first move', async () => {
    const app = await startCapped();
    app.network.send('#1P2000');
    await app.clock.advance(300);
    await timeOf(app, '#STOP');
    expect(await timeOf(app, '#1P2000')).toEqual(about(700));
  });

  test.each([
    ['a stored program', ({ network }: SimulatedApp) => network.send('#1G')],
    ['raw text', ({ engine }: SimulatedApp) => engine.motion.raw(Buffer.from('x\r\n'))],
    ['a replug', ({ line }: SimulatedApp) => (line.unplug(), line.plug())],
  ])('the farthest limit after %s', async (_, unsettle) => {
    const app = await startCapped();
    await app.place({ 1: 1100 });
    unsettle(app);
    await app.clock.advance(100);
    expect(await timeOf(app, '#1P1200')).toBe(800);
  });

  test('the target of a raw line that is sure to be played', async () => {
    const app = await startCapped();
    app.engine.motion.raw(Buffer.from('#1P1100T0\r\n'));
    expect(await timeOf(app, '#1P1300')).toBe(200);
  });

  test('the end of the last move, on a board that queues them', async () => {
    const app = await startCapped('torobot-16');
    await app.place({ 1: 1000 });
    expect(await timeOf(app, '#1P2000T100\n#1P1700T100')).toBe(300);
  });
});

test('the slowest joint sets the time of a move, and a move with no T gets none without a cap', async () => {
  const app = await startCapped();
  app.setUp(2, { speedCapUsPerS: 1000 });
  await app.place({ 1: 1000, 2: 1000 });
  expect(await timeOf(app, '#1P1900#2P1100')).toBe(900);
  expect(await timeOf(app, '#3P1900')).toBeNaN();
  expect(await timeOf(app, '#3P1000T0')).toBe(0);
});

test('a mirror stays exact in every part of a capped move', async () => {
  const { clock, line, network, setUp, place } = await startSimulatedApp();
  setUp(2, { mirrors: 1 });
  await place({ 1: 1500 });
  setUp(1, { speedCapUsPerS: 100 });
  network.send('#1P1651T100');
  await clock.advance(5000);
  expect(line.lines()).toEqual(['#1P1576#2P1424T755', '#1P1651#2P1349T755']);
  expect(line.writes[1].landsAtMs - line.writes[0].landsAtMs).toBeCloseTo(755);
});

test('new limits stop a capped move that is under way, and say so', async () => {
  const { clock, line, network, setUp, place, errors } = await startSimulatedApp();
  await place({ 1: 1000 });
  setUp(1, { speedCapUsPerS: 100 });
  network.send('#1P2000T100');
  await clock.advance(500);
  setUp(1, { speedCapUsPerS: 100, maxUs: 1600 });
  await clock.advance(20_000);
  expect(line.lines()).toEqual(['#1P1100T1000', '#STOP']);
  expect(errors()).toEqual([expect.stringMatching(/^Stopped: /)]);
});

test('STATUS has no pose from before a replug', async () => {
  const { clock, line, network, place } = await startSimulatedApp();
  await place({ 1: 1000 });
  line.unplug();
  line.plug();
  await clock.advance(10);
  network.send('STATUS');
  expect(network.takeAnswers()[0]).toContain('"pose":{}');
});

test('a raw move ends the capped move of its joint', async () => {
  const { engine, clock, line, network, setUp, place } = await startSimulatedApp();
  await place({ 1: 1000 });
  setUp(1, { speedCapUsPerS: 100 });
  network.send('#1P2000T100');
  engine.motion.raw(Buffer.from('#1P900T1000\r\n'));
  await clock.advance(20_000);
  expect(line.lines()).toEqual(['#1P1100T1000', '#1P900T1000']);
});
