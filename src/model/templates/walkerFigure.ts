import type { WalkerSize } from '../gaits/gait';
import { alongLeg, type Leg } from '../gaits/legs';
import {
  RADIANS_PER_DEGREE,
  type Figure,
  type Ink,
  type Layer,
  type Point,
} from '../linkage/figure';
import {
  bars,
  bone,
  circle,
  DOWN,
  flat,
  padsAtPivots,
  patches,
  plate,
  solid,
  spots,
  UP,
} from '../linkage/shapes';

const CAMERA = { azimuthDegrees: 24, elevationDegrees: 32 };

function limbOf(leg: Leg, size: WalkerSize) {
  const { hipMm, thighMm, shinMm } = size;
  const at = (outMm: number, zMm = shinMm): Point => alongLeg(leg, size, outMm, zMm);
  const radians = leg.headingDegrees * RADIANS_PER_DEGREE;
  const across: Point = [Math.sin(radians), -Math.cos(radians), 0];
  const hip = bone(leg.hip, null, at(0), radians > 0 ? DOWN : UP);
  const lift = bone(leg.lift, hip, at(hipMm), across);
  const knee = leg.knee === null ? null : bone(leg.knee, lift, at(hipMm + thighMm), across);
  const bend = { on: lift, at: at(hipMm + thighMm) };
  const foot = { on: knee ?? lift, at: at(hipMm + thighMm, 0) };
  return {
    bones: knee ? [hip, lift, knee] : [hip, lift],
    thigh: [...spots(hip, hip.pivot, lift.pivot), bend],
    shin: [bend, foot],
    foot,
    isNear: Math.cos(radians - CAMERA.azimuthDegrees * RADIANS_PER_DEGREE) > 0,
  };
}

/** Drawn to the machine's own measures. */
export function walkerFigure(legs: readonly Leg[], size: WalkerSize): Figure {
  const { hipMm, thighMm, shinMm, bodyLengthMm, bodyWidthMm } = size;
  const limbs = legs.map((leg) => limbOf(leg, size));
  const barMm = (hipMm + thighMm + shinMm) / 16;
  const [noseMm, flankMm] = [bodyLengthMm / 2 + 1.6 * barMm, bodyWidthMm / 2 + 0.6 * barMm];
  const body = plate(-noseMm, -flankMm, noseMm, flankMm, 1.8 * barMm);
  const board = plate(-noseMm / 2, -flankMm / 2.2, noseMm / 2.4, flankMm / 2.2, barMm / 3);
  const eye = (side: number) =>
    flat(null, circle(side * flankMm * 0.27, shinMm - barMm, barMm / 2.6, 10), 'x', noseMm);
  const shins = (ink: Ink, isNear: boolean): Layer =>
    bars(
      ink,
      0.8 * barMm,
      ...limbs.filter((limb) => limb.isNear === isNear).map(({ shin }) => shin),
    );

  return {
    camera: CAMERA,
    layers: [
      patches('shadow', flat(null, body, 'z', 0)),
      bars('shadow', barMm, ...limbs.map(({ thigh, foot }) => [thigh[0]!, foot])),
      shins('deep', false),
      ...solid(null, body, ['z', shinMm - 2 * barMm, shinMm]),
      patches('dark', flat(null, board, 'z', shinMm), eye(1), eye(-1)),
      shins('shade', true),
      bars('light', 1.15 * barMm, ...limbs.map(({ thigh }) => thigh)),
    ],
    pads: padsAtPivots(...limbs.flatMap(({ bones }) => bones)),
    room: legs.flatMap((leg) => [
      alongLeg(leg, size, 1.42 * (hipMm + thighMm), 0),
      alongLeg(leg, size, hipMm + thighMm, shinMm + thighMm / 5),
    ]),
    feet: limbs.map(({ foot }) => foot),
  };
}
