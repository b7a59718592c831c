import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { valueOf } from '../../src/support/result';
import { startApp, waitFor } from '../support/browser/launchApp';
import { connectPage } from '../support/real/connectPage';
import { createBench } from '../support/real/createBench';

async function openPage(url) {
  const page = await connectPage(url);
  page.follow('connection.session', undefined, () => {});
  await waitFor(() => expect(page.read('connection.session').state).toBe('connected'));
  return page;
}

test('a recording outlives its page, and SIGTERM keeps the last line of a stream', async () => {
  const { flags, board, dataFolder } = await createBench({});
  const { host, url } = await startApp(flags);
  const first = await openPage(url);
  valueOf(await first.api.recorder.start());
  first.socket.terminate();
  expect((await openPage(url)).read('recorder.current').name).toMatch(/^serial-/);

  const lines = Array.from({ length: 300 }, (_, number) => `line ${number}\r\n`);
  for (const line of lines) await sleep(2).then(() => board.write(line));
  await host.stop('SIGTERM');
  const folder = join(dataFolder, 'recordings');
  expect(readFileSync(join(folder, readdirSync(folder)[0]), 'utf8')).toBe(lines.join(''));
});

test('a file in the place of the recordings folder is named as the cause', async () => {
  const { flags, dataFolder } = await createBench({});
  const path = join(dataFolder, 'recordings');
  writeFileSync(path, '');
  const page = await openPage((await startApp(flags)).url);
  page.follow('recorder.failure', undefined, () => {});
  await page.api.recorder.start();
  await waitFor(() => expect(page.read('recorder.failure')).toContain(`${path} is a file`));
});
