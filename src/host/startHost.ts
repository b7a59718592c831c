import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import { SOCKET_PATH } from '../client/protocol';
import type { Engine } from '../engine/createEngine';
import { MAX_PIECE_BYTES } from '../ports/files';
import { isOwnRequest } from './isOwnRequest';
import { serveClient } from './serveClient';
import { serveHttp, type Served } from './serveHttp';

export interface Host {
  url: string;
  close(): void;
}

const LOOPBACK = '127.0.0.1';

/** Serves the page on loopback, and the engine's api to every copy of it. */
export async function startHost(httpPort: number, engine: Engine, served: Served): Promise<Host> {
  const server = createServer(serveHttp(served));
  await once(server.listen(httpPort, LOOPBACK), 'listening');

  const sockets = new WebSocketServer({
    server,
    path: SOCKET_PATH,
    maxPayload: 2 * MAX_PIECE_BYTES,
    // One message a turn, so that a burst of them holds up no move.
    allowSynchronousEvents: false,
    verifyClient: ({ req }: { req: IncomingMessage }) => isOwnRequest(req),
  });
  sockets.on('connection', (socket) => serveClient(socket, engine));

  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}/`,
    close() {
      sockets.close();
      for (const socket of sockets.clients) socket.removeAllListeners('message').terminate();
      server.close().closeAllConnections();
    },
  };
}
