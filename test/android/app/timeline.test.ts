import { seedRobot } from '../../support/real/seedRobot';
import { keyedSequence } from '../../support/simulated/keys';
import { describeOnHermes, launchConnected } from '../hermes';

// Every view here is 360 dp wide, so the keys are 16 dp from its edges and 10 ms take 1 dp.
describeOnHermes('the timeline', () => {
  it('has a key dragged, scrubs the robot, and records a lane', async () => {
    const sequences = [
      keyedSequence({
        1: [
          [0, 1000],
          [3280, 2000],
        ],
      }),
    ];
    const phone = await launchConnected(await seedRobot({ name: 'Head', sequences }));
    async function drag(testID: string, x: number, y: number, toY: number) {
      const finger = await phone.screen.landOn(testID, x, y);
      await phone.screen.slide(finger, x, toY);
      await phone.screen.lift(finger);
      await phone.pass(600);
    }
    for (const name of ['Groups', 'Sequences', /^Keyed/]) await phone.tap(name);
    await phone.pass(100);
    await drag('lanes', 344, 8, 68);
    await phone.see('1500 µs at 0:03.28');

    await phone.tap('Live');
    await drag('ruler', 180, 20, 20);
    expect(await phone.usb.written).toMatch(/^#1P1250T500\r\n/);

    await phone.tap('Arm Channel 2');
    await phone.tap('Record');
    await phone.pass(3500);
    await phone.screen.emit('Channel 2', 'topAccessibilityAction', { actionName: 'increment' });
    await phone.pass(600);
    await phone.tap('Finish take');
    await phone.see('Recorded 2 keys');
  });
});
