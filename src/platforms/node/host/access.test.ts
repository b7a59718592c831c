import { once } from 'node:events';
import { get } from 'node:http';
import { connect } from 'node:net';
import { WebSocket } from 'ws';
import { startInProcessHost } from '../../../../test/support/real/inProcessHost';
import { RECORDINGS_PATH, SOCKET_PATH } from '../../shared/hostProtocol';

let host: Awaited<ReturnType<typeof startInProcessHost>>;
let port: string;

beforeEach(async () => {
  host = await startInProcessHost();
  port = new URL(host.url).port;
  await (await host.recordings.createRecording('a.log')).close();
});

async function statusOf(path: string, headers = {}) {
  const [response] = await once(get({ host: '127.0.0.1', port, path, headers }), 'response');
  return response.resume().statusCode;
}

const socketOpens = (headers: Record<string, string>) =>
  once(new WebSocket(host.origin + SOCKET_PATH, { headers }), 'open').then(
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
])('refuses %s, and leaves the open page in charge', async (_, headers) => {
  const page = host.openPage();
  await page.storage.load();
  if (headers) expect(await statusOf(`${RECORDINGS_PATH}a.log`, headers())).toBe(403);
  expect(await socketOpens(headers?.() ?? {})).toBe(false);
  expect(await page.storage.load()).toEqual([]);
});

it.each(['..%2Fservo-terminal.db', '../servo-terminal.db', '%', ''])(
  'serves nothing but recordings: "%s"',
  async (name) => {
    await host.openPage().storage.load();
    expect(await statusOf(RECORDINGS_PATH + name)).toBe(404);
  },
);

it.each([['text'], [Buffer.from([0xc1])], [Buffer.from([0xc0])]])(
  'drops a page that sends the nonsense %j, and serves the next',
  async (nonsense) => {
    const page = host.openPage();
    await page.storage.load();
    page.socket.send(nonsense);
    expect(await page.link.lost).toBe('gone');
    expect(await host.openPage().storage.load()).toEqual([]);
  },
);
