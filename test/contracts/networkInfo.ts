import { isIPv4 } from 'node:net';
import type { NetworkInfo } from '../../src/ports/networkInfo';
import { waitFor } from '../support/waitFor';

export interface NetworkInfoRig {
  networkInfo: NetworkInfo;
  /** The address that it has at the start. */
  host: string;
  /** Gives the machine this address in its place. */
  moveTo(host: string): unknown;
}

export function describeNetworkInfoContract(
  name: string,
  setUp: () => NetworkInfoRig | Promise<NetworkInfoRig>,
) {
  describe(`NetworkInfo contract: ${name}`, () => {
    it('gives IPv4 addresses with their prefix lengths', async () => {
      const { networkInfo, host } = await setUp();
      const address = await networkInfo.getAddress();
      expect(address.host).toBe(host);
      for (const one of [address, ...address.others]) {
        expect(isIPv4(one.host)).toBe(true);
        expect(one.prefixLength).toBeGreaterThanOrEqual(0);
        expect(one.prefixLength).toBeLessThanOrEqual(32);
      }
    });

    it('announces a new address to those still listening', async () => {
      const { networkInfo, moveTo } = await setUp();
      const [listening, cancelled] = [jest.fn(), jest.fn()];
      const cancel = networkInfo.onChange(listening);
      networkInfo.onChange(cancelled)();
      await moveTo('192.168.7.9');
      await waitFor(() => expect(listening).toHaveBeenCalled());
      expect(await networkInfo.getAddress()).toMatchObject({ host: '192.168.7.9' });
      expect(cancelled).not.toHaveBeenCalled();
      cancel();
    });
  });
}
