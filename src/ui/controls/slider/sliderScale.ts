import { clamp, type Range } from '../../../support/range';

export type SliderScale = Range & { step: number; fineStep?: number };

/** How far from the track a drag becomes fine, and then finest. */
const FINE_FROM_DP = [56, 128];
const DP_PER_FINEST_STEP = 4;

// Drops the float noise of steps such as 0.1.
const onGrid = (index: number, step: number): number => Number((index * step).toFixed(6));

export const fractionOf = (value: number, scale: Range): number =>
  scale.max > scale.min ? (clamp(value, scale) - scale.min) / (scale.max - scale.min) : 0.5;

/** The nearest multiple of the step, or an end, which need not be one. */
export function snap(value: number, scale: SliderScale): number {
  if (value <= scale.min || value >= scale.max) return clamp(value, scale);
  return clamp(onGrid(Math.round(value / scale.step), scale.step), scale);
}

/** On a short slider one pixel spans several steps, so a drag catches on values that matter. */
export const catchOn = (value: number, detents: readonly number[], reach: number): number =>
  detents.find((detent) => Math.abs(value - detent) <= reach) ?? value;

/** From 0 on the track, to 1. */
export const finenessAt = (awayDp: number, { fineStep }: SliderScale): number =>
  fineStep ? FINE_FROM_DP.filter((fromDp) => awayDp >= fromDp).length / FINE_FROM_DP.length : 0;

/** How much a dp of the finger changes the value, and in what steps. */
export function gearOf(
  { min, max, step, fineStep = step }: SliderScale,
  travelDp: number,
  fineness: number,
): { perDp: number; step: number } {
  const onTrack = (max - min) / travelDp;
  const finest = Math.min(onTrack, fineStep / DP_PER_FINEST_STEP);
  return {
    perDp: onTrack ** (1 - fineness) * finest ** fineness,
    step: fineness ? fineStep : step,
  };
}

/** From between two multiples, the first step ends on the next one. */
export function stepBy(value: number, steps: number, scale: SliderScale): number {
  const position = onGrid(value, 1 / scale.step);
  const from = steps > 0 ? Math.floor(position) : Math.ceil(position);
  return clamp(onGrid(from + steps, scale.step), scale);
}

const STEPS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

/** Null for a key that a slider does not answer. */
export function valueAfterKey(key: string, value: number, scale: SliderScale): number | null {
  const steps = STEPS_BY_KEY[key];
  return steps === undefined ? null : stepBy(value, steps, scale);
}
