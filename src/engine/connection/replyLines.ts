import type { Cancel } from '../../support/cancel';
import type { Clock } from '../../ports/clock';
import { MAX_DATAGRAM_BYTES } from '../../ports/udp';

const REPLY_SILENCE_MS = 100;
const CR = 0x0d;
const LF = 0x0a;

/** Gathers device bytes until a line ending, silence or a full datagram. Blank lines are skipped. */
export function createReplyLines(
  clock: Clock,
  onLine: (bytes: Uint8Array) => void,
): (bytes: Uint8Array) => void {
  const buffer = new Uint8Array(MAX_DATAGRAM_BYTES);
  let length = 0;
  let cancelSilence: Cancel | null = null;

  function flush(): void {
    if (length === 0) return;
    const line = buffer.slice(0, length);
    length = 0;
    onLine(line);
  }

  return (bytes) => {
    for (let index = 0; index < bytes.length; index++) {
      const byte = bytes[index] as number;
      if (byte === CR || byte === LF) flush();
      else {
        if (length === buffer.length) flush();
        buffer[length++] = byte;
      }
    }
    cancelSilence?.();
    cancelSilence = length > 0 ? clock.at(clock.nowMs() + REPLY_SILENCE_MS, flush) : null;
  };
}
