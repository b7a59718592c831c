import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { themes, type Theme } from './themes';

const themeOf = (scheme: unknown): Theme => (scheme === 'dark' ? themes.dark : themes.light);

// Not asked for on each render: Chromium drops the change event of a query that was just read.
let current = themeOf(Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => (current = themeOf(colorScheme)));

function subscribe(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/**
 * For colours that are props, as in SVG. Styles get the theme from `StyleSheet.create`. Unlike
 * `useUnistyles`, it catches up with a change that came while its tab was hidden.
 */
export const useTheme = (): Theme => useSyncExternalStore(subscribe, () => current);
