import * as v from 'valibot';
import { clamp } from '../../support/range';
import { nameSchemaOf } from '../names';
import { PoseSchema, type Pose } from '../poses/pose';
import type { Wiring } from '../joints/wiring';

export const MIX_NAME_LENGTH = 32;
/** The value of a mix or a control, from one extreme to the other. */
export const SWING = { min: -1, max: 1 };

export const MixSchema = v.object({
  id: v.string(),
  name: nameSchemaOf('mix', MIX_NAME_LENGTH),
  /** At -1 and at 1. It moves the joints that are in both. */
  low: PoseSchema,
  high: PoseSchema,
  /** What it counts from when it is added to other motion, where that is not home: a walker's Stand. */
  origin: v.optional(PoseSchema),
  createdAt: v.number(),
});
export type Mix = v.InferOutput<typeof MixSchema>;
export type Extremes = Pick<Mix, 'low' | 'high' | 'origin'>;

/** Those that differ between the two. */
export const movedJointIds = ({ low, high }: Extremes): number[] =>
  Object.keys(low)
    .map(Number)
    .filter((jointId) => (high[jointId] ?? low[jointId]) !== low[jointId]);

/** How far from home a mix has one joint at -1, 0 and 1, and at its origin. */
export interface Share {
  jointId: number;
  isWheel: boolean;
  lowUs: number;
  middleUs: number;
  highUs: number;
  originUs: number;
}

/** Leaves out the joints that this board lacks, and mirrors, which follow their leaders. */
export function sharesOf({ low, high, origin = {} }: Extremes, wiring: Wiring): Share[] {
  return Object.keys(low).flatMap((key) => {
    const jointId = Number(key);
    const wired = wiring.joints.get(jointId);
    if (!wired || wired.leader || !(jointId in high)) return [];
    const lowUs = low[jointId]! - wired.own.joint.homeUs;
    const highUs = high[jointId]! - wired.own.joint.homeUs;
    const { isWheel } = wired;
    // A wheel stands still in the middle, even if it was captured faster one way than the other.
    const middleUs = isWheel && lowUs * highUs < 0 ? 0 : (lowUs + highUs) / 2;
    const originUs =
      isWheel || !(jointId in origin) ? 0 : origin[jointId]! - wired.own.joint.homeUs;
    return { jointId, isWheel, lowUs, middleUs, highUs, originUs };
  });
}

export const offsetUs = ({ lowUs, middleUs, highUs }: Share, value: number): number =>
  middleUs + value * (value < 0 ? middleUs - lowUs : highUs - middleUs);

/** The value that comes nearest to these offsets or, with none, to the mix's origin. */
export function nearestValue(
  shares: readonly Share[],
  wantedUs: (share: Share) => number = ({ originUs }) => originUs,
): number {
  let along = 0;
  let squares = 0;
  for (const share of shares) {
    const { lowUs, middleUs, highUs } = share;
    const awayUs = wantedUs(share) - middleUs;
    const reachUs = awayUs * (highUs - middleUs) < 0 ? middleUs - lowUs : highUs - middleUs;
    along += awayUs * reachUs;
    squares += reachUs * reachUs;
  }
  return squares > 0 ? clamp(along / squares, SWING) : 0;
}

/** Adds mixes to a pose, or to their origin where it lacks a joint. The sum stops at the limits. */
export function mixedPose(
  wiring: Wiring,
  base: Pose,
  mixes: readonly { shares: readonly Share[]; value: number }[],
): Pose {
  const pose: Record<number, number> = { ...base };
  const ownOf = (jointId: number) => wiring.joints.get(jointId)!.own;
  for (const { shares, value } of mixes) {
    for (const share of shares) {
      const fromUs = pose[share.jointId] ?? ownOf(share.jointId).joint.homeUs + share.originUs;
      pose[share.jointId] = fromUs + offsetUs(share, value) - share.originUs;
    }
  }
  for (const { shares } of mixes) {
    for (const { jointId } of shares) pose[jointId] = clamp(pose[jointId]!, ownOf(jointId).rangeUs);
  }
  return pose;
}
