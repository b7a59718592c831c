import { middleOf } from '../support/browser/fingers';
import { DESKTOP } from '../support/browser/launchApp';
import { launchRobot } from '../support/browser/launchRobot';
import { expectNothingSent, waitUntilStored } from '../support/browser/screenActions';

/** Taps again once `outcome` shows. The page's timers wait, so a slow machine changes nothing. */
async function tapTwice({ page, button }, name: string, outcome: () => Promise<unknown>) {
  await button(name).hover();
  const { x, y } = await middleOf(button(name));
  await page.evaluate(`
    window.held = [];
    window.realTimeout = setTimeout;
    setTimeout = (task, ms) => (ms > 100 ? -held.push([task, ms]) : realTimeout(task, ms));
    0`);
  await page.mouse.click(x, y);
  await outcome();
  await page.mouse.click(x, y);
  await page.evaluate('setTimeout = realTimeout; held.forEach((timer) => setTimeout(...timer))');
}

test('in set-up, a second tap takes no next stage, next channel or control beneath', async () => {
  const app = await launchRobot({
    preferences: { control: { live: true } },
    channels: { 2: { mirrors: 1, homeUs: 1400 } },
  });
  async function creep(key: string, pulseUs: number) {
    await app.press(`Creep ${key} µs`);
    await app.see(new RegExp(`^${pulseUs} µs`));
    await app.board.waitForText(`#1P${pulseUs}`);
  }
  await app.toggle('Channel 1 enabled').click();
  await app.openSetup(1);
  await app.press('Calibrate');
  await tapTwice(app, 'Wake at 1500 µs', () => app.see('Set minimum'));
  await app.press('Set minimum');
  await creep('up 25', 1525);
  await tapTwice(app, 'Set maximum', () => app.see('Set home'));
  await creep('down 5', 1520);
  await app.press('Set home');
  await waitUntilStored(app, '"minUs":1500,"maxUs":1525,"homeUs":1520');
  // The mirror stood at these meanwhile.
  await waitUntilStored(app, '"minUs":1375,"maxUs":1400,"homeUs":1380');
  app.board.clear();

  await tapTwice(app, 'Save and next', () => app.role('heading', 'Channel 2').waitFor());
  await app.see('Mirrors channel 1');
  await tapTwice(app, 'Save', () => app.see('Send all'));

  expect(await app.page.getByTestId('channel-2').innerText()).toContain('1380');
  await expectNothingSent(app);
});

test('a second tap on Resume, Reconnect, Save, Delete or Send does nothing more', async () => {
  const app = await launchRobot({
    serial: 'virtual',
    browser: { viewport: DESKTOP },
    preferences: { remote: { enabled: true } },
  });
  const gone = (name: string) => () => app.button(name).waitFor({ state: 'hidden' });
  await app.button(/^Virtual board controls/).click();
  await app.toggle('Fail the next write').click();
  await app.press('Close', 'Stop');
  await tapTwice(app, 'Reconnect', () => app.waitForState('Connected'));
  await app.page.setViewportSize({ width: 360, height: 740 });

  await app.page.evaluate(`
    window.pressed = [];
    addEventListener('click', ({ target }) => pressed.push(target.closest('[aria-label]')?.ariaLabel), true)`);
  await tapTwice(app, 'Resume', gone('Resume'));
  expect(await app.page.evaluate('pressed')).toEqual(['Resume', undefined]);

  await app.tab('Terminal');
  await app.press('Saved commands');
  for (const name of ['One', 'Two']) {
    await app.press('Add command');
    await app.fill({ Label: name, Text: '#1P1500T500' });
    await tapTwice(app, 'Save', () => app.see('Add command'));
  }
  await tapTwice(app, 'Delete Two', gone('Delete Two'));
  await app.press('Close', 'Send One');
  await app.page.getByRole('log').getByText('#1P1500T500').waitFor();

  await app.fill({ Command: '#2P900T100' });
  await tapTwice(app, 'Send', () => app.page.getByRole('log').getByText('#2P900T100').waitFor());
  expect(await app.page.evaluate('pressed.slice(-2)')).toEqual(['Send', undefined]);
});
