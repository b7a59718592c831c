import { memo, useMemo, type ReactElement } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import type { Horn } from '../../ports/virtualBoard';
import { derive, type Changing } from '../../support/changing';
import { MovingPaths, PlainView, useChanging, useTheme } from '../../ui';
import { useChangingTopic } from '../useApi';
import { armsPath, CELL, dotsPath, hubOf, sweepPath } from './hornGeometry';

export const LEAST_CELL_DP = 24;
const LABEL_DP = 11;

export const BoardDrawing = memo(function BoardDrawing(
  size: Pick<HornRowsProps, 'widthDp' | 'rows'>,
) {
  const horns = useChangingTopic('virtualBoard.horns');
  const count = useChanging(horns, ({ length }) => length);
  return <HornRows {...size} horns={horns} label={`The virtual board's ${count} servo horns`} />;
});

interface HornRowsProps {
  horns: Changing<readonly Horn[]>;
  widthDp: number;
  /** Otherwise as few as fit. */
  rows?: number;
  label: string;
}

/** Servo horns, laid out for about `widthDp`. It wants the `mask` colour behind it. */
export function HornRows({ horns, widthDp, label, ...given }: HornRowsProps): ReactElement {
  const { colors, fonts } = useTheme();
  const channels = useChanging(horns, (all) => all.map(({ channel }) => channel));
  const count = channels.length;
  const rows = given.rows ?? Math.ceil(count / Math.floor(widthDp / LEAST_CELL_DP));
  const columns = Math.ceil(count / rows);
  const hubs = channels.map((_, index) => hubOf(index, columns));
  const [width, height] = [columns * CELL.width, rows * CELL.height];
  const dots = { d: dotsPath(hubs), strokeLinecap: 'round' } as const;
  const arms = useMemo(() => {
    const arm = { stroke: colors.silk, strokeWidth: 5.5 };
    return derive(horns, (now) => [
      { ...arm, d: armsPath(now, columns, false), opacity: 0.3 },
      { ...arm, d: armsPath(now, columns, true), testID: 'driven-horns' },
    ]);
  }, [horns, columns, colors]);

  return (
    <PlainView
      accessible
      role="img"
      aria-label={label}
      style={{ width: '100%', aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={COVER}>
        <Path d={sweepPath(hubs)} fill="none" stroke={colors.silkMuted} opacity={0.35} />
        <G fill={colors.silkMuted} fontFamily={fonts.mono} fontSize={(LABEL_DP * width) / widthDp}>
          {hubs.map(({ x, y }, index) => (
            <SvgText key={index} x={x} y={y + 19} textAnchor="middle">
              {channels[index]}
            </SvgText>
          ))}
        </G>
        <MovingPaths paths={arms} />
        <Path {...dots} stroke={colors.pad} strokeWidth={10} />
        <Path {...dots} stroke={colors.mask} strokeWidth={3.5} />
      </Svg>
    </PlainView>
  );
}

const COVER = { position: 'absolute' } as const;
