import type { NetworkInfo } from '../../../ports/networkInfo';
import type { Udp } from '../../../ports/udp';
import type { Context } from '../../context';
import { createAccess, type Access } from './access';
import { createNames, type Names } from './read/names';
import { createReceiver } from './receiver';
import { forwardReplies } from './replies';
import { createRequests, type Features } from './requests';
import { createServer, type Server } from './server';
import { createTraffic, type Traffic } from './traffic';

/** What the UDP input's own files share. */
export interface RemoteParts {
  server: Server;
  access: Access;
  traffic: Traffic;
  names: Names;
}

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
  const parts: RemoteParts = { server, access, traffic, names: createNames(context) };
  const requests = createRequests(context, parts, features);
  const receive = createReceiver(context, parts, requests);

  return {
    configAtom: config.atom,
    serverAtom: server.stateAtom,
    trafficAtom: traffic.atom,
    access,
    configure: config.update,
    forgetDriving: requests.forgetDriving,
    /** Refuses remote moves until `resume`. With the server off there is nothing to pause. */
    pause(): void {
      if (config.get().enabled) config.update({ paused: true });
    },
    resume: (): void => void config.update({ paused: false }),

    start(): Promise<void> {
      forwardReplies(context, parts);
      return server.start();
    },
    close(): Promise<void> {
      traffic.saveNow();
      return server.close();
    },
  };
}
