import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { DrawnKey, Sheet } from '../../../api/timeline';
import type { Span } from '../../../model/timeline/keyList';
import { LANE_DP, xOf, type View } from '../../../model/timeline/view';
import { clamp } from '../../../support/check';
import { PlainView, useTheme } from '../../../ui';
import { isRange, type Desk, type Lane } from '../desk';
import { ticksOf } from '../views';

const LEAST_MARK_DP = 6;
/** With less room than this for each, keys are drawn small. */
const ROOMY_KEY_DP = 18;

/** Or a browser paints every curve again for each frame of a pinch. */
const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } });

interface SheetDrawingProps {
  desk: Desk;
  lanes: readonly Lane[];
  durationMs: number;
}

/** The last sheet, moved and stretched to the view, so that a frame of a pan or pinch draws nothing. */
export function SheetDrawing({ desk, lanes, durationMs }: SheetDrawingProps): ReactElement | null {
  const { colors } = useTheme();
  const [view, sheet, span] = [
    useAtomValue(desk.view),
    useAtomValue(desk.sheet),
    useAtomValue(desk.span),
  ];
  if (!view || !sheet) return null;
  const { fromMs, spanMs, widthDp } = sheet.view;
  const place = {
    ...OWN_LAYER,
    position: 'absolute',
    top: LANE_DP * lanes.findIndex(({ lane }) => lane === sheet.lanes[0]?.lane),
    width: widthDp,
    transform: [
      { translateX: xOf(view, fromMs + spanMs / 2) - widthDp / 2 },
      { scaleX: (spanMs * view.widthDp) / (view.spanMs * widthDp) },
    ],
  } as const;
  return (
    <>
      <Band
        view={view}
        span={{ fromMs: durationMs, toMs: Infinity }}
        color={colors.scrim}
        opacity={0.45}
      />
      {isRange(span) && <Band {...{ view, span }} color={colors.pad} opacity={0.14} />}
      <PlainView style={place}>
        <Traces sheet={sheet} />
      </PlainView>
    </>
  );
}

function Band(props: { view: View; span: Span; color: string; opacity: number }): ReactElement {
  const { view, span, color: backgroundColor, opacity } = props;
  const edgeAt = (atMs: number): number => clamp(xOf(view, atMs), { min: 0, max: view.widthDp });
  const left = edgeAt(span.fromMs);
  const width = edgeAt(span.toMs) - left;
  return (
    <PlainView
      style={{ position: 'absolute', height: '100%', left, width, backgroundColor, opacity }}
    />
  );
}

const Traces = memo(function Traces({ sheet: { view, lanes, selected } }: { sheet: Sheet }) {
  const { colors } = useTheme();
  const heightDp = lanes.length * LANE_DP;
  const x = (atMs: number): number =>
    Math.round(10 * clamp(xOf(view, atMs), { min: -10, max: view.widthDp + 10 })) / 10;
  const grid = [
    ...ticksOf(view).ticksMs.map((atMs) => `M${x(atMs)} 0V${heightDp}`),
    ...lanes.map((_, index) => `M0 ${(index + 1) * LANE_DP - 0.5}H${view.widthDp}`),
  ];
  const dots = (keys: DrawnKey[]): string =>
    keys.map(({ atMs, y }) => `M${x(atMs)} ${y}h0.01`).join('');

  function bar({ fromMs, toMs }: Span, y: number): string {
    const widthDp = Math.max(LEAST_MARK_DP, x(toMs) - x(fromMs));
    return `M${(x(fromMs) + x(toMs) - widthDp) / 2} ${y}h${widthDp}`;
  }

  return (
    <Svg aria-hidden width={view.widthDp} height={heightDp}>
      <Path d={grid.join('')} stroke={colors.maskRule} />
      {lanes.map(({ lane, trace, keys, tooFast }, index) => {
        const picked = keys.filter(
          ({ atMs }) =>
            selected &&
            (selected.lane ?? lane) === lane &&
            atMs >= selected.fromMs &&
            atMs <= selected.toMs,
        );
        const gapDp = (x(keys.at(-1)?.atMs ?? 0) - x(keys[0]?.atMs ?? 0)) / keys.length;
        const padDp = keys.length > 8 && gapDp < ROOMY_KEY_DP ? 6 : 10;
        return (
          trace !== '' && (
            <G key={lane} transform={`translate(0 ${index * LANE_DP})`} fill="none">
              {tooFast.length > 0 && (
                <G stroke={colors.ledFault} testID="too-fast">
                  <Path
                    d={tooFast.map((one) => bar(one, LANE_DP / 2)).join('')}
                    strokeWidth={LANE_DP}
                    opacity={0.25}
                  />
                  <Path
                    d={tooFast.map((one) => bar(one, 2)).join('')}
                    strokeWidth={4}
                    strokeDasharray="4 2"
                  />
                </G>
              )}
              <Path
                testID="trace"
                d={trace}
                stroke={colors.ledOn}
                strokeWidth={keys.length > 0 ? 2 : 1}
                strokeLinejoin="bevel"
              />
              {keys.length > 0 && (
                <G strokeLinecap="round">
                  <Path d={dots(picked)} stroke={colors.silk} strokeWidth={padDp + 8} />
                  <Path d={dots(picked)} stroke={colors.mask} strokeWidth={padDp + 4} />
                  <Path
                    testID={`keys-${lane}`}
                    d={dots(keys)}
                    stroke={colors.pad}
                    strokeWidth={padDp}
                  />
                  <Path d={dots(keys)} stroke={colors.mask} strokeWidth={padDp * 0.35} />
                </G>
              )}
            </G>
          )
        );
      })}
    </Svg>
  );
});
