import type { Ports } from '../../ports';
import { withVirtualBoard } from '../virtual';
import { createNodeClock } from './clock';
import { createNodeNetworkInfo } from './networkInfo';
import { createRecordings } from './recordings';
import { createNodeSerial } from './serial/createNodeSerial';
import { createReadOnlyStorage } from './storage';
import { createNodeUdp } from './udp';

export interface NodeOptions {
  /** Null for the virtual board. Left out, any USB serial port is offered. */
  serialPath?: string | null;
  listenHost: string;
  dataFolder: string;
}

const needsScreen = (): Promise<never> => Promise.reject(new Error('This needs a screen'));

/** The ports of a process that has no screens. */
export function createNodePorts({ serialPath, listenHost, dataFolder }: NodeOptions): Ports {
  const clock = createNodeClock();
  return {
    ...withVirtualBoard(createNodeSerial(serialPath), clock, { pluggedIn: serialPath === null }),
    // The engine is this process: nothing has to keep it alive, and nothing outlives it.
    background: { report() {}, onAction: () => () => {} },
    clipboard: { copy: needsScreen },
    clock,
    files: {
      ...createRecordings(dataFolder),
      pick: needsScreen,
      share: needsScreen,
      shareRecording: needsScreen,
    },
    keepAwake: { setScreenOn() {} },
    networkInfo: createNodeNetworkInfo(listenHost),
    storage: createReadOnlyStorage(dataFolder),
    udp: createNodeUdp(listenHost),
  };
}
