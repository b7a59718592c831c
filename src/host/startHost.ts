import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import { CUT_OFF, SOCKET_PATH } from '../client/protocol';
import { MAX_PIECE_BYTES } from '../ports/files';
import { MAX_UNSENT_BYTES } from '../ports/sharing';
import type { Pipe } from '../support/rpc';
import { isOwnRequest } from './isOwnRequest';
import { serveHttp, type Served } from './serveHttp';

export interface Host {
  url: string;
  close(): void;
}

export interface Page extends Pipe {
  /** Tells it that the robot cannot be reached. It then connects again. */
  cutOff(reason: string): void;
}

const LOOPBACK = '127.0.0.1';
const PROTOCOL_ERROR = 1002;
/** As much as a closing frame holds. */
const MAX_REASON_BYTES = 123;

const pageOn = (socket: WebSocket): Page => ({
  send: (message) =>
    socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(message),
  onMessage: (listener) => socket.on('message', listener),
  onClosed: (listener) =>
    socket.readyState === socket.CLOSED ? listener() : socket.on('close', () => listener()),
  close: () => socket.close(PROTOCOL_ERROR),
  cutOff: (reason) => socket.close(CUT_OFF, Buffer.from(reason).subarray(0, MAX_REASON_BYTES)),
});

/** Serves the page on loopback, and hands the socket of every copy of it to `onPage`. */
export async function startHost(
  httpPort: number,
  served: Served,
  onPage: (page: Page) => void,
): Promise<Host> {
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
  // An error is followed by `close`.
  sockets.on('connection', (socket) => onPage(pageOn(socket.on('error', () => {}))));

  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}/`,
    close() {
      sockets.close();
      for (const socket of sockets.clients) socket.removeAllListeners('message').terminate();
      server.close().closeAllConnections();
    },
  };
}
