import type { Serial, SerialDevice } from '../../../ports/serial';
import { usbNameOf } from '../../../ports/usbIds';
import { takeTurns } from '../../../support/turns';
import { watchByPolling } from '../watchByPolling';
import { connectsByItself, createPortFinder, type FoundPort } from './findPorts';
import { openLink } from './openLink';

const POLL_MS = 250;

/** One stay of a device, from plugging in to pulling out. */
interface Plug {
  id: string;
  port: FoundPort;
  openLinks: number;
  /** A device's node outlives its hang-up by a moment, and must not look like a new arrival. */
  hiddenUntilMs: number | null;
}

/** Offers the port at `namedPath` alone, whenever it exists; for null, none; else every USB port. */
export function createNodeSerial(namedPath?: string | null): Serial {
  const findPorts = namedPath === null ? async () => [] : createPortFinder(namedPath);
  let plugs: Plug[] = [];
  let plugCount = 0;
  const inTurn = takeTurns();

  function plugFor(port: FoundPort): Plug {
    const known = plugs.find((plug) => plug.port.path === port.path);
    const isSame =
      known &&
      (known.openLinks > 0 || known.port.identity === port.identity) &&
      performance.now() < (known.hiddenUntilMs ?? Infinity);
    if (isSame) return Object.assign(known, { port });
    return { id: `${port.path}#${++plugCount}`, port, openLinks: 0, hiddenUntilMs: null };
  }

  function describe({ id, port }: Plug): SerialDevice {
    const maker = usbNameOf(port) ?? port.manufacturer;
    return {
      id,
      name: maker ? `${maker} (${port.path})` : port.path,
      vendorId: port.vendorId,
      productId: port.productId,
      driver: 'System serial driver',
      isVirtual: false,
      isPreferred: namedPath !== undefined || connectsByItself(port),
      // No prompt could grant it here, so a refusal comes from `open`, with what to do about it.
      hasPermission: true,
    };
  }

  async function list(): Promise<SerialDevice[]> {
    // In turn, or a slow look could bring back a device that a quick one saw leave.
    await inTurn(async () => (plugs = (await findPorts()).map(plugFor)));
    return plugs.filter((plug) => plug.hiddenUntilMs === null).map(describe);
  }

  return {
    list,
    onDevicesChanged: watchByPolling(POLL_MS, list),
    requestPermission: async () => true,

    async open(deviceId, settings, listener) {
      const plug = plugs.find(({ id }) => id === deviceId);
      if (!plug) throw new Error('The device is no longer attached. Check the cable.');
      let isOpen = true;
      const release = (): void => {
        if (isOpen) plug.openLinks -= 1;
        isOpen = false;
      };
      const link = await openLink(plug.port.path, settings, {
        ...listener,
        onLost(cause, message) {
          release();
          if (cause === 'detached') plug.hiddenUntilMs = performance.now() + POLL_MS;
          listener.onLost(cause, message);
        },
      });
      plug.openLinks += 1;
      return { ...link, close: () => link.close().then(release) };
    },
  };
}
