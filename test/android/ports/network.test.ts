import { createAndroidPorts } from '../../../src/platforms/android';
import { HOTSPOT_POLL_MS } from '../../../src/platforms/android/network/watchRoute';
import { createPhone } from '../phone';
import { addressOn, hotspot, mobile, vpn, wifi } from '../phone/network';

const offlineWifi = (handle = 'wlan0') => wifi('192.168.1.20', { isDefault: false, handle });
let phone, network, ports, listener;

beforeEach(async () => {
  phone = createPhone();
  ({ network } = phone);
  ports = createAndroidPorts();
  listener = {
    onDatagram: jest.fn(),
    onDropped: jest.fn(),
    onSendFailed: jest.fn(),
    onLost: jest.fn(),
  };
  await phone.advance(0);
});

const replyNetworks = () => [...network.sockets.values()].map((one) => one.networkHandle);

it.each([
  ['Wi-Fi', [wifi()], ['192.168.1.20'], null],
  ['Wi-Fi without internet', [mobile(), offlineWifi()], ['192.168.1.20'], 'wlan0'],
  ['a VPN over Wi-Fi', [vpn(), offlineWifi()], ['192.168.1.20'], 'wlan0'],
  ['a hotspot', [mobile(), hotspot()], ['192.168.43.1'], null],
  ['a hotspot on wlan0', [addressOn('wlan0', '192.168.43.1')], ['192.168.43.1'], null],
  ['a hotspot and Wi-Fi', [hotspot(), wifi()], ['192.168.1.20', '192.168.43.1'], null],
  ['mobile data', [mobile(), addressOn('lo', '127.0.0.1')], [], null],
  ['a modem named like a cable', [mobile('usb0')], [], null],
  ['a VPN over mobile data', [vpn(), mobile(), addressOn('v4-rmnet0', '192.0.0.4')], [], null],
])('on %s', async (_, lists, hosts, replyNetwork) => {
  network.change(...lists);
  const address = await ports.networkInfo.getAddress();
  expect(address ? [address, ...address.others].map(({ host }) => host) : []).toEqual(hosts);
  await ports.udp.bind(6000, listener);
  expect(replyNetworks()).toEqual([replyNetwork]);
});

it('notices a hotspot, which Android does not announce', async () => {
  const onChange = jest.fn();
  ports.networkInfo.onChange(onChange);
  await phone.advance(2 * HOTSPOT_POLL_MS);
  expect(onChange).not.toHaveBeenCalled();
  network.addresses = hotspot();
  await phone.advance(HOTSPOT_POLL_MS);
  expect(onChange).toHaveBeenCalledTimes(1);
});

it('stops polling out of front, with remote control off', async () => {
  phone.setInFront(false);
  await phone.advance(HOTSPOT_POLL_MS);
  network.listCount = 0;
  await phone.advance(60_000);
  expect(network.listCount).toBe(0);
});

describe('a socket', () => {
  let socket;
  beforeEach(async () => ({ socket } = await ports.udp.bind(6000, listener)));

  it('is rebuilt unseen when its replies need another network', async () => {
    for (const handle of ['first', 'second']) {
      network.change(mobile(), offlineWifi(handle));
      await phone.advance(0);
      expect(replyNetworks()).toEqual([handle]);
    }
    network.peer.send('#1G');
    socket.send(network.peer, new Uint8Array([79, 75]));
    await phone.advance(0);
    expect(listener.onDatagram).toHaveBeenCalledTimes(1);
    expect(network.peer.received).toEqual(['OK']);
    expect(listener.onLost).not.toHaveBeenCalled();
  });

  it.each([0, 1, 2, 3, 5, 8])('stays closed when closed %i steps into a rebuild', async (steps) => {
    network.change(mobile(), offlineWifi());
    for (let step = 0; step < 4 + steps; step++) await Promise.resolve();
    await socket.close();
    await phone.advance(0);
    expect(network.portsInUse.size).toBe(0);
  });

  it('reports what a flood shed, and keeps the newest', async () => {
    for (let number = 1; number <= 300; number++) network.peer.send(`${number}`);
    await phone.advance(0);
    expect(listener.onDropped.mock.calls).toEqual([[44]]);
    expect(Buffer.from(listener.onDatagram.mock.lastCall[0].bytes).toString()).toBe('300');
  });

  it('says which datagrams are stale', async () => {
    for (const isStale of [true, false]) network.peer.send('#1G', { isStale });
    await phone.advance(0);
    expect(listener.onDatagram.mock.calls.map(([one]) => one.isStale)).toEqual([true, false]);
  });

  it('reports its loss once, and frees the port', async () => {
    network.loseSockets('recvfrom failed: ENETDOWN (Network is down)');
    await phone.advance(0);
    expect(listener.onLost.mock.calls).toMatchObject([[{ code: 'ENETDOWN' }]]);
    expect(network.portsInUse.size).toBe(0);
  });
});
