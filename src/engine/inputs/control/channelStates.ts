import { CENTRE_US } from '../../../model/pose';
import type { ChannelState } from '../../../model/preferences';
import { clamp } from '../../../support/check';
import type { Context } from '../../context';
import { createThrottle } from '../../timing/throttle';

/** A drag or a stream must not become a save for each move. */
const SAVE_MS = 1000;

/** Each row's switch and slider. */
export interface ChannelStates {
  get(channel: number): ChannelState;
  setEnabled(channel: number, enabled: boolean): void;
  /** Cheap enough for every move. */
  setPulse(channel: number, pulseUs: number): void;
  /** Saves what is still waiting to be. */
  saveNow(): void;
}

export function createChannelStates({ clock, atoms, library, joints }: Context): ChannelStates {
  let states = new Map<number, ChannelState>();
  let savedJson = '[]';

  function get(channel: number): ChannelState {
    let state = states.get(channel);
    if (!state) states.set(channel, (state = { channel, enabled: false, pulseUs: CENTRE_US }));
    return state;
  }

  function saveNow(): void {
    const channels = [...states.values()]
      .filter(({ enabled, pulseUs }) => enabled || pulseUs !== CENTRE_US)
      .sort((a, b) => a.channel - b.channel);
    if (JSON.stringify(channels) === savedJson) return;
    savedJson = JSON.stringify(channels);
    library.control.update({ channels: channels.map((state) => ({ ...state })) });
  }

  function keepWithinLimits(): void {
    for (const [channel, { rangeUs }] of joints.wiring().channels) {
      get(channel).pulseUs = clamp(get(channel).pulseUs, rangeUs);
    }
  }

  const save = createThrottle(clock, SAVE_MS, saveNow);
  atoms.sub(joints.wiringAtom, keepWithinLimits);
  // Takes on what was loaded or imported.
  atoms.sub(library.control.atom, () => {
    const { channels } = library.control.get();
    if (JSON.stringify(channels) === savedJson) return;
    savedJson = JSON.stringify(channels);
    states = new Map(channels.map((state) => [state.channel, { ...state }]));
    keepWithinLimits();
  });

  return {
    get,
    saveNow,
    setEnabled(channel, enabled) {
      get(channel).enabled = enabled;
      saveNow();
    },
    setPulse(channel, pulseUs) {
      get(channel).pulseUs = pulseUs;
      save.request();
    },
  };
}
