import { launchRobot } from '../support/browser/launchRobot';
import { waitFor } from '../support/waitFor';

test('the wiring is found by asking, and the drawing selects a joint', async () => {
  const app = await launchRobot({ args: ['--template', 'pan-tilt'] });
  /** Pan's mark is below Tilt's. */
  async function tapOnDrawing(joint) {
    const pads = app.page.getByTestId('joint-pads').locator('visible=true').last();
    const { x, y, width, height } = await pads.boundingBox();
    await app.page.mouse.click(x + width / 2, joint === 'Pan' ? y + height : y);
  }

  await app.press('Wiring');
  await app.press('Twitch channel 1');
  await app.takeLines('#1P1500T1000', '#1P1611T150', '#1P1500T600');
  await tapOnDrawing('Tilt');
  expect(await app.axeViolations()).toEqual([]);
  await app.press('Down');
  await app.press('Twitch channel 2');
  await app.skipTo('#2P1500T600');
  await app.press('Channel 2, Pan');
  await app.press('Left');
  await app.page.getByText('Found 2 of 2 joints.').waitFor();
  await app.press('Done');

  await app.button('Wiring').waitFor();
  await tapOnDrawing('Pan');
  await app.page.getByTestId('channel-2').getByTestId('selected-joint').waitFor();
  await app.openShelf('Poses');
  await app.press('Go to Up');
  await app.takeLines('#1P1111#2P1500T1000');
});

test('a gait that passes a limit is explained, and one that fits is previewed with no device', async () => {
  const app = await launchRobot({ args: ['--template', 'quadruped'] });
  await app.press('Disconnect');
  await app.press('Gaits');
  await app.page.getByRole('slider', { name: 'Lift', exact: true }).press('End');
  await app.page
    .getByText(/lift would pass its limit of 60°\. Reduce the lift to \d+ mm/)
    .waitFor();
  expect(await app.button('Save gaits').isDisabled()).toBe(true);
  await app.page.getByRole('slider', { name: 'Lift', exact: true }).press('Home');
  await app.page.getByRole('slider', { name: 'Period' }).press('Home');
  await app.press('Save gaits');

  await app.openShelf('Sequences');
  await app.button(/^Forward.*0\.8 s/).waitFor();
  const pads = app.page.getByTestId('joint-pads').last();
  const standing = await pads.getAttribute('d');
  await app.press('Preview Forward');
  await waitFor(async () => expect(await pads.getAttribute('d')).not.toBe(standing));
  expect(app.board.text()).toBe('');
});
