import { controlOf } from '../../../src/model/drive/controls';
import { defaultJoint } from '../../../src/model/joints/joint';
import type { RobotDraft } from '../../../src/model/robot';
import { StepList } from '../../../src/model/sequences/stepList';
import { joint } from '../simulated/driving';
import { step } from '../simulated/simulatedApp';

const NAMES = ['Left wheel', 'Right wheel', 'Pan', 'Tilt', 'Gripper', 'Flag', 'Camera mast'];

/** Wheels on 1 and 2 under the left pad, 3 and 4 under the right, 5 on a fader and 6 on two buttons. */
export const DRIVEN_ROVER: RobotDraft = {
  name: 'Rover',
  joints: NAMES.map((name, index) => ({
    ...defaultJoint(index + 1),
    ...{ name, minUs: 1000, maxUs: 2000, continuous: index < 2 },
  })),
  mixes: [
    {
      id: 'go',
      name: 'Throttle',
      low: { 1: 1000, 2: 1000 },
      high: { 1: 2000, 2: 2000 },
      createdAt: 1,
    },
    {
      id: 'turn',
      name: 'Steering',
      low: { 1: 1300, 2: 1700 },
      high: { 1: 1700, 2: 1300 },
      createdAt: 2,
    },
  ],
  poses: [{ id: 'up', name: 'Flag up', values: { 6: 1900 }, createdAt: 1 }],
  sequences: [
    {
      id: 'wave',
      name: 'Wave',
      steps: StepList.of([step({ 6: 1200 }, 200), step({ 6: 1800 }, 200)]),
      createdAt: 1,
    },
  ],
  controls: [
    controlOf('left-x', { job: { kind: 'mix', id: 'turn' } }),
    controlOf('left-y', { job: { kind: 'mix', id: 'go' } }),
    controlOf('right-x', { job: joint(3) }),
    controlOf('right-y', { job: joint(4) }),
    controlOf('fader-1', { job: joint(5) }),
    controlOf('fader-2', { job: joint(7) }),
    controlOf('button-1', { job: { kind: 'pose', id: 'up' } }),
    controlOf('button-2', { job: { kind: 'sequence', id: 'wave', whileHeld: true } }),
  ],
};
