import { autoDetect } from '@serialport/bindings-cpp';
import { existsSync } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import { isCh34x, isMaestro } from '../../../ports/usbIds';
import { listFromKernel, type ListedPort } from './listFromKernel';

export interface FoundPort {
  path: string;
  /** Differs after a replug, where the system lets that be seen. */
  identity: string;
  manufacturer: string | null;
  vendorId: number | null;
  productId: number | null;
  /** It is the second of a device's two ports. */
  isSecond: boolean;
}

const IS_WINDOWS = process.platform === 'win32';
const USB_NODE = /^(tty(USB|ACM|WCH|XRUSB)|tty\.)/;
/** USB interface 2, as Linux and Windows name it, or the data interface after it on macOS. */
const SECOND_PORT = /-if02|MI_02|usbmodem\w*3$/;
/** udev describes a device a moment after its node appears. */
const SETTLE_MS = 3000;

async function identityOf(path: string): Promise<string | null> {
  if (IS_WINDOWS) return path;
  const stats = await stat(path).catch(() => null);
  return stats && `${stats.rdev}:${stats.ino}:${stats.ctimeMs}`;
}

/** A computer has other serial devices, which opening would disturb or reset. */
export const connectsByItself = (port: FoundPort): boolean =>
  isCh34x(port) || (isMaestro(port) && !port.isSecond);

const hexNumber = (text: string | undefined): number | null => (text ? parseInt(text, 16) : null);

export async function listSystemPorts(): Promise<FoundPort[]> {
  const listed: ListedPort[] = await autoDetect()
    .list()
    .catch(async (error: unknown) => {
      if (process.platform !== 'linux') throw error;
      // Containers and small systems have no udev. A container also hears of devices that it lacks.
      return (await listFromKernel()).filter(({ path }) => existsSync(path));
    });
  return Promise.all(
    listed.map(async ({ path, manufacturer, vendorId, productId, pnpId }) => ({
      path,
      identity: (await identityOf(path)) ?? '',
      manufacturer: manufacturer ?? null,
      vendorId: hexNumber(vendorId),
      productId: hexNumber(productId),
      isSecond: SECOND_PORT.test(pnpId ?? path),
    })),
  );
}

/** Listing starts a process on Linux, which stalls the motion path, so it waits for /dev to change. */
function createCachedLister(): () => Promise<FoundPort[]> {
  let nodes = '';
  let changedAtMs = -Infinity;
  let ports: FoundPort[] = [];

  return async () => {
    if (IS_WINDOWS) return listSystemPorts().catch(() => []);
    const names = (await readdir('/dev')).filter((name) => USB_NODE.test(name));
    const nodesNow = (await Promise.all(names.map((name) => identityOf(`/dev/${name}`)))).join();
    const isSettling =
      performance.now() - changedAtMs < SETTLE_MS &&
      ports.filter(({ vendorId }) => vendorId !== null).length < names.length;
    if (nodesNow !== nodes) changedAtMs = performance.now();
    if (nodesNow !== nodes || isSettling) ports = await listSystemPorts().catch(() => []);
    nodes = nodesNow;
    return ports;
  };
}

/** Finds the port at `namedPath` alone, or else every USB serial port. */
export function createPortFinder(namedPath?: string): () => Promise<FoundPort[]> {
  const list = createCachedLister();
  if (namedPath === undefined) {
    // A Maestro's second port only leads to its TTL pins.
    return async () =>
      (await list()).filter(
        (port) => port.vendorId !== null && !(isMaestro(port) && port.isSecond),
      );
  }

  return async () => {
    const identity = await identityOf(namedPath);
    if (identity === null) return [];
    const target = await realpath(namedPath).catch(() => namedPath);
    // No pseudo-terminal is ever listed, but Windows has only its list to go by.
    const listed = (await list()).find(({ path }) => path.toUpperCase() === target.toUpperCase());
    if (IS_WINDOWS && !listed) return [];
    const unlisted = { manufacturer: null, vendorId: null, productId: null, isSecond: false };
    return [{ ...(listed ?? unlisted), path: namedPath, identity }];
  };
}
