import type { Udp, UdpListener } from '../../ports/udp';
import type { Handle } from '../shared/hostProtocol';
import type { HostLink } from './hostLink';

export function createWebUdp({ host, expose }: HostLink): Udp {
  const listeners = new Map<Handle, UdpListener>();
  let lastHandle = 0;

  expose({
    datagrams(handle, datagrams, droppedCount) {
      if (droppedCount > 0) listeners.get(handle)?.onDropped(droppedCount);
      for (const datagram of datagrams) listeners.get(handle)?.onDatagram(datagram);
    },
    sendFailed: (handle, message) => void listeners.get(handle)?.onSendFailed(message),
    socketLost: (handle, fault) => void listeners.get(handle)?.onLost(fault),
  });

  return {
    async bind(port, listener) {
      const handle = ++lastHandle;
      listeners.set(handle, listener);
      const outcome = await host.bindSocket(handle, port);
      if ('fault' in outcome) {
        listeners.delete(handle);
        return outcome;
      }
      return {
        socket: {
          boundHost: outcome.boundHost,
          send: (peer, bytes) =>
            void host.sendDatagram.asEvent(handle, { host: peer.host, port: peer.port }, bytes),
          close() {
            listeners.delete(handle);
            return host.closeSocket(handle);
          },
        },
      };
    },
  };
}
