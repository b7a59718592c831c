import * as v from 'valibot';
import { MAX_STEPS } from '../../../model/sequence';
import { StepList } from '../../../model/stepList';
import { STAYS, startsMsOf, valueAt, type Extent } from '../../../model/stepPage';
import { wholeNumber } from '../../../support/check';
import { PAGE_LENGTH } from '../../../support/pagedList';
import type { Work } from '../../../support/work';
import { EASE } from '../../../model/plan';

const MAX_CURVE_POINTS = 12;
/** Each lane is scaled to its own travel, but a twitch must not look like a full swing. */
const LEAST_SPAN_US = 200;
const LEAST_RULED_STEP_DP = 8;

export const PlotViewSchema = v.object({
  width: wholeNumber('width', { min: 1, max: 10_000 }),
  laneDp: wholeNumber('lane height', { min: 1, max: 1000 }),
  /** The first step then starts from where the last one ends. */
  loops: v.boolean(),
  /** Null draws every step. */
  window: v.nullable(
    v.object({
      from: wholeNumber('step', { min: 0, max: MAX_STEPS }),
      count: wholeNumber('count', { min: 1, max: PAGE_LENGTH }),
    }),
  ),
});

export interface Plot {
  /** The time at its left edge, and from there to its right. */
  fromMs: number;
  spanMs: number;
  /** An SVG path for each channel, in its lane. */
  traces: string[];
  /** Between steps, where they are far enough apart. */
  rulesX: number[];
}

const tenths = (dp: number): number => Math.round(dp * 10) / 10;

/** Keeps the first, least, greatest and last point of each column, so that no spike is lost. */
function createPen({ minUs, maxUs }: Extent, middleY: number, laneDp: number) {
  const perUs = (laneDp * 0.7) / Math.max(LEAST_SPAN_US, maxUs - minUs);
  const points: string[] = [];
  let column: Record<'x' | 'firstUs' | 'leastUs' | 'greatestUs' | 'lastX' | 'lastUs', number>;

  function keep(x: number, pulseUs: number): void {
    const point = `${tenths(x)} ${tenths(middleY - (pulseUs - (minUs + maxUs) / 2) * perUs)}`;
    if (point !== points[points.length - 1]) points.push(point);
  }

  function closeColumn(): void {
    if (!column) return;
    const { x, firstUs, leastUs, greatestUs, lastX, lastUs } = column;
    keep(x, firstUs);
    if (leastUs < Math.min(firstUs, lastUs)) keep(x, leastUs);
    if (greatestUs > Math.max(firstUs, lastUs)) keep(lastX, greatestUs);
    keep(lastX, lastUs);
  }

  return {
    atUs: (): number | undefined => column?.lastUs,
    add(x: number, us: number): void {
      if (!column || Math.floor(x) > column.x) {
        closeColumn();
        column = { x, firstUs: us, leastUs: us, greatestUs: us, lastX: x, lastUs: us };
      } else if (us < column.leastUs) column.leastUs = us;
      else if (us > column.greatestUs) column.greatestUs = us;
      column.lastX = x;
      column.lastUs = us;
    },
    finish(x: number): string {
      if (!column) return '';
      closeColumn();
      keep(x, column.lastUs);
      return `M${points.join('L')}`;
    },
  };
}

/** Each channel's path through the steps, in at most four points for each unit of width. */
export function* drawPlot(all: StepList, view: v.InferOutput<typeof PlotViewSchema>): Work<Plot> {
  const { width, laneDp, loops, window } = view;
  const from = window?.from ?? 0;
  const steps = window ? StepList.of(all.slice(from, from + window.count)) : all;
  const startPose = { ...(loops && all.poseAfter(all.length - 1)), ...all.poseAfter(from - 1) };
  const spanMs = steps.durationMs || 1;
  const perMs = width / spanMs;
  const pens = new Map(
    [...all.extents].map(([channel, extent], lane) => {
      const pen = createPen(extent, (lane + 0.5) * laneDp, laneDp);
      if (channel in startPose) pen.add(0, startPose[channel] as number);
      return [channel, pen];
    }),
  );

  for (const [pageIndex, page] of steps.pages.entries()) {
    const pageX = (steps.pageStartsMs[pageIndex] as number) * perMs;
    const isSliver = page.durationMs * perMs < 1;
    const startsMs = isSliver ? [] : startsMsOf(page);
    for (const { channel, pulsesUs, minUs, maxUs, lastUs } of page.lanes) {
      yield;
      const pen = pens.get(channel)!;
      if (isSliver) {
        for (const pulseUs of [pen.atUs() ?? minUs, minUs, maxUs, lastUs]) pen.add(pageX, pulseUs);
        continue;
      }
      pulsesUs.forEach((toUs, offset) => {
        if (toUs === STAYS) return;
        const fromUs = pen.atUs() ?? toUs;
        const startX = pageX + (startsMs[offset] as number) * perMs;
        const length = valueAt(page.columns.moveMs, offset) * perMs;
        const easing = valueAt(page.columns.easing, offset);
        const count = easing === 'linear' ? 1 : Math.min(MAX_CURVE_POINTS, Math.ceil(length / 2));
        pen.add(startX, fromUs);
        for (let point = 1; point < count; point++) {
          const fraction = point / count;
          pen.add(startX + length * fraction, fromUs + (toUs - fromUs) * EASE[easing](fraction));
        }
        pen.add(startX + length, toUs);
      });
    }
  }

  const ruleCount = steps.length * LEAST_RULED_STEP_DP <= width ? steps.length - 1 : 0;
  return {
    fromMs: all.startMsOf(from),
    spanMs,
    traces: [...pens.values()].map((pen) => pen.finish(width)),
    rulesX: Array.from({ length: ruleCount }, (_, at) =>
      Math.round(steps.startMsOf(at + 1) * perMs),
    ),
  };
}
