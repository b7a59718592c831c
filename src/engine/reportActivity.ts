import { atom, type Atom } from 'jotai/vanilla';
import type { Activity, Background } from '../ports/background';
import type { Cancel } from '../support/cancel';
import type { Context } from './context';
import type { Remote } from './inputs/udp/createRemote';

/** Tells the platform what needs keeping alive, and what to write if the engine is lost. */
export function reportActivity(
  { clock, atoms, library, joints, connection, motion, cues }: Context,
  background: Background,
  remote: Remote,
  /** Each is true while its kind of recording is under way. */
  recordingAtoms: Atom<boolean>[],
): void {
  const recordingAtom = atom((get) => recordingAtoms.some((one) => get(one)));
  let moving = false;
  let backlogged = false;
  let lastReport = '';
  let cancelRestCheck: Cancel | null = null;

  function report(): void {
    const { enabled, port } = library.remote.get();
    const { status, address } = atoms.get(remote.serverAtom);
    const connected = connection.isConnected();
    const playing = backlogged || atoms.get(cues.runningAtom);
    const activity: Activity = {
      remoteEnabled: enabled,
      remoteAddress: status === 'listening' && address ? `${address.host}:${port}` : null,
      connected,
      playing,
      recording: atoms.get(recordingAtom),
      stopText: connected && (moving || atoms.get(cues.runningAtom)) ? motion.stopText() : null,
    };
    const text = JSON.stringify(activity);
    if (text !== lastReport) background.report(activity);
    lastReport = text;
  }

  function checkForRest(): void {
    if (cancelRestCheck || !moving) return;
    const restsAtMs = motion.board.restsAtMs();
    if (clock.nowMs() >= restsAtMs) {
      moving = false;
      report();
    } else if (restsAtMs < Infinity) {
      cancelRestCheck = clock.at(restsAtMs, () => {
        cancelRestCheck = null;
        checkForRest();
      });
    }
  }

  function checkForBacklog(): void {
    if (backlogged || !motion.isBacklogged()) return;
    backlogged = true;
    report();
  }

  motion.events.on('starting', () => {
    if (moving) return;
    moving = true;
    report();
  });
  motion.events.on('progressed', checkForBacklog);
  motion.events.on('held', checkForBacklog);
  motion.events.on('idle', () => {
    if (backlogged && !motion.isBacklogged()) {
      backlogged = false;
      report();
    }
    checkForRest();
  });
  motion.events.on('stopTextChanged', report);
  motion.events.on('halted', () => {
    cancelRestCheck?.();
    cancelRestCheck = null;
  });
  connection.events.on('closed', () => (moving = backlogged = false));
  // A channel that was left off centre may have been declared a wheel, or no longer be one.
  atoms.sub(joints.wiringAtom, () => {
    moving ||= clock.nowMs() < motion.board.restsAtMs();
    report();
    checkForRest();
  });

  const watched: Atom<unknown>[] = [
    library.remote.atom,
    remote.serverAtom,
    connection.sessionAtom,
    cues.runningAtom,
    recordingAtom,
  ];
  for (const one of watched) atoms.sub(one, report);
  report();
}
