import { memo, useEffect, useState, type ReactElement } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import type { Horn } from '../../ports/virtualBoard';
import { PlainView, useIsShown, useTheme } from '../../ui';
import { useEngine } from '../useEngine';
import { armsPath, CELL, dotsPath, hubOf, sweepPath } from './hornGeometry';
import { useVirtualBoard } from './useVirtualBoard';

/** Follows the board frame by frame, and rests while it does. */
function useHorns(): Horn[] {
  const { virtualBoard } = useEngine().ports;
  const [horns, setHorns] = useState(() => virtualBoard.horns());
  const isShown = useIsShown();
  useEffect(() => {
    if (!isShown) return;
    let frame: number | null = null;
    const request = (): void => {
      frame ??= requestAnimationFrame(() => {
        frame = null;
        setHorns(virtualBoard.horns());
        if (virtualBoard.status().moving) request();
      });
    };
    request();
    const unsubscribe = virtualBoard.onChange(request);
    return () => {
      unsubscribe();
      if (frame !== null) cancelAnimationFrame(frame);
    };
  }, [virtualBoard, isShown]);
  return horns;
}

function Arms({ columns }: { columns: number }): ReactElement {
  const { colors } = useTheme();
  const horns = useHorns();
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

/** The virtual board's servo horns, live. It wants the `mask` colour behind it. */
export const BoardDrawing = memo(function BoardDrawing({ rows }: { rows: number }) {
  const { colors, fonts } = useTheme();
  const { virtualBoard } = useEngine().ports;
  useVirtualBoard('firmware');
  const count = useVirtualBoard('channelCount');
  const columns = Math.ceil(count / rows);
  const channels = virtualBoard.horns().map(({ channel }) => channel);
  const hubs = channels.map((_, index) => hubOf(index, columns));
  const [width, height] = [columns * CELL.width, rows * CELL.height];
  const dots = { d: dotsPath(hubs), strokeLinecap: 'round' } as const;

  return (
    <PlainView
      accessible
      role="img"
      aria-label={`The virtual board's ${count} servo horns`}
      style={{ width: '100%', aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={COVER}>
        <Path d={sweepPath(hubs)} fill="none" stroke={colors.silkMuted} opacity={0.35} />
        <G fill={colors.silkMuted} fontFamily={fonts.mono} fontSize={columns > 8 ? 14 : 10}>
          {hubs.map(({ x, y }, index) => (
            <SvgText key={index} x={x} y={y + 17} textAnchor="middle">
              {channels[index]}
            </SvgText>
          ))}
        </G>
        <Arms columns={columns} />
        <Path {...dots} stroke={colors.pad} strokeWidth={10} />
        <Path {...dots} stroke={colors.mask} strokeWidth={3.5} />
      </Svg>
    </PlainView>
  );
});

const COVER = { position: 'absolute' } as const;
