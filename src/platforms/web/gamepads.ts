import type { ControllerListener } from '../../ports/controllers';
import type { Cancel } from '../../support/cancel';

/** A browser has no event for a stick. */
const POLL_MS = 8;
const SEARCH_MS = 250;

// In the order of the W3C's standard gamepad.
const STICK_AXES = ['Left stick X', 'Left stick Y', 'Right stick X', 'Right stick Y'];
const BUTTONS = [
  ...'A B X Y L1 R1 L2 R2 Select Start L3 R3'.split(' ').map((name) => `Gamepad ${name}`),
  ...['up', 'down', 'left', 'right'].map((way) => `D-pad ${way}`),
];

function valuesOf({ axes, buttons, mapping }: Gamepad): Record<string, number> {
  // On an unknown gamepad the third axis may be a trigger, which rests at one end.
  const sticks = mapping === 'standard' ? STICK_AXES : STICK_AXES.slice(0, 2);
  const values: Record<string, number> = {};
  axes.forEach((value, index) => {
    const name = sticks[index] ?? `Gamepad axis ${index + 1}`;
    values[name] = name.endsWith('Y') ? -value : value;
  });
  buttons.forEach(({ value }, index) => (values[BUTTONS[index] ?? `Gamepad ${index + 1}`] = value));
  return values;
}

export function pollGamepads({ onValues, onGone }: ControllerListener): Cancel {
  let told = new Map<string, string>();
  let timer: ReturnType<typeof setTimeout>;

  function poll(): void {
    // Out of focus, a browser may go on giving the last values that it saw.
    const isHeard = document.hasFocus() && !document.hidden;
    const before = told;
    told = new Map();
    for (const gamepad of isHeard ? navigator.getGamepads() : []) {
      if (!gamepad?.connected) continue;
      const [device, values] = [`gamepad ${gamepad.index}`, valuesOf(gamepad)];
      told.set(device, JSON.stringify(values));
      if (told.get(device) !== before.get(device)) onValues(device, values);
    }
    for (const device of before.keys()) if (!told.has(device)) onGone(device);
    timer = setTimeout(poll, told.size > 0 ? POLL_MS : SEARCH_MS);
  }

  poll();
  return () => clearTimeout(timer);
}
