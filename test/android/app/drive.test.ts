import { seedRobot } from '../../support/real/seedRobot';
import { DRIVEN_ROVER } from '../../support/samples/drivenRover';
import { pulsesIn } from '../../support/simulated/driving';
import { describeOnHermes, launchConnected } from '../hermes';

async function launchRover() {
  const phone = await launchConnected(await seedRobot(DRIVEN_ROVER));
  async function pulsesAfter(ms = 1500) {
    await phone.pass(ms);
    return pulsesIn(await phone.usb.written);
  }
  return { phone, pulsesAfter };
}

describeOnHermes('Drive', () => {
  it('takes a button beside two thumbs, and lets go of them all out of front', async () => {
    const { phone, pulsesAfter } = await launchRover();
    const { screen } = phone;
    await phone.tap('Drive');
    await screen.slide(await screen.land('Left pad', 90, 190), 90, 0);
    await screen.slide(await screen.land('Right pad', 0, 90), 190, 90);
    await screen.land('Button 1: Flag up');
    expect(await pulsesAfter()).toEqual({ 1: 2000, 2: 2000, 3: 2000, 6: 1900 });
    await phone.setInFront(false);
    expect(await pulsesAfter(5)).toMatchObject({ 1: 1500, 2: 1500 });
    expect(await pulsesAfter()).toMatchObject({ 3: 1500 });
  });

  it('hears a gamepad on any tab, once its stick is centred and until it is removed', async () => {
    const { phone, pulsesAfter } = await launchRover();
    const { gamepad } = phone;
    await gamepad.key('KEYCODE_BUTTON_A', true);
    await gamepad.move({ AXIS_Y: -1 });
    expect(await pulsesAfter()).toEqual({ 6: 1900 });
    await gamepad.move({});
    await gamepad.move({ AXIS_Y: -1, AXIS_Z: -1, AXIS_HAT_Y: -1 });
    expect(await pulsesAfter()).toMatchObject({ 1: 2000, 3: 1000, 5: 2000 });
    await gamepad.remove();
    expect(await pulsesAfter(5)).toMatchObject({ 1: 1500, 2: 1500 });
    await gamepad.key('KEYCODE_BUTTON_START', true);
    await phone.pass(10);
    expect(await phone.usb.written).toContain('#STOP');
  });

  it('takes the keys that are bound, only while it is shown', async () => {
    const { phone, pulsesAfter } = await launchRover();
    expect(await phone.keyboard.key('KEYCODE_W', true)).toBe(false);
    await phone.tap('Drive');
    expect(await phone.keyboard.key('KEYCODE_M', true)).toBe(false);
    expect(await phone.keyboard.key('KEYCODE_W', true)).toBe(true);
    expect(await pulsesAfter()).toEqual({ 1: 2000, 2: 2000 });
    await phone.tap('Terminal');
    expect(await pulsesAfter(0)).toEqual({ 1: 1500, 2: 1500 });
    expect(await phone.keyboard.key('KEYCODE_W', true)).toBe(false);
  });
});
