import type { SerialDevice } from '../../../ports/serial';
import { isCh34x, usbNameOf } from '../../../ports/usbIds';
import type { UsbDevice } from '../specs/NativeUsbSerial';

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
  const usbName = usbNameOf(device);
  const ch34x = isCh34x(device) ? usbName : undefined;
  return {
    id,
    // A CH34x calls itself "USB Serial", or nothing at all.
    name: ch34x ?? (productName?.trim() || (OTHER_CHIPS.get(driverClass) ?? 'Serial device')),
    vendorId,
    productId,
    driver: ch34x && hasVendorDriver ? VENDOR_DRIVER : LIBRARY_DRIVER,
    isVirtual: false,
    isPreferred: usbName !== undefined,
    hasPermission,
  };
}
