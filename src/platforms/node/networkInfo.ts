import { networkInterfaces } from 'node:os';
import type { InterfaceAddress, NetworkAddress, NetworkInfo } from '../../ports/networkInfo';
import { ALL_ADDRESSES } from './udp';
import { watchByPolling } from './watchByPolling';

const POLL_MS = 2000;
const LOOPBACK: InterfaceAddress = { host: '127.0.0.1', prefixLength: 8 };
/** Containers, virtual machines and tunnels: not the address that a neighbour would use. */
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|u?tun|tap|wg|tailscale|zt)/i;

export function chooseAddress(
  interfaces: ReturnType<typeof networkInterfaces>,
  listenHost: string,
): NetworkAddress | null {
  const addresses = Object.entries(interfaces)
    .sort(([a], [b]) => Number(VIRTUAL_INTERFACE.test(a)) - Number(VIRTUAL_INTERFACE.test(b)))
    .flatMap(([, entries]) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address, cidr }) => ({
      host: address,
      prefixLength: Number(cidr?.split('/')[1] ?? 32),
    }));

  // A script on this computer needs no network, so loopback stands in for one.
  const shown =
    listenHost === ALL_ADDRESSES
      ? (addresses[0] ?? LOOPBACK)
      : listenHost.startsWith('127.')
        ? { ...LOOPBACK, host: listenHost }
        : addresses.find(({ host }) => host === listenHost);
  return shown ? { ...shown, others: addresses.filter((other) => other !== shown) } : null;
}

export function createNodeNetworkInfo(listenHost = ALL_ADDRESSES): NetworkInfo {
  const getAddress = async (): Promise<NetworkAddress | null> =>
    chooseAddress(networkInterfaces(), listenHost);
  return { getAddress, onChange: watchByPolling(POLL_MS, getAddress) };
}
