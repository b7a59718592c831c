import { FIND } from '../../../src/model/sharing';
import { nativeEvent } from './nativeEvent';

const MAX_WAITING_DATAGRAMS = 256;
const RECEIVE_BYTES = 4097;

/** As the native side lists one address: for its network, if it has one, and for its interface. */
export function addressOn(interfaceName: string, host: string, facts?: object) {
  const plain = { interfaceName, host, prefixLength: 24, network: null };
  const network = { handle: interfaceName, isDefault: true, isVpn: false, isWifiOrEthernet: true };
  return facts ? [{ ...plain, network: { ...network, ...facts } }, plain] : [plain];
}

export const wifi = (host = '192.168.1.20', facts = {}) => addressOn('wlan0', host, facts);
export const mobile = (interfaceName = 'rmnet0') =>
  addressOn(interfaceName, '10.64.3.7', { isWifiOrEthernet: false });
export const hotspot = () => addressOn('swlan0', '192.168.43.1');
export const vpn = () => addressOn('tun0', '10.8.0.2', { isVpn: true });

export function scriptNetwork() {
  const [onChange, onReadable, onSendFailed, onLost] = Array.from({ length: 4 }, nativeEvent);
  const sockets = new Map();

  const network = {
    addresses: wifi(),
    portsInUse: new Set<number>(),
    listCount: 0,
    sockets,
    /** Android announces a change. A hotspot is set through `addresses`, since it does not. */
    change(...lists) {
      network.addresses = lists.flat();
      onChange.emit();
    },
    loseSockets: (message) => sockets.forEach((_, socket) => onLost.emit({ socket, message })),
    peer: {
      host: '192.168.1.5',
      port: 40000,
      received: [] as string[],
      send(data: string | Uint8Array, { isStale = false } = {}) {
        const { host, port } = network.peer;
        const base64 = Buffer.from(data).toString('base64', 0, RECEIVE_BYTES);
        for (const [socket, { batch }] of sockets) {
          const count = batch.datagrams.push({ host, port, base64, isStale });
          if (count === 1) onReadable.emit(socket);
          if (count <= MAX_WAITING_DATAGRAMS) continue;
          batch.datagrams.shift();
          batch.dropped++;
        }
      },
    },
  };

  const emptyBatch = () => ({ datagrams: [], dropped: 0 });
  const udp = {
    onReadable,
    onSendFailed,
    onLost,
    async bind(socket, port, networkHandle) {
      // Nobody looks for this phone, so only the server's socket is followed.
      if (port === FIND.port) return;
      if (network.portsInUse.has(port)) {
        throw new Error('bind failed: EADDRINUSE (Address already in use)');
      }
      network.portsInUse.add(port);
      sockets.set(socket, { port, networkHandle, batch: emptyBatch() });
    },
    send(socket, host, port, base64) {
      if (!sockets.has(socket)) return false;
      const { peer } = network;
      if (host === peer.host && port === peer.port) {
        peer.received.push(Buffer.from(base64, 'base64').toString());
      }
      return true;
    },
    receive(socket) {
      const state = sockets.get(socket) ?? { batch: emptyBatch() };
      const { batch } = state;
      state.batch = emptyBatch();
      return batch;
    },
    async close(socket) {
      network.portsInUse.delete(sockets.get(socket)?.port);
      sockets.delete(socket);
    },
  };

  const networks = {
    onChange,
    watch: async () => {},
    async listAddresses() {
      network.listCount++;
      return network.addresses;
    },
  };

  return { network, udp, networks };
}
