import type { SerialLink } from '../../../ports/serial';
import type { Handle, HostFunctions } from '../../shared/hostProtocol';
import type { NodeSerial } from '../serial/createNodeSerial';
import type { NodeSerialListener } from '../serial/openLink';
import { opened, type Page } from './page';
import { createPump, GAP_MS } from './pump';

const BATCH_BYTES = 16 * 1024;
/** Every message costs the page time. Replies keep the short gap; only a torrent of text waits longer. */
const TORRENT = { batchBytes: 256, gapMs: 32 };
/** Ten seconds at 921600 baud. Past it, reading pauses until the page has caught up. */
const BACKLOG_BYTES = 1024 * 1024;

function forwardToPage(page: Page, handle: Handle): NodeSerialListener {
  const backlog: Uint8Array[] = [];
  let backlogBytes = 0;
  let lastBatchBytes = 0;
  let resumeReading: (() => void) | null = null;

  function sendBatch(): Promise<void> | null {
    let count = 0;
    for (let bytes = 0; count < backlog.length && bytes < BATCH_BYTES; count++) {
      bytes += backlog[count]?.length ?? 0;
    }
    if (count === 0) return null;
    const batch = Buffer.concat(backlog.splice(0, count));
    backlogBytes -= batch.length;
    lastBatchBytes = batch.length;
    resumeReading?.();
    return page.linkData(handle, batch);
  }
  const pump = createPump(sendBatch, () =>
    lastBatchBytes < TORRENT.batchBytes ? GAP_MS : TORRENT.gapMs,
  );

  return {
    onData(bytes) {
      backlog.push(bytes);
      backlogBytes += bytes.length;
      pump();
    },
    whenReady: () =>
      backlogBytes < BACKLOG_BYTES ? null : new Promise((resolve) => (resumeReading = resolve)),
    onLost(cause, message) {
      // A device's last words go first.
      while (backlog.length > 0) sendBatch()?.catch(() => {});
      void page.linkLost.asEvent(handle, cause, message);
    },
  };
}

type SerialFunctions = Pick<
  HostFunctions,
  'listDevices' | 'requestPermission' | Extract<keyof HostFunctions, `${string}Link${string}`>
>;

export function serveSerial(serial: NodeSerial, page: Page): SerialFunctions {
  const links = new Map<Handle, SerialLink>();
  const linkAt = (handle: Handle): SerialLink => opened(links, handle, 'port');

  return {
    listDevices: () => serial.list(),
    requestPermission: (deviceId) => serial.requestPermission(deviceId),
    async openLink(handle, deviceId, settings) {
      links.set(handle, await serial.open(deviceId, settings, forwardToPage(page, handle)));
    },
    writeLink: (handle, bytes) => linkAt(handle).write(bytes),
    configureLink: (handle, settings) => linkAt(handle).configure(settings),
    setLinkSignals: (handle, signals) => linkAt(handle).setSignals(signals),
    async closeLink(handle) {
      await links.get(handle)?.close();
      links.delete(handle);
    },
  };
}
