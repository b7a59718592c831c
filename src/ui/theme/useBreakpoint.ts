import { useWindowDimensions } from 'react-native';
import { breakpoints } from './themes';

export function useBreakpoint(): keyof typeof breakpoints {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.wide) return 'wide';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}
