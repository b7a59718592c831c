import { CENTRE_US } from '../../../model/pose';
import type { ChannelState } from '../../../model/preferences';
import { clamp } from '../../../support/check';
import type { Context } from '../../context';
import { createThrottle } from '../../timing/throttle';

/** A drag or a stream must not become a save for each move. */
const SAVE_MS = 1000;

/** Each row's switch and slider. */
export type ChannelStates = ReturnType<typeof createChannelStates>;

export function createChannelStates({ clock, atoms, library, joints }: Context) {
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
    /** Saves what is still waiting to be. */
    saveNow,
    setEnabled(channel: number, enabled: boolean): void {
      get(channel).enabled = enabled;
      saveNow();
    },
    /** Cheap enough for every move. */
    setPulse(channel: number, pulseUs: number): void {
      get(channel).pulseUs = pulseUs;
      save.request();
    },
  };
}
