import type { Clock } from '../../../ports/clock';
import type { Serial, SerialDevice } from '../../../ports/serial';
import { createListeners } from '../../../support/listeners';
import { isInFront, onReturnToFront } from '../appFront';
import NativeUsbSerial from '../specs/NativeUsbSerial';
import { describeDevice } from './describeDevice';
import { openLink } from './openLink';

/** After an attach, Android needs a moment to show its own dialog or to grant permission. */
export const ATTACH_SETTLE_MS = 1000;

export function createAndroidSerial(clock: Clock): Serial {
  const changes = createListeners();
  /** By device id. Called when the dialog closes, or the device goes. */
  const openDialogs = new Map<string, { closed: Promise<void>; close(): void }>();

  NativeUsbSerial.onUsbEvent(({ kind, deviceId }) => {
    if (kind === 'attached') return void clock.at(clock.nowMs() + ATTACH_SETTLE_MS, changes.notify);
    for (const [id, dialog] of openDialogs) {
      if (deviceId === id || (deviceId === null && kind === 'answered')) dialog.close();
    }
    changes.notify();
  });
  // Android's own dialog grants permission with no broadcast. Those are also held back from a cached
  // process, and some phones never send the attach.
  onReturnToFront(changes.notify);
  const watching = NativeUsbSerial.watch();

  async function list(): Promise<SerialDevice[]> {
    await watching;
    const hasVendorDriver = NativeUsbSerial.hasVendorDriver();
    const devices = await NativeUsbSerial.listDevices();
    return devices.flatMap((device) => describeDevice(device, hasVendorDriver) ?? []);
  }

  const find = async (deviceId: string): Promise<SerialDevice | undefined> =>
    (await list()).find(({ id }) => id === deviceId);

  function showDialog(deviceId: string): Promise<void> {
    const shown = openDialogs.get(deviceId);
    if (shown) return shown.closed;
    let close!: () => void;
    const closed = new Promise<void>((resolve) => {
      close = () => {
        openDialogs.delete(deviceId);
        resolve();
      };
    });
    openDialogs.set(deviceId, { closed, close });
    NativeUsbSerial.showPermissionDialog(deviceId).catch(close);
    return closed;
  }

  /** Out of front, Android's own "Open this app?" may be showing, and accepting it grants access. */
  async function requestPermission(deviceId: string): Promise<boolean> {
    let cancel!: () => void;
    const changed = new Promise<void>((resolve) => (cancel = changes.add(resolve)));
    try {
      const device = await find(deviceId);
      if (!device || device.hasPermission) return device !== undefined;
      if (isInFront()) {
        await showDialog(deviceId);
        return (await find(deviceId))?.hasPermission ?? false;
      }
      await changed;
    } finally {
      cancel();
    }
    return requestPermission(deviceId);
  }

  return {
    list,
    onDevicesChanged: changes.add,
    requestPermission,
    async open(deviceId, settings, listener) {
      const device = await find(deviceId);
      if (!device) throw new Error('The device is no longer attached. Plug it in again.');
      return openLink(device, settings, listener, clock);
    },
  };
}
