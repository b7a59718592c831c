import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import { CLOSE_CODES, SOCKET_PATH } from '../../shared/hostProtocol';
import { isOwnRequest } from './isOwnRequest';
import { serveHttp } from './serveHttp';
import { GOING_AWAY, startSession, type EndSession, type HostParts } from './session';

export interface Host {
  url: string;
  /** Resolves once the machine is stopped and every save under way is on disk. */
  close(): Promise<void>;
}

const LOOPBACK = '127.0.0.1';

/** Serves the app to one page at a time, on loopback. The newest page takes over. */
export async function startHost(
  httpPort: number,
  pageFolder: string,
  parts: HostParts,
): Promise<Host> {
  const server = createServer(serveHttp(pageFolder, parts.recordings));
  await once(server.listen(httpPort, LOOPBACK), 'listening');

  const sockets = new WebSocketServer({
    server,
    path: SOCKET_PATH,
    verifyClient: ({ req }: { req: IncomingMessage }) => isOwnRequest(req),
  });
  let current: Promise<EndSession | null> = Promise.resolve(null);

  sockets.on('connection', (socket) => {
    // An error is followed by `close`, which ends the session.
    socket.on('error', () => {});
    // The new page is not heard until the old one has let go of everything.
    socket.pause();
    current = current.then(async (endPrevious) => {
      await endPrevious?.(CLOSE_CODES.takenOver);
      const end = startSession(socket, parts);
      socket.resume();
      return end;
    });
  });

  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}/`,
    async close() {
      sockets.close();
      server.close();
      server.closeAllConnections();
      await (
        await current
      )?.(GOING_AWAY);
    },
  };
}
