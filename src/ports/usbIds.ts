import type { SerialDevice } from './serial';

type UsbId = Pick<SerialDevice, 'vendorId' | 'productId'>;

/**
 * A product of null stands for all of that vendor's. Android's device_filter.xml opens the app for
 * the same ones.
 */
export const USB_IDS = [
  ['CH340', 0x1a86, 0x7523],
  ['CH340K', 0x1a86, 0x7522],
  ['CH341', 0x1a86, 0x5523],
  ['CH343', 0x1a86, 0x55d3],
  ['CP210x', 0x10c4, 0xea60],
  ['FTDI', 0x0403, 0x6001],
  ['FTDI', 0x0403, 0x6014],
  ['FTDI', 0x0403, 0x6015],
  ['Arduino', 0x2341, null],
  ['Arduino', 0x2a03, null],
  ['Maestro 6', 0x1ffb, 0x0089],
  ['Maestro 12', 0x1ffb, 0x008a],
  ['Maestro 18', 0x1ffb, 0x008b],
  ['Maestro 24', 0x1ffb, 0x008c],
] as const;

export type UsbName = (typeof USB_IDS)[number][0];

/** The Unos, Megas and the Due whose USB chip resets them when DTR rises. */
const RESET_BY_DTR = [0x0001, 0x0010, 0x003d, 0x003f, 0x0042, 0x0043, 0x0044, 0x0242, 0x0243];

export const usbNameOf = ({ vendorId, productId }: UsbId): UsbName | undefined =>
  USB_IDS.find(
    ([, vendor, product]) => vendor === vendorId && (product ?? productId) === productId,
  )?.[0];

export const isCh34x = (id: UsbId): boolean => /^CH34[01]/.test(usbNameOf(id) ?? '');

export const isMaestro = (id: UsbId): boolean => usbNameOf(id)?.startsWith('Maestro') ?? false;

/** An Arduino with USB in its own processor, such as the Leonardo, sends nothing without it. */
export const needsDtr = (id: UsbId): boolean =>
  usbNameOf(id) === 'Arduino' && !RESET_BY_DTR.includes(id.productId ?? 0);
