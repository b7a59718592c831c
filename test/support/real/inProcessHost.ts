import { WebSocket } from 'ws';
import { startHost } from '../../../src/platforms/node/host/startHost';
import { createNodeNetworkInfo } from '../../../src/platforms/node/networkInfo';
import { createRecordings } from '../../../src/platforms/node/recordings';
import { createNodeSerial } from '../../../src/platforms/node/serial/createNodeSerial';
import { createNodeStorage } from '../../../src/platforms/node/storage';
import { createNodeUdp } from '../../../src/platforms/node/udp';
import { SOCKET_PATH } from '../../../src/platforms/shared/hostProtocol';
import { linkToHost } from '../../../src/platforms/web/hostLink';
import { proxyPorts } from '../../../src/platforms/web/proxyPorts';
import { onCleanUp } from '../cleanUp';
import { temporaryFolder } from './temporaryFolder';
import { APP_HOST } from './udpPeer';

/** The real host, and pages with no browser around them. */
export async function startInProcessHost(serialPath: string | null = null) {
  const dataFolder = temporaryFolder();
  const recordings = createRecordings(dataFolder);
  const host = await startHost(0, temporaryFolder(), {
    launch: { overrides: {}, virtualBoardPluggedIn: false },
    networkInfo: createNodeNetworkInfo(),
    recordings,
    serial: createNodeSerial(serialPath),
    storage: createNodeStorage(dataFolder),
    udp: createNodeUdp(APP_HOST),
  });
  onCleanUp(host.close);
  const { origin } = new URL(host.url);

  function openPage() {
    const socket = new WebSocket(origin + SOCKET_PATH, { origin });
    // Ending a socket that has yet to open counts as an error.
    onCleanUp(() => socket.on('error', () => {}).terminate());
    const link = linkToHost(socket as never);
    return { ...proxyPorts(link), link, socket };
  }

  return { ...host, origin, recordings, openPage };
}
