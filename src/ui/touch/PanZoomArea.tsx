import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useLatest } from '../basics/useLatest';
import { followFingers, type PanZoomListener } from './followFingers';
import { useWheel } from './useWheel';

type PanZoomAreaProps = PanZoomListener &
  Pick<ViewProps, 'onLayout' | 'testID'> & { children: ReactNode };

const AREA = { flex: 1, overflow: 'hidden' } as const;
// A browser ties a touch to what it landed on, which a new drawing would take away.
const UNTOUCHED = { flex: 1, pointerEvents: 'none' } as const;

/** A drawing that fills its row, and that fingers or a mouse pan, zoom and take hold of. */
export function PanZoomArea({
  onLayout,
  testID,
  children,
  ...props
}: PanZoomAreaProps): ReactElement {
  const listener = useLatest(props);
  const [{ config, release }] = useState(() => {
    const { release, ...callbacks } = followFingers(listener);
    return { config: { ...callbacks, minDistance: 0, disableReanimated: true }, release };
  });
  useEffect(() => release, [release]);
  return (
    <GestureDetector gesture={usePanGesture(config)} touchAction="none">
      <View ref={useWheel(listener)} collapsable={false} {...{ onLayout, testID }} style={AREA}>
        <View style={UNTOUCHED}>{children}</View>
      </View>
    </GestureDetector>
  );
}
