import type { Context } from '../../context';
import { ANY_CHANNEL, CENTRE_US } from '../../../model/pose';
import { clamp } from '../../../support/check';
import { createDeferred, createThrottle } from '../../timing/throttle';
import { createRowPublisher, type ChannelView, type RowPublisher } from './rowPublisher';

/** A drag, and moves from other sources, reach the disk seldom. */
const FOLLOW_SAVE_MS = 2000;
const KEY_SAVE_MS = 250;

/** Each row of the Control screen. */
export interface ChannelStates {
  rows: RowPublisher;
  get(channel: number): ChannelView;
  setEnabled(channel: number, enabled: boolean): void;
  /** The user's own change. The caller publishes it. */
  setPulse(channel: number, pulseUs: number): void;
  /** A move from elsewhere. Cheap enough for every line. */
  follow(channel: number, pulseUs: number): void;
  /** The channel whose slider is under a finger, or null. */
  hold(channel: number | null): void;
  /** Saves what is still waiting to be. */
  saveNow(): void;
}

export function createChannelStates(context: Context): ChannelStates {
  const { clock, atoms, library, joints, motion } = context;
  const views = Array.from({ length: ANY_CHANNEL.max + 1 }, (_, channel): ChannelView => ({
    channel,
    enabled: false,
    pulseUs: CENTRE_US,
    positionKnown: false,
  }));
  const rows = createRowPublisher(context, views);
  const viewOf = (channel: number): ChannelView => views[channel] as ChannelView;
  let savedStates = library.control.get().channels;
  let saving = false;

  function saveNow(): void {
    const states = views
      .filter(({ enabled, pulseUs }) => enabled || pulseUs !== CENTRE_US)
      .map(({ channel, enabled, pulseUs }) => ({ channel, enabled, pulseUs }));
    if (JSON.stringify(states) === JSON.stringify(savedStates)) return;
    saving = true;
    library.control.update({ channels: states });
    saving = false;
  }

  function keepWithinLimits(): void {
    for (const { joint, rangeUs } of joints.wiring().channels.values()) {
      const view = viewOf(joint.channel);
      view.pulseUs = clamp(view.pulseUs, rangeUs);
    }
    rows.publishNow();
  }

  /** Takes on what was loaded or imported. */
  function adoptStored(): void {
    const states = library.control.get().channels;
    const unchanged = JSON.stringify(states) === JSON.stringify(savedStates);
    savedStates = states;
    if (saving || unchanged) return;
    for (const view of views) {
      const state = states.find(({ channel }) => channel === view.channel);
      Object.assign(view, state ?? { enabled: false, pulseUs: CENTRE_US });
    }
    keepWithinLimits();
  }

  const saveFollowed = createDeferred(clock, FOLLOW_SAVE_MS, saveNow);
  const saveTyped = createThrottle(clock, KEY_SAVE_MS, saveNow);
  atoms.sub(library.control.atom, adoptStored);
  atoms.sub(joints.wiringAtom, keepWithinLimits);
  motion.events.on('progressed', rows.publishSoon);
  motion.events.on('halted', rows.publishSoon);

  return {
    rows,
    get: viewOf,
    saveNow,
    setEnabled(channel, enabled) {
      viewOf(channel).enabled = enabled;
      rows.publishNow();
      saveNow();
    },
    setPulse(channel, pulseUs) {
      viewOf(channel).pulseUs = pulseUs;
      (rows.isHeld() ? saveFollowed : saveTyped).request();
    },
    hold(channel) {
      rows.hold(channel);
      if (channel === null) saveNow();
    },
    follow(channel, pulseUs) {
      viewOf(channel).pulseUs = pulseUs;
      saveFollowed.request();
    },
  };
}
