import { createAndroidControllers } from '../../../src/platforms/android/controllers';
import { createPhone } from '../phone';

function hear(source: string, axisNames: string[]) {
  const { gamepad, advance } = createPhone();
  const heard = [];
  gamepad.axisNames.push(...axisNames);
  createAndroidControllers().listen({
    onValues: (_, values) => source in values && heard.push(values[source]),
    onGone() {},
    onAway() {},
  });
  return { gamepad, heard: () => advance(0).then(() => heard) };
}

it.each([
  ['L2', 'AXIS_LTRIGGER'],
  ['L2', 'AXIS_BRAKE'],
  ['R2', 'AXIS_RTRIGGER'],
  ['R2', 'AXIS_GAS'],
])(
  'a light pull of %s is never a full one, where it is both a button and %s',
  async (button, axis) => {
    const { gamepad, heard } = hear(`Gamepad ${button}`, [axis]);
    expect(gamepad.key(`KEYCODE_BUTTON_${button}`, true)).toBe(true);
    gamepad.move({ [axis]: 0.1 });
    expect(await heard()).toEqual([0.1]);
  },
);

it('a trigger that is only a button goes all the way', async () => {
  const { gamepad, heard } = hear('Gamepad L2', []);
  for (const isDown of [true, false]) gamepad.key('KEYCODE_BUTTON_L2', isDown);
  expect(await heard()).toEqual([0, 1, 0]);
});
