import { useWindowDimensions } from 'react-native';
import { useBreakpoint, useIsShort } from '../../ui';

/** The line ending and raw mode move to Tools where they would crowd out the log. */
export function useOptionsInTools(): boolean {
  const { fontScale } = useWindowDimensions();
  const isPhone = useBreakpoint() === 'phone';
  return useIsShort() || (isPhone && fontScale > 1.5);
}
