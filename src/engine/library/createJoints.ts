import { atom, type Atom } from 'jotai/vanilla';
import { BOARD_PROFILES } from '../../model/board';
import { JointsSchema, type Joint } from '../../model/joint';
import type { Library } from './createLibrary';
import { check } from '../../support/check';
import { DONE, type Result } from '../../support/result';
import type { Atoms } from '../atoms';
import { buildWiring, type Wiring } from '../../model/wiring';

export interface Joints {
  wiringAtom: Atom<Wiring>;
  wiring(): Wiring;
  save(joint: Joint): Result;
}

export function createJoints(library: Library, atoms: Atoms): Joints {
  const profileAtom = atom((get) => BOARD_PROFILES[get(library.settings.atom).board]);
  const wiringAtom = atom((get) => buildWiring(get(profileAtom), get(library.channels.atom)));

  return {
    wiringAtom,
    wiring: () => atoms.get(wiringAtom),
    save(joint) {
      const others = library.channels.all().filter(({ channel }) => channel !== joint.channel);
      const checked = check(JointsSchema, [...others, joint]);
      if (!checked.ok) return checked;
      library.channels.put(joint);
      return DONE;
    },
  };
}
