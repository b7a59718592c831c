import { StyleSheet } from 'react-native-unistyles';
import { breakpoints, themes } from './themes';

type Themes = typeof themes;
type Breakpoints = typeof breakpoints;

/* eslint-disable @typescript-eslint/no-empty-object-type -- unistyles is typed by merging */
declare module 'react-native-unistyles' {
  export interface UnistylesThemes extends Themes {}
  export interface UnistylesBreakpoints extends Breakpoints {}
}

StyleSheet.configure({ themes, breakpoints, settings: { adaptiveThemes: true } });
