import { useEffect, useRef, type Ref, type RefObject } from 'react';
import type { View } from 'react-native';
import { clamp } from '../../support/range';
import type { PanZoomListener } from './followFingers';

/** A mouse's notch is far larger than a touchpad's steps. */
const ZOOM_STEP = { min: -25, max: 25 };

/** Sideways or with Shift it pans, and with Ctrl, as a touchpad's pinch has, it zooms. */
export function useWheel(listener: RefObject<PanZoomListener>): Ref<View> {
  const ref = useRef<View>(null);
  useEffect(() => {
    const element = ref.current as unknown as HTMLElement;
    function onWheel(event: WheelEvent): void {
      const { deltaX, deltaY, clientX } = event;
      if (event.ctrlKey || event.metaKey) {
        const aboutX = clientX - element.getBoundingClientRect().left;
        listener.current.onZoom(Math.exp(-clamp(deltaY, ZOOM_STEP) / 100), aboutX);
      } else if (event.shiftKey || Math.abs(deltaX) > Math.abs(deltaY)) {
        listener.current.onPan({ x: -(deltaX || deltaY), y: 0 });
      } else return;
      event.preventDefault();
    }
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [listener]);
  return ref;
}
