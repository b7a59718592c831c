import type { Clock } from '../../ports/clock';
import type { SecureSocket, SocketListener } from '../../ports/sharing';
import { watchForSuspension, type SuspensionWatch } from '../../ports/suspension';
import { createListeners } from '../../support/listeners';
import type { Pipe } from '../../support/rpc';
import { LEAST_SILENCE_MS } from '../timing/silence';

const HEADER_BYTES = 4;
const MAX_GREETING_BYTES = 2048;
const GREETING_MS = 5000;
const BEAT_MS = 125;
const BEAT = new Uint8Array();

export interface SecurePipe extends Pipe {
  /** For the socket to call. */
  listener: SocketListener;
  /** Ends the greeting. From now on it closes if the other end falls silent. */
  establish(maxMessageBytes: number): void;
}

/**
 * Either end of a link between a host and a computer: each message follows its length. TCP would
 * deliver what was sent during an outage, however late, so a silent link is closed and not waited for.
 */
export function openSecurePipe(clock: Clock, socket: SecureSocket): SecurePipe {
  const closing = createListeners();
  const header = new Uint8Array(HEADER_BYTES);
  let part = header;
  let filledBytes = 0;
  let maxBytes = MAX_GREETING_BYTES;
  let onMessage: (message: Uint8Array) => void = () => {};
  let isClosed = false;
  // Beats are counted, and not time, lest a short stall here be blamed on the other end.
  let unansweredBeats = 0;
  let suspension: SuspensionWatch | undefined;
  let cancelTimer = clock.at(clock.nowMs() + GREETING_MS, close);

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    cancelTimer();
    suspension?.end();
    socket.close();
    closing.notify();
  }

  function send(message: Uint8Array): void {
    if (isClosed) return;
    const framed = new Uint8Array(HEADER_BYTES + message.length);
    new DataView(framed.buffer).setUint32(0, message.length);
    framed.set(message, HEADER_BYTES);
    socket.send(framed);
  }

  function beat(): void {
    if (unansweredBeats++ >= LEAST_SILENCE_MS / BEAT_MS) return close();
    cancelTimer = clock.at(clock.nowMs() + BEAT_MS, beat);
    send(BEAT);
  }

  function takeFilledPart(): void {
    const filled = part;
    filledBytes = 0;
    part = header;
    if (filled !== header) return onMessage(filled);
    const length = new DataView(header.buffer).getUint32(0);
    if (length > maxBytes) close();
    else if (length > 0) part = new Uint8Array(length);
  }

  function onBytes(bytes: Uint8Array): void {
    suspension?.check();
    unansweredBeats = 0;
    for (let offset = 0; offset < bytes.length && !isClosed;) {
      const piece = bytes.subarray(offset, offset + part.length - filledBytes);
      part.set(piece, filledBytes);
      offset += piece.length;
      if ((filledBytes += piece.length) === part.length) takeFilledPart();
    }
  }

  return {
    send,
    close,
    onMessage: (listener) => void (onMessage = listener),
    onClosed: (listener) => (isClosed ? listener() : void closing.add(listener)),
    listener: { onBytes, onClosed: close },
    establish(maxMessageBytes) {
      maxBytes = maxMessageBytes;
      cancelTimer();
      if (isClosed) return;
      // By then the other end has given this one up, so whatever it sent meanwhile is stale.
      suspension = watchForSuspension(clock, LEAST_SILENCE_MS + BEAT_MS, close);
      beat();
    },
  };
}
