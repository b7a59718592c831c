import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useLatest } from '../basics/useLatest';
import { followFinger, SLOP_DP, type FingerListener } from './followFinger';

/**
 * Follows the first finger that lands on its child, whatever other fingers do there or elsewhere.
 * The finger is released when the area goes, and by `endDrags`.
 */
export function FingerArea(props: FingerListener & { children: ReactElement }): ReactElement {
  const { sideways, children } = props;
  const listener = useLatest(props);
  const [{ config, release }] = useState(() => {
    const { release, ...callbacks } = followFinger(listener);
    // An active gesture keeps Android's lists from scrolling. A browser goes by `touchAction`.
    const activation =
      sideways && Platform.OS !== 'web'
        ? { activeOffsetX: [-SLOP_DP, SLOP_DP] as [number, number] }
        : { minDistance: 0 };
    return { config: { ...activation, ...callbacks, disableReanimated: true }, release };
  });
  useEffect(() => release, [release]);
  return (
    <GestureDetector gesture={usePanGesture(config)} touchAction={sideways ? 'pan-y' : 'none'}>
      {children}
    </GestureDetector>
  );
}
