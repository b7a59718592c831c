import isEqual from 'fast-deep-equal';
import { atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';
import { BOARD_PROFILES, type BoardProfile } from '../../model/board';
import { JointsSchema, type Joint } from '../../model/joint';
import type { Library } from './createLibrary';
import { check } from '../../support/check';
import { DONE, type Result } from '../../support/result';
import type { Atoms } from '../context';
import { buildWiring, type Wiring } from '../../model/wiring';

export type Joints = ReturnType<typeof createJoints>;

export function createJoints(library: Library, atoms: Atoms) {
  // A profile that is not the same object gets a new driver.
  const profileAtom = selectAtom(
    library.settings.atom,
    ({ board, chipClocksKHz }): BoardProfile =>
      BOARD_PROFILES[board].chipClocksKHz
        ? { ...BOARD_PROFILES[board], chipClocksKHz }
        : BOARD_PROFILES[board],
    isEqual,
  );
  const wiringAtom = atom((get) =>
    buildWiring(get(profileAtom), get(library.channels.atom), get(library.setAside.locksAtom)),
  );

  return {
    wiringAtom,
    wiring: (): Wiring => atoms.get(wiringAtom),
    save(...changed: Joint[]): Result {
      const others = library.channels
        .all()
        .filter(({ channel }) => !changed.some((joint) => joint.channel === channel));
      const checked = check(JointsSchema, [...others, ...changed]);
      if (!checked.ok) return checked;
      library.channels.put(...changed);
      return DONE;
    },
  };
}
