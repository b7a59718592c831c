import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { createListeners } from '../../support/listeners';
import { themes, type Theme } from './themes';

const themeOf = (scheme: unknown): Theme => (scheme === 'dark' ? themes.dark : themes.light);

// Not asked for on each render: Chromium drops the change event of a query that was just read.
let current = themeOf(Appearance.getColorScheme());
// Every icon and text listens, so they share one subscription to the system.
const listeners = createListeners();

Appearance.addChangeListener(({ colorScheme }) => {
  current = themeOf(colorScheme);
  listeners.notify();
});

const readCurrent = (): Theme => current;

/** For plain styles, and for colours that are props. Others get the theme from `StyleSheet.create`. */
export const useTheme = (): Theme => useSyncExternalStore(listeners.add, readCurrent);
