import type { Joint } from '../../../model/joint';
import { isContinuous, reflect, type WiredJoint } from '../../../model/wiring';

/**
 * A joint's mirrors moved with it, so each takes the limits and home at which it stood. With its
 * old home it would pull against the joint. A wheel's neutral is its own.
 */
export function calibratedMirrors(before: WiredJoint, found: Joint): Joint[] {
  if (isContinuous(before)) return [];
  return before.followers.map((mirror) => ({
    ...mirror,
    minUs: reflect(found.maxUs, before.joint, mirror),
    maxUs: reflect(found.minUs, before.joint, mirror),
    homeUs: reflect(found.homeUs, before.joint, mirror),
  }));
}
