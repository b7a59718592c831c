import fc from 'fast-check';
import { startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import { SCRIPT, startSimulatedApp, step, valueOf } from '../../support/simulated/simulatedApp';

const MONITOR = { host: '127.0.0.1', port: 7000 };
const withoutPolls = (lines: string[]) => lines.filter((line) => !line.endsWith('PRAD!'));
const answersTo = ({ network }, { port } = SCRIPT) =>
  network.sent.filter((one) => one.port === port).map(({ bytes }) => bytes.toString('latin1'));

describe.each([
  [
    'UDP',
    (app, text) => (
      app.network.send(text),
      app.network
        .takeAnswers()
        .join()
        .replace(/^OK.*|^ERR /, '')
    ),
  ],
  ['the Terminal', (app, text) => app.engine.terminal.send(text).reason ?? ''],
])('from %s', (_, send) => {
  async function outcomeOf(board, text, joint?) {
    const app = await startSimulatedApp({ board });
    if (joint) app.setUp(2, joint);
    const reason = send(app, text);
    await app.clock.advance(1000);
    return { reason, lines: withoutPolls(app.line.lines()) };
  }

  test.each([
    ['ssc-32', '#0 P1610 S750', '#0P1610S750'],
    ['ssc-32', '#4P1320S400#9P1710T1800 ', '#4P1320S400#9P1710T1800'],
    ['ssc-32', '#0 P900 T500 #1 P0 #2 P950 T500', '#1P0 #0P900#2P950T500'],
    ['ssc-32', '#7P0', '#7P0'],
    ['ssc-32', '#7L', '#7L'],
    ['ssc-32', '#3h #4l', '#3H #4L'],
    ['ssc-32', 'Q', 'Q'],
    ['ssc-32', 'QP0', 'QP0'],
    ['ssc-32', 'ver', 'VER'],
    ['ssc-32', 'STOP 3', 'STOP3'],
    ['ssc-32', 'PL 0 SQ 5 SM -50 ONCE', 'PL0SQ5SM-50ONCE'],
    ['rtrobot-32', '#3P1400T300D100', '#3P1400T300D100'],
    ['rtrobot-32', 'G2F1', 'G2F1'],
    ['rtrobot-32', '~ST', '~ST'],
    ['torobot-16', '#flist', '#Flist'],
    ['zhongling', '{#000P1450T0800!#001P1900T0800!}', '{#000P1450T0800!#001P1900T0800!}'],
    ['zhongling', '{G0001#0P900T500!#20P1900T50!}', '{#000P0900T0500!#020P1900T0050!}'],
    ['zhongling', '#1P1050T700!', '#001P1050T0700!'],
    ['zhongling', '#2P1488.67T200', '#002P1489T0200!'],
    ['zhongling', '$DST!', '$DST! #255PDST!'],
    ['zhongling', '$DST:3!', '#003PDST!'],
    ['zhongling', '#4PULK!', '#004PULK!'],
    ['zhongling', '$DGT:75-78,0!', '$DGT:75-78,0!'],
    ['standard', '#2P1488.67T200', '#2P1489T200'],
  ])('%s takes %j, and is sent %s', async (board, text, written) => {
    expect(await outcomeOf(board, text)).toEqual({ reason: '', lines: written.split(' ') });
  });

  test.each([
    ['ssc-32', '#2P2100S500', /2100 is outside 1000-2000/],
    ['ssc-32', '#1P0#2P2100', /2100 is outside 1000-2000/],
    ['ssc-32', '#2H', /set up as a servo/],
    ['ssc-32', '#1PO101', /offset 101 is outside/],
    ['ssc-32', '#1P900T100#3P900T200', /one time/],
    ['ssc-32', '#1P0#1P900', /named twice/],
    ['ssc-32', '#1P1500S5 00', /unexpected/],
    ['ssc-32', 'PL0SQ1', /escape the limits/],
    ['ssc-32', 'EEW-256,12', /not a command/],
    ['ssc-32', 'RDFLT', /not a command/],
    ['rtrobot-32', '#2P900T300D100', /900 is outside/],
    ['rtrobot-32', 'G2F1', /escape the limits/],
    ['rtrobot-32', '~RE', /not a command/],
    ...['#Clear', '#Format', '#FDel-1', '#Down', '#Baud9600', '#Enable#1GC1'].map((text) => [
      'torobot-16',
      text,
      /not a command/,
    ]),
    ['zhongling', '{#001P1500T0100!#002P2100T0100!}', /2100 is outside/],
    ['zhongling', '#255P2100T0100!', /channel 255 is outside/],
    ['zhongling', '$DGS:1!', /escape the limits/],
    ...['#002PSCK+100!', '#000PID001!', '#000PCLE!', '<G0000#002P2500T0100!>', '$RST!'].map(
      (text) => ['zhongling', text, /not a command/],
    ),
    ['standard', 'Q', /not a command/],
  ])('%s refuses %j', async (board, text, reason) => {
    const outcome = await outcomeOf(board, text, { minUs: 1000, maxUs: 2000 });
    expect(outcome).toEqual({ reason: expect.stringMatching(reason), lines: [] });
  });
});

test.each([
  ['ssc-32', '#2P2000S5000', '#2P2000S5000#3P1000S5000T2000'],
  ['rtrobot-32', '#2P2000T100D50', '#2P2000#3P1000T2000D50'],
  ['zhongling', '{#2P2000T100!#4P900T3000!}', '{#002P2000T2000!#003P1000T2000!#004P0900T3000!}'],
])('on %s, %s keeps to the speed cap and takes its mirror along', async (board, text, written) => {
  const app = await startSimulatedApp({ board });
  app.setUp(2, { speedCapUsPerS: 500 });
  app.setUp(3, { mirrors: 2 });
  await app.place({ 2: 1000 });
  app.network.send(text);
  await app.clock.advance(500);
  expect(withoutPolls(app.line.lines())).toEqual([written]);
});

test.each([
  ['ssc-32', '#1P2000S500#2P2000', 'STOP 1'],
  ['zhongling', '{#1P2000T2000!#2P2000T2000!#3P900T100!}', '#001PDST!'],
] as const)(
  'on %s, one servo is halted where the app thinks, and the other arrives',
  async (board, move, halt) => {
    const app = await startOnVirtualBoard(board);
    await app.send('#1P1000#2P1000', 1000);
    await app.send(move, 1000);
    await app.send(halt, 2000);
    expect([app.pulseUs(1), app.pulseUs(2)]).toEqual([expect.closeTo(1500, -1.7), 2000]);
    expect(app.engine.motion.board.commandedPose()[1]).toBeCloseTo(app.pulseUs(1), -1);
  },
);

test.each(['#1P0', '#1L', 'STOP1'])('%s takes the joint from a sequence', async (text) => {
  const app = await startSimulatedApp({ board: 'ssc-32' });
  const id = app.addSequence('wave', [step({ 1: 1000 }, 500), step({ 1: 2000 }, 500)]);
  valueOf(app.engine.player.play(id, { passes: 9 }));
  await app.clock.advance(700);
  app.line.take();
  app.network.send(text);
  await app.clock.advance(5000);
  expect(app.line.lines()).toEqual([text]);
});

test("the next move waits out RTrobot's pause in the app, where Stop can drop it", async () => {
  const app = await startOnVirtualBoard('rtrobot-32');
  await app.send('#1P1000T200D800\n#1P2000T100', 950);
  expect(app.writes).toHaveLength(1);
  await app.clock.advance(55);
  expect([app.writes.length, answersTo(app)]).toEqual([2, ['OK']]);
});

describe('an offset', () => {
  test("shifts a resting servo and the script's later moves, but not the sliders", async () => {
    const app = await startOnVirtualBoard('ssc-32');
    await app.send('#2P1500\n#2PO-40\n#3PO20', 100);
    expect([app.pulseUs(2), app.pulseUs(3)]).toEqual([1460, null]);
    await app.send('#2P1000#3P1000', 100);
    expect([app.pulseUs(2), app.pulseUs(3)]).toEqual([960, 1020]);
    app.engine.control.setLive(true);
    app.engine.control.setPulse(2, 1200);
    await app.clock.advance(1000);
    expect([app.pulseUs(2), answersTo(app)]).toEqual([1200, []]);
  });

  test('never takes a servo past its limits, nor keeps a wheel from stopping', () => {
    const line = fc.oneof(
      fc.integer({ min: -100, max: 100 }).map((us) => `#2PO${us}#6PO${us}`),
      fc.integer({ min: 1300, max: 1700 }).map((us) => `#2P${us}#6P${us}`),
    );
    return fc.assert(
      fc.asyncProperty(fc.array(line, { minLength: 10, maxLength: 20 }), async (lines) => {
        const app = await startOnVirtualBoard('ssc-32');
        app.setUp(2, { minUs: 1400, maxUs: 1600 });
        app.setUp(6, { continuous: true, homeUs: 1485 });
        for (const text of ['#2P1500', ...lines]) {
          await app.send(text, 100);
          expect(Math.abs(app.pulseUs(2) - 1500)).toBeLessThanOrEqual(100);
        }
        await app.send('#STOP', 1000);
        expect(app.pulseUs(6)).toBe(1485);
      }),
      { seed: 32, numRuns: 15 },
    );
  });
});

describe('answers', () => {
  test('reach the asker alone, byte for byte and with no wait for silence', async () => {
    const app = await startOnVirtualBoard('ssc-32', { baud: 115200 });
    await app.send('#0P1500#1P2500T1000\nQ');
    app.network.send('QP0QP1\nVER', MONITOR);
    await app.send('QP 1', 20);
    expect(answersTo(app)).toEqual(['+', '\xfa']);
    expect(answersTo(app, MONITOR)).toEqual(['\x96\xfa', 'SSC32-VIRTUAL']);
  });

  test('may be line endings, and are not shifted by one that never came', async () => {
    const app = await startSimulatedApp({ board: 'ssc-32' });
    app.network.send('Q', MONITOR);
    await app.clock.advance(600);
    app.network.send('QP0QP1');
    app.line.say('\r');
    app.line.say('\n');
    expect([answersTo(app), answersTo(app, MONITOR)]).toEqual([['\r\n'], []]);
  });

  test("a bus servo is relaxed, read and held, and the app's own polls stay out of it", async () => {
    const app = await startOnVirtualBoard('zhongling');
    await app.send('#001P1234T0000!', 1000);
    await app.send('#001PULK!', 500);
    expect(app.pulseUs(1)).toBeNull();
    await app.send('#001PRAD!', 500);
    await app.send('#001PULR!', 1000);
    expect([app.pulseUs(1), answersTo(app)]).toEqual([1234, ['#OK!', '#001P1234!']]);
  });
});

test('a ! frame that is cut inside its time does not become a jump', async () => {
  for (const cut of ['#001P2000T', '#001P2000T1', '#001P2000T100', '{#001P2000T0']) {
    const app = await startOnVirtualBoard('zhongling');
    await app.send('#1P1000', 500);
    app.engine.motion.raw(Buffer.from(cut));
    await app.send('#2P1700', 2000);
    expect([app.pulseUs(1), app.pulseUs(2)]).toEqual([1000, 1700]);
  }
});
