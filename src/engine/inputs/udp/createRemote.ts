import { atom } from 'jotai/vanilla';
import type { NetworkInfo } from '../../../ports/networkInfo';
import type { Udp } from '../../../ports/udp';
import { ANY_BOARD } from '../../../model/commands/anyBoard';
import { trimLine } from '../../../model/commands/parseCommand';
import type { Context } from '../../context';
import type { Result } from '../../../support/result';
import { createReceiver } from './receiver';
import { createRequests, parseRequest, type Features } from './requests';
import { createServer } from './server';
import { createTraffic, formatPeer } from './traffic';

export type Remote = ReturnType<typeof createRemote>;

export function createRemote(
  context: Context,
  ports: { udp: Udp; networkInfo: NetworkInfo },
  features: Features,
) {
  const { log, library, motion } = context;
  const config = library.remote;
  const traffic = createTraffic(context);
  const server = createServer(context, ports, {
    onDatagram: (datagram) => receive(datagram),
    onDropped(count) {
      traffic.state.rxCount += count;
      traffic.state.rejectCount += count;
      traffic.changed();
    },
  });
  const requests = createRequests(context, features, traffic);
  const receive = createReceiver(context, server, traffic, requests);
  const approvedBut = (host: string): string[] =>
    config.get().approvedHosts.filter((other) => other !== host);

  motion.events.on('reply', ({ bytes, text }) => {
    const { forwardReplies, port, approvedOnly, approvedHosts } = config.get();
    const { lastPeer } = traffic.state;
    if (!forwardReplies || !lastPeer) return;
    if (approvedOnly && !approvedHosts.includes(lastPeer.host)) return;
    // An echo would be obeyed by a second bridge, whose device would echo it back.
    if (parseRequest(trimLine(text), ANY_BOARD).ok) return;
    for (const toPort of new Set([port, lastPeer.port])) {
      const peer = { host: lastPeer.host, port: toPort };
      if (server.send(peer, bytes)) log.note('udp-out', text, formatPeer(peer));
    }
  });

  return {
    configAtom: config.atom,
    serverAtom: server.stateAtom,
    trafficAtom: traffic.atom,
    /** The last sender that was turned away and is still not approved. */
    unapprovedHostAtom: atom((get) => {
      const { refusedHost } = get(traffic.atom);
      const { approvedOnly, approvedHosts } = get(config.atom);
      return approvedOnly && refusedHost && !approvedHosts.includes(refusedHost)
        ? refusedHost
        : null;
    }),
    configure: config.update,
    approve: (host: string): Result =>
      config.update({ approvedHosts: [...approvedBut(host), host] }),
    unapprove: (host: string): Result => config.update({ approvedHosts: approvedBut(host) }),
    /** Refuses remote moves until `resume`. With the server off there is nothing to pause. */
    pause(): void {
      if (config.get().enabled) config.update({ paused: true });
    },
    resume: (): void => void config.update({ paused: false }),

    start: server.start,
    close(): Promise<void> {
      traffic.saveNow();
      return server.close();
    },
  };
}
