import { mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { temporaryFolder } from '../../../../test/support/real/temporaryFolder';
import { listFromKernel } from './listFromKernel';

test("finds the USB ports in a copy of the kernel's tree of devices", async () => {
  const [devices, ttys] = [temporaryFolder(), temporaryFolder()];
  const hub = 'pci0000:00/0000:00:14.0/usb1/1-4';
  for (const place of [
    `${hub}/1-4.2/1-4.2:1.0/ttyUSB0/tty/ttyUSB0`,
    `${hub}/1-4.3/1-4.3:1.2/tty/ttyACM1`,
    'platform/serial8250/serial8250:0/serial8250:0.1/tty/ttyS1',
    'virtual/tty/tty1',
  ]) {
    mkdirSync(join(devices, place), { recursive: true });
    symlinkSync(join(devices, place), join(ttys, basename(place)));
  }
  for (const [file, text] of Object.entries({
    idVendor: '05e3',
    '1-4.2/idVendor': '1a86',
    '1-4.2/idProduct': '7523',
    '1-4.3/idVendor': '1ffb',
    '1-4.3/idProduct': '008a',
    '1-4.3/manufacturer': 'Pololu',
  })) {
    writeFileSync(join(devices, hub, file), `${text}\n`);
  }

  expect(await listFromKernel(ttys)).toEqual([
    {
      path: '/dev/ttyACM1',
      vendorId: '1ffb',
      productId: '008a',
      manufacturer: 'Pololu',
      pnpId: '-if02',
    },
    { path: '/dev/ttyUSB0', vendorId: '1a86', productId: '7523', pnpId: '-if00' },
  ]);
});
