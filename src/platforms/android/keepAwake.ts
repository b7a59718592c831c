import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { ScreenPorts } from '../../ports/screen';
import { onReturnToFront } from './appFront';

export function createAndroidKeepAwake(): ScreenPorts['keepAwake'] {
  let isOn = false;
  const apply = (): void => (isOn ? activateKeepAwake() : deactivateKeepAwake());
  // The flag belongs to a window, and after a swipe away the app comes back in a new one.
  onReturnToFront(apply);
  return {
    setScreenOn(on) {
      isOn = on;
      apply();
    },
  };
}
