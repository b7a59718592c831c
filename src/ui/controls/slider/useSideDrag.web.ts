import type { DOMAttributes } from 'react';
import { useDragState, type DragState, type SideDragListener } from './useDragState';

const MAIN_BUTTON = 1;

const keepFromReact = (event: Event): void => event.stopPropagation();

/** Moves are taken at the window: passing them through React costs more than drawing the thumb. */
function follow(drag: DragState, view: HTMLElement, landing: PointerEvent): void {
  const lifted = new AbortController();
  const options = { capture: true, passive: true, signal: lifted.signal };
  const on = (type: `pointer${'move' | 'up' | 'cancel'}`, hear: (event: PointerEvent) => void) =>
    addEventListener(
      type,
      (event) => event.pointerId === landing.pointerId && hear(event),
      options,
    );

  function lift(): void {
    lifted.abort();
    drag.end();
  }

  // The browser then stops looking for what is under the mouse on each move.
  view.setPointerCapture(landing.pointerId);
  if (landing.pointerType === 'mouse') {
    // Or each move would come a second time, as a mouse event. The focus then has to be taken.
    landing.preventDefault();
    view.focus({ preventScroll: true, focusVisible: false });
    drag.start(landing);
  } else {
    drag.land(landing);
  }

  on('pointermove', (event) => {
    keepFromReact(event);
    // No `pointerup` comes while another button is down, or over a menu.
    if (!(event.buttons & MAIN_BUTTON)) lift();
    else if (drag.isSideways(event)) drag.start(event);
    else drag.move(event);
  });
  on('pointerup', lift);
  on('pointercancel', lift);
  addEventListener('touchmove', keepFromReact, options);
}

export function useSideDrag(listener: SideDragListener): DOMAttributes<HTMLElement> {
  const drag = useDragState(listener);
  return {
    onPointerDown: ({ currentTarget, nativeEvent }) => {
      if (nativeEvent.isPrimary && nativeEvent.button === 0)
        follow(drag, currentTarget, nativeEvent);
    },
  };
}
