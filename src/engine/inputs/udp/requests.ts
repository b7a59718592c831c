import type { Peer } from '../../../ports/udp';
import type { Context } from '../../context';
import type { Groups } from '../../library/createGroups';
import type { Player } from '../../player/createPlayer';
import type { Sequences } from '../../library/sequences/createSequences';
import { refuse, type Result, DONE } from '../../../support/result';
import type { Request } from './parseRequest';
import { playByName } from './playByName';
import type { Traffic } from './traffic';
import { createSenders } from './senders';

const PAUSED = refuse('stopped');

export interface Features {
  groups: Groups;
  sequences: Sequences;
  player: Player;
}

export interface Requests {
  carryOut(request: Request, sender: Peer): Result;
  /** For a request that succeeded. Moves and group runs get none. */
  answerTo(kind: Request['kind']): string | null;
}

export function createRequests(context: Context, features: Features, traffic: Traffic): Requests {
  const { atoms, library, connection, motion } = context;
  const senderAt = createSenders(context);

  function status(): string {
    const { state, device } = atoms.get(connection.sessionAtom);
    const { baud, board } = library.settings.get();
    const { lagMs, load, replacedCount } = motion.wireStatus();
    const { rxCount, fwdCount, rejectCount } = traffic.state;
    return JSON.stringify({
      device: state,
      virtual: device?.isVirtual ?? false,
      baud,
      board,
      paused: library.remote.get().paused,
      pose: motion.board.commandedPose(),
      lagMs,
      load: Math.round(load * 100) / 100,
      received: rxCount,
      forwarded: fwdCount,
      rejected: rejectCount,
      replaced: replacedCount,
    });
  }

  return {
    carryOut(request, peer) {
      if (request.kind === 'ping' || request.kind === 'status') return DONE;
      if (request.kind === 'stop') return motion.stop();
      if (library.remote.get().paused) return PAUSED;
      const sender = senderAt(peer);
      if (request.kind === 'groups') return features.groups.run(request, undefined, sender);
      if (request.kind === 'play') return playByName(features, request.words, sender);
      const sent = motion.move(request, { input: sender });
      if (sent.ok) sender.noteMove(traffic.state.rxCount, request.targets);
      return sent;
    },

    answerTo(kind) {
      if (kind === 'status') return `STATUS ${status()}`;
      if (kind === 'move' || kind === 'groups') return null;
      return { ping: 'PONG', stop: 'OK stopped', play: 'OK playing' }[kind];
    },
  };
}
