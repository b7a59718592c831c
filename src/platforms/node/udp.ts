import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { faultOf, type Udp } from '../../ports/udp';
import { messageOf } from '../../support/result';
import { broadcastAddresses } from './broadcast';
import { watchBacklog } from './watchBacklog';

export const ALL_ADDRESSES = '0.0.0.0';

export function createNodeUdp(listenHost = ALL_ADDRESSES, { reuseAddr = false } = {}): Udp {
  return {
    async bind(port, listener) {
      const socket = createSocket({ type: 'udp4', reuseAddr });
      try {
        await once(socket.bind(port, listenHost), 'listening');
      } catch (error) {
        socket.close();
        return { fault: faultOf(messageOf(error)) };
      }

      let closed: Promise<void> | null = null;
      const close = (): Promise<void> =>
        // `send` takes a tick to reach the system, and a last answer should still leave.
        (closed ??= new Promise((resolve) => setImmediate(() => socket.close(resolve))));

      const backlog = watchBacklog();
      socket.on('close', backlog.end).on('message', (bytes, { address: host, port }) => {
        if (!closed) listener.onDatagram({ host, port, bytes, isStale: backlog.isStale() });
      });
      socket.on('error', (error) => {
        if (closed) return;
        void close();
        listener.onLost(faultOf(error.message));
      });

      const reportSend = (error: Error | null): void => {
        if (error) listener.onSendFailed(error.message);
      };

      return {
        socket: {
          boundHost: listenHost,
          send(peer, bytes) {
            if (closed) return;
            try {
              socket.send(bytes, peer.port, peer.host, reportSend);
            } catch (error) {
              // A datagram can name source port 0, and dgram throws on an answer to it.
              reportSend(error as Error);
            }
          },
          close,
        },
      };
    },
  };
}

export const createNodeBeacon = (listenHost: string): Udp => ({
  bind(port, listener) {
    // Except on Windows, a socket on one address hears no broadcast.
    const [host = listenHost] = process.platform === 'win32' ? [] : broadcastAddresses(listenHost);
    return createNodeUdp(host, { reuseAddr: true }).bind(port, listener);
  },
});
