import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { GestureResponderEvent, View } from 'react-native';
import { endDrag } from './slider/useDragState';

const listeners = new Set<(x: number, y: number) => void>();

/** For the root view, which hears every touch. */
export function noticeSecondFinger({ nativeEvent }: GestureResponderEvent): void {
  if (nativeEvent.touches.length < 2) return;
  for (const { pageX, pageY } of Array.from(nativeEvent.changedTouches)) {
    listeners.forEach((listener) => listener(pageX, pageY));
  }
}

/**
 * Android sends every finger to the view that the first one landed on, so a button is dead while a
 * slider is held or a palm rests on the glass. This hears such a finger, and ends the drag.
 */
export function useSecondFinger(onLand: () => void): RefObject<View | null> {
  const target = useRef<View>(null);
  const land = useEffectEvent(onLand);
  useEffect(() => {
    const listener = (x: number, y: number): void =>
      target.current?.measure((_x, _y, width, height, left, top) => {
        if (x < left || x > left + width || y < top || y > top + height) return;
        land();
        endDrag();
      });
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
  return target;
}
