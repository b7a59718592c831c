import { atom, useStore } from 'jotai';
import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { ViewProps } from 'react-native';
import { isAtom, useLiveReader, type Live } from '../../basics/live';
import { commitPendingEdit } from '../../fields/pendingEdit';
import { THUMB } from './sliderLook';
import { catchOn, snap, type SliderScale } from './sliderScale';
import { useSideDrag } from './useSideDrag';
import { useWidth } from './useWidth';

interface Dragged {
  value: Live<number>;
  scale: SliderScale;
  origin?: number;
  onChange(value: number): void;
  onHold?(held: boolean): void;
}

interface ThumbDrag {
  held: boolean;
  /** Keeps up with the finger, however seldom the owner publishes the value. */
  shown: Live<number>;
  dragProps: ViewProps;
  measuring: ViewProps;
}

/** Turns a drag on `view` into values. */
export function useThumbDrag(view: RefObject<unknown>, dragged: Dragged): ThumbDrag {
  const { value, scale, origin, onChange, onHold } = dragged;
  const store = useStore();
  const readValue = useLiveReader(value);
  const [measuring, widthDp] = useWidth(view);
  const [held, setHeld] = useState(false);
  const [fingerAtom] = useState(() => atom(0));
  const drag = useRef({ from: 0, last: 0, travelDp: 0, hasMoved: false });

  function startFrom(from: number): void {
    Object.assign(drag.current, { from, last: from, hasMoved: false });
    store.set(fingerAtom, from);
  }

  // A plain value that the landing committed comes only with the next render.
  useLayoutEffect(() => {
    if (held && !drag.current.hasMoved && !isAtom(value)) startFrom(value);
  });

  // A move from elsewhere takes the thumb, until the finger moves again.
  const followed = held && isAtom(value) ? value : null;
  useEffect(() => {
    if (followed) return store.sub(followed, () => store.set(fingerAtom, store.get(followed)));
  }, [store, followed, fingerAtom]);

  const dragProps = useSideDrag({
    onStart() {
      commitPendingEdit();
      onHold?.(true);
      drag.current.travelDp = widthDp() - THUMB.sizeDp;
      startFrom(readValue());
      setHeld(true);
    },
    onMove(distanceDp) {
      const { from, last, travelDp } = drag.current;
      if (travelDp <= 0) return;
      const { min, max } = scale;
      const perDp = (max - min) / travelDp;
      const reached = catchOn(from + distanceDp * perDp, [min, max, origin ?? min], perDp);
      const next = distanceDp === 0 ? from : snap(reached, scale);
      if (next === last) return;
      Object.assign(drag.current, { last: next, hasMoved: true });
      onChange(next);
      store.set(fingerAtom, next);
    },
    onEnd() {
      setHeld(false);
      onHold?.(false);
    },
  });

  return { held, shown: held ? fingerAtom : value, dragProps, measuring };
}
