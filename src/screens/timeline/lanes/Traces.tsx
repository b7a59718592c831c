import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { DrawnKey, Sheet } from '../../../api/timeline';
import type { Span } from '../../../model/timeline/keyList';
import { LANE_DP, xOf, type View } from '../../../model/timeline/view';
import { clamp } from '../../../support/range';
import { tenthsText } from '../../../support/tenths';
import { useTheme } from '../../../ui';
import { ticksOf } from '../views';

const LEAST_MARK_DP = 6;
/** With less room than this for each, keys are drawn small. */
const ROOMY_KEY_DP = 18;

const xNear = (view: View, atMs: number): number =>
  clamp(xOf(view, atMs), { min: -10, max: view.widthDp + 10 });

export const Traces = memo(function Traces({ sheet: { view, lanes, selected } }: { sheet: Sheet }) {
  const heightDp = lanes.length * LANE_DP;
  const grid = [
    ...ticksOf(view).ticksMs.map((atMs) => `M${tenthsText(xNear(view, atMs))} 0V${heightDp}`),
    ...lanes.map((_, index) => `M0 ${(index + 1) * LANE_DP - 0.5}H${view.widthDp}`),
  ];
  return (
    <Svg aria-hidden width={view.widthDp} height={heightDp}>
      <Path d={grid.join('')} stroke={useTheme().colors.maskRule} />
      {lanes.map(
        (drawn, index) =>
          drawn.trace !== '' && (
            <Trace
              key={drawn.lane}
              {...{ ...drawn, view, index }}
              selected={(selected?.lane ?? drawn.lane) === drawn.lane ? selected : null}
            />
          ),
      )}
    </Svg>
  );
});

type TraceProps = Sheet['lanes'][number] & { view: View; index: number; selected: Span | null };

const Trace = memo(function Trace(props: TraceProps) {
  const { lane, trace, keys, tooFast, view, index, selected } = props;
  const { colors } = useTheme();
  const x = (atMs: number): number => xNear(view, atMs);
  const dots = (some: DrawnKey[]): string =>
    some.map(({ atMs, y }) => `M${tenthsText(x(atMs))} ${tenthsText(y)}h0.01`).join('');

  function bar({ fromMs, toMs }: Span, y: number): string {
    const widthDp = Math.max(LEAST_MARK_DP, x(toMs) - x(fromMs));
    return `M${tenthsText((x(fromMs) + x(toMs) - widthDp) / 2)} ${y}h${tenthsText(widthDp)}`;
  }

  const pads = dots(keys);
  const picked =
    selected && dots(keys.filter(({ atMs }) => atMs >= selected.fromMs && atMs <= selected.toMs));
  const gapDp = (x(keys.at(-1)?.atMs ?? 0) - x(keys[0]?.atMs ?? 0)) / keys.length;
  const padDp = keys.length > 8 && gapDp < ROOMY_KEY_DP ? 6 : 10;
  return (
    <G transform={[1, 0, 0, 1, 0, index * LANE_DP]} fill="none">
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
          {!!picked && <Path d={picked} stroke={colors.silk} strokeWidth={padDp + 8} />}
          {!!picked && <Path d={picked} stroke={colors.mask} strokeWidth={padDp + 4} />}
          <Path testID={`keys-${lane}`} d={pads} stroke={colors.pad} strokeWidth={padDp} />
          <Path d={pads} stroke={colors.mask} strokeWidth={padDp * 0.35} />
        </G>
      )}
    </G>
  );
}, isEqual);
