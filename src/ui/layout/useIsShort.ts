import { useWindowDimensions } from 'react-native';

/** A phone on its side, where stacked bars would leave no room for content. */
export const useIsShort = (): boolean => useWindowDimensions().height < 480;
