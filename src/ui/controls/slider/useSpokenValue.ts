import { useRef, type Ref } from 'react';
import { Platform, type View, type ViewProps } from 'react-native';
import type { Changing } from '../../../support/changing';
import type { Range } from '../../../support/range';
import { useNativelySet } from '../../basics/useChanging';

// Android's accessibility values are integers.
const announced = (value: number): number => (Platform.OS === 'web' ? value : Math.round(value));

/** The props by which a slider's view tells a screen reader its value. */
export function useSpokenValue(
  value: Changing<number>,
  range: Range,
  wordsOf: (value: number) => string,
): ViewProps & { ref: Ref<View> } {
  const ref = useRef<View>(null);
  const [min, max] = [announced(range.min), announced(range.max)];
  const rendered = useNativelySet(value, (now) =>
    ref.current?.setNativeProps({
      accessibilityValue: { min, max, now: announced(now), text: wordsOf(now) },
    }),
  );
  return {
    ref,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': announced(rendered),
    'aria-valuetext': wordsOf(rendered),
  };
}
