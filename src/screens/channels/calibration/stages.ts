import { PULSE_RANGE_US } from '../../../model/poses/pose';
import type { Range } from '../../../support/range';

export interface Stage {
  field: 'minUs' | 'maxUs' | 'homeUs';
  word: string;
  guidance: string;
  /** The pulses that can be reached and taken, given the limits found so far. */
  allowedUs(foundUs: Range): Range;
}

const END_OF_TRAVEL =
  'until the joint is about to touch something or the servo hums, then back off.';

export const JOINT_STAGES: readonly Stage[] = [
  {
    field: 'minUs',
    word: 'minimum',
    guidance: `Creep down ${END_OF_TRAVEL}`,
    allowedUs: () => PULSE_RANGE_US,
  },
  {
    field: 'maxUs',
    word: 'maximum',
    guidance: `Creep up ${END_OF_TRAVEL}`,
    allowedUs: ({ min }) => ({ min: min + 1, max: PULSE_RANGE_US.max }),
  },
  {
    field: 'homeUs',
    word: 'home',
    guidance:
      'Creep to where the joint should rest, between its two limits. Home all sends it here.',
    allowedUs: (foundUs) => foundUs,
  },
];

export const WHEEL_STAGES: readonly Stage[] = [
  {
    field: 'homeUs',
    word: 'neutral',
    guidance: 'Creep until the servo stands still. Stop sends this pulse.',
    allowedUs: (foundUs) => foundUs,
  },
];
