import { atom } from 'jotai/vanilla';
import { v4 as uuid } from 'uuid';
import { FIND, type Found } from '../../model/sharing';
import type { Datagram, Udp, UdpSocket } from '../../ports/udp';
import { decodeText } from '../../support/text';
import type { Context } from '../context';
import { isLocalSender } from '../inputs/udp/addresses';
import { createOutbox } from '../inputs/udp/answers/outbox';
import type { Remote } from '../inputs/udp/createRemote';
import { createRebinder } from '../inputs/udp/rebinder';

/** Answers `servo-terminal find` while the UDP server or sharing is on. */
export function createBeacon(context: Context, udp: Udp, remote: Remote) {
  const { atoms, log, library } = context;
  const outbox = createOutbox(context, {
    send(peer, bytes) {
      socket?.send(peer, bytes);
      return socket !== null;
    },
  });
  /** A socket may hear only the network that it was bound on, so a new address needs a new one. */
  const wantedHostAtom = atom((get) => {
    const { status, address } = get(remote.serverAtom);
    return status === 'listening' || get(library.remote.atom).shares ? address?.host : undefined;
  });
  let id: string | undefined;
  let socket: UdpSocket | null = null;
  const rebinder = createRebinder(context, wantedHostAtom, bindAnew);

  function onDatagram({ host, port, bytes }: Datagram): void {
    const config = library.remote.get();
    const { status, address } = atoms.get(remote.serverAtom);
    if (!socket || !outbox.hasRoom() || !isLocalSender(host, address)) return;
    if (!config.shares && !remote.access.mayPingOrStop(host)) return;
    if (decodeText(bytes).trim() !== FIND.question) return;
    const answer = JSON.stringify({
      id: (id ??= uuid()),
      robot: library.robots.list().find((one) => one.id === library.robots.openId())?.name ?? '',
      host: socket.boundHost === '0.0.0.0' ? undefined : address?.host,
      port: config.port,
      servesUdp: status === 'listening',
      shares: config.shares,
    } satisfies Found);
    outbox.send({ host, port }, answer, { isLogged: false });
  }

  async function bindAnew(): Promise<void> {
    const last = socket;
    socket = null;
    await last?.close();
    if (rebinder.isClosed() || !atoms.get(wantedHostAtom)) return;
    const ignore = (): void => {};
    const listener = { onDatagram, onDropped: ignore, onSendFailed: ignore, onLost: rebinder.now };
    const outcome = await udp.bind(FIND.port, listener);
    if ('socket' in outcome) socket = outcome.socket;
    else log.note('error', `This robot cannot be found by name: ${outcome.fault.message}`);
  }

  return { start: rebinder.start, close: rebinder.close };
}
