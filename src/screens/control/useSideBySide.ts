import { useWindowDimensions } from 'react-native';

/** A desktop, or a phone on its side, where a footer would leave no height for the rows. */
export function useSideBySide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 1040 || (width >= 600 && height < 560);
}
