import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '../theme/themes';

export interface TextProps extends NativeTextProps {
  /** `label` is the silkscreen style of section labels. */
  variant?: 'body' | 'strong' | 'note' | 'title' | 'label';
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
  const maxScale = variant === 'title' ? MAX_TITLE_SCALE : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...rest}
      style={[styles[variant], styles.face(tone, mono), style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  face: (color: ColorName, mono?: boolean) => ({
    color: theme.colors[color],
    fontFamily: mono ? theme.fonts.mono : theme.fonts.sans,
  }),
  body: { fontSize: 15 },
  strong: { fontSize: 15, fontWeight: '600' },
  note: { fontSize: 13 },
  title: { fontSize: 20, fontWeight: '600' },
  label: { fontSize: 12, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
}));
