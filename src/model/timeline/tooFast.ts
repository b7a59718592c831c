import type { Work } from '../../support/work';
import { peakSpeedOf } from './ease';
import type { KeyList, Span } from './keyList';
import type { LaneTraits } from './lanes';

/** Nobody sees that a stroke smaller than this was left out. */
const LEAST_STROKE_DEGREES = 2;
/** A take that ran along its joint's cap is thinned to keys that pass it by a little. */
const LEEWAY = 1.1;

export interface TooFast extends Span {
  /** The joint cannot turn so fast, or a stroke is over before the board can take a second move. */
  cause: 'joint' | 'board';
}

/** The stretches of a lane that will not be played as they are drawn, in order and apart. */
export function* findTooFast(
  keys: KeyList,
  { topSpeed, degree }: LaneTraits,
  beatMs: number,
): Work<TooFast[]> {
  const found: TooFast[] = [];
  let { atMs: lastMs = 0, value: lastValue = 0 } = keys.at(0) ?? {};
  /** The latest run of moves that all go one way. */
  let stroke = { fromMs: lastMs, fromValue: lastValue, way: 0 };

  function note(place: TooFast): void {
    while (found.length > 0 && found.at(-1)!.toMs >= place.fromMs) {
      const { fromMs, cause } = found.pop()!;
      place = { fromMs: Math.min(fromMs, place.fromMs), toMs: place.toMs, cause };
    }
    found.push(place);
  }

  function endStroke(way: number): void {
    const isSeen = Math.abs(lastValue - stroke.fromValue) > LEAST_STROKE_DEGREES * degree;
    if (isSeen && lastMs - stroke.fromMs < beatMs)
      note({ fromMs: stroke.fromMs, toMs: lastMs, cause: 'board' });
    stroke = { fromMs: lastMs, fromValue: lastValue, way };
  }

  for (const { columns } of keys.pages) {
    columns.atMs.forEach((atMs, offset) => {
      const rise = columns.value[offset]! - lastValue;
      if (Math.sign(rise) !== stroke.way) endStroke(Math.sign(rise));
      const peak = peakSpeedOf(columns.startSpeed[offset]!, columns.endSpeed[offset]!);
      if (
        Math.abs(rise) > degree &&
        1000 * Math.abs(rise) * peak > LEEWAY * topSpeed * (atMs - lastMs)
      ) {
        note({ fromMs: lastMs, toMs: atMs, cause: 'joint' });
      }
      lastMs = atMs;
      lastValue = columns.value[offset]!;
    });
    yield;
  }
  endStroke(0);
  return found;
}
