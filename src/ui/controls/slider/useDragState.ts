import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';

const SLOP_DP = 6;

export interface SideDragListener {
  onStart(): void;
  /** The distance from where the drag was recognised, so the first report is near zero. */
  onMove(distanceDp: number): void;
  onEnd(): void;
}

interface Point {
  pageX: number;
  pageY: number;
}

/** One finger's way from landing to lifting. Each platform feeds it from its own events. */
export interface DragState {
  land(at: Point): void;
  /** True once the touch is clearly sideways, which leaves taps and scrolling alone. */
  isSideways(at: Point): boolean;
  start(at: Point): void;
  /** Ignored outside a drag. */
  move(to: Point): void;
  end(): void;
}

let endLatest = (): void => {};

/** The finger that is on a slider moves nothing more. */
export const endDrag = (): void => endLatest();

function createDragState(listener: RefObject<SideDragListener>): DragState {
  let landing: Point | null = null;
  let originX: number | null = null;

  function end(): void {
    landing = null;
    if (originX === null) return;
    originX = null;
    listener.current.onEnd();
  }

  function takeOver(): void {
    endDrag();
    endLatest = end;
  }

  return {
    land({ pageX, pageY }) {
      takeOver();
      landing = { pageX, pageY };
    },
    isSideways({ pageX, pageY }) {
      if (!landing) return false;
      const across = Math.abs(pageX - landing.pageX);
      const along = Math.abs(pageY - landing.pageY);
      if (across > SLOP_DP && across > 2 * along) return true;
      // A touch that began as a scroll stays one, wherever it wanders.
      if (along > SLOP_DP) landing = null;
      return false;
    },
    start({ pageX }) {
      takeOver();
      originX = pageX;
      listener.current.onStart();
    },
    move({ pageX }) {
      if (originX !== null) listener.current.onMove(pageX - originX);
    },
    end,
  };
}

export function useDragState(listener: SideDragListener): DragState {
  const latest = useRef(listener);
  useLayoutEffect(() => void (latest.current = listener));
  const [drag] = useState(() => createDragState(latest));
  // A rotation can take the view from under the finger.
  useEffect(() => drag.end, [drag]);
  return drag;
}
