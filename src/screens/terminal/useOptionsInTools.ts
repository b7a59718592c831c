import { useWindowDimensions } from 'react-native';
import { useBreakpoint, useIsShort } from '../../ui';

const ONE_ROW_DP = 360;

/** The line ending and raw mode move to Tools where they would crowd out the log. */
export function useOptionsInTools(): boolean {
  const { fontScale, width } = useWindowDimensions();
  const isPhone = useBreakpoint() === 'phone';
  return useIsShort() || width < ONE_ROW_DP || (isPhone && fontScale > 1.5);
}
