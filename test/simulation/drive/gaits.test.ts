import { DIRECT, largestStep, startDriving } from '../../support/simulated/driving';
import { step } from '../../support/simulated/simulatedApp';

/** In every gait joint 1 swings alike, once a second. Joint 2 tells which gait it is. */
async function startWalker() {
  const app = await startDriving();
  const gait = (name: string, markUs: number) =>
    app.addSequence(name, [step({ 1: 1750, 2: markUs }, 500), step({ 1: 1250, 2: markUs }, 500)]);
  const stand = app.addSequence('Stand', [step({ 1: 1450, 2: 1550 }, 500)]);
  const [forward, back] = [gait('Forward', 1800), gait('Back', 1200)];
  app.bind('left-y', { kind: 'gaits', high: forward, low: back, stand });
  app.bind('left-x', { kind: 'gaits', high: gait('Right', 1600), low: gait('Left', 1400), stand });
  await app.place({ 1: 1450, 2: 1550 });
  const push = (x: number, y: number, forMs?: number) =>
    app.hold({ 'left-x': x, 'left-y': y }, forMs);
  return { ...app, push, forward };
}

test.each([
  [0.2, 0.9, 1800],
  [0, -0.3, 1200],
  [0.8, 0.3, 1600],
  [-1, -0.5, 1400],
])('the direction %d, %d picks its gait', async (x, y, markUs) => {
  const app = await startWalker();
  await app.push(x, y);
  expect(app.pulses()[2]).toBe(markUs);
});

test.each([
  [0.0001, 0.25],
  [3 / 7, 1],
  [1, 2],
])('a deflection of %d walks at %dx', async (y, speed) => {
  const app = await startWalker();
  await app.push(0, y, 20_000);
  const pulses = app.takePulses(1);
  const strides = pulses.filter((pulseUs, index) => pulseUs >= 1700 && pulses[index - 1] < 1700);
  expect(strides).toHaveLength(20 * speed);
});

test('a change blends over 200 ms, and keeps the phase', async () => {
  const [changed, kept] = [await startWalker(), await startWalker()];
  for (const app of [changed, kept]) await app.push(0, 1, 1119.99);
  await changed.push(0, -1, 90);
  expect(changed.pulses()[2]).toBe(1500);
  await changed.clock.advance(100);
  await kept.clock.advance(190);
  expect(changed.pulses()).toEqual({ 1: kept.pulses()[1], 2: 1200 });
});

test('a diagonal does not dither, and wild steering makes no jump', async () => {
  const app = await startWalker();
  await app.push(0, 0.7);
  for (const x of [0.69, 0.75, 0.69, 0.8]) await app.push(x, 0.7, 300);
  expect(app.pulses()[2]).toBe(1800);
  for (let turn = 0; turn < 60; turn++) await app.push(Math.cos(turn * 2), Math.sin(turn * 2), 50);
  expect(largestStep(app.takePulses(2))).toBeLessThanOrEqual(61);
});

test('letting go ends in Stand, and nothing more is written', async () => {
  const app = await startWalker();
  await app.push(0, 1, 1300);
  await app.lift(220);
  expect(app.pulses()).toEqual({ 1: 1450, 2: 1550 });
  app.line.take();
  await app.clock.advance(2000);
  expect(app.line.take()).toEqual([]);
});

test('legs that lie far from Stand are eased into the walk', async () => {
  const app = await startWalker();
  await app.place({ 2: 600 });
  await app.push(0, 1);
  expect(largestStep([600, ...app.takePulses(2)])).toBeLessThanOrEqual(45);
});

test('a mix that was captured around Stand adds only its own movement to the walk', async () => {
  const app = await startWalker();
  app.bind('fader-1', app.addMix('Lean', { 2: 1450 }, { 2: 1650 }), DIRECT);
  await app.push(0, 1);
  expect(app.drive.read('fader-1')).toBeCloseTo(0);
  await app.hold({ 'left-y': 1, 'fader-1': 1 });
  expect(app.pulses()[2]).toBe(1900);
  await app.lift();
  expect(app.pulses()[2]).toBe(1650);
});

test('a gait that passes a limit is refused, and one that is deleted ends in Stand', async () => {
  const app = await startWalker();
  app.setUp(2, { minUs: 1300 });
  expect(app.drive.work({ 'left-y': -1 }, app.hand)).toMatchObject({
    reason: '"Back", step 1: channel 2 pulse 1200 is outside 1300-2500',
  });
  await app.push(0, 1);
  app.engine.sequences.remove(app.engine.library.sequences.find(app.forward));
  await app.clock.advance(300);
  expect(app.pulses()).toEqual({ 1: 1450, 2: 1550 });
});
