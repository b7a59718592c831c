import {
  createMemoryStorage,
  SCRIPT,
  startSimulatedApp,
  step,
  wideLine,
} from '../support/simulated/simulatedApp';
import { CH340 } from '../support/simulated/simulatedSerial';

const [DRIVE, NEUTRAL] = ['#6P1850T100', '#6P1485T100'];
const OTHER_SCRIPT = { ...SCRIPT, port: 50_001 };

/** Channel 6 is a wheel, with its neutral at 1485. */
async function startRover(options: Parameters<typeof startSimulatedApp>[0] = {}) {
  const app = await startSimulatedApp(options);
  app.setUp(6, { continuous: true, homeUs: 1485 });
  return {
    ...app,
    /** What is written from now on. */
    async writtenBy(act: () => unknown, withinMs = 10_000) {
      app.line.take();
      void act();
      await app.clock.advance(withinMs);
      return app.line.take().filter((text) => !text.startsWith('\x1b'));
    },
    async stream(count: number, gapMs: number, text = DRIVE, from = SCRIPT) {
      for (let index = 0; index < count; index++) {
        await app.clock.advance(gapMs);
        app.network.send(text, from);
      }
      await app.clock.advance(0);
    },
  };
}
type Rover = Awaited<ReturnType<typeof startRover>>;
const nothing = () => {};

describe('a wheel that a sequence drives gets its neutral when', () => {
  async function drive() {
    const app = await startRover();
    const id = app.addSequence('drive', [step({ 6: 1850, 1: 900 }, 100, { holdMs: 5000 })]);
    app.engine.player.play(id);
    await app.clock.advance(1000);
    return { ...app, id };
  }

  test.each([
    ['it is paused', ({ engine, id }) => engine.player.pause(id), [NEUTRAL]],
    ['it is ended', ({ engine, id }) => engine.player.end(id), [NEUTRAL]],
    [
      'another of its joints is taken',
      ({ network }) => network.send('#1P2000T100'),
      [NEUTRAL, '#1P2000T100'],
    ],
    ['Disconnect is tapped', ({ engine }) => engine.connection.disconnect(), [NEUTRAL]],
  ])('%s', async (_, act, lines) => {
    const app = await drive();
    expect(await app.writtenBy(() => act(app), 10)).toEqual(lines);
  });

  test('it finishes, and not before', async () => {
    const app = await drive();
    expect(await app.writtenBy(nothing, 4099)).toEqual([]);
    expect(await app.writtenBy(nothing, 1)).toEqual([NEUTRAL]);
  });

  test('it is paused, and turns again when it is resumed', async () => {
    const { engine, id, writtenBy } = await drive();
    await writtenBy(() => engine.player.pause(id), 1000);
    expect(await writtenBy(() => engine.player.resume(id))).toEqual([DRIVE, NEUTRAL]);
  });
});

test('a group turns a wheel for as long as its repeats last', async () => {
  const app = await startRover();
  app.saveGroup(1, { 6: 1850 });
  expect(await app.writtenBy(() => app.network.send('#1GC2'), 199)).toEqual([DRIVE, DRIVE]);
  expect(await app.writtenBy(nothing, 1)).toEqual([NEUTRAL]);
});

describe('a wheel that one command set turning', () => {
  async function drive(options = {}) {
    const app = await startRover(options);
    expect(await app.writtenBy(() => app.network.send(DRIVE))).toEqual([DRIVE]);
    return app;
  }

  test('keeps the phone awake until it rests', async () => {
    const { background, network } = await drive();
    expect(background.reports.at(-1)?.playing).toBe(true);
    network.send(NEUTRAL);
    expect(background.reports.at(-1)?.playing).toBe(false);
  });

  test('gets its neutral before another device is connected, and no command slips in behind', async () => {
    const app = await drive({ devices: [CH340, { ...CH340, id: 'other', isPreferred: false }] });
    expect(await app.writtenBy(() => app.engine.connection.connect('other'), 0)).toEqual([NEUTRAL]);
    expect(await app.writtenBy(() => app.network.send(DRIVE))).toEqual([]);
    expect(app.read(app.engine.connection.sessionAtom).device?.id).toBe('other');
  });

  test.each([
    ['nothing', nothing, [NEUTRAL]],
    ['its neutral', ({ network }: Rover) => network.send(NEUTRAL), [NEUTRAL]],
    ['Stop', ({ engine }: Rover) => engine.stop(), ['#STOP', NEUTRAL]],
  ])('gets its neutral once, on a replug that cut off %s', async (_, act, lines) => {
    const app = await drive();
    act(app);
    for (const expected of [lines, []]) {
      await app.writtenBy(app.line.unplug);
      expect(await app.writtenBy(app.line.plug)).toEqual(expected);
    }
  });

  test('gets a Stop that was pressed with no device, which is shown as undelivered until then', async () => {
    const { engine, line, read, writtenBy } = await drive();
    line.unplug();
    await writtenBy(engine.stop);
    expect(read(engine.motion.stopOwedAtom)).toBe(true);
    expect(await writtenBy(line.plug)).toEqual(['#STOP', NEUTRAL]);
    expect(read(engine.motion.stopOwedAtom)).toBe(false);
  });

  test('is still owed its Stop after the virtual board has been used', async () => {
    const { engine, line, writtenBy } = await drive();
    await writtenBy(line.unplug);
    engine.ports.virtualBoard.setPluggedIn(true);
    await writtenBy(() => engine.connection.connect('virtual'));
    await writtenBy(engine.connection.disconnect);
    expect(await writtenBy(line.plug)).toEqual(['#STOP', NEUTRAL]);
  });

  test('gets the whole of a Stop that Disconnect follows at once', async () => {
    const { engine, writtenBy } = await drive();
    const tapBoth = () => (engine.stop(), engine.connection.disconnect());
    expect(await writtenBy(tapBoth)).toEqual(['#STOP', NEUTRAL]);
  });

  test('is stopped when it ceases to be a wheel', async () => {
    const app = await drive();
    expect(await app.writtenBy(() => app.setUp(6, {}))).toEqual(['#STOP', NEUTRAL]);
  });

  test.each([
    ['a line', ({ network }: Rover) => network.send('#6P1485#4P2100T200')],
    [
      'a step',
      (app: Rover) =>
        app.engine.player.play(app.addSequence('a', [step({ 6: 1485, 4: 2100 }, 200)])),
    ],
  ])("gets a neutral in %s at once, whatever another joint's speed cap", async (_, act) => {
    const app = await drive();
    await app.place({ 4: 1300 });
    app.setUp(4, { speedCapUsPerS: 100 });
    const lines = await app.writtenBy(() => act(app), 10);
    expect(lines).toEqual(['#6P1485T200', '#4P1400T1000']);
  });

  test('gets its neutral ahead of a backlog, but in its own line when nothing holds that up', async () => {
    const app = await drive({ baud: 9600 });
    const lines = ['#1P900T100', '#2P900#6P1900T100', '#3P900#6P1485T100', DRIVE];
    expect(await app.writtenBy(() => app.network.send(lines.join('\n')))).toEqual([
      '#1P900T100',
      NEUTRAL,
      '#2P900T100',
      '#3P900T100',
      DRIVE,
    ]);
    expect(await app.writtenBy(() => app.network.send(lines[2]))).toEqual([lines[2]]);
  });
});

test('a wheel that raw text may have started gets its neutral on Disconnect', async () => {
  const { engine, writtenBy } = await startRover();
  await writtenBy(() => engine.motion.raw(Buffer.from('#6 P1850 T100\r\n')));
  expect(await writtenBy(engine.connection.disconnect)).toEqual([NEUTRAL]);
});

test("a wheel that the new board lacks is stopped in the old board's words", async () => {
  const app = await startRover({ overrides: {} });
  app.engine.library.settings.update({ board: 'rtrobot-32' });
  app.setUp(20, { continuous: true, homeUs: 1485 });
  await app.place({ 20: 1850 });
  const change = () => app.engine.library.settings.update({ board: 'torobot-16' });
  expect(await app.writtenBy(change)).toEqual(['~ST', '#6P1485#20P1485T0']);
});

describe("a stream's wheel", () => {
  test('stops though another script on that computer goes on', async () => {
    const app = await startRover();
    await app.stream(10, 20);
    await app.stream(26, 20, '#1P900T100', OTHER_SCRIPT);
    expect(app.line.lines().slice(-3)).toContain(NEUTRAL);
  });

  test.each([
    ['one datagram', [DRIVE]],
    ['a burst', [DRIVE, '#1P900T100', '#2P900T100']],
  ])('turns steadily on %s every 0.7 s, and stops three gaps after the last', async (_, texts) => {
    const app = await startRover();
    for (let count = 0; count < 8; count++) {
      await app.clock.advance(700);
      for (const text of texts) app.network.send(text);
    }
    await app.clock.advance(2099);
    expect(app.line.lines()).not.toContain(NEUTRAL);
    expect(await app.writtenBy(nothing, 1)).toEqual([NEUTRAL]);
  });

  test('stops though the stream named it only once', async () => {
    const app = await startRover();
    app.network.send(DRIVE);
    await app.stream(30, 20, '#1P900T100');
    expect(await app.writtenBy(nothing, 500)).toEqual([NEUTRAL]);
  });

  test('stops though each datagram came from a new port', async () => {
    const app = await startRover();
    for (let port = 40_000; port < 40_005; port++)
      await app.stream(1, 100, DRIVE, { ...SCRIPT, port });
    expect(await app.writtenBy(nothing, 500)).toEqual([NEUTRAL]);
  });

  test('stops in time on a Torobot, whose other moves carry on from where they are', async () => {
    const app = await startRover({ board: 'torobot-16' });
    await app.place({ 1: 1000 });
    await app.stream(8, 10, '#1P2000#6P1850T1000');
    expect(await app.writtenBy(nothing, 700)).toEqual([
      '#STOP',
      '#6P1485#1P1569T100',
      '#1P2000T432',
    ]);
    expect(await app.writtenBy(nothing)).toEqual(new Array(7).fill('#1P2000T1000'));
  });

  test('gets its neutral after a replug in mid-stream', async () => {
    const app = await startRover({ baud: 9600 });
    await app.stream(50, 20, wideLine(12, 1850));
    await app.writtenBy(app.line.unplug);
    expect(await app.writtenBy(app.line.plug)).toEqual([NEUTRAL]);
  });
});

test("Centre, an untouched row and a row after a restart are at the wheel's neutral", async () => {
  const storage = createMemoryStorage();
  const { engine, writtenBy, setUp } = await startRover({ storage });
  setUp(1, { homeUs: 1200 });
  engine.control.setEnabled(6, true);
  expect(await writtenBy(engine.control.sendAll)).toEqual(['#6P1485T500']);
  engine.control.setLive(true);
  expect(await writtenBy(() => engine.control.centre(6))).toEqual(['#6P1485T500']);
  engine.control.setPulse(1, 1500);
  await writtenBy(() => engine.control.setPulse(6, 1850));

  const { control } = (await startSimulatedApp({ storage })).engine;
  expect([control.row(1).pulseUs, control.row(6).pulseUs]).toEqual([1500, 1485]);
});

test('a wheel that is still gathering speed under its own cap stays at its neutral', async () => {
  const app = await startRover();
  app.setUp(6, { continuous: true, homeUs: 1485, speedCapUsPerS: 50 });
  await app.place({ 6: 1485 });
  await app.stream(2, 100);
  expect(await app.writtenBy(nothing)).toEqual([NEUTRAL]);
});
