import { useUnistyles } from 'react-native-unistyles';
import type { breakpoints } from './themes';

export type Breakpoint = keyof typeof breakpoints;

export function useBreakpoint(): Breakpoint {
  const { breakpoint } = useUnistyles().rt;
  return breakpoint === 'wide' || breakpoint === 'tablet' ? breakpoint : 'phone';
}
