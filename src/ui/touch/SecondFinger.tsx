import { memo, useState, type RefObject } from 'react';
import {
  GestureDetector,
  usePanGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { PlainView } from '../basics/PlainView';
import { drags } from './touches';
import type { PressHandlers } from './usePress';

/** A finger that lifts further than this from where it landed has slid off. */
const REACH_DP = 24;
const WHOLE_CONTROL = { position: 'absolute', inset: 0, pointerEvents: 'none' } as const;

/**
 * Goes inside a control, and presses it for a finger that lands while another drags. On Android,
 * only a gesture hears of such a finger.
 */
export const SecondFinger = memo(function SecondFinger(props: {
  control: RefObject<PressHandlers>;
}) {
  const { control } = props;
  const [config] = useState(() => {
    let landing: GestureTouchEvent['changedTouches'][number] | undefined;
    return {
      disableReanimated: true,
      // It never takes the touch, so that a lone finger presses and scrolls as usual.
      manualActivation: true,
      onTouchesDown({ changedTouches: [touch] }: GestureTouchEvent) {
        landing = drags.size > 0 ? touch : undefined;
        if (landing) control.current.onPressIn();
      },
      onTouchesUp({ changedTouches: [touch] }: GestureTouchEvent) {
        if (!landing || touch?.id !== landing.id) return;
        const { absoluteX: pageX, absoluteY: pageY } = touch;
        if (Math.hypot(pageX - landing.absoluteX, pageY - landing.absoluteY) > REACH_DP) return;
        control.current.onPress({ nativeEvent: { pageX, pageY } });
      },
    };
  });
  return (
    <GestureDetector gesture={usePanGesture(config)}>
      <PlainView style={WHOLE_CONTROL} />
    </GestureDetector>
  );
});
