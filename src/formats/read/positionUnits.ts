import { PULSE_RANGE_US } from '../../model/poses/pose';

export const POSITION_UNITS = ['us', 'deg', 'ticks', 'ticks50'] as const;
export type PositionUnit = (typeof POSITION_UNITS)[number];

const TICKS_PER_PERIOD = 4096;
const US_PER_DEGREE = (PULSE_RANGE_US.max - PULSE_RANGE_US.min) / 180;
const usPerTick = (rateHz: number): number => 1_000_000 / rateHz / TICKS_PER_PERIOD;

const SCALES: Record<PositionUnit, { label: string; zeroUs: number; usPerUnit: number }> = {
  us: { label: 'Microseconds', zeroUs: 0, usPerUnit: 1 },
  deg: { label: 'Degrees, 0 to 180', zeroUs: PULSE_RANGE_US.min, usPerUnit: US_PER_DEGREE },
  // The Blender add-on's default range, 150-600, and its Arduino examples are for 60 Hz.
  ticks: { label: 'PCA9685 ticks at 60 Hz', zeroUs: 0, usPerUnit: usPerTick(60) },
  ticks50: { label: 'PCA9685 ticks at 50 Hz', zeroUs: 0, usPerUnit: usPerTick(50) },
};

export const unitLabel = (unit: PositionUnit): string => SCALES[unit].label;

export function toPulseUs(position: number, unit: PositionUnit): number {
  const { zeroUs, usPerUnit } = SCALES[unit];
  return Math.round(zeroUs + position * usPerUnit);
}
