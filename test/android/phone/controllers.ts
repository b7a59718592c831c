import { nativeEvent } from './nativeEvent';

const [KEYBOARD_ID, GAMEPAD_ID] = [3, 7];

export function scriptControllers() {
  const [onKey, onAxes, onRemoved] = [nativeEvent(), nativeEvent(), nativeEvent()];
  const axisNames = ['AXIS_X', 'AXIS_Y', 'AXIS_Z', 'AXIS_RZ', 'AXIS_HAT_Y'];
  let taken = { gamepadKeys: [], keyboardKeys: [] };

  const device = (deviceId: number, isGamepad: boolean) => ({
    /** Says whether the app took it. */
    key(key: string, isDown: boolean) {
      const isTaken =
        taken.keyboardKeys.includes(key) || (isGamepad && taken.gamepadKeys.includes(key));
      if (isTaken)
        onKey.emit({ deviceId, key, isDown, isGamepad, axisNames: isGamepad ? axisNames : [] });
      return isTaken;
    },
    remove: () => onRemoved.emit({ deviceId }),
  });

  /** The axes that are not given are at rest. */
  function move(given: Record<string, number>) {
    const all = { ...Object.fromEntries(axisNames.map((name) => [name, 0])), ...given };
    const axes = Object.entries(all).map(([name, value]) => ({ name, value }));
    onAxes.emit({ deviceId: GAMEPAD_ID, axes });
  }

  return {
    keyboard: device(KEYBOARD_ID, false),
    gamepad: { ...device(GAMEPAD_ID, true), axisNames, move },
    module: {
      onKey,
      onAxes,
      onRemoved,
      take: (gamepadKeys, keyboardKeys) => void (taken = { gamepadKeys, keyboardKeys }),
    },
  };
}
