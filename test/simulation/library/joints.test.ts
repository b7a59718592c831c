import fc from 'fast-check';
import { anglesOver } from '../../../src/model/joints/angle';
import { exportFile, openFile } from '../../support/fileTransfers';
import { maestroXml } from '../../support/samples/sampleFiles';
import { DIRECT, joint as jointJob, startDriving } from '../../support/simulated/driving';
import { startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import { createMemoryStorage, step, valueOf } from '../../support/simulated/simulatedApp';
import { startWithApi } from '../../support/simulated/withApi';

async function start(options = {}) {
  const app = await startWithApi({ groupRun: 'pose', ...options });
  const jointOf = (id) => app.engine.joints.wiring().jointOf(id);
  return {
    ...app,
    jointOf,
    change: (id, patch) => app.api.joints.change([{ ...jointOf(id), ...patch }]),
  };
}

describe.each([
  ['a trim', { trimUs: 40 }, 1, (us) => us + 40],
  ['a reversal', { reversed: true }, 1, (us) => 3000 - us],
  ['another channel', { channel: 9 }, 9, (us) => us],
  ['all three', { trimUs: -25, reversed: true, channel: 9 }, 9, (us) => 2975 - us],
])('%s', (_, patch, channel, wire) => {
  const at = (us) => `#${channel}P${wire(us)}`;

  async function startChanged(options = {}) {
    const app = await start(options);
    app.setUp(1, { minUs: 900, maxUs: 1900, homeUs: 1400, speedCapUsPerS: 1100 });
    app.saveGroup(1, { 1: 1000 }, 1000);
    const id = app.addSequence('Wave', [step({ 1: 1100 }, 1000), step({ 1: 1900 }, 100)]);
    expect(await app.linesOf(async () => valueOf(await app.change(1, patch)))).toEqual([]);
    return { ...app, id, waveLines: [`${at(1100)}T1000`, `${at(1900)}T728`] };
  }

  test('moves nothing, and corrects groups, sequences, caps, homes and exports', async () => {
    const storage = createMemoryStorage();
    const { id, waveLines } = await startChanged({ storage });
    const { api, linesOf } = await start({ storage });
    expect(await linesOf(() => api.groups.run([1]))).toEqual([`${at(1000)}T1000`]);
    expect(await linesOf(() => api.sequences.play(id))).toEqual(waveLines);
    expect(await linesOf(api.control.homeAll)).toContain(`${at(1400)}T500`);
    const { text } = await exportFile(api, { format: 'lines', sequenceId: id });
    expect(text.match(/#.*/g)).toEqual(waveLines);
  });

  test("leaves a line the wire's own value, within limits that have moved", async () => {
    const { api, network, linesOf } = await startChanged();
    await api.app.choose({ unit: 'degrees' });
    expect(await linesOf(() => network.send(`${at(1900)}T1000`))).toEqual([`${at(1900)}T1000`]);
    network.send(`${at(1901)}T1000`);
    network.send('LIMITS');
    const [min, max] = [wire(900), wire(1900)].sort((a, b) => a - b);
    expect(network.takeAnswers()).toEqual([
      `ERR channel ${channel} pulse ${wire(1901)} is outside ${min}-${max}`,
      expect.stringContaining(
        `{"channel":${channel},"min":${min},"max":${max},"home":${wire(1400)},`,
      ),
    ]);
  });

  test('is taken out of what is captured, recorded or imported', async () => {
    const { api, engine, network, linesOf } = await startChanged();
    const { id } = valueOf(await api.sequences.create('Take'));
    await api.sequences.record(id);
    await linesOf(() => network.send(`${at(1200)}T1000`));
    await linesOf(() => network.send(`${at(1300)}T1000`));
    valueOf(await api.sequences.finishTake(id));
    valueOf(await api.sequences.capture({ id, stepId: null }));
    valueOf(await (await openFile(api, `${at(1000)}T900`)).import());
    const [, take, imported] = engine.library.sequences
      .all()
      .map(({ steps }) => [...steps].map(({ pose }) => pose));
    expect(take).toEqual([{ 1: 1400 }, { 1: 1200 }, { 1: 1300 }, { 1: 1300 }]);
    expect(imported).toEqual([{ 1: 1000 }]);
  });

  test('ends a sequence that would jump', async () => {
    const { engine, clock, change, addSequence, linesOf } = await start();
    const id = addSequence('Loop', [step({ 1: 900 }, 300), step({ 1: 1000 }, 300)]);
    valueOf(engine.player.play(id, { passes: Infinity }));
    await clock.advance(450);
    expect(await linesOf(() => change(1, patch))).toEqual(channel === 1 ? [] : ['#STOP']);
  });

  test('leaves no wheel turning', async () => {
    const { engine, setUp, change, network, linesOf } = await start();
    setUp(1, { continuous: true });
    await linesOf(() => network.send('#1P1800T100'));
    const lines = await linesOf(() => change(1, patch));
    expect(lines.at(-1)).toBe(`#1P${channel === 1 ? wire(1500) : 1500}T100`);
    expect(engine.motion.board.turningWheels()).toEqual([]);
  });
});

test('after a reversal, a nudge goes on from where the servo is', async () => {
  const { api, change, place, linesOf } = await start();
  await place({ 1: 2000 });
  await api.control.setLive(true);
  await change(1, { reversed: true });
  expect(await linesOf(() => api.control.nudge(1, 10))).toEqual(['#1P1990T500']);
});

test('a joint that is reversed under a finger on Drive stays where it is', async () => {
  const app = await startDriving();
  app.bind('left-x', jointJob(1), DIRECT);
  await app.hold({ 'left-x': 0.5 });
  app.setUp(1, { reversed: true });
  await app.clock.advance(300);
  expect(app.pulses()).toEqual({ 1: 2000 });
});

test('a reversed wheel keeps its neutral, and turns the other way', async () => {
  const { api, setUp, change, jointOf, addSequence, linesOf } = await start();
  setUp(1, { continuous: true, homeUs: 1480 });
  const id = addSequence('Roll', [step({ 1: 1680 }, 100)]);
  const undo = valueOf(await change(1, { reversed: true }));
  expect(await linesOf(() => api.sequences.play(id))).toEqual(['#1P1280T100', '#1P1480T100']);
  valueOf(await api.app.undo(undo));
  expect(jointOf(1)).toMatchObject({ reversed: false, trimUs: 0 });
});

test("a mirror never pulls against its leader, whatever is done to the leader's set-up", async () => {
  const { api, setUp, saveGroup, change, linesOf } = await start();
  setUp(1, { homeUs: 1400 });
  setUp(2, { mirrors: 1, homeUs: 1550 });
  saveGroup(1, { 1: 1700 });
  const run = () => linesOf(() => api.groups.run([1]));
  expect(await run()).toEqual(['#1P1700#2P1250T100']);
  await change(1, { reversed: true });
  expect(await run()).toEqual(['#1P1300#2P1650T100']);
  await change(1, { trimUs: 30, channel: 2 });
  expect(await run()).toEqual(['#2P1330#1P1650T100']);
});

describe('another channel', () => {
  test('is swapped with its holder, however often, and no other joint moves', async () => {
    const { engine } = await start();
    const number = fc.integer({ min: 1, max: 16 });
    const channels = () =>
      [...Array(17).keys()].map((id) => engine.joints.wiring().jointOf(id).channel);
    fc.assert(
      fc.property(number, number, (id, channel) => {
        const expected = channels();
        expected[expected.indexOf(channel)] = expected[id];
        expected[id] = channel;
        valueOf(engine.joints.save({ ...engine.joints.wiring().jointOf(id), channel }));
        expect(channels()).toEqual(expected);
      }),
      { seed: 14, numRuns: 60 },
    );
  });

  test("takes the joint's switch and slider along", async () => {
    const { api, change, linesOf } = await start();
    await api.control.setEnabled(1, true);
    await api.control.setPulse(1, 900, { send: false });
    await change(1, { channel: 5 });
    expect(await linesOf(api.control.sendAll)).toEqual(['#5P900T500']);
  });

  test('is refused to a wheel while it carries a pulse that would turn it', async () => {
    const { setUp, place, change } = await start();
    setUp(1, { continuous: true });
    await place({ 5: 2000 });
    expect((await change(1, { channel: 5 })).reason).toMatch(/^channel 5 is held at 2000 µs/);
    await place({ 5: 1500 });
    valueOf(await change(1, { channel: 5 }));
  });

  test('brings back the motion of a joint that a smaller board had stranded', async () => {
    const { api, engine, addSequence, change, linesOf } = await start();
    const id = addSequence('Far', [step({ 20: 900 }, 100)]);
    expect(engine.refits.stranded()).toMatchObject([{ channel: 20 }]);
    await change(20, { channel: 3 });
    expect(engine.refits.stranded()).toEqual([]);
    expect(await linesOf(() => api.sequences.play(id))).toEqual(['#3P900T100']);
  });
});

describe('trimming', () => {
  test('holds each joint at its reference, and a held servo follows its keys', async () => {
    const { api, setUp, linesOf } = await start();
    setUp(1, { homeUs: 900, reversed: true });
    setUp(2, { minUs: 1600, homeUs: 1700 });
    setUp(3, { continuous: true, homeUs: 1480 });
    setUp(5, { mirrors: 4 });
    const key = (channel, by) => linesOf(() => api.joints.nudgeTrim(channel, by, false));
    expect(await key(1, 10)).toEqual([]);
    expect((await linesOf(api.joints.holdForTrim)).slice(0, 3)).toEqual([
      '#3P1480T500',
      '#1P1490T500',
      '#2P1600T500',
    ]);
    expect(await key(1, 1)).toEqual(['#1P1489T100']);
    expect(await key(2, -10)).toEqual(['#2P1590T100']);
    expect(await key(3, 1)).toEqual(['#3P1481T100']);
    expect(await key(4, 10)).toEqual(['#4P1510#5P1500T100']);
    expect(await key(5, 1)).toEqual(['#4P1510#5P1501T100']);
    expect(await linesOf(() => api.joints.setTrim(6, 160, true))).toEqual(['#6P1660T640']);
    expect((await api.joints.setTrim(6, 1600, true)).reason).toBe(
      'trim 1600 is outside -1000 to 1000',
    );
  });

  test('loses no quick tap on a board that queues moves, and Stop ends a held key', async () => {
    const { api, place, jointOf, errors, linesOf } = await start({ board: 'torobot-16' });
    await place({ 1: 1500 });
    const lines = await linesOf(() =>
      [1, 2, 3, 4, 5].forEach(() => api.joints.nudgeTrim(1, 10, false)),
    );
    expect([lines.at(-1), errors()]).toEqual([expect.stringMatching(/^#1P1550T/), []]);
    await api.app.stop();
    await api.joints.nudgeTrim(1, 10, true);
    expect(jointOf(1).trimUs).toBe(50);
  });
});

test("a Maestro file's limits hold on the wire of a reversed joint", async () => {
  const { api, engine, change } = await start();
  await change(1, { reversed: true, trimUs: 20 });
  valueOf(await (await openFile(api, maestroXml([{}], []))).import());
  expect(engine.joints.wiring().channels.get(1).rangeUs).toEqual({ min: 992, max: 2000 });
});

test.each(['standard', 'lx-16a', 'feetech-sts'])(
  'on %s, degrees add up exactly, and the finest key still moves',
  async (board) => {
    const { engine, setUp } = await startOnVirtualBoard(board);
    setUp(1, { angleScale: anglesOver(270), reversed: true, trimUs: 7.375 });
    engine.library.settings.update({ unit: 'degrees' });
    const shown = () =>
      engine.joints.wiring().channels.get(1).scale.show(engine.control.row(1).pulseUs);
    engine.control.centre(1);
    for (let count = 0; count < 45; count++) engine.control.nudge(1, 1);
    expect(shown()).toBe(45);
    engine.control.nudge(1, 0.1);
    expect(shown()).toBeGreaterThan(45);
  },
);

test.each(['standard', 'torobot-16', 'maestro-12'])(
  'on %s, whatever is refitted or switched under a run, nothing moves on',
  (board) =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 0, max: 900 }),
        fc.constantFrom(1, 2),
        fc.constantFrom({ trimUs: 60 }, { reversed: true }, { channel: 7 }, null),
        async (afterMs, id, patch) => {
          const { engine, clock, setUp, addSequence, pulseUs } = await startOnVirtualBoard(board);
          setUp(2, { continuous: true, homeUs: 1480 });
          const steps = [step({ 1: 900, 2: 1800 }, 300), step({ 1: 1200, 2: 1900 }, 300)];
          valueOf(engine.player.play(addSequence('Loop', steps), { passes: Infinity }));
          await clock.advance(400 + afterMs);
          const joint = engine.joints.wiring().jointOf(id);
          valueOf(
            patch
              ? engine.refits.change([{ ...joint, ...patch }])
              : engine.robots.create({ name: 'Other', board }),
          );
          await clock.advance(1000);
          const restUs = pulseUs(1);
          await clock.advance(250);
          expect([pulseUs(1), restUs >= 900 && restUs <= 1200]).toEqual([restUs, true]);
          expect(pulseUs(2)).toBe(1480 + ((id === 2 && patch?.trimUs) || 0));
        },
      ),
      { seed: 14, numRuns: 20 },
    ),
);
