import { useRef, type ReactElement, type SyntheticEvent } from 'react';
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler';
import { Target, type TargetProps } from './Touchable';

/** A finger that lifts is reported as a press too, within this long. */
const ECHO_MS = 500;

// In a browser, a field that lost the focus would commit its text.
const KEEP_FOCUS = { onMouseDown: (event: SyntheticEvent) => event.preventDefault() };

/** Acts as any finger lands, whatever the others do. It commits no field and waits for nothing. */
export function InstantButton({ onPress, ...rest }: TargetProps): ReactElement {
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
  return (
    <GestureDetector gesture={gesture}>
      <Target {...rest} {...KEEP_FOCUS} onPress={pressWithNoFinger} />
    </GestureDetector>
  );
}
