import { AXIS_IDS, BUTTON_IDS, controlOf, type Control } from '../../model/drive/controls';
import { steerableChannels, type Wiring } from '../../model/joints/wiring';
import type { Jobs } from './jobs';

/** The first joints on the axes, and the first poses and sequences on the buttons. */
export function firstControls(wiring: Wiring, { offersFor }: Jobs): Control[] {
  const steerable = steerableChannels(wiring);
  const named = steerable.filter(({ joint }) => joint.name !== '');
  const joints = (named.length > 0 ? named : steerable).slice(0, AXIS_IDS.length);
  const actions = offersFor('button-1').filter(({ job }) => job.kind !== 'relax');
  return [
    ...joints.map((wired, index) =>
      controlOf(AXIS_IDS[index]!, {
        job: { kind: 'joint', jointId: wired.joint.id },
        ...(wired.isWheel && { springs: true }),
      }),
    ),
    ...actions
      .slice(0, BUTTON_IDS.length)
      .map(({ job }, index) => controlOf(BUTTON_IDS[index]!, { job })),
  ];
}
