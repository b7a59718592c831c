import { execFileSync } from 'node:child_process';
import { launchControl } from '../../support/browser/launchControl';

test('acceptance check 1: an attached board connects by itself at 115200', async () => {
  const app = await launchControl();
  await app.bar.getByText('115200 baud').waitFor();

  await app.board.unplug();
  await app.waitForState('No device');
  app.board.replug();
  await app.waitForState('Connected');

  await app.bar.getByText('115200 baud').waitFor();
  expect(execFileSync('stty', ['-F', app.board.path, 'speed']).toString()).toBe('115200\n');
  // Stop goes after anything that connecting might have written.
  await app.button('Stop').click();
  await app.board.waitForText('#STOP\r\n');
  expect(app.board.text()).toBe('#STOP\r\n');
});

test('acceptance check 2: denied permission offers Retry and disables Send', async () => {
  const app = await launchControl({ serial: 'virtual' });
  const drivenHorns = app.page.getByRole('img').getByTestId('driven-horns');
  await app.toggle('Channel 1 enabled').click();
  await app.toggle('Live').click();

  await app.button('Virtual board controls').click();
  await app.button('Unplug').click();
  await app.toggle('Refuse permission').click();
  await app.button('Plug in').click();
  await app.waitForState('Permission needed');
  await app.button('Close').click();

  expect(await app.button('Send all').isDisabled()).toBe(true);
  await app.slider('Channel 1 pulse').press('End');
  await app.button('Retry').click();
  await app.waitForState('Permission needed');

  await app.button('Virtual board controls').click();
  await app.toggle('Refuse permission').click();
  await app.button('Close').click();
  await app.button('Retry').click();
  await app.waitForState('Connected');
  expect(await app.button('Send all').isEnabled()).toBe(true);
  expect(await drivenHorns.getAttribute('d')).toBe('');
});
