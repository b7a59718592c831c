import { useWindowDimensions } from 'react-native';

/** A phone on its side, where three rows of controls would leave no log. */
export const useIsShort = (): boolean => useWindowDimensions().height < 480;
