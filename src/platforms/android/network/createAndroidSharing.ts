import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Sharing, SocketListener } from '../../../ports/sharing';
import type { SocketEvent, Spec } from '../specs/NativeSharing';

export const createAndroidSharing = (native: Spec): Sharing => ({
  pairings: {
    read: () => native.readPairings(),
    write: (text) => native.writePairings(text),
    // No other process can reach it.
    onChange: () => () => {},
  },

  async listen(port, accept) {
    const listeners = new Map<number, SocketListener>();

    function hear({ socket, kind, text }: SocketEvent): void {
      if (kind === 'opened') {
        const send = (bytes: Uint8Array): void => void native.send(socket, toBase64(bytes));
        listeners.set(socket, accept({ host: text, send, close: () => void native.close(socket) }));
      } else if (kind === 'bytes') {
        native.readOn(socket);
        listeners.get(socket)?.onBytes(fromBase64(text));
      } else {
        listeners.get(socket)?.onClosed();
        listeners.delete(socket);
      }
    }

    const subscription = native.onSocketEvent(hear);
    const fingerprint = await native.listen(port).catch((error: unknown) => {
      subscription.remove();
      throw error;
    });
    return {
      fingerprint: fromBase64(fingerprint),
      close() {
        subscription.remove();
        listeners.forEach(({ onClosed }) => onClosed());
        return native.stopListening();
      },
    };
  },
});
