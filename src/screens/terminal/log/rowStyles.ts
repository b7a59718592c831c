// React Native's own StyleSheet: a flood redraws every row several times a second, and these
// styles cost nothing to apply once they are made.
import { StyleSheet, type TextStyle } from 'react-native';
import type { MarkedSpan } from '../../../core/log/highlight';
import type { LogDirection } from '../../../core/log/trafficLog';
import type { Theme } from '../../../ui';
import { ansiColor, readableColor } from './ansiPalette';

export const ROW_HEIGHT_DP = 19;
/** A device can name sixteen million colours. */
const MAX_SPAN_STYLES = 256;

export interface RowStyles {
  row: TextStyle;
  errorRow: TextStyle;
  aside: TextStyle;
  tags: Record<LogDirection, TextStyle>;
  ofSpan(span: MarkedSpan): TextStyle | undefined;
}

const compile = (style: TextStyle): TextStyle => StyleSheet.create({ style }).style;

export function createRowStyles({ colors, fonts, space }: Theme): RowStyles {
  const row: TextStyle = {
    paddingHorizontal: space.md,
    color: colors.ink,
    fontFamily: fonts.mono,
    fontSize: 13,
    lineHeight: ROW_HEIGHT_DP,
  };
  const tag = (color: string): TextStyle => compile({ color, fontWeight: '700' });
  const match = compile({ color: colors.onPad, backgroundColor: colors.pad });
  const spanStyles = new Map<string, TextStyle>();

  function styleOf({ color, background, bold, italic, underline }: MarkedSpan): TextStyle {
    return {
      color: readableColor(color ?? colors.ink, background ?? colors.surface),
      ...(background !== null && { backgroundColor: ansiColor(background) }),
      ...(bold && { fontWeight: '700' }),
      ...(italic && { fontStyle: 'italic' }),
      ...(underline && { textDecorationLine: 'underline' }),
    };
  }

  return {
    row: compile(row),
    errorRow: compile({ ...row, color: colors.danger, backgroundColor: colors.dangerWash }),
    aside: compile({ color: colors.muted, fontSize: 11 }),
    tags: {
      out: tag(colors.warning),
      in: tag(colors.trace),
      'udp-in': tag(colors.muted),
      'udp-out': tag(colors.muted),
      error: tag(colors.danger),
    },
    ofSpan(span) {
      const { color, background, bold, italic, underline, isMatch } = span;
      if (isMatch) return match;
      if (!(color || background || bold || italic || underline)) return undefined;
      const key = `${color} ${background} ${bold} ${italic} ${underline}`;
      if (!spanStyles.has(key) && spanStyles.size < MAX_SPAN_STYLES) {
        spanStyles.set(key, compile(styleOf(span)));
      }
      return spanStyles.get(key) ?? styleOf(span);
    },
  };
}
