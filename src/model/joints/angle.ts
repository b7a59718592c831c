import * as v from 'valibot';
import { PULSE_RANGE_US, PULSE_SPAN_US } from '../poses/pose';

const DegreesSchema = v.pipe(v.number('angle must be a number'), v.finite());

/** Tied to the full range, before trim and direction, so that no other set-up makes it untrue. */
export const AngleScaleSchema = v.object({
  degreesAt500Us: DegreesSchema,
  degreesAt2500Us: DegreesSchema,
});
export type AngleScale = v.InferOutput<typeof AngleScaleSchema>;

/** What hobby servos are sold as. */
export const PRESET_SPANS_DEGREES = [180, 270];

/** With 0° at the centre. */
export const anglesOver = (spanDegrees: number): AngleScale => ({
  degreesAt500Us: -spanDegrees / 2,
  degreesAt2500Us: spanDegrees / 2,
});

export const spanDegreesOf = (angles: AngleScale): number =>
  angles.degreesAt2500Us - angles.degreesAt500Us;

export const degreesOf = (angles: AngleScale, pulseUs: number): number =>
  angles.degreesAt500Us + ((pulseUs - PULSE_RANGE_US.min) * spanDegreesOf(angles)) / PULSE_SPAN_US;

export const pulseAtDegrees = (angles: AngleScale, degrees: number): number =>
  PULSE_RANGE_US.min + ((degrees - angles.degreesAt500Us) * PULSE_SPAN_US) / spanDegreesOf(angles);

export interface MeasuredAngle {
  pulseUs: number;
  degrees: number;
}

/** The straight line through two angles that were measured at different pulses. */
export function anglesThrough(first: MeasuredAngle, second: MeasuredAngle): AngleScale {
  const degreesPerUs = (second.degrees - first.degrees) / (second.pulseUs - first.pulseUs);
  const degreesAt = (pulseUs: number): number =>
    Math.round(100 * (first.degrees + (pulseUs - first.pulseUs) * degreesPerUs)) / 100;
  return {
    degreesAt500Us: degreesAt(PULSE_RANGE_US.min),
    degreesAt2500Us: degreesAt(PULSE_RANGE_US.max),
  };
}
