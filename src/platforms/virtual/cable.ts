import type { Clock } from '../../ports/clock';
import type { LineSettings, SerialLink, SerialListener } from '../../ports/serial';
import { mishear } from './noise';
import { createWire } from './wire';

const LINE_ENDS = [0x0d, 0x0a];
// Shorter than any reply line, so that a reader which expects whole lines fails here too.
const FRAGMENT_BYTES = 3;

export interface Cable {
  /** Throws when it is already open. */
  open(settings: LineSettings, listener: SerialListener): SerialLink;
  /** Lost when nobody has the port open. */
  reply(text: string): void;
  pull(): void;
}

interface BoardEnd {
  /** The rate that the board listens and answers at. */
  baudFor(sentBaud: number): number;
  receive(bytes: Uint8Array): void;
  /** Asked once for each write. */
  takeWriteFault(): boolean;
}

export function createCable(clock: Clock, board: BoardEnd): Cable {
  let session: { settings: LineSettings; listener: SerialListener } | null = null;
  let baud = { host: 0, board: 0 };
  const toBoard = createWire(clock, (bytes) =>
    board.receive(mishear(bytes, baud.host, baud.board)),
  );
  const toHost = createWire(clock, (bytes) =>
    session?.listener.onData(mishear(bytes, baud.board, baud.host)),
  );

  /** In pieces that end where firmware may act, so that each line runs at its own time. */
  function transmit(bytes: Uint8Array, settings: LineSettings): void {
    baud = { host: settings.baud, board: board.baudFor(settings.baud) };
    let start = 0;
    bytes.forEach((byte, index) => {
      if (!LINE_ENDS.includes(byte) && index < bytes.length - 1) return;
      toBoard.send(Uint8Array.from(bytes.subarray(start, index + 1)), settings);
      start = index + 1;
    });
  }

  function endSession(): void {
    session = null;
    toHost.cut();
  }

  function open(settings: LineSettings, listener: SerialListener): SerialLink {
    if (session) throw new Error('The virtual board is already open. Disconnect it first.');
    const own = (session = { settings, listener });
    let isWriting = false;
    function requireOpen(): void {
      if (session !== own) throw new Error('The virtual board is not open');
    }

    return {
      async write(bytes) {
        requireOpen();
        if (isWriting) throw new Error('A write began before the last one had ended');
        const fails = board.takeWriteFault();
        // A failed write is the worst kind: it leaves half a line in the board.
        transmit(fails ? bytes.subarray(0, bytes.length >> 1) : bytes, own.settings);
        isWriting = true;
        await Promise.resolve();
        isWriting = false;
        if (fails) throw new Error('The virtual board was set to fail this write');
      },
      async configure(changed) {
        requireOpen();
        own.settings = changed;
      },
      setSignals: async () => requireOpen(),
      async close() {
        if (session === own) endSession();
      },
    };
  }

  return {
    open,
    reply(text) {
      if (!session) return;
      const bytes = Uint8Array.from(text.split(''), (character) => character.charCodeAt(0));
      for (let start = 0; start < bytes.length; start += FRAGMENT_BYTES) {
        toHost.send(bytes.slice(start, start + FRAGMENT_BYTES), session.settings);
      }
    },
    pull() {
      const listener = session?.listener;
      endSession();
      toBoard.cut();
      listener?.onLost('detached', 'The virtual board was unplugged');
    },
  };
}
