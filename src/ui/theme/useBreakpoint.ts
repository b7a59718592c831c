import { Platform, useWindowDimensions } from 'react-native';
import { breakpoints } from './themes';

export function useBreakpoint(): keyof typeof breakpoints {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.wide) return 'wide';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}

/** A phone on its side, where stacked bars would leave no room for content. */
export const useIsShort = (): boolean => useWindowDimensions().height < 480;

/** Few lines fit: a phone on its side, or a small one with large text. */
export function useHasFewLines(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return useIsShort() || height / fontScale < 450;
}

/** Short, but wide enough for two columns. */
export function useIsOnSide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 560 && height < 560;
}

/** A desktop, or a phone on its side. */
export function useSideBySide(): boolean {
  const { width } = useWindowDimensions();
  return useIsOnSide() || width >= 1040;
}

/** A computer's window, where it is worth naming keys. */
export const useHasKeys = (): boolean => useBreakpoint() === 'wide' && Platform.OS === 'web';

/** For words that must share one line, and fill a window of `fitsDp`: they grow as far as there is room. */
export const useMaxFontScale = (fitsDp = 330): number =>
  Math.min(1.3, Math.max(1, useWindowDimensions().width / fitsDp));

/** Text is so large for the width that words which sat side by side each need a line. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 280;
}
