import type { NetworkInfo } from '../../../ports/networkInfo';
import type { Udp } from '../../../ports/udp';
import type { Context } from '../../context';
import { createAccess } from './access';
import { createReceiver } from './receiver';
import { forwardReplies } from './replies';
import { createRequests, type Features } from './requests';
import { createServer } from './server';
import { createTraffic } from './traffic';

export type Remote = ReturnType<typeof createRemote>;

export function createRemote(
  context: Context,
  ports: { udp: Udp; networkInfo: NetworkInfo },
  features: Features,
  allowed: readonly string[] = [],
) {
  const config = context.library.remote;
  const traffic = createTraffic(context);
  const server = createServer(context, ports, {
    onDatagram: (datagram) => receive(datagram),
    onDropped(count) {
      traffic.state.rxCount += count;
      traffic.state.rejectCount += count;
      traffic.changed();
    },
  });
  const access = createAccess(context, server, allowed);
  const requests = createRequests(context, features, traffic);
  const receive = createReceiver(context, server, access, traffic, requests);

  return {
    configAtom: config.atom,
    serverAtom: server.stateAtom,
    trafficAtom: traffic.atom,
    access,
    configure: config.update,
    /** Refuses remote moves until `resume`. With the server off there is nothing to pause. */
    pause(): void {
      if (config.get().enabled) config.update({ paused: true });
    },
    resume: (): void => void config.update({ paused: false }),

    start(): Promise<void> {
      forwardReplies(context, server, access, traffic);
      return server.start();
    },
    close(): Promise<void> {
      traffic.saveNow();
      return server.close();
    },
  };
}
