import { atom, type Atom } from 'jotai/vanilla';
import { reflect, steerableChannels } from '../../../model/wiring';
import type { Context } from '../../context';
import { CENTRE_US, type Target } from '../../../model/pose';
import { clamp, outside } from '../../../support/check';
import { DONE, refuse, type Result } from '../../../support/result';
import { createChannelStates } from './channelStates';
import { homeAll } from './homeAll';
import { createLiveSliders } from './liveSliders';
import type { ChannelView } from './rowPublisher';

export const NONE_ENABLED = refuse('Switch on at least one channel first');

export interface Control {
  channelAtom(channel: number): Atom<ChannelView>;
  timeMsAtom: Atom<number>;
  liveAtom: Atom<boolean>;
  /** The largest pulse change that Send all or the last slider move makes, over the move time. */
  speedUsPerMsAtom: Atom<number>;
  homingAtom: Atom<boolean>;
  setEnabled(channel: number, enabled: boolean): void;
  /**
   * Live sends it unless `send` is false, as for a field that lost focus. A value outside the
   * limits is clamped and not sent, and the refusal is the field's error.
   */
  setPulse(channel: number, pulseUs: number, options?: { send: boolean }): Result;
  /** The channel whose slider is under a finger, or null. Meanwhile the atoms change less often. */
  hold(channel: number | null): void;
  nudge(channel: number, deltaUs: number): Result;
  /** To 1500, or as near as the limits allow. */
  centre(channel: number): Result;
  setTimeMs(timeMs: number): Result;
  setLive(live: boolean): void;
  enabledTargets(): Target[];
  /** The enabled channels or, with none enabled, those that have been moved. */
  presentTargets(): Target[];
  sendAll(): Result;
  homeAll(): Result;
  saveNow(): void;
}

export function createControl(context: Context): Control {
  const { atoms, library, joints, connection, motion } = context;
  const states = createChannelStates(context);
  const { rows } = states;
  const live = createLiveSliders(context, states);
  const timeMsAtom = atom((get) => get(library.control.atom).timeMs);
  const homingAtom = atom(false);

  const changeUs = ({ channel, pulseUs }: Target): number =>
    Math.abs(pulseUs - (motion.board.commandedPose()[channel] ?? CENTRE_US));

  function setPulse(channel: number, wantedUs: number, options?: { send: boolean }): Result {
    const { profile, channels: wiredJoints } = joints.wiring();
    const found = wiredJoints.get(channel);
    if (!found) return refuse(outside('channel', channel, profile.channels));
    if (found.leader) return refuse(`channel ${channel} mirrors channel ${found.leader.channel}`);
    if (!Number.isInteger(wantedUs)) return refuse('the pulse must be a whole number');

    const pulseUs = clamp(wantedUs, found.rangeUs);
    rows.noteChange(changeUs({ channel, pulseUs }));
    const sends = pulseUs === wantedUs && options?.send !== false && library.control.get().live;
    if (sends && connection.isConnected()) live.send(channel, pulseUs);
    states.setPulse(channel, pulseUs);
    for (const follower of found.followers) {
      states.setPulse(follower.channel, reflect(pulseUs, found.joint, follower));
    }
    rows.publishNow(channel);
    return pulseUs === wantedUs ? DONE : refuse(outside('pulse', wantedUs, found.rangeUs));
  }

  function setNear(channel: number, pulseUs: number): Result {
    const rangeUs = joints.wiring().channels.get(channel)?.rangeUs;
    return setPulse(channel, rangeUs ? clamp(pulseUs, rangeUs) : pulseUs);
  }

  const targetsWhere = (wanted: (view: ChannelView) => boolean): Target[] =>
    steerableChannels(joints.wiring())
      .map(({ joint }) => states.get(joint.channel))
      .filter(wanted)
      .map(({ channel, pulseUs }) => ({ channel, pulseUs }));

  const enabledTargets = (): Target[] => targetsWhere(({ enabled }) => enabled);

  return {
    channelAtom: rows.atomOf,
    timeMsAtom,
    liveAtom: atom((get) => get(library.control.atom).live),
    speedUsPerMsAtom: atom((get) => {
      const enabled = steerableChannels(get(joints.wiringAtom))
        .map(({ joint }) => get(rows.atomOf(joint.channel)))
        .filter((view) => view.enabled);
      return Math.max(get(rows.lastChangeUsAtom), ...enabled.map(changeUs)) / get(timeMsAtom);
    }),
    homingAtom,
    setEnabled: states.setEnabled,
    setPulse,
    hold: states.hold,
    nudge: (channel, deltaUs) => setNear(channel, states.get(channel).pulseUs + deltaUs),
    centre: (channel) => setNear(channel, CENTRE_US),
    setTimeMs: (timeMs) => library.control.update({ timeMs }),
    setLive(on) {
      if (!on) live.cancel();
      library.control.update({ live: on });
    },
    enabledTargets,
    presentTargets() {
      const enabled = enabledTargets();
      const commanded = motion.board.commandedPose();
      return enabled.length > 0
        ? enabled
        : targetsWhere(({ channel, pulseUs }) => channel in commanded || pulseUs !== CENTRE_US);
    },
    sendAll() {
      const targets = enabledTargets();
      if (targets.length === 0) return NONE_ENABLED;
      rows.noteChange(Math.max(...targets.map(changeUs)));
      const sent = motion.move({ targets, timeMs: library.control.get().timeMs });
      rows.publishNow();
      return sent;
    },
    homeAll: () => homeAll(context, (homing) => atoms.set(homingAtom, homing)),
    saveNow: states.saveNow,
  };
}
