import type { Figure } from '../linkage/figure';
import {
  bars,
  bone,
  circle,
  DOWN,
  flat,
  FORWARD,
  LEFT,
  padsAtPivots,
  patches,
  RIGHT,
  solid,
  spots,
} from '../linkage/shapes';
import { byRate, inOrder, toJoint, toPose, toSequence } from './template';
import type { Template, TemplateJoint } from './template';

const [BASE, SHOULDER, ELBOW, WRIST, ROLL, GRIPPER] = [1, 2, 3, 4, 5, 6] as const;

interface Build {
  /** How far ahead of the shoulder the elbow is. */
  crankMm: number;
  /** Otherwise one finger closes on a fixed one. */
  bothFingersMove: boolean;
}

function armFigure({ crankMm, bothFingersMove }: Build): Figure {
  const z = 205;
  const x = crankMm + 115;
  const base = bone(BASE, null, [0, 0, 26], DOWN);
  const shoulder = bone(SHOULDER, base, [0, 0, 85], LEFT);
  const elbow = bone(ELBOW, shoulder, [crankMm, 0, z], LEFT);
  const wrist = bone(WRIST, elbow, [x, 0, z], LEFT);
  const roll = bone(ROLL, wrist, [x + 42, 0, z], FORWARD);
  const upper = bone(GRIPPER, roll, [x + 76, 0, z + 15], RIGHT);
  const lower = bothFingersMove ? bone(GRIPPER, roll, [x + 76, 0, z - 15], LEFT) : roll;
  const upperArm = spots(shoulder, shoulder.pivot, [0, 0, z - crankMm], elbow.pivot);
  const forearm = spots(elbow, elbow.pivot, wrist.pivot);
  const hand = spots(wrist, wrist.pivot, [x + 70, 0, z]);
  const fingers = [
    spots(upper, upper.pivot, [x + 108, 0, z + 19], [x + 138, 0, z + 5]),
    spots(
      lower,
      [x + 76, 0, z - 15],
      [x + 108, 0, z - (bothFingersMove ? 19 : 10)],
      [x + 138, 0, z - 5],
    ),
  ];
  return {
    camera: { azimuthDegrees: -72, elevationDegrees: 17 },
    layers: [
      patches('shadow', flat(null, circle(0, 0, 84), 'z', 0)),
      bars('shadow', 20, [...upperArm, ...hand], ...fingers),
      ...solid(null, circle(0, 0, 64, bothFingersMove ? 20 : 6), ['z', 0, 20], ['deep', 'shade']),
      bars('light', 44, spots(base, [0, 0, 36], [0, 0, 80])),
      bars('shade', 32, upperArm),
      bars('shade', 20, hand, spots(roll, upper.pivot, [x + 76, 0, z - 15])),
      bars('light', 28, forearm),
      bars('light', 10, ...fingers),
    ],
    pads: {
      ...padsAtPivots(shoulder, elbow, wrist, roll, upper),
      [BASE]: { on: null, at: [0, 0, 36] },
    },
    room: [
      [-100, 0, 250],
      [240, -70, 0],
    ],
  };
}

const jointsNamed = (...names: string[]): TemplateJoint[] =>
  (
    [
      { limits: [-70, 70], ways: ['Right', 'Left'], capDegreesPerS: 120 },
      { limits: [-60, 60], ways: ['Forward', 'Back'], capDegreesPerS: 120 },
      { limits: [-60, 60], ways: ['Down', 'Up'], capDegreesPerS: 120 },
      { limits: [-60, 60], ways: ['Down', 'Up'], capDegreesPerS: 240 },
      { limits: [-80, 80], ways: ['Right', 'Left'], capDegreesPerS: 240 },
      { limits: [0, 45], ways: ['Open', 'Closed'], capDegreesPerS: 240 },
    ] satisfies Partial<TemplateJoint>[]
  ).map((joint, index) => ({ ...joint, name: names[index]! }));

const OPEN = { [GRIPPER]: 30 };
const CLOSED = { [GRIPPER]: 6 };

/** The poses leave the gripper alone, so that going to one drops nothing. */
const MOTION: Omit<Template, 'title' | 'summary' | 'joints' | 'figure'> = {
  reference:
    'The upper arm is upright, the forearm and hand point straight ahead, and the gripper is just closed.',
  poses: {
    Ready: inOrder(0, 0, 0, 0, 0),
    Rest: inOrder(0, -50, 55, 40, 0),
    'Over left': inOrder(-35, 10, -5, 50, 0),
    'Down left': inOrder(-35, 25, -10, 45, 0),
    'Over right': inOrder(35, 10, -5, 50, 0),
    'Down right': inOrder(35, 25, -10, 45, 0),
    Open: OPEN,
    Grip: CLOSED,
  },
  sequences: {
    'Pick and place': [
      ['Over left', 1000],
      ['Open', 400],
      ['Down left', 700],
      ['Grip', 400, 200],
      ['Over left', 700],
      ['Over right', 1200],
      ['Down right', 700],
      ['Open', 400, 200],
      ['Over right', 700],
      ['Ready', 1000],
    ],
    Wave: [
      [inOrder(0, -15, -15, -20, 0, 30), 1000],
      [{ [WRIST]: 25 }, 400],
      [{ [WRIST]: -25 }, 400],
      [{ [WRIST]: 25 }, 400],
      [{ [WRIST]: -25 }, 400],
      ['Ready', 1000],
    ],
  },
  mixes: {},
  controls: {
    'left-x': byRate(BASE),
    'left-y': byRate(SHOULDER),
    'right-x': byRate(ROLL),
    'right-y': { ...byRate(ELBOW), inverted: true },
    'fader-1': { ...toJoint(WRIST), inverted: true },
    'fader-2': toJoint(GRIPPER),
    'button-1': toPose('Ready'),
    'button-2': toPose('Open'),
    'button-3': toPose('Grip'),
    'button-4': toSequence('Pick and place'),
    'button-5': toSequence('Wave'),
    'button-6': toPose('Rest'),
  },
};

export const ARM: Template = {
  ...MOTION,
  title: 'Arm',
  summary: 'A six-joint arm with a gripper, which picks and places.',
  joints: jointsNamed('Base', 'Shoulder', 'Elbow', 'Wrist', 'Wrist roll', 'Gripper'),
  figure: armFigure({ crankMm: 0, bothFingersMove: true }),
};

export const SO_101: Template = {
  ...MOTION,
  title: 'SO-101',
  summary: 'The printed arm with six Feetech servos, which can be taught by hand.',
  board: 'feetech-sts',
  joints: jointsNamed(
    'Shoulder pan',
    'Shoulder lift',
    'Elbow flex',
    'Wrist flex',
    'Wrist roll',
    'Gripper',
  ),
  figure: armFigure({ crankMm: 28, bothFingersMove: false }),
};
