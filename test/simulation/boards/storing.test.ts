import { startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import { startSimulatedApp, step, valueOf } from '../../support/simulated/simulatedApp';

const BOARDS = ['torobot-16', 'zhongling'] as const;
const WAVE = [
  step({ 1: 1000, 2: 1200 }, 50),
  step({ 1: 2000 }, 400, { holdMs: 600 }),
  step({ 1: 1400 }, 200),
];
const stepsOf = (count: number) =>
  Array.from({ length: count }, (_, index) => step({ 1: 1000 + (index % 999) }, 200));
const written = ({ writes }) =>
  writes
    .map(({ bytes }) => Buffer.from(bytes).toString().trim())
    .filter((text) => !text.endsWith('PRAD!'));
const statusOf = (app) => app.read(app.engine.boardMemory.statusAtom);

async function begin(app, steps, choice = {}) {
  const { boardMemory, library } = app.engine;
  const id = app.addSequence(`Sequence ${library.sequences.all().length}`, steps);
  const preview = await boardMemory.preview(id);
  if (!preview.ok) return preview;
  return boardMemory.store(id, { ...preview.value, firstPose: 0, powerUp: 'keep', ...choice });
}

async function store(app, steps, choice?) {
  valueOf(await begin(app, steps, choice));
  for (let tries = 0; tries < 100 && !statusOf(app).outcome; tries++) await app.clock.advance(200);
  return statusOf(app).outcome;
}

describe.each(BOARDS)('on %s', (board) => {
  test('storing moves nothing, and the board then plays the sequence by itself', async () => {
    const app = await startOnVirtualBoard(board);
    const { playLine, check } = valueOf(await store(app, WAVE));
    expect([check, app.pulseUs(1)]).toEqual(['read back', null]);
    app.writes.length = 0;
    await app.send(playLine, 800);
    expect([app.pulseUs(1), app.pulseUs(2)]).toEqual([2000, 1200]);
    await app.clock.advance(800);
    expect([app.pulseUs(1), written(app)]).toEqual([1400, [playLine]]);
  });

  test('a digit that changes on the wire is caught, and nothing is set to play at power-up', async () => {
    const app = await startOnVirtualBoard(board);
    const { write } = app.engine.connection;
    app.engine.connection.write = (bytes, done) =>
      write(Buffer.from(Buffer.from(bytes).toString().replace('P1400', 'P2400')), done);
    expect((await store(app, WAVE, { powerUp: 'loop' })).reason).toMatch(
      /^step 4 did not read back/,
    );
    expect(written(app).join()).not.toMatch(/Enable|<\$/);
  });

  test.each([
    ['Stop', (app) => app.engine.motion.stop()],
    ['cancelled', (app) => app.engine.boardMemory.cancel()],
    ['disconnected', (app) => app.bench.setPluggedIn(false)],
  ])(
    'no move gets into an upload, and after one that ends "%s" moves work again',
    async (word, end) => {
      const app = await startOnVirtualBoard(board);
      valueOf(await begin(app, stepsOf(300)));
      await app.send('#2P900T200', 100);
      expect(app.network.takeAnswers()).toEqual(['ERR a sequence is being stored in the board']);
      expect(statusOf(app).doneCount).toBeGreaterThan(10);
      end(app);
      await app.clock.advance(100);
      expect(statusOf(app).outcome.reason).toContain(word);
      app.bench.setPluggedIn(true);
      await app.clock.advance(100);
      await app.send('#2P1100T200', 500);
      expect(app.pulseUs(2)).toBe(1100);
    },
  );

  test('a silent board is named as the cause', async () => {
    expect((await store(await startSimulatedApp({ board }), WAVE)).reason).toMatch(
      /^the board did not/,
    );
  });

  test('nothing is written for a pose outside the limits, or while servos move', async () => {
    const app = await startOnVirtualBoard(board);
    app.setUp(1, { maxUs: 1800 });
    expect((await begin(app, WAVE)).reason).toMatch(/^step 2: channel 1/);
    await app.send('#2P900T1000', 100);
    expect((await begin(app, stepsOf(2))).reason).toMatch(/moving/);
    expect(written(app)).toHaveLength(1);
  });
});

test('caps, mirrors and holds are stored, a wheel is left at rest, and power-up is set last', async () => {
  const app = await startOnVirtualBoard('torobot-16');
  app.setUp(1, { minUs: 1000, maxUs: 2000, speedCapUsPerS: 500 });
  app.setUp(2, { mirrors: 1 });
  app.setUp(6, { continuous: true, homeUs: 1485 });
  const steps = [
    step({ 1: 1200 }, 100, { holdMs: 40 }),
    step({ 6: 1850 }, 100, { holdMs: 12_001 }),
  ];
  valueOf(await store(app, steps, { powerUp: 'once' }));
  expect(written(app).slice(1).join(' ')).toBe(
    '#Down #1P1200#2P1800T1640 #6P1850T101 #6P1850T6000 #6P1850T6000 #6P1485T101 #Stop ' +
      '#Flist #FRead-0.txt #Disable #Enable#0GC1',
  );
});

test('a full Torobot is reported at the step that did not fit', async () => {
  const outcome = await store(await startOnVirtualBoard('torobot-16'), stepsOf(2001));
  expect(outcome.reason).toBe('the board did not take step 2001. Its memory may be full');
});

test('poses start at a block, so that those of another sequence survive', async () => {
  const app = await startOnVirtualBoard('zhongling');
  expect((await begin(app, WAVE, { firstPose: 5 })).reason).toMatch(/start at 0, 16, 32/);
  const { playLine } = valueOf(await store(app, WAVE, { firstPose: 16, powerUp: 'loop' }));
  expect([playLine, written(app).at(-1)]).toEqual(['$DGT:16-19,1!', '<$DGT:16-19,0!>']);
  for (const count of [3, 16]) valueOf(await store(app, stepsOf(count)));
  const clearing = app.engine.boardMemory.clearPowerUp();
  await app.clock.advance(100);
  expect([(await clearing).ok, written(app).at(-1)]).toEqual([true, '<$!>']);
  await app.send(playLine, 2000);
  expect(app.pulseUs(1)).toBe(1400);
});

test.each([
  ['torobot-16', '#FRead', 'counted'],
  ['zhongling', '$PTG', 'acknowledged'],
] as const)('%s firmware without %s is only called %s', async (board, lacking, check) => {
  const app = await startOnVirtualBoard(board);
  const { write } = app.engine.connection;
  app.engine.connection.write = (bytes, done) =>
    write(Buffer.from(bytes).includes(lacking) ? Buffer.from('\r\n') : bytes, done);
  expect(valueOf(await store(app, WAVE)).check).toBe(check);
});
