import {
  startSimulatedApp,
  step,
  wideLine,
  type SimulatedApp,
} from '../support/simulated/simulatedApp';

/** Keeps a 9600 baud wire busy for about two seconds. */
function fillWire({ network }: SimulatedApp) {
  for (let count = 0; count < 150; count++) network.send('#16P1500T100');
}

function gapsMs({ line }: SimulatedApp) {
  const writes = line.writes.filter(({ text }) => !text.startsWith('#16P'));
  return writes.slice(1).map(({ atMs }, index) => atMs - writes[index].atMs);
}

const pulsesOf = ({ line }: SimulatedApp, channel: number) =>
  [
    ...line
      .lines()
      .join('')
      .matchAll(new RegExp(`#${channel}P(\\d+)`, 'g')),
  ].map(([, us]) => +us);

test('steps held up by a backlog each still get their time', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  fillWire(app);
  const steps = [step({ 1: 900 }, 500), step({ 1: 2000 }, 500), step({ 1: 1000 }, 500)];
  app.engine.player.play(app.addSequence('reach', steps));
  await app.clock.advance(10_000);
  expect(pulsesOf(app, 1)).toEqual([900, 2000, 1000]);
  expect(Math.min(...gapsMs(app))).toBeGreaterThanOrEqual(499.9);
});

test('Home all behind a backlog still wakes one channel at a time', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  app.setUp(16, { hidden: true });
  fillWire(app);
  app.engine.control.homeAll();
  await app.clock.advance(20_000);
  expect(gapsMs(app)).toHaveLength(14);
  expect(Math.min(...gapsMs(app))).toBeGreaterThanOrEqual(499.9);
});

test.each(['standard', 'torobot-16'])(
  'on %s an eased step starts where the lines waiting before it end',
  async (board) => {
    const app = await startSimulatedApp({ board, baud: 9600 });
    await app.place({ 1: 600 });
    const id = app.addSequence('lift', [step({ 1: 2200 }, 1000, { easing: 'ease-in' })]);
    app.network.send('#2P1500T1000\n#1P2000T100');
    fillWire(app);
    app.engine.player.play(id);
    await app.clock.advance(30_000);
    expect(Math.min(...pulsesOf(app, 1))).toBe(2000);
  },
);

test('an eased step that interrupts a move starts where the servo is', async () => {
  const app = await startSimulatedApp();
  await app.place({ 1: 500 });
  app.network.send('#1P2500T1000');
  await app.clock.advance(100);
  app.line.take();
  app.engine.player.play(app.addSequence('lift', [step({ 1: 900 }, 1000, { easing: 'ease-in' })]));
  await app.clock.advance(2000);
  expect(Math.max(...pulsesOf(app, 1))).toBe(900);
});

describe('a board that queues moves', () => {
  test('never gets two steps of one sequence, or two group runs, in one line', async () => {
    const app = await startSimulatedApp({ board: 'torobot-16', groupRun: 'pose' });
    app.addSequence('drop', [step({ 1: 900 }, 500), step({ 2: 900 }, 500)]);
    app.saveGroup(1, { 3: 900 });
    app.saveGroup(2, { 4: 900 });
    for (const text of ['PLAY drop', '#1G\n#2G']) {
      app.network.send(`#16P1500T3000\n${text}`);
      await app.clock.advance(10_000);
    }
    expect(app.line.lines().filter((line) => !line.startsWith('#16P'))).toEqual([
      '#1P900T500',
      '#2P900T500',
      '#3P900T100',
      '#4P900T100',
    ]);
  });

  test('gets a burst whole once an overload is over', async () => {
    const { clock, line, network } = await startSimulatedApp({ board: 'torobot-16' });
    for (let index = 0; index < 50; index++) {
      network.send(wideLine(2, 1000 + index));
      await clock.advance(20);
    }
    await clock.advance(5000);
    line.take();
    for (let index = 0; index < 10; index++) network.send(wideLine(2, 2000 + index));
    await clock.advance(5000);
    expect(line.lines()).toHaveLength(10);
  });

  test('keeps the phone awake for as long as a move waits its turn', async () => {
    const { clock, background, engine } = await startSimulatedApp({ board: 'torobot-16' });
    const isPlaying = () => background.reports.at(-1)?.playing;
    engine.terminal.send('#1P900T9000');
    await clock.advance(100);
    engine.terminal.send('#1P2000T100');
    await clock.advance(8000);
    expect(isPlaying()).toBe(true);
    await clock.advance(1000);
    expect(isPlaying()).toBe(false);
  });
});

test("a slider's last value is sent even when it equals an older one that was waiting", async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  app.engine.control.setLive(true);
  app.network.send(wideLine(10, 1500));
  for (const [pulseUs, waitMs] of [
    [1000, 50],
    [1100, 10],
    [1000, 1000],
  ]) {
    app.engine.control.setPulse(12, pulseUs);
    await app.clock.advance(waitMs);
  }
  expect(pulsesOf(app, 12)).toEqual([1000, 1100, 1000]);
});

test.each([
  ['a long move', 'torobot-16', (app: SimulatedApp) => app.network.send('#2P900T9000')],
  [
    'raw text',
    'standard',
    (app: SimulatedApp) => app.engine.terminal.send('x'.repeat(9000), 'raw'),
  ],
])("a wheel's neutral pulse does not wait for %s", async (_, board, holdUp) => {
  const app = await startSimulatedApp({ board, baud: 9600 });
  app.setUp(1, { continuous: true });
  for (let count = 0; count < 2; count++) {
    app.network.send('#1P2000T100');
    await app.clock.advance(100);
  }
  holdUp(app);
  await app.clock.advance(650);
  expect(pulsesOf(app, 1)).toEqual([2000, 2000, 1500]);
});

test('a wheel is never started by a stream that has fallen silent meanwhile', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  app.setUp(1, { continuous: true });
  fillWire(app);
  for (const text of ['#1P1900T100', '#1P2000T100']) app.network.send(text);
  await app.clock.advance(5000);
  expect(pulsesOf(app, 1)).toEqual([]);
});

test('after Stop a nudge starts from the last value sent, not from one that was dropped', async () => {
  const app = await startSimulatedApp({ board: 'torobot-16' });
  app.setUp(2, { mirrors: 1 });
  app.engine.control.setLive(true);
  for (const pulseUs of [1600, 2400]) {
    app.engine.control.setPulse(1, pulseUs);
    await app.clock.advance(100);
  }
  app.engine.stop();
  await app.clock.advance(100);
  expect(app.engine.control.row(2).pulseUs).toBe(1400);
  app.engine.control.nudge(1, 1);
  await app.clock.advance(100);
  expect(pulsesOf(app, 1)).toEqual([1600, 1601]);
});
