import Sqlite from 'better-sqlite3';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATABASE_NAME } from '../../src/platforms/node/storage';
import { DESKTOP, launchApp, PHONE, waitFor } from '../support/browser/launchApp';
import { launchControl } from '../support/browser/launchControl';
import { temporaryFolder } from '../support/real/temporaryFolder';

test('Stop works while a dialog is open, and pauses remote control until Resume', async () => {
  const app = await launchControl({ preferences: { remote: { enabled: true } } });
  const peer = await app.reachByUdp();
  await app.openSettings();
  await app.page.getByRole('button', { name: 'Board profile' }).click();

  await app.button('Stop').click();

  await app.board.waitForText('#STOP\r\n');
  expect(await peer.ask('#1P900T100')).toMatch(/^ERR stopped/);
  await app.page.keyboard.press('Escape');
  await app.button('Resume').click();
  await peer.send('#1P1000T100');
  await app.board.waitForText('#1P1000T100\r\n');
  expect(app.board.lines()).toEqual(['#STOP', '#1P1000T100']);
});

test('F2 stops from a text field, and a dialog is one Shift+Tab from Stop', async () => {
  const app = await launchControl({ preferences: { control: { live: true } } });
  await app.field('Channel 1 value').fill('600');
  await app.page.keyboard.press('F2');
  await app.board.waitForText('#STOP\r\n');

  await app.openSettings();
  await app.page.getByRole('button', { name: 'Board profile' }).click();
  await app.page.getByRole('dialog').waitFor();
  await app.page.keyboard.press('Shift+Tab');
  await app.page.keyboard.press('Enter');

  await waitFor(() => expect(app.board.lines()).toEqual(['#STOP', '#STOP']));
});

test('with all text doubled, the state is whole and a toast keeps off Stop', async () => {
  const app = await launchControl({ serial: 'virtual' });
  await app.page.addStyleTag({ content: '[dir=auto] { font-size: 30px !important }' });
  await app.button('Save as group 1').click();
  await app.button('Virtual board controls').click();
  await app.page.getByRole('dialog').waitFor();

  const stop = await app.button('Stop').boundingBox();
  const toast = await app.page.getByRole('alert').boundingBox();
  expect(toast.y).toBeGreaterThanOrEqual(stop.y + stop.height);
  expect(stop.x + stop.width).toBeLessThanOrEqual(PHONE.width);
  const state = app.bar.getByText('Connected', { exact: true });
  expect(await state.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  expect((await state.boundingBox()).height).toBeLessThan(2 * 30);
});

test('a screen that throws leaves Stop working, and Try again brings it back', async () => {
  const app = await launchControl();
  // Breaks the speed label, once it is to read 2.00.
  await app.page.evaluate(`
    window.toFixed = Number.prototype.toFixed;
    Number.prototype.toFixed = function (digits) {
      if (this == 2 && digits === 2) throw new Error('a planted fault');
      return window.toFixed.call(this, digits);
    };
    0`);
  await app.toggle('Channel 1 enabled').click();
  await app.slider('Channel 1 pulse').press('End');

  await app.page.getByText(/The cause: a planted fault/).waitFor();
  await app.button('Stop').click();
  await app.board.waitForText('#STOP\r\n');
  await app.page.evaluate('Number.prototype.toFixed = window.toFixed; 0');
  await app.button('Try again').click();

  expect(await app.valueOf('Channel 1 pulse')).toBe(2500);
  const others = app.pageErrors.splice(0).filter((error) => !error.includes('a planted fault'));
  expect(others).toEqual([]);
});

test('a failed write shows Error and its cause, and Reconnect mends it', async () => {
  const app = await launchControl({ serial: 'virtual', browser: { viewport: DESKTOP } });
  await app.button(/^Virtual board controls/).click();
  await app.toggle('Fail the next write').click();
  await app.button('Close').click();
  await app.toggle('Channel 1 enabled').click();

  await app.button('Send all').click();

  await app.waitForState('Error');
  expect(await app.page.getByRole('alert').innerText()).toMatch(/^Write failed/);
  await app.button('Reconnect').click();
  await app.waitForState('Connected');
  expect(await app.page.getByRole('alert').count()).toBe(0);
});

test('the virtual board is offered with no device, and two devices need a choice', async () => {
  const app = await launchControl();
  await app.board.unplug();
  await app.button('Use virtual board').click();
  await app.bar.getByText('Virtual').waitFor();
  app.board.replug();
  await app.openSettings();
  await app.page.getByText(/Driver: /).waitFor();

  await app.button('Disconnect').click();
  await app.button('Connect').click();
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: /Driver: / })
    .click();

  await app.waitForState('Connected');
  await app.button('Stop').click();
  await app.board.waitForText('#STOP\r\n');
});

test('a silent board brings the power hint, and #CC the profile that fits', async () => {
  const app = await launchControl({ preferences: { control: { live: true } } });
  await app.slider('Channel 1 pulse').press('ArrowRight');
  const hint = app.page.getByText('Device may lack power; check its supply');
  await hint.waitFor();

  await app.board.write('#CC\r\n');

  await hint.waitFor({ state: 'detached' });
  await app.button('Use profile').click();
  await app.openSettings();
  await app.page.getByText('Board profile: Torobot USC-16').waitFor();
});

test('a failed save is shown, and Retry stores it', async () => {
  const app = await launchControl();
  const database = new Sqlite(join(app.dataFolder, DATABASE_NAME));
  database.exec(`create trigger full before insert on documents
    begin select raise(fail, 'the disk is full'); end`);

  await app.toggle('Channel 7 enabled').click();
  await app.page
    .getByRole('alert')
    .getByText(/Not saved.*the disk is full/)
    .waitFor();
  database.exec('drop trigger full').close();
  await app.button('Retry saving').click();

  await waitFor(async () => expect(await app.page.getByRole('alert').count()).toBe(0));
  await app.restart('SIGKILL');
  expect(await app.toggle('Channel 7 enabled').isChecked()).toBe(true);
});

test('a damaged database is refused on screen and left as it was', async () => {
  const dataFolder = temporaryFolder();
  const path = join(dataFolder, DATABASE_NAME);
  writeFileSync(path, 'not a database');

  const app = await launchApp({ dataFolder, connected: false });

  await app.page.getByText(path).waitFor();
  expect(await app.page.getByRole('slider').count()).toBe(0);
  expect(await app.axeViolations()).toEqual([]);
  expect(readFileSync(path, 'utf8')).toBe('not a database');
});
