import { atom, type Atom, type PrimitiveAtom } from 'jotai/vanilla';
import type { Context } from '../context';
import { ANY_CHANNEL, CENTRE_US } from '../model/pose';
import type { ChannelState } from '../model/preferences';
import { clamp } from '../support/check';
import { createDeferred, createThrottle } from '../support/throttle';

/** Moves from other sources reach the screen about 30 times a second, and the disk seldom. */
const FOLLOW_PUBLISH_MS = 33;
const FOLLOW_SAVE_MS = 2000;
const DRAG_SAVE_MS = 250;

export interface ChannelView extends ChannelState {
  /** False until the servo has been commanded, and again after anything that may have moved it. */
  positionKnown: boolean;
}

/** Each row of the Control screen: an atom to itself, so that one slider redraws one row. */
export interface ChannelStates {
  atomOf(channel: number): Atom<ChannelView>;
  get(channel: number): ChannelView;
  setEnabled(channel: number, enabled: boolean): void;
  /** The user's own change, shown at once. */
  setPulse(channel: number, pulseUs: number): void;
  /** A move from elsewhere. Cheap enough for every line. */
  follow(channel: number, pulseUs: number): void;
  /** Saves what is still waiting to be. */
  saveNow(): void;
}

export function createChannelStates(context: Context): ChannelStates {
  const { clock, store, stored, channels, motion } = context;
  const views = Array.from({ length: ANY_CHANNEL.max + 1 }, (_, channel): ChannelView => ({
    channel,
    enabled: false,
    pulseUs: CENTRE_US,
    positionKnown: false,
  }));
  const atoms = views.map((view) => atom({ ...view }));
  const viewOf = (channel: number): ChannelView => views[channel] as ChannelView;
  const atomOf = (channel: number): PrimitiveAtom<ChannelView> =>
    atoms[channel] as PrimitiveAtom<ChannelView>;
  let savedStates = stored.control.get().channels;
  let saving = false;

  function publish(view: ChannelView): void {
    view.positionKnown = motion.board.positions.estimateUs(view.channel, 0) !== null;
    const shown = store.get(atomOf(view.channel));
    const same =
      shown.pulseUs === view.pulseUs &&
      shown.enabled === view.enabled &&
      shown.positionKnown === view.positionKnown;
    if (!same) store.set(atomOf(view.channel), { ...view });
  }

  function saveNow(): void {
    const states = views
      .filter(({ enabled, pulseUs }) => enabled || pulseUs !== CENTRE_US)
      .map(({ channel, enabled, pulseUs }) => ({ channel, enabled, pulseUs }));
    if (JSON.stringify(states) === JSON.stringify(savedStates)) return;
    saving = true;
    stored.control.update({ channels: states });
    saving = false;
  }

  function keepWithinLimits(): void {
    for (const { setup, rangeUs } of channels.rig().channels.values()) {
      const view = viewOf(setup.channel);
      view.pulseUs = clamp(view.pulseUs, rangeUs);
    }
    views.forEach(publish);
  }

  /** Takes on what was loaded or imported. */
  function adoptStored(): void {
    const states = stored.control.get().channels;
    const unchanged = JSON.stringify(states) === JSON.stringify(savedStates);
    savedStates = states;
    if (saving || unchanged) return;
    for (const view of views) {
      const state = states.find(({ channel }) => channel === view.channel);
      Object.assign(view, state ?? { enabled: false, pulseUs: CENTRE_US });
    }
    keepWithinLimits();
  }

  const publishSoon = createDeferred(clock, FOLLOW_PUBLISH_MS, () => views.forEach(publish));
  const saveFollowed = createDeferred(clock, FOLLOW_SAVE_MS, saveNow);
  const saveDragged = createThrottle(clock, DRAG_SAVE_MS, saveNow);
  store.sub(stored.control.atom, adoptStored);
  store.sub(channels.rigAtom, keepWithinLimits);
  motion.events.on('progressed', publishSoon.request);
  motion.events.on('halted', publishSoon.request);

  return {
    atomOf,
    get: viewOf,
    saveNow,
    setEnabled(channel, enabled) {
      viewOf(channel).enabled = enabled;
      publish(viewOf(channel));
      saveNow();
    },
    setPulse(channel, pulseUs) {
      viewOf(channel).pulseUs = pulseUs;
      publish(viewOf(channel));
      saveDragged.request();
    },
    follow(channel, pulseUs) {
      viewOf(channel).pulseUs = pulseUs;
      saveFollowed.request();
    },
  };
}
