import type { TextStyle } from 'react-native';
import type { MarkedSpan } from '../../../engine/log/highlight';
import type { LogDirection } from '../../../engine/log/trafficLog';
import type { Theme } from '../../../ui';
import { ansiColor, readableColor } from './ansiPalette';

export const ROW_HEIGHT_DP = 19;
/** A device can name sixteen million colours. */
const MAX_SPAN_STYLES = 256;

/** Made once for a theme, so that a redrawn row finds its styles unchanged. */
export interface RowStyles {
  row: TextStyle;
  errorRow: TextStyle;
  aside: TextStyle;
  tags: Record<LogDirection, TextStyle>;
  ofSpan(span: MarkedSpan): TextStyle | undefined;
}

export function createRowStyles({ colors, fonts, space }: Theme): RowStyles {
  const row: TextStyle = {
    paddingLeft: space.md,
    paddingRight: space.md,
    color: colors.ink,
    fontFamily: fonts.mono,
    fontSize: 13,
    lineHeight: ROW_HEIGHT_DP,
  };
  const tag = (color: string): TextStyle => ({ color, fontWeight: '700' });
  const match = { color: colors.onPad, backgroundColor: colors.pad };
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
    row: row,
    errorRow: { ...row, color: colors.danger, backgroundColor: colors.dangerWash },
    aside: { color: colors.muted, fontSize: 11 },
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
        spanStyles.set(key, styleOf(span));
      }
      return spanStyles.get(key) ?? styleOf(span);
    },
  };
}
