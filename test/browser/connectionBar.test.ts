import Sqlite from 'better-sqlite3';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATABASE_NAME } from '../../src/platforms/node/storage';
import { DESKTOP, launchApp, waitFor } from '../support/launchApp';
import { launchControl } from '../support/launchControl';
import { temporaryFolder } from '../support/temporaryFolder';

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

test('a failed write shows Error and its cause, and Reconnect mends it', async () => {
  const app = await launchControl({ serial: 'virtual', browser: { viewport: DESKTOP } });
  await app.toggle('Fail the next write').click();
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
  const hint = app.page.getByText('Device may lack power; enable USB power in phone settings');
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
  database.exec(`create trigger full before insert on preferences
    begin select raise(fail, 'the disk is full'); end`);

  await app.toggle('Channel 7 enabled').click();
  await app.page.getByRole('alert').getByText('the disk is full').waitFor();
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
