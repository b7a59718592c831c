import { Platform } from 'react-native';

const lightColors = {
  mask: '#0B4A33',
  maskRule: 'rgba(180, 211, 195, 0.16)',
  maskWash: 'rgba(180, 211, 195, 0.1)',
  silk: '#F4FAF5',
  silkMuted: '#B4D3C3',
  silkDeep: '#62957D',
  maskShadow: '#083A28',
  pad: '#E3B341',
  padEdge: '#8F6A0B',
  onPad: '#1C1503',
  ledOn: '#55D19A',
  ledFault: '#FF8F85',
  ground: '#EEF3EE',
  surface: '#FFFFFF',
  rule: '#C9D6CC',
  outline: '#74897D',
  ink: '#10231A',
  muted: '#4A6155',
  trace: '#0F6B48',
  traceWash: '#DCEEE3',
  warning: '#6F4E00',
  warningWash: '#FBF0CF',
  danger: '#B3261E',
  dangerWash: '#FCE8E6',
  stop: '#C62828',
  onStop: '#FFFFFF',
  pressWash: 'rgba(110, 140, 124, 0.3)',
  hoverWash: 'rgba(110, 140, 124, 0.12)',
  scrim: 'rgba(4, 16, 11, 0.6)',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  mask: '#07281C',
  silk: '#E9F3EC',
  silkMuted: '#9DB8A9',
  silkDeep: '#527A67',
  maskShadow: '#031910',
  padEdge: '#E3B341',
  ground: '#0A1511',
  surface: '#11221B',
  rule: '#27433A',
  outline: '#5C7D6E',
  ink: '#E9F3EC',
  muted: '#9DB8A9',
  trace: '#55D19A',
  traceWash: '#15382A',
  warning: '#F0CB6E',
  warningWash: '#332A10',
  danger: '#FF8F85',
  dangerWash: '#3A1A17',
};

const measures = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  radius: 4,
  /** The least width and height of whatever can be tapped. */
  target: 48,
  /** The widest that a column of text or fields grows. */
  column: 720,
  fonts: {
    sans: Platform.select({
      web: 'Roboto, -apple-system, "Segoe UI", Arial, sans-serif',
      default: 'sans-serif',
    }),
    mono: Platform.select({
      web: 'ui-monospace, Menlo, Consolas, "Liberation Mono", monospace',
      default: 'monospace',
    }),
  },
};

export const themes = {
  light: { ...measures, isDark: false, colors: lightColors },
  dark: { ...measures, isDark: true, colors: darkColors },
};

export const breakpoints = { phone: 0, tablet: 600, wide: 900 };

export type Theme = typeof themes.light;
export type ColorName = keyof Theme['colors'];
