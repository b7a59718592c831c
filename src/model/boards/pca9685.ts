import * as v from 'valibot';
import { wholeNumber } from '../../support/check';

export const CHIP_CHANNELS = 16;
export const MOST_CHIPS = 8;
export const USUAL_CLOCK_KHZ = 25_000;

/** By chip. Real clocks are up to 8% off, and every pulse with them. */
export const ChipClocksSchema = v.pipe(
  v.array(wholeNumber('clock', { min: 20_000, max: 30_000 })),
  v.maxLength(MOST_CHIPS, `at most ${MOST_CHIPS} chips have a clock`),
);

export const chipOf = (channel: number): number => Math.floor(channel / CHIP_CHANNELS);

export const addressOfChip = (chip: number): number => 0x40 + chip;
