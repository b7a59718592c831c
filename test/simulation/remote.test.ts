import {
  createMemoryStorage,
  PHONE,
  SCRIPT,
  startSimulatedApp,
  wideLine,
} from '../support/simulated/simulatedApp';

test('valid lines pass beside invalid ones, with one ERR for the first fault', async () => {
  const { engine, clock, line, network, read } = await startSimulatedApp();
  network.send('#20P100\r\n #1p1500 t100 \n#Format\n');
  await clock.advance(200);
  expect(line.lines()).toEqual(['#1P1500T100']);
  expect(network.sent).toMatchObject([{ ...SCRIPT, text: 'ERR channel 20 is outside 1-16' }]);
  expect(read(engine.remote.trafficAtom)).toMatchObject({
    rxCount: 1,
    fwdCount: 1,
    rejectCount: 1,
    lastPeer: SCRIPT,
  });
});

test.each([
  [512, []],
  [513, ['ERR datagram is over 512 bytes']],
])('a datagram of %i bytes is answered %j', async (length, answers) => {
  const { line, network } = await startSimulatedApp();
  network.send('#1P1500T1000'.padStart(length));
  expect(network.takeAnswers()).toEqual(answers);
  expect(line.lines()).toHaveLength(1 - answers.length);
});

test('PING and STATUS work without a device, and moves do not', async () => {
  const { clock, line, network } = await startSimulatedApp();
  network.send('#3P900T100');
  await clock.advance(10);
  network.send('status');
  expect(JSON.parse(network.takeAnswers()[0].replace('STATUS ', ''))).toMatchObject({
    device: 'connected',
    pose: { 3: 900 },
    lagMs: 0,
    received: 2,
    forwarded: 1,
  });
  line.unplug();
  for (const text of ['PING\nPING', '#1P1500', '#1G', '#STOP']) network.send(text);
  expect(network.takeAnswers()).toEqual(['PONG', ...new Array(3).fill('ERR no device')]);
});

test.each([['x'], ['STATUS'], ['\xff\x00\x1b']])(
  'a flood of %j gets few and light answers',
  async (text) => {
    const { clock, network } = await startSimulatedApp();
    for (let count = 0; count < 5000; count++) {
      network.send(text);
      await clock.advance(1);
    }
    expect(network.sent.length).toBeGreaterThan(50);
    expect(network.sent.length).toBeLessThanOrEqual(250);
    expect(network.takeAnswers().join('').length).toBeLessThan(5000 * text.length + 6 * 4096);
  },
);

test('only local senders are heard', async () => {
  const { clock, line, network } = await startSimulatedApp();
  network.setAddress({ host: '198.51.100.7', prefixLength: 24, others: [] });
  await clock.advance(0);
  for (const host of ['203.0.113.9', '198.51.100.8', '10.1.2.3', '127.0.0.1'])
    network.send('PING', { host, port: 5000 });
  network.send('#1P1500', { host: '203.0.113.9', port: 5000 });
  expect(network.sent.map(({ host }) => host)).toEqual(['198.51.100.8', '10.1.2.3', '127.0.0.1']);
  expect(line.lines()).toEqual([]);
});

test('STATUS leaves out the channels that a new profile lacks', async () => {
  const { engine, network, place } = await startSimulatedApp({ board: 'torobot-32' });
  await place({ 2: 900, 20: 1100 });
  engine.library.settings.update({ board: 'standard' });
  network.send('STATUS');
  expect(network.takeAnswers()).toEqual([expect.stringContaining('"pose":{"2":900},')]);
});

test('the baud rate is called too slow only while a stream outruns it', async () => {
  const { engine, clock, network, read } = await startSimulatedApp({ baud: 9600 });
  for (let frame = 0; frame < 500; frame++) {
    network.send(wideLine(12, 1000 + frame));
    await clock.advance(20);
  }
  expect(read(engine.motion.wireStatusAtom).outrunBaud).toBe(9600);
  await clock.advance(7000);
  expect(read(engine.motion.wireStatusAtom).outrunBaud).toBeNull();
});

describe('replies', () => {
  async function withPeer(peer = { ...SCRIPT, port: 6000 }) {
    const app = await startSimulatedApp();
    app.network.send('#1P1500T100', peer);
    return app;
  }

  test('go to the configured port and the sender, wherever the read was split', async () => {
    const { line, network } = await withPeer(SCRIPT);
    for (let split = 0; split <= 4; split++) {
      line.say('OK\r\n'.slice(0, split));
      line.say('OK\r\n'.slice(split));
      expect(network.sent.splice(0)).toMatchObject([
        { host: SCRIPT.host, port: 6000, text: 'OK' },
        { ...SCRIPT, text: 'OK' },
      ]);
    }
  });

  test('also go to the last PING, which takes them from no one', async () => {
    const { line, network } = await withPeer();
    const [early, late, stopper] = [30, 31, 32].map((last) => ({
      host: `192.168.1.${last}`,
      port: 6000,
    }));
    network.send('PING', early);
    network.send('PING', late);
    network.send('#STOP', stopper);
    network.send('STATUS', { host: '127.0.0.1', port: 7000 });
    network.send('#1P1500T100\nPING', { ...SCRIPT, port: 6000 });
    network.takeAnswers();
    line.say('OK\n');
    expect(network.sent.map(({ host }) => host)).toEqual([SCRIPT.host, late.host]);
  });

  test('come once to a sender that both commands and listens, and not once it is shut out', async () => {
    const { engine, line, network } = await withPeer();
    network.send('PING', { ...SCRIPT, port: 6000 });
    line.say('one\n');
    engine.remote.configure({ approvedOnly: true });
    line.say('two\n');
    expect(network.takeAnswers()).toEqual(['PONG', 'one']);
  });

  test('with no newline are flushed after 100 ms of silence, not a tick before', async () => {
    const { clock, line, network } = await withPeer();
    line.say('O');
    await clock.advance(99);
    line.say('K');
    await clock.advance(99);
    expect(network.takeAnswers()).toEqual([]);
    await clock.advance(1);
    expect(network.takeAnswers()).toEqual(['OK']);
    await clock.advance(1);
    expect(network.takeAnswers()).toEqual([]);
  });

  test('from a device that never ends a line go out 512 bytes at a time', async () => {
    const { line, network } = await withPeer();
    line.say('x'.repeat(1100));
    expect(network.takeAnswers().map(({ length }) => length)).toEqual([512, 512]);
  });

  test('are not sent when they echo a command, or to the server itself', async () => {
    const { line, network } = await withPeer();
    line.say('#1P1500T100\r\n#STOP\r\nPLAY x\r\n');
    network.send('#1P1500T100', { host: PHONE.host, port: 6000 });
    line.say('OK\r\n');
    expect(network.takeAnswers()).toEqual([]);
  });

  test('cannot make two copies of the app feed each other', async () => {
    const apps = [await withPeer(), await withPeer()];
    apps[0].line.say('OK\nERR 5\n#2P900\nPING\n');
    let passed = 0;
    for (let turn = 0; turn < 10; turn++) {
      for (const text of apps[turn % 2].network.takeAnswers()) {
        apps[1 - (turn % 2)].network.send(text, { ...SCRIPT, port: 6000 });
        passed++;
      }
    }
    expect(passed).toBe(3);
  });
});

test('a busy port turns the switch off with "Port in use"', async () => {
  const { engine, clock, network, read } = await startSimulatedApp();
  network.busyPorts.push(7000);
  engine.remote.configure({ port: 7000 });
  await clock.advance(0);
  expect(read(engine.remote.serverAtom)).toMatchObject({ status: 'off', fault: 'Port in use' });
  expect([read(engine.remote.configAtom).enabled, network.boundPort]).toEqual([false, null]);
});

test.each([
  ['it is freed', ({ network }) => network.busyPorts.pop()],
  ['another is chosen', ({ engine }) => engine.remote.configure({ port: 7000 })],
])('"Port in use" goes once %s, and the switch stays off', async (_, cure) => {
  const storage = createMemoryStorage();
  const app = await startSimulatedApp({ storage, remote: false });
  app.network.busyPorts.push(6000);
  app.engine.remote.configure({ enabled: true });
  await app.clock.advance(5000);
  expect(app.read(app.engine.remote.serverAtom).fault).toBe('Port in use');
  expect(app.errors()).toHaveLength(1);
  cure(app);
  await app.clock.advance(1000);
  expect(app.read(app.engine.remote.serverAtom)).toMatchObject({ status: 'off', fault: null });
  expect(app.network.boundPort).toBeNull();
  expect((await startSimulatedApp({ storage, remote: false })).network.boundPort).toBeNull();
});

test('a port that is busy at launch is reported, and the next launch tries again', async () => {
  const storage = createMemoryStorage();
  await startSimulatedApp({ storage });
  const { engine, clock, read } = await startSimulatedApp({
    storage,
    remote: false,
    busyPorts: [6000],
  });
  const failed = { status: 'off', fault: 'Port in use', isInterrupted: true };
  expect(read(engine.remote.serverAtom)).toMatchObject(failed);
  engine.remote.configure({ enabled: true });
  await clock.advance(3000);
  expect(read(engine.remote.serverAtom)).toMatchObject(failed);
  expect(read(engine.remote.configAtom).enabled).toBe(false);
  expect((await startSimulatedApp({ storage, remote: false })).network.boundPort).toBe(6000);
});

test('the server waits for a network, and survives a quick off and on', async () => {
  const { engine, clock, network, read } = await startSimulatedApp({ remote: false });
  network.setAddress(null);
  engine.remote.configure({ enabled: true });
  await clock.advance(0);
  expect(read(engine.remote.serverAtom).status).toBe('waiting');
  network.setAddress(PHONE);
  for (const enabled of [false, true, false, true]) {
    engine.remote.configure({ enabled });
    await Promise.resolve();
  }
  await clock.advance(0);
  expect(read(engine.remote.serverAtom)).toEqual({
    status: 'listening',
    address: PHONE,
    fault: null,
    isInterrupted: false,
  });
});
