import type { SerialDevice } from '../../../ports/serial';
import type { UsbDevice } from '../specs/NativeUsbSerial';

export const WCH_VENDOR_ID = 0x1a86;

/** By product id. device_filter.xml opens the app for the same ones. */
export const CH34X_CHIPS = new Map([
  [0x7523, 'CH340'],
  [0x7522, 'CH340K'],
  [0x5523, 'CH341'],
]);

const OTHER_CHIPS = new Map([
  ['CdcAcmSerialDriver', 'CDC-ACM'],
  ['Cp21xxSerialDriver', 'CP210x'],
  ['FtdiSerialDriver', 'FTDI'],
  ['ProlificSerialDriver', 'PL2303'],
]);

export const VENDOR_DRIVER = 'WCH vendor driver';
const LIBRARY_DRIVER = 'usb-serial-for-android';

/** Null for what is no serial device, such as a hub or a keyboard. */
export function describeDevice(device: UsbDevice, hasVendorDriver: boolean): SerialDevice | null {
  const { id, vendorId, productId, productName, driverClass, hasPermission } = device;
  if (driverClass === null) return null;
  const ch34x = vendorId === WCH_VENDOR_ID ? CH34X_CHIPS.get(productId) : undefined;
  return {
    id,
    // A CH34x calls itself "USB Serial", or nothing at all.
    name: ch34x ?? (productName?.trim() || (OTHER_CHIPS.get(driverClass) ?? 'Serial device')),
    vendorId,
    productId,
    driver: ch34x && hasVendorDriver ? VENDOR_DRIVER : LIBRARY_DRIVER,
    isVirtual: false,
    isPreferred: ch34x !== undefined,
    hasPermission,
  };
}
