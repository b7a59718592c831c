import type { Serial, SerialListener } from '../../ports/serial';
import type { Handle } from '../shared/hostProtocol';
import { createListeners } from '../../support/listeners';
import type { HostLink } from './hostLink';

export function createWebSerial({ host, expose }: HostLink): Serial {
  const deviceListeners = createListeners();
  const linkListeners = new Map<Handle, SerialListener>();
  let lastHandle = 0;

  expose({
    devicesChanged: deviceListeners.notify,
    linkData: (handle, bytes) => void linkListeners.get(handle)?.onData(bytes),
    linkLost: (handle, cause, message) => void linkListeners.get(handle)?.onLost(cause, message),
  });

  return {
    list: () => host.listDevices(),
    onDevicesChanged: deviceListeners.add,
    requestPermission: (deviceId) => host.requestPermission(deviceId),
    async open(deviceId, settings, listener) {
      const handle = ++lastHandle;
      linkListeners.set(handle, listener);
      await host.openLink(handle, deviceId, settings).catch((error: unknown) => {
        linkListeners.delete(handle);
        throw error;
      });
      return {
        write: (bytes) => host.writeLink(handle, bytes),
        configure: (next) => host.configureLink(handle, next),
        setSignals: (signals) => host.setLinkSignals(handle, signals),
        close() {
          linkListeners.delete(handle);
          return host.closeLink(handle);
        },
      };
    },
  };
}
