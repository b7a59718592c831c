import { MAX_DATAGRAM_BYTES, MAX_OSC_BYTES, type Datagram, type Peer } from '../../../ports/udp';
import { quote } from '../../../model/commands/parseCommand';
import type { Context } from '../../context';
import { isLocalSender } from './addresses';
import { createOutbox } from './answers/outbox';
import type { RemoteParts } from './createRemote';
import { readLines } from './read/lines';
import { readOsc } from './read/osc';
import { isOsc } from './read/oscPacket';
import type { Heard, Kind } from './request';
import type { Requests } from './requests';
import { formatPeer } from './traffic';

/** Another copy of the app answering us. To answer back would never end. */
const IS_ERROR_ANSWER = /^ERR/i;

const OSC = { read: readOsc, maxBytes: MAX_OSC_BYTES };
const LINES = { read: readLines, maxBytes: MAX_DATAGRAM_BYTES };

const QUESTIONS: Kind[] = ['status', 'limits', 'list', 'watch'];
const MOVES_NOTHING: Kind[] = [...QUESTIONS, 'ping', 'alive'];
/** Anyone nearby may find the robot, and stop it. */
const OPEN_TO_ALL: Kind[] = ['ping', 'stop'];
const STALE = 'it waited too long while the app was suspended';

/** One datagram, and what has come of it so far. */
interface Hearing {
  sender: Peer;
  mayCommand: boolean;
  isStale?: boolean;
  /** It refuses the whole datagram. */
  sizeFault: string | null;
  /** Each kind once. */
  accepted: Kind[];
  askedToStop: boolean;
  wasRefused: boolean;
  firstFault: { line: string; reason: string } | null;
}

const isCommand = (kind: Kind): boolean => !MOVES_NOTHING.includes(kind);
/** A Stop or a query takes nothing from a script. */
const takesCharge = (kind: Kind): boolean => isCommand(kind) && kind !== 'stop' && kind !== 'query';

/** Takes each datagram from its sender's check to its answer. */
export function createReceiver(
  context: Context,
  { server, access, traffic, names }: RemoteParts,
  requests: Requests,
): (datagram: Datagram) => void {
  const { log, motion } = context;
  const outbox = createOutbox(context, server);
  let lastCheck = { host: '', address: server.address(), isLocal: false };

  function isLocal(host: string): boolean {
    const address = server.address();
    if (lastCheck.host !== host || lastCheck.address !== address) {
      lastCheck = { host, address, isLocal: isLocalSender(host, address) };
    }
    return lastCheck.isLocal;
  }

  /** Gives the reason, if it is refused. */
  function carryOut({ text, request }: Heard, hearing: Hearing): string | null {
    const { sender, accepted } = hearing;
    hearing.askedToStop ||= request.ok && request.value.kind === 'stop';
    const isOpenToAll = request.ok && OPEN_TO_ALL.includes(request.value.kind);
    if (!(isOpenToAll ? access.mayPingOrStop(sender.host) : hearing.mayCommand)) {
      access.noteRefused(sender.host);
      return 'sender not approved';
    }
    if (hearing.sizeFault) return hearing.sizeFault;
    if (!request.ok) return request.reason;
    const { kind } = request.value;
    if (hearing.isStale && kind !== 'stop' && isCommand(kind)) return STALE;
    log.note('udp-in', text, formatPeer(sender));
    // A monitor that polls must not hide the script that it watches.
    if (!QUESTIONS.includes(kind)) traffic.setLastPeer(sender);
    const done = requests.carryOut(request.value, sender);
    if (!done.ok) return done.reason;
    if (!accepted.includes(kind)) accepted.push(kind);
    return null;
  }

  function hear({ host, port, bytes, isStale }: Datagram): Hearing {
    const { read, maxBytes } = isOsc(bytes) ? OSC : LINES;
    const hearing: Hearing = {
      sender: { host, port },
      mayCommand: access.mayCommand(host),
      isStale,
      sizeFault: bytes.length > maxBytes ? `datagram is over ${maxBytes} bytes` : null,
      accepted: [],
      askedToStop: false,
      wasRefused: false,
      firstFault: null,
    };
    const parts = hearing.sizeFault
      ? read(bytes.subarray(0, maxBytes), null, motion.wiring())
      : read(bytes, hearing.mayCommand ? names : null, motion.wiring());
    for (const heard of parts) {
      const isAnswer = !heard.request.ok && IS_ERROR_ANSWER.test(heard.text);
      const reason = isAnswer ? null : carryOut(heard, hearing);
      hearing.wasRefused ||= isAnswer || reason !== null;
      if (reason !== null) hearing.firstFault ??= { line: heard.text, reason };
    }
    return hearing;
  }

  function count({ sender, accepted, wasRefused }: Hearing): void {
    const { state } = traffic;
    if (wasRefused) state.rejectCount++;
    if (accepted.some(isCommand)) state.fwdCount++;
    // A PING beside a command only confirms that.
    if (accepted.some(takesCharge)) {
      access.noteCommand(sender.host);
      state.commander = sender;
    } else if (accepted.includes('ping')) state.listener = sender;
  }

  function answer({ sender, accepted, firstFault, askedToStop }: Hearing): void {
    // A Stop is always answered, whatever else has used up the outbox.
    const stopFailed = askedToStop && !accepted.includes('stop');
    if (firstFault && (stopFailed || outbox.hasRoom())) {
      const { line, reason } = firstFault;
      log.note('error', `Refused ${quote(line)}: ${reason}`, formatPeer(sender));
      outbox.send(sender, `ERR ${reason}`, { free: stopFailed });
    }
    for (const kind of accepted) {
      if (kind === 'move' || kind === 'set' || (kind !== 'stop' && !outbox.hasRoom())) continue;
      const text = requests.answerTo(kind, sender);
      if (text !== null) outbox.send(sender, text, { free: kind === 'stop' });
    }
  }

  return (datagram) => {
    const { state } = traffic;
    state.rxCount++;
    if (isLocal(datagram.host)) {
      const hearing = hear(datagram);
      count(hearing);
      outbox.earn(datagram.bytes.length);
      answer(hearing);
    } else {
      state.rejectCount++;
    }
    traffic.changed();
  };
}
