import { RADIANS_PER_DEGREE, type Angles, type Point } from '../linkage/figure';
import type { WalkerSize } from './gait';

/** At 0° it points along its heading, with the thigh level and the shin straight down. */
export interface Leg {
  name: string;
  /** Of its hip, in halves of the body's length and width. */
  place: readonly [ahead: number, left: number];
  /** Anticlockwise from straight ahead. */
  headingDegrees: number;
  /** Joint ids. On either side, a positive angle is forward, up and out. */
  hip: number;
  lift: number;
  knee: number | null;
}

/** The point that far out along the leg's heading, and that high. */
export function alongLeg(leg: Leg, size: WalkerSize, outMm: number, zMm: number): Point {
  const radians = leg.headingDegrees * RADIANS_PER_DEGREE;
  return [
    (leg.place[0] * size.bodyLengthMm) / 2 + outMm * Math.cos(radians),
    (leg.place[1] * size.bodyWidthMm) / 2 + outMm * Math.sin(radians),
    zMm,
  ];
}

/** In a triangle, the angle between the first two sides. */
const angleBetween = (a: number, b: number, opposite: number): number =>
  Math.acos((a * a + b * b - opposite * opposite) / (2 * a * b));

/**
 * Inverse kinematics, with z measured from the hip. An angle is NaN where the foot is out of reach.
 * A leg with no knee gets the foot's height and its place along the body, but not how far out it is.
 */
export function solveLeg(leg: Leg, size: WalkerSize, foot: Point): Angles {
  const { hipMm, thighMm, shinMm } = size;
  const heading = leg.headingDegrees * RADIANS_PER_DEGREE;
  const hip = alongLeg(leg, size, 0, 0);
  const [x, y, z] = [foot[0] - hip[0], foot[1] - hip[1], foot[2]];
  const outMm = x * Math.cos(heading) + y * Math.sin(heading);
  const aheadMm = (x * Math.sin(heading) - y * Math.cos(heading)) * Math.sign(heading);

  if (leg.knee === null) {
    const lift = Math.asin(z / Math.hypot(thighMm, shinMm)) + Math.atan2(shinMm, thighMm);
    const reachMm = hipMm + thighMm * Math.cos(lift) + shinMm * Math.sin(lift);
    return {
      [leg.hip]: Math.asin(aheadMm / reachMm) / RADIANS_PER_DEGREE,
      [leg.lift]: lift / RADIANS_PER_DEGREE,
    };
  }
  const beyondMm = Math.hypot(outMm, aheadMm) - hipMm;
  const spanMm = Math.hypot(beyondMm, z);
  const lift = Math.atan2(z, beyondMm) + angleBetween(thighMm, spanMm, shinMm);
  return {
    [leg.hip]: Math.atan2(aheadMm, outMm) / RADIANS_PER_DEGREE,
    [leg.lift]: lift / RADIANS_PER_DEGREE,
    [leg.knee]: angleBetween(thighMm, shinMm, spanMm) / RADIANS_PER_DEGREE - 90,
  };
}
