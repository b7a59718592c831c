import { CENTRE_US, type Target } from '../../../model/poses/pose';
import type { ChannelState } from '../../../model/controlState';
import { reflect } from '../../../model/joints/wiring';
import { clamp } from '../../../support/range';
import type { Context } from '../../context';
import { createThrottle } from '../../timing/throttle';

/** A drag or a stream must not become a save for each move. */
const SAVE_MS = 1000;

interface Row extends Omit<ChannelState, 'channel'> {
  wasMoved: boolean;
}

/** Each row's switch and slider. */
export type ChannelStates = ReturnType<typeof createChannelStates>;

export function createChannelStates({ clock, atoms, library, joints, motion }: Context) {
  /** So that a row goes with its joint to another channel, and outlasts a board that lacks it. */
  let byJointId = new Map<number, Row>();
  const byChannel = new Map<number, Row>();
  let savedJson = '[]';

  const homeOf = (channel: number): number =>
    joints.wiring().channels.get(channel)?.joint.homeUs ?? CENTRE_US;

  function get(channel: number): ChannelState {
    const { enabled = false, pulseUs = CENTRE_US } = byChannel.get(channel) ?? {};
    return { channel, enabled, pulseUs };
  }

  function saveNow(): void {
    const wiring = joints.wiring();
    const channels = [...byJointId]
      .filter(([id, { enabled, pulseUs }]) => {
        const wired = wiring.joints.get(id);
        return !wired?.leader && (enabled || pulseUs !== (wired?.joint.homeUs ?? CENTRE_US));
      })
      .map(([id, { enabled, pulseUs }]) => ({ channel: id, enabled, pulseUs }))
      .sort((a, b) => a.channel - b.channel);
    if (JSON.stringify(channels) === savedJson) return;
    savedJson = JSON.stringify(channels);
    library.control.update({ channels });
  }

  /** A row that was never moved stays at its home, and a wheel's starts at its neutral. */
  function fitToWiring(): void {
    const commanded = motion.board.commandedPose();
    const { channels } = joints.wiring();
    byChannel.clear();
    for (const [channel, wired] of channels) {
      const { id, homeUs } = wired.joint;
      const row = byJointId.get(id) ?? { enabled: false, pulseUs: homeUs, wasMoved: false };
      if ((!row.wasMoved || wired.isWheel) && !(channel in commanded)) row.pulseUs = homeUs;
      row.pulseUs = clamp(row.pulseUs, wired.rangeUs);
      byJointId.set(id, row);
      byChannel.set(channel, row);
    }
    for (const [channel, { joint, leader }] of channels) {
      if (leader)
        byChannel.get(channel)!.pulseUs = reflect(get(leader.channel).pulseUs, leader, joint);
    }
  }

  /** Takes on what was loaded or imported, or belongs to the robot that was opened. */
  function adoptStored(): void {
    const { channels } = library.control.get();
    savedJson = JSON.stringify(channels);
    byJointId = new Map(
      channels.map(({ channel: id, ...row }) => [id, { ...row, wasMoved: true }]),
    );
    fitToWiring();
  }

  const save = createThrottle(clock, SAVE_MS, saveNow);
  fitToWiring();
  atoms.sub(joints.wiringAtom, fitToWiring);
  atoms.sub(library.robots.openIdAtom, adoptStored);
  atoms.sub(library.control.atom, () => {
    if (JSON.stringify(library.control.get().channels) !== savedJson) adoptStored();
  });

  return {
    get,
    homeOf,
    /** Saves what is still waiting to be. */
    saveNow,
    setEnabled(channel: number, enabled: boolean): void {
      const row = byChannel.get(channel);
      if (row) row.enabled = enabled;
      saveNow();
    },
    /** Cheap enough for every move. */
    follow(targets: readonly Target[]): void {
      for (const { channel, pulseUs } of targets) {
        const row = byChannel.get(channel);
        if (!row) continue;
        row.pulseUs = pulseUs;
        row.wasMoved = true;
      }
      if (targets.length > 0) save.request();
    },
  };
}
