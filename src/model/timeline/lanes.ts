import type { Range } from '../../support/range';
import { pulseAtDegrees } from '../joints/angle';
import { nameOfJoint } from '../joints/joint';
import { nearestValue, sharesOf, SWING, type Mix, type Share } from '../drive/mix';
import { CENTRE_US, PULSE_RANGE_US } from '../poses/pose';
import type { WiredJoint, Wiring } from '../joints/wiring';
import type { LaneId } from './track';

/** Of the half degree that is promised, the rest is for what lies between samples. */
const TOLERANCE_DEGREES = 0.45;
/** 60° in 0.12 s: a brisk hobby servo with no load. */
const USUAL_SERVO_DEGREES_PER_S = 500;

/** What a sequence is played on. */
export interface Stage {
  wiring: Wiring;
  mixes?: readonly Mix[];
}

/** All in the lane's own values: a joint's microseconds, or a mix's -1 to 1. */
export interface LaneTraits {
  name: string;
  range: Range;
  /** Home, or a wheel's neutral. */
  rest: number;
  turnsWheels: boolean;
  /** What turns a joint by one degree. */
  degree: number;
  /** How far thinning may stray from what was performed. */
  tolerance: number;
  /** In a second. */
  topSpeed: number;
}

/** In microseconds a second: the lowest of the joint's own and its mirrors'. */
export const speedCapOf = ({ joint, followers }: WiredJoint): number =>
  Math.min(...[joint, ...followers].map((one) => one.speedCapUsPerS ?? Infinity));

export const findMix = (lane: LaneId, { mixes }: Stage): Mix | undefined =>
  mixes?.find(({ id }) => id === lane);

/** None for a joint's lane, or a mix that is gone. */
export function sharesOfLane(lane: LaneId, stage: Stage): Share[] {
  const mix = findMix(lane, stage);
  return mix ? sharesOf(mix, stage.wiring) : [];
}

function jointTraitsOf(id: number, wiring: Wiring): Omit<LaneTraits, 'tolerance'> {
  const joint = wiring.jointOf(id);
  const name = nameOfJoint(joint);
  const wired = wiring.joints.get(id);
  if (!wired) {
    return {
      name,
      range: PULSE_RANGE_US,
      rest: CENTRE_US,
      turnsWheels: false,
      degree: 1,
      topSpeed: Infinity,
    };
  }
  const turnsWheels = wired.isWheel;
  const degree = Math.abs(pulseAtDegrees(wired.angles, 1) - pulseAtDegrees(wired.angles, 0));
  const cap = speedCapOf(wired);
  const topSpeed = cap < Infinity || turnsWheels ? cap : USUAL_SERVO_DEGREES_PER_S * degree;
  return { name, range: wired.own.rangeUs, rest: joint.homeUs, turnsWheels, degree, topSpeed };
}

/** A mix is measured by the joint that it strains most. */
function mixTraitsOf(id: string, stage: Stage): Omit<LaneTraits, 'tolerance'> {
  const shares = sharesOfLane(id, stage);
  const least = (trait: 'degree' | 'topSpeed'): number =>
    Math.min(
      ...shares.map(({ jointId, lowUs, middleUs, highUs }) => {
        const reachUs = Math.max(Math.abs(lowUs - middleUs), Math.abs(highUs - middleUs));
        return jointTraitsOf(jointId, stage.wiring)[trait] / reachUs;
      }),
    );
  return {
    name: findMix(id, stage)?.name ?? 'Deleted mix',
    range: SWING,
    rest: nearestValue(shares),
    turnsWheels: shares.some(({ isWheel }) => isWheel),
    degree: Math.min(1, least('degree')),
    topSpeed: least('topSpeed'),
  };
}

export function traitsOf(lane: LaneId, stage: Stage): LaneTraits {
  const traits =
    typeof lane === 'number' ? jointTraitsOf(lane, stage.wiring) : mixTraitsOf(lane, stage);
  return { ...traits, tolerance: TOLERANCE_DEGREES * traits.degree };
}
