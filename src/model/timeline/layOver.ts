import { EASES } from './ease';
import { keysWithin, pinned } from './keyEdits';
import { NO_KEYS, type KeyList } from './keyList';
import type { LaneTraits } from './lanes';

const JOIN_MS_PER_DEGREE = 10;
const SHORTEST_JOIN_MS = 100;

/** The same curve, from one time to another. */
const partBetween = (keys: KeyList, fromMs: number, toMs: number): KeyList =>
  keysWithin(pinned(pinned(keys, fromMs), toMs), { fromMs, toMs });

/** Where the two end and begin at once, the earlier one's key stands. */
function joined(earlier: KeyList, later: KeyList): KeyList {
  const first = later.at(0);
  if (!first || earlier.length === 0) return first ? later : earlier;
  const link = first.atMs > earlier.endMs ? [{ ...first, ease: EASES['ease-in-out'] }] : [];
  return earlier.concat(later.splice(0, 1, link));
}

/**
 * Puts a take in the place of that stretch of a lane, and changes nothing before or after it. Where
 * the two disagree at an edge, the take gives up a moment to a gentle join.
 */
export function layOver(keys: KeyList, take: KeyList, traits: LaneTraits): KeyList {
  if (take.length < 2) return keys;
  const [fromMs, toMs] = [take.at(0)!.atMs, take.endMs];
  // A wheel would otherwise turn for as long as the rest of the sequence lasts.
  const old = traits.turnsWheels ? pinned(keys, toMs, traits.rest) : keys;
  const keepsBefore = old.length > 0 && fromMs > 0;
  const keepsAfter = old.length > 0 && old.endMs >= toMs;

  function joinMsAt(atMs: number): number {
    const gap = Math.abs(take.valueAt(atMs)! - old.valueAt(atMs)!);
    if (gap <= traits.tolerance / 10) return 0;
    const joinMs = Math.max(SHORTEST_JOIN_MS, (JOIN_MS_PER_DEGREE * gap) / traits.degree);
    return Math.floor(Math.min(joinMs, (toMs - fromMs) / 2));
  }

  const before = keepsBefore
    ? keysWithin(pinned(old, fromMs), { fromMs: 0, toMs: fromMs })
    : NO_KEYS;
  const after = keepsAfter ? partBetween(old, toMs, old.endMs) : NO_KEYS;
  const middle = partBetween(
    take,
    keepsBefore ? fromMs + joinMsAt(fromMs) : fromMs,
    keepsAfter ? toMs - joinMsAt(toMs) : toMs,
  );
  return joined(joined(before, middle), after);
}
