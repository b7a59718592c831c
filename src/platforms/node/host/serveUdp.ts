import {
  MAX_DATAGRAM_BYTES,
  type Datagram,
  type Udp,
  type UdpListener,
  type UdpSocket,
} from '../../../ports/udp';
import type { Handle, HostFunctions } from '../../shared/hostProtocol';
import type { Page } from './page';
import { createPump } from './pump';

const BATCH_DATAGRAMS = 32;
/** Room for a script's burst of waypoints, yet cleared in a fraction of a second. */
export const BACKLOG_DATAGRAMS = 512;

function forwardToPage(page: Page, handle: Handle, unheard: Set<Handle>): UdpListener {
  const backlog: Datagram[] = [];
  let droppedCount = 0;

  const pump = createPump(() => {
    if (backlog.length === 0) {
      unheard.delete(handle);
      return null;
    }
    unheard.add(handle);
    const answer = page.datagrams(handle, backlog.splice(0, BATCH_DATAGRAMS), droppedCount);
    droppedCount = 0;
    return answer;
  });

  return {
    onDatagram({ host, port, bytes }) {
      const cut = new Uint8Array(bytes.subarray(0, MAX_DATAGRAM_BYTES + 1));
      if (backlog.push({ host, port, bytes: cut }) > BACKLOG_DATAGRAMS) {
        backlog.shift();
        droppedCount += 1;
      }
      pump();
    },
    onDropped: (count) => (droppedCount += count),
    onSendFailed: (message) => void page.sendFailed.asEvent(handle, message),
    onLost: (fault) => void page.socketLost.asEvent(handle, fault),
  };
}

export function serveUdp(
  udp: Udp,
  page: Page,
  sockets: Map<Handle, UdpSocket>,
  /** The sockets with datagrams that the page has yet to take. */
  unheard: Set<Handle>,
): Pick<HostFunctions, 'bindSocket' | 'sendDatagram' | 'closeSocket'> {
  return {
    async bindSocket(handle, port) {
      const outcome = await udp.bind(port, forwardToPage(page, handle, unheard));
      if ('fault' in outcome) return outcome;
      sockets.set(handle, outcome.socket);
      return { boundHost: outcome.socket.boundHost };
    },
    sendDatagram: (handle, peer, bytes) => sockets.get(handle)?.send(peer, bytes),
    async closeSocket(handle) {
      await sockets.get(handle)?.close();
      sockets.delete(handle);
    },
  };
}
