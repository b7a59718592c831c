import ipaddr from 'ipaddr.js';
import { networkInterfaces } from 'node:os';

/** Of every network that this computer is on, or of the one that has `host`. */
export function broadcastAddresses(host?: string): string[] {
  const { IPv4 } = ipaddr;
  const subnets = Object.values(networkInterfaces())
    .flat()
    .flatMap((entry) => (entry?.family === 'IPv4' && entry.cidr ? [entry.cidr] : []))
    .filter((cidr) => host === undefined || IPv4.parse(host).match(IPv4.parseCIDR(cidr)));
  return [...new Set(subnets.map((cidr) => IPv4.broadcastAddressFromCIDR(cidr).toString()))];
}
