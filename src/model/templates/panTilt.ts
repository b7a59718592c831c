import {
  bars,
  bone,
  circle,
  flat,
  patches,
  plate,
  RIGHT,
  solid,
  spots,
  UP,
} from '../linkage/shapes';
import { byRate, inOrder, toJoint, toPose, toSequence, type Template } from './template';

const [PAN, TILT] = [1, 2] as const;

const pan = bone(PAN, null, [0, 0, 0], UP);
const tilt = bone(TILT, pan, [0, 0, 58], RIGHT);

export const PAN_TILT: Template = {
  title: 'Pan and tilt',
  summary: 'Two servos that aim a camera, a sensor or a light.',
  reference: 'It looks straight ahead and level.',
  joints: [
    { name: 'Pan', limits: [-70, 70], ways: ['Left', 'Right'], capDegreesPerS: 240 },
    { name: 'Tilt', limits: [-30, 45], ways: ['Up', 'Down'], capDegreesPerS: 240 },
  ],
  poses: { Ahead: inOrder(0, 0), Left: inOrder(55, 5), Right: inOrder(-55, 5), Up: inOrder(0, 35) },
  sequences: {
    Sweep: [
      ['Left', 1200, 300],
      ['Right', 2400, 300],
      ['Ahead', 1200],
    ],
    Nod: [
      ['Ahead', 600],
      [{ [TILT]: -20 }, 300],
      [{ [TILT]: 15 }, 400],
      [{ [TILT]: -20 }, 400],
      ['Ahead', 300],
    ],
  },
  mixes: {},
  controls: {
    'left-x': { ...byRate(PAN), inverted: true },
    'left-y': byRate(TILT),
    'fader-1': { ...toJoint(PAN), inverted: true },
    'fader-2': toJoint(TILT),
    'button-1': toPose('Left'),
    'button-2': toPose('Ahead'),
    'button-3': toPose('Right'),
    'button-4': toPose('Up'),
    'button-5': toSequence('Sweep'),
    'button-6': toSequence('Nod'),
  },
  figure: {
    camera: { azimuthDegrees: 20, elevationDegrees: 14 },
    layers: [
      patches('shadow', flat(null, circle(0, 0, 56), 'z', 0)),
      ...solid(null, circle(0, 0, 42), ['z', 0, 12], ['deep', 'shade']),
      bars('deep', 12, spots(tilt, tilt.pivot, [0, 0, 80])),
      bars('light', 22, spots(null, [0, 0, 22], tilt.pivot)),
      ...solid(tilt, plate(-42, 76, 42, 128, 7), ['x', -22, 18]),
      patches('deep', flat(tilt, plate(26, 116, 33, 119), 'x', 18)),
      ...solid(tilt, circle(0, 102, 19), ['x', 18, 36], ['deep', 'shade']),
      patches('dark', flat(tilt, circle(0, 102, 13), 'x', 36)),
      patches('light', flat(tilt, circle(-5, 107, 1.5, 8), 'x', 36)),
    ],
    pads: { [PAN]: { on: null, at: [0, 0, 24] }, [TILT]: { on: null, at: tilt.pivot } },
    room: [
      [0, -70, 0],
      [0, 70, 146],
    ],
  },
};
