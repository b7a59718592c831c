import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import { useReturnFocus } from '../layout/useReturnFocus';

/** Escape closes the topmost dialog. Focus starts inside it, and goes back afterwards. */
export function useDialogKeys(panel: RefObject<View | null>, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useReturnFocus();
  useEffect(() => {
    const element = panel.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) element.focus();
    const onKeyDown = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape' && !element.closest('[inert]')) close();
    };
    // Captured, because text inputs keep their key events to themselves.
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [panel]);
}
