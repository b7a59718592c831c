/** In millimetres: x is forward, y is the robot's left, and z is up from the floor. */
export type Point = readonly [x: number, y: number, z: number];

/** By joint id, in degrees from the reference position. A wheel has its speed, in percent. */
export type Angles = Readonly<Record<number, number>>;

/** A part that a joint turns. Like every point, it is placed as it is with all joints at 0°. */
export interface Bone {
  joint: number;
  parent: Bone | null;
  pivot: Point;
  /** Of length 1. A positive angle turns about it by the right-hand rule. */
  axis: Point;
}

/** A point on a bone, or with none on the robot's body. */
export interface Spot {
  on: Bone | null;
  at: Point;
}

/** A `shadow` falls straight onto the floor. */
export type Ink = 'light' | 'shade' | 'deep' | 'dark' | 'gold' | 'shadow';

/** Drawn as one path. `bars` are lines, `patches` are filled, and `faces` have a front only. */
export interface Layer {
  kind: 'bars' | 'patches' | 'faces';
  ink: Ink;
  widthMm: number;
  shapes: Spot[][];
}

/** A robot as it is drawn. */
export interface Figure {
  /** Measured from straight ahead towards the robot's left, and up from the floor. */
  camera: { azimuthDegrees: number; elevationDegrees: number };
  /** From the back to the front. */
  layers: Layer[];
  /** By joint id: where it is marked and tapped. */
  pads: Record<number, Spot>;
  /** Kept in view besides the robot, so that its usual moves do not zoom the drawing. */
  room: Point[];
  /** It stands on the lowest of these, and they push the floor along. */
  feet?: Spot[];
  wheels?: { left: Bone; right: Bone };
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

// By index: on Hermes, taking an array apart costs more than all the arithmetic.
function turn(point: Point, { pivot, axis }: Bone, degrees: number): Point {
  const cos = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sin = Math.sin(degrees * RADIANS_PER_DEGREE);
  const x = point[0] - pivot[0];
  const y = point[1] - pivot[1];
  const z = point[2] - pivot[2];
  const along = (axis[0] * x + axis[1] * y + axis[2] * z) * (1 - cos);
  return [
    pivot[0] + x * cos + (axis[1] * z - axis[2] * y) * sin + axis[0] * along,
    pivot[1] + y * cos + (axis[2] * x - axis[0] * z) * sin + axis[1] * along,
    pivot[2] + z * cos + (axis[0] * y - axis[1] * x) * sin + axis[2] * along,
  ];
}

/** Forward kinematics: where a spot is when the joints have these angles. */
export function locate({ on, at }: Spot, angles: Angles): Point {
  for (let bone = on; bone; bone = bone.parent) {
    const degrees = angles[bone.joint];
    if (degrees) at = turn(at, bone, degrees);
  }
  return at;
}
