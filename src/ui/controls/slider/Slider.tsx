import { useRef, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { focusRing } from '../../theme/focusRing';
import { stepBy, valueAfterKey } from './sliderScale';
import { SliderTrack } from './SliderTrack';
import { useOwnValue } from './useOwnValue';
import { useThumbDrag } from './useThumbDrag';

export interface SliderProps {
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
  const { label, value, min, max, step = 1, origin, disabled, onChange } = props;
  const scale = { min, max, step };
  const view = useRef<View>(null);
  const [shown, own] = useOwnValue(value, onChange);
  const { held, dragProps, measuring } = useThumbDrag(view, own, scale, origin);

  const moveTo = (next: number): void => {
    if (!disabled) own.change(next);
  };

  const onKeyDown = (event: KeyboardEvent): void => {
    const next = valueAfterKey(event.key, own.read(), scale);
    if (next === null || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    moveTo(next);
  };

  return (
    <View
      ref={view}
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={announced(min)}
      aria-valuemax={announced(max)}
      aria-valuenow={announced(shown)}
      aria-valuetext={`${shown} ${props.spokenUnit}`}
      aria-disabled={disabled}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTo(stepBy(own.read(), nativeEvent.actionName === 'increment' ? 1 : -1, scale))
      }
      tabIndex={disabled ? -1 : 0}
      {...measuring}
      {...(disabled ? null : { ...dragProps, onKeyDown })}
      style={[styles.slider, disabled && styles.disabled, props.style]}
    >
      <SliderTrack {...{ scale, origin, held }} value={shown} hollow={Boolean(props.uncertain)} />
    </View>
  );
}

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
}));
