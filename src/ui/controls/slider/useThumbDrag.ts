import { useState } from 'react';
import { useLatest } from '../../basics/useLatest';
import { commitPendingEdit } from '../../fields/pendingEdit';
import type { FingerListener, Point } from '../../touch/followFinger';
import { catchOn, finenessAt, gearOf, snap, type SliderScale } from './sliderScale';
import type { OwnValue } from './useOwnValue';
import type { ThumbPlace } from './useThumbPlace';

/** Turns a finger's way into values. Fineness is null with no finger; the drag never changes. */
export function useThumbDrag(
  own: OwnValue,
  place: ThumbPlace,
  scale: SliderScale,
  origin: number,
): [fineness: number | null, drag: FingerListener] {
  const latest = useLatest({ scale, origin });
  const [shownFineness, showFineness] = useState<number | null>(null);
  const [drag] = useState((): FingerListener => {
    let [lastX, startY, fineness] = [0, 0, 0];
    /** Not snapped, and beyond an end for as long as the finger is. Null starts from the value. */
    let reached: number | null = null;
    let awaitsTypedValue = false;

    function onMove({ x, y }: Point): void {
      const { scale, origin } = latest.current;
      const finenessBefore = fineness;
      fineness = finenessAt(Math.abs(y - startY), scale);
      if (fineness !== finenessBefore) {
        reached = null;
        showFineness(fineness);
      }
      const travelDp = place.travelDp();
      if (awaitsTypedValue || travelDp === 0 || x === lastX) return;
      const { perDp, step } = gearOf(scale, travelDp, fineness);
      reached = (reached ?? own.read()) + (x - lastX) * perDp;
      lastX = x;
      own.change(snap(catchOn(reached, [scale.min, scale.max, origin], perDp), { ...scale, step }));
    }

    return {
      onTake({ x, y }) {
        // The drag goes on from a number that was half typed beside it.
        awaitsTypedValue = true;
        void Promise.resolve(commitPendingEdit()).finally(() => (awaitsTypedValue = false));
        [lastX, startY, fineness, reached] = [x, y, 0, null];
        own.keep();
        showFineness(0);
      },
      onMove,
      onRelease() {
        showFineness(null);
        own.letGo();
      },
    };
  });
  return [shownFineness, drag];
}
