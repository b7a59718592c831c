import { setTimeout as sleep } from 'node:timers/promises';
import { waitFor } from '../../../../test/support/waitFor';
import { openLink } from './openLink';
import { openPort } from './openPort';

jest.mock('./openPort');

/** A pseudo-terminal always says that it is empty, so this stands in for the system's buffer. */
async function openStalledLink() {
  const device = { held: [], arrived: [], isStalled: true };
  const port = {
    isOpen: true,
    read: () => new Promise(() => {}),
    write: async (bytes) => void device.held.push(String(bytes)),
    flush: async () => void (device.held = []),
    close: async () => void (device.held = []),
    async drain() {
      while (device.isStalled && device.held.length > 0) await sleep(5);
      device.arrived.push(...device.held.splice(0));
    },
  };
  jest.mocked(openPort).mockResolvedValue(port as never);
  const settings = { baud: 115200, dataBits: 8, parity: 'none', stopBits: 1 } as const;
  return { device, link: await openLink('tty', settings, { onData() {}, onLost() {} }) };
}

test('a stalled device is given a few moves, and then the write fails', async () => {
  const { link } = await openStalledLink();
  let count = 0;
  async function stream() {
    for (; count < 200; count++) await link.write(Buffer.from('move')).then(() => sleep(20));
  }
  await expect(stream()).rejects.toThrow('took no data');
  expect(count).toBeLessThan(12);
});

test('what it has not taken is dropped for a Stop, which leaves before the port closes', async () => {
  const { device, link } = await openStalledLink();
  await link.write(Buffer.from('move'));
  expect(link.dropStalled()).toBe(false);
  await waitFor(() => expect(link.dropStalled()).toBe(true));
  await link.write(Buffer.from('stop'));
  device.isStalled = false;
  await link.close();
  expect(device.arrived).toEqual(['stop']);
});
