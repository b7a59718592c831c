import Sqlite from 'better-sqlite3';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { DATABASE_NAME } from '../../src/platforms/node/storage';
import { SOCKET_PATH } from '../../src/client/protocol';
import { onCleanUp } from '../support/cleanUp';
import { launchApp, waitFor, type LaunchedApp } from '../support/browser/launchApp';
import { launchControl } from '../support/browser/launchControl';
import { temporaryFolder } from '../support/real/temporaryFolder';
import { step } from '../support/simulated/simulatedApp';

const channelSwitch = (page: Page) => page.getByRole('switch', { name: 'Channel 2 enabled' });

const launchWithServerOn = () => launchControl({ preferences: { remote: { enabled: true } } });

/** The page has started a move that is sure to outlast the test, on a board that allows one. */
async function launchMidMotion() {
  const app = await launchControl({
    args: ['--board', 'ssc-32'],
    preferences: { remote: { enabled: true } },
    sequences: { Slow: [step({ 1: 1000 }, 100), step({ 1: 2000 }, 60_000)] },
  });
  await app.page.getByRole('tab', { name: 'Groups' }).click();
  await app.page.getByRole('radio', { name: 'Sequences' }).click();
  await app.page.getByRole('button', { name: 'Play Slow' }).click();
  await app.board.waitForText('#1P2000T60000\r\n');
  app.board.clear();
  return app;
}

const expectStopped = (app: LaunchedApp) => app.board.waitForText('STOP1\r\n');

it('keeps a run and the log through a reload, stops once the tab is closed, and serves UDP on', async () => {
  const app = await launchMidMotion();
  await app.page.reload();
  await app.page.getByRole('tab', { name: 'Groups' }).click();
  await app.page.getByRole('radio', { name: 'Sequences' }).click();
  await app.page.getByRole('button', { name: 'Pause Slow' }).waitFor();
  await app.page.getByRole('tab', { name: 'Terminal' }).click();
  await app.page.getByText('#1P2000T60000').waitFor();
  expect(app.board.text()).toBe('');

  await app.page.close();
  await expectStopped(app);
  await (await app.reachByUdp()).send('#2P900T100');
  await app.board.waitForText('#2P900T100');
});

it('writes the stop when it is told to end, and the page says that it has gone', async () => {
  const app = await launchMidMotion();
  expect(await app.host.stop('SIGINT')).toMatchObject({ code: 0 });
  await expectStopped(app);
  await app.page.getByText('The host has gone').waitFor();
  expect(await app.axeViolations()).toEqual([]);
});

it('takes a Stop while both UDP and the device flood it', async () => {
  const app = await launchWithServerOn();
  const peer = await app.reachByUdp();
  const flood = setInterval(() => {
    for (let count = 0; count < 50; count++) void peer.send(count % 2 ? '#1P1500T100' : '\0junk');
    // Some of it is still waiting when the test unplugs the line.
    app.board.write('chatter\n'.repeat(64)).catch(() => {});
  }, 5);
  try {
    await app.board.waitForText('#1P1500T100');
    await app.page.getByRole('button', { name: 'Stop', exact: true }).click();
    await app.page.getByRole('button', { name: 'Resume' }).waitFor();
    await waitFor(() => expect(app.board.lines().at(-1)).toBe('#STOP'));
  } finally {
    clearInterval(flood);
  }
});

it('comes back connected after a reload, with the last touch kept and nothing written', async () => {
  const { page, board, waitUntilConnected } = await launchApp();
  await channelSwitch(page).click();
  await page.getByRole('slider', { name: 'Channel 2 pulse' }).press('End');
  await page.reload();
  await waitUntilConnected();
  await page.getByRole('button', { name: 'Send all' }).click();
  await waitFor(() => expect(board.lines()).toEqual(['#2P2500T500']));
});

it('keeps two tabs in step, and either can send', async () => {
  const app = await launchApp();
  const second = await app.context.newPage();
  await second.goto(app.url);
  await channelSwitch(second).waitFor();
  await channelSwitch(app.page).click();
  await waitFor(async () => expect(await channelSwitch(second).isChecked()).toBe(true));
  for (const page of [second, app.page])
    await page.getByRole('button', { name: 'Send all' }).click();
  await waitFor(() => expect(app.board.lines()).toEqual(['#2P1500T500', '#2P1500T500']));
});

it("keeps another site's page away from the socket, and out of a frame", async () => {
  const app = await launchApp();
  const site = createServer((_, response) => response.end('<!doctype html>'));
  await once(site.listen(0, '127.0.0.1'), 'listening');
  onCleanUp(() => site.close());
  const other = await app.context.newPage();
  await other.goto(`http://127.0.0.1:${(site.address() as { port: number }).port}`);

  const socketOpened = await other.evaluate(
    (address) =>
      new Promise((resolve) => {
        const socket = new WebSocket(address);
        socket.onopen = socket.onerror = ({ type }) => resolve(type === 'open');
      }),
    new URL(SOCKET_PATH, app.url).href,
  );
  const framed = other.waitForResponse(app.url);
  await other.setContent(`<iframe src="${app.url}"></iframe>`);
  expect([socketOpened, (await framed).status()]).toEqual([false, 403]);

  await other.close();
  // The browser has logged both refusals.
  app.pageErrors.length = 0;
  await app.waitUntilConnected();
});

it('keeps a save when the host is killed, and drops a flag at the next run', async () => {
  const first = await launchApp({ args: ['--baud', '9600'] });
  await first.page.getByText('9600 baud').waitFor();
  await first.page.getByRole('slider', { name: 'Move time' }).press('End');
  const database = new Sqlite(join(first.dataFolder, DATABASE_NAME));
  const saved = database.prepare(`select 1 from documents where text like '%"timeMs":1000%'`);
  await waitFor(() => expect(saved.get()).toBeDefined());
  database.close();
  await first.host.stop('SIGKILL');
  await first.page.getByText('The host has gone').waitFor();

  const { page } = await launchApp({ dataFolder: first.dataFolder });
  await page.getByText('115200 baud').waitFor();
  await page.getByText('1000 ms').waitFor();
});

it('refuses a database from a newer release, and leaves it untouched', async () => {
  const dataFolder = temporaryFolder();
  const path = join(dataFolder, DATABASE_NAME);
  new Sqlite(path).exec('create table future (x); pragma user_version = 99').close();
  const before = readFileSync(path);
  const app = await launchApp({ dataFolder, connected: false });
  await app.page.getByText(/written by a newer release/).waitFor();
  await app.host.stop();
  expect(readFileSync(path).equals(before)).toBe(true);
});
