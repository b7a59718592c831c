import { atom } from 'jotai/vanilla';
import {
  CONTROL_IDS,
  controlOf,
  ControlSchema,
  type Control,
  type ControlId,
} from '../../model/drive/controls';
import type { Pose } from '../../model/poses/pose';
import type { Undo } from '../../support/cancel';
import { check } from '../../support/check';
import { ok, type Result } from '../../support/result';
import type { Context } from '../context';

const UNTOUCHED = CONTROL_IDS.map((id) => controlOf(id));

export type ControlChange = Partial<Control> & Pick<Control, 'id'>;

/** How the open robot's controls are set up. */
export type Controls = ReturnType<typeof createControls>;

export function createControls({ atoms, library }: Context) {
  const allAtom = atom((get) => {
    const entries = [...UNTOUCHED, ...get(library.controls.atom)].map((one) => [one.id, one]);
    return Object.fromEntries(entries) as Record<ControlId, Control>;
  });
  const all = () => atoms.get(allAtom);

  function jointsOf({ job }: Control): number[] {
    if (job?.kind === 'joint') return [job.jointId];
    if (job?.kind === 'mix') return Object.keys(library.mixes.find(job.id)?.low ?? {}).map(Number);
    if (job?.kind !== 'gaits') return [];
    return library.sequences.find(job.high ?? job.low ?? '')?.steps.jointIds ?? [];
  }

  return {
    atom: allAtom,
    all,
    /** The joints that the axes move. */
    jointIds: (): number[] => [...new Set(Object.values(all()).flatMap(jointsOf))],
    /** What a walk ends in. Empty for a robot with no gaits. */
    standPose(wantedId: string | null = null): Pose {
      const ids = Object.values(all()).map(({ job }) => (job?.kind === 'gaits' ? job.stand : null));
      const steps = library.sequences.find(wantedId ?? ids.find(Boolean) ?? '')?.steps;
      return steps?.length ? steps.poseAfter(steps.length - 1) : {};
    },
    change(changes: readonly ControlChange[]): Result<Undo> {
      const robotId = library.robots.openId();
      const before = changes.map(({ id }) => all()[id]);
      const after: Control[] = [];
      for (const change of changes) {
        const checked = check(ControlSchema, { ...all()[change.id], ...change });
        if (!checked.ok) return checked;
        after.push(checked.value);
      }
      library.controls.put(...after);
      return ok(() => library.controls.of(robotId).put(...before));
    },
  };
}
