import type { KeyboardEvent, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import type { Changing } from '../../../support/changing';
import { PlainView } from '../../basics/PlainView';
import { FinenessCue } from './FinenessCue';
import { Thumb, THUMB_DP, Track } from './sliderParts';
import { fractionOf, stepBy, valueAfterKey } from './sliderScale';
import { useOwnValue, useShownValue } from './useOwnValue';
import { useSpokenValue } from './useSpokenValue';
import { useThumbDrag } from './useThumbDrag';
import { useThumbPlace } from './useThumbPlace';

interface SliderProps {
  /** The accessible name. A slider draws no words of its own. */
  label: string;
  value: number | Changing<number>;
  /** The value at a slower pace, for a screen reader. */
  spokenValue?: Changing<number>;
  min: number;
  max: number;
  step?: number;
  /** A drag becomes finer, down to this step, as the finger moves away from the track. */
  fineStep?: number;
  /** What a screen reader says after the value, such as "microseconds". */
  spokenUnit: string;
  /** Where the fill starts and a tick is drawn. The left end if not given. */
  origin?: number;
  /** Draws the thumb hollow: the value is a guess. */
  uncertain?: boolean;
  disabled?: boolean;
  /** May return a promise, which settles once the new `value` has arrived. */
  onChange(value: number): unknown;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Fills its row. It moves by as much as the finger does, so no touch makes it jump. */
export function Slider(props: SliderProps): ReactElement {
  const { min, max, step = 1, fineStep, origin, disabled } = props;
  const scale = { min, max, step, fineStep };
  const start = fractionOf(origin ?? min, scale);
  const own = useOwnValue(props);
  const place = useThumbPlace(useShownValue(own, props.value), scale, start);
  const [fineness, drag] = useThumbDrag(own, place, scale, origin ?? min);
  const held = fineness !== null;
  const spoken = useSpokenValue(
    useShownValue(own, props.spokenValue ?? props.value),
    scale,
    (value) => `${value} ${props.spokenUnit}`,
  );

  const onKeyDown = (event: KeyboardEvent): void => {
    const next = valueAfterKey(event.key, own.read(), scale);
    if (next === null || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    own.change(next);
  };

  return (
    <PlainView
      accessible
      role="slider"
      aria-label={props.label}
      {...spoken}
      aria-disabled={disabled}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        own.change(stepBy(own.read(), nativeEvent.actionName === 'increment' ? 1 : -1, scale))
      }
      tabIndex={disabled ? -1 : 0}
      {...{ onKeyDown }}
      style={disabled ? DISABLED : ENABLED}
    >
      <Track drag={drag} place={place} tickAt={origin === undefined ? null : start} />
      <Thumb place={place} fillFrom={start} held={held} hollow={props.uncertain} />
      {held && fineStep ? <FinenessCue fineness={fineness} /> : null}
    </PlainView>
  );
}

const ENABLED: ViewStyle = {
  flex: 1,
  minHeight: 48,
  marginHorizontal: 4,
  paddingHorizontal: THUMB_DP / 2,
  justifyContent: 'center',
};
const DISABLED: ViewStyle = { ...ENABLED, opacity: 0.45, pointerEvents: 'none' };
