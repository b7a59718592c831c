import { useEffect, type RefObject } from 'react';
import { useHotKey } from '../controls/useHotKey';
import { useBrowserBack } from '../layout/useBrowserBack';
import { useReturnFocus } from '../layout/useReturnFocus';

/** Escape and Back close the topmost dialog. Focus starts inside it, and goes back afterwards. */
export function useDialogKeys(panel: RefObject<HTMLElement>, onClose: () => void): void {
  useReturnFocus();
  useBrowserBack(onClose);
  useHotKey('Escape', () => panel.current.closest('[inert]') ?? onClose());
  useEffect(() => {
    if (!panel.current.contains(document.activeElement)) panel.current.focus();
  }, [panel]);
}
