import type { SerialDevice } from '../../ports/serial';

export const WCH_VENDOR_ID = 0x1a86;

/** By product id. Android's device_filter.xml opens the app for the same ones. */
export const CH34X_CHIPS = new Map([
  [0x7523, 'CH340'],
  [0x7522, 'CH340K'],
  [0x5523, 'CH341'],
]);

type UsbId = Pick<SerialDevice, 'vendorId' | 'productId'>;

export const ch34xNameOf = ({ vendorId, productId }: UsbId): string | null =>
  (vendorId === WCH_VENDOR_ID && CH34X_CHIPS.get(productId ?? 0)) || null;
