import { ANY_BOARD } from '../../../model/commands/anyBoard';
import { trimLine } from '../../../model/commands/parseCommand';
import type { Peer } from '../../../ports/udp';
import type { Context } from '../../context';
import type { Input } from '../../motion/inputs';
import type { RemoteParts } from './createRemote';
import { parseRequest } from './read/lines';
import { readWords, startsWithRequestWord } from './read/words';
import { formatPeer } from './traffic';

/** Sends what the board says to whoever asked or else last commanded, and to the last PING. */
export function forwardReplies(
  { log, library, joints, motion }: Context,
  { server, access, names, traffic: { state } }: RemoteParts,
): void {
  const peerOfLastRun = library.remote.get().lastPeer;

  function destinations(askedBy?: Input): Map<string, Peer> {
    const { listener } = state;
    const commander = askedBy ? askedBy.peer : (state.commander ?? peerOfLastRun);
    const peers = [
      ...(commander && access.mayCommand(commander.host) ? [commander] : []),
      ...(listener && access.mayPingOrStop(listener.host) ? [listener] : []),
    ].flatMap((peer) => [{ host: peer.host, port: library.remote.get().port }, peer]);
    return new Map(peers.map((peer) => [formatPeer(peer), peer]));
  }

  /** It would be obeyed by a second bridge, whose device would echo it back. */
  const isEcho = (line: string): boolean =>
    startsWithRequestWord(line) ||
    readWords(line, names, joints.wiring())?.ok ||
    parseRequest(line, { ...ANY_BOARD, firmware: joints.wiring().profile.firmware }).ok;

  motion.events.on('reply', (reply) => {
    const { text, isRoutine, askedBy } = reply;
    const { enabled, forwardReplies } = library.remote.get();
    if (!enabled || !forwardReplies || (!askedBy && isRoutine)) return;
    const peers = destinations(askedBy);
    if (peers.size === 0 || (!askedBy && isEcho(trimLine(text)))) return;
    for (const [name, peer] of peers) {
      if (server.send(peer, reply.bytes)) log.note('udp-out', text, name);
    }
  });
}
