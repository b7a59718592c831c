import { useEffect, useEffectEvent } from 'react';

/** Hears the key wherever the focus is. */
export function useHotKey(key: string, onPress: () => void): void {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    const onKeyDown = (event: KeyboardEvent): void => {
      if (event.key === key && !event.repeat) press();
    };
    // Captured, because text inputs keep their key events to themselves.
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [key]);
}
