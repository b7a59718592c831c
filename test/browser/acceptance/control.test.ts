import { waitFor } from '../../support/browser/launchApp';
import { launchControl } from '../../support/browser/launchControl';

test('acceptance check 3: dragging channel 1 to 1500 sends #1P1500T100', async () => {
  const app = await launchControl();
  await app.type('Channel 1 value', 700);
  await app.slider('Move time').press('Home');
  await app.toggle('Live').click();

  await app.drag('Channel 1 pulse', 1500);

  await waitFor(() => expect(app.board.lines().at(-1)).toBe('#1P1500T100'));
  expect(app.board.text()).toMatch(/^(#1P\d+0T100\r\n)+$/);
  await app.openTab('Terminal');
  await app.page.getByText('#1P1500T100').first().waitFor();
});

test('acceptance check 4: 2600 typed into channel 2 clamps to 2500 with an error', async () => {
  const app = await launchControl();
  await app.toggle('Live').click();

  await app.type('Channel 2 value', 2600);

  const error = app.page.getByTestId('channel-2').getByRole('alert');
  expect(await error.innerText()).toBe('Pulse 2600 is outside 500-2500');
  expect(await app.field('Channel 2 value').inputValue()).toBe('2500');
  expect(await app.valueOf('Channel 2 pulse')).toBe(2500);
  // Live did not send the clamped value: the next move is the first at the board.
  await app.type('Channel 3 value', 1000);
  await app.board.waitForText('#3P1000T500\r\n');
  expect(app.board.text()).toBe('#3P1000T500\r\n');
});

test('acceptance check 5: Send all writes #1P600#2P900#8P2500T100', async () => {
  const app = await launchControl();
  for (const [channel, pulseUs] of [
    [8, 2500],
    [1, 600],
    [2, 900],
  ]) {
    await app.toggle(`Channel ${channel} enabled`).click();
    await app.type(`Channel ${channel} value`, pulseUs);
  }
  await app.type('Channel 3 value', 2000);
  await app.slider('Move time').press('Home');
  await app.page.getByText('10.0 µs/ms').waitFor();

  await app.button('Send all').click();

  await app.board.waitForText('\r\n');
  expect(app.board.text()).toBe('#1P600#2P900#8P2500T100\r\n');
});
