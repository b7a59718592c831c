import Sqlite from 'better-sqlite3';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { DATABASE_NAME } from '../../src/platforms/node/storage';
import { SOCKET_PATH } from '../../src/platforms/shared/hostProtocol';
import { onCleanUp } from '../support/cleanUp';
import { launchApp, waitFor, type LaunchedApp } from '../support/browser/launchApp';
import { launchControl } from '../support/browser/launchControl';
import { temporaryFolder } from '../support/real/temporaryFolder';

const SLOW_MOVE = '#1P1500T60000';

const channelSwitch = (page: Page) => page.getByRole('switch', { name: 'Channel 2 enabled' });

const launchWithServerOn = (args: string[] = []) =>
  launchControl({ args, preferences: { remote: { enabled: true } } });

/** A move that is sure to outlast the test, on a board that allows one. */
async function launchMidMotion() {
  const app = await launchWithServerOn(['--board', 'ssc-32']);
  await (await app.reachByUdp()).send(SLOW_MOVE);
  await waitFor(() => expect(app.board.lines()).toEqual([SLOW_MOVE]));
  app.board.clear();
  return app;
}

const expectStopped = (app: LaunchedApp) => app.board.waitForText('STOP1\r\n');

describe('the host writes the stop', () => {
  it('when the tab is closed', async () => {
    const app = await launchMidMotion();
    await app.page.close();
    await expectStopped(app);
  });

  it('when the page hangs, and the page says so', async () => {
    const app = await launchMidMotion();
    const debuggerSession = await app.context.newCDPSession(app.page);
    await debuggerSession.send('Debugger.enable');
    await debuggerSession.send('Debugger.pause');
    await expectStopped(app);
    await debuggerSession.send('Debugger.disable');
    await app.page.getByText('This page stopped responding').waitFor();
  });

  it('when it is told to end, and the page says that it has gone', async () => {
    const app = await launchMidMotion();
    expect(await app.host.stop('SIGINT')).toMatchObject({ code: 0 });
    await expectStopped(app);
    await app.page.getByText('The host has gone').waitFor();
    expect(await app.axeViolations()).toEqual([]);
  });
});

it('takes a Stop while both UDP and the device flood it', async () => {
  const app = await launchWithServerOn();
  const peer = await app.reachByUdp();
  const flood = setInterval(() => {
    for (let count = 0; count < 50; count++) void peer.send(count % 2 ? '#1P1500T100' : '\0junk');
    void app.board.write('chatter\n'.repeat(64));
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

it('lets a second tab take over, and the first take it back', async () => {
  const app = await launchApp();
  await channelSwitch(app.page).click();
  const second = await app.context.newPage();
  await second.goto(app.url);
  await app.page.getByText('Another tab has taken over').waitFor();
  expect(await app.axeViolations()).toEqual([]);
  await second.getByRole('button', { name: 'Send all' }).click();
  await waitFor(() => expect(app.board.lines()).toEqual(['#2P1500T500']));

  await app.page.getByRole('button', { name: 'Use this tab' }).click();
  await app.waitUntilConnected();
  await second.getByText('Another tab has taken over').waitFor();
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
