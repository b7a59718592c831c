import type { Pose } from '../../../model/pose';
import type { StepList } from '../../../model/stepList';
import { lastsMs, STAYS, valueAt } from '../../../model/stepPage';
import { runningTotals } from '../../../support/pagedList';
import { EASE } from '../../../model/plan';

const MAX_CURVE_POINTS = 12;

export interface TracePoint {
  /** From 0 to the width of the plot. */
  x: number;
  pulseUs: number;
}

/** Keeps the first, least, greatest and last point of each column, so that no spike is lost. */
function createDecimator() {
  const points: TracePoint[] = [];
  let column = -1;
  let leastUs = 0;
  let greatestUs = 0;
  let lastX = 0;
  let lastUs = 0;

  function keep(x: number, pulseUs: number): void {
    const last = points.at(-1);
    if (last?.x !== x || last.pulseUs !== pulseUs) points.push({ x, pulseUs });
  }

  function closeColumn(): void {
    const first = points.at(-1);
    if (!first) return;
    if (leastUs < Math.min(first.pulseUs, lastUs)) keep(first.x, leastUs);
    if (greatestUs > Math.max(first.pulseUs, lastUs)) keep(lastX, greatestUs);
    keep(lastX, lastUs);
  }

  return {
    add(x: number, pulseUs: number): void {
      if (Math.floor(x) !== column) {
        closeColumn();
        keep(x, pulseUs);
        column = Math.floor(x);
        leastUs = greatestUs = pulseUs;
      } else if (pulseUs < leastUs) leastUs = pulseUs;
      else if (pulseUs > greatestUs) greatestUs = pulseUs;
      lastX = x;
      lastUs = pulseUs;
    },
    finish(): TracePoint[] {
      closeColumn();
      return points;
    },
  };
}

/**
 * One channel's path through a sequence, in at most four points for each unit of `width`. With no
 * place in `startPose`, it begins at the channel's first target.
 */
export function traceChannel(
  steps: StepList,
  channel: number,
  { width, startPose = {} }: { width: number; startPose?: Pose },
): TracePoint[] {
  const perMs = width / (steps.durationMs || 1);
  const trace = createDecimator();
  let fromUs = startPose[channel];
  if (fromUs !== undefined) trace.add(0, fromUs);

  for (const [pageIndex, { columns, lanes, ids }] of steps.pages.entries()) {
    const lane = lanes.find((one) => one.channel === channel);
    const startsMs = runningTotals(ids.map((_, offset) => lastsMs(columns, offset)));
    lane?.pulsesUs.forEach((toUs, offset) => {
      if (toUs === STAYS || toUs === fromUs) return;
      const startX = (steps.pageStartsMs[pageIndex]! + startsMs[offset]!) * perMs;
      const length = valueAt(columns.moveMs, offset) * perMs;
      const easing = valueAt(columns.easing, offset);
      fromUs ??= toUs;
      trace.add(startX, fromUs);
      const count = easing === 'linear' ? 1 : Math.min(MAX_CURVE_POINTS, Math.ceil(length / 2));
      for (let point = 1; point < count; point++) {
        const fraction = point / count;
        trace.add(startX + length * fraction, fromUs + (toUs - fromUs) * EASE[easing](fraction));
      }
      trace.add(startX + length, toUs);
      fromUs = toUs;
    });
  }
  if (fromUs !== undefined) trace.add(width, fromUs);
  return trace.finish();
}
