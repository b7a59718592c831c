import { showOf } from '../../src/model/sequences/show';
import { exportFile, openFile } from '../support/fileTransfers';
import { joint } from '../support/simulated/driving';
import { addKeyed } from '../support/simulated/keys';
import { startNamedRobot } from '../support/simulated/namedRobot';
import { openPage } from '../support/simulated/openPage';
import { step, valueOf } from '../support/simulated/simulatedApp';

// Where one feature meets another.

async function start() {
  const app = await startNamedRobot();
  return { ...app, ...app.engine, ...openPage(app), clock: app.clock };
}

const ramp = (from: number, to: number, ms = 1000): [number, number][] => [
  [0, from],
  [ms, to],
];

describe('a button that plays a sequence', () => {
  const playing = (id: string) => ({ kind: 'sequence', id, whileHeld: false }) as const;

  it('keeps to its saved speed', async () => {
    const { bind, hold, line, library, sequences, waveId } = await start();
    sequences.choose(library.sequences.find(waveId), { speed: 0.5 });
    bind('button-1', playing(waveId));
    await hold({ 'button-1': 1 }, 3000);
    expect(line.take()).toEqual(['#1P2000T1000', '#1P1100T1000']);
  });

  it('takes over from another on the same joints', async () => {
    const { addSequence, bind, hold, line, waveId } = await start();
    bind('button-1', playing(waveId));
    bind('button-2', playing(addSequence('Bow', [step({ 1: 1700 }, 500)])));
    await hold({ 'button-1': 1 }, 200);
    await hold({ 'button-2': 1 });
    expect(line.take()).toEqual(['#1P2000T500', '#1P1700T500']);
  });
});

describe('opening another robot', () => {
  it.each(['DRIVE left-x 0.5', 'SET Look=0.5'])('pauses a script that sent %s', async (request) => {
    const { ask, bind, outcome, robots } = await start();
    await outcome(request, 3000);
    valueOf(robots.create({ name: 'Arm' }));
    bind('left-x', joint(1));
    expect(ask('DRIVE left-x 1')).toEqual(['ERR stopped']);
  });

  it('leaves a gamepad working, though the stick that was held has no job there', async () => {
    const { api, bind, clock, pulses, robots } = await start();
    const sources = (name: string) => ({ sources: [{ name, sign: 1 as const }] });
    bind('left-x', joint(5), sources('one'));
    await api.drive.hear('pad', { one: 0, other: 0 });
    await api.drive.hear('pad', { one: 1 });
    valueOf(robots.create({ name: 'Arm' }));
    bind('left-x', null, sources('one'));
    bind('right-x', joint(1), sources('other'));
    await api.drive.hear('pad', { one: 0 });
    valueOf(await api.drive.hear('pad', { other: 1 }));
    await clock.advance(3000);
    expect(pulses()[1]).toBe(2500);
  });
});

it('ends a run whose mix is deleted, rather than leave its wheel turning', async () => {
  const app = await start();
  const { id } = app.addMix('Throttle', { 6: 1000 }, { 6: 2000 });
  valueOf(app.player.play(addKeyed(app, { [id]: ramp(0, 1) }), { passes: Infinity }));
  await app.clock.advance(500);
  valueOf(app.drive.mixes.remove(id));
  await app.clock.advance(3000);
  expect(app.pulses()[6]).toBe(1480);
});

it('stops a wheel that a sequence takes from a pad, and only names later', async () => {
  const { addSequence, hold, lift, player, pulses } = await start();
  await hold({ 'left-y': 1 });
  valueOf(
    player.play(addSequence('Look, then go', [step({ 1: 2000 }, 9000), step({ 6: 1600 }, 100)])),
  );
  await lift(100);
  expect(pulses()[6]).toBe(1480);
});

it('does not record a trim that is changed during a take', async () => {
  const app = await start();
  const id = app.addSequence('Take', []);
  await app.place({ 3: 1500 });
  valueOf(app.laneTakes.start(id, [3], { fromMs: 0, toMs: 5000 }));
  await app.clock.advance(3500);
  app.laneTakes.perform(3, 1600);
  await app.clock.advance(500);
  valueOf(await app.refits.setTrim(3, 200, true));
  await app.clock.advance(6000);
  expect(app.library.sequences.find(id).tracks[0].keys.extent).toEqual({ min: 1500, max: 1600 });
});

describe('a backup that is imported into the robot, which has changed since', () => {
  async function restore() {
    const app = await start();
    const { api, library, drive, waveId } = app;
    const lookId = library.mixes.all()[0].id;
    addKeyed(app, { [lookId]: ramp(0, 1) });
    const acts = [{ sequenceId: waveId, pauseMs: 0 }];
    library.shows.put(showOf({ id: 'day', name: 'Day', createdAt: 2, acts, parkPoseId: 'rest' }));
    app.bind('button-1', { kind: 'pose', id: 'rest' });
    const { text } = await exportFile(api, { format: 'rig' });

    app.editSteps(waveId, (steps) => steps.splice(0, 1));
    library.poses.put({ ...library.poses.find('rest'), values: { 1: 2100 } });
    valueOf(drive.mixes.save(lookId, { name: 'Look', low: { 7: 1000 }, high: { 7: 2000 } }));
    library.sequences.remove(library.sequences.all().at(-1));
    library.shows.remove(library.shows.find('day'));
    app.bind('button-1', null);
    const importAgain = async () => valueOf(await (await openFile(api, text, 'a.json')).import());
    await importAgain();
    return { ...app, importAgain };
  }

  it('brings a show with the sequence and the park pose that it had', async () => {
    const { clock, line, shows } = await restore();
    valueOf(shows.start('day'));
    await clock.advance(5000);
    expect(line.take()).toEqual(['#1P2000T500', '#1P1100T500', '#1P1200T1000']);
  });

  it('brings a lane with the mix that it had, and a button with its pose', async () => {
    const { hold, outcome, pulses } = await restore();
    await outcome('PLAY Keyed', 5000);
    await hold({ 'button-1': 1 });
    expect(pulses()).toEqual({ 1: 1200, 3: 2000, 4: 1000 });
  });

  it('adds nothing the second time', async () => {
    const { library, importAgain } = await restore();
    const before = library.robots.read(library.robots.openId());
    await importAgain();
    expect(library.robots.read(library.robots.openId())).toEqual(before);
  });
});

describe("a walker's mixes at rest leave it in Stand", () => {
  async function stand() {
    const app = await start();
    valueOf(app.templates.createRobot('quadruped'));
    const { steps } = app.library.sequences.find('gait-stand');
    await app.outcome('PLAY Stand', 5000);
    return { ...app, steps, standing: { ...app.pulses() } };
  }

  it.each(['over its steps', 'by themselves'])('as lanes, %s', async (how) => {
    const app = await stand();
    const steps = how === 'over its steps' ? [...app.steps] : [];
    valueOf(app.player.play(addKeyed(app, { Height: ramp(1, 0), Pitch: ramp(1, 0) }, steps)));
    await app.clock.advance(5000);
    expect(app.pulses()).toEqual(app.standing);
  });

  it('on Drive, before it has walked', async () => {
    const { hold, lift, pulses, standing } = await stand();
    await hold({ 'fader-1': 0, 'right-y': 1 });
    expect(pulses()).not.toEqual(standing);
    await lift();
    expect(pulses()).toEqual(standing);
  });
});
