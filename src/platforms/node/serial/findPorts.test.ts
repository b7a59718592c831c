import { autoDetect } from '@serialport/bindings-cpp';
import files from 'node:fs/promises';
import { createNodeSerial } from './createNodeSerial';

// No USB device can be attached in a test, so /dev and udev's answer are scripted.
it('offers USB ports, prefers a CH34x, and asks udev only when /dev changes', async () => {
  const readdir = jest.spyOn(files, 'readdir').mockResolvedValue(['ttyS0'] as never);
  jest.spyOn(files, 'stat').mockResolvedValue({ rdev: 1, ino: 1, ctimeMs: 1 } as never);
  const list = jest
    .spyOn(autoDetect(), 'list')
    .mockResolvedValue([
      { path: '/dev/ttyS0' },
      { path: '/dev/ttyUSB0', vendorId: '1a86', productId: '7523' },
      { path: '/dev/ttyACM0', vendorId: '2341', productId: '0043', manufacturer: 'Arduino' },
    ] as never);
  const serial = createNodeSerial();
  expect(await serial.list()).toEqual([]);

  readdir.mockResolvedValue(['ttyS0', 'ttyUSB0', 'ttyACM0'] as never);
  const devices = await serial.list();
  expect(devices).toMatchObject([
    { name: 'CH340 (/dev/ttyUSB0)', vendorId: 0x1a86, isPreferred: true },
    { name: 'Arduino (/dev/ttyACM0)', productId: 0x43, isPreferred: false },
  ]);
  expect(await serial.list()).toEqual(devices);
  expect(list).toHaveBeenCalledTimes(1);
});

it.each([
  ['Linux', 'ttyACM1', 'ttyACM0', 'usb-Pololu_Maestro_00123453-if0'],
  ['macOS', 'tty.usbmodem001234531', 'tty.usbmodem001234533', undefined],
])("on %s, offers only a Maestro's Command Port", async (_, command, ttl, pnpId) => {
  const maestro = { vendorId: '1ffb', productId: '008a' };
  jest.spyOn(files, 'readdir').mockResolvedValue([ttl, command] as never);
  jest.spyOn(files, 'stat').mockResolvedValue({ rdev: 1, ino: 1, ctimeMs: 1 } as never);
  jest.spyOn(autoDetect(), 'list').mockResolvedValue([
    { ...maestro, path: `/dev/${ttl}`, pnpId: pnpId && `${pnpId}2` },
    { ...maestro, path: `/dev/${command}`, pnpId: pnpId && `${pnpId}0` },
  ] as never);
  expect(await createNodeSerial().list()).toMatchObject([
    { name: `Maestro 12 (/dev/${command})`, isPreferred: true },
  ]);
});

it('recovers from a failed look', async () => {
  jest.spyOn(files, 'readdir').mockRejectedValueOnce(new Error('EMFILE')).mockResolvedValue([]);
  const serial = createNodeSerial();
  await expect(serial.list()).rejects.toThrow('EMFILE');
  expect(await serial.list()).toEqual([]);
});

afterEach(() => jest.restoreAllMocks());
