import { useRef, useState, type RefObject } from 'react';
import type { ViewProps } from 'react-native';
import { commitPendingEdit } from '../../fields/pendingEdit';
import { THUMB } from './sliderLook';
import { catchOn, snap, type SliderScale } from './sliderScale';
import type { OwnValue } from './useOwnValue';
import { useSideDrag } from './useSideDrag';
import { useWidth } from './useWidth';

/** Turns a drag on `view` into values. */
export function useThumbDrag(
  view: RefObject<unknown>,
  own: OwnValue,
  scale: SliderScale,
  origin?: number,
): { held: boolean; dragProps: ViewProps; measuring: ViewProps } {
  const [measuring, widthDp] = useWidth(view);
  const [held, setHeld] = useState(false);
  const drag = useRef({ from: null as number | null, release: () => {} });

  const dragProps = useSideDrag({
    onStart() {
      void commitPendingEdit();
      drag.current = { from: null, release: own.keep() };
      setHeld(true);
    },
    onMove(distanceDp) {
      const travelDp = widthDp() - THUMB.sizeDp;
      if (travelDp <= 0) return;
      const from = (drag.current.from ??= own.read());
      const { min, max } = scale;
      const perDp = (max - min) / travelDp;
      const reached = catchOn(from + distanceDp * perDp, [min, max, origin ?? min], perDp);
      own.change(distanceDp === 0 ? from : snap(reached, scale));
    },
    onEnd() {
      setHeld(false);
      drag.current.release();
    },
  });

  return { held, dragProps, measuring };
}
