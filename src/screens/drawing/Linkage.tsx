import { memo, useMemo, useRef, type ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Angles, Figure, Ink } from '../../model/linkage/figure';
import { PlainView, useTheme, type ColorName } from '../../ui';
import { createSketcher, dotsPath, jointNear, UNITS_PER_MM } from './sketch';

const INKS: Record<Ink, ColorName> = {
  light: 'silk',
  shade: 'silkMuted',
  deep: 'silkDeep',
  dark: 'mask',
  gold: 'pad',
  shadow: 'maskShadow',
};
/** Of the drawing's height. */
const PAD_SHARE = 1 / 17;
const AT_REFERENCE: Angles = {};

interface StrokeProps {
  d: string;
  color: string;
  width: number;
  fills?: boolean;
  testID?: string;
}

/** Most of a figure stands still from one frame to the next. */
const Stroke = memo(function Stroke({ d, color, width, fills, testID }: StrokeProps) {
  return (
    <Path
      {...{ d, testID }}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill={fills ? color : 'none'}
    />
  );
});

export interface LinkageProps {
  figure: Figure;
  label: string;
  angles?: Angles;
  /** A second pose, drawn in outline. */
  ghost?: Angles;
  /** Wheels turn by as much as this has gone on. */
  wheelClockMs?: number;
  selectedId?: number | null;
  /** Gets null for a tap beside every joint. */
  onSelect?(jointId: number | null): void;
}

/** A figure in a pose. It fills its parent, and wants the `mask` colour behind it. */
export function Linkage(props: LinkageProps): ReactElement {
  const { figure, angles = AT_REFERENCE, ghost, wheelClockMs, selectedId, onSelect } = props;
  const { colors } = useTheme();
  const size = useRef({ width: 0, height: 0 });
  const [draw, drawGhost] = useMemo(
    () => [createSketcher(figure), createSketcher(figure)],
    [figure],
  );
  const ghostSketch = useMemo(() => ghost && drawGhost(ghost), [drawGhost, ghost]);
  const sketch = useMemo(
    () => draw(angles, wheelClockMs, ghostSketch?.box),
    [draw, angles, wheelClockMs, ghostSketch],
  );
  const { left, top, right, bottom } = sketch.box;
  const padWidth = Math.round((bottom - top) * PAD_SHARE);
  const pads = dotsPath(sketch.pads);
  const selected = dotsPath(sketch.pads.filter(({ joint }) => joint === selectedId));
  const outline = ghostSketch?.paths.filter((_, index) => isOutlined(figure.layers[index]!));

  const select = ({ nativeEvent }: GestureResponderEvent): void =>
    onSelect?.(
      jointNear(sketch, size.current, { x: nativeEvent.locationX, y: nativeEvent.locationY }),
    );

  return (
    <PlainView
      accessible
      role="img"
      aria-label={props.label}
      style={FILL}
      onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
      onStartShouldSetResponder={() => !!onSelect}
      onResponderRelease={select}
    >
      <PlainView style={UNTOUCHABLE}>
        <Svg width="100%" height="100%" viewBox={`${left} ${top} ${right - left} ${bottom - top}`}>
          <Stroke d={sketch.floor} color={colors.silkDeep} width={padWidth / 4} />
          {figure.layers.map(({ kind, ink, widthMm }, index) => (
            <Stroke
              key={index}
              d={sketch.paths[index]!}
              color={colors[INKS[ink]]}
              width={widthMm * UNITS_PER_MM}
              fills={kind !== 'bars'}
            />
          ))}
          {outline && (
            <Stroke d={outline.join('')} color={colors.pad} width={padWidth / 4} testID="ghost" />
          )}
          <Stroke d={selected} color={colors.pad} width={2.2 * padWidth} />
          <Stroke d={selected} color={colors.mask} width={1.7 * padWidth} />
          <Stroke d={pads} color={colors.pad} width={padWidth} testID="joint-pads" />
          <Stroke d={pads} color={colors.mask} width={0.38 * padWidth} />
        </Svg>
      </PlainView>
    </PlainView>
  );
}

const isOutlined = ({ kind, ink }: Figure['layers'][number]): boolean =>
  kind === 'bars' ? ink !== 'shadow' : ink === 'light' || ink === 'dark';

const FILL = { position: 'absolute', inset: 0 } as const;
const UNTOUCHABLE = { ...FILL, pointerEvents: 'none' } as const;
