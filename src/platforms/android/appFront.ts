import { AppState } from 'react-native';
import type { Cancel } from '../../support/cancel';

/** False with the screen off, after a swipe away, and also under a system dialog. */
export const isInFront = (): boolean => AppState.currentState === 'active';

export function onFrontChange(listener: () => void): Cancel {
  const subscription = AppState.addEventListener('change', () => listener());
  return () => subscription.remove();
}

export const onReturnToFront = (listener: () => void): Cancel =>
  onFrontChange(() => {
    if (isInFront()) listener();
  });
