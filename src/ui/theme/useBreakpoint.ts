import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { breakpoints } from './themes';

export type Breakpoint = keyof typeof breakpoints;

function subscribe(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

function read(): Breakpoint {
  const { width } = Dimensions.get('window');
  if (width >= breakpoints.wide) return 'wide';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}

export const useBreakpoint = (): Breakpoint => useSyncExternalStore(subscribe, read);
