import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { bin, dependencies, files } from '../../package.json';
import { openBrowser } from '../support/browser/chromium';
import { createBench } from '../support/real/createBench';
import { startCli } from '../support/real/runCli';
import { temporaryFolder } from '../support/real/temporaryFolder';

/** What an install holds, away from the checkout's build-time libraries. */
function install() {
  const folder = temporaryFolder();
  for (const name of ['package.json', ...files]) {
    cpSync(name, join(folder, name), { recursive: true });
  }

  for (const name of Object.keys(dependencies)) {
    mkdirSync(join(folder, 'node_modules', name, '..'), { recursive: true });
    symlinkSync(resolve('node_modules', name), join(folder, 'node_modules', name));
  }
  return join(folder, bin['servo-terminal']);
}

it('loads every command with only the run-time dependencies', () => {
  expect(execFileSync(install(), ['--help'], { encoding: 'utf8' })).toMatch(/app[^]*bridge/);
});

it('runs the app, database included, with only the run-time dependencies', async () => {
  const { flags } = await createBench({});
  const cli = startCli(['--no-open', '--http-port', '0', ...flags], { path: install() });
  const [url] = await cli.waitForOutput(/^http\S+/);
  const page = await (await openBrowser()).context.newPage();
  await page.goto(url);
  await page.getByText('Connected', { exact: true }).waitFor();
});
