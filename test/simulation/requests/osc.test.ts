import fc from 'fast-check';
import { oscBundle as bundle, oscMessage as message } from '../../support/osc';
import { startNamedRobot } from '../../support/simulated/namedRobot';
import { SCRIPT } from '../../support/simulated/simulatedApp';

const OTHER = { host: '192.168.1.21', port: 50_000 };
const ELBOW = message('/joint/Elbow', 0.5);
const nested = (depth: number): Buffer => (depth === 0 ? ELBOW : bundle(nested(depth - 1)));
const unreadable = (cause: string) => [`ERR unreadable OSC: ${cause}`];

test.each([
  [['/joint/Elbow', 0], ['#1P1000T100']],
  [['/Joint/1', 1], ['#1P2200T100']],
  [['/joint/left_eye', 1], ['#2P1020T100']],
  [['/joint/Wheel', 0.5], ['#6P1480T100']],
  [
    ['/pose/Rest', 1],
    ['OK moving', '#1P1200T1000'],
  ],
  [['/play/big-wave'], ['OK playing', '#1P2000T500']],
  [
    ['/play', 'Big wave'],
    ['OK playing', '#1P2000T500'],
  ],
  [
    ['/show/Night', 1],
    ['OK playing', '#1P2000T500'],
  ],
  [['/stop'], ['OK stopped', '#STOP', '#6P1480T100']],
  ...['/pose/Rest', '/play/Big wave', '/show/Night', '/stop'].map((address) => [[address, 0], []]),
  [['/joint/Elbow', 1.5], ['ERR value 1.5 is outside 0-1']],
  [['/joint/Elbow', NaN], ['ERR value NaN is outside 0-1']],
  [['/joint/Elbow', '0.5'], ['ERR it takes numbers, from 0 to 1']],
  [['/joint/Elbow'], ['ERR it takes one number, from 0 to 1']],
  [['/joint/Élbow', 0], ['ERR no joint is named "Élbow": did you mean "Elbow"?']],
  [['/1/fader1', 0.5], ['ERR "/1/fader1" is bound to no control']],
] as [Parameters<typeof message>, string[]][])('%j', async (parts, expected) => {
  expect(await (await startNamedRobot()).outcome(message(...parts))).toEqual(expected);
});

test.each([
  ['joints move together', bundle(ELBOW, bundle(message('/joint/7', 1))), ['#1P1600#7P2500T100']],
  ['a repeat moves again', bundle(ELBOW, message('/joint/1', 1)), ['#1P1600T100', '#1P2200T100']],
  [
    'good passes beside bad',
    bundle(message('/joint/20', 1), ELBOW),
    ['ERR channel 20 is outside 1-16', '#1P1600T100'],
  ],
  ['empty', bundle(), []],
  ['8 deep', nested(8), ['#1P1600T100']],
  ['150 deep', nested(150), unreadable('its bundles are more than 8 deep')],
  ['huge', bundle(...new Array(2000).fill(ELBOW)), ['ERR datagram is over 4096 bytes']],
  ['cut', bundle(ELBOW, ELBOW).subarray(0, -1), unreadable('it is cut short')],
  ['a cut part', bundle(ELBOW.subarray(0, -4), ELBOW), unreadable('it is cut short')],
  ['no address', bundle(ELBOW, message('joint', 1)), unreadable('an address must start with /')],
  ['text', Buffer.from('/joint/Elbow 0.5\n'), unreadable('it is cut short, or is plain text')],
  [
    'a blob',
    Buffer.from('/a\0\0,b\0\0\0\0\0\0'),
    unreadable('a value of type "b" is neither a number nor a name'),
  ],
])('a packet: %s', async (_, packet, expected) => {
  expect(await (await startNamedRobot()).outcome(packet)).toEqual(expected);
});

test('a bundle may be longer than a datagram of lines', async () => {
  const app = await startNamedRobot({ board: 'ssc-32' });
  const packet = bundle(...[...new Array(32).keys()].map((one) => message(`/joint/${one}`, 0.5)));
  expect(packet.length).toBeGreaterThan(512);
  expect((await app.outcome(packet)).map((line) => line.split('#').length - 1)).toEqual([32]);
});

test('a mix stays, and a pad springs back when its sender falls silent', async () => {
  const app = await startNamedRobot();
  const packet = bundle(message('/mix/Look', 1), message('/control/left_pad', 0.5, 0.75));
  await app.outcome(packet, 450);
  expect(app.pulses()[6]).toBe(1740);
  await app.clock.advance(1000);
  expect(app.pulses()).toEqual({ 3: 2000, 4: 1000, 6: 1480 });
});

describe('binding', () => {
  const oscSourcesOf = (app, id: string) =>
    (app.drive.controls.all()[id].sources ?? []).flatMap(({ name }) =>
      name[0] === '/' ? name : [],
    );

  test('the address that is moved is bound, and not one that only chatters', async () => {
    const app = await startNamedRobot();
    await app.outcome(message('/tilt', 0.5), 20);
    app.drive.sources.bindNext({ id: 'left-y', sign: 1 });
    await app.outcome(message('/tilt', 0.52), 20);
    expect(await app.outcome(message('/1/fader1', 0.6))).toEqual([]);
    expect(oscSourcesOf(app, 'left-y')).toEqual(['/1/fader1']);
    await app.outcome(message('/1/fader1', 0.75), 450);
    expect(app.pulses()).toEqual({ 6: 1740 });
  });

  test('of a pad, the axis that is moved', async () => {
    const app = await startNamedRobot();
    app.drive.sources.bindNext({ id: 'left-y', sign: 1 });
    for (const y of [0.5, 0.6, 0.7, 0.8]) await app.outcome(message('/xy', 0.5 + y / 10, y), 20);
    expect(oscSourcesOf(app, 'left-y')).toEqual(['/xy 2']);
  });

  test('a button acts on each press, and not on its release', async () => {
    const app = await startNamedRobot();
    app.bind('button-1', { kind: 'pose', id: 'rest' });
    app.drive.sources.bindNext({ id: 'button-1', sign: 1 });
    const written = [];
    for (const value of [1, 0, 1, 0, 1]) written.push(await app.outcome(message('/push', value)));
    expect(written.map(({ length }) => length)).toEqual([0, 0, 1, 0, 1]);
  });
});

test('a sender that may not command can stop, but neither move nor bind', async () => {
  const app = await startNamedRobot();
  await app.outcome(ELBOW);
  app.drive.sources.bindNext({ id: 'left-y', sign: 1 });
  for (const packet of [ELBOW, message('/fader', 1), message('/pose/Rets')])
    expect(app.ask(packet, OTHER)).toEqual(['ERR sender not approved']);
  expect(app.read(app.drive.sources.bindingAtom)).not.toBeNull();
  expect(app.ask(ELBOW, { ...SCRIPT, isStale: true })[0]).toMatch(/^ERR it waited too long/);
  expect(app.line.take()).toEqual([]);
  expect(app.ask(message('/stop', 1), OTHER)).toEqual(['OK stopped']);
});

test('no damaged packet passes a limit or throws', async () => {
  const app = await startNamedRobot();
  const whole = bundle(ELBOW, bundle(message('/play', 'x', 1), ELBOW));
  const damage = fc.tuple(fc.nat(whole.length - 1), fc.nat(255), fc.constantFrom(0, 0, 1, 4, 30));
  for (const [index, byte, cut] of fc.sample(damage, { seed: 2027, numRuns: 1500 })) {
    await app.outcome(
      Buffer.from(whole)
        .fill(byte, index, index + 1)
        .subarray(0, whole.length - cut),
      30,
    );
    expect(Math.abs((app.pulses()[1] ?? 1600) - 1600)).toBeLessThanOrEqual(600);
  }
  expect(app.pulses()[1]).toBeDefined();
});
