import { atom, type Atom } from 'jotai/vanilla';
import { BOARD_PROFILES } from '../boards/profiles';
import { ChannelSetupsSchema, type ChannelSetup } from '../model/channelSetup';
import type { Stored } from '../stored/createStored';
import { check } from '../support/check';
import { DONE, type Result } from '../support/result';
import type { Store } from '../support/store';
import { buildRig, type Rig } from './rig';

export interface Channels {
  rigAtom: Atom<Rig>;
  rig(): Rig;
  save(setup: ChannelSetup): Result;
}

export function createChannels(stored: Stored, store: Store): Channels {
  const profileAtom = atom((get) => BOARD_PROFILES[get(stored.settings.atom).board]);
  const rigAtom = atom((get) => buildRig(get(profileAtom), get(stored.channels.atom)));

  return {
    rigAtom,
    rig: () => store.get(rigAtom),
    save(setup) {
      const others = stored.channels.all().filter(({ channel }) => channel !== setup.channel);
      const checked = check(ChannelSetupsSchema, [...others, setup]);
      if (!checked.ok) return checked;
      stored.channels.put(setup);
      return DONE;
    },
  };
}
