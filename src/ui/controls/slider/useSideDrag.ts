import { useRef } from 'react';
import type { ViewProps } from 'react-native';
import { useDragState, type SideDragListener } from './useDragState';

/** Props for the view that is dragged. */
export function useSideDrag(listener: SideDragListener): ViewProps {
  const drag = useDragState(listener);
  const finger = useRef('');
  return {
    onStartShouldSetResponder: ({ nativeEvent }) => {
      drag.land(nativeEvent);
      return false;
    },
    onMoveShouldSetResponder: ({ nativeEvent }) => drag.isSideways(nativeEvent),
    onResponderGrant: ({ nativeEvent }) => {
      finger.current = nativeEvent.identifier;
      drag.start(nativeEvent);
      // Keeps Android's scroll view from taking the touch back.
      return true;
    },
    onResponderMove: ({ nativeEvent }) => {
      const touch = nativeEvent.touches.find(({ identifier }) => identifier === finger.current);
      if (touch) drag.move(touch);
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease: drag.end,
    onResponderTerminate: drag.end,
  };
}
