import { atom } from 'jotai/vanilla';
import { messageOf } from '../../../support/result';
import type { NetworkAddress, NetworkInfo } from '../../../ports/networkInfo';
import type { Peer, Udp, SocketFault, UdpListener, UdpSocket } from '../../../ports/udp';
import type { Context } from '../../context';
import { reachesOwnSocket } from './addresses';
import { createRebinder, describeFault } from './rebinder';

export interface ServerState {
  /** `waiting` is on, but with no network yet. */
  status: 'off' | 'waiting' | 'listening';
  address: NetworkAddress | null;
  /** Why the switch turned itself off, such as "Port in use", for as long as that holds. */
  fault: string | null;
  /** It was left on and has turned itself off, for this run only. */
  isInterrupted: boolean;
}

/** Keeps a socket bound for as long as the switch is on and there is a network. */
export type Server = ReturnType<typeof createServer>;

export function createServer(
  context: Context,
  { udp, networkInfo }: { udp: Udp; networkInfo: NetworkInfo },
  listener: Pick<UdpListener, 'onDatagram' | 'onDropped'>,
) {
  const { atoms, log, library } = context;
  const stateAtom = atom<ServerState>({
    status: 'off',
    address: null,
    fault: null,
    isInterrupted: false,
  });
  let bound: { socket: UdpSocket; port: number } | null = null;
  let address: NetworkAddress | null = null;
  let fault: string | null = null;
  /** The switch was on before the change that is being made, if any. */
  let wasLeftOn = true;
  const switchAtom = atom(
    (get) => `${get(library.remote.atom).enabled} ${get(library.remote.atom).port}`,
  );
  const rebinder = createRebinder(context, switchAtom, () =>
    matchSwitch()
      .catch((error) => handleFault({ code: 'EOTHER', message: messageOf(error) }))
      .then(publish),
  );

  function wantedPort(): number | null {
    const { enabled, port } = library.remote.get();
    return enabled && !rebinder.isClosed() ? port : null;
  }

  function handleFault(cause: SocketFault): void {
    if (cause.code === 'ENETDOWN') return rebinder.soon();
    fault = describeFault(cause);
    log.note('error', `UDP port ${library.remote.get().port}: ${fault}`);
    if (wasLeftOn) library.remote.override({ enabled: false });
    else library.remote.update({ enabled: false });
  }

  const bind = (port: number): ReturnType<Udp['bind']> =>
    udp.bind(port, {
      // A switch that is off means off, even while the socket is still closing.
      onDatagram: (datagram) => wantedPort() === port && listener.onDatagram(datagram),
      onDropped: listener.onDropped,
      onSendFailed: (message) => log.note('error', `UDP send failed: ${message}`),
      onLost(lost) {
        bound = null;
        handleFault(lost);
        publish();
      },
    });

  async function listen(port: number): Promise<void> {
    const outcome = await bind(port);
    if ('socket' in outcome) bound = { socket: outcome.socket, port };
    else if (wantedPort() === port) handleFault(outcome.fault);
  }

  async function checkFaultHolds(): Promise<void> {
    const outcome = await bind(library.remote.get().port);
    if ('fault' in outcome) return rebinder.soon();
    fault = null;
    await outcome.socket.close();
  }

  function publish(): void {
    const status = wantedPort() === null ? 'off' : bound ? 'listening' : 'waiting';
    if (status !== 'off') fault = null;
    wasLeftOn = library.remote.getStored().enabled;
    const isInterrupted = wasLeftOn && !library.remote.get().enabled;
    const next: ServerState = { status, address, fault, isInterrupted };
    if (JSON.stringify(next) !== JSON.stringify(atoms.get(stateAtom))) atoms.set(stateAtom, next);
  }

  async function matchSwitch(): Promise<void> {
    address = await networkInfo.getAddress();
    const port = address && wantedPort();
    if (bound && bound.port !== port) {
      const { socket } = bound;
      bound = null;
      await socket.close();
    }
    if (!bound && port !== null) await listen(port);
    else if (fault !== null && !rebinder.isClosed()) await checkFaultHolds();
  }

  return {
    stateAtom,
    address: (): NetworkAddress | null => address,
    /** Returns false, unsent, when there is no socket or the peer is this server itself. */
    send(peer: Peer, bytes: Uint8Array): boolean {
      if (!bound) return false;
      const { socket, port } = bound;
      if (peer.port === port && reachesOwnSocket(peer.host, socket.boundHost, address))
        return false;
      socket.send(peer, bytes);
      return true;
    },
    start(): Promise<void> {
      networkInfo.onChange(rebinder.now);
      return rebinder.start();
    },
    close: rebinder.close,
  };
}
