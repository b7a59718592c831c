import type { Control } from '../../model/drive/controls';
import type { Context } from '../context';
import { createAxis } from './axis';
import { createButton, type Actions } from './button';
import { createControls } from './controls';
import { createDials } from './dials';
import { createHolds, type Handler } from './holds';
import { createMixer } from './mixer';
import { createMixes } from './mixes';
import { createSources } from './sources';
import { createSteering } from './steering';

/** Live control. Sources work controls, controls turn dials or walk, and the mixer adds it all up. */
export type Drive = ReturnType<typeof createDrive>;

export function createDrive(context: Context, actions: Actions) {
  const controls = createControls(context);
  const mixer = createMixer(context);
  const dials = createDials(context, mixer, controls);
  const steering = createSteering(context, mixer, controls);
  const holds = createHolds(context, controls, handlerFor);

  function handlerFor(control: Control, onLost: () => void): Handler | null {
    const { id, job } = control;
    if (id === 'stop') return createButton(context, actions, id);
    if (job?.kind === 'gaits') return steering.axis(control, job, onLost);
    if (job?.kind === 'joint' || job?.kind === 'mix')
      return createAxis({ mixer, dials }, control, job, onLost);
    return job && createButton(context, actions, job);
  }

  return {
    ...holds,
    /** The owner of every joint that a control or a mix is moving. */
    input: mixer.input,
    controls,
    mixes: { ...createMixes(context, dials, controls), divert: dials.divert },
    sources: createSources(context, controls, holds),
    gait: steering.gait,
  };
}
