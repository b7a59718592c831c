import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { WebSocket } from 'ws';
import { onCleanUp } from '../../test/support/cleanUp';
import { connectPage } from '../../test/support/real/connectPage';
import { temporaryFolder } from '../../test/support/real/temporaryFolder';
import { startSimulatedApp } from '../../test/support/simulated/simulatedApp';
import { serveClient } from '../api/serveClient';
import { RECORDINGS_PATH, SOCKET_PATH } from '../client/protocol';
import { createRecordings } from '../platforms/node/recordings';
import { RPC_OPTIONS } from '../support/rpc';
import { startHost } from './startHost';

let origin: string;
let port: string;

beforeEach(async () => {
  const dataFolder = temporaryFolder();
  const recordings = createRecordings(dataFolder);
  await (await recordings.createRecording('a.log')).close();
  writeFileSync(join(dataFolder, 'servo-terminal.db'), '');
  const served = {
    pageFolder: temporaryFolder(),
    readRecording: (name, offset) => recordings.readRecording(name, offset, 100),
  };
  const { engine } = await startSimulatedApp();
  const host = await startHost(0, served, (page) => serveClient(engine, page));
  onCleanUp(host.close);
  ({ origin, port } = new URL(host.url));
});

const isServed = async ({ api }) => (await api.app.stop()).ok;

async function statusOf(path: string, headers = {}) {
  const [response] = await once(get({ host: '127.0.0.1', port, path, headers }), 'response');
  return response.resume().statusCode;
}

const socketOpens = (headers: Record<string, string>) =>
  once(new WebSocket(origin + SOCKET_PATH, { headers }), 'open').then(
    () => true,
    () => false,
  );

it('listens on 127.0.0.1 alone', async () => {
  await expect(once(connect(Number(port), '127.0.0.2'), 'connect')).rejects.toMatchObject({
    code: 'ECONNREFUSED',
  });
});

it.each(['127.0.0.1', 'localhost'])('serves its own page at %s', async (name) => {
  const headers = { host: `${name}:${port}`, origin: `http://${name}:${port}` };
  expect(await statusOf(`${RECORDINGS_PATH}a.log`, headers)).toBe(200);
  expect(await socketOpens(headers)).toBe(true);
});

it.each([
  ['another site', () => ({ origin: 'https://example.test' })],
  ['another port', () => ({ origin: 'http://127.0.0.1:1' })],
  ['a sandboxed page', () => ({ origin: 'null' })],
  ['another name', () => ({ host: `example.test:${port}`, origin: `http://example.test:${port}` })],
  ['a link or frame', () => ({ 'sec-fetch-site': 'cross-site' })],
  ['a link from another port', () => ({ 'sec-fetch-site': 'same-site' })],
  ['a caller that names no origin', null],
])('refuses %s, and goes on serving the open page', async (_, headers) => {
  const page = await connectPage(origin);
  if (headers) expect(await statusOf(`${RECORDINGS_PATH}a.log`, headers())).toBe(403);
  expect(await socketOpens(headers?.() ?? {})).toBe(false);
  expect(await isServed(page)).toBe(true);
});

it.each(['..%2Fservo-terminal.db', '../servo-terminal.db', '%', ''])(
  'serves nothing but recordings: "%s"',
  async (name) => {
    expect(await statusOf(RECORDINGS_PATH + name)).toBe(404);
  },
);

it.each([
  ['text', 'text'],
  ['no MessagePack', Buffer.from([0xc1])],
  ['null', Buffer.from([0xc0])],
  ['a call of another function', RPC_OPTIONS.serialize({ t: 'q', m: 'constructor', a: [] })],
  ['a name that is no text', RPC_OPTIONS.serialize({ t: 'q', m: 'call', a: [1, []] })],
  ['a megabyte', Buffer.alloc(1_000_000)],
])('drops a page that sends %s, and serves the others', async (_, nonsense) => {
  const [page, other] = [await connectPage(origin), await connectPage(origin)];
  page.socket.send(nonsense);
  await once(page.socket, 'close');
  expect([await isServed(page), await isServed(other)]).toEqual([false, true]);
});
