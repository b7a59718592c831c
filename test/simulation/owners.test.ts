import { startSimulatedApp, step, type SimulatedApp } from '../support/simulated/simulatedApp';

const type = ({ engine }: SimulatedApp, channel: number, pulseUs: number, timeMs: number) =>
  engine.motion.move({ targets: [{ channel, pulseUs }], timeMs });

/** What is written from the moment that the screens go. */
async function leave({ engine, clock, line }: SimulatedApp, afterMs: number) {
  await clock.advance(afterMs);
  line.take();
  engine.motion.releaseScreens();
  await clock.advance(60_000);
  return line.take();
}

describe('when the screens have gone', () => {
  test('nothing is written if all that they moved is at rest', async () => {
    const app = await startSimulatedApp();
    type(app, 1, 900, 100);
    app.network.send('#2P900T1000');
    expect(await leave(app, 500)).toEqual([]);
  });

  test("their run ends where it is, and a script's goes on undisturbed", async () => {
    const app = await startSimulatedApp();
    await app.place({ 1: 1000, 2: 1000 });
    const swing = (channel: number) => [
      step({ [channel]: 2000 }, 1000),
      step({ [channel]: 1000 }, 1000),
    ];
    app.engine.player.play(app.addSequence('mine', swing(1)), { passes: Infinity });
    app.addSequence('theirs', swing(2));
    app.network.send('PLAY theirs');
    expect(await leave(app, 501)).toEqual(['#1P1500T100', '#2P1000T1000']);
  });

  test("their wheel gets its neutral, and a script's keeps turning", async () => {
    const app = await startSimulatedApp();
    for (const channel of [1, 2]) app.setUp(channel, { continuous: true, homeUs: 1485 });
    type(app, 1, 1850, 100);
    app.network.send('#2P1850T100');
    expect(await leave(app, 5000)).toEqual(['#1P1485T100']);
  });

  test('their capped move is stopped, and not carried on', async () => {
    const app = await startSimulatedApp();
    await app.place({ 1: 1000 });
    app.setUp(1, { speedCapUsPerS: 100 });
    type(app, 1, 2000, 100);
    expect(await leave(app, 1500)).toEqual(['#STOP']);
  });

  test("on a board that queues moves, a script's waiting move is all that follows", async () => {
    const app = await startSimulatedApp({ board: 'rtrobot-16' });
    type(app, 1, 900, 9000);
    type(app, 1, 2000, 9000);
    app.network.send('#2P900T500');
    expect(await leave(app, 500)).toEqual(['~ST', '#2P900T500']);
  });

  test("a script's move that the stop command cut short is carried on", async () => {
    const app = await startSimulatedApp();
    await app.place({ 2: 1000 });
    app.network.send('#2P2000T1000');
    type(app, 1, 900, 1000);
    expect(await leave(app, 400)).toEqual(['#STOP', '#2P2000T601']);
  });

  test('a stored program is stopped only if it is theirs and has not ended', async () => {
    const app = await startSimulatedApp({ groupRun: 'board' });
    const run = () => app.engine.groups.run({ groups: [1], count: null });
    run();
    expect(await leave(app, 500)).toEqual(['#STOP']);
    expect(await leave(app, 500)).toEqual([]);
    run();
    app.line.say('#AGF\r\n');
    expect(await leave(app, 500)).toEqual([]);
    app.network.send('#1G');
    expect(await leave(app, 500)).toEqual([]);
  });
});

test('a run owns the joints of its later steps, also against a raw move', async () => {
  const { engine, clock, line, addSequence } = await startSimulatedApp();
  engine.player.play(addSequence('a', [step({ 1: 900 }, 500), step({ 2: 900 }, 500)]));
  engine.motion.raw(Buffer.from('#2P700T100\r\n'));
  await clock.advance(5000);
  expect(line.lines()).toEqual(['#1P900T500', '#2P700T100']);
});

test('a repeat that cannot start says why, and one that is cut short shows no progress', async () => {
  const { engine, line, read, saveGroup } = await startSimulatedApp({ groupRun: 'pose' });
  saveGroup(1, { 1: 600 });
  engine.groups.run({ groups: [1], count: 9 });
  line.unplug();
  expect(read(engine.groups.progressAtom)[1]).toBeUndefined();
  expect(engine.groups.run({ groups: [1], count: 9 })).toEqual({ ok: false, reason: 'no device' });
});

test.each([
  ['a repeat', '#1GC30'],
  ['a capped move', '#2P1300T100'],
  ['a backlog', '#3P900T100\n'.repeat(30)],
])('the phone is kept awake for as long as %s lasts', async (_, text) => {
  const app = await startSimulatedApp({ groupRun: 'pose', baud: 1200 });
  await app.place({ 2: 1000 });
  app.setUp(2, { speedCapUsPerS: 100 });
  app.saveGroup(1, { 1: 600 });
  expect(app.background.reports.filter(({ playing }) => playing)).toEqual([]);
  app.network.send(text);
  await app.clock.advance(1500);
  expect(app.background.reports.at(-1)?.playing).toBe(true);
  await app.clock.advance(2500);
  expect(app.background.reports.at(-1)?.playing).toBe(false);
});
