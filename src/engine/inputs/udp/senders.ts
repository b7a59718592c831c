import { targetOn } from '../../../model/poses/pose';
import type { Peer } from '../../../ports/udp';
import type { Cancel } from '../../../support/cancel';
import type { Context } from '../../context';
import type { Drive } from '../../drive/createDrive';
import type { Input, Stream } from '../../motion/inputs';
import { LEAST_SILENCE_MS, watchForSilence } from '../../timing/silence';
import { formatPeer, isSamePeer } from './traffic';

/** A script may use a new port for every datagram. The senders heard longest ago are forgotten. */
const MAX_SENDERS = 256;
/** This many datagrams in a row are a stream, even if only one of them named a wheel. */
const STREAM_DATAGRAMS = 5;
/** This many ports of one address in quick succession are one script. */
const STREAM_PORTS = 3;

/** One address and port. Once it streams, its wheels turn only until it falls silent. */
export interface Sender extends Input {
  peer: Peer;
  /** By name: how its latest runs stand, since the word that one has ended can be lost. */
  started: Map<string, string>;
  noteMove(datagramNumber: number, targets: readonly { channel: number }[]): void;
  /** What it sets a mix of wheels with, which is released when its stream falls silent. */
  mixHand(): Input;
  /** What it works controls with, which lets go unless it is asked for again soon. */
  driveHand(): Input;
  /** It has said that it is a stream, which any Stop is to end. */
  noteAlive(): void;
  wasStopped(): boolean;
}

export function createSenders({ clock, log, motion }: Context, drive: Drive) {
  const senders = new Map<string, Sender>();
  let newest: Sender | undefined;
  const lastDrives = new Map<number, { peer: Peer; atMs: number; portCount: number }>();
  // They outrun the wire together, so they are thinned together.
  const stream: Stream = { isSteered: false };
  let stopCount = 0;
  motion.events.on('halted', () => stopCount++);

  function hopsPorts(peer: Peer, channel: number): boolean {
    const last = lastDrives.get(channel);
    const follows =
      last?.peer.host === peer.host &&
      last.peer.port !== peer.port &&
      clock.nowMs() - last.atMs < LEAST_SILENCE_MS;
    const portCount = follows ? last.portCount + 1 : 1;
    lastDrives.set(channel, { peer, atMs: clock.nowMs(), portCount });
    return portCount >= STREAM_PORTS;
  }

  function open(peer: Peer): Sender {
    /** Its datagrams since the last silence. `drivenIn` is the one that last named each wheel. */
    const newSpell = () => ({
      startMs: clock.nowMs(),
      datagrams: new Set<number>(),
      drivenIn: new Map<number, number>(),
    });
    let spell: ReturnType<typeof newSpell> | null = null;
    let isStreaming = false;
    let stopCountAtStart = Infinity;
    let mixHand: Input | null = null;
    let driveHand: Input | null = null;
    let cancelLetGo: Cancel | undefined;

    function letGo(): void {
      const hand = driveHand!;
      driveHand = null;
      drive.letGo(hand);
      // A fader stays where it is, but must not keep a wheel turning.
      motion.release((input) => input === hand);
    }

    const watch = watchForSilence(clock, () => {
      if (!isStreaming) return;
      [spell, isStreaming] = [null, false];
      if (mixHand) motion.release((input) => input === mixHand);
      const names = motion
        .releaseWheels(sender)
        .map(({ channel }) => channel)
        .join(', ');
      if (names)
        log.note('error', `The UDP stream fell silent, so channel ${names} went to neutral`);
    });

    function noteHeard(): void {
      if (watch.isOver()) [spell, isStreaming, stopCountAtStart] = [null, false, Infinity];
      watch.noteHeard();
    }

    const sender: Sender = {
      peer,
      stream,
      started: new Map(),
      mixHand: () => (mixHand ??= { parent: sender }),
      driveHand() {
        cancelLetGo?.();
        cancelLetGo = clock.at(clock.nowMs() + LEAST_SILENCE_MS, letGo);
        return (driveHand ??= { parent: sender });
      },
      wasStopped: () => stopCount > stopCountAtStart && !watch.isOver(),
      noteAlive() {
        noteHeard();
        if (driveHand) sender.driveHand();
        isStreaming = true;
        stopCountAtStart = Math.min(stopCountAtStart, stopCount);
      },
      noteMove(datagramNumber, targets) {
        const { neutrals } = motion.wiring();
        if (neutrals.length === 0) return;
        noteHeard();
        const wheels = neutrals.filter(({ channel }) => targetOn(targets, channel));
        const hops = wheels.filter(({ channel }) => hopsPorts(peer, channel)).length > 0;
        if (isStreaming) return;
        const { startMs, datagrams, drivenIn } = (spell ??= newSpell());
        const drivesAgain = wheels.some(
          ({ channel }) => (drivenIn.get(channel) ?? datagramNumber) !== datagramNumber,
        );
        for (const { channel } of wheels) drivenIn.set(channel, datagramNumber);
        const keepsSending =
          datagrams.add(datagramNumber).size >= STREAM_DATAGRAMS &&
          clock.nowMs() - startMs >= LEAST_SILENCE_MS;
        isStreaming = drivesAgain || keepsSending || hops;
      },
    };
    return sender;
  }

  return {
    find: (peer: Peer): Sender | undefined => senders.get(formatPeer(peer)),
    at(peer: Peer): Sender {
      if (newest && isSamePeer(newest.peer, peer)) return newest;
      const key = formatPeer(peer);
      newest = senders.get(key) ?? open(peer);
      senders.delete(key);
      senders.set(key, newest);
      if (senders.size > MAX_SENDERS) senders.delete(senders.keys().next().value as string);
      return newest;
    },
  };
}
