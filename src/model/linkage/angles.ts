import { spanDegreesOf } from '../joints/angle';
import { CENTRE_US, PULSE_RANGE_US, type Pose } from '../poses/pose';
import type { WiredJoint, Wiring } from '../joints/wiring';
import type { Angles } from './figure';

/** A common wheel servo is at full speed 500 µs from its neutral. */
const WHEEL_US_PER_PERCENT = 5;

/** The reference is the servo's centre, whatever number the joint's own scale shows there. */
const zeroUsOf = ({ own: { joint } }: WiredJoint): number =>
  joint.continuous ? joint.homeUs : CENTRE_US;

const slopeUsOf = ({ joint, angles }: WiredJoint): number =>
  joint.continuous
    ? WHEEL_US_PER_PERCENT
    : (PULSE_RANGE_US.max - PULSE_RANGE_US.min) / Math.abs(spanDegreesOf(angles));

export function pulseAtAngle(wired: WiredJoint, degrees: number): number {
  const slopeUs = slopeUsOf(wired);
  // Whole microseconds, unless one is more than a tenth of a degree.
  const partsPerUs = slopeUs >= 10 ? 1 : 16;
  return Math.round(partsPerUs * (zeroUsOf(wired) + degrees * slopeUs)) / partsPerUs;
}

const angleAtPulse = (wired: WiredJoint, pulseUs: number): number =>
  (pulseUs - zeroUsOf(wired)) / slopeUsOf(wired);

/** Leaves out the joints that the board lacks. */
const converter =
  (convert: typeof pulseAtAngle) =>
  (values: Pose | Angles, wiring: Wiring): Record<number, number> => {
    const converted: Record<number, number> = {};
    for (const id in values) {
      const wired = wiring.joints.get(Number(id));
      if (wired) converted[id] = convert(wired, values[id] as number);
    }
    return converted;
  };

export const anglesOfPose: (pose: Pose, wiring: Wiring) => Angles = converter(angleAtPulse);
export const poseOfAngles: (angles: Angles, wiring: Wiring) => Pose = converter(pulseAtAngle);
