import type { DrawnKey } from '../../../api/timeline';
import type { Commands } from '../../../client/types';
import { momentOf } from '../../../model/timeline/keyEdits';
import { LANE_DP, xOf } from '../../../model/timeline/view';
import type { Grip, PanZoomListener, Point } from '../../../ui';
import { get, isRange, set, type Desk, type Lane } from '../desk';
import { snapped, snappedAt } from '../views';

/** Half of a 48 dp target. */
const TAP_REACH_DP = 24;
/** Less for a key that is not selected, or a lane full of keys could not be panned. */
const GRAB_REACH_DP = 14;
/** A finger goes this far to take a key through its whole range. A lane's own height is too coarse. */
const RANGE_DP = 240;
/** A drag counts along an axis once it has gone this far that way, so that a straight one stays so. */
const AXIS_DP = 12;
const DOUBLE_TAP_MS = 350;

let lastTap = { x: 0, y: 0, atMs: -Infinity };

/** What a tap or a drag on the lanes does to the keys. */
export function keyGestures(
  desk: Desk,
  lanes: readonly Lane[],
  timeline: Commands['timeline'],
): Pick<PanZoomListener, 'onTap' | 'onGrab'> {
  const laneAt = ({ y }: Point): Lane | undefined => lanes[Math.floor(y / LANE_DP)];

  function nearestKey({ lane }: Lane, at: Point): (DrawnKey & { gap: Point }) | undefined {
    const keys = get(desk.sheet)?.lanes.find((drawn) => drawn.lane === lane)?.keys ?? [];
    const distanceOf = ({ gap }: { gap: Point }): number => Math.hypot(gap.x, gap.y / 2);
    return keys
      .map((key) => ({
        ...key,
        gap: { x: xOf(get(desk.view)!, key.atMs) - at.x, y: key.y - (at.y % LANE_DP) },
      }))
      .filter(({ gap }) => Math.abs(gap.x) <= TAP_REACH_DP)
      .sort((a, b) => distanceOf(a) - distanceOf(b))[0];
  }

  function onTap(at: Point): void {
    const lane = laneAt(at);
    if (!lane) return;
    if (isRange(get(desk.span)))
      return set(desk.lane, (last) => (last === lane.lane ? null : lane.lane));
    const isSecond =
      Date.now() - lastTap.atMs < DOUBLE_TAP_MS &&
      Math.hypot(at.x - lastTap.x, at.y - lastTap.y) < TAP_REACH_DP;
    lastTap = { x: at.x, y: at.y, atMs: isSecond ? -Infinity : Date.now() };
    const key = nearestKey(lane, at);
    if (key && !(isSecond && Math.abs(key.gap.x) > GRAB_REACH_DP))
      return desk.selectKey(lane.lane, key.atMs);
    const atMs = snappedAt(get(desk.view)!, at.x);
    set(desk.lane, lane.lane);
    set(desk.span, null);
    void desk.scrub(atMs);
    if (isSecond) void desk.edit({ kind: 'add' }, momentOf(atMs));
  }

  function onGrab(at: Point): Grip | null {
    const lane = laneAt(at);
    const key = lane && nearestKey(lane, at);
    if (!lane || !key) return null;
    const held = get(desk.span);
    const isSelected =
      held &&
      (get(desk.lane) ?? lane.lane) === lane.lane &&
      key.atMs >= held.fromMs &&
      key.atMs <= held.toMs;
    const isSole = isSelected && held.fromMs === held.toMs;
    if (!isSole && Math.hypot(key.gap.x, key.gap.y) > GRAB_REACH_DP) return null;
    if (!isSelected) {
      set(desk.lane, lane.lane);
      set(desk.span, momentOf(key.atMs));
    }
    return gripOn(lane, key);
  }

  /** A range moves in time only. */
  function gripOn({ lane, range }: Lane, key: DrawnKey): Grip {
    const view = get(desk.view)!;
    const selection = { ...get(desk.span)!, lane };
    const isSingle = selection.fromMs === selection.toMs;
    const counts = { x: false, y: false };
    return {
      move({ x, y }) {
        counts.x ||=
          Math.abs(x) > Math.max(AXIS_DP, Math.abs(y) / 2) ||
          (!counts.y && Math.abs(x) >= Math.abs(y));
        counts.y ||= isSingle && (Math.abs(y) > Math.max(AXIS_DP, Math.abs(x) / 2) || !counts.x);
        const byMs = counts.x
          ? snapped(view, key.atMs + (x * view.spanMs) / view.widthDp) - key.atMs
          : 0;
        const byValue = counts.y ? (-y * (range.max - range.min)) / RANGE_DP : 0;
        const shift = { kind: 'shift', byMs, byValue } as const;
        set(desk.shift, shift);
        if (isSingle) void timeline.tryShift(desk.id, selection, shift);
      },
      async end(isDropped) {
        const shift = get(desk.shift);
        if (shift && isDropped) await desk.edit(shift);
        set(desk.shift, null);
        if (isSingle) void timeline.cue(desk.id, get(desk.span)?.fromMs ?? key.atMs);
      },
    };
  }

  return { onTap, onGrab };
}
