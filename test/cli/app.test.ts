import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { createBench } from '../support/real/createBench';
import { startApp } from '../support/browser/launchApp';
import { launchBridge } from '../support/real/launchBridge';
import { runCli, startCli } from '../support/real/runCli';
import { temporaryFolder } from '../support/real/temporaryFolder';

const virtualBench = () => createBench({ serial: 'virtual' });

it('is the default command, and prints only its address on standard output', async () => {
  const { flags } = await virtualBench();
  const cli = startCli(['--no-open', '--http-port', '0', ...flags]);
  const [, url] = await cli.waitForOutput(/^(http:\/\/127\.0\.0\.1:\d+\/)\n/);
  expect(await (await fetch(url)).text()).toContain('<title>Servo Controller Terminal</title>');
  expect(await cli.stop('SIGINT')).toMatchObject({ code: 0, stdout: `${url}\n` });
});

it('prints its version', async () => {
  expect(await runCli(['--version'])).toMatchObject({ code: 0, stdout: `${version}\n` });
});

it('shares its data folder with a bridge, but not with another app', async () => {
  const { flags, dataFolder } = await virtualBench();
  await startApp(flags);
  await launchBridge({ dataFolder });
  expect(await runCli(['app', '--no-open', ...flags])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Another "servo-terminal app" is using ${dataFolder}`),
  });
});

it('says that the HTTP port is in use', async () => {
  const { port } = new URL((await startApp((await virtualBench()).flags)).url);
  const { flags } = await virtualBench();
  expect(await runCli(['app', '--no-open', '--http-port', port, ...flags])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`HTTP port ${port} is in use`),
  });
});

it('says that the data folder is unusable', async () => {
  const dataFolder = join(temporaryFolder(), 'file');
  writeFileSync(dataFolder, '');
  const { flags } = await createBench({ serial: 'virtual', dataFolder });
  expect(await runCli(['app', '--no-open', ...flags])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Cannot keep data in ${dataFolder}`),
  });
});

it.each([
  [['--baud', 'fast'], 'Baud rate must be a number'],
  [['--port', '80'], 'Port 80 is outside 1024-65535'],
  [['--listen', 'everywhere'], 'not an IPv4 address'],
  [['--board', 'mine'], 'Allowed choices are standard'],
  [['--serial', ''], 'must not be empty'],
  [['--data', ''], 'must not be empty'],
  [['brige'], 'Did you mean bridge?'],
])('refuses %j', async (args, message) => {
  const { flags } = await virtualBench();
  expect(await runCli([...args, '--no-open', ...flags])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});
