import type { KeyList, Span } from '../../model/timeline/keyList';
import type { Sample } from '../../model/timeline/keyPage';
import type { LaneTraits } from '../../model/timeline/lanes';
import type { TooFast } from '../../model/timeline/tooFast';
import { LANE_DP, timeAt, xOf, type View } from '../../model/timeline/view';
import { spanAt } from '../../support/pagedList';
import { tenths } from '../../support/tenths';
import type { Work } from '../../support/work';
import { createPen } from './pen';

const MARGIN_DP = 8;
/** Each lane is scaled to its own travel, but a twitch must not look like a full swing. */
const LEAST_SHARE_OF_RANGE = 0.25;
const CURVE_PIECE_DP = 5;
/** Keys that are closer than this on average could not be told apart. */
const LEAST_KEY_GAP_DP = 7;

export interface DrawnKey extends Sample {
  y: number;
}

export interface DrawnLane {
  /** An SVG path, with at most four points for each unit of width. */
  trace: string;
  /** None where they are too close to show. */
  keys: DrawnKey[];
  /** Stretches that touch on the screen are one. */
  tooFast: Span[];
}

function visibleSpans(places: readonly TooFast[], view: View): Span[] {
  const spans: Span[] = [];
  for (const { fromMs, toMs } of places) {
    if (toMs < view.fromMs || fromMs > view.fromMs + view.spanMs) continue;
    const last = spans.at(-1);
    if (last && xOf(view, fromMs) - xOf(view, last.toMs) < 2) last.toMs = toMs;
    else spans.push({ fromMs, toMs });
  }
  return spans;
}

export function* drawLane(
  keys: KeyList,
  { range }: LaneTraits,
  places: readonly TooFast[],
  view: View,
): Work<DrawnLane> {
  if (keys.length === 0) return { trace: '', keys: [], tooFast: [] };
  const { min, max } = keys.extent;
  const shownSpan = Math.max(max - min, LEAST_SHARE_OF_RANGE * (range.max - range.min)) || 1;
  const yOf = (value: number): number =>
    LANE_DP / 2 - ((value - (min + max) / 2) * (LANE_DP - 2 * MARGIN_DP)) / shownSpan;
  const toMs = view.fromMs + view.spanMs;
  const [from, to] = keys.indexesIn({ fromMs: view.fromMs, toMs });
  const pen = createPen(yOf);
  let penX = 0;

  function penTo(x: number, value: number): void {
    for (penX += CURVE_PIECE_DP; penX < x && value !== pen.atUs(); penX += CURVE_PIECE_DP) {
      pen.add(penX, keys.valueAt(timeAt(view, penX))!);
    }
    pen.add((penX = x), value);
  }

  pen.add(0, keys.valueAt(view.fromMs)!);
  for (
    let pageIndex = spanAt(keys.pageStarts, from);
    keys.pageStarts[pageIndex]! < to;
    pageIndex++
  ) {
    const page = keys.pages[pageIndex]!;
    const { atMs, value } = page.columns;
    const first = Math.max(0, from - keys.pageStarts[pageIndex]!);
    const end = Math.min(atMs.length, to - keys.pageStarts[pageIndex]!);
    if (first < end && xOf(view, atMs.at(-1)!) - xOf(view, atMs[0]!) < 1) {
      for (const one of [value[0]!, page.min, page.max, value.at(-1)!])
        penTo(xOf(view, atMs[first]!), one);
    } else {
      for (let offset = first; offset < end; offset++)
        penTo(xOf(view, atMs[offset]!), value[offset]!);
    }
    yield;
  }
  penTo(view.widthDp, keys.valueAt(toMs)!);

  const shown = (to - from) * LEAST_KEY_GAP_DP <= view.widthDp ? keys.slice(from, to) : [];
  return {
    trace: pen.finish(view.widthDp),
    keys: shown.map(({ atMs, value }) => ({ atMs, value, y: tenths(yOf(value)) })),
    tooFast: visibleSpans(places, view),
  };
}
