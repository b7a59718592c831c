import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useLatest } from '../../basics/useLatest';
import { commitPendingEdit } from '../../fields/pendingEdit';
import type { FingerListener } from '../../touch/followFinger';
import { catchOn, snap, type SliderScale } from './sliderScale';
import type { OwnValue } from './useOwnValue';

export interface ThumbDrag extends FingerListener {
  onTravelLayout(event: LayoutChangeEvent): void;
}

/** Turns a finger's way along the track into values. The drag is the same in every render. */
export function useThumbDrag(
  own: OwnValue,
  scale: SliderScale,
  origin: number,
): [held: boolean, drag: ThumbDrag] {
  const latest = useLatest({ scale, origin });
  const [held, setHeld] = useState(false);
  const [drag] = useState((): ThumbDrag => {
    let travelDp = 0;
    let startX = 0;
    let from: number | null = null;
    let awaitsTypedValue = false;
    return {
      onTravelLayout: ({ nativeEvent }) => (travelDp = nativeEvent.layout.width),
      onTake({ x }) {
        // The drag goes on from a number that was half typed beside it.
        awaitsTypedValue = true;
        void Promise.resolve(commitPendingEdit()).finally(() => (awaitsTypedValue = false));
        [startX, from] = [x, null];
        own.keep();
        setHeld(true);
      },
      onMove({ x }) {
        if (awaitsTypedValue || travelDp === 0) return;
        const { scale, origin } = latest.current;
        const perDp = (scale.max - scale.min) / travelDp;
        from ??= own.read();
        const reached = catchOn(from + (x - startX) * perDp, [scale.min, scale.max, origin], perDp);
        own.change(x === startX ? from : snap(reached, scale));
      },
      onRelease() {
        setHeld(false);
        own.letGo();
      },
    };
  });
  return [held, drag];
}
