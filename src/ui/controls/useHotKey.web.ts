import { useEffect } from 'react';
import { useLatest } from '../basics/useLatest';

/** Hears the key wherever the focus is. */
export function useHotKey(key: string, onPress: () => void): void {
  const press = useLatest(onPress);
  useEffect(() => {
    const onKeyDown = (event: KeyboardEvent): void => {
      if (event.key === key && !event.repeat) press.current();
    };
    // Captured, because text inputs keep their key events to themselves.
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [key, press]);
}
