import { atom } from 'jotai/vanilla';
import type { Peer } from '../../../ports/udp';
import type { Context } from '../../context';
import { createDeferred } from '../../timing/throttle';

const PUBLISH_MS = 100;
/** A script may use a new port for every datagram, and that must not become a save for each. */
const SAVE_PEER_MS = 1000;

/** The counters count datagrams, and start from 0 with each run. */
interface TrafficState {
  rxCount: number;
  fwdCount: number;
  rejectCount: number;
  lastPeer: Peer | null;
  /** The last sender to have a command carried out. */
  commander: Peer | null;
  /** The last to ask for the board's replies, with a PING. */
  listener: Peer | null;
}

export type Traffic = ReturnType<typeof createTraffic>;

export const formatPeer = ({ host, port }: Peer): string => `${host}:${port}`;

export const isSamePeer = (a: Peer | null, b: Peer | null): boolean =>
  a?.host === b?.host && a?.port === b?.port;

export function createTraffic({ clock, atoms, library }: Context) {
  /** Changed in place on the hot path; call `changed` afterwards. */
  const state: TrafficState = {
    rxCount: 0,
    fwdCount: 0,
    rejectCount: 0,
    lastPeer: null,
    commander: null,
    listener: null,
  };
  const stateAtom = atom({ ...state });
  const publish = createDeferred(clock, PUBLISH_MS, () => atoms.set(stateAtom, { ...state }));
  const save = createDeferred(clock, SAVE_PEER_MS, saveNow);

  function saveNow(): void {
    const { lastPeer } = state;
    if (!isSamePeer(lastPeer, library.remote.get().lastPeer)) library.remote.update({ lastPeer });
  }

  atoms.sub(library.remote.atom, () => {
    if (state.lastPeer || !library.remote.get().lastPeer) return;
    state.lastPeer = library.remote.get().lastPeer;
    atoms.set(stateAtom, { ...state });
  });

  return {
    atom: stateAtom,
    state,
    changed: publish.request,
    saveNow,
    setLastPeer(peer: Peer): void {
      if (isSamePeer(state.lastPeer, peer)) return;
      state.lastPeer = peer;
      save.request();
    },
  };
}
