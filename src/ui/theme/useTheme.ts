import { useUnistyles } from 'react-native-unistyles';
import type { Theme } from './themes';

/** For colours that are props, as in SVG. Styles get the theme from `StyleSheet.create`. */
export const useTheme = (): Theme => useUnistyles().theme;
