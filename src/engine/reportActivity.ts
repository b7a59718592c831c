import { atom, type Atom } from 'jotai/vanilla';
import type { Activity, Background } from '../ports/background';
import type { Context } from './context';
import type { Screens } from './inputs/screens';
import type { Remote } from './inputs/udp/createRemote';

/** Tells the platform what needs keeping alive. */
export function reportActivity(
  { atoms, library, connection, motion, runs }: Context,
  background: Background,
  { remote, screens }: { remote: Remote; screens: Screens },
  /** Each is true while its kind of recording is under way. */
  recordingAtoms: Atom<boolean>[],
  isSendingAtom: Atom<boolean>,
): void {
  const activityAtom = atom((get): Activity => {
    const { enabled, shares, port } = get(library.remote.atom);
    const { status, address } = get(remote.serverAtom);
    return {
      remoteEnabled: enabled || shares,
      remoteAddress:
        (status === 'listening' || shares) && address ? `${address.host}:${port}` : null,
      hasGuests: get(screens.viewersAtom).some(({ guest }) => guest),
      connected: get(connection.sessionAtom).state === 'connected',
      playing: get(motion.busyAtom) || get(runs.playingAtom) || get(isSendingAtom),
      recording: recordingAtoms.some((one) => get(one)),
    };
  });
  let lastReport = '';

  function report(): void {
    const text = JSON.stringify(atoms.get(activityAtom));
    if (text !== lastReport) background.report(atoms.get(activityAtom));
    lastReport = text;
  }
  atoms.sub(activityAtom, report);
  report();
}
