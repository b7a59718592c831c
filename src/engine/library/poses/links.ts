import type { NamedPose } from '../../../model/poses/namedPose';
import type { Sequence } from '../../../model/sequences/sequence';
import { StepList } from '../../../model/sequences/stepList';
import { relinked, type StepPage } from '../../../model/sequences/stepPage';
import type { Work } from '../../../support/work';
import type { Context } from '../../context';
import { runInSlices } from '../../timing/slices';
import type { Sequences } from '../sequences/createSequences';

/**
 * A linked step holds its pose's values, so that nothing which reads steps needs the library. This
 * keeps them true, whichever of the two has changed: by teaching, Undo, an import, or a kill between
 * two saves.
 */
export function createLinks({ clock, atoms, library }: Context, sequences: Sequences) {
  /** The poses that a list or a page is known to agree with. */
  const agreed = new WeakMap<StepList | StepPage, readonly NamedPose[]>();
  const isBehind = ({ steps }: Sequence): boolean => agreed.get(steps) !== library.poses.all();
  let isCatchingUp = false;
  let caughtUp = Promise.resolve();

  function* catchUp({ id, steps }: Sequence): Work<void> {
    const poses = library.poses.all();
    const pages = [...steps.pages];
    for (const [index, page] of pages.entries()) {
      if (!page.columns.links || agreed.get(page) === poses) continue;
      pages[index] = relinked(page, (poseId) => library.poses.find(poseId)?.values);
      agreed.set(pages[index], poses);
      yield;
      if (library.poses.all() !== poses || library.sequences.find(id)?.steps !== steps) return;
    }
    const isSame = pages.every((page, index) => page === steps.pages[index]);
    const current = isSame ? steps : new StepList(pages);
    agreed.set(current, poses);
    if (!isSame) sequences.amend(library.sequences.find(id)!, current);
  }

  function* catchAllUp(): Work<void> {
    while (library.sequences.all().some(isBehind)) {
      for (const sequence of library.sequences.all().filter(isBehind)) yield* catchUp(sequence);
    }
    isCatchingUp = false;
  }

  function onChange(): void {
    if (isCatchingUp) return;
    isCatchingUp = true;
    caughtUp = runInSlices(clock, catchAllUp());
  }
  atoms.sub(library.poses.atom, onChange);
  atoms.sub(library.sequences.atom, onChange);

  return { caughtUp: (): Promise<void> => caughtUp };
}
