import ipaddr from 'ipaddr.js';
import { THIS_DEVICE } from '../../../model/remoteConfig';
import type { InterfaceAddress, NetworkAddress } from '../../../ports/networkInfo';

const LOCAL_RANGES = ['loopback', 'private', 'linkLocal'];

const interfacesOf = (address: NetworkAddress | null): InterfaceAddress[] =>
  address ? [address, ...address.others] : [];

/** Loopback, a private range, or one of this device's own subnets. */
export function isLocalSender(host: string, address: NetworkAddress | null): boolean {
  if (!ipaddr.IPv4.isValid(host)) return false;
  const sender = ipaddr.IPv4.parse(host);
  return (
    LOCAL_RANGES.includes(sender.range()) ||
    interfacesOf(address).some((own) => sender.match(ipaddr.IPv4.parse(own.host), own.prefixLength))
  );
}

export const isOwnAddress = (host: string, address: NetworkAddress | null): boolean =>
  host === THIS_DEVICE || interfacesOf(address).some((own) => own.host === host);

/** `range` is one address, or a subnet such as 192.168.1.0/24. */
export const isInRange = (host: string, range: string): boolean =>
  range.includes('/')
    ? ipaddr.IPv4.parse(host).match(ipaddr.IPv4.parseCIDR(range))
    : host === range;

/** Whether a datagram to `host` on the server's port would come straight back to the server. */
export function reachesOwnSocket(
  host: string,
  boundHost: string,
  address: NetworkAddress | null,
): boolean {
  if (boundHost !== '0.0.0.0') return host === boundHost;
  return host.startsWith('127.') || isOwnAddress(host, address);
}
