import { readdir, readFile, realpath } from 'node:fs/promises';
import { join } from 'node:path';

export interface ListedPort {
  path: string;
  manufacturer?: string;
  /** These two are hexadecimal. */
  vendorId?: string;
  productId?: string;
  pnpId?: string;
}

/** The folder of a USB interface, such as `1-4.2:1.0`, within that of its device. */
const USB_INTERFACE = /^(.*)\/\d+-[\d.]+:\d+\.(\d+)\//;

/** The USB serial ports as Linux itself tells of them, in the words of udev's list. */
export async function listFromKernel(ttyFolder = '/sys/class/tty'): Promise<ListedPort[]> {
  const ports = [];
  for (const name of await readdir(ttyFolder)) {
    const place = await realpath(join(ttyFolder, name)).catch(() => '');
    const [, device, interfaceNumber] = USB_INTERFACE.exec(place) ?? [];
    if (!device) continue;
    const [manufacturer, vendorId, productId] = await Promise.all(
      ['manufacturer', 'idVendor', 'idProduct'].map((fact) =>
        readFile(join(device, fact), 'utf8').then(
          (text) => text.trim(),
          () => undefined,
        ),
      ),
    );
    const pnpId = `-if0${interfaceNumber}`;
    ports.push({ path: `/dev/${name}`, manufacturer, vendorId, productId, pnpId });
  }
  return ports;
}
