import type { ReactElement } from 'react';
import type { ColorName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { PlainView } from './PlainView';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  heightDp?: number;
}

/** Decoration only: the number that it draws belongs in text beside it. */
export function Meter({ fraction, color = 'trace', heightDp = 4 }: MeterProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PlainView aria-hidden style={{ backgroundColor: colors.rule }}>
      <PlainView
        style={{ width: `${fraction * 100}%`, height: heightDp, backgroundColor: colors[color] }}
      />
    </PlainView>
  );
}
