import { MAX_QUEUED } from '../../src/engine/motion/intake';
import {
  startSimulatedApp,
  step,
  wideLine,
  type SimulatedApp,
} from '../support/simulated/simulatedApp';

async function stream(
  app: SimulatedApp,
  count: number,
  periodMs: number,
  lineAt: (index: number) => string,
) {
  for (let index = 0; index < count; index++) {
    app.network.send(lineAt(index));
    await app.clock.advance(periodMs);
  }
}

test('with room on the wire every line is written at once, in order', async () => {
  const app = await startSimulatedApp();
  await stream(app, 100, 20, (index) => wideLine(12, 1000 + index));
  expect(app.line.writes.map(({ text, atMs }) => [text, atMs])).toEqual(
    Array.from({ length: 100 }, (_, index) => [`${wideLine(12, 1000 + index)}\r\n`, index * 20]),
  );
});

test('a short burst is never thinned, and the driver holds one line at a time', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  await stream(app, 40, 4, (index) => wideLine(12, 1000 + index));
  await app.clock.advance(1000);
  app.network.send('#1P2000T100');
  await app.clock.advance(10_000);
  const burst = Array.from({ length: 40 }, (_, index) => wideLine(12, 1000 + index));
  expect(app.line.lines()).toEqual([...burst, '#1P2000T100']);
  app.line.writes.slice(1).forEach(({ atMs }, index) => {
    expect(atMs).toBeCloseTo(app.line.writes[index].landsAtMs);
  });
});

test.each([
  [199, 0],
  [200, 21],
])('a stream that has lasted %i ms has %i moves replaced', async (lastMs, replacedCount) => {
  const app = await startSimulatedApp({ baud: 2400 });
  await stream(app, 22, 0, (index) => wideLine(12, 1000 + index));
  await app.clock.advance(100);
  app.network.send('#13P1000T100');
  await app.clock.advance(lastMs - 100);
  app.network.send(wideLine(12, 2000));
  expect(app.engine.motion.wireStatus().replacedCount).toBe(replacedCount);
});

test.each([
  [9600, 12, 20],
  [115200, 16, 5],
])(
  'under overload at %i baud the pose is as fresh as the wire allows',
  async (baud, servos, periodMs) => {
    const app = await startSimulatedApp({ baud });
    const count = 4000 / periodMs;
    await stream(app, count, periodMs, (index) => wideLine(servos, 1000 + index));
    const { load, outrunBaud } = app.read(app.engine.motion.wireStatusAtom);
    await app.clock.advance(1000);
    const wireMs = ((wideLine(servos, 1000).length + 2) * 10_000) / baud;
    const agesMs = app.line.writes
      .filter(({ atMs }) => atMs > 1000)
      .map(({ text, landsAtMs }) => landsAtMs - (Number(text.slice(3, 7)) - 1000) * periodMs);
    expect(Math.max(...agesMs.slice(0, -1))).toBeLessThanOrEqual(wireMs + periodMs + 0.01);
    expect(app.line.lines().at(-1)).toBe(wideLine(servos, 999 + count));
    expect(load).toBeGreaterThan(0.8);
    expect(outrunBaud).toBe(baud === 9600 ? 9600 : null);
  },
);

test('a slow sender that outruns a slower wire is thinned too', async () => {
  const app = await startSimulatedApp({ baud: 2400 });
  await stream(app, 200, 250, (index) => wideLine(16, 1000 + index));
  expect(app.engine.motion.wireStatus().lagMs).toBeLessThan(1100);
});

test('once the wire has fallen idle, a burst is whole again', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  await stream(app, 100, 20, (index) => wideLine(12, 1000 + index));
  await app.clock.advance(500);
  app.line.take();
  await stream(app, 10, 0, (index) => wideLine(12, 2000 + index));
  await app.clock.advance(5000);
  expect(app.line.lines()).toHaveLength(10);
});

test('sixteen live sliders merge into shared lines', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  app.engine.control.setLive(true);
  for (let tick = 0; tick < 100; tick++) {
    for (let channel = 1; channel <= 16; channel++)
      app.engine.control.setPulse(channel, 1000 + tick);
    await app.clock.advance(16);
  }
  expect(app.engine.motion.wireStatus().lagMs).toBeLessThan(300);
  await app.clock.advance(400);
  expect(app.line.lines().at(-1)?.match(/P1099/g)).toHaveLength(16);
});

test('no channel starves when every one has its own time', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  // Channel 1 is sent eight times as often as the rest.
  await stream(app, 4000, 2, (index) => {
    const channel = index % 2 ? 1 : ((index / 2) % 16) + 1;
    return `#${channel}P${1000 + (index % 1000)}T${100 + channel}`;
  });
  for (let channel = 1; channel <= 16; channel++) {
    const times = app.line.writes.filter(
      ({ text, atMs }) => atMs > 1000 && text.startsWith(`#${channel}P`),
    );
    const gapsMs = times.slice(1).map(({ atMs }, index) => atMs - times[index].atMs);
    expect(times.length).toBeGreaterThan(10);
    expect(Math.max(...gapsMs)).toBeLessThan(500);
  }
});

test('sequence steps, group poses and raw text are never thinned beside a stream', async () => {
  const app = await startSimulatedApp({ baud: 9600, groupRun: 'pose' });
  app.saveGroup(1, { 15: 900 });
  app.network.send('#1GC20');
  const steps = Array.from({ length: 20 }, (_, index) => step({ 16: 1000 + index }, 100));
  app.engine.player.play(app.addSequence('wave', steps));
  await stream(app, 300, 20, (index) => {
    if (index % 50 === 0) app.engine.motion.raw(Buffer.from(`raw ${index}\r\n`));
    return wideLine(12, 1000 + index);
  });
  await app.clock.advance(1000);
  const lines = app.line.lines();
  expect(lines.filter((line) => line.startsWith('#16'))).toEqual(
    steps.map(({ pose }) => `#16P${pose[16]}T100`),
  );
  expect(lines.filter((line) => line.startsWith('#15'))).toHaveLength(20);
  expect(lines.filter((line) => line.startsWith('raw'))).toHaveLength(6);
});

test('a thinned target never overtakes an older command on its channel', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  await stream(app, 50, 20, (index) => wideLine(12, 1000 + index));
  app.engine.motion.move({ targets: [{ channel: 1, pulseUs: 600 }], timeMs: 100 });
  app.network.send('#1P2400T100');
  await app.clock.advance(1000);
  expect(app.line.lines().slice(-2)).toEqual(['#1P600T100', '#1P2400T100']);
});

test('what does not fit the queue is refused aloud', async () => {
  const app = await startSimulatedApp();
  await stream(app, MAX_QUEUED + 2, 0, () => '#1P1500T100');
  expect(app.network.takeAnswers()).toEqual([expect.stringMatching(/^ERR the queue is full/)]);
  await app.clock.advance(5000);
  expect(app.line.lines()).toHaveLength(MAX_QUEUED + 1);
});

test('long text goes out whole, in pieces of at most 100 ms', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  const text = 'abcdefghij'.repeat(500);
  app.engine.motion.raw(Buffer.from(text));
  await app.clock.advance(6000);
  expect(app.line.lines().join('')).toBe(text);
  expect(Math.max(...app.line.lines().map(({ length }) => length))).toBe(96);
});

test('a board that queues moves gets each as the last one ends, and Live does not lag', async () => {
  const app = await startSimulatedApp({ board: 'torobot-16' });
  app.engine.control.setLive(true);
  for (let tick = 0; tick <= 60; tick++) {
    app.engine.control.setPulse(1, 1000 + tick * 10);
    await app.clock.advance(20);
  }
  await app.clock.advance(2000);
  const landedMs = app.line.writes.map(({ landsAtMs }) => Math.round(landsAtMs));
  expect(landedMs).toEqual([1, 501, 1001, 1501]);
  expect(app.line.lines().at(-1)).toBe('#1P1600T500');
});

describe('under overload, a script that names every channel in every frame', () => {
  const frameOf = (movingCount: number) => (index: number) =>
    wideLine(16, 1500).replace(/#(\d+)P1500/g, (pair, channel) =>
      channel <= movingCount ? `#${channel}P${1000 + index}` : pair,
    );

  test.each([1, 3])('has its %i moving channels kept fresh, and the rest resent', async (count) => {
    const app = await startSimulatedApp({ baud: 9600 });
    await stream(app, 400, 20, frameOf(count));
    await app.clock.advance(1000);
    const writes = app.line.writes.filter(({ atMs }) => atMs > 1000);
    const agesMs = writes.map(
      ({ text, landsAtMs }) => landsAtMs - (Number(/#1P(\d+)/.exec(text)[1]) - 1000) * 20,
    );
    expect(Math.max(...agesMs.slice(0, -1))).toBeLessThan(57);
    expect(writes.at(-1).text).toContain('#1P1399');
    expect(writes.filter(({ text }) => text.includes('#16P1500'))).toHaveLength(2);
  });

  test('gets the same target through when it asks for it sooner, or after raw text', async () => {
    const app = await startSimulatedApp({ baud: 9600 });
    const slowly = (index: number) => `${frameOf(3)(index)}0`;
    await stream(app, 40, 20, slowly);
    for (const unsettle of [() => {}, () => app.engine.motion.raw(Buffer.from('x\r\n'))]) {
      app.line.take();
      unsettle();
      await stream(app, 20, 20, frameOf(3));
      expect(app.line.lines().filter((text) => text.includes('#16P1500'))).toHaveLength(1);
    }
  });
});

test('a stream is thinned only once its backlog passes 200 ms', async () => {
  const app = await startSimulatedApp({ baud: 10_000 });
  await stream(app, 60, 10, (index) => `#1P${1000 + index}T100`);
  expect(app.engine.motion.wireStatus()).toMatchObject({ replacedCount: 0, lagMs: 180 });
});

test('a command behind a thinned stream gets its turn, however the stream varies', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  const lineAt = (index: number) => `#${(index % 8) + 1}P${1000 + index}T${100 + (index % 8)}`;
  await stream(app, 200, 2, lineAt);
  app.engine.motion.move({ targets: [{ channel: 16, pulseUs: 600 }], timeMs: 100 });
  await stream(app, 75, 2, lineAt);
  expect(app.line.lines()).toContain('#16P600T100');
});

test('between other commands a thinned channel keeps only its first and its newest target', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  await stream(app, 50, 20, (index) => wideLine(12, 1000 + index));
  await stream(app, 4, 0, (index) => {
    if (index > 0) app.engine.motion.raw(Buffer.from('x\r\n'));
    return `#16P${600 + index}T200`;
  });
  await app.clock.advance(1000);
  expect(app.line.lines().slice(-5)).toEqual(['#16P600T200', 'x', 'x', 'x', '#16P603T200']);
});

test('a board that queues moves counts their times as lag, and takes 30 s of them', async () => {
  const app = await startSimulatedApp({ board: 'torobot-16' });
  await stream(app, 6, 0, () => '#1P1500T9000');
  expect(app.engine.motion.wireStatus().lagMs).toBe(45_001);
  app.network.send('#1G');
  expect(app.network.takeAnswers()).toEqual(
    new Array(2).fill(expect.stringMatching(/queue is full/)),
  );
});

test('raw text may fill five minutes of the wire, and no more', async () => {
  const { engine } = await startSimulatedApp({ baud: 1000 });
  expect(engine.motion.raw(new Uint8Array(30_001)).ok).toBe(false);
  expect(engine.motion.raw(new Uint8Array(29_999)).ok).toBe(true);
});

test('a faster wire is not suggested when the board is the bottleneck, and the load falls to 0', async () => {
  const app = await startSimulatedApp({ board: 'torobot-16', baud: 9600 });
  await stream(app, 100, 20, (index) => `#1P${1000 + index}T500`);
  await app.clock.advance(3000);
  const status = app.read(app.engine.motion.wireStatusAtom);
  expect(status).toMatchObject({ outrunBaud: null, load: 0, lagMs: 0 });
  expect(status.replacedCount).toBeGreaterThan(90);
});

test('a burst right after a Stop is whole, though the stream before it was thinned', async () => {
  const app = await startSimulatedApp({ baud: 9600 });
  await stream(app, 100, 20, (index) => wideLine(12, 1000 + index));
  app.network.send('#STOP');
  app.line.take();
  await stream(app, 10, 0, (index) => wideLine(12, 2000 + index));
  await app.clock.advance(5000);
  expect(app.line.lines()).toHaveLength(10);
});

test.each([
  ['standard', 9600, 97],
  ['torobot-16', 115200, 500],
])('on %s at %i baud a thinned stream adds one move to the lag', async (board, baud, moveMs) => {
  const app = await startSimulatedApp({ board, baud });
  await stream(app, 100, 20, (index) => wideLine(12, 1000 + index, 500));
  app.network.send(wideLine(12, 2000, 500));
  const { lagMs } = app.engine.motion.wireStatus();
  expect(lagMs).toBeGreaterThanOrEqual(moveMs);
  expect(lagMs).toBeLessThanOrEqual(2 * moveMs + 10);
});

test('lines are paced for a new baud rate at once', async () => {
  const app = await startSimulatedApp();
  app.engine.connection.setLine({ baud: 10_000 });
  await stream(app, 2, 0, () => '#1P1500T100');
  await app.clock.advance(100);
  expect(app.line.writes.map(({ atMs }) => atMs)).toEqual([0, 13]);
});
