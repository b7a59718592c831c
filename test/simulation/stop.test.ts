import { ABANDON_LINE } from '../../src/engine/drivers/textDriver';
import {
  createMemoryStorage,
  SCRIPT,
  startSimulatedApp,
  step,
  wideLine,
} from '../support/simulated/simulatedApp';

test('Stop goes straight behind the line in flight, and nothing follows', async () => {
  const { engine, clock, line, network, saveGroup, addSequence } = await startSimulatedApp({
    baud: 9600,
  });
  saveGroup(1, { 13: 900 });
  engine.groups.run({ groups: [1], count: 99 });
  engine.player.play(addSequence('wave', [step({ 14: 900 }, 100)]), { passes: Infinity });
  engine.control.setLive(true);
  for (let tick = 0; tick < 150; tick++) {
    network.send(wideLine(12, 1000 + tick));
    engine.control.setPulse(15, 1000 + tick);
    await clock.advance(20);
  }
  const stoppedAtMs = clock.nowMs();
  engine.stop();
  await clock.advance(60_000);
  const later = line.writes.filter(({ landsAtMs }) => landsAtMs > stoppedAtMs);
  expect(later.map(({ text }) => text)).toEqual([expect.any(String), '#STOP\r\n']);
  expect(later[1].atMs).toBe(stoppedAtMs);
  expect(clock.hasTimers()).toBe(false);
});

test.each([
  ['standard', ['#STOP', '#3P1480T100']],
  ['rtrobot-16', ['~ST', '#3P1480T0']],
  ['ssc-32', ['#3P1480T0', 'STOP2', 'STOP1', 'STOP3', '#3P1480T0']],
])('on %s only a neutral pulse follows Stop', async (board, lines) => {
  const { engine, clock, line, network, setUp, place } = await startSimulatedApp({ board });
  setUp(3, { continuous: true, homeUs: 1480, speedCapUsPerS: 10 });
  network.send('#STOP');
  await place({ 1: 1500 });
  network.send('#2P2000T1000');
  await clock.advance(100);
  line.take();
  engine.stop();
  await clock.advance(5000);
  expect(line.lines()).toEqual(lines);
});

test('Stop on the phone pauses remote control, across a restart, until Resume', async () => {
  const storage = createMemoryStorage();
  const first = await startSimulatedApp({ storage });
  first.background.tap('stop');
  await first.clock.advance(10);
  const { engine, clock, line, network, addSequence } = await startSimulatedApp({ storage });
  addSequence('x', [step({ 1: 1000 }, 100)]);
  for (const text of ['#1P1500T100', '#1G', 'PLAY x', '#STOP', '#1P1500T100']) network.send(text);
  expect(network.takeAnswers()).toEqual([
    'ERR stopped',
    'ERR stopped',
    'ERR stopped',
    'OK stopped',
    'ERR stopped',
  ]);
  engine.remote.resume();
  network.send('#1P1500T100');
  await clock.advance(10);
  expect(line.lines()).toEqual(['#STOP', '#1P1500T100']);
});

test("a script's #STOP does not pause, is always answered, and a flood of them piles nothing up", async () => {
  const { clock, line, network } = await startSimulatedApp({ baud: 9600 });
  for (let count = 0; count < 100; count++) network.send('junk');
  network.takeAnswers();
  for (let count = 0; count < 500; count++) {
    network.send('#stop');
    await clock.advance(0.1);
  }
  expect(network.takeAnswers()).toEqual(new Array(500).fill('OK stopped'));
  network.send('#1P1500T100');
  await clock.advance(10);
  expect(line.lines().at(-1)).toBe('#1P1500T100');
});

test('text with no line ending swallows neither a Stop nor a move', async () => {
  const { engine, clock, line, network } = await startSimulatedApp();
  for (const next of ['#STOP', '#2P900T100']) {
    engine.motion.raw(Buffer.from('#1P25'));
    engine.motion.raw(Buffer.from('00'));
    await clock.advance(10);
    network.send(next);
    await clock.advance(100);
    expect(line.writes.splice(0).map(({ text }) => text)).toEqual([
      '#1P25',
      '00',
      ABANDON_LINE,
      `${next}\r\n`,
    ]);
  }
});

test('a cut line is abandoned before anything else, but only once somebody asks', async () => {
  const { engine, clock, line, network } = await startSimulatedApp();
  line.failNextWrite({ afterBytes: 11 });
  network.send('#1P1500T1000\n#2P1500T100');
  await clock.advance(100);
  await engine.connection.connect();
  await clock.advance(5000);
  expect(line.take()).toEqual(['#1P1500T100']);
  engine.motion.raw(Buffer.from('\r\n'));
  await clock.advance(100);
  expect(line.writes.map(({ text }) => text)).toEqual([ABANDON_LINE, '\r\n']);
});

test('new limits stop moves that were checked against the old ones', async () => {
  const { clock, line, network, setUp } = await startSimulatedApp({ baud: 9600 });
  network.send('#1P1500T100\n#1P2500T100');
  setUp(1, { maxUs: 2000 });
  await clock.advance(1000);
  expect(line.lines()).toEqual(['#1P1500T100', '#STOP']);
});

test.each([
  [true, ['#1P1500T100', '#STOP']],
  [false, []],
])('shutting down after a move (%s) writes %j', async (moved, lines) => {
  const { engine, clock, line, network } = await startSimulatedApp();
  if (moved) network.send('#1P1500T100');
  await Promise.all([engine.shutDown(), clock.advance(100)]);
  expect(line.lines()).toEqual(lines);
  expect(engine.library.remote.get().paused).toBe(false);
  expect(network.boundPort).toBeNull();
});

test.each([
  ['connecting', '#5P900', 33],
  ['a Stop and one move', '#STOP\n#5P900', 1],
  ['a Stop and a stored program', '#STOP\n#5P900\n#1G', 33],
])('after %s an SSC-32 is stopped', async (_, text, lineCount) => {
  const { clock, line, network } = await startSimulatedApp({ board: 'ssc-32' });
  network.send(text);
  await clock.advance(1000);
  line.take();
  network.send('#STOP');
  await clock.advance(1000);
  expect(line.lines()).toHaveLength(lineCount);
  expect(line.lines()).toContain('STOP5');
  expect(line.lines()[0] === 'PL0').toBe(lineCount > 1);
  line.writes.slice(1).forEach(({ atMs }, index) => {
    expect(atMs - line.writes[index].landsAtMs).toBeCloseTo(5);
  });
});

test.each([
  [['a\r', '\n'], false],
  [['a\n'], true],
  [['a\rb'], true],
])('after the raw writes %j, a move needs a fresh line: %s', async (texts, abandons) => {
  const { engine, clock, line, network } = await startSimulatedApp();
  for (const text of texts) engine.motion.raw(Buffer.from(text));
  network.send('#1P900T100');
  await clock.advance(100);
  expect(line.writes.some(({ text }) => text === ABANDON_LINE)).toBe(abandons);
});

describe('a line that goes out in pieces', () => {
  const LONG_LINE = wideLine(16, 1500);

  test('is finished before Stop, and the port never holds two pieces', async () => {
    const { clock, line, network } = await startSimulatedApp({ baud: 2400 });
    network.send(LONG_LINE);
    await clock.advance(150);
    network.send('#STOP');
    await clock.advance(2000);
    expect(line.writes.map(({ text }) => text).join('')).toBe(`${LONG_LINE}\r\n#STOP\r\n`);
    expect(line.writes.map(({ atMs }) => Math.round(atMs))).toEqual([
      0, 100, 200, 300, 400, 500, 500,
    ]);
  });

  test('is not carried on after a replug', async () => {
    const { clock, line, network } = await startSimulatedApp({ baud: 2400 });
    network.send(LONG_LINE);
    await clock.advance(150);
    line.unplug();
    line.plug();
    await clock.advance(1);
    line.take();
    network.send('#1P900T100');
    await clock.advance(100);
    expect(line.writes.map(({ text }) => text)).toEqual([ABANDON_LINE, '#1P900T100\r\n']);
  });
});

test('a second Stop is written if a move has gone out since the first', async () => {
  const { clock, line, network } = await startSimulatedApp({ baud: 10_000 });
  network.send('#STOP\n#STOP\n#1P900T1000');
  await clock.advance(10);
  network.send('#STOP');
  await clock.advance(100);
  network.send('#STOP');
  expect(line.lines()).toEqual(['#STOP', '#1P900T1000', '#STOP', '#STOP']);
});

test.each([
  ['standard', '#1P1510T500'],
  ['torobot-16', '#1P1510#2P1500T500'],
])(
  'on %s a nudge after Stop starts where the servo halted, and no other moves',
  async (board, text) => {
    const { engine, clock, line, network, place } = await startSimulatedApp({
      board,
      baud: 4_000_000,
    });
    await place({ 1: 1000, 2: 2000 });
    engine.control.setLive(true);
    network.send('#1P2000#2P1000T1000');
    await clock.advance(500);
    engine.stop();
    engine.control.nudge(1, 10);
    await clock.advance(100);
    expect(line.lines().slice(1)).toEqual(['#STOP', text]);
  },
);

test('an SSC-32 is stopped whole after Disconnect and Connect, its moving channel first', async () => {
  const { engine, clock, line, network } = await startSimulatedApp({ board: 'ssc-32' });
  network.send('#STOP\n#5P2400T15000');
  await clock.advance(1000);
  await engine.connection.disconnect();
  await engine.connection.connect();
  network.send('#1P900T0');
  await clock.advance(100);
  line.take();
  engine.stop();
  await clock.advance(1000);
  expect(line.lines().slice(0, 3)).toEqual(['PL0', 'STOP5', 'STOP0']);
});

test('Stop starts a fresh line when what a stalled device had waiting was dropped', async () => {
  const { engine, clock, line, place } = await startSimulatedApp();
  await place({ 1: 1000 });
  line.isStalled = true;
  engine.stop();
  await clock.advance(100);
  expect(line.writes.map(({ text }) => text)).toEqual([ABANDON_LINE, '#STOP\r\n']);
  expect(engine.control.row(1).positionKnown).toBe(false);
});

test('of the datagrams that waited while the app was suspended, only Stop is obeyed', async () => {
  const { clock, line, network } = await startSimulatedApp();
  for (const text of ['#1P900T100', '#STOP']) network.send(text, { ...SCRIPT, isStale: true });
  await clock.advance(100);
  expect(line.lines()).toEqual(['#STOP']);
  expect(network.takeAnswers()).toEqual([expect.stringMatching(/^ERR .*suspended/), 'OK stopped']);
});

test("a sender that has said ALIVE is ended by anyone's Stop, until it has been silent for 3 s", async () => {
  const { clock, line, network } = await startSimulatedApp();
  network.send('ALIVE');
  network.send('#STOP', { ...SCRIPT, port: 50_001 });
  for (const text of ['#1P900T100', 'ALIVE']) network.send(text);
  await clock.advance(3001);
  network.send('ALIVE\n#2P900T100');
  expect(network.takeAnswers()).toEqual([
    'OK stopped',
    ...new Array(2).fill('ERR ended by a Stop'),
  ]);
  expect(line.lines()).toEqual(['#STOP', '#2P900T100']);
});
