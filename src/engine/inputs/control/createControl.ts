import { atom } from 'jotai/vanilla';
import { reflect, steerableChannels } from '../../../model/wiring';
import type { Context } from '../../context';
import { CENTRE_US, type Target } from '../../../model/pose';
import type { ChannelState } from '../../../model/preferences';
import { createListeners } from '../../../support/listeners';
import { clamp, outside } from '../../../support/check';
import { DONE, refuse, type Result } from '../../../support/result';
import { createChannelStates } from './channelStates';
import { homeAll } from './homeAll';
import { createLiveSliders } from './liveSliders';

export const NONE_ENABLED = refuse('Switch on at least one channel first');

export interface ControlRow extends ChannelState {
  /** False until the servo has been commanded, and again after anything that may have moved it. */
  positionKnown: boolean;
  /** The last row that was moved from a screen. */
  wasSetLast: boolean;
}

export type Control = ReturnType<typeof createControl>;

export function createControl(context: Context) {
  const { atoms, library, joints, connection, motion } = context;
  const states = createChannelStates(context);
  const live = createLiveSliders(context, states);
  const homingAtom = atom(false);
  const changes = createListeners();
  let lastChangeUs = 0;
  let lastSetChannel: number | null = null;

  atoms.sub(library.control.atom, changes.notify);
  atoms.sub(joints.wiringAtom, changes.notify);
  motion.events.on('progressed', changes.notify);
  motion.events.on('halted', changes.notify);

  const changeUs = ({ channel, pulseUs }: Target): number =>
    Math.abs(pulseUs - (motion.board.commandedPose()[channel] ?? CENTRE_US));

  function setPulse(channel: number, wantedUs: number, options?: { send: boolean }): Result {
    const { profile, channels: wiredJoints } = joints.wiring();
    const found = wiredJoints.get(channel);
    if (!found) return refuse(outside('channel', channel, profile.channels));
    if (found.leader) return refuse(`channel ${channel} mirrors channel ${found.leader.channel}`);
    if (!Number.isInteger(wantedUs)) return refuse('the pulse must be a whole number');

    const pulseUs = clamp(wantedUs, found.rangeUs);
    lastChangeUs = changeUs({ channel, pulseUs });
    lastSetChannel = channel;
    const sends = pulseUs === wantedUs && options?.send !== false && library.control.get().live;
    if (sends && connection.isConnected()) live.send(channel, pulseUs);
    states.setPulse(channel, pulseUs);
    for (const follower of found.followers) {
      states.setPulse(follower.channel, reflect(pulseUs, found.joint, follower));
    }
    changes.notify();
    return pulseUs === wantedUs ? DONE : refuse(outside('pulse', wantedUs, found.rangeUs));
  }

  function setNear(channel: number, pulseUs: number): Result {
    const rangeUs = joints.wiring().channels.get(channel)?.rangeUs;
    return setPulse(channel, rangeUs ? clamp(pulseUs, rangeUs) : pulseUs);
  }

  const targetsWhere = (wanted: (state: ChannelState) => boolean): Target[] =>
    steerableChannels(joints.wiring())
      .map(({ joint }) => states.get(joint.channel))
      .filter(wanted)
      .map(({ channel, pulseUs }) => ({ channel, pulseUs }));

  const enabledTargets = (): Target[] => targetsWhere(({ enabled }) => enabled);

  return {
    row: (channel: number): ControlRow => ({
      ...states.get(channel),
      wasSetLast: channel === lastSetChannel,
      positionKnown: motion.board.positions.isKnown(channel),
    }),
    /** The largest pulse change that Send all or the last slider move makes, over the move time. */
    speedUsPerMs: () =>
      Math.max(lastChangeUs, ...enabledTargets().map(changeUs)) / library.control.get().timeMs,
    /** Fires when a row or the speed may have changed. */
    onChange: changes.add,
    homingAtom,
    setEnabled: states.setEnabled,
    /**
     * Live sends it unless `send` is false, as for a field that lost focus. A value outside the
     * limits is clamped and not sent, and the refusal is the field's error.
     */
    setPulse,
    nudge: (channel: number, deltaUs: number) =>
      setNear(channel, states.get(channel).pulseUs + deltaUs),
    /** To 1500, or as near as the limits allow. */
    centre: (channel: number) => setNear(channel, CENTRE_US),
    setTimeMs: (timeMs: number) => library.control.update({ timeMs }),
    setLive(on: boolean): void {
      if (!on) live.cancel();
      library.control.update({ live: on });
    },
    enabledTargets,
    /** The enabled channels or, with none enabled, those that have been moved. */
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
      lastChangeUs = Math.max(...targets.map(changeUs));
      return motion.move({ targets, timeMs: library.control.get().timeMs });
    },
    homeAll: () => homeAll(context, (homing) => atoms.set(homingAtom, homing)),
    saveNow: states.saveNow,
  };
}
