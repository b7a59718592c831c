import { atom } from 'jotai/vanilla';
import { HelloSchema, type Welcome } from '../../model/sharing';
import { MAX_PIECE_BYTES } from '../../ports/files';
import type { SecureServer, SecureSocket, Sharing, SocketListener } from '../../ports/sharing';
import { faultOf } from '../../ports/udp';
import type { Cancel } from '../../support/cancel';
import { readJson } from '../../support/check';
import { attempt } from '../../support/result';
import type { Pipe } from '../../support/rpc';
import { decodeText, encodeJson } from '../../support/text';
import type { Context } from '../context';
import { isLocalSender } from '../inputs/udp/addresses';
import type { Remote } from '../inputs/udp/createRemote';
import { createRebinder, describeFault } from '../inputs/udp/rebinder';
import { openSecurePipe, type SecurePipe } from './securePipe';
import { createPairings } from './pairings';

/** One connection from a paired computer. */
export interface Guest {
  /** Its pairing's. */
  id: string;
  name: string;
  isScreen: boolean;
}

/** Listens for paired computers, on the TCP port with the UDP port's number, while the switch is on. */
export function createSharing(context: Context, sharing: Sharing, remote: Remote) {
  const { clock, atoms, library } = context;
  const pairings = createPairings(context, sharing.pairings);
  const faultAtom = atom<string | null>(null);
  const wantedPortAtom = atom((get) => {
    const { shares, port } = get(library.remote.atom);
    return shares ? port : null;
  });
  const guests = new Map<SecurePipe, Guest>();
  const rebinder = createRebinder(context, wantedPortAtom, async () => {
    const matched = await attempt(matchSwitch());
    atoms.set(faultAtom, matched.ok ? null : describeFault(faultOf(matched.reason)));
    if (!matched.ok) rebinder.soon();
  });
  let serve: (pipe: Pipe, guest: Guest) => void = (pipe) => pipe.close();
  let bound: { server: SecureServer; port: number; unwatch: Cancel } | null = null;

  async function greet(pipe: SecurePipe, message: Uint8Array): Promise<void> {
    // One try for each connection.
    pipe.onMessage(pipe.close);
    const hello = readJson(HelloSchema, decodeText(message));
    if (!hello.ok) return pipe.close();
    const admitted = await pairings.admit(hello.value);
    if ('refusal' in admitted) return pipe.send(encodeJson(admitted));

    const { id, name, key } = admitted;
    const guest = { id, name, isScreen: hello.value.isScreen };

    pipe.send(encodeJson({ key } satisfies Welcome));
    pipe.establish(2 * MAX_PIECE_BYTES);
    guests.set(pipe, guest);
    pipe.onClosed(() => guests.delete(pipe));
    serve(pipe, guest);
  }

  function accept(socket: SecureSocket): SocketListener {
    const pipe = openSecurePipe(clock, socket);
    if (!isLocalSender(socket.host, atoms.get(remote.serverAtom).address)) pipe.close();
    pipe.onMessage((message) => void greet(pipe, message));
    return pipe.listener;
  }

  function dropRevoked(): void {
    const paired = atoms.get(pairings.allAtom);
    for (const [pipe, { id }] of guests) if (!paired.some((one) => one.id === id)) pipe.close();
  }

  async function matchSwitch(): Promise<void> {
    const port = rebinder.isClosed() ? null : atoms.get(wantedPortAtom);
    if (bound && bound.port !== port) {
      const { server, unwatch } = bound;
      bound = null;
      unwatch();
      pairings.setCertificate(null);
      for (const pipe of guests.keys()) pipe.close();
      await server.close();
    }
    if (bound || port === null) return;
    await pairings.refresh();
    const server = await sharing.listen(port, accept);
    const unwatch = sharing.pairings.onChange(() => void attempt(pairings.refresh()));
    bound = { server, port, unwatch };
    pairings.setCertificate(server.fingerprint);
  }

  return {
    pairings,
    /** Why it is not listening, though it is switched on. It keeps trying. */
    faultAtom,
    /** What to do with each computer that has been let in. */
    onGuest: (listener: typeof serve): void => void (serve = listener),
    start(): Promise<void> {
      atoms.sub(pairings.allAtom, dropRevoked);
      return rebinder.start();
    },
    close(): Promise<void> {
      for (const pipe of guests.keys()) pipe.close();
      return rebinder.close();
    },
  };
}
