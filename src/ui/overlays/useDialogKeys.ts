import { useEffect, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, type View } from 'react-native';
import { useLatest } from '../basics/useLatest';

/** Back closes the dialog, and a screen reader starts inside it. */
export function useDialogKeys(panel: RefObject<View | null>, onClose: () => void): void {
  const close = useLatest(onClose);
  useEffect(() => {
    if (panel.current) AccessibilityInfo.sendAccessibilityEvent(panel.current, 'focus');
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close.current();
      return true;
    });
    return () => subscription.remove();
  }, [close, panel]);
}
