import { serveGuests } from '../../src/api/serveClient';
import { createClient } from '../../src/client/createClient';
import { linkByPipe } from '../../src/client/linkByPipe';
import { openSecurePipe, type SecurePipe } from '../../src/engine/sharing/securePipe';
import { controlOf } from '../../src/model/drive/controls';
import { RELEASE, TypedCodeSchema } from '../../src/model/sharing';
import { check } from '../../src/support/check';
import { decodeText, encodeJson } from '../../src/support/text';
import { openPage } from '../support/simulated/openPage';
import {
  SCRIPT,
  startSimulatedApp,
  step,
  type SimulatedApp,
} from '../support/simulated/simulatedApp';

let app: SimulatedApp;

beforeEach(async () => {
  app = await startSimulatedApp({ hasOwnScreen: true, remote: false });
  serveGuests(app.engine);
  await configure({ shares: true });
  app.setUp(6, { continuous: true, homeUs: 1485 });
});

async function configure(config) {
  app.engine.remote.configure(config);
  await app.clock.advance(10);
}

const code = () => app.read(app.engine.sharing.pairings.codeAtom);

async function settle(call, ms = 50) {
  await app.clock.advance(ms);
  return call;
}

async function visit(hello = { code: code() } as object, host?: string) {
  const computer = { welcome: undefined, client: undefined, isClosed: false, heardBytes: 0 };
  let pipe: SecurePipe;
  const link = app.listener.connect((socket) => {
    pipe = openSecurePipe(app.clock, socket);
    const onBytes = (bytes) => (
      (computer.heardBytes += bytes.length),
      pipe.listener.onBytes(bytes)
    );
    return { ...pipe.listener, onBytes };
  }, host);
  pipe.onClosed(() => (computer.isClosed = true));
  pipe.onMessage((message) => {
    computer.welcome = JSON.parse(decodeText(message));
    if (computer.welcome.key) pipe.establish(Infinity);
    computer.client = createClient((deliver) => linkByPipe(pipe, deliver));
  });
  pipe.send(encodeJson({ release: RELEASE, computer: 'bench', isScreen: true, ...hello }));
  await app.clock.advance(50);
  return Object.assign(computer, link, { api: computer.client?.api });
}

describe('pairing', () => {
  it('listens only while it is switched on', async () => {
    expect((await startSimulatedApp()).listener.port).toBe(null);
    const computer = await visit();
    expect(app.listener.port).toBe(6000);
    app.background.tap('remote-off');
    await app.clock.advance(10);
    expect([app.listener.port, computer.isClosed, code()]).toEqual([null, true, null]);
  });

  it('says that its port is in use, and takes it once it is free', async () => {
    app.listener.isBusy = true;
    await configure({ port: 6001 });
    expect(app.read(app.engine.sharing.faultAtom)).toBe('Port in use');
    app.listener.isBusy = false;
    await app.clock.advance(1100);
    expect([app.read(app.engine.sharing.faultAtom), app.listener.port]).toEqual([null, 6001]);
  });

  it('takes a code once, and the key ever after', async () => {
    const used = code();
    const { key } = (await visit({ code: used })).welcome;
    expect((await visit({ code: used })).welcome).toEqual({ refusal: 'code' });
    expect((await visit({ key })).welcome).toEqual({ key });
    expect((await visit({ key, release: '0.1' })).welcome).toEqual({ refusal: 'release' });
  });

  it('reads a code as people type it', () => {
    expect(check(TypedCodeSchema, ' ab1l-Oo0i 2345 6789\r')).toEqual({
      ok: true,
      value: 'AB11000123456789',
    });
  });

  it('takes five wrong codes a minute, and lets paired computers in meanwhile', async () => {
    const { key } = (await visit()).welcome;
    for (let guess = 0; guess < 5; guess++) await visit({ code: 'WRONG' });
    expect((await visit()).welcome).toEqual({ refusal: 'guesses' });
    expect((await visit({ key })).welcome).toEqual({ key });
    await app.clock.advance(60_000);
    expect((await visit()).welcome).toHaveProperty('key');
  });

  it.each([{}, { key: '' }, { key: 'made up', release: '0.1' }])(
    'tells %j nothing, and obeys nothing',
    async (hello) => {
      await visit();
      const stranger = await visit(hello);
      const answer = await settle(stranger.api.app.choose({ keepAwake: true }), 1000);
      expect([answer.ok, app.engine.library.settings.get().keepAwake]).toEqual([false, false]);
      expect(stranger.heardBytes).toBe(4 + '{"refusal":"unpaired"}'.length);
    },
  );

  it.each([
    ['from the internet', {}, '8.8.8.8'],
    ['with a long greeting', { padding: 'x'.repeat(3000) }, undefined],
    ['with a malformed greeting', { computer: 7 }, undefined],
  ])('closes a connection %s, unanswered', async (_, hello, host) => {
    expect(await visit({ code: code(), ...hello }, host)).toMatchObject({
      heardBytes: 0,
      isClosed: true,
    });
  });

  it('cuts a revoked computer off at once, and for good', async () => {
    const [gone, kept] = [await visit(), await visit()];
    const own = openPage(app);
    const { computers } = await own.look('sharing.state');
    await settle(own.api.sharing.revoke(computers[0].id));
    expect([gone.isClosed, kept.isClosed]).toEqual([true, false]);
    expect((await visit(gone.welcome)).welcome).toEqual({ refusal: 'unpaired' });
  });

  it('shows who is connected, but a key to nobody and the code only to the host', async () => {
    const own = openPage(app);
    const first = await visit();
    const second = await visit({ code: code(), computer: 'attic' });
    const [ownState, guestState] = [
      await own.look('sharing.state'),
      second.client.read('sharing.state'),
    ];
    expect(ownState.code.replaceAll('-', '')).toBe(code());
    expect(guestState).toMatchObject({
      code: null,
      isHostWatching: true,
      computers: [
        { name: 'bench', isConnected: true, isThis: false },
        { name: 'attic', isConnected: true, isThis: true },
      ],
    });
    expect(JSON.stringify([ownState, guestState])).not.toContain(first.welcome.key);
    expect((await settle(second.api.sharing.switchOn(false))).ok).toBe(false);
  });
});

describe('a link that falls silent', () => {
  const drives = {
    pad: (api) => api.drive.work({ 'left-y': 1 }),
    slider: (api) => api.control.setPulse(6, 1850, { send: true }),
  };

  it.each(Object.keys(drives))('stops the wheel that its %s drove, within 500 ms', async (how) => {
    const computer = await visit();
    app.engine.library.control.update({ live: true });
    app.engine.drive.controls.change([controlOf('left-y', { job: { kind: 'joint', jointId: 6 } })]);
    await settle(drives[how](computer.api), 2000);
    expect(app.engine.motion.board.turningWheels()).toHaveLength(1);
    app.line.take();

    computer.goDown();
    await app.clock.advance(505);
    expect(app.line.take().at(-1)).toMatch(/^#6P1485T/);
  });

  it("stops its wheel though the phone's screen has since gone dark", async () => {
    const computer = await visit();
    app.engine.library.control.update({ live: true });
    await settle(drives.slider(computer.api), 2000);
    await openPage(app).api.drive.dropController(null);

    computer.goDown();
    await app.clock.advance(505);
    expect(app.line.take().at(-1)).toMatch(/^#6P1485T/);
  });

  it('stops a wheel that it was performing in a take', async () => {
    const { api, goDown } = await visit();
    await settle(api.timeline.record(app.addSequence('Take', []), [6], null));
    await settle(api.timeline.perform(6, 1800), 2000);

    goDown();
    await app.clock.advance(505);
    expect(app.line.take()).toEqual(['#6P1800T100', '#6P1485T100']);
  });

  it('replays nothing when it comes back', async () => {
    const computer = await visit();
    app.engine.library.control.update({ live: true });
    computer.goDown();
    const answer = await settle(drives.slider(computer.api), 700);
    computer.comeBack();
    await app.clock.advance(1000);
    expect([answer.ok, computer.isClosed, app.line.take()]).toEqual([false, true, []]);
  });

  it('outlasts a shorter gap', async () => {
    const computer = await visit();
    computer.goDown();
    await app.clock.advance(300);
    computer.comeBack();
    expect(await settle(computer.api.app.choose({ keepAwake: true }), 2000)).toMatchObject({
      ok: true,
    });
  });

  it.each([
    ['ends a loop that it started', true, false],
    ['leaves one that the phone started', false, true],
  ])('%s', async (_, isFromComputer, goesOn) => {
    const id = app.addSequence('Walk', [step({ 1: 1000 }, 200), step({ 1: 2000 }, 200)]);
    const computer = await visit();
    await settle((isFromComputer ? computer : openPage(app)).api.app.choose({ keepAwake: true }));
    app.engine.player.play(id, { passes: Infinity });
    computer.goDown();
    await app.clock.advance(4000);
    expect(app.read(app.engine.runs.playingAtom)).toBe(goesOn);
  });
});

describe('FIND', () => {
  const ask = (from = SCRIPT) => {
    app.beacon.send('FIND', from);
    return app.beacon.takeAnswers().map((text) => JSON.parse(text));
  };

  it('is answered while the server or sharing is on', async () => {
    expect(ask()).toMatchObject([
      { robot: 'My robot', port: 6000, servesUdp: false, shares: true },
    ]);
    await configure({ shares: false, enabled: true, port: 7000 });
    expect(ask()).toMatchObject([{ port: 7000, servesUdp: true, shares: false }]);
    await configure({ enabled: false });
    expect(app.beacon.boundPort).toBe(null);
  });

  it('is not answered from afar, under "Approved only", or in a flood', async () => {
    expect(ask({ host: '8.8.8.8', port: 53 })).toEqual([]);
    expect(Array.from({ length: 1000 }, () => ask()).flat().length).toBeLessThanOrEqual(50);
    await configure({ shares: false, enabled: true, approvedOnly: true });
    await app.clock.advance(2000);
    expect(ask()).toEqual([]);
  });
});
