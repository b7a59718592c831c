import { nativeEvent } from './nativeEvent';

/** One computer's connection, with no TLS around it. */
export function scriptSharing() {
  const onSocketEvent = nativeEvent();
  const tell = (kind, text) => onSocketEvent.emit({ socket: 1, kind, text });
  let pairings = null;

  const sharing = {
    port: null,
    /** As base64. */
    sent: [] as string[],
    open: () => tell('opened', '192.168.1.5'),
    deliver: (base64: string) => tell('bytes', base64),
  };
  const module = {
    onSocketEvent,
    async listen(port) {
      sharing.port = port;
      return Buffer.alloc(32, 7).toString('base64');
    },
    stopListening: async () => void (sharing.port = null),
    send: (_, base64) => sharing.sent.push(base64) > 0,
    readOn: () => true,
    close: () => true,
    readPairings: async () => pairings,
    writePairings: async (text) => void (pairings = text),
  };
  return { sharing, module };
}
