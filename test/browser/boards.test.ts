import { waitFor } from '../support/browser/launchApp';
import { launchControl } from '../support/browser/launchControl';
import { named, press, shown } from '../support/browser/screenActions';

test('bus servos are chosen, set in steps, relaxed with one warning, and raise an alarm', async () => {
  const app = await launchControl({ serial: 'virtual', preferences: { control: { live: true } } });
  await app.openSettings();
  await app.page.getByRole('button', { name: 'Board profile' }).click();
  await app.page.getByRole('radio', { name: 'Feetech STS' }).click();
  await shown(app, /both jumpers on B/).waitFor();
  await press(app, 'Back');

  await shown(app, 'Relaxed at 2048 · 31 °C · 7.4 V').first().waitFor();
  await app.field('Channel 1 value').fill('4096');
  await app.page.keyboard.press('Enter');
  await shown(app, 'Position 4096 is outside 0-4095').waitFor();
  await app.field('Channel 1 value').fill('2101');
  await app.page.keyboard.press('Enter');
  await shown(app, /^At 2101 · load 6%/).waitFor();

  await press(app, 'Relax all');
  await shown(app, /an arm or a leg will fall/).waitFor();
  await press(app, 'Relax');
  await shown(app, /^Relaxed at 2101/).waitFor();
  await press(app, 'Wake all');
  await waitFor(async () => expect(await shown(app, /^At /).count()).toBe(6));
  await press(app, 'Channel 1 nudge and set-up');
  await press(app, 'Relax channel 1');
  await shown(app, /^Relaxed at 2101/).waitFor();

  await press(app, 'Virtual board controls');
  await named(app, 'radio', 'Overloaded').click();
  await app.page.keyboard.press('Escape');
  await shown(app, 'Servo 1 is overloaded.').waitFor();
  expect(await app.axeViolations()).toEqual([]);
});
