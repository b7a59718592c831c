import * as v from 'valibot';
import { numberWithin } from '../../support/check';
import { KEY_TIME_RANGE_MS } from './keyPage';

export const LANE_DP = 48;

/** A stretch of time, laid across a width. It may reach past either end of the timeline. */
export const ViewSchema = v.object({
  fromMs: numberWithin('time', { min: -2 * KEY_TIME_RANGE_MS.max, max: 2 * KEY_TIME_RANGE_MS.max }),
  spanMs: numberWithin('span', { min: 1, max: 4 * KEY_TIME_RANGE_MS.max }),
  widthDp: numberWithin('width', { min: 1, max: 20_000 }),
});
export type View = v.InferOutput<typeof ViewSchema>;

export const xOf = (view: View, atMs: number): number =>
  ((atMs - view.fromMs) * view.widthDp) / view.spanMs;

export const timeAt = (view: View, x: number): number =>
  view.fromMs + (x * view.spanMs) / view.widthDp;
