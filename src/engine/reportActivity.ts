import { atom, type Atom } from 'jotai/vanilla';
import type { Activity, Background } from '../ports/background';
import type { Wiring } from '../model/wiring';
import { decodeText } from '../support/text';
import { DRIVERS } from './drivers';
import type { Context } from './context';
import type { Remote } from './inputs/udp/createRemote';

function stopTextOf({ profile, channels, neutrals }: Wiring): string {
  const order = { channels: [...channels.keys()], halted: [], neutrals, endsProgram: true };
  return DRIVERS[profile.firmware](profile).stop(order).map(decodeText).join('');
}

/** Tells the platform what needs keeping alive. */
export function reportActivity(
  { atoms, library, joints, connection, motion, runs }: Context,
  background: Background,
  remote: Remote,
  /** Each is true while its kind of recording is under way. */
  recordingAtoms: Atom<boolean>[],
): void {
  const drivenAtom = atom(false);
  const noteDriven = (): void => atoms.set(drivenAtom, motion.board.wasDriven());
  motion.events.on('written', noteDriven);
  motion.events.on('idle', noteDriven);
  const activityAtom = atom((get): Activity => {
    const { enabled, port } = get(library.remote.atom);
    const { status, address } = get(remote.serverAtom);
    return {
      remoteEnabled: enabled,
      remoteAddress: status === 'listening' && address ? `${address.host}:${port}` : null,
      connected: get(connection.sessionAtom).state === 'connected',
      playing: get(motion.busyAtom) || get(runs.playingAtom),
      recording: recordingAtoms.some((one) => get(one)),
      stopText: get(drivenAtom) ? stopTextOf(get(joints.wiringAtom)) : null,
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
