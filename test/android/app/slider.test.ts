import { describeOnHermes, launchConnected } from '../hermes';

const SLIDER = 'Channel 1 pulse';

describeOnHermes('a slider', () => {
  it('sends a drag, and stops for a second finger', async () => {
    const phone = await launchConnected();
    const { screen, usb } = phone;
    await phone.tap('Live');
    await screen.touch(SLIDER, 'Start', [100, 300]);
    for (const x of [110, 194]) await screen.touch(SLIDER, 'Move', [x, 300]);
    await phone.pass(100);
    expect(await usb.written).toBe('#1P2000T500\r\n');
    expect((await screen.find('Channel 1 value')).props.text).toBe('2000');

    await screen.touch(SLIDER, 'Start', [194, 300], [10, 10]);
    await screen.touch(SLIDER, 'End', [194, 300], [10, 10]);
    await screen.touch(SLIDER, 'Move', [250, 300]);
    await screen.touch(SLIDER, 'End', [250, 300]);
    await phone.pass(1000);
    expect(await usb.written).toBe('#1P2000T500\r\n#STOP\r\n');
  });
});
