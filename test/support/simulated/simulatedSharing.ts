import type { Clock } from '../../../src/ports/clock';
import type { SecureSocket, Sharing, SocketListener } from '../../../src/ports/sharing';

type Accept = (socket: SecureSocket) => SocketListener;

const LINK_MS = 1;

/** Like TCP, a link here delivers everything in the end, however long it was down. */
export function createSimulatedSharing(clock: Clock) {
  let accept: Accept;

  const listener = {
    port: null as number | null,
    isBusy: false,
    pairingsText: null as string | null,
    connect(adopt: Accept, host = '192.168.1.20') {
      const held: (() => void)[] = [];
      let isDown = false;
      const carry = (arrive: () => void) =>
        void (isDown ? held.push(arrive) : clock.at(clock.nowMs() + LINK_MS, arrive));
      const socketTo = (far: () => SocketListener): SecureSocket => ({
        host,
        send(bytes) {
          for (const piece of [bytes.subarray(0, 3), bytes.subarray(3)])
            carry(() => far().onBytes(piece));
        },
        close: () => carry(() => far().onClosed()),
      });
      const hostEnd = accept(socketTo(() => computerEnd));
      const computerEnd = adopt(socketTo(() => hostEnd));
      return {
        goDown: () => void (isDown = true),
        comeBack() {
          isDown = false;
          held.splice(0).forEach(carry);
        },
      };
    },
  };

  const sharing: Sharing = {
    pairings: {
      read: async () => listener.pairingsText,
      write: async (text) => void (listener.pairingsText = text),
      onChange: () => () => {},
    },
    async listen(port, given) {
      if (listener.isBusy) throw new Error('listen EADDRINUSE');
      [listener.port, accept] = [port, given];
      return {
        fingerprint: new Uint8Array(32).fill(7),
        close: async () => void (listener.port = null),
      };
    },
  };
  return { sharing, listener };
}
