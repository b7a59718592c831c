import { createControllers } from '../../../src/engine/drive/controllers';
import { sourcesOf } from '../../../src/model/drive/sources';
import { DRIVEN_ROVER } from '../../support/samples/drivenRover';
import { startDriving } from '../../support/simulated/driving';

const STICKS = { 'Left stick X': 0, 'Left stick Y': 0, 'Right stick X': 0, 'Right stick Y': 0 };
const AT_REST = { ...STICKS, 'Gamepad A': 0, 'Gamepad B': 0, 'Gamepad Start': 0 };

async function start(settings = {}) {
  const app = await startDriving({ overrides: { robot: DRIVEN_ROVER, settings } });
  const controllers = createControllers(app.engine, app.hand);
  const device =
    (name: string, rest = {}) =>
    async (values = {}, forMs = 1500) => {
      controllers.hear(name, { ...rest, ...values });
      await app.clock.advance(forMs);
      return app.pulses();
    };
  return { ...app, controllers, gamepad: device('gamepad 0', AT_REST), keys: device('keyboard') };
}

describe('a button', () => {
  test('goes to its pose once, however long it is held', async () => {
    const app = await start();
    await app.hold({ 'button-1': 0.8 });
    await app.place({ 6: 1100 });
    await app.hold({ 'button-1': 1 });
    expect(app.pulses()).toEqual({ 6: 1100 });
    await app.lift();
    await app.hold({ 'button-1': 1 }, 0);
    await app.lift();
    expect(app.pulses()).toEqual({ 6: 1900 });
  });

  test('plays a sequence once, to its end', async () => {
    const app = await start();
    app.bind('button-2', { kind: 'sequence', id: 'wave', whileHeld: false });
    await app.hold({ 'button-2': 1 }, 50);
    await app.lift();
    expect(app.takePulses(6)).toEqual([1200, 1800]);
  });

  test('loops a sequence while it is held, and halts it part-way', async () => {
    const app = await start();
    await app.hold({ 'button-2': 1 }, 900);
    await app.lift();
    expect(app.takePulses(6)).toEqual([1200, 1800, 1200, 1800, 1200]);
    expect(Math.abs(app.pulses()[6] - 1500)).toBeLessThan(10);
  });

  test('relaxes, and a pad that is still held wakes nothing', async () => {
    const app = await start({ board: 'ssc-32' });
    app.bind('button-3', { kind: 'relax' });
    await app.hold({ 'right-x': 1 });
    await app.hold({ 'button-3': 1 });
    await app.lift();
    expect(app.engine.servos.relaxed()).toHaveLength(32);
  });
});

describe('a gamepad', () => {
  test('works the pads with no set-up, and a worn stick moves nothing', async () => {
    const { gamepad } = await start();
    await gamepad();
    expect(await gamepad({ 'Left stick Y': 0.11 })).toEqual({});
    expect(await gamepad({ 'Left stick Y': 1, 'Right stick X': -1 })).toEqual({
      1: 2000,
      2: 2000,
      3: 1000,
    });
    expect(await gamepad()).toEqual({ 1: 1500, 2: 1500, 3: 1500 });
  });

  test('moves nothing by a stick or button that was pushed as it connected', async () => {
    const { gamepad } = await start();
    await gamepad({ 'Left stick Y': 1, 'Gamepad A': 1 });
    await gamepad({ 'Left stick X': 1 });
    expect(await gamepad({ 'Left stick Y': -1 })).toEqual({});
    await gamepad();
    expect(await gamepad({ 'Left stick Y': -1 })).toEqual({ 1: 1000, 2: 1000 });
  });

  test('releases its controls as it disconnects, and no one else’s', async () => {
    const app = await start();
    await app.gamepad();
    await app.gamepad({ 'Left stick Y': 1, 'Gamepad B': 1 });
    await app.hold({ 'right-x': 1 });
    app.controllers.drop('gamepad 0');
    await app.clock.advance(5);
    expect(app.pulses()).toMatchObject({ 1: 1500, 2: 1500, 3: 2000 });
    expect(app.read(app.engine.player.statesAtom)).toEqual({});
    expect((await app.gamepad({ 'Left stick Y': 1 }))[1]).toBe(1500);
  });

  test('has Stop, even as its first press, and after it the stick must be centred', async () => {
    const app = await start();
    await app.gamepad({ 'Gamepad Start': 1 });
    expect(app.line.take()[0]).toBe('#STOP');
    await app.gamepad({ 'Left stick Y': 1 });
    await app.gamepad({ 'Left stick Y': 1, 'Gamepad Start': 1 });
    expect((await app.gamepad({ 'Left stick Y': 0.6 }))[1]).toBe(1500);
    await app.gamepad();
    expect((await app.gamepad({ 'Left stick Y': 1 }))[1]).toBe(2000);
  });
});

test('opposite keys cancel, and a key slides a fader that then stays', async () => {
  const { keys } = await start();
  expect((await keys({ 'Key W': 1 }))[1]).toBe(2000);
  expect((await keys({ 'Key S': 1 }))[1]).toBe(1500);
  expect((await keys({ 'Key W': 0 }))[1]).toBe(1000);
  await keys({ 'Key R': 1 }, 490);
  expect((await keys({ 'Key R': 0 }))[5]).toBe(1750);
});

describe('binding by moving', () => {
  test('takes the stick from its old control, learns its direction, and moves nothing', async () => {
    const app = await start();
    await app.gamepad();
    app.drive.sources.bindNext({ id: 'right-x', sign: 1 });
    await app.gamepad({ 'Left stick Y': -0.4, 'Left stick X': 0.2 });
    await app.gamepad({ 'Left stick Y': -0.9, 'Left stick X': 0.3 });
    expect(await app.gamepad({ 'Left stick Y': -1, 'Left stick X': 0.4 })).toEqual({});
    await app.gamepad();
    expect(await app.gamepad({ 'Left stick Y': -1 })).toEqual({ 3: 2000 });
  });

  test('leaves Stop as it is', async () => {
    const app = await start();
    app.drive.sources.bindNext({ id: 'button-1', sign: 1 });
    await app.keys({ 'Key Space': 1 });
    expect(app.line.take()[0]).toBe('#STOP');
    expect(app.read(app.drive.sources.bindingAtom)).not.toBeNull();
  });

  test('works for any named source', async () => {
    const app = await start();
    const { hear, bindNext } = app.drive.sources;
    expect(hear('/1/fader', 1, app.hand)).toBeNull();
    bindNext({ id: 'fader-1', sign: 1 });
    hear('/1/fader', 1, app.hand);
    expect(sourcesOf(app.drive.controls.all()['fader-1'])).toContainEqual({
      name: '/1/fader',
      sign: 1,
    });
    hear('/1/fader', -0.5, app.hand);
    await app.clock.advance(1000);
    expect(app.pulses()).toEqual({ 5: 1250 });
  });
});
