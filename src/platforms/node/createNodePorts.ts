import type { Ports } from '../../ports';
import type { Storage } from '../../ports/storage';
import { withVirtualBoard } from '../virtual';
import { createNodeClock } from './clock';
import { createNodeNetworkInfo } from './networkInfo';
import { createRecordings } from './recordings';
import { createNodeSerial } from './serial/createNodeSerial';
import { createNodeSharing } from './sharing';
import { createNodeBeacon, createNodeUdp } from './udp';
import { createNodeSound } from './sound/createNodeSound';

export interface NodeOptions {
  /** Null for the virtual board. Left out, any USB serial port is offered. */
  serialPath?: string | null;
  listenHost: string;
  dataFolder: string;
}

export function createNodePorts(
  { serialPath, listenHost, dataFolder }: NodeOptions,
  storage: Storage,
  soundScript: URL,
): Ports {
  const clock = createNodeClock();
  return {
    ...withVirtualBoard(createNodeSerial(serialPath), clock, { pluggedIn: serialPath === null }),
    // Nothing has to keep this process alive, and it has no notification.
    background: { report() {}, onAction: () => () => {} },
    beacon: createNodeBeacon(listenHost),
    clock,
    networkInfo: createNodeNetworkInfo(listenHost),
    recordings: createRecordings(dataFolder),
    sharing: createNodeSharing(dataFolder, listenHost),
    sound: createNodeSound(soundScript, clock),
    storage,
    udp: createNodeUdp(listenHost),
  };
}
