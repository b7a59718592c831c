import { useAtomValue } from 'jotai';
import { memo, useRef, type KeyboardEvent, type ReactElement } from 'react';
import { View as NativeView } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import type { Span } from '../../model/timeline/keyList';
import { LANE_DP, xOf } from '../../model/timeline/view';
import { clamp } from '../../support/range';
import { tenthsText } from '../../support/tenths';
import { FingerArea, PlainView, Text, useChanging, useTheme, type Point } from '../../ui';
import { get, isRange, set, type Desk, type DeskProps } from './desk';
import { LaneFrame } from './LaneFrame';
import { usePlayhead } from './usePlayhead';
import { formatClock, snapped, snappedAt, ticksOf } from './views';

const HANDLE_REACH_DP = 24;
/** Nobody can read hundredths as they run. */
const RUNNING_STEP_MS = 100;
const MINOR_TICKS = [1, 2, 3, 4];
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RulerProps extends DeskProps {
  /** A take is under way, which a scrub would end. */
  disabled: boolean;
}

/** A finger on it scrubs, or moves the end of a range that it lands near. */
export function Ruler({ desk, opened, disabled }: RulerProps): ReactElement {
  const span = useAtomValue(desk.span);
  const heldEnd = useRef<keyof Span | undefined>(undefined);

  function onMove({ x }: Point): void {
    const [now, range] = [get(desk.view), get(desk.span)];
    if (!now || disabled) return;
    const atMs = snappedAt(now, clamp(x, { min: 4, max: now.widthDp - 4 }));
    const moved = heldEnd.current && range && { ...range, [heldEnd.current]: atMs };
    if (moved && isRange(moved)) set(desk.span, moved);
    void desk.scrub(atMs);
  }

  function onTake(at: Point): void {
    const view = get(desk.view);
    const gapTo = (end: keyof Span): number =>
      view && isRange(span) ? Math.abs(xOf(view, span[end]) - at.x) : Infinity;
    const nearest = gapTo('fromMs') < gapTo('toMs') ? 'fromMs' : 'toMs';
    heldEnd.current = gapTo(nearest) <= HANDLE_REACH_DP ? nearest : undefined;
    onMove(at);
  }

  return (
    <LaneFrame head={<Clock {...{ desk, opened, disabled }} />}>
      <FingerArea {...{ onTake, onMove }}>
        <NativeView collapsable={false} testID="ruler" style={styles.ruler}>
          <Marks desk={desk} range={isRange(span) ? span : null} />
        </NativeView>
      </FingerArea>
    </LaneFrame>
  );
}

function Marks({ desk, range }: { desk: Desk; range: Span | null }): ReactElement | null {
  const { colors, fonts } = useTheme();
  const view = useAtomValue(desk.view);
  if (!view) return null;
  const { stepMs, ticksMs } = ticksOf(view);
  const tick = (atMs: number, lengthDp: number): string =>
    `M${tenthsText(xOf(view, atMs))} ${LANE_DP}v${-lengthDp}`;
  const ticks = ticksMs.map(
    (atMs) =>
      tick(atMs, 14) + MINOR_TICKS.map((part) => tick(atMs + (part * stepMs) / 5, 6)).join(''),
  );
  const decimals = stepMs < 100 ? 2 : Number(stepMs < 1000);
  const [left, right] = range ? [xOf(view, range.fromMs), xOf(view, range.toMs)] : [];
  return (
    <Svg aria-hidden width={view.widthDp} height={LANE_DP} pointerEvents="none">
      <Path d={ticks.join('')} stroke={colors.silkMuted} opacity={0.7} />
      {ticksMs.map((atMs, index) => (
        <SvgText
          key={index}
          x={xOf(view, atMs) + 4}
          y={32}
          fill={colors.silkMuted}
          fontFamily={fonts.mono}
          fontSize={11}
        >
          {formatClock(atMs, decimals)}
        </SvgText>
      ))}
      {range && (
        <>
          <Path d={`M${left} 4H${right}V${LANE_DP}H${left}z`} fill={colors.pad} opacity={0.2} />
          <Path d={`M${left} 4v44h-2V24l-10-6V4zM${right} 4v44h2V24l10-6V4z`} fill={colors.pad} />
        </>
      )}
    </Svg>
  );
}

/** The playhead's time, and its handle for a keyboard or a screen reader. */
export const Clock = memo(function Clock({ desk, opened, disabled }: RulerProps) {
  const atMs = useChanging(usePlayhead(desk), (now) =>
    now.isPlaying ? RUNNING_STEP_MS * Math.floor(now.atMs / RUNNING_STEP_MS) : now.atMs,
  );

  function goBy(ticks: number): void {
    const view = get(desk.view);
    if (!view || disabled) return;
    const wantedMs = atMs + (ticks * ticksOf(view).stepMs) / 5;
    void desk.scrub(ticks === Infinity ? opened.durationMs : snapped(view, wantedMs));
  }

  function onKeyDown(event: KeyboardEvent): void {
    const ticks = TICKS_BY_KEY[event.key];
    if (ticks === undefined) return;
    event.preventDefault();
    goBy(ticks);
  }

  return (
    <PlainView
      accessible
      role="slider"
      aria-label="Playhead"
      aria-valuemin={0}
      aria-valuemax={Math.round(Math.max(atMs, opened.durationMs))}
      aria-valuenow={Math.round(atMs)}
      aria-valuetext={formatClock(atMs)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        goBy(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      tabIndex={0}
      {...{ onKeyDown }}
      style={CLOCK}
    >
      <Text mono variant="strong" color="silk" maxFontSizeMultiplier={1.3}>
        {formatClock(atMs)}
      </Text>
    </PlainView>
  );
});

const TICKS_BY_KEY: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};
const CLOCK = { flex: 1, alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create((theme) => ({
  ruler: { flex: 1, backgroundColor: theme.colors.mask, _web: { cursor: 'ew-resize' } },
}));
