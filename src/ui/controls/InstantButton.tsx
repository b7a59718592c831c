import { useRef, type ReactElement, type SyntheticEvent } from 'react';
import { Platform } from 'react-native';
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler';
import { Target, type TouchableProps } from './Touchable';

/** A finger that lifts is reported as a press too, within this long. */
const ECHO_MS = 500;

/** Acts as any finger lands, whatever the others do. It commits no field and waits for nothing. */
export function InstantButton({ onPress, ...rest }: TouchableProps): ReactElement {
  const liftedAtMs = useRef(0);
  const gesture = usePanGesture({
    disableReanimated: true,
    onTouchesDown({ pointerType }) {
      if (pointerType === PointerType.KEY) return;
      liftedAtMs.current = Infinity;
      onPress();
    },
    onFinalize: () => (liftedAtMs.current = Math.min(liftedAtMs.current, Date.now())),
  });
  const pressWithNoFinger = (): void => {
    if (Date.now() - liftedAtMs.current > ECHO_MS) onPress();
  };
  const inBrowser = Platform.OS === 'web' && {
    // A field that lost the focus would commit its text.
    onMouseDown: (event: SyntheticEvent) => event.preventDefault(),
    // While one finger scrolls, the others get no pointer events.
    onTouchStart: () => liftedAtMs.current === Infinity || onPress(),
  };
  return (
    <GestureDetector gesture={gesture}>
      <Target {...rest} {...inBrowser} onPress={pressWithNoFinger} />
    </GestureDetector>
  );
}
