import * as v from 'valibot';
import { MAX_STEPS } from '../../model/sequences/sequence';
import { StepList } from '../../model/sequences/stepList';
import { STAYS, startsMsOf, valueAt } from '../../model/sequences/stepPage';
import { wholeNumber } from '../../support/check';
import { PAGE_LENGTH } from '../../support/pagedList';
import type { Work } from '../../support/work';
import { shareBy } from '../../model/timeline/ease';
import { createPen } from './pen';

const MAX_CURVE_POINTS = 12;
/** Each lane is scaled to its own travel, but a twitch must not look like a full swing. */
const LEAST_SPAN_US = 200;
/** A step that ends nearer than this to the last point is drawn as one more. */
const LEAST_SLOPE_DP = 0.5;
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

/** Each channel's path through the steps, in at most four points for each unit of width. */
export function* drawPlot(all: StepList, view: v.InferOutput<typeof PlotViewSchema>): Work<Plot> {
  const { width, laneDp, loops, window } = view;
  const from = window?.from ?? 0;
  const steps = window ? StepList.of(all.slice(from, from + window.count)) : all;
  const startPose = { ...(loops && all.poseAfter(all.length - 1)), ...all.poseAfter(from - 1) };
  const spanMs = steps.durationMs || 1;
  const perMs = width / spanMs;
  const pens = new Map(
    [...all.extents].map(([jointId, { minUs, maxUs }], lane) => {
      const perUs = (laneDp * 0.7) / Math.max(LEAST_SPAN_US, maxUs - minUs);
      const pen = createPen((us) => (lane + 0.5) * laneDp - (us - (minUs + maxUs) / 2) * perUs);
      if (jointId in startPose) pen.add(0, startPose[jointId] as number);
      return [jointId, pen];
    }),
  );

  for (const [pageIndex, page] of steps.pages.entries()) {
    const pageX = (steps.pageStartsMs[pageIndex] as number) * perMs;
    const isSliver = page.durationMs * perMs < 1;
    const startsMs = isSliver ? [] : startsMsOf(page);
    for (const { jointId, pulsesUs, minUs, maxUs, lastUs } of page.lanes) {
      yield;
      const pen = pens.get(jointId)!;
      if (isSliver) {
        for (const pulseUs of [pen.atUs() ?? minUs, minUs, maxUs, lastUs]) pen.add(pageX, pulseUs);
        continue;
      }
      let penX = -Infinity;
      pulsesUs.forEach((toUs, offset) => {
        if (toUs === STAYS) return;
        const startX = pageX + (startsMs[offset] as number) * perMs;
        const endMs = startsMs[offset + 1] ?? page.durationMs;
        if (pageX + endMs * perMs - penX < LEAST_SLOPE_DP) return pen.add((penX = startX), toUs);
        const fromUs = pen.atUs() ?? toUs;
        const length = valueAt(page.columns.moveMs, offset) * perMs;
        const easing = valueAt(page.columns.easing, offset);
        const count = easing === 'linear' ? 1 : Math.min(MAX_CURVE_POINTS, Math.ceil(length / 2));
        pen.add(startX, fromUs);
        for (let point = 1; point < count; point++) {
          const fraction = point / count;
          pen.add(startX + length * fraction, fromUs + (toUs - fromUs) * shareBy(easing, fraction));
        }
        pen.add((penX = startX + length), toUs);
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
