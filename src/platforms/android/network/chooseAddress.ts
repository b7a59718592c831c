import type { NetworkAddress } from '../../../ports/networkInfo';
import type { Ipv4Address } from '../specs/NativeNetworks';

/** What phones call the interface of their own hotspot, or of tethering by cable or Bluetooth. */
const SHARED_INTERFACE = /^(swlan|softap|ap|wlan|wigig|rndis|ncm|usb|eth|bt-pan)/;

export interface Route {
  address: NetworkAddress | null;
  /** The network that replies must be tied to, because they would otherwise leave by another. */
  replyNetwork: string | null;
}

/** Wi-Fi and Ethernet come first, then a hotspot. No neighbour can use a mobile or VPN address. */
export function chooseAddress(addresses: Ipv4Address[]): Route {
  const claimed = new Set(addresses.filter(({ network }) => network).map(({ host }) => host));
  const joined = addresses
    .filter(({ network }) => network?.isWifiOrEthernet && !network.isVpn)
    .sort((a, b) => Number(b.network?.isDefault) - Number(a.network?.isDefault));
  const shared = addresses.filter(
    ({ host, interfaceName }) => !claimed.has(host) && SHARED_INTERFACE.test(interfaceName),
  );

  const [best, ...others] = [...joined, ...shared];
  if (!best) return { address: null, replyNetwork: null };
  return {
    address: {
      host: best.host,
      prefixLength: best.prefixLength,
      others: others.map(({ host, prefixLength }) => ({ host, prefixLength })),
    },
    replyNetwork: best.network && !best.network.isDefault ? best.network.handle : null,
  };
}
