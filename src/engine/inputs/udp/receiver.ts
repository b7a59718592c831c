import { MAX_DATAGRAM_BYTES, type Datagram, type Peer } from '../../../ports/udp';
import { quote, splitLines } from '../../../model/commands/parseCommand';
import type { Context } from '../../context';
import { decodeText, encodeText } from '../../../support/text';
import { isLocalSender } from './addresses';
import { createAnswerBudget } from './answerBudget';
import { parseRequest, type Request, type Requests } from './requests';
import type { Server } from './server';
import { formatPeer, type Traffic } from './traffic';

/** Another copy of the app answering us. To answer back would never end. */
const IS_ERROR_ANSWER = /^ERR/i;

const MOVES_NOTHING: Request['kind'][] = ['ping', 'status', 'limits', 'alive'];
const STALE = 'it waited too long while the app was suspended';

interface Outcome {
  accepted: Set<Request['kind']>;
  refused?: boolean;
  firstFault?: { line: string; reason: string };
  askedToStop?: boolean;
}

/** Takes each datagram from its sender's check to its answer. */
export function createReceiver(
  { clock, log, library, joints }: Context,
  server: Server,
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

  /** Why no line of this datagram may pass. */
  function findDatagramFault({ host, bytes }: Datagram): string | null {
    const { approvedOnly, approvedHosts } = library.remote.get();
    if (approvedOnly && !approvedHosts.includes(host)) {
      traffic.state.refusedHost = host;
      return 'sender not approved';
    }
    return bytes.length > MAX_DATAGRAM_BYTES
      ? `datagram is over ${MAX_DATAGRAM_BYTES} bytes`
      : null;
  }

  function carryOutLines(datagram: Datagram, sender: Peer): Outcome {
    const outcome: Outcome = { accepted: new Set() };
    const datagramFault = findDatagramFault(datagram);
    const { profile } = joints.wiring();

    function carryOut(line: string): string | null {
      const request = parseRequest(line, profile);
      outcome.askedToStop ||= request.ok && request.value.kind === 'stop';
      if (datagramFault) return datagramFault;
      if (!request.ok) return request.reason;
      const { kind } = request.value;
      if (datagram.isStale && kind !== 'stop' && !MOVES_NOTHING.includes(kind)) return STALE;
      log.note('udp-in', line, formatPeer(sender));
      // A monitor that polls must not take the device's replies from the script that it watches.
      if (kind !== 'status' && kind !== 'limits') traffic.setLastPeer(sender);
      const done = requests.carryOut(request.value, sender);
      if (!done.ok) return done.reason;
      outcome.accepted.add(kind);
      return null;
    }

    const lines = splitLines(decodeText(datagram.bytes.subarray(0, MAX_DATAGRAM_BYTES)));
    for (const line of datagramFault && lines.length === 0 ? [''] : lines) {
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
      const { accepted } = outcome;
      const queries = MOVES_NOTHING.filter((kind) => accepted.has(kind)).length;
      if (accepted.size > queries) state.fwdCount++;
      if (outcome.refused) state.rejectCount++;
      budget.earn(datagram.bytes.length);
      answerAll(sender, outcome);
    } else {
      state.rejectCount++;
    }
    traffic.changed();
  };
}
