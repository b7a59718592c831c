import isEqual from 'fast-deep-equal';
import { atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';
import { BOARD_PROFILES, type BoardProfile } from '../../model/boards/board';
import { JointsSchema, type Joint } from '../../model/joints/joint';
import { withConsequences } from '../../model/joints/refit';
import type { Library } from './createLibrary';
import { check } from '../../support/check';
import { DONE, type Result } from '../../support/result';
import type { Atoms } from '../context';
import { buildWiring, type Wiring } from '../../model/joints/wiring';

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
  const unitAtom = atom((get) => get(library.settings.atom).unit);
  const wiringAtom = atom((get) =>
    buildWiring(
      get(profileAtom),
      get(library.joints.atom),
      get(library.setAside.locksAtom),
      get(unitAtom),
    ),
  );

  return {
    wiringAtom,
    wiring: (): Wiring => atoms.get(wiringAtom),
    /** A joint that is given another's channel changes places with it. Nothing is moved. */
    save(...given: Joint[]): Result {
      const changed = withConsequences(atoms.get(wiringAtom), given);
      const others = library.joints
        .all()
        .filter(({ id }) => !changed.some((joint) => joint.id === id));
      const checked = check(JointsSchema, [...others, ...changed]);
      if (!checked.ok) return checked;
      library.joints.put(...changed);
      return DONE;
    },
  };
}
