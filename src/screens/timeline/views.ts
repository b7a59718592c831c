import { KEY_TIME_RANGE_MS } from '../../model/timeline/keyPage';
import { timeAt, type View } from '../../model/timeline/view';
import { clamp } from '../../support/range';

/** Room for a key at either end. */
const EDGE_DP = 16;
const LEAST_SPAN_MS = 200;
/** An empty sequence shows this much. */
const USUAL_SPAN_MS = 5000;
const LEAST_TICK_GAP_DP = 56;
const TICKS_S = [0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 30, 60, 120, 300, 600, 1800, 3600, 36_000];

export function fitted(durationMs: number, widthDp: number): View {
  const msPerDp =
    clamp(durationMs || USUAL_SPAN_MS, { ...KEY_TIME_RANGE_MS, min: LEAST_SPAN_MS }) /
    Math.max(EDGE_DP, widthDp - 2 * EDGE_DP);
  return { fromMs: -EDGE_DP * msPerDp, spanMs: widthDp * msPerDp, widthDp };
}

/** It can go on past the end, where new keys go, until the end is at its left edge. */
export function startingAt(view: View, fromMs: number, durationMs: number): View {
  const edgeMs = (EDGE_DP * view.spanMs) / view.widthDp;
  const lastMs = Math.min(durationMs, KEY_TIME_RANGE_MS.max);
  return { ...view, fromMs: clamp(fromMs, { min: -edgeMs, max: lastMs - edgeMs }) };
}

export function zoomed(view: View, factor: number, aboutX: number, durationMs: number): View {
  const widestMs = Math.min(2 * Math.max(durationMs, 3 * USUAL_SPAN_MS), KEY_TIME_RANGE_MS.max);
  const spanMs = clamp(view.spanMs / factor, { min: LEAST_SPAN_MS, max: widestMs });
  const fromMs = timeAt(view, aboutX) - (aboutX * spanMs) / view.widthDp;
  return startingAt({ ...view, spanMs }, fromMs, durationMs);
}

export const isInView = ({ fromMs, spanMs }: View, atMs: number): boolean =>
  atMs >= fromMs && atMs <= fromMs + spanMs;

/** To the roundest time that a finger could have meant. */
export function snapped(view: View, atMs: number): number {
  const stepMs = 10 ** Math.max(0, Math.floor(Math.log10((3 * view.spanMs) / view.widthDp)));
  return clamp(Math.round(atMs / stepMs) * stepMs, KEY_TIME_RANGE_MS);
}

export const snappedAt = (view: View, x: number): number => snapped(view, timeAt(view, x));

/** Round times, far enough apart to be named, from just before the view to its end. */
export function ticksOf(view: View): { stepMs: number; ticksMs: number[] } {
  const leastS = (LEAST_TICK_GAP_DP * view.spanMs) / view.widthDp / 1000;
  const stepMs = 1000 * (TICKS_S.find((seconds) => seconds >= leastS) ?? TICKS_S.at(-1)!);
  const first = Math.max(0, Math.floor(view.fromMs / stepMs));
  const length = Math.ceil((view.fromMs + view.spanMs) / stepMs) - first;
  return { stepMs, ticksMs: Array.from({ length }, (_, index) => (first + index) * stepMs) };
}

/** Such as "1:05.20". */
export function formatClock(atMs: number, decimals = 2): string {
  const seconds = Math.round(atMs / 10 ** (3 - decimals)) / 10 ** decimals;
  return `${Math.floor(seconds / 60)}:${seconds % 60 < 10 ? '0' : ''}${(seconds % 60).toFixed(decimals)}`;
}
