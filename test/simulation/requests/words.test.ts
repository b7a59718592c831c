import fc from 'fast-check';
import { joint } from '../../support/simulated/driving';
import { startNamedRobot } from '../../support/simulated/namedRobot';
import { startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import { SCRIPT } from '../../support/simulated/simulatedApp';

const OTHER = { host: '192.168.1.21', port: 50_000 };

describe('SET', () => {
  test.each([
    ['SET Elbow=45 "Left eye"=-9 T300', '#1P2000#2P1620T300'],
    ['set ELBOW = +4.5e1°  left_eye=-9 deg t 300', '#1P2000#2P1620T300'],
    ['SET Elbow=1234us "Left eye"=1400µs', '#1P1234#2P1620T100'],
    ['SET Elbow=25% LeftEye=100%', '#1P1300#2P1020T100'],
    ['SET 7=0 #8=90 T20', '#7P1500#8P2500T100'],
    ['SET Wheel=0', '#6P1480T100'],
    ['SET Wheel=100', '#6P2000T100'],
    ['SET Elbow=0 7=91', 'ERR channel 7 angle 91 is outside -90 to 90'],
    ['SET Elbow=64', 'ERR Elbow angle 64 is outside -45 to 63'],
    ['SET Elbow=1e999', 'ERR Elbow angle Infinity is outside -45 to 63'],
    ['SET Elbow=101%', 'ERR Elbow position 101 is outside 0-100'],
    ['SET Elbow=500steps', 'ERR Elbow takes microseconds, not steps'],
    ['SET Wheel=10deg', 'ERR Wheel takes percent, not deg'],
    ['SET Elbw=0', 'ERR no joint or mix is named "Elbw": did you mean "Elbow"?'],
    ['SET 20=0', 'ERR channel 20 is outside 1-16'],
    ['SET Elbow=0 1=5', 'ERR channel 1 is named twice'],
    ['SET Elbow=0 "Left eye=5', 'ERR a quote is not closed'],
    ['SET Elbow=0 T-1', 'ERR time -1 is outside 0-60000'],
    ['SET Elbow=0 Look=2', 'ERR Look 2 is outside -1 to 1'],
    ['SET Look=1500us', 'ERR Look is a mix, which goes from -1 to 1'],
    ['SET Look=1 3=0', 'ERR channel 3 is also moved by the mix Look'],
    ['SET Left eye=5', expect.stringMatching(/^ERR unexpected "Left eye=5": write it like SET/)],
    ['SET Elbow=4,5', expect.stringMatching(/^ERR unexpected "Elbow=4,5"/)],
    ['SET T300', expect.stringMatching(/^ERR SET needs a joint and a value/)],
  ])('%s', async (line, expected) => {
    expect(await (await startNamedRobot()).outcome(line)).toEqual([expected]);
  });

  test('an exact name wins, and one that fits two things is refused', async () => {
    const app = await startNamedRobot();
    ['elbow', 'Épaule', '首', 'The "big" one', '9', 'Look'].forEach((name, index) =>
      app.setUp(10 + index, { name }),
    );
    expect(await app.outcome('SET Elbow=0 elbow=9 e\u0301PAULE=0 首=0')).toEqual([
      '#1P1500#10P1600#11P1500#12P1500T100',
    ]);
    expect(await app.outcome('SET "The \\"big\\" one"=0 #9=0')).toEqual(['#13P1500#9P1500T100']);
    expect(['ELBOW', 'Look', '9', '首首'].flatMap((name) => app.ask(`SET ${name}=0`))).toEqual([
      'ERR "ELBOW" fits more than one joint or mix: rename one',
      'ERR "Look" fits more than one joint or mix: rename one',
      'ERR "9" is both a name and a channel: put # before a channel',
      'ERR no joint or mix is named "首首": did you mean "首"?',
    ]);
  });

  test('a name follows its joint, whose caps and mirrors apply', async () => {
    const app = await startNamedRobot();
    await app.outcome('SET Elbow=0 9=0', 3000);
    app.setUp(1, {});
    app.setUp(9, { name: 'Elbow', speedCapUsPerS: 1000 });
    app.setUp(10, { mirrors: 9 });
    expect(await app.outcome('SET Elbow=45')).toEqual(['#9P2000#10P1000T500']);
  });

  test('a time beyond the board is made of several moves', async () => {
    const app = await startNamedRobot();
    await app.place({ 1: 1000 });
    expect(await app.outcome('SET Elbow=45 T2000', 3000)).toEqual(['#1P1500T1000', '#1P2000T1000']);
  });

  test('a bus servo takes degrees and steps', async () => {
    const app = await startOnVirtualBoard('feetech-sts');
    await app.clock.advance(1000);
    await app.send('SET 1=90 2=1000steps\nSET 3=1500us', 3000);
    expect([1, 2].map(app.value)).toEqual([3071, 1000]);
    expect(app.network.takeAnswers()).toEqual(['ERR channel 3 takes steps, not us']);
  });

  test('a mix takes its time, and halts when its sender is removed', async () => {
    const app = await startNamedRobot();
    await app.outcome('SET Look=-100%', 2000);
    expect(app.pulses()).toEqual({ 3: 1000, 4: 2000 });
    await app.outcome('SET Look=1 T10000', 5000);
    app.engine.remote.access.remove(SCRIPT.host);
    await app.clock.advance(10_000);
    expect(app.pulses()[3]).toBeCloseTo(1500, -2);
  });

  test.each(['Wheel=50', 'Roll=0.5'])('%s holds if sent once, not after a stream', async (set) => {
    const app = await startNamedRobot();
    app.addMix('Roll', { 6: 1000 }, { 6: 2000 });
    await app.outcome(`SET ${set}`, 5000);
    expect(app.pulses()[6]).toBe(1740);
    for (let count = 0; count < 10; count++) await app.outcome(`SET ${set}`, 100);
    expect(app.pulses()[6]).toBe(1740);
    await app.clock.advance(450);
    expect(app.pulses()[6]).toBe(1480);
  });
});

test.each([
  ['POSE Rest T800', ['OK moving', 'DONE Rest', '#1P1200T800']],
  ['pose "rest"', ['OK moving', 'DONE Rest', '#1P1200T1000']],
  ['POSE Rets T800', ['ERR no pose is named "Rets": did you mean "Rest"?']],
  ['POSE "Rest', ['ERR a quote is not closed']],
  ['POSE', ['ERR the name is missing']],
  ['PLAY big_wave', ['OK playing', 'DONE "Big wave"', '#1P2000T500', '#1P1100T500']],
  ['PLAY wave 2', ['ERR no sequence is named "wave": did you mean "Big wave"?']],
  ['SHOW night', ['OK playing', 'DONE Night', '#1P2000T500', '#1P1100T500']],
  ['SHOW day', ['ERR no show is named "day": did you mean "Night"?']],
  ['RELAX', ['ERR Standard cannot relax a servo']],
  ['HOME Elbow', ['ERR unexpected "Elbow": write it like HOME']],
  ['SPEED 0.5', ['ERR no sequence is playing']],
  ['SPEED 9', ['ERR speed 9 is outside 0.1-4']],
  ['END', ['OK ended']],
  ['END Nite', ['ERR no sequence or show is named "Nite": did you mean "Night"?']],
  ['DRIVE left-x 2', ['ERR Left pad X value 2 is outside -1 to 1']],
  ['DRIVE fader1 1', ['ERR Fader 1 is not set up']],
  ['DRIVE lefty-y 1', ['ERR no control is named "lefty-y": did you mean "left-y"?']],
  ['DRIVE "Left pad" 1', ['ERR Left pad takes two values, X and Y']],
  ['DRIVE left-x 1 left-x 0', ['ERR left-x is named twice']],
  ['DRIVE left-x', ['ERR unexpected "left-x": write it like DRIVE left-y 0.5']],
])('%s', async (line, expected) => {
  expect(await (await startNamedRobot()).outcome(line, 5000)).toEqual(expected);
});

test('HOME and RELAX do as the screens do', async () => {
  const app = await startOnVirtualBoard('maestro-6');
  app.setUp(1, { name: 'Left eye', homeUs: 1200 });
  await app.send('HOME', 6000);
  expect([0, 1].map(app.pulseUs)).toEqual([1500, 1200]);
  await app.send('RELAX Left eye', 100);
  expect(app.engine.servos.relaxed()).toEqual([1]);
  await app.send('relax', 100);
  expect(app.engine.servos.relaxed()).toHaveLength(6);
  expect(app.network.takeAnswers()).toEqual(['OK moving', 'OK relaxed', 'OK relaxed']);
});

describe('a run', () => {
  test.each([
    ['stopped', (app) => app.engine.stop()],
    ['stopped', (app) => app.network.send('#STOP', OTHER)],
    ['disconnected', (app) => app.line.unplug('detached')],
    ['interrupted', (app) => app.network.send('SET Elbow=0')],
    ['cancelled', (app) => app.engine.player.end(app.waveId)],
    ['cancelled', (app) => app.network.send('END "big wave"', { ...SCRIPT, port: 1 })],
    ['failed: channel 1 pulse 1100 is outside 1400-2500', (app) => app.setUp(1, { minUs: 1400 })],
  ])('tells its starter that it was %s', async (cause, act) => {
    const app = await startNamedRobot();
    await app.outcome('PLAY Big wave');
    act(app);
    await app.clock.advance(5000);
    const told = app.network.sent.filter(({ text }) => /^(DONE|ENDED)/.test(text));
    expect(told).toMatchObject([{ ...SCRIPT, text: `ENDED "Big wave" ${cause}` }]);
    expect(app.status()).toMatchObject({ running: [], started: { 'Big wave': cause } });
  });

  test('shows in STATUS, changes speed, and is reported however hard others poll', async () => {
    const app = await startNamedRobot();
    expect(app.ask('PLAY Big wave\nSPEED 0.5')).toEqual(['OK playing', 'OK changed']);
    expect(app.status().running).toEqual([
      { kind: 'sequence', name: 'Big wave', speed: 0.5, pass: 1, paused: false },
    ]);
    await app.clock.advance(1490);
    for (let count = 0; count < 100; count++) app.ask('STATUS');
    await app.clock.advance(20);
    expect(app.network.takeAnswers()).toEqual(['DONE "Big wave"']);
    expect(app.line.take()).toEqual(['#1P2000T500', '#1P1100T1000']);
  });

  test('goes at its saved speed, but only as many times as it is asked to', async () => {
    const app = await startNamedRobot();
    const { sequences } = app.engine.library;
    sequences.put({ ...sequences.find(app.waveId), speed: 0.5, loops: true });
    expect(await app.outcome('PLAY Big wave', 5000)).toEqual([
      ...['OK playing', 'DONE "Big wave"'],
      ...['#1P2000T1000', '#1P1100T1000'],
    ]);
  });

  test('answers to a new name at once, and no longer to the old', async () => {
    const app = await startNamedRobot();
    const { sequences } = app.engine.library;
    const knows = (name) => app.ask(`PLAY ${name}`).includes('OK playing');
    expect(['big_wave', 'hello'].map(knows)).toEqual([true, false]);
    sequences.put({ ...sequences.find(app.waveId), name: 'Hello' });
    expect(['big_wave', 'hello'].map(knows)).toEqual([false, true]);
  });

  test.each(['END', 'END night'])('%s ends a show', async (line) => {
    const app = await startNamedRobot();
    await app.outcome('SHOW Night');
    expect(app.status().running).toMatchObject([{ kind: 'show', name: 'Night' }, {}]);
    expect(await app.outcome(line, 5000)).toEqual(['ENDED Night cancelled', 'OK ended']);
  });
});

describe('DRIVE', () => {
  test.each(['DRIVE left-x 1 left-y=1', 'drive "Left pad" 1 1'])(
    '%s holds while it is repeated or ALIVE, and then springs back',
    async (line) => {
      const app = await startNamedRobot();
      for (const text of [line, line, line, 'ALIVE', 'ALIVE']) await app.outcome(text, 400);
      expect(app.pulses()).toEqual({ 5: 2500, 6: 2000 });
      await app.clock.advance(120);
      expect(app.pulses()[6]).toBe(1480);
      await app.clock.advance(2000);
      expect(app.pulses()[5]).toBe(1500);
    },
  );

  test('a fader stays where it is put, unless it turns a wheel', async () => {
    const app = await startNamedRobot();
    app.bind('fader-1', joint(1));
    app.bind('fader-2', joint(6));
    await app.outcome('DRIVE fader-1 1 fader-2 1', 450);
    expect(app.pulses()[6]).toBeGreaterThan(1800);
    await app.clock.advance(3000);
    expect(app.pulses()).toEqual({ 1: 2200, 6: 1480 });
  });

  test('after a Stop it moves nothing until it has let go', async () => {
    const app = await startNamedRobot();
    await app.outcome('DRIVE left-y 1');
    await app.outcome('#STOP', 100);
    for (let count = 0; count < 5; count++) {
      expect(await app.outcome('DRIVE left-y 1')).toEqual([expect.stringMatching(/^ERR stopped/)]);
    }
    await app.clock.advance(500);
    await app.outcome('DRIVE left-y 1');
    expect(app.pulses()[6]).toBeGreaterThan(1480);
  });
});

test.each(['SET Elbow=0', 'SET Look=1', 'POSE Rest', 'HOME', 'DRIVE left-y 1', 'SHOW Night'])(
  '%s is refused from a second sender, when stale, and while paused',
  async (line) => {
    const app = await startNamedRobot();
    await app.outcome('#9P1500T100');
    expect(app.ask(line, OTHER)).toEqual(['ERR sender not approved']);
    expect(app.ask(line, { ...SCRIPT, isStale: true })[0]).toMatch(/^ERR it waited too long/);
    app.engine.remote.pause();
    expect(await app.outcome(line, 2000)).toEqual(['ERR stopped']);
  },
);

test("a board's sentence is forwarded unless it could be obeyed", async () => {
  const app = await startNamedRobot();
  await app.outcome('SET Elbow=0');
  app.line.say('home\r\nPOSE other\r\nEnd of program\r\nSet point reached\r\n');
  await app.clock.advance(200);
  expect([...new Set(app.network.takeAnswers())]).toEqual(['End of program', 'Set point reached']);
});

test('no jumble of words passes a limit or throws', async () => {
  const app = await startNamedRobot();
  const verb = fc.constantFrom('SET', 'SET Elbow=', 'POSE', 'DRIVE', 'SPEED', 'END', 'RELAX');
  const piece = fc.constantFrom(
    ...' |"|\\|=|-|.|e|9|63|%|us| T|Elbow|Look|left-x|__proto__|é|#'.split('|'),
  );
  const lines = fc.tuple(verb, fc.array(piece, { maxLength: 6 }));
  for (const [first, rest] of fc.sample(lines, { seed: 2027, numRuns: 1500 })) {
    await app.outcome(`${first} ${rest.join('')}`, 30);
    expect(Math.abs((app.pulses()[1] ?? 1600) - 1600)).toBeLessThanOrEqual(600);
  }
  expect(app.pulses()[1]).toBeDefined();
});
