import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import type { TextStyle } from 'react-native';
import type { LogDirection, ShownRow, Span } from '../../../model/terminal/log';
import { PlainText, type ColorName, type Theme } from '../../../ui';
import { ansiColor, readableColor } from './ansiPalette';

export const ROW_HEIGHT_DP = 19;

const TAG_COLORS: Record<LogDirection, ColorName> = {
  out: 'warning',
  in: 'trace',
  'udp-in': 'muted',
  'udp-out': 'muted',
  error: 'danger',
};

function styleOf(span: Span, { colors }: Theme): TextStyle {
  const { color, background, bold, italic, underline, isMatch } = span;
  if (isMatch) return { color: colors.onPad, backgroundColor: colors.pad };
  return {
    ...((color || background) && {
      color: readableColor(color ?? colors.ink, background ?? colors.surface),
    }),
    ...(background && { backgroundColor: ansiColor(background) }),
    ...(bold && { fontWeight: '700' }),
    ...(italic && { fontStyle: 'italic' }),
    ...(underline && { textDecorationLine: 'underline' }),
  };
}

interface LogRowProps {
  row: ShownRow;
  theme: Theme;
  place: number;
  isChosen: boolean;
  onChoose?(place: number): void;
}

export const LogRow = memo(function LogRow({ row, theme, place, isChosen, onChoose }: LogRowProps) {
  const { stamp, dir, peer, spans, remark } = row;
  const { colors, fonts, space } = theme;
  const aside = { color: colors.muted, fontSize: 11 };
  const style = {
    paddingHorizontal: space.md,
    color: colors.ink,
    fontFamily: fonts.mono,
    fontSize: 13,
    lineHeight: ROW_HEIGHT_DP,
    ...(dir === 'error' && { color: colors.danger, backgroundColor: colors.dangerWash }),
    ...(isChosen && { backgroundColor: colors.warningWash }),
  };
  return (
    <PlainText
      role="listitem"
      aria-current={isChosen || undefined}
      onPress={onChoose && (() => onChoose(place))}
      style={style}
    >
      <PlainText style={aside}>{`${stamp} `}</PlainText>
      <PlainText style={{ color: colors[TAG_COLORS[dir]], fontWeight: '700' }}>
        {`${dir.padEnd(3)} `}
      </PlainText>
      {peer !== null && <PlainText style={aside}>{`${peer} `}</PlainText>}
      {spans.map((span, index) => (
        <PlainText key={index} style={styleOf(span, theme)}>
          {span.text}
        </PlainText>
      ))}
      {remark !== null && <PlainText style={aside}>{` (${remark})`}</PlainText>}
    </PlainText>
  );
}, isEqual);
