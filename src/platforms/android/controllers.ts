import { AppState } from 'react-native';
import { KEYBOARD, type Controllers } from '../../ports/controllers';
import { GAMEPAD_KEYS, isAlsoAnAxis, KEYBOARD_KEYS, valuesOfAxes } from './controllerNames';
import NativeControllers, { type KeyChange } from './specs/NativeControllers';

const gamepad = (deviceId: number): string => `gamepad ${deviceId}`;

export function createAndroidControllers(): Controllers {
  const takers = new Set<(name: string) => boolean>();

  function claimKeys(): void {
    const isTaken = (name: string): boolean => [...takers].some((isWanted) => isWanted(name));
    const keys = [...KEYBOARD_KEYS].flatMap(([key, name]) => (isTaken(name) ? key : []));
    NativeControllers.take([...GAMEPAD_KEYS.keys()], keys);
  }

  return {
    listen({ onValues, onGone, onAway }) {
      /** All keyboards count as one, which any of them can release by leaving. */
      const keyboardIds = new Set<number>();

      function onKey(change: KeyChange): void {
        if (isAlsoAnAxis(change)) return;
        const { deviceId, key, isDown, isGamepad } = change;
        const button = isGamepad && GAMEPAD_KEYS.get(key);
        if (!button) {
          keyboardIds.add(deviceId);
          return onValues(KEYBOARD, { [KEYBOARD_KEYS.get(key)!]: Number(isDown) });
        }
        // Android tells only of changes, so a button that goes down must have been up.
        onValues(gamepad(deviceId), { [button]: 0 });
        if (isDown) onValues(gamepad(deviceId), { [button]: 1 });
      }

      const subscriptions = [
        NativeControllers.onKey(onKey),
        NativeControllers.onAxes(({ deviceId, axes }) =>
          onValues(gamepad(deviceId), valuesOfAxes(axes)),
        ),
        NativeControllers.onRemoved(({ deviceId }) => {
          onGone(gamepad(deviceId));
          if (keyboardIds.delete(deviceId)) onGone(KEYBOARD);
        }),
        AppState.addEventListener('change', onAway),
        // The notification shade takes the focus, and leaves the app in front.
        AppState.addEventListener('blur', onAway),
      ];
      claimKeys();
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    takeKeys(isWanted) {
      takers.add(isWanted);
      claimKeys();
      return () => {
        takers.delete(isWanted);
        claimKeys();
      };
    },
  };
}
