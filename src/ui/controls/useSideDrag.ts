import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const SLOP_DP = 6;

interface SideDragListener {
  onStart(): void;
  /** The distance from where the drag was recognised, so the first report is near zero. */
  onMove(distanceDp: number): void;
  onEnd(): void;
}

const isMouse = ({ nativeEvent }: GestureResponderEvent): boolean =>
  'type' in nativeEvent && nativeEvent.type === 'mousedown';

let freezeLatest = (): void => {};

/** The finger that is dragging moves nothing more until it lifts. */
export const freezeDrag = (): void => freezeLatest();

/** Claims a touch only once it is clearly sideways, which leaves taps and scrolling alone. */
export function useSideDrag(listener: SideDragListener): GestureResponderHandlers {
  const landing = useRef<{ x: number; y: number } | null>(null);
  const origin = useRef<{ x: number; finger: string } | null>(null);

  const end = (): void => {
    origin.current = null;
    listener.onEnd();
  };

  return {
    onStartShouldSetResponder: (event) => {
      landing.current = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
      return isMouse(event);
    },
    onMoveShouldSetResponder: ({ nativeEvent }) => {
      if (!landing.current) return false;
      const across = Math.abs(nativeEvent.pageX - landing.current.x);
      const along = Math.abs(nativeEvent.pageY - landing.current.y);
      if (across > SLOP_DP && across > 2 * along) return true;
      // A touch that began as a scroll stays one, wherever it wanders.
      if (along > SLOP_DP) landing.current = null;
      return false;
    },
    onResponderGrant: ({ nativeEvent }) => {
      landing.current = null;
      origin.current = { x: nativeEvent.pageX, finger: nativeEvent.identifier };
      freezeLatest = () => (origin.current = null);
      listener.onStart();
      // Keeps Android's scroll view from taking the touch back.
      return true;
    },
    onResponderMove: ({ nativeEvent }) => {
      const from = origin.current;
      const touch = nativeEvent.touches.find(({ identifier }) => identifier === from?.finger);
      if (from && touch) listener.onMove(touch.pageX - from.x);
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease: end,
    onResponderTerminate: end,
  };
}
