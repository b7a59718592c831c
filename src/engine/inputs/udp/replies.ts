import { ANY_BOARD } from '../../../model/commands/anyBoard';
import { trimLine } from '../../../model/commands/parseCommand';
import type { Peer } from '../../../ports/udp';
import type { Context } from '../../context';
import type { Access } from './access';
import { parseRequest } from './requests';
import type { Server } from './server';
import { formatPeer, type Traffic } from './traffic';

/** Sends what the board says to the last sender that commanded, and the last that sent PING. */
export function forwardReplies(
  { log, library, motion }: Context,
  server: Server,
  access: Access,
  { state }: Traffic,
): void {
  const peerOfLastRun = library.remote.get().lastPeer;

  function destinations(): Map<string, Peer> {
    const { listener } = state;
    const commander = state.commander ?? peerOfLastRun;
    const peers = [
      ...(commander && access.mayCommand(commander.host) ? [commander] : []),
      ...(listener && access.mayPingOrStop(listener.host) ? [listener] : []),
    ].flatMap((peer) => [{ host: peer.host, port: library.remote.get().port }, peer]);
    return new Map(peers.map((peer) => [formatPeer(peer), peer]));
  }

  motion.events.on('reply', ({ bytes, text, isRoutine }) => {
    if (isRoutine) return;
    const { enabled, forwardReplies } = library.remote.get();
    // An echo would be obeyed by a second bridge, whose device would echo it back.
    if (!enabled || !forwardReplies || parseRequest(trimLine(text), ANY_BOARD).ok) return;
    for (const [name, peer] of destinations()) {
      if (server.send(peer, bytes)) log.note('udp-out', text, name);
    }
  });
}
