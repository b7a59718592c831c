import { MAX_DATAGRAM_BYTES, type Datagram, type Peer } from '../../../ports/udp';
import { quote, splitLines } from '../../../model/commands/parseCommand';
import type { Context } from '../../context';
import { decodeText, encodeText } from '../../../support/text';
import type { Access } from './access';
import { isLocalSender } from './addresses';
import { createAnswerBudget } from './answerBudget';
import { parseRequest, type Request, type Requests } from './requests';
import type { Server } from './server';
import { formatPeer, type Traffic } from './traffic';

/** Another copy of the app answering us. To answer back would never end. */
const IS_ERROR_ANSWER = /^ERR/i;

type Kind = Request['kind'];

const MOVES_NOTHING: Kind[] = ['ping', 'status', 'limits', 'alive'];
/** Anyone nearby may find the robot, and stop it. */
const OPEN_TO_ALL: Kind[] = ['ping', 'stop'];
const STALE = 'it waited too long while the app was suspended';

interface Outcome {
  accepted: Set<Kind>;
  refused?: boolean;
  firstFault?: { line: string; reason: string };
  askedToStop?: boolean;
}

/** Takes each datagram from its sender's check to its answer. */
export function createReceiver(
  { clock, log, joints }: Context,
  server: Server,
  access: Access,
  traffic: Traffic,
  requests: Requests,
): (datagram: Datagram) => void {
  const budget = createAnswerBudget(clock);
  let lastCheck = { host: '', address: server.address(), isLocal: false };

  function isLocal(host: string): boolean {
    const address = server.address();
    if (lastCheck.host !== host || lastCheck.address !== address) {
      lastCheck = { host, address, isLocal: isLocalSender(host, address) };
    }
    return lastCheck.isLocal;
  }

  function answer(peer: Peer, text: string, { free = false } = {}): void {
    const bytes = encodeText(text);
    if (!free) budget.spend(bytes.length);
    if (server.send(peer, bytes)) log.note('udp-out', text, formatPeer(peer));
  }

  function carryOutLines(datagram: Datagram, sender: Peer): Outcome {
    const outcome: Outcome = { accepted: new Set() };
    const mayCommand = access.mayCommand(sender.host);
    const isTooLong = datagram.bytes.length > MAX_DATAGRAM_BYTES;
    const { profile } = joints.wiring();

    function carryOut(line: string): string | null {
      const request = parseRequest(line, profile);
      outcome.askedToStop ||= request.ok && request.value.kind === 'stop';
      const isOpenToAll = request.ok && OPEN_TO_ALL.includes(request.value.kind);
      if (!(isOpenToAll ? access.mayPingOrStop(sender.host) : mayCommand)) {
        access.noteRefused(sender.host);
        return 'sender not approved';
      }
      if (isTooLong) return `datagram is over ${MAX_DATAGRAM_BYTES} bytes`;
      if (!request.ok) return request.reason;
      const { kind } = request.value;
      if (datagram.isStale && kind !== 'stop' && !MOVES_NOTHING.includes(kind)) return STALE;
      log.note('udp-in', line, formatPeer(sender));
      // A monitor that polls must not hide the script that it watches.
      if (kind !== 'status' && kind !== 'limits') traffic.setLastPeer(sender);
      const done = requests.carryOut(request.value, sender);
      if (!done.ok) return done.reason;
      outcome.accepted.add(kind);
      return null;
    }

    const lines = splitLines(decodeText(datagram.bytes.subarray(0, MAX_DATAGRAM_BYTES)));
    for (const line of (isTooLong || !mayCommand) && lines.length === 0 ? [''] : lines) {
      if (IS_ERROR_ANSWER.test(line)) {
        outcome.refused = true;
        continue;
      }
      const reason = carryOut(line);
      if (reason === null) continue;
      outcome.refused = true;
      outcome.firstFault ??= { line, reason };
    }
    return outcome;
  }

  function noteAccepted(sender: Peer, accepted: Set<Kind>): void {
    const commands = [...accepted].filter((kind) => !MOVES_NOTHING.includes(kind));
    if (commands.length > 0) traffic.state.fwdCount++;
    // A Stop or a query takes nothing from a script, and a PING beside a command only confirms that.
    if (commands.some((kind) => kind !== 'stop' && kind !== 'query')) {
      access.noteCommand(sender.host);
      traffic.state.commander = sender;
    } else if (accepted.has('ping')) traffic.state.listener = sender;
  }

  function answerAll(sender: Peer, { accepted, firstFault, askedToStop }: Outcome): void {
    // A Stop is always answered, whatever else has used up the budget.
    const stopFailed = askedToStop && !accepted.has('stop');
    if (firstFault && (stopFailed || budget.hasRoom())) {
      const { line, reason } = firstFault;
      log.note('error', `Refused ${quote(line)}: ${reason}`, formatPeer(sender));
      answer(sender, `ERR ${reason}`, { free: stopFailed });
    }
    for (const kind of accepted) {
      if (kind === 'move' || (kind !== 'stop' && !budget.hasRoom())) continue;
      const text = requests.answerTo(kind);
      if (text !== null) answer(sender, text, { free: kind === 'stop' });
    }
  }

  return (datagram) => {
    const { state } = traffic;
    const sender = { host: datagram.host, port: datagram.port };
    state.rxCount++;
    if (isLocal(sender.host)) {
      const outcome = carryOutLines(datagram, sender);
      noteAccepted(sender, outcome.accepted);
      if (outcome.refused) state.rejectCount++;
      budget.earn(datagram.bytes.length);
      answerAll(sender, outcome);
    } else {
      state.rejectCount++;
    }
    traffic.changed();
  };
}
