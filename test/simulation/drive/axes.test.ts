import { DIRECT, joint, largestStep, startDriving } from '../../support/simulated/driving';
import { step } from '../../support/simulated/simulatedApp';

describe('an axis by position', () => {
  test('reaches each limit from home, and springs back', async () => {
    const app = await startDriving();
    app.setUp(1, { minUs: 1000, homeUs: 1200, maxUs: 2000 });
    app.bind('left-x', joint(1));
    for (const [value, pulseUs] of [
      [1, 2000],
      [0.5, 1600],
      [-0.5, 1100],
      [-1, 1000],
    ]) {
      await app.hold({ 'left-x': value });
      expect(app.pulses()).toEqual({ 1: pulseUs });
    }
    await app.lift();
    expect(app.pulses()).toEqual({ 1: 1200 });
  });

  test.each([
    [{ inverted: true }, 0.5, 1000],
    [{ deadZone: 0.2 }, 0.6, 2000],
    [{ expo: 1 }, 0.5, 1625],
    [{ expo: 1, deadZone: 0.2 }, -1, 500],
  ])('with %j, %d gives %d', async (feel, value, pulseUs) => {
    const app = await startDriving();
    app.bind('left-x', joint(1), { ...DIRECT, ...feel });
    await app.hold({ 'left-x': value });
    expect(app.pulses()).toEqual({ 1: pulseUs });
  });

  test('goes through trim, direction and mirrors', async () => {
    const app = await startDriving();
    app.setUp(1, { minUs: 1000, maxUs: 2000, trimUs: 30, reversed: true });
    app.setUp(2, { mirrors: 1 });
    app.bind('left-x', joint(1));
    await app.hold({ 'left-x': 1 });
    expect(app.pulses()).toEqual({ 1: 1030, 2: 2000 });
  });

  test('smoothing covers 95% of a change in its time', async () => {
    const app = await startDriving();
    app.bind('fader-1', joint(1), { smoothingMs: 600 });
    await app.hold({ 'fader-1': 0 });
    await app.hold({ 'fader-1': 1 }, 590);
    expect(app.pulses()).toEqual({ 1: 2450 });
  });

  test('writes nothing inside its dead zone, or while it is still', async () => {
    const app = await startDriving();
    app.bind('left-x', joint(1), { deadZone: 0.1 });
    await app.hold({ 'left-x': 0.09 });
    expect(app.line.take()).toEqual([]);
    await app.hold({ 'left-x': 0.5 });
    app.line.take();
    await app.clock.advance(10_000);
    expect(app.line.take()).toEqual([]);
  });

  test('a fader stays, and shows where others put its joint', async () => {
    const app = await startDriving();
    app.bind('fader-1', joint(1));
    await app.hold({ 'fader-1': 0.5 });
    await app.lift();
    expect(app.pulses()).toEqual({ 1: 2000 });
    await app.place({ 1: 750 });
    expect(app.drive.read('fader-1')).toBeCloseTo(-0.75);
  });
});

test('an axis by rate moves while it is pushed, stops at the limit, and leaves the joint there', async () => {
  const app = await startDriving();
  app.bind('left-x', joint(1), { ...DIRECT, mode: 'rate', sweepMs: 2000 });
  await app.place({ 1: 1000 });
  await app.hold({ 'left-x': 0.5 }, 990);
  await app.lift();
  expect(app.pulses()).toEqual({ 1: 1500 });
  await app.hold({ 'left-x': 1 }, 5000);
  expect(app.pulses()).toEqual({ 1: 2500 });
  await app.hold({ 'left-x': -1 }, 90);
  expect(app.pulses()).toEqual({ 1: 2400 });
});

describe('taking hold makes no joint jump', () => {
  test.each(['left-x', 'fader-1'] as const)('%s, far from its joint', async (id) => {
    const app = await startDriving();
    app.bind(id, joint(1));
    await app.place({ 1: 2400 });
    await app.hold({ [id]: -1 });
    const pulses = [2400, ...app.takePulses(1)];
    expect(largestStep(pulses)).toBeLessThanOrEqual(40);
    expect(pulses.at(-1)).toBe(500);
  });

  test('a mix whose joints are nowhere along it', async () => {
    const app = await startDriving();
    app.bind('left-x', app.addMix('Look', { 1: 1200, 2: 1200 }, { 1: 1800, 2: 1800 }));
    await app.place({ 1: 2400, 2: 600 });
    await app.hold({ 'left-x': 0.5 });
    expect(largestStep([2400, ...app.takePulses(1)])).toBeLessThanOrEqual(40);
    expect(app.pulses()).toEqual({ 1: 1650, 2: 1650 });
  });

  test('a key that is only tapped does not overshoot on its way back', async () => {
    const app = await startDriving();
    app.bind('left-x', joint(1));
    await app.hold({ 'left-x': 1 }, 100);
    await app.lift();
    expect(Math.min(...app.takePulses(1))).toBe(1500);
  });
});

test('all fingers share one line, 50 times a second, and a cap slows only its own joint', async () => {
  const app = await startDriving();
  app.setUp(2, { speedCapUsPerS: 100 });
  app.bind('left-x', joint(1), { ...DIRECT, mode: 'rate', sweepMs: 4000 });
  app.bind('right-y', joint(2));
  await app.place({ 1: 1500, 2: 1500 });
  await app.hold({ 'left-x': 1, 'right-y': 1 }, 990);
  const lines = app.line.take();
  expect(lines).toHaveLength(50);
  expect(lines.at(-1)).toMatch(/^#1P2000#2P1600T10\d\b/);
});

test.each([{ baud: 1200 }, { board: 'torobot-16' }] as const)(
  'no backlog builds up with %j',
  async (options) => {
    const app = await startDriving(options);
    app.bind('left-x', joint(1));
    for (let index = 0; index < 200; index++) await app.hold({ 'left-x': Math.sin(index / 9) }, 16);
    await app.lift(260);
    expect(app.pulses()).toEqual({ 1: 1500 });
  },
);

describe('owners and Stop', () => {
  test('a control ends the run that had its joint', async () => {
    const app = await startDriving();
    const id = app.addSequence('wave', [step({ 1: 1000 }, 500), step({ 1: 2000 }, 500)]);
    app.bind('left-x', joint(1));
    app.engine.player.play(id, { passes: Infinity });
    await app.hold({ 'left-x': 0.2 });
    expect(app.read(app.engine.player.statesAtom)).toEqual({});
    expect(app.pulses()).toEqual({ 1: 1700 });
  });

  test('a joint that was taken comes back with a real move, and not with a tremor', async () => {
    const app = await startDriving();
    app.bind('left-x', joint(1));
    await app.hold({ 'left-x': 0.5 });
    await app.place({ 1: 900 });
    await app.hold({ 'left-x': 0.55 });
    expect(app.pulses()).toEqual({ 1: 900 });
    await app.hold({ 'left-x': 0.8 });
    expect(app.pulses()).toEqual({ 1: 2300 });
  });

  test('after Stop, a hand moves nothing until it has let go', async () => {
    const app = await startDriving();
    app.bind('left-x', joint(1));
    app.bind('left-y', joint(2));
    await app.hold({ 'left-x': 1, 'left-y': 0 });
    app.line.take();
    app.engine.stop();
    expect(app.drive.work({ 'left-x': 0, 'left-y': 1 }, app.hand)).toMatchObject({
      reason: 'stopped: let go of the controls first',
    });
    await app.lift();
    expect(app.line.take().join('').trim()).toBe('#STOP');
    await app.hold({ 'left-y': 1 });
    expect(app.pulses()).toEqual({ 1: 2500, 2: 2500 });
  });

  test('what is held while the device connects starts nothing', async () => {
    const app = await startDriving();
    app.bind('left-x', joint(1));
    await app.engine.connection.disconnect();
    expect(app.drive.work({ 'left-x': 1 }, app.hand).ok).toBe(false);
    await app.engine.connection.connect();
    expect(app.engine.connection.isConnected()).toBe(true);
    app.drive.work({ 'left-x': 0.9 }, app.hand);
    await app.clock.advance(1000);
    expect(app.line.take()).toEqual([]);
  });
});

test('a value out of range, and a control with no job, are refused by name', async () => {
  const app = await startDriving();
  expect(app.drive.work({ 'fader-2': 2 }, app.hand)).toMatchObject({
    reason: 'Fader 2 value 2 is outside -1 to 1',
  });
  expect(app.drive.work({ 'right-y': 1 }, app.hand)).toMatchObject({
    reason: 'Right pad Y is not set up',
  });
});
