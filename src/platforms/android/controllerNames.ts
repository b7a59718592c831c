import type { AxesChange, KeyChange } from './specs/NativeControllers';

type Entry = [androidName: string, source: string];

const WAYS = ['Up', 'Down', 'Left', 'Right'];
const NUMBERS = Array.from({ length: 16 }, (_, index) => String(index + 1));

const dPadKey = (way: string): string => `KEYCODE_DPAD_${way.toUpperCase()}`;

export const KEYBOARD_KEYS = new Map<string, string>([
  ...[...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789', 'Space'].map((key): Entry => [
    `KEYCODE_${key.toUpperCase()}`,
    `Key ${key}`,
  ]),
  ...WAYS.map((way): Entry => [dPadKey(way), `Key ${way}`]),
]);

export const GAMEPAD_KEYS = new Map<string, string>([
  ...[...'A B C X Y Z L1 R1 L2 R2 Select Start'.split(' '), ...NUMBERS].map((button): Entry => [
    `KEYCODE_BUTTON_${button.toUpperCase()}`,
    `Gamepad ${button}`,
  ]),
  ['KEYCODE_BUTTON_THUMBL', 'Gamepad L3'],
  ['KEYCODE_BUTTON_THUMBR', 'Gamepad R3'],
  ...WAYS.map((way): Entry => [dPadKey(way), `D-pad ${way.toLowerCase()}`]),
]);

const positive = (value: number): number => Math.max(0, value);

/** On Android, down is positive, and most gamepads give their D-pad and triggers as axes. */
const AXES: Record<string, (value: number) => Record<string, number>> = {
  AXIS_X: (value) => ({ 'Left stick X': value }),
  AXIS_Y: (value) => ({ 'Left stick Y': -value }),
  AXIS_Z: (value) => ({ 'Right stick X': value }),
  AXIS_RZ: (value) => ({ 'Right stick Y': -value }),
  AXIS_HAT_X: (value) => ({ 'D-pad left': positive(-value), 'D-pad right': positive(value) }),
  AXIS_HAT_Y: (value) => ({ 'D-pad up': positive(-value), 'D-pad down': positive(value) }),
  AXIS_LTRIGGER: (value) => ({ 'Gamepad L2': value }),
  AXIS_BRAKE: (value) => ({ 'Gamepad L2': value }),
  AXIS_RTRIGGER: (value) => ({ 'Gamepad R2': value }),
  AXIS_GAS: (value) => ({ 'Gamepad R2': value }),
};

export const valuesOfAxes = (axes: AxesChange['axes']): Record<string, number> =>
  Object.assign(
    {},
    ...axes.map(
      ({ name, value }) =>
        AXES[name]?.(value) ?? { [name.replace('AXIS_', 'Gamepad axis ')]: value },
    ),
  );

const TRIGGER_AXES: Record<string, string[]> = {
  KEYCODE_BUTTON_L2: ['AXIS_LTRIGGER', 'AXIS_BRAKE'],
  KEYCODE_BUTTON_R2: ['AXIS_RTRIGGER', 'AXIS_GAS'],
};

/** Some triggers are a button too, which goes down at the lightest pull and would read as a full one. */
export const isAlsoAnAxis = ({ key, axisNames }: KeyChange): boolean =>
  TRIGGER_AXES[key]?.some((axis) => axisNames.includes(axis)) ?? false;
