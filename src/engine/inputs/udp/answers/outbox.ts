import type { Peer } from '../../../../ports/udp';
import { encodeText } from '../../../../support/text';
import type { Context } from '../../../context';
import type { Server } from '../server';
import { formatPeer } from '../traffic';

const MAX_ANSWERS_PER_SECOND = 50;

/** Answers may weigh only so much more than what was received, so that the server is no amplifier. */
export function createOutbox(
  { clock, log }: Context,
  server: Pick<Server, 'send'>,
  spareBytesPerSecond = 4096,
) {
  const sentAtMs = new Array<number>(MAX_ANSWERS_PER_SECOND).fill(-Infinity);
  let oldest = 0;
  let creditBytes = spareBytesPerSecond;
  let creditedAtMs = clock.nowMs();

  function earn(bytes: number): void {
    creditBytes = Math.min(spareBytesPerSecond, creditBytes + bytes);
  }

  return {
    earn,
    /** Cheap, so that a flood is turned away before its answer is even composed. */
    hasRoom(): boolean {
      const nowMs = clock.nowMs();
      earn(((nowMs - creditedAtMs) * spareBytesPerSecond) / 1000);
      creditedAtMs = nowMs;
      return creditBytes > 0 && nowMs - (sentAtMs[oldest] as number) >= 1000;
    },
    send(peer: Peer, text: string, { free = false, isLogged = true } = {}): void {
      const bytes = encodeText(text);
      if (server.send(peer, bytes) && isLogged) log.note('udp-out', text, formatPeer(peer));
      if (free) return;
      creditBytes -= bytes.length;
      sentAtMs[oldest] = clock.nowMs();
      oldest = (oldest + 1) % MAX_ANSWERS_PER_SECOND;
    },
  };
}
