import { useEffect, useEffectEvent } from 'react';
import { endDrag } from './slider/useDragState';

/** Hears the key wherever the focus is, and ends a drag. */
export function useHotKey(key: string, onPress: () => void): void {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    const onKeyDown = (event: KeyboardEvent): void => {
      if (event.key !== key || event.repeat) return;
      press();
      endDrag();
    };
    // Captured, because text inputs keep their key events to themselves.
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [key]);
}
