import { fromWireUs, toWireUs, type Joint } from '../../../model/joints/joint';
import { mapRange } from '../../../model/joints/scale';
import { reflect, type WiredJoint, type Wiring } from '../../../model/joints/wiring';

/**
 * A joint's mirrors moved with it, so each takes the limits and home at which it stood. With its
 * old home it would pull against the joint. A wheel's neutral is its own.
 */
export function calibratedMirrors(wiring: Wiring, before: WiredJoint, found: Joint): Joint[] {
  if (before.isWheel) return [];
  return before.followers.map((mirror) => {
    const stoodUs = (ownUs: number): number =>
      fromWireUs(mirror, reflect(toWireUs(found, ownUs), before.joint, mirror));
    const { min, max } = mapRange({ min: found.minUs, max: found.maxUs }, stoodUs);
    return { ...wiring.jointOf(mirror.id), minUs: min, maxUs: max, homeUs: stoodUs(found.homeUs) };
  });
}
