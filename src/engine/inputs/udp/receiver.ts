import { MAX_DATAGRAM_BYTES, MAX_OSC_BYTES, type Datagram, type Peer } from '../../../ports/udp';
import { quote, splitLines } from '../../../model/commands/parseCommand';
import type { Context } from '../../context';
import { decodeText } from '../../../support/text';
import { isLocalSender } from './addresses';
import { createOutbox } from './answers/outbox';
import type { RemoteParts } from './createRemote';
import { readOsc } from './read/osc';
import { isOsc } from './read/oscPacket';
import { readWords } from './read/words';
import { parseRequest, type Heard, type Kind } from './request';
import type { Requests } from './requests';
import { formatPeer } from './traffic';

/** Another copy of the app answering us. To answer back would never end. */
const IS_ERROR_ANSWER = /^ERR/i;

const QUESTIONS: Kind[] = ['status', 'limits', 'list', 'watch'];
const MOVES_NOTHING: Kind[] = [...QUESTIONS, 'ping', 'alive'];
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
  context: Context,
  { server, access, traffic, names }: RemoteParts,
  requests: Requests,
): (datagram: Datagram) => void {
  const { log, joints } = context;
  const outbox = createOutbox(context, server);
  let lastCheck = { host: '', address: server.address(), isLocal: false };

  function isLocal(host: string): boolean {
    const address = server.address();
    if (lastCheck.host !== host || lastCheck.address !== address) {
      lastCheck = { host, address, isLocal: isLocalSender(host, address) };
    }
    return lastCheck.isLocal;
  }

  /** One that is not heeded has no name looked up, and is refused even if it is blank. */
  function read(bytes: Uint8Array, isHeeded: boolean): Heard[] {
    if (isOsc(bytes)) return readOsc(bytes, isHeeded ? names : null);
    const wiring = joints.wiring();
    const lines = splitLines(decodeText(bytes));
    return (isHeeded || lines.length > 0 ? lines : ['']).map((text) => ({
      text,
      request: (isHeeded && readWords(text, names, wiring)) || parseRequest(text, wiring.profile),
    }));
  }

  function carryOutAll(datagram: Datagram, sender: Peer): Outcome {
    const outcome: Outcome = { accepted: new Set() };
    const mayCommand = access.mayCommand(sender.host);
    const maxBytes = isOsc(datagram.bytes) ? MAX_OSC_BYTES : MAX_DATAGRAM_BYTES;
    const isTooLong = datagram.bytes.length > maxBytes;

    function carryOut({ text, request }: Heard): string | null {
      outcome.askedToStop ||= request.ok && request.value.kind === 'stop';
      const isOpenToAll = request.ok && OPEN_TO_ALL.includes(request.value.kind);
      if (!(isOpenToAll ? access.mayPingOrStop(sender.host) : mayCommand)) {
        access.noteRefused(sender.host);
        return 'sender not approved';
      }
      if (isTooLong) return `datagram is over ${maxBytes} bytes`;
      if (!request.ok) return request.reason;
      const { kind } = request.value;
      if (datagram.isStale && kind !== 'stop' && !MOVES_NOTHING.includes(kind)) return STALE;
      log.note('udp-in', text, formatPeer(sender));
      // A monitor that polls must not hide the script that it watches.
      if (!QUESTIONS.includes(kind)) traffic.setLastPeer(sender);
      const done = requests.carryOut(request.value, sender);
      if (!done.ok) return done.reason;
      outcome.accepted.add(kind);
      return null;
    }

    for (const heard of read(datagram.bytes.subarray(0, maxBytes), mayCommand && !isTooLong)) {
      if (IS_ERROR_ANSWER.test(heard.text)) {
        outcome.refused = true;
        continue;
      }
      const reason = carryOut(heard);
      if (reason === null) continue;
      outcome.refused = true;
      outcome.firstFault ??= { line: heard.text, reason };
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
    // A Stop is always answered, whatever else has used up the outbox.
    const stopFailed = askedToStop && !accepted.has('stop');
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
    const sender = { host: datagram.host, port: datagram.port };
    state.rxCount++;
    if (isLocal(sender.host)) {
      const outcome = carryOutAll(datagram, sender);
      noteAccepted(sender, outcome.accepted);
      if (outcome.refused) state.rejectCount++;
      outbox.earn(datagram.bytes.length);
      answerAll(sender, outcome);
    } else {
      state.rejectCount++;
    }
    traffic.changed();
  };
}
