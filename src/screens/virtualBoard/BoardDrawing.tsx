import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import type { Horn } from '../../ports/virtualBoard';
import { PlainView, useTheme } from '../../ui';
import { useTopic } from '../useApi';
import { armsPath, CELL, dotsPath, hubOf, sweepPath } from './hornGeometry';

export const LEAST_CELL_DP = 24;
const LABEL_DP = 11;

export function Arms({
  horns,
  columns,
}: {
  horns: readonly Horn[];
  columns: number;
}): ReactElement {
  const { colors } = useTheme();
  const arm = { strokeWidth: 5.5, strokeLinecap: 'round' } as const;
  return (
    <>
      <Path {...arm} d={armsPath(horns, columns, false)} stroke={colors.silk} opacity={0.3} />
      <Path
        {...arm}
        d={armsPath(horns, columns, true)}
        stroke={colors.silk}
        testID="driven-horns"
      />
    </>
  );
}

const VirtualArms = ({ columns }: { columns: number }): ReactElement => (
  <Arms horns={useTopic('virtualBoard.horns')} columns={columns} />
);

export const BoardDrawing = memo(function BoardDrawing(
  size: Pick<HornRowsProps, 'widthDp' | 'rows'>,
) {
  const channels = useTopic('virtualBoard.horns', (horns) => horns.map(({ channel }) => channel));
  return (
    <HornRows
      {...size}
      channels={channels}
      label={`The virtual board's ${channels.length} servo horns`}
    >
      {(columns) => <VirtualArms columns={columns} />}
    </HornRows>
  );
});

interface HornRowsProps {
  channels: readonly number[];
  widthDp: number;
  /** Otherwise as few as fit. */
  rows?: number;
  label: string;
  /** The arms, which alone change at every frame. */
  children(columns: number): ReactElement;
}

/** Servo horns, laid out for about `widthDp`. It wants the `mask` colour behind it. */
export function HornRows({
  channels,
  widthDp,
  label,
  children,
  ...given
}: HornRowsProps): ReactElement {
  const { colors, fonts } = useTheme();
  const count = channels.length;
  const rows = given.rows ?? Math.ceil(count / Math.floor(widthDp / LEAST_CELL_DP));
  const columns = Math.ceil(count / rows);
  const hubs = channels.map((_, index) => hubOf(index, columns));
  const [width, height] = [columns * CELL.width, rows * CELL.height];
  const dots = { d: dotsPath(hubs), strokeLinecap: 'round' } as const;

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
        {children(columns)}
        <Path {...dots} stroke={colors.pad} strokeWidth={10} />
        <Path {...dots} stroke={colors.mask} strokeWidth={3.5} />
      </Svg>
    </PlainView>
  );
}

const COVER = { position: 'absolute' } as const;
