import { anglesOver, pulseAtDegrees } from '../angle';
import type { Stage } from './curve';
import type { LaneId } from './track';

/** Of the half degree that is promised, the rest is for what lies between samples. */
const TOLERANCE_DEGREES = 0.45;

/** How far thinning may take a lane from what was performed, in the lane's own values. */
export function toleranceOf(lane: LaneId, { wiring }: Stage): number {
  const angles =
    wiring.joints.get(lane as number)?.angles ?? anglesOver(wiring.profile.unit.spanDegrees);
  return Math.abs(pulseAtDegrees(angles, TOLERANCE_DEGREES) - pulseAtDegrees(angles, 0));
}
