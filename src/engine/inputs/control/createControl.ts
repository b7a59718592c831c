import { atom } from 'jotai/vanilla';
import { nearestStepUs } from '../../../model/boards/board';
import { cappedTimeMs, exactly } from '../../../model/joints/travel';
import {
  nudgeUs,
  reflect,
  resolveTargets,
  scaleAt,
  steerableChannels,
} from '../../../model/joints/wiring';
import type { Context } from '../../context';
import type { Target } from '../../../model/poses/pose';
import type { ChannelState } from '../../../model/controlState';
import { createListeners } from '../../../support/listeners';
import { clamp, outside } from '../../../support/range';
import { DONE, refuse, type Result } from '../../../support/result';
import { createChannelStates } from './channelStates';
import { SCREENS } from '../../motion/inputs';
import { homeAll } from './homeAll';
import { createLiveSliders } from './liveSliders';

export const NONE_ENABLED = refuse('Switch on at least one channel first');
export const NONE_MOVED = refuse('Move a slider or switch on a channel first');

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
  let lastSpeed: { change: number; capMs: number; isLive?: boolean } = { change: 0, capMs: 0 };
  let lastSetChannel: number | null = null;

  atoms.sub(library.control.atom, changes.notify);
  atoms.sub(joints.wiringAtom, changes.notify);
  motion.events.on('progressed', changes.notify);
  motion.events.on('halted', changes.notify);

  /** The largest change that these targets make, and the least time that the caps allow for it. */
  function measure(targets: Target[]): typeof lastSpeed {
    const commanded = motion.board.commandedPose();
    const fromUs = (channel: number): number => commanded[channel] ?? states.homeOf(channel);
    const withMirrors = resolveTargets(joints.wiring(), targets);
    return {
      change: Math.max(
        0,
        ...targets.map(
          ({ channel, pulseUs }) =>
            Math.abs(pulseUs - fromUs(channel)) / scaleAt(joints.wiring(), channel).usPerUnit,
        ),
      ),
      capMs: cappedTimeMs(
        joints.wiring(),
        withMirrors.ok ? withMirrors.value : targets,
        (channel) => exactly(fromUs(channel)),
      ),
    };
  }
  const speedOf = ({ change, capMs, isLive }: typeof lastSpeed): number =>
    change / Math.max(capMs, isLive ? live.timeMs() : library.control.get().timeMs);

  function setPulse(channel: number, askedUs: number, options?: { send: boolean }): Result {
    const { profile, channels: wiredJoints } = joints.wiring();
    const found = wiredJoints.get(channel);
    if (!found) return refuse(outside('channel', channel, profile.channels));
    if (found.leader) return refuse(`channel ${channel} mirrors channel ${found.leader.channel}`);
    if (!Number.isFinite(askedUs)) return refuse('the pulse must be a number');

    const wantedUs = nearestStepUs(askedUs, profile.unit.range);
    const pulseUs = clamp(wantedUs, found.rangeUs);
    lastSetChannel = channel;
    const sends = pulseUs === wantedUs && options?.send !== false && library.control.get().live;
    lastSpeed = { ...measure([{ channel, pulseUs }]), isLive: sends };
    if (sends && connection.isConnected()) live.send(channel, pulseUs);
    const mirrors = found.followers.map((follower) => ({
      channel: follower.channel,
      pulseUs: reflect(pulseUs, found.joint, follower),
    }));
    states.follow([{ channel, pulseUs }, ...mirrors]);
    changes.notify();
    return pulseUs === wantedUs ? DONE : refuse(found.scale.outside(wantedUs, found.rangeUs));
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
    /** The largest change that Send all or the last slider move makes, in the robot's unit, over the move time. */
    speedPerMs: () => Math.max(speedOf(lastSpeed), speedOf(measure(enabledTargets()))),
    /** Fires when a row or the speed may have changed. */
    onChange: changes.add,
    homingAtom,
    setEnabled: states.setEnabled,
    /**
     * Live sends it unless `send` is false, as for a field that lost focus. A value outside the
     * limits is clamped and not sent, and the refusal is the field's error.
     */
    setPulse,
    /** In the robot's unit. */
    nudge(channel: number, by: number): Result {
      const { pulseUs } = states.get(channel);
      const { show, read } = scaleAt(joints.wiring(), channel);
      return setNear(
        channel,
        pulseUs + nudgeUs(joints.wiring(), read(show(pulseUs) + by) - pulseUs),
      );
    },
    /** To the joint's home. */
    centre: (channel: number) => setNear(channel, states.homeOf(channel)),
    setTimeMs: (timeMs: number) => library.control.update({ timeMs }),
    /** Null follows the move time. */
    setLiveTimeMs: (liveTimeMs: number | null) => library.control.update({ liveTimeMs }),
    setLive(on: boolean): void {
      if (!on) live.cancel();
      library.control.update({ live: on });
    },
    enabledTargets,
    /** The enabled channels or, with none enabled, those that have been moved. */
    presentTargets({ withNamed = false } = {}) {
      const enabled = enabledTargets();
      if (enabled.length > 0) return enabled;
      const commanded = motion.board.commandedPose();
      return targetsWhere(({ channel, pulseUs }) => {
        const wired = joints.wiring().channels.get(channel)!;
        if (withNamed && wired.joint.name !== '' && !wired.isWheel) return true;
        return channel in commanded || pulseUs !== wired.joint.homeUs;
      });
    },
    sendAll() {
      const targets = enabledTargets();
      if (targets.length === 0) return NONE_ENABLED;
      lastSpeed = measure(targets);
      return motion.move({ targets, timeMs: library.control.get().timeMs });
    },
    homeAll: (starter = SCREENS) =>
      homeAll(context, starter, (homing) => atoms.set(homingAtom, homing)),
    saveNow: states.saveNow,
  };
}
