import type { KeyList } from '../../model/timeline/keyList';
import type { LaneTraits } from '../../model/timeline/lanes';
import { createThinner } from '../../model/timeline/thinning';
import { clamp } from '../../support/range';

/** One servo pulse. */
const SAMPLE_MS = 20;

/**
 * The path that one lane takes, in the sequence's time. Copying the commands would not do: a slow
 * move that the next one overlaps would play back as a fast one.
 */
export function createLaneRecorder(
  { tolerance, range }: LaneTraits,
  startValue: number | undefined,
) {
  const thinner = createThinner(tolerance);
  let travel = { from: startValue, to: startValue, startMs: 0, endMs: 0 };
  /** Nothing is sampled until the count-in is over. */
  let sampledMs = Infinity;
  let wasMoved = false;

  function valueAt(atMs: number): number | undefined {
    const { from, to, startMs, endMs } = travel;
    if (from === undefined || to === undefined || atMs >= endMs) return to;
    return atMs <= startMs ? from : from + ((to - from) * (atMs - startMs)) / (endMs - startMs);
  }

  function sample(atMs: number): void {
    const value = valueAt(Math.round(atMs));
    if (value !== undefined) thinner.add(Math.round(atMs), clamp(value, range));
  }

  function sampleUpTo(atMs: number): void {
    if (atMs < sampledMs) return;
    sample(sampledMs);
    const movesUntilMs = Math.min(atMs, travel.endMs);
    for (let nextMs = sampledMs + SAMPLE_MS; nextMs < movesUntilMs; nextMs += SAMPLE_MS)
      sample(nextMs);
    if (movesUntilMs > sampledMs) sample(movesUntilMs);
    sample((sampledMs = atMs));
  }

  return {
    valueAt,
    /** It sets off at `atMs`, from wherever it then is. */
    headFor(value: number, atMs: number, timeMs: number): void {
      sampleUpTo(atMs);
      const endMs = atMs + Math.max(1, timeMs);
      travel = { from: valueAt(atMs) ?? value, to: value, startMs: atMs, endMs };
      wasMoved = true;
    },
    /** The count-in took `lateMs` longer than was reckoned with until now. */
    begin(atMs: number, lateMs: number): void {
      travel = { ...travel, startMs: travel.startMs - lateMs, endMs: travel.endMs - lateMs };
      sampledMs = atMs;
    },
    /** Null if nobody has moved it. */
    keysUpTo(atMs: number): KeyList | null {
      sampleUpTo(atMs);
      return wasMoved ? thinner.soFar() : null;
    },
  };
}
