import { openTerminal } from '../../support/browser/openTerminal';
import { waitUntilStored } from '../../support/browser/screenActions';

test('acceptance check 12: a saved command is added, edited and deleted', async () => {
  const app = await openTerminal();
  const { page, board, button, field } = app;
  const list = page.getByRole('dialog', { name: 'Saved commands' });
  await button('Saved commands').click();
  await list.getByText('No saved commands').waitFor();

  await button('Add command').click();
  await field('Label').fill('Centre');
  await field('Text').fill('#1P1500T500');
  await button('Save').click();
  await list.getByText('Centre').waitFor();
  await list.getByText('#1P1500T500').waitFor();

  await button('Edit Centre').click();
  await field('Label').fill('Left');
  await field('Text').fill('#1P900T200');
  await button('Save').click();
  await list.getByText('#1P900T200').waitFor();
  expect(await list.getByText('Centre').count()).toBe(0);

  await waitUntilStored(app, 'Left');
  await app.restart();
  await app.show();
  await button('Send Left').click();
  await board.waitForText('\r\n');
  expect(board.text()).toBe('#1P900T200\r\n');

  await button('Saved commands').click();
  await button('Delete Left').click();
  await list.getByText('No saved commands').waitFor();
  await button('Close').click();
  expect(await button('Send Left').count()).toBe(0);
});
