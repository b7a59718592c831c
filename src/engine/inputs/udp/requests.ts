import { toBoardValue } from '../../../model/board';
import { targetsNamedBy, type Command } from '../../../model/commands/command';
import { parseCommand, quote, type Grammar } from '../../../model/commands/parseCommand';
import { RepeatSchema } from '../../../model/group';
import { mapPose, pulsesByChannel, targetsIn } from '../../../model/pose';
import { check } from '../../../support/check';
import type { Peer } from '../../../ports/udp';
import { NO_DEVICE } from '../../connection/createConnection';
import type { Context } from '../../context';
import type { Lines } from '../lines/createLines';
import type { Player } from '../../player/createPlayer';
import type { Sequences } from '../../library/sequences/createSequences';
import { DONE, ok, refuse, type Result } from '../../../support/result';
import type { Input } from '../../motion/inputs';
import type { Servos } from '../../servos/createServos';
import { servoStatus } from './servoStatus';
import type { Traffic } from './traffic';
import { describeLimits } from './limits';
import { createSenders } from './senders';

const PAUSED = refuse('stopped');
const ENDED = refuse('ended by a Stop');
const ANSWERS: Partial<Record<Request['kind'], string>> = {
  ping: 'PONG',
  stop: 'OK stopped',
  play: 'OK playing',
};
const PLAY = /^PLAY(?:\s+|$)/i;
const TRAILING_COUNT = /^(.*\S)\s+(-?\d+(?:\.\d*)?)$/;

export interface Features {
  lines: Lines;
  sequences: Sequences;
  player: Player;
  servos: Servos;
}

export type Requests = ReturnType<typeof createRequests>;

export type Request =
  | Command
  | { kind: 'ping' }
  | { kind: 'status' }
  | { kind: 'limits' }
  | { kind: 'alive' }
  /** The name and count are told apart later, since a name may end in a number. */
  | { kind: 'play'; words: string };

/** Reads one trimmed line of a datagram. No other board command passes: some erase the board. */
export function parseRequest(line: string, grammar: Grammar): Result<Request> {
  if (!line.startsWith('#')) {
    const word = line.toUpperCase();
    if (word === 'PING') return ok({ kind: 'ping' });
    if (word === 'STATUS') return ok({ kind: 'status' });
    if (word === 'LIMITS') return ok({ kind: 'limits' });
    if (word === 'ALIVE') return ok({ kind: 'alive' });
    if (PLAY.test(line)) return ok({ kind: 'play', words: line.replace(PLAY, '') });
  }
  return parseCommand(line, grammar);
}

/** `PLAY <name> [count]`. Quotes round the name settle whether a last number is part of it. */
function playByName({ sequences, player }: Features, words: string, starter: Input): Result {
  if (words === '') return refuse('PLAY needs the name of a sequence');
  const find = (name: string) =>
    sequences.findByName(name) ?? sequences.findByName(name.replace(/^"(.*)"$/, '$1'));
  const [, name, countText] = TRAILING_COUNT.exec(words) ?? [];
  const whole = find(words);
  const counted = name === undefined ? undefined : find(name);
  if (whole && counted) return refuse(`${quote(words)} fits two sequences: put the name in quotes`);
  if (whole) return player.play(whole.id, { starter });
  if (!counted) return refuse(`no sequence is named ${quote(words)}`);
  const passes = check(RepeatSchema, Number(countText));
  return passes.ok ? player.play(counted.id, { passes: passes.value, starter }) : passes;
}

export function createRequests(context: Context, features: Features, traffic: Traffic) {
  const { atoms, library, joints, connection, motion } = context;
  const senderAt = createSenders(context);

  function status(): string {
    const { state, device } = atoms.get(connection.sessionAtom);
    const { baud, board } = library.settings.get();
    const { profile, channels } = joints.wiring();
    const { lagMs, load, replacedCount } = motion.wireStatus();
    const { rxCount, fwdCount, rejectCount } = traffic.state;
    const commanded = targetsIn(motion.board.commandedPose()).filter((one) =>
      channels.has(one.channel),
    );
    return JSON.stringify({
      device: state,
      virtual: device?.isVirtual ?? false,
      baud,
      board,
      paused: library.remote.get().paused,
      pose: mapPose(pulsesByChannel(commanded), (us) => toBoardValue(us, profile.unit.range)),
      lagMs,
      load: Math.round(load * 100) / 100,
      received: rxCount,
      forwarded: fwdCount,
      rejected: rejectCount,
      replaced: replacedCount,
      ...servoStatus(context, features.servos),
    });
  }

  return {
    carryOut(request: Request, peer: Peer): Result {
      if (request.kind === 'ping' || request.kind === 'status' || request.kind === 'limits')
        return DONE;
      if (request.kind === 'stop') return motion.stop();
      if (request.kind === 'query') return features.lines.execute(request, { peer });
      if (library.remote.get().paused) return PAUSED;
      const sender = senderAt(peer);
      if (request.kind === 'alive') sender.noteAlive();
      if (sender.wasStopped()) return connection.isConnected() ? ENDED : NO_DEVICE;
      if (request.kind === 'alive') return DONE;

      if (request.kind === 'play') return playByName(features, request.words, sender);
      const sent = features.lines.execute(request, sender);
      const targets = targetsNamedBy(request);
      if (sent.ok && targets.length > 0) sender.noteMove(traffic.state.rxCount, targets);
      return sent;
    },

    /** For a request that succeeded. What goes to the board gets none. */
    answerTo(kind: Request['kind']): string | null {
      if (kind === 'status') return `STATUS ${status()}`;
      if (kind === 'limits') return `LIMITS ${describeLimits(context)}`;
      return ANSWERS[kind] ?? null;
    },
  };
}
