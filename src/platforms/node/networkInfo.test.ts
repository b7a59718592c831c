import { interfaceAt } from '../../../test/support/simulated/fakeInterfaces';
import { chooseAddress } from './networkInfo';

const offline = { lo: interfaceAt('127.0.0.1', true) };
const online = { ...offline, docker0: interfaceAt('172.17.0.1'), wlan0: interfaceAt('10.0.0.5') };

it.each([
  ['the real network before a container bridge', online, '0.0.0.0', '10.0.0.5'],
  ['the address that it listens on', online, '172.17.0.1', '172.17.0.1'],
  ['any loopback address that it listens on', online, '127.0.0.9', '127.0.0.9'],
  ['loopback when offline', offline, '0.0.0.0', '127.0.0.1'],
  ['nothing until its address appears', offline, '10.0.0.5', undefined],
])('shows %s', (_, interfaces, listenHost, host) => {
  expect(chooseAddress(interfaces, listenHost)?.host).toBe(host);
});
