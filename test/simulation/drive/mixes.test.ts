import { openSession } from '../../../src/api/session';
import { DRIVEN_ROVER } from '../../support/samples/drivenRover';
import { DIRECT, joint, startDriving } from '../../support/simulated/driving';

describe('mixes', () => {
  async function startHead() {
    const app = await startDriving();
    app.setUp(2, { minUs: 1200, maxUs: 1900 });
    const look = app.addMix('Look', { 1: 1100, 2: 1200, 4: 900 }, { 1: 1700, 2: 1800, 4: 900 }).id;
    const smile = app.addMix('Smile', { 2: 1500, 3: 1500 }, { 2: 1700, 3: 2000 }).id;
    async function set(id: string, value: number) {
      expect(app.drive.mixes.set(id, value).ok).toBe(true);
      await app.clock.advance(1500);
      return app.pulses();
    }
    return { ...app, look, smile, set };
  }

  test('one goes evenly between its extremes, and leaves alone what they share', async () => {
    const { set, look } = await startHead();
    expect(await set(look, -1)).toEqual({ 1: 1100, 2: 1200 });
    expect(await set(look, 0)).toEqual({ 1: 1400, 2: 1500 });
    expect(await set(look, 1)).toEqual({ 1: 1700, 2: 1800 });
  });

  test('two add as offsets, stop at the limit, and come back from it', async () => {
    const { set, look, smile } = await startHead();
    await set(smile, 1);
    expect(await set(look, 0.5)).toEqual({ 1: 1550, 2: 1850, 3: 2000 });
    expect(await set(look, 1)).toEqual({ 1: 1700, 2: 1900, 3: 2000 });
    expect(await set(smile, -1)).toEqual({ 1: 1700, 2: 1800, 3: 1500 });
  });

  test('one whose joint was taken no longer adds to another', async () => {
    const { set, look, smile, place } = await startHead();
    await set(smile, 1);
    await place({ 3: 1500 });
    expect(await set(look, 0)).toEqual({ 1: 1400, 2: 1500, 3: 1500 });
  });

  test('one that starts at home springs back to home', async () => {
    const app = await startHead();
    app.bind('left-y', { kind: 'mix', id: app.smile });
    await app.hold({ 'left-y': 0.5 });
    expect(app.pulses()).toEqual({ 2: 1600, 3: 1750 });
    await app.lift();
    expect(app.pulses()).toEqual({ 2: 1500, 3: 1500 });
  });

  test('one can be set over a time', async () => {
    const app = await startHead();
    app.drive.mixes.set(app.smile, 1, { timeMs: 1000 });
    await app.clock.advance(490);
    expect(app.pulses()[3]).toBe(1750);
  });

  test.each([
    [{ name: ' ', low: { 1: 1000 }, high: { 1: 2000 } }, 'a mix needs a name'],
    [{ name: 'look', low: { 1: 1000 }, high: { 1: 2000 } }, 'another mix has that name'],
    [{ name: 'Nod', low: { 1: 1000 }, high: { 1: 1000 } }, 'no joint differs between the two ends'],
  ])('%j is refused', async (draft, reason) => {
    expect((await startHead()).drive.mixes.save(null, draft)).toEqual({ ok: false, reason });
  });
});

describe('a rover', () => {
  const AT_REST = { 1: 1500, 2: 1500 };
  const startRover = (options = {}) =>
    startDriving({ overrides: { robot: DRIVEN_ROVER, settings: options } });

  test('has its throttle and steering added, and keeps going while they are held', async () => {
    const app = await startRover();
    await app.hold({ 'left-y': 1, 'left-x': 1 });
    expect(app.pulses()).toEqual({ 1: 2000, 2: 1800 });
    app.line.take();
    await app.clock.advance(60_000);
    expect(app.line.take()).toEqual([]);
    await app.hold({ 'left-y': 0 }, 0);
    expect(app.pulses()).toEqual({ 1: 1700, 2: 1300 });
  });

  test('does not stutter while other controls and runs come and go', async () => {
    const app = await startRover();
    await app.hold({ 'left-y': 1 });
    app.line.take();
    for (const value of [1, 0, 1, 0]) await app.hold({ 'right-x': value, 'button-2': value }, 330);
    await app.place({ 3: 1200 });
    expect(app.takePulses(1)).toEqual([]);
    expect(app.pulses()[1]).toBe(2000);
  });

  test.each<[string, (app) => unknown]>([
    ['the finger lifts', (app) => app.drive.letGo(app.hand)],
    ['its input is released', (app) => app.engine.motion.release((one) => one === app.hand)],
    ['Stop is pressed', (app) => app.engine.stop()],
    ['its mix is deleted', (app) => app.drive.mixes.remove('go')],
    ['its pad is given another job', (app) => app.bind('left-y', joint(3))],
    ['a joint is set up', (app) => app.setUp(9, { name: 'Horn' })],
  ])('halts at once, whatever its smoothing and caps, when %s', async (_, act) => {
    const app = await startRover();
    app.setUp(1, { continuous: true, speedCapUsPerS: 500 });
    app.bind('left-y', { kind: 'mix', id: 'go' }, { smoothingMs: 1000 });
    await app.hold({ 'left-y': 1 }, 5000);
    expect(app.pulses()).toEqual({ 1: 2000, 2: 2000 });
    act(app);
    await app.clock.advance(3);
    expect(app.pulses()).toEqual(AT_REST);
    await app.clock.advance(3000);
    expect(app.pulses()).toEqual(AT_REST);
  });

  test('halts its other wheel when one is taken', async () => {
    const app = await startRover();
    await app.hold({ 'left-y': 1 });
    await app.place({ 1: 1600 });
    expect(app.pulses()).toEqual({ 1: 1600, 2: 1500 });
  });

  test('starts from rest each time, also by rate', async () => {
    const app = await startRover();
    app.bind('left-y', { kind: 'mix', id: 'go' }, { ...DIRECT, mode: 'rate' });
    await app.hold({ 'left-y': 1 });
    await app.lift(30);
    await app.hold({ 'left-y': 1 }, 50);
    expect(app.pulses()[1]).toBeLessThan(1550);
  });

  test('on a fader that stays turns until the screen has gone', async () => {
    const app = await startRover();
    app.bind('fader-1', { kind: 'mix', id: 'go' });
    const session = openSession(app.engine, () => {});
    void session.call('drive.work', [{ 'fader-1': 1 }]);
    void session.call('drive.letGo', [['fader-1']]);
    await app.clock.advance(5000);
    expect(app.pulses()).toEqual({ 1: 2000, 2: 2000 });
    session.close();
    await app.clock.advance(3);
    expect(app.pulses()).toEqual(AT_REST);
  });

  test('keeps going for a screen that is too busy to answer, for as long as it sends', async () => {
    const app = await startRover();
    const session = openSession(app.engine, () => {});
    let sentCount = 0;
    app.engine.screens.join(
      () => new Promise(() => {}),
      session.release,
      () => sentCount,
    );
    while (sentCount < 50) {
      sentCount++;
      void session.call('drive.work', [{ 'left-y': 1 }]);
      await app.clock.advance(200);
    }
    expect(app.pulses()).toEqual({ 1: 2000, 2: 2000 });
    await app.clock.advance(300);
    expect(app.pulses()).toEqual(AT_REST);
  });

  test('halts within 500 ms of its screen hanging, and ignores what that had yet to send', async () => {
    const app = await startRover();
    const session = openSession(app.engine, () => {});
    let hangs = false;
    app.engine.screens.join(
      () => new Promise<void>((answer) => hangs || answer()),
      session.release,
    );
    void session.call('drive.work', [{ 'left-y': 1 }]);
    await app.clock.advance(5000);
    expect(app.pulses()).toEqual({ 1: 2000, 2: 2000 });
    hangs = true;
    await app.clock.advance(500);
    expect(app.pulses()).toEqual(AT_REST);
    void session.call('drive.work', [{ 'left-y': 0.7 }]);
    await app.clock.advance(500);
    expect(app.pulses()).toEqual(AT_REST);
  });
});
