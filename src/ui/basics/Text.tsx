import { mapValues } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { themes, type ColorName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { PlainSheet, PlainText } from './PlainView';

export interface TextProps extends NativeTextProps {
  /** `label` is the silkscreen style of section labels. */
  variant?: 'body' | 'strong' | 'note' | 'title' | 'label' | 'button';
  /** Notes and labels are `muted` unless told otherwise; the rest is `ink`. */
  color?: ColorName;
  /** For every number, and every line that goes on the wire. */
  mono?: boolean;
  'aria-level'?: number;
}

/** Titles are large already, and share their line with buttons. */
const MAX_TITLE_SCALE = 1.5;

export function Text({ variant = 'body', color, mono, style, ...rest }: TextProps): ReactElement {
  const tone = color ?? (variant === 'note' || variant === 'label' ? 'muted' : 'ink');
  const { isDark } = useTheme();
  const props = {
    maxFontSizeMultiplier: variant === 'title' ? MAX_TITLE_SCALE : undefined,
    ...rest,
  };
  const face = FACES[mono ? 'mono' : 'sans'][variant];
  // Only a caller's style needs unistyles.
  return style === undefined ? (
    <PlainText {...props} style={[face, INKS[isDark ? 'dark' : 'light'][tone]]} />
  ) : (
    <NativeText {...props} style={[face, styles.ink(tone), style]} />
  );
}

const FACES = mapValues(themes.light.fonts, (fontFamily) =>
  PlainSheet.create({
    body: { fontFamily, fontSize: 15 },
    strong: { fontFamily, fontSize: 15, fontWeight: '600' },
    note: { fontFamily, fontSize: 13 },
    title: { fontFamily, fontSize: 20, fontWeight: '600' },
    label: {
      fontFamily,
      fontSize: 12,
      fontWeight: '700',
      letterSpacing: 1,
      textTransform: 'uppercase',
    },
    button: { fontFamily, fontSize: 15, fontWeight: '600', flexShrink: 1, textAlign: 'center' },
  }),
);

const INKS = mapValues(themes, ({ colors }) =>
  PlainSheet.create(mapValues(colors, (color) => ({ color }))),
);

const styles = StyleSheet.create((theme) => ({
  ink: (color: ColorName) => ({ color: theme.colors[color] }),
}));
