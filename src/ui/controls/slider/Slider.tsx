import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { focusRing } from '../../theme/focusRing';
import { Knob, Track } from './sliderParts';
import { fractionOf, stepBy, valueAfterKey } from './sliderScale';
import { useOwnValue } from './useOwnValue';
import { useThumbDrag } from './useThumbDrag';

interface SliderProps {
  /** The accessible name. A slider draws no words of its own. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** What a screen reader says after the value, such as "microseconds". */
  spokenUnit: string;
  /** Where the fill starts and a tick is drawn. The left end if not given. */
  origin?: number;
  /** Draws the thumb hollow: the value is a guess. */
  uncertain?: boolean;
  disabled?: boolean;
  /** May return a promise, which settles once the new `value` has arrived. */
  onChange(value: number): unknown;
  style?: StyleProp<ViewStyle>;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// Android's accessibility values are integers.
const announced = (value: number): number => (Platform.OS === 'web' ? value : Math.round(value));

/** Moves by as much as the finger does, from wherever it lands: no touch makes it jump. */
export function Slider(props: SliderProps): ReactElement {
  const { min, max, step = 1, origin, disabled } = props;
  const scale = { min, max, step };
  const [value, own] = useOwnValue(props);
  const [held, drag] = useThumbDrag(own, scale, origin ?? min);
  const start = fractionOf(origin ?? min, scale);

  const onKeyDown = (event: KeyboardEvent): void => {
    const next = valueAfterKey(event.key, own.read(), scale);
    if (next === null || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    own.change(next);
  };

  return (
    <View
      accessible
      role="slider"
      aria-label={props.label}
      aria-valuemin={announced(min)}
      aria-valuemax={announced(max)}
      aria-valuenow={announced(value)}
      aria-valuetext={`${value} ${props.spokenUnit}`}
      aria-disabled={disabled}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        own.change(stepBy(own.read(), nativeEvent.actionName === 'increment' ? 1 : -1, scale))
      }
      tabIndex={disabled ? -1 : 0}
      {...{ onKeyDown }}
      style={[styles.slider, disabled && styles.disabled, props.style]}
    >
      <Track drag={drag} tickAt={origin === undefined ? null : start} />
      <Knob from={start} at={fractionOf(value, scale)} held={held} hollow={props.uncertain} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  slider: {
    minHeight: theme.target,
    minWidth: theme.target,
    justifyContent: 'center',
    borderRadius: theme.radius,
    _web: { cursor: 'ew-resize', '_focus-visible': focusRing(theme) },
  },
  disabled: { opacity: 0.45, pointerEvents: 'none' },
}));
