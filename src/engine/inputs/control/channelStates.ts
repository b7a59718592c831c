import { CENTRE_US } from '../../../model/poses/pose';
import type { ChannelState } from '../../../model/preferences';
import { isContinuous, reflect } from '../../../model/joints/wiring';
import { clamp } from '../../../support/check';
import type { Context } from '../../context';
import { createThrottle } from '../../timing/throttle';

/** A drag or a stream must not become a save for each move. */
const SAVE_MS = 1000;

/** Each row's switch and slider. */
export type ChannelStates = ReturnType<typeof createChannelStates>;

export function createChannelStates({ clock, atoms, library, joints, motion }: Context) {
  /** By joint id, so that a row goes with its joint to another channel. */
  let states = new Map<number, ChannelState>();
  // A plain copy, since it is read for every move.
  let wiring = joints.wiring();
  let savedJson = '[]';
  let moved = new Set<number>();

  const homeOf = (channel: number): number =>
    joints.wiring().channels.get(channel)?.joint.homeUs ?? CENTRE_US;

  const idAt = (channel: number): number => wiring.channels.get(channel)?.joint.id ?? channel;

  function get(channel: number): ChannelState {
    let state = states.get(idAt(channel));
    if (!state)
      states.set(idAt(channel), (state = { channel, enabled: false, pulseUs: homeOf(channel) }));
    state.channel = channel;
    return state;
  }

  function saveNow(): void {
    const channels = [...states]
      .filter(([id, { enabled, pulseUs }]) => {
        const wired = wiring.joints.get(id);
        return !wired?.leader && (enabled || pulseUs !== (wired?.joint.homeUs ?? CENTRE_US));
      })
      .map(([id, state]) => ({ ...state, channel: id }))
      .sort((a, b) => a.channel - b.channel);
    if (JSON.stringify(channels) === savedJson) return;
    savedJson = JSON.stringify(channels);
    library.control.update({ channels });
  }

  /** A row that was never moved stays at its home, and a wheel's starts at its neutral. */
  function fitToWiring(): void {
    const commanded = motion.board.commandedPose();
    const { channels } = (wiring = joints.wiring());
    for (const [channel, wired] of channels) {
      const state = get(channel);
      const isUntouched = !moved.has(wired.joint.id) || isContinuous(wired);
      if (isUntouched && !(channel in commanded)) state.pulseUs = wired.joint.homeUs;
      state.pulseUs = clamp(state.pulseUs, wired.rangeUs);
    }
    for (const [channel, { joint, leader }] of channels) {
      if (leader) get(channel).pulseUs = reflect(get(leader.channel).pulseUs, leader, joint);
    }
  }

  /** Takes on what was loaded or imported, or belongs to the robot that was opened. */
  function adoptStored(): void {
    const { channels } = library.control.get();
    savedJson = JSON.stringify(channels);
    states = new Map(channels.map((state) => [state.channel, { ...state }]));
    moved = new Set(states.keys());
    fitToWiring();
  }

  const save = createThrottle(clock, SAVE_MS, saveNow);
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
      get(channel).enabled = enabled;
      saveNow();
    },
    /** Cheap enough for every move. */
    setPulse(channel: number, pulseUs: number): void {
      get(channel).pulseUs = pulseUs;
      moved.add(idAt(channel));
      save.request();
    },
  };
}
