import { randomBytes } from 'node:crypto';
import { LINE_SETTINGS, MOVE } from '../../../../test/contracts/serial';
import { startInProcessHost } from '../../../../test/support/real/inProcessHost';
import { createPseudoTerminal } from '../../../../test/support/real/pseudoTerminal';
import { createUdpPeer, freeUdpPort } from '../../../../test/support/real/udpPeer';
import { waitFor } from '../../../../test/support/waitFor';
import { BACKLOG_DATAGRAMS } from './serveUdp';

const STOP = '#STOP\r\n';

async function setUp() {
  const board = createPseudoTerminal();
  const host = await startInProcessHost(board.path);

  async function connectPage() {
    const page = host.openPage();
    const listener = { onData: jest.fn(), onLost: jest.fn() };
    const [device] = await page.serial.list();
    const link = await page.serial.open(device.id, LINE_SETTINGS, listener);
    async function move(stopText: string | null = STOP) {
      page.background.report({ stopText } as never);
      await link.write(Buffer.from(MOVE));
    }
    return { ...page, listener, move };
  }

  return { board, host, connectPage, page: await connectPage() };
}

const udpListener = () => ({
  onDatagram: jest.fn(),
  onDropped: jest.fn(),
  onSendFailed: jest.fn(),
  onLost: jest.fn(),
});

describe('a page that is lost mid-motion', () => {
  it('gets its stop written when its socket breaks', async () => {
    const { board, page } = await setUp();
    await page.move();
    page.socket.terminate();
    await waitFor(() => expect(board.text()).toBe(MOVE + STOP));
  });

  it('gets its stop written when it hangs', async () => {
    const { board, page } = await setUp();
    page.link.expose({ ping: () => new Promise(() => {}) });
    await page.move();
    expect(await page.link.lost).toBe('unresponsive');
    await waitFor(() => expect(board.text()).toBe(MOVE + STOP));
  });

  it('gets its stop written when the host closes', async () => {
    const { board, host, page } = await setUp();
    await page.move();
    await host.close();
    expect(await page.link.lost).toBe('gone');
    await waitFor(() => expect(board.text()).toBe(MOVE + STOP));
  });
});

it('gives up a page that hangs with a datagram waiting, which it would obey too late', async () => {
  const { page } = await setUp();
  const port = await freeUdpPort();
  await page.udp.bind(port, udpListener());
  const hang = () => new Promise<never>(() => {});
  page.link.expose({ ping: hang, datagrams: hang });
  await (await createUdpPeer(port)).send(MOVE);
  expect(await page.link.lost).toBe('unresponsive');
});

describe('a second page', () => {
  it.each([
    [STOP, MOVE + STOP + MOVE],
    [null, MOVE + MOVE],
  ])('takes over the port and the socket, after the stop text %j', async (stopText, expected) => {
    const { board, connectPage, page } = await setUp();
    const port = await freeUdpPort();
    await page.udp.bind(port, udpListener());
    await page.move(stopText);

    const second = await connectPage();
    expect(await page.link.lost).toBe('takenOver');
    void page.move();
    expect(await second.udp.bind(port, udpListener())).toHaveProperty('socket');
    await second.move();
    await waitFor(() => expect(board.text()).toBe(expected));
  });
});

describe('a page that falls behind', () => {
  it('gets every serial byte, in small batches', async () => {
    const { board, page } = await setUp();
    const sent = randomBytes(3_000_000);
    const batches = () => page.listener.onData.mock.calls.map(([bytes]) => bytes);
    await board.write(sent);
    await waitFor(() => expect(Buffer.concat(batches()).equals(sent)).toBe(true));
    expect(Math.max(...batches().map((bytes) => bytes.length))).toBeLessThanOrEqual(32 * 1024);
  });

  it('gets the newest datagrams, and a count of the rest', async () => {
    const { page } = await setUp();
    const port = await freeUdpPort();
    const listener = udpListener();
    await page.udp.bind(port, listener);
    const peer = await createUdpPeer(port);
    const total = 3 * BACKLOG_DATAGRAMS;

    page.socket.pause();
    for (let index = 1; index <= total; index++) {
      await peer.send(String(index));
      // The host shares this thread, and needs a turn to empty the system's buffer.
      await new Promise(setImmediate);
    }
    page.socket.resume();

    const heard = () =>
      listener.onDatagram.mock.calls.map(([one]) => Number(Buffer.from(one.bytes)));
    await waitFor(() => expect(heard().at(-1)).toBe(total));
    expect(heard()).toHaveLength(1 + BACKLOG_DATAGRAMS);
    expect(listener.onDropped.mock.calls).toEqual([[total - heard().length]]);
  });
});
