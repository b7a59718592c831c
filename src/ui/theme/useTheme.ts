import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { themes, type Theme } from './themes';

function subscribe(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const read = (): Theme => (Appearance.getColorScheme() === 'dark' ? themes.dark : themes.light);

/**
 * For colours that are props, as in SVG. Styles get the theme from `StyleSheet.create`. Unlike
 * `useUnistyles`, it catches up with a change that came while its tab was hidden.
 */
export const useTheme = (): Theme => useSyncExternalStore(subscribe, read);
