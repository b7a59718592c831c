import { openSession } from '../../../src/api/session';
import { createClient } from '../../../src/client/createClient';
import { TEMPLATE_NAMES, TEMPLATES } from '../../../src/model/templates';
import { robotFrom } from '../../../src/model/templates/robotFrom';
import { exportFile, openFile } from '../../support/fileTransfers';
import { startDriving } from '../../support/simulated/driving';
import { addKeyed } from '../../support/simulated/keys';
import { startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import {
  createMemoryStorage,
  startSimulatedApp,
  valueOf,
} from '../../support/simulated/simulatedApp';
import { startWithApi } from '../../support/simulated/withApi';

async function open(name, starting = startDriving()) {
  const app = await starting;
  valueOf(app.engine.templates.createRobot(name));
  const page = createClient((deliver) => openSession(app.engine, deliver));
  const frames = [];
  page.follow('drawing.stance', undefined, () => frames.push(page.read('drawing.stance')));
  await app.clock.advance(1000);
  app.line.take();
  return { ...app, ...app.engine, api: page.api, frames, drawn: () => frames.at(-1) };
}

test.each(TEMPLATE_NAMES)(
  '%s writes nothing until it is driven, and each of its controls moves it',
  async (name) => {
    const app = await startOnVirtualBoard('standard');
    const { templates, drive, motion } = app.engine;
    valueOf(templates.createRobot(name));
    await app.clock.advance(1000);
    expect(motion.board.wasDriven()).toBe(false);

    let moveCount;
    motion.events.on('written', () => moveCount++);
    for (const id of Object.keys(TEMPLATES[name].controls)) {
      const hand = {};
      moveCount = 0;
      valueOf(drive.work({ [id]: 1 }, hand));
      await app.clock.advance(500);
      drive.letGo(hand);
      motion.stop();
      await app.clock.advance(300);
      expect([id, moveCount > 0]).toEqual([id, true]);
    }
    expect(app.errors()).toEqual([]);
    expect(motion.board.turningWheels()).toEqual([]);
  },
);

test('a template that is asked for at launch is made once, beside a namesake of the user’s own', async () => {
  const storage = createMemoryStorage();
  for (const robot of [{ name: 'Arm' }, robotFrom('arm').value, robotFrom('arm').value]) {
    const { engine } = await startSimulatedApp({ storage, overrides: { robot } });
    expect(engine.library.settings.get().template).toBe(robot.template ?? null);
    await engine.library.saver.flush();
  }
  const { engine } = await startSimulatedApp({ storage });
  expect(engine.library.robots.list().map(({ name }) => name)).toEqual([
    'Arm',
    'Arm (2)',
    'My robot',
  ]);
});

test('a rig file keeps a walker’s drawing and the settings of its gaits', async () => {
  const [here, there] = [await startWithApi(), await startWithApi()];
  const { createRobot, gaits } = here.engine.templates;
  valueOf(createRobot('quadruped'));
  valueOf(gaits.make({ ...gaits.settings(), strideMm: 25 }));
  const { text } = await exportFile(here.api, { format: 'rig' });
  valueOf(await (await openFile(there.api, text)).import({ asNewRobot: null }));
  expect(there.engine.templates.current()).toBe(TEMPLATES.quadruped);
  expect(there.engine.templates.gaits.settings().strideMm).toBe(25);
});

describe('a twitch', () => {
  test('centres one servo, moves it quickly towards longer pulses, and brings it back slowly', async () => {
    const { templates, clock, line } = await open('hexapod-12');
    valueOf(templates.twitch(7));
    await clock.advance(4000);
    expect(line.take()).toEqual(['#7P1500T1000', '#7P1611T150', '#7P1500T600']);
    templates.twitch(7);
    await clock.advance(4000);
    expect(line.take()).toEqual(['#7P1611T150', '#7P1500T600']);
  });

  test('does not creep on when it is asked for again and again, or pass a limit', async () => {
    const { templates, clock, place, takePulses } = await open('hexapod-12');
    await place({ 1: 1500, 3: 1833 });
    for (let count = 0; count < 5; count++) {
      [1, 3].forEach(templates.twitch);
      await clock.advance(200);
    }
    await clock.advance(4000);
    expect(new Set(takePulses(1))).toEqual(new Set([1500, 1611]));
    templates.twitch(3);
    await clock.advance(4000);
    expect(takePulses(3)).toEqual([1833, 1722]);
  });

  test("of a rover's spare channel gets its neutral from Stop, as a wheel would need", async () => {
    const { templates, clock, line, stop, joints } = await open('rover');
    templates.twitch(9);
    await clock.advance(1700);
    expect(line.take().at(-1)).toBe('#9P1550T150');
    stop();
    await clock.advance(3000);
    expect(line.take().at(-1)).toContain('#9P1500');
    templates.twitch(9);
    await clock.advance(4000);
    expect(joints.wiring().neutrals.map(({ channel }) => channel)).toEqual([1, 2]);
  });
});

describe('gaits', () => {
  test('remember their settings over a restart, and keep their names and their pad', async () => {
    const storage = createMemoryStorage();
    const app = await open('hexapod-12', startDriving({ storage }));
    const { find } = app.library.sequences;
    app.sequences.rename(find('gait-forward'), 'March');
    app.sequences.remove(find('gait-back'));
    app.addSequence('Back', []);
    const changes = { pattern: 'wave', strideMm: 30, periodMs: 2400 };
    valueOf(app.templates.gaits.make({ ...app.templates.gaits.settings(), ...changes }));
    expect(find('gait-forward')).toMatchObject({ name: 'March', steps: { durationMs: 2400 } });
    expect(find('gait-back')).toMatchObject({ name: 'Back (2)', gait: { move: 'back' } });
    await app.hold({ 'left-y': -1 });
    expect(new Set(app.takePulses(1)).size).toBeGreaterThan(5);

    await app.library.saver.flush();
    const { engine } = await startSimulatedApp({ storage });
    expect(engine.templates.gaits.settings()).toMatchObject(changes);
  });

  test('start unhurried from afar, keep their period, and take over from one another', async () => {
    const { network, clock, line, place, player, read } = await open('hexapod-12');
    await place({ 2: 1300 });
    network.send('PLAY Forward 3');
    await clock.advance(3000);
    const [firstMs, ...othersMs] = line.take().map((text) => Number(text.split('T')[1]));
    expect(firstMs).toBeGreaterThan(700);
    expect(new Set(othersMs)).toEqual(new Set([100]));
    network.send('PLAY Turn left');
    await clock.advance(100);
    expect(Object.keys(read(player.statesAtom))).toEqual(['gait-turn-left']);
  });

  test('replace keys from the timeline, which Undo brings back', async () => {
    const app = await open('hexapod-12');
    const { find } = app.library.sequences;
    const { steps, tracks } = find(
      addKeyed(app, {
        1: [
          [0, 1500],
          [500, 1600],
        ],
      }),
    );
    app.sequences.edit(find('gait-forward'), steps, tracks);
    const undo = valueOf(app.templates.gaits.make(app.templates.gaits.settings()));
    expect(find('gait-forward')).toMatchObject({ tracks: undefined, steps: { length: 12 } });
    undo();
    expect(find('gait-forward').tracks).toBe(tracks);
  });

  test('are made all or not at all, and can be undone', async () => {
    const { templates, library } = await open('quadruped');
    const { make, settings } = templates.gaits;
    const before = library.sequences.all();
    expect(make({ ...settings(), strideMm: 140 }).reason).toMatch(/Reduce the stride/);
    expect(library.sequences.all()).toBe(before);
    const undo = valueOf(make({ ...settings(), pattern: 'trot' }));
    expect(library.sequences.all()).not.toEqual(before);
    undo();
    expect(library.sequences.all()).toEqual(before);
  });
});

describe('the drawing', () => {
  test('follows a move on its way, in the joint’s own direction, at 20 frames a second', async () => {
    const { network, clock, drawn, frames } = await open('hexapod-12');
    network.send('#8P1500T100');
    await clock.advance(1000);
    frames.length = 0;
    network.send('#8P1167T1000');
    await clock.advance(520);
    expect(drawn().angles[8]).toBeCloseTo(15, 0);
    await clock.advance(5000);
    expect(drawn().angles[8]).toBeCloseTo(30, 1);
    expect(drawn().ghost).toBeNull();
    expect(frames.length).toBeLessThan(24);
  });

  test('outlines what Send all would do', async () => {
    const { control, clock, drawn } = await open('pan-tilt');
    control.setPulse(1, 2000);
    await clock.advance(100);
    expect(drawn()).toMatchObject({
      angles: { 1: 0 },
      ghost: { kind: 'unsent', angles: { 1: 45 } },
    });
  });

  test('follows a hand, and outlines a servo that is measured away from its command', async () => {
    const app = await open('so-101', startOnVirtualBoard('feetech-sts'));
    app.bench.turnByHand(1, 1667);
    await app.clock.advance(1000);
    expect(app.drawn().angles[1]).toBeCloseTo(30, 0);
    app.joints.save({ ...app.joints.wiring().jointOf(1), speedCapUsPerS: null });
    await app.send('#1P1300T0', 2000);
    const lagging = app.frames.filter(({ ghost }) => ghost?.kind === 'measured');
    expect(lagging.at(-1).ghost.angles[1]).toBeGreaterThan(lagging.at(-1).angles[1]);
    expect(app.drawn().ghost).toBeNull();
  });

  test('previews poses and sequences with no device, until one is connected', async () => {
    const { api, clock, line, drawn, frames } = await open('head');
    line.unplug('detached');
    await clock.advance(100);
    void api.poses.goTo('Surprised');
    await clock.advance(100);
    expect(drawn().angles[4]).toBeCloseTo(24, 0);

    void api.drawing.preview('Look-around');
    await clock.advance(1200);
    expect(drawn().angles[1]).toBeCloseTo(35, 0);
    await clock.advance(10_000);
    expect(Math.min(...frames.map(({ angles }) => angles[1]))).toBeCloseTo(-35, 0);

    void api.drawing.preview('Look-around');
    await clock.advance(1000);
    line.plug();
    await clock.advance(100);
    expect(drawn().angles[1]).toBe(0);
    await clock.advance(5000);
    expect(line.take()).toEqual([]);
  });
});
