import { launchBridge } from '../support/real/launchBridge';
import { runCli } from '../support/real/runCli';

const HOSTS = ['127.0.0.2', '127.0.0.3', '127.0.1.4', '127.0.0.1'];

test.each([
  [[], ['127.0.0.2', '127.0.0.1'], /127.0.0.2 is in control[^]*pass --allow 127.0.1.4/],
  [['--allow', '127.0.0.3', '--allow', '127.0.1.0/24'], HOSTS.slice(1), /Refused 127.0.0.2/],
  [['--allow', 'anyone'], HOSTS, /Anyone nearby may command/],
])('a bridge with %j obeys %j, and says so', async (args, expected, narration) => {
  const bridge = await launchBridge({ args });
  const obeyed = [];
  for (const host of HOSTS) {
    const answer = await (await bridge.createPeer({ host })).ask('#1P1500T100\nPING');
    if (answer === 'PONG') obeyed.push(host);
  }
  expect(obeyed).toEqual(expected);
  await bridge.waitForOutput(narration);
});

test.each([
  ['bridge', '127.0.0.0/33'],
  ['app', 'everyone'],
])('%s refuses --allow %s', async (command, who) => {
  const { code, stderr } = await runCli([command, '--listen', '127.0.0.1', '--allow', who]);
  expect([code, stderr]).toEqual([1, expect.stringContaining('a subnet such as')]);
});
