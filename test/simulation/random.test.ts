import fc from 'fast-check';
import { ABANDON_LINE } from '../../src/engine/drivers/textDriver';
import { SCREENS } from '../../src/engine/motion/inputs';
import { createBlenderLink } from '../../src/engine/inputs/blender';
import { showOf } from '../../src/model/sequences/show';
import { oscBundle, oscMessage } from '../support/osc';
import { action, namedAction } from '../support/simulated/randomActions';
import { addKeyed } from '../support/simulated/keys';
import {
  startSimulatedApp,
  step,
  wideLine,
  type SimulatedApp,
} from '../support/simulated/simulatedApp';

// Written apart from the app's grammar, so that one mistake cannot hide in both.
const WHOLE_LINE = /^(?:(?:#\d+P\d+)+(?:T\d+)?|(?:#[123]G)+(?:C\d+)?|#STOP|note)\r\n$/;
const NEUTRAL = '#6P1500T100\r\n';
// On a Torobot, the neutral's line also holds the halted servos where they are.
const STOP = ['#STOP\r\n', expect.stringMatching(/^#6P1500(#.*)?T100\r\n$/)];
const REPORT = /^(DONE|ENDED|WATCH) /;
const LIMITS_US = { min: 800, max: 2200 };
const CAP_US_PER_S = 700;
const HAND = { parent: SCREENS };

const scripts = fc.record({
  baud: fc.constantFrom(9600, 115200),
  board: fc.constantFrom('standard', 'torobot-16'),
  actions: fc.array(fc.oneof({ weight: 3, arbitrary: action }, namedAction), {
    minLength: 20,
    maxLength: 100,
  }),
});

async function startRig(baud: number, board: string) {
  const app = await startSimulatedApp({ baud, board, groupRun: 'both' });
  app.setUp(1, { minUs: LIMITS_US.min, maxUs: LIMITS_US.max, speedCapUsPerS: CAP_US_PER_S });
  app.setUp(6, { continuous: true });
  app.setUp(16, { mirrors: 2 });
  app.saveGroup(1, { 1: 900, 2: 1100 });
  app.saveGroup(2, { 3: 2000 }, 300);
  const waveId = app.addSequence('wave', [
    step({ 4: 900, 5: 900 }, 600, { easing: 'ease-in-out' }),
    step({ 4: 2000 }, 2500),
  ]);
  const driveId = app.addSequence('drive', [step({ 6: 1850, 7: 900 }, 100, { holdMs: 400 })]);
  app.engine.library.poses.put({
    id: 'p',
    name: 'Off',
    values: { 1: 800, 4: 2100, 6: 1850 },
    createdAt: 0,
  });
  const [low, high] = [
    { 1: 600, 2: 1000, 6: 1400 },
    { 1: 2400, 2: 2000, 6: 1700 },
  ];
  app.engine.library.mixes.put({ id: 'm', name: 'Lean', low, high, createdAt: 0 });
  app.engine.drive.controls.change([
    { id: 'left-x', job: { kind: 'mix', id: 'm' } },
    { id: 'left-y', job: { kind: 'gaits', low: null, high: driveId, stand: null } },
    { id: 'button-1', job: { kind: 'sequence', id: driveId, whileHeld: true } },
  ]);
  const keyedId = addKeyed(app, {
    1: [
      [0, 800],
      [300, 2200, 'ease-in'],
    ],
    2: [
      [200, 900],
      [1500, 2000],
    ],
    6: [[0, 1850]],
  });
  const acts = [driveId, waveId].map((sequenceId) => ({ sequenceId, pauseMs: 1000 }));
  app.engine.library.shows.put(
    showOf({ id: 's', name: 'All', createdAt: 0, acts, parkPoseId: 'p' }),
  );
  app.engine.control.setLive(true);
  app.engine.library.poses.put({
    id: 'rest',
    name: 'rest',
    values: { 1: 2000, 6: 1900 },
    createdAt: 0,
  });
  app.engine.drive.mixes.save(null, {
    name: 'lean',
    low: { 1: 800, 2: 900 },
    high: { 1: 2200, 2: 2000 },
  });
  app.engine.drive.controls.change([
    { id: 'left-x', job: { kind: 'joint', jointId: 1 } },
    { id: 'left-y', job: { kind: 'joint', jointId: 6 } },
  ]);
  // `heldUs` is what the last deliberate command told the wheel, if nothing has undone it.
  return { ...app, driveId, keyedId, heldUs: 1500 };
}
type Rig = Awaited<ReturnType<typeof startRig>>;

/** Once every stream and run is over, the wheel turns only if one deliberate command holds it. */
async function expectNoOwnerlessWheel({ engine, clock, line, heldUs }: Rig) {
  await clock.advance(10_000 + 2 * engine.motion.wireStatus().lagMs);
  const arrived = line.writes.filter(({ cut }) => !cut).map(({ text }) => text);
  const wheelUs = Number([...arrived.join('').matchAll(/#6P(\d+)/g)].at(-1)?.[1] ?? 1500);
  expect([1500, heldUs]).toContain(wheelUs);
}

/** Waits, and returns what was written meanwhile. */
async function written({ line, clock }: SimulatedApp, act: () => unknown) {
  const before = line.writes.length;
  await act();
  await clock.advance(5000);
  return line.writes
    .slice(before)
    .map(({ text }) => text)
    .filter((text) => text !== ABANDON_LINE);
}

async function perform(app: Rig, [name, a, b, c]) {
  const { engine, clock, line, network } = app;
  if (name === 'udp') network.send(`#${a}P${b}T${c}`);
  if (name === 'slider') engine.control.setPulse(a, b);
  if (name === 'set') network.send(`SET ${a}=${b}us T${c}`);
  if (name === 'osc') network.send(oscBundle(oscMessage(`/joint/${a}`, (b - 500) / 2000)));
  if (name === 'push') network.send(`DRIVE "Left pad" ${a} ${a}`);
  if (name === 'set-mix') network.send(`SET lean=${a} T400`);
  if (name === 'set-mix') app.heldUs = Math.round(1500 + a * (a < 0 ? 100 : 200));
  if (name === 'request') network.send(a);
  if (name === 'blender') {
    const link = createBlenderLink(engine);
    for (const pulseUs of [b, 3000 - b]) {
      link.move({ [a - 1]: pulseUs });
      await clock.advance(c);
    }
    link.end();
  }
  if (['udp', 'slider', 'set', 'osc'].includes(name) && a === 6) app.heldUs = b;
  if (['stream', 'stop', 'udp-stop', 'unplug', 'cut', 'disconnect'].includes(name))
    app.heldUs = 1500;
  if (name === 'drag') app.heldUs = 1500 + b * Math.min(a - 1, Math.floor(1000 / Math.abs(b)));
  if (name === 'drive') engine.player.play(app.driveId);
  if (name === 'pause' || name === 'resume') engine.player[name](app.driveId);
  if (name === 'hold') engine.drive.work({ 'left-x': a, 'left-y': b, 'button-1': c }, HAND);
  if (name === 'lift' || name === 'quiet') engine.drive.letGo(HAND);
  if (name === 'quiet') await expectNoOwnerlessWheel(app);
  if (name === 'leave') {
    await clock.advance(50);
    engine.motion.releaseScreens();
    await clock.advance(300);
  }
  if (name === 'disconnect') {
    void engine.connection.disconnect();
    await expectNoOwnerlessWheel(app);
    await engine.connection.connect();
  }
  if (name === 'wait') await clock.advance(a);
  if (name === 'group') network.send(`#${a}GC${b}`);
  if (name === 'play') network.send('PLAY wave 9');
  if (name === 'pose') engine.poses.goTo('p');
  if (name === 'twitch') engine.templates.twitch(a);
  if (name === 'keys') engine.player.play(app.keyedId, { fromMs: a });
  if (name === 'take') engine.laneTakes.start(app.keyedId, [8], { fromMs: a, toMs: a + 500 });
  if (name === 'scrub') {
    engine.playheads.cue(app.keyedId, a);
    engine.playheads.follow(app.keyedId);
  }
  if (name === 'home') engine.control.homeAll();
  if (name === 'raw') engine.motion.raw(Buffer.from('note\r\n'));
  if (name === 'unended') engine.motion.raw(Buffer.from('#1P25'));
  for (let index = 0; name === 'stream' && index < a; index++) {
    network.send(wideLine(12, 1000 + index));
    await clock.advance(b);
  }
  for (let index = 0; name === 'drag' && index < a; index++) {
    for (let key = 1; key <= 15; key++) engine.control.setPulse(key, 1500 + b * index);
    await clock.advance(50);
  }
  if (name === 'stop' || name === 'udp-stop') {
    const inFlight = line.writes.filter(({ landsAtMs }) => landsAtMs > clock.nowMs() + 1e-6);
    expect(inFlight.length).toBeLessThanOrEqual(1);
    expect(
      await written(app, () => (name === 'stop' ? engine.stop() : network.send('#STOP'))),
    ).toEqual(STOP);
    engine.remote.resume();
  }
  if (name === 'unplug' || name === 'cut') {
    if (name === 'cut') line.failNextWrite({ afterBytes: a });
    network.send(wideLine(5, 1200));
    await clock.advance(a / 3);
    line.unplug(a % 2 ? 'error' : 'detached');
    line.failNextWrite(null);
    await clock.advance(1);
    const undelivered = app.read(engine.motion.stopOwedAtom) ? [STOP] : [[], [NEUTRAL]];
    expect(undelivered).toContainEqual(await written(app, line.plug));
  }
}

function expectOnlyWholeValidLines({ line }: SimulatedApp) {
  let unfinished: 'open' | 'cut' | null = null;
  for (const { text, cut } of line.writes) {
    const isRaw =
      /^(note|#1P25$)/.test(text) || (cut && ('note'.startsWith(text) || '#1P25'.startsWith(text)));
    if (cut) {
      if (text !== '' && !text.endsWith('\r\n'))
        unfinished = isRaw ? (unfinished ?? 'open') : 'cut';
      continue;
    }
    if (text !== ABANDON_LINE) {
      expect(unfinished).not.toBe('cut');
      if (!isRaw) expect(unfinished).toBeNull();
      if (text !== '#1P25') expect(text).toMatch(WHOLE_LINE);
    }
    unfinished = text === '#1P25' ? 'open' : null;
    if (isRaw) continue;
    const pose = Object.fromEntries(
      [...text.matchAll(/#(\d+)P(\d+)/g)].map(([, key, us]) => [key, Number(us)]),
    );
    expect(pose[1] ?? LIMITS_US.min).toBeGreaterThanOrEqual(LIMITS_US.min);
    expect(pose[1] ?? LIMITS_US.max).toBeLessThanOrEqual(LIMITS_US.max);
    if (pose[2] ?? pose[16]) expect(pose[2] + pose[16]).toBe(3000);
  }
}

/** Follows channel 1 as a board with its own power would, from the end of its first move. */
function expectCappedSpeed({ line }: SimulatedApp, queuesMoves: boolean) {
  let travel: { fromUs: number; toUs: number; startMs: number; timeMs: number } | null = null;
  let readyAtMs = 0;
  function positionUs(atMs: number) {
    if (!travel) return NaN;
    const done = Math.max(0, (atMs - travel.startMs) / travel.timeMs);
    return done >= 1 ? travel.toUs : travel.fromUs + (travel.toUs - travel.fromUs) * done;
  }

  for (const write of line.writes) {
    const { text, landsAtMs } = write;
    const timeMs = Number(/T(\d+)\r\n/.exec(text)?.[1]);
    const toUs = Number(/^(?:.*\d)?#1P(\d+)/.exec(text)?.[1]);
    const startMs = Math.max(landsAtMs, readyAtMs);
    readyAtMs = queuesMoves && timeMs ? startMs + timeMs : text === '#STOP\r\n' ? 0 : readyAtMs;
    if (text === '#STOP\r\n') {
      const hereUs = positionUs(landsAtMs);
      travel = { fromUs: hereUs, toUs: hereUs, startMs: 0, timeMs: 1 };
    } else if (toUs && timeMs) {
      const fromUs = positionUs(startMs);
      // The app works out when a line will land before it knows the line's last digits.
      const allowedUs = (CAP_US_PER_S * (timeMs + 10)) / 1000;
      expect(Math.abs(toUs - fromUs) || 0).toBeLessThan(allowedUs);
      travel = { fromUs, toUs, startMs, timeMs };
    }
  }
}

test('at random: only whole valid lines leave, caps hold, no wheel lacks an owner, nothing follows Stop, the last target arrives', async () => {
  await fc.assert(
    fc.asyncProperty(scripts, async ({ baud, board, actions }) => {
      const app = await startRig(baud, board);
      for (const one of actions) await perform(app, one);
      await perform(app, ['lift']);
      app.network.takeAnswers();
      await app.clock.advance(1000);
      app.network.send('#1P2100#2P1234#3P1234#4P1234T100');
      await app.clock.advance(120_000);
      await expectNoOwnerlessWheel(app);
      expectOnlyWholeValidLines(app);
      expectCappedSpeed(app, board !== 'standard');
      expect(app.network.takeAnswers().filter((text) => !REPORT.test(text))).toEqual([]);
      const all = app.line.lines().join('');
      const last = (key: number) =>
        [...all.matchAll(new RegExp(`#${key}P(\\d+)`, 'g'))].at(-1)?.[1];
      expect([1, 2, 3, 4].map(last)).toEqual(['2100', '1234', '1234', '1234']);
      expect(app.clock.hasTimers()).toBe(false);
    }),
    { seed: 2027, numRuns: Number(process.env.SIMULATION_RUNS ?? 60) },
  );
});

test('at random, with a show started again and again: the same holds', async () => {
  await fc.assert(
    fc.asyncProperty(scripts, async ({ baud, board, actions }) => {
      const app = await startRig(baud, board);
      for (const [index, one] of actions.entries()) {
        if (index % 8 === 0) app.engine.shows.start('s');
        if (index % 8 === 4) app.network.send('SHOW All');
        await perform(app, one);
      }
      await perform(app, ['lift']);
      await app.clock.advance(120_000);
      await expectNoOwnerlessWheel(app);
      expectOnlyWholeValidLines(app);
      expectCappedSpeed(app, board !== 'standard');
      expect(app.read(app.engine.shows.stateAtom)).toBeNull();
    }),
    { seed: 2028, numRuns: Number(process.env.SIMULATION_RUNS ?? 20), endOnFailure: true },
  );
});

test('a command that comes just after a mix was set takes its wheel', async () => {
  const app = await startRig(115200, 'standard');
  app.network.send('SET lean=-1 T400\n#6P1500T100');
  await expectNoOwnerlessWheel(app);
});

test('the speed cap holds in lines merged from many sliders', async () => {
  const app = await startRig(9600, 'standard');
  await app.place({ 1: 1500 });
  app.network.send('#1P1500T100');
  await app.clock.advance(200);
  app.engine.control.setTimeMs(100);
  await perform(app, ['drag', 17, 40]);
  await app.clock.advance(5000);
  expectCappedSpeed(app, false);
});

test('lag stays bounded over ten minutes of overload from every source', async () => {
  const app = await startRig(9600, 'standard');
  const { engine, clock, line, network } = app;
  const picks = fc.sample(fc.nat(999), { seed: 2027, numRuns: 30_000 });
  let worstLagMs = 0;
  for (const [tick, pick] of picks.entries()) {
    network.send(wideLine(12, 1000 + pick, pick % 7 ? 100 : 200));
    engine.control.setPulse(13 + (pick % 3), 1000 + pick);
    if (pick < 5) network.send('#2GC9\nPLAY wave');
    if (pick > 995) engine.motion.raw(Buffer.from('note\r\n'));
    await clock.advance(20);
    if (tick > 50) worstLagMs = Math.max(worstLagMs, engine.motion.wireStatus().lagMs);
  }
  expect(worstLagMs).toBeLessThan(1000);
  network.send('#7P777T100');
  await clock.advance(1000);
  expect(line.lines().slice(-20).join('')).toContain('#7P777');
});
