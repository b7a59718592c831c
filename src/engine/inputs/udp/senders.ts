import type { Target } from '../../../model/pose';
import type { Peer } from '../../../ports/udp';
import type { Context } from '../../context';
import type { Input, Stream } from '../../motion/inputs';
import { watchForSilence } from '../../timing/silence';
import { formatPeer } from './traffic';

/** A script may use a new port for every datagram. The senders heard longest ago are forgotten. */
const MAX_SENDERS = 256;

/** One address and port. Once it streams, its wheels turn only until it falls silent. */
export interface Sender extends Input {
  noteMove(datagramNumber: number, targets: readonly Target[]): void;
}

export function createSenders({ clock, log, joints, motion }: Context): (peer: Peer) => Sender {
  const senders = new Map<string, Sender>();
  // They outrun the wire together, so they are thinned together.
  const stream: Stream = { isSteered: false };

  function open(): Sender {
    /** The datagram in which it first drove each wheel. A second one makes it a stream. */
    const drivenIn = new Map<number, number>();
    let isStreaming = false;
    const noteHeard = watchForSilence(clock, () => {
      const stopped = isStreaming ? motion.releaseWheels(sender) : [];
      const names = stopped.map(({ channel }) => channel).join(', ');
      if (names)
        log.note('error', `The UDP stream fell silent, so channel ${names} went to neutral`);
      if (isStreaming) startAfresh();
    });

    function startAfresh(): void {
      isStreaming = false;
      drivenIn.clear();
    }

    const sender: Sender = {
      stream,
      noteMove(datagramNumber, targets) {
        const wheels = joints.wiring().neutrals;
        if (wheels.length === 0) return;
        if (noteHeard() === 'alone') startAfresh();
        for (const { channel } of wheels) {
          if (!targets.some((target) => target.channel === channel)) continue;
          isStreaming ||= (drivenIn.get(channel) ?? datagramNumber) !== datagramNumber;
          drivenIn.set(channel, datagramNumber);
        }
      },
    };
    return sender;
  }

  return (peer) => {
    const key = formatPeer(peer);
    const sender = senders.get(key) ?? open();
    senders.delete(key);
    senders.set(key, sender);
    if (senders.size > MAX_SENDERS) senders.delete(senders.keys().next().value as string);
    return sender;
  };
}
