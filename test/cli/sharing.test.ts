import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { hostname } from 'node:os';
import { connectPage } from '../support/real/connectPage';
import { launchBridge } from '../support/real/launchBridge';
import { runCli, startCli } from '../support/real/runCli';
import { codeOf, connectComputer, connectFlags, urlOf } from '../support/real/sharedRobot';
import { temporaryFolder } from '../support/real/temporaryFolder';
import { waitFor } from '../support/waitFor';

async function share(options = {}) {
  const bridge = await launchBridge({ args: ['--share'], ...options });
  return { ...bridge, code: await codeOf(bridge), address: `127.0.0.1:${bridge.udpPort}` };
}

/** A busy machine can starve either end for long enough to cut the link, which then comes back. */
const done = (call) => waitFor(async () => expect(await call()).toMatchObject({ ok: true }));
const expectState = (page, state) => waitFor(() => expect(page.states.at(-1)).toEqual(state));

test('a computer pairs once, and what it edits on a bridge is kept', async () => {
  const [robot, ownFolder] = [await share(), temporaryFolder()];
  const computer = startCli(connectFlags(robot.address, ownFolder));
  computer.child.stdin.write(`1234\n${robot.code.toLowerCase().replaceAll('-', ' ')}\n`);
  const page = await connectPage(await urlOf(computer));
  expect(computer.output.stderr).toContain('That code is mistyped');
  await done(() => page.api.app.choose({ maxLogLines: 345 }));
  await robot.waitForOutput(new RegExp(`${hostname()} has connected`));

  await robot.stop();
  await expectState(page, { phase: 'cut-off', reason: expect.stringContaining('No answer from') });
  await share({ dataFolder: robot.dataFolder, udpPort: robot.udpPort });
  await expectState(page, { phase: 'linked' });

  const again = await connectPage(await urlOf(startCli(connectFlags(robot.address, ownFolder))));
  expect(again.read('app.settings')).toMatchObject({ maxLogLines: 345 });
  for (const folder of [`${ownFolder}/sharing`, `${robot.dataFolder}/sharing`]) {
    for (const name of readdirSync(folder))
      expect(statSync(`${folder}/${name}`).mode & 0o077).toBe(0);
  }
});

test('without the right code, or with sharing off, it says what to do', async () => {
  const [{ address, code }, { udpPort }] = await Promise.all([share(), launchBridge()]);
  const wrongSecret = code.slice(0, -1) + (code.endsWith('0') ? '1' : '0');
  const tries = await Promise.all([
    runCli(connectFlags(address)),
    runCli([...connectFlags(address), '--code', wrongSecret]),
    runCli([...connectFlags(address), '--code', `0000-0000${code.slice(9)}`]),
    runCli(connectFlags(`127.0.0.1:${udpPort}`)),
  ]);
  expect(tries.map((one) => [one.code, one.stderr])).toEqual(
    [
      /Pass its code with --code/,
      /not the code that the robot shows/,
      /another robot/,
      /sharing is on/,
    ].map((advice) => [1, expect.stringMatching(advice)]),
  );
});

test("another device at the robot's address is told nothing, even if it would take the key", async () => {
  const robot = await share();
  const { page } = await connectComputer(robot.address, robot.code);
  await robot.stop();
  const dataFolder = temporaryFolder();
  mkdirSync(`${dataFolder}/sharing`);
  writeFileSync(
    `${dataFolder}/sharing/computers.json`,
    readFileSync(`${robot.dataFolder}/sharing/computers.json`),
  );
  const impostor = await share({ dataFolder, udpPort: robot.udpPort });
  await expectState(page, { phase: 'cut-off', reason: expect.stringContaining('Another device') });
  expect(impostor.output.stdout).not.toContain('has connected');
});

test('a recording comes across whole, and `paired` revokes a computer that is connected', async () => {
  const robot = await share();
  const recording = Buffer.from(Array.from({ length: 100_000 }, (_, at) => at % 251));
  mkdirSync(`${robot.dataFolder}/recordings`, { recursive: true });
  writeFileSync(`${robot.dataFolder}/recordings/a.log`, recording);
  const { page, url } = await connectComputer(robot.address, robot.code);
  await waitFor(async () => {
    const body = await (await fetch(`${url}recordings/a.log`)).arrayBuffer();
    expect(recording.equals(Buffer.from(body))).toBe(true);
  });

  const paired = (...flags) => runCli(['paired', '--data', robot.dataFolder, ...flags]);
  expect((await paired()).stdout).toContain(`${hostname()}  paired on`);
  expect((await paired('--revoke', 'nobody')).code).toBe(1);
  await paired('--revoke', hostname());
  await expectState(page, {
    phase: 'cut-off',
    reason: expect.stringContaining('no longer paired'),
  });
});

test('`find` lists each copy of the app on one computer', async () => {
  const [shared, plain] = await Promise.all([share(), launchBridge()]);
  await waitFor(async () => {
    const { stdout } = await runCli(['find', '--listen', '127.0.0.1']);
    expect(stdout).toMatch(new RegExp(`^My robot +${shared.address} +UDP, sharing$`, 'm'));
    expect(stdout).toMatch(new RegExp(`^My robot +127.0.0.1:${plain.udpPort} +UDP$`, 'm'));
  });
});
