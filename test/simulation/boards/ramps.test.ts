import { hexOf, startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import { step, valueOf } from '../../support/simulated/simulatedApp';

const all = (count: number, pulseUs: number, timeMs: number) =>
  Array.from({ length: count }, (_, channel) => `#${channel}P${pulseUs}`).join('') + `T${timeMs}`;

async function startAt(board: Parameters<typeof startOnVirtualBoard>[0], line: string) {
  const app = await startOnVirtualBoard(board);
  await app.send(line, 4000);
  app.writes.length = 0;
  return app;
}

test('a ramp has a frame every 20 ms, and its last lands as the time ends', async () => {
  const { send, writes, pulseUs, clock } = await startAt('firmata', '#9P1000');
  await send('#9P2000T1000', 510);
  expect(pulseUs(9)).toBeCloseTo(1500, -1);
  await clock.advance(10_000);
  expect(writes.map(({ atMs }) => Math.ceil(atMs - 4000))).toEqual(
    Array.from({ length: 51 }, (_, index) => 20 * index),
  );
  expect([writes.at(-1)?.landsAtMs, pulseUs(9)]).toEqual([expect.closeTo(5000), 2000]);
  expect(clock.hasTimers()).toBe(false);
});

test.each(['', 'T0', 'T20'])('a move with the time "%s" is one frame, at once', async (time) => {
  const { send, writes } = await startAt('firmata', '#9P1000');
  await send(`#9P1500${time}`, 100);
  expect(writes.map(({ bytes, atMs }) => [hexOf(bytes), atMs])).toEqual([['E9 5C 0B', 4000]]);
});

test.each([21, 100, 333, 1000])(
  'on a wire too slow for 50 Hz, %i ms is coarser but not later',
  async (timeMs) => {
    const { send, writes, bench } = await startAt('firmata-pca9685', all(32, 1000, 0));
    await send(all(32, 2000, timeMs), 2000);
    const frameMs = writes[0].landsAtMs - 4000;
    expect(writes.length).toBe(Math.max(1, Math.floor(timeMs / frameMs)));
    expect(writes.at(-1)?.landsAtMs).toBeCloseTo(4000 + (writes.length > 1 ? timeMs : frameMs));
    expect(new Set(bench.horns().map(({ pulseUs }) => pulseUs))).toEqual(new Set([2001]));
  },
);

test('a ramp that fills the wire and a stream that does take turns', async () => {
  const { send, pulseUs } = await startAt('firmata-pca9685', all(32, 1000, 0));
  await send(all(32, 2000, 1000).replace(all(16, 2000, 0).slice(0, -2), ''));
  for (let frame = 1; frame <= 30; frame++) await send(all(16, 1000 + 10 * frame, 0), 20);
  expect([pulseUs(0), pulseUs(31)]).toEqual([expect.closeTo(1270, -2), expect.closeTo(1570, -2)]);
});

test('an eased sequence keeps its time', async () => {
  const app = await startAt('maestro-12', '#0P1000');
  const steps = [step({ 0: 2000 }, 700, { easing: 'ease-in-out' }), step({ 0: 1200 }, 300)];
  valueOf(app.engine.player.play(app.addSequence('wave', steps)));
  await app.clock.advance(700.01);
  expect(app.pulseUs(0)).toBe(2000);
  await app.clock.advance(300);
  expect(app.pulseUs(0)).toBe(1200);
});

test.each(['Stop', 'an unplug'])(
  'after %s, the joint and its slider are at the last frame',
  async (cause) => {
    const { engine, send, bench, pulseUs, clock } = await startAt('firmata', '#9P1000');
    await send('#9P2000T1000', 415);
    if (cause === 'Stop') engine.stop();
    else bench.setPluggedIn(false);
    await clock.advance(10);
    bench.setPluggedIn(true);
    await clock.advance(2000);
    expect([pulseUs(9), engine.control.row(9).pulseUs]).toEqual([1401, 1401]);
  },
);

test('after the process has stalled, a ramp carries on without a jump', async () => {
  const { send, pulseUs, clock } = await startAt('firmata', '#9P1000');
  await send('#9P2000T1000', 201);
  clock.stall(5000);
  await clock.advance(5);
  expect(pulseUs(9)).toBeCloseTo(1220, -1);
  await clock.advance(800);
  expect(pulseUs(9)).toBe(2000);
});

test.each([
  ['feetech-sts', '#1P0', '#1P4095', ''],
  ['maestro-6', '#1P500', '#1P2500', '\x87\x01\x42\x00'],
] as const)(
  'on %s, Stop also catches a servo that is going at its own speed',
  async (board, from, to, slow) => {
    const { engine, send, pulseUs } = await startAt(board, from);
    if (slow) engine.motion.raw(Buffer.from(slow, 'latin1'));
    await send(to, 600);
    await send('#STOP', 2000);
    expect(pulseUs(1)).toBeCloseTo(1500, -1.6);
    expect(engine.control.row(1).pulseUs).toBeCloseTo(pulseUs(1)!, 0);
  },
);

test("a group is the pose alone on a board with no programs, in that board's unit", async () => {
  const app = await startOnVirtualBoard('lx-16a', { groupRun: 'both' });
  app.saveGroup(1, { 2: 1000 });
  await app.send('#1G\n#3P1001T100', 1000);
  await app.send('STATUS');
  const [refusal, status] = app.network.takeAnswers();
  expect([app.value(2), refusal]).toEqual([
    250,
    expect.stringMatching(/^ERR channel 3 \w+ 1001 is outside 0-1000/),
  ]);
  expect(JSON.parse(status.slice(7))).toMatchObject({
    pose: { 2: 250 },
    servos: { 2: { position: 250, volts: 7.4 } },
  });
});

test.each(['maestro-12', 'hiwonder-lsc', 'ssc-32'] as const)(
  'on %s, a relaxed servo sets off from where it was left',
  async (board) => {
    const { send, pulseUs } = await startAt(board, '#2P1000');
    await send('RELAX', 1000);
    await send('#2P2000T1000', 100);
    expect(pulseUs(2)).toBeGreaterThan(1000);
    expect(pulseUs(2)).toBeLessThan(1150);
  },
);
