import os from 'node:os';
import { onCleanUp } from '../cleanUp';

/** An entry of `os.networkInterfaces()`. */
export const interfaceAt = (address: string, internal = false) => [
  { address, cidr: `${address}/24`, family: 'IPv4' as const, internal, netmask: '', mac: '' },
];

/** Gives this process one network interface, whose address the test can change. */
export function fakeInterfaces() {
  const host = '10.0.0.5';
  const spy = jest.spyOn(os, 'networkInterfaces');
  const moveTo = (address: string) => spy.mockReturnValue({ eth0: interfaceAt(address) });
  moveTo(host);
  onCleanUp(() => spy.mockRestore());
  return { host, moveTo };
}
