import type { Angles, Figure, Spot } from '../linkage/figure';
import {
  BACK,
  bars,
  between,
  bone,
  circle,
  flat,
  FORWARD,
  LEFT,
  patches,
  plate,
  RIGHT,
  solid,
  spots,
  UP,
} from '../linkage/shapes';
import type { Speech } from '../sound/voice';
import { eitherWay, idOfName, toJoint, toMix, toPose, toSequence } from './template';
import type { Template, TemplateStep } from './template';

const [TURN, NOD, LEAN, JAW, EYES_ACROSS, EYES_UP, LIDS] = [1, 2, 3, 4, 5, 6, 7] as const;
const [LEFT_BROW, RIGHT_BROW, LEFT_LIP, RIGHT_LIP] = [8, 9, 10, 11] as const;

/** How far the face is ahead of the neck. */
const FACE_MM = 45;
const EYE_Z_MM = 148;

const turn = bone(TURN, null, [0, 0, 0], UP);
const lean = bone(LEAN, turn, [0, 0, 50], BACK);
const head = bone(NOD, lean, [0, 0, 110], RIGHT);
const jaw = bone(JAW, head, [0, 0, 88], LEFT);

/** The parts of which there are two. `side` is 1 on the left and -1 on the right. */
function half(side: number, browJoint: number, lipJoint: number) {
  const y = side * 36;
  const across = bone(EYES_ACROSS, head, [FACE_MM - 20, y, EYE_Z_MM], UP);
  const eye = bone(EYES_UP, across, across.pivot, RIGHT);
  const lid = bone(LIDS, head, [FACE_MM - 50, y, EYE_Z_MM], RIGHT);
  const brow = bone(browJoint, head, [FACE_MM, side * 58, 183], side > 0 ? BACK : FORWARD);
  const lip = bone(lipJoint, head, [FACE_MM, side * 16, 92], side > 0 ? FORWARD : BACK);
  const lidEdge = spots(lid, [FACE_MM, y - 23, 165], [FACE_MM, y + 23, 165]);
  return {
    ear: spots(head, [0, side * 82, 122], [0, side * 82, 150]),
    socket: flat(head, circle(y, EYE_Z_MM, 21), 'x', FACE_MM),
    iris: flat(eye, circle(y, EYE_Z_MM, 10, 14), 'x', FACE_MM),
    pupil: { on: eye, at: [FACE_MM, y, EYE_Z_MM] } satisfies Spot,
    lidEdge,
    lid: [...lidEdge, ...spots(head, [FACE_MM, y + 23, 174], [FACE_MM, y - 23, 174])],
    brow: spots(brow, brow.pivot, [FACE_MM, side * 20, 185]),
    corner: { on: lip, at: [FACE_MM, side * 40, 94] } satisfies Spot,
  };
}

const left = half(1, LEFT_BROW, LEFT_LIP);
const right = half(-1, RIGHT_BROW, RIGHT_LIP);

/** The chin drops with the jaw. */
const skull = (x: number): Spot[] =>
  flat(head, plate(-76, 62, 76, 208, 24), 'x', x).map((spot) =>
    x > 0 && spot.at[2] === 62 ? { ...spot, on: jaw } : spot,
  );

const figure: Figure = {
  camera: { azimuthDegrees: 10, elevationDegrees: 6 },
  layers: [
    ...solid(null, circle(0, 0, 62), ['z', -10, 2], ['deep', 'shade']),
    bars('deep', 30, spots(null, [0, 0, 14], [0, 0, 70])),
    bars('deep', 20, left.ear, right.ear),
    ...between(skull(-FACE_MM), skull(FACE_MM)),
    patches('dark', left.socket, right.socket, [
      left.corner,
      ...spots(head, [FACE_MM, 18, 93], [FACE_MM, -18, 93]),
      right.corner,
      ...spots(jaw, [FACE_MM, -18, 89], [FACE_MM, 18, 89]),
    ]),
    patches('gold', left.iris, right.iris),
    bars('dark', 10, [left.pupil, left.pupil], [right.pupil, right.pupil]),
    patches('light', left.lid, right.lid),
    bars('deep', 4, left.lidEdge, right.lidEdge),
    bars('deep', 9, left.brow, right.brow),
  ],
  pads: {
    [TURN]: { on: null, at: [0, 0, 12] },
    [LEAN]: { on: null, at: [0, 0, 38] },
    [NOD]: { on: head, at: [0, 86, 136] },
    [JAW]: { on: jaw, at: [FACE_MM, 0, 73] },
    [EYES_ACROSS]: left.pupil,
    [EYES_UP]: right.pupil,
    [LIDS]: { on: head, at: [FACE_MM, 0, 166] },
    [LEFT_BROW]: left.brow[0]!,
    [RIGHT_BROW]: right.brow[0]!,
    [LEFT_LIP]: left.corner,
    [RIGHT_LIP]: right.corner,
  },
  room: [
    [0, -125, 226],
    [0, 125, 226],
  ],
};

const face = (lids: number, brows: number, lips: number, jawDegrees: number): Angles => ({
  [JAW]: jawDegrees,
  [LIDS]: lids,
  [LEFT_BROW]: brows,
  [RIGHT_BROW]: brows,
  [LEFT_LIP]: lips,
  [RIGHT_LIP]: lips,
});

const gaze = (across: number, up: number, leanDegrees = 0): Angles => ({
  [TURN]: across,
  [NOD]: up,
  [LEAN]: leanDegrees,
  [EYES_ACROSS]: across / 2,
  [EYES_UP]: up,
});

const BLINK: TemplateStep[] = [
  [{ [LIDS]: -45 }, 150],
  [{ [LIDS]: 0 }, 150],
];

const syllables = (...openings: number[]): TemplateStep[] =>
  openings.flatMap((degrees): TemplateStep[] => [
    [{ [JAW]: degrees }, 120],
    [{ [JAW]: 2 }, 120],
  ]);

// prettier-ignore
const HELLO_HOW_ARE_YOU: Speech = [
  [null, 100, 130],
  ['h', 80, 130], ['e', 130, 140], ['l', 110, 150], ['o', 230, 175], ['u', 160, 115], [null, 350, 130],
  ['h', 80, 130], ['a', 170, 140], ['w', 130, 140], ['a', 220, 170], ['r', 90, 150],
  ['y', 120, 135], ['u', 300, 105], [null, 200, 100],
];

export const HEAD: Template = {
  title: 'Animatronic head',
  summary: 'A face that looks around, blinks, smiles and talks.',
  reference:
    'It looks straight ahead, with its eyes open, its mouth shut, and its brows and lips level.',
  joints: [
    { name: 'Neck turn', limits: [-45, 45], ways: ['Left', 'Right'], capDegreesPerS: 180 },
    { name: 'Neck nod', limits: [-20, 20], ways: ['Up', 'Down'], capDegreesPerS: 180 },
    { name: 'Neck lean', limits: [-15, 15], ways: ['Left', 'Right'], capDegreesPerS: 180 },
    { name: 'Jaw', limits: [0, 25], ways: ['Open', 'Closed'] },
    { name: 'Eyes across', limits: [-25, 25], ways: ['Left', 'Right'] },
    { name: 'Eyes up', limits: [-20, 20], ways: ['Up', 'Down'] },
    { name: 'Eyelids', limits: [-45, 10], ways: ['Open', 'Closed'] },
    { name: 'Left brow', limits: [-20, 20], ways: ['Up', 'Down'] },
    { name: 'Right brow', limits: [-20, 20], ways: ['Up', 'Down'], reversed: true },
    { name: 'Left lip', limits: [-30, 30], ways: ['Up', 'Down'] },
    { name: 'Right lip', limits: [-30, 30], ways: ['Up', 'Down'], reversed: true },
  ],
  poses: {
    Neutral: { ...gaze(0, 0), ...face(0, 0, 0, 0) },
    Happy: face(4, 6, 28, 12),
    Sad: face(-12, 18, -26, 0),
    Angry: face(-10, -18, -12, 4),
    Surprised: face(10, 14, -14, 24),
    Rest: { ...gaze(0, -12), ...face(-45, 0, 0, 0) },
  },
  sequences: {
    Talk: [
      [{ ...gaze(-10, 4, 5), ...face(4, 8, 18, 0) }, 500],
      ...syllables(14, 22, 10),
      ...BLINK,
      [gaze(14, -2, -4), 500],
      ...syllables(18, 10, 22, 14),
      ['Happy', 400, 600],
      ['Neutral', 600],
    ],
    Hello: [
      [{ ...gaze(0, 6, 6), ...face(6, 12, 20, 0) }, 400, 500],
      ...BLINK,
      [gaze(0, -2, -6), 700, 500],
      ['Neutral', 600],
    ],
    'Look around': [
      [gaze(35, 5), 900, 500],
      ...BLINK,
      [gaze(-35, -5), 1400, 500],
      [gaze(0, 0), 900],
    ],
    Blink: BLINK,
    Glance: [
      [{ [EYES_ACROSS]: 18 }, 200, 700],
      [{ [EYES_ACROSS]: -12 }, 250, 500],
      [{ [EYES_ACROSS]: 0 }, 200],
    ],
  },
  lines: { Hello: { speech: HELLO_HOW_ARE_YOU, jawId: JAW } },
  shows: {
    Greeter: {
      acts: [
        { sequenceId: idOfName('Hello'), pauseMs: 8000 },
        { sequenceId: idOfName('Look around'), pauseMs: 8000 },
      ],
      idles: [
        { sequenceId: idOfName('Blink'), everyMs: 3000 },
        { sequenceId: idOfName('Glance'), everyMs: 5000 },
      ],
      repeat: 'loop',
      parkPoseId: idOfName('Rest'),
    },
  },
  mixes: {
    Look: eitherWay({ [TURN]: 35, [EYES_ACROSS]: 22 }),
    'Look up': eitherWay({ [NOD]: 16, [EYES_UP]: 16, [LIDS]: 8 }),
    Lean: eitherWay({ [LEAN]: 14, [LEFT_BROW]: -12, [RIGHT_BROW]: 12 }),
    Smile: eitherWay({ [LEFT_LIP]: 28, [RIGHT_LIP]: 28 }),
  },
  controls: {
    'left-x': toMix('Look'),
    'left-y': toMix('Look up'),
    'right-x': toMix('Lean'),
    'right-y': toMix('Smile'),
    'fader-1': toJoint(JAW),
    'fader-2': toJoint(LIDS),
    'button-1': toSequence('Hello'),
    'button-2': toSequence('Blink'),
    'button-3': toPose('Happy'),
    'button-4': toPose('Sad'),
    'button-5': toPose('Angry'),
    'button-6': toPose('Neutral'),
  },
  figure,
};
