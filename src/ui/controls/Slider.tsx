import { memo, useRef, useState, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, View, type PointerEvent, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PlainView } from '../basics/PlainView';
import { commitPendingEdit } from '../fields/pendingEdit';
import { focusRing } from '../theme/focusRing';
import { useTheme } from '../theme/useTheme';
import { catchOn, fractionOf, snap, stepBy, valueAfterKey } from './sliderScale';
import { useSideDrag } from './useSideDrag';
import { useWidth } from './useWidth';

export interface SliderProps {
  /** The accessible name. A slider draws no words of its own. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** What a screen reader says for the value, such as "1500 microseconds". */
  valueText?: string;
  /** Where the fill starts and a tick is drawn. The left end if not given. */
  origin?: number;
  /** Draws the thumb hollow: the value is a guess. */
  uncertain?: boolean;
  disabled?: boolean;
  onChange(value: number): void;
  /** True when a drag starts, and false when it ends. */
  onHold?(held: boolean): void;
  style?: StyleProp<ViewStyle>;
}

const THUMB_DP = 24;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// A browser then stops looking for what is under the mouse on each move.
const CAPTURE = Platform.OS === 'web' && {
  onPointerDown: ({ currentTarget, nativeEvent }: PointerEvent) =>
    (currentTarget as View).setPointerCapture(nativeEvent.pointerId),
};

// Android's accessibility values are integers.
const announced = (value: number): number => (Platform.OS === 'web' ? value : Math.round(value));

/** Moves by as much as the finger does, from wherever it lands: no touch makes it jump. */
export function Slider(props: SliderProps): ReactElement {
  const { label, value, min, max, step = 1, origin, disabled, onChange } = props;
  const scale = { min, max, step };
  const { colors } = useTheme();
  const [measuring, widthDp] = useWidth();
  const drag = useRef({ from: value, last: value, travelDp: 0 });
  const [held, setHeld] = useState(false);

  const dragHandlers = useSideDrag({
    onStart: () => {
      drag.current = { from: value, last: value, travelDp: widthDp() - THUMB_DP };
      commitPendingEdit();
      setHeld(true);
      props.onHold?.(true);
    },
    onMove: (distanceDp) => {
      const { from, last, travelDp } = drag.current;
      if (travelDp <= 0) return;
      const perDp = (max - min) / travelDp;
      const reached = catchOn(from + distanceDp * perDp, [min, max, origin ?? min], perDp);
      const next = distanceDp === 0 ? from : snap(reached, scale);
      if (next === last) return;
      drag.current.last = next;
      onChange(next);
    },
    onEnd: () => {
      setHeld(false);
      props.onHold?.(false);
    },
  });

  const moveTo = (next: number): void => {
    if (disabled || next === value) return;
    onChange(next);
  };

  const onKeyDown = (event: KeyboardEvent): void => {
    const next = valueAfterKey(event.key, value, scale);
    if (next === null || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    moveTo(next);
  };

  const at = fractionOf(value, scale) * 100;
  const start = origin === undefined ? 0 : fractionOf(origin, scale) * 100;

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={announced(min)}
      aria-valuemax={announced(max)}
      aria-valuenow={announced(value)}
      aria-valuetext={props.valueText ?? String(value)}
      aria-disabled={disabled}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTo(stepBy(value, nativeEvent.actionName === 'increment' ? 1 : -1, scale))
      }
      tabIndex={disabled ? -1 : 0}
      {...measuring}
      {...(disabled ? null : { ...dragHandlers, ...CAPTURE, onKeyDown })}
      style={[styles.slider, disabled && styles.disabled, props.style]}
    >
      <View style={styles.track}>
        {origin !== undefined && <Tick percent={start} color={colors.outline} />}
        <PlainView style={span(start, at, colors.trace)} />
        <PlainView style={mark(at)}>
          <Thumb held={held} hollow={props.uncertain} />
        </PlainView>
      </View>
    </View>
  );
}

// Transforms, so that a move needs no layout. Each layer is as wide as the travel, and what hangs
// over goes to the left, where nothing scrolls.
const LAYER: ViewStyle = { position: 'absolute', left: 0, right: 0 };

const span = (fromPercent: number, toPercent: number, backgroundColor: string): ViewStyle => ({
  ...LAYER,
  height: 6,
  backgroundColor,
  transform: [
    { translateX: `${(fromPercent + toPercent) / 2 - 50}%` },
    { scaleX: Math.abs(toPercent - fromPercent) / 100 },
  ],
});

const mark = (percent: number): ViewStyle => ({
  ...LAYER,
  alignItems: 'flex-end',
  transform: [{ translateX: `${percent - 100}%` }],
});

const TICK: ViewStyle = { position: 'absolute', width: 2, height: 12, marginLeft: -1 };

const Tick = memo(function Tick({ percent, color }: { percent: number; color: string }) {
  return <PlainView style={{ ...TICK, left: `${percent}%`, backgroundColor: color }} />;
});

const Thumb = memo(function Thumb({ held, hollow }: { held: boolean; hollow?: boolean }) {
  return (
    <View style={[styles.thumb, hollow && styles.hollow, held && styles.held]}>
      <View style={styles.hole} />
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  slider: {
    minHeight: theme.target,
    minWidth: theme.target,
    justifyContent: 'center',
    borderRadius: theme.radius,
    userSelect: 'none',
    _web: {
      cursor: 'ew-resize',
      touchAction: 'pan-y',
      '_focus-visible': focusRing(theme),
    },
  },
  disabled: { opacity: 0.45, _web: { cursor: 'default' } },
  track: {
    height: 2,
    marginHorizontal: THUMB_DP / 2,
    justifyContent: 'center',
    backgroundColor: theme.colors.outline,
    pointerEvents: 'none',
  },
  thumb: {
    marginRight: -THUMB_DP / 2,
    width: THUMB_DP,
    height: THUMB_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: THUMB_DP / 2,
    borderWidth: 1.5,
    borderColor: theme.colors.padEdge,
    backgroundColor: theme.colors.pad,
  },
  hollow: { backgroundColor: theme.colors.surface },
  held: { transform: [{ scale: 1.25 }] },
  hole: {
    width: 9,
    height: 9,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: theme.colors.padEdge,
    backgroundColor: theme.colors.surface,
  },
}));
