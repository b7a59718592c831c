import { useMemo, useRef, type ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import Svg, { type PathProps } from 'react-native-svg';
import type { Angles, Figure, Ink } from '../../model/linkage/figure';
import { derive, unchanging, type Changing } from '../../support/changing';
import {
  MovingPaths,
  PlainView,
  useChanging,
  useTheme,
  type ColorName,
  type Theme,
} from '../../ui';
import { createSketcher, dotsPath, jointNear, UNITS_PER_MM, type Sketch } from './sketch';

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

interface Stance {
  angles: Angles;
  /** A second pose, drawn in outline. */
  ghost?: { angles: Angles } | null;
  /** Wheels turn by as much as this has gone on. */
  wheelClockMs?: number;
}

const AT_REFERENCE = unchanging({ angles: {} });

export interface LinkageProps {
  figure: Figure;
  label: string;
  stance?: Changing<Stance>;
  selectedId?: number | null;
  /** Gets null for a tap beside every joint. */
  onSelect?(jointId: number | null): void;
}

type Drawn = Sketch & { outline: string };

function createDrawer(figure: Figure): (stance: Stance) => Drawn {
  const [draw, drawGhost] = [createSketcher(figure), createSketcher(figure)];
  return ({ angles, ghost, wheelClockMs }) => {
    const { paths = [], box } = ghost ? drawGhost(ghost.angles) : {};
    const outline = paths.filter((_, index) => isOutlined(figure.layers[index]!)).join('');
    return { ...draw(angles, wheelClockMs, box), outline };
  };
}

function pathsOf(
  { box, floor, paths, outline, pads }: Drawn,
  { figure, selectedId }: Pick<LinkageProps, 'figure' | 'selectedId'>,
  colors: Theme['colors'],
): PathProps[] {
  const padWidth = Math.round((box.bottom - box.top) * PAD_SHARE);
  const all = dotsPath(pads);
  const selected = dotsPath(pads.filter(({ joint }) => joint === selectedId));
  return [
    { d: floor, stroke: colors.silkDeep, strokeWidth: padWidth / 4 },
    ...figure.layers.map(({ kind, ink, widthMm }, index) => ({
      d: paths[index],
      stroke: colors[INKS[ink]],
      strokeWidth: widthMm * UNITS_PER_MM,
      fill: kind === 'bars' ? 'none' : colors[INKS[ink]],
    })),
    { d: outline, stroke: colors.pad, strokeWidth: padWidth / 4 },
    { d: selected, stroke: colors.pad, strokeWidth: 2.2 * padWidth },
    { d: selected, stroke: colors.mask, strokeWidth: 1.7 * padWidth },
    { d: all, stroke: colors.pad, strokeWidth: padWidth, testID: 'joint-pads' },
    { d: all, stroke: colors.mask, strokeWidth: 0.38 * padWidth },
  ];
}

const viewBoxOf = ({ box: { left, top, right, bottom } }: Sketch): string =>
  `${left} ${top} ${right - left} ${bottom - top}`;

/** A figure in a pose. It fills its parent, and wants the `mask` colour behind it. */
export function Linkage(props: LinkageProps): ReactElement {
  const { figure, stance = AT_REFERENCE, selectedId, onSelect } = props;
  const { colors } = useTheme();
  const size = useRef({ width: 0, height: 0 });
  const draw = useMemo(() => createDrawer(figure), [figure]);
  const sketch = useMemo(() => derive(stance, draw), [stance, draw]);
  const paths = useMemo(
    () => derive(sketch, (drawn) => pathsOf(drawn, { figure, selectedId }, colors)),
    [sketch, figure, selectedId, colors],
  );

  const select = ({ nativeEvent }: GestureResponderEvent): void =>
    onSelect?.(
      jointNear(sketch.read(), size.current, {
        x: nativeEvent.locationX,
        y: nativeEvent.locationY,
      }),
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
        <Svg width="100%" height="100%" viewBox={useChanging(sketch, viewBoxOf)}>
          <MovingPaths paths={paths} />
        </Svg>
      </PlainView>
    </PlainView>
  );
}

const isOutlined = ({ kind, ink }: Figure['layers'][number]): boolean =>
  kind === 'bars' ? ink !== 'shadow' : ink === 'light' || ink === 'dark';

const FILL = { position: 'absolute', inset: 0 } as const;
const UNTOUCHABLE = { ...FILL, pointerEvents: 'none' } as const;
