import type { Bone, Layer } from '../linkage/figure';
import { bars, bone, circle, flat, LEFT, patches, plate, solid, spots } from '../linkage/shapes';
import { eitherWay, inOrder, toMix, toSequence, type Template } from './template';

const [LEFT_WHEEL, RIGHT_WHEEL] = [1, 2] as const;
const RADIUS_MM = 36;

const left = bone(LEFT_WHEEL, null, [0, 62, RADIUS_MM], LEFT);
const right = bone(RIGHT_WHEEL, null, [0, -62, RADIUS_MM], LEFT);

/** Only its spokes are on its bone, since a tyre looks the same at any angle. */
function wheel(on: Bone): Layer[] {
  const y = on.pivot[1] + 7;
  const tips = flat(on, circle(RADIUS_MM, 0, 24, 5), 'y', y);
  return [
    ...solid(null, circle(RADIUS_MM, 0, RADIUS_MM), ['y', y - 14, y], ['deep', 'shade']),
    patches('dark', flat(null, circle(RADIUS_MM, 0, 25), 'y', y)),
    bars('light', 5, ...tips.map((tip) => [...spots(on, [0, y, RADIUS_MM]), tip])),
  ];
}

const CHASSIS = plate(-48, -48, 100, 48, 16);
const eyes = (radiusMm: number) =>
  [-15, 15].map((y) => flat(null, circle(y, 72, radiusMm, 14), 'x', 88));

export const ROVER: Template = {
  title: 'Rover',
  summary: 'Two continuous-rotation servos, steered by their speeds.',
  reference: 'Both wheels stand still. If one creeps, trim it until it stops.',
  joints: [
    { name: 'Left wheel', limits: [-60, 60], ways: ['Forward', 'Back'], isWheel: true },
    {
      name: 'Right wheel',
      limits: [-60, 60],
      ways: ['Forward', 'Back'],
      isWheel: true,
      reversed: true,
    },
  ],
  poses: { Still: inOrder(0, 0) },
  sequences: {
    'There and back': [
      [inOrder(35, 35), 200, 1200],
      [inOrder(-30, 30), 200, 1500],
      [inOrder(35, 35), 200, 1200],
      ['Still', 200],
    ],
    Spin: [
      [inOrder(40, -40), 200, 2000],
      ['Still', 200],
    ],
  },
  mixes: { Throttle: eitherWay(inOrder(60, 60)), Steering: eitherWay(inOrder(35, -35)) },
  controls: {
    'left-y': toMix('Throttle'),
    'right-x': toMix('Steering'),
    'button-1': toSequence('There and back'),
    'button-2': toSequence('Spin'),
  },
  figure: {
    camera: { azimuthDegrees: 58, elevationDegrees: 24 },
    layers: [
      patches('shadow', flat(null, plate(-50, -66, 104, 72, 26), 'z', 0)),
      ...wheel(right),
      bars('deep', 20, spots(null, [82, 0, 9], [82, 0, 26])),
      ...solid(null, CHASSIS, ['z', 30, 44]),
      ...solid(null, plate(-28, -24, 34, 24), ['z', 45, 50], ['deep', 'dark']),
      bars('deep', 7, spots(null, [83, 0, 45], [83, 0, 60])),
      ...solid(null, plate(-31, 58, 31, 86, 5), ['x', 78, 88], ['deep', 'shade']),
      patches('light', ...eyes(9)),
      patches('dark', ...eyes(5)),
      ...wheel(left),
    ],
    pads: {
      [LEFT_WHEEL]: { on: null, at: [0, 69, RADIUS_MM] },
      [RIGHT_WHEEL]: { on: null, at: [0, -58, 2 * RADIUS_MM - 4] },
    },
    room: [
      [-100, 70, 0],
      [130, -90, 0],
      [100, 70, 0],
    ],
    wheels: { left, right },
  },
};
