import { openSession } from '../../src/api/session';
import { createClient } from '../../src/client/createClient';
import { fieldsOfRule } from '../../src/model/remoteConfig';
import { openFile } from '../support/fileTransfers';
import { rigText } from '../support/samples/sampleRig';
import {
  createMemoryStorage,
  PHONE,
  SCRIPT,
  startSimulatedApp,
  step,
  valueOf,
} from '../support/simulated/simulatedApp';

const [FIRST, SECOND, THIRD] = [SCRIPT.host, '192.168.1.21', '192.168.1.22'];
const NOT_APPROVED = 'ERR sender not approved';

async function start(options = {}) {
  const app = await startSimulatedApp(options);
  const { remote } = app.engine;
  function ask(host: string, text = '#1P1500T100') {
    app.network.send(text, { host, port: 5000 });
    return app.network.takeAnswers().join();
  }
  return {
    ...app,
    remote,
    ask,
    obeyed: (...hosts: string[]) => hosts.filter((host) => ask(host) === ''),
    listed: () =>
      app
        .read(remote.access.stateAtom)
        .senders.map(({ address, standing }) => `${address} ${standing}`),
    async restartServer() {
      for (const enabled of [false, true]) {
        remote.configure({ enabled });
        await app.clock.advance(0);
      }
    },
  };
}

describe('by default', () => {
  test('the first address to command is in control, beside the device itself', async () => {
    const { obeyed, ask, line, clock } = await start();
    const hosts = ['127.0.0.1', PHONE.host, FIRST, SECOND, '127.0.0.2', FIRST, '127.0.0.1'];
    expect(obeyed(...hosts)).toEqual(['127.0.0.1', PHONE.host, FIRST, FIRST, '127.0.0.1']);
    for (const text of ['#1G', 'PLAY wave', 'STATUS', 'nonsense'])
      expect(ask(SECOND, text)).toBe(NOT_APPROVED);
    await clock.advance(100);
    expect(line.lines()).toHaveLength(5);
  });

  test('a question, a Stop or a refused line takes no control', async () => {
    const { obeyed, ask } = await start();
    for (const text of ['PING', 'STATUS', '#STOP', 'hello', '#20P1500', 'PLAY nothing']) {
      expect(ask(SECOND, text)).not.toBe(NOT_APPROVED);
    }
    expect(obeyed(FIRST, SECOND)).toEqual([FIRST]);
  });

  test('anyone nearby may PING and stop, and no move slips in beside that', async () => {
    const { ask, line, clock } = await start();
    ask(FIRST);
    expect(ask(SECOND, 'PING\n#STOP\n#2P900T100')).toBe(`${NOT_APPROVED},PONG,OK stopped`);
    await clock.advance(100);
    expect(line.lines()).toEqual(['#1P1500T100', '#STOP']);
  });

  test('the first place outlasts a lost network, and is freed by the switch', async () => {
    const app = await start();
    app.ask(FIRST);
    for (const address of [null, PHONE]) {
      app.network.setAddress(address);
      await app.clock.advance(0);
    }
    expect(app.obeyed(SECOND)).toEqual([]);
    await app.restartServer();
    expect(app.listed()).toEqual([]);
    expect(app.obeyed(SECOND, FIRST)).toEqual([SECOND]);
  });
});

test('"Approved only" has no first sender, and no Stop from others', async () => {
  const storage = createMemoryStorage();
  const stored = { version: 1, approvedOnly: true, approvedHosts: [SECOND] };
  storage.documents.set('device/remote/main', JSON.stringify(stored));
  const { obeyed, ask } = await start({ storage });
  expect(obeyed(FIRST, SECOND, '127.0.0.1')).toEqual([SECOND, '127.0.0.1']);
  expect([ask(FIRST, 'PING'), ask(FIRST, '#STOP')]).toEqual([NOT_APPROVED, NOT_APPROVED]);
});

test('"Anyone nearby" lets all in, and lists nobody as refused', async () => {
  const { remote, obeyed, listed } = await start();
  obeyed(FIRST, SECOND);
  remote.configure(fieldsOfRule('anyone'));
  expect(obeyed(FIRST, SECOND, THIRD)).toHaveLength(3);
  expect(listed()).toEqual([]);
});

test('each refused sender is approved by itself, and keeps its place in the list', async () => {
  const { remote, obeyed, listed } = await start();
  obeyed(FIRST, SECOND, THIRD, SECOND);
  const undo = valueOf(remote.access.approve(SECOND));
  expect(listed()).toEqual([`${FIRST} first`, `${SECOND} approved`, `${THIRD} refused`]);
  expect(obeyed(SECOND, THIRD)).toEqual([SECOND]);
  undo();
  expect(obeyed(SECOND)).toEqual([]);
});

test('the list has an end, however many addresses send', async () => {
  const { ask, listed } = await start();
  for (let last = 0; last < 200; last++) ask(`10.0.0.${last}`);
  expect(listed()).toHaveLength(33);
});

test('a typed address is tidied, or refused with its reason', async () => {
  const { remote, listed } = await start();
  expect(remote.access.approve('192.168.1').reason).toBe('that is not an IPv4 address');
  expect(remote.access.approve('203.0.113.9').reason).toMatch(/not on a local network/);
  for (const typed of [` ${SECOND}:6000 `, SECOND]) valueOf(remote.access.approve(typed));
  expect(listed()).toEqual([`${SECOND} approved`]);
});

test('a removed sender does not come back as the first, nor hand its place on', async () => {
  const { remote, obeyed } = await start();
  remote.access.approve(THIRD);
  remote.access.remove(THIRD);
  expect(obeyed(THIRD, FIRST)).toEqual([FIRST]);
  const undo = valueOf(remote.access.remove(FIRST));
  expect(obeyed(FIRST, SECOND)).toEqual([]);
  undo();
  expect(obeyed(FIRST, SECOND)).toEqual([FIRST]);
});

test.each([
  ['it is removed', (remote) => remote.access.remove(FIRST)],
  ['the rule shuts it out', (remote) => remote.configure(fieldsOfRule('approved'))],
  ['the server is switched off', (remote) => remote.configure({ enabled: false })],
])("a sender's sequence and wheel stop when %s, and the screen's go on", async (_, shutOut) => {
  const app = await start();
  app.setUp(6, { continuous: true, homeUs: 1485 });
  const [, mine] = [1, 2].map((channel) =>
    app.addSequence(`wave${channel}`, [
      step({ [channel]: 1000 }, 500),
      step({ [channel]: 2000 }, 500),
    ]),
  );
  valueOf(app.engine.player.play(mine, { passes: 99 }));
  expect(app.ask(FIRST, 'PLAY wave1 99\n#6P1850T100')).toBe('OK playing');
  await app.clock.advance(1200);
  app.line.take();
  shutOut(app.remote);
  await app.clock.advance(100);
  expect(app.line.take().join()).toContain('#6P1485');
  await app.clock.advance(3000);
  expect(new Set(app.line.lines())).toEqual(new Set(['#2P1000T500', '#2P2000T500']));
});

test.each([true, false])(
  'a rig file with approvedOnly %s lets no one else in',
  async (approvedOnly) => {
    const app = await start({ overrides: {} });
    const rig = JSON.parse(rigText());
    Object.assign(rig.device.remote, { approvedOnly, anyoneNearby: true, approvedHosts: [SECOND] });
    app.remote.access.approve(THIRD);
    const { api } = createClient(() => openSession(app.engine, () => {}));
    valueOf(await (await openFile(api, JSON.stringify(rig))).import({}));
    await app.clock.advance(0);
    expect(app.obeyed(FIRST, SECOND, THIRD)).toEqual(approvedOnly ? [THIRD] : [FIRST, THIRD]);
  },
);
