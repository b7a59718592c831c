import type { Joint } from './joint';
import { PULSE_RANGE_US } from './pose';

/** Null for a channel with no angle scale. */
export function degreesOf({ angleScale }: Joint, pulseUs: number): number | null {
  if (!angleScale) return null;
  const fraction = (pulseUs - PULSE_RANGE_US.min) / (PULSE_RANGE_US.max - PULSE_RANGE_US.min);
  const { degreesAt500Us, degreesAt2500Us } = angleScale;
  return degreesAt500Us + fraction * (degreesAt2500Us - degreesAt500Us);
}
