import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { onCleanUp } from '../cleanUp';
import { waitFor } from '../waitFor';

export const APP_HOST = '127.0.0.1';
/** Another loopback address, so that a peer can listen on the same port number as the app. */
export const PEER_HOST = '127.0.0.2';

export async function freeUdpPort() {
  const socket = createSocket('udp4');
  await once(socket.bind(0, APP_HOST), 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

/** The computer at the other end of the network. It sends to `appPort`, from `port` or any. */
export async function createUdpPeer(appPort: number, { host = PEER_HOST, port = 0 } = {}) {
  const socket = createSocket('udp4');
  const received: string[] = [];
  socket.on('message', (bytes) => received.push(bytes.toString()));
  await once(socket.bind(port, host), 'listening');
  let closed: Promise<unknown> | undefined;
  const close = () => (closed ??= once(socket.close(), 'close'));
  onCleanUp(close);

  const send = (data: string | Uint8Array) =>
    new Promise<void>((resolve, reject) =>
      socket.send(data, appPort, APP_HOST, (error) => (error ? reject(error) : resolve())),
    );

  const waitForDatagram = (index: number) =>
    waitFor(() => {
      if (index >= received.length) throw new Error('No datagram arrived');
      return received[index];
    });

  return {
    host,
    port: socket.address().port,
    socket,
    received,
    send,
    /** Sends, and resolves with the next datagram to arrive. */
    async ask(data: string | Uint8Array) {
      const index = received.length;
      await send(data);
      return waitForDatagram(index);
    },
    close,
  };
}
