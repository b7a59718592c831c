import { launchBridge } from '../support/real/launchBridge';
import { createLossyNetwork } from '../support/real/lossyNetwork';
import { runCli, startCli } from '../support/real/runCli';
import { APP_HOST, createUdpPeer, freeUdpPort } from '../support/real/udpPeer';
import { waitFor } from '../support/waitFor';

const sendTo = ({ udpPort }, ...rest: string[]) => ['send', `${APP_HOST}:${udpPort}`, ...rest];

test('its arguments reach the board in order, and it prints only what was asked for', async () => {
  const { udpPort, board } = await launchBridge();
  const lines = ['#1p1500 t100', '#2P900T200', 'PING'];
  const result = await runCli(['send', 'localhost', '--port', String(udpPort), ...lines]);
  expect(result).toEqual({ code: 0, stdout: 'PONG\n', stderr: '' });
  await waitFor(() => expect(board.lines()).toEqual(['#1P1500T100', '#2P900T200']));
});

test('it prints each refusal and exits with 1, while good lines still pass', async () => {
  const bridge = await launchBridge();
  const { code, stdout } = await runCli(sendTo(bridge, '#20P1500', '#1P1500T100', '#1P100'));
  expect(stdout).toBe(
    'ERR channel 20 is outside 1-16\nERR channel 1 pulse 100 is outside 500-2500\n',
  );
  expect(code).toBe(1);
  await bridge.board.waitForText('#1P1500T100\r\n');
});

test('standard input goes out as it comes, and replies cannot drive the terminal', async () => {
  const bridge = await launchBridge();
  const { child, exited, waitForOutput } = startCli(sendTo(bridge));
  child.stdin.write('\uFEFF#1P1500T100\r\n\r\n');
  await bridge.board.waitForText('#1P1500T100\r\n');
  await bridge.board.write('done \x1b[2J\r\n');
  await waitForOutput(/done/);
  child.stdin.end('#STOP');
  const stdout = expect.stringMatching(/^done \\x1b\[2J\n(OK stopped\n)+$/);
  expect(await exited).toEqual({ code: 0, stdout, stderr: '' });
  await bridge.board.waitForText('#1P1500T100\r\n#STOP\r\n');
});

test('a long input loses nothing in the socket', async () => {
  const bridge = await launchBridge({ args: ['--baud', '921600'] });
  const lines = Array.from({ length: 900 }, (_, index) => `#1P${1000 + index}T100`);
  expect(await runCli(sendTo(bridge), lines.join('\n'))).toMatchObject({ code: 0, stderr: '' });
  await waitFor(() => expect(bridge.board.lines()).toEqual(lines));
});

test('it says so when the network loses a line, and repeats only Stop', async () => {
  const bridge = await launchBridge();
  const network = await createLossyNetwork(bridge.udpPort);
  network.drops = (text) => text === '#2P1500';
  const lossy = await runCli(['send', network.address, '#1P1500', '#2P1500']);
  expect(lossy).toMatchObject({ code: 1, stderr: 'error: The network lost 1 of 2 lines.\n' });

  let lostCount = 0;
  network.drops = (text) => text === '#STOP' && ++lostCount <= 2;
  expect(await runCli(['send', network.address, '#STOP'])).toMatchObject({ code: 0 });
  await waitFor(() => expect(bridge.board.lines().slice(0, 2)).toEqual(['#1P1500', '#STOP']));
});

test('it claims no delivery when its first reading of the counters is lost', async () => {
  const network = await createLossyNetwork((await launchBridge()).udpPort);
  let askedCount = 0;
  network.drops = (text) => text === '#1P1500' || (text === 'STATUS' && ++askedCount === 1);
  const { code, stderr } = await runCli(['send', network.address, '#1P1500']);
  expect([code, stderr]).toEqual([1, expect.stringContaining('may not have arrived')]);
});

test('it says so when nothing answers, even with its input still open', async () => {
  const silent = await createUdpPeer(0, { host: APP_HOST });
  const { child, exited } = startCli(sendTo({ udpPort: silent.port }));
  child.stdin.write('#1P1500T100\n');
  const { code, stderr } = await exited;
  expect([code, stderr]).toEqual([1, expect.stringContaining(`No answer from ${APP_HOST}:`)]);
  expect(silent.received.filter((text) => text !== 'STATUS')).toEqual(['#1P1500T100']);
});

test.each([
  [['#1P1500T100'], /No answer from .*the port is closed.*UDP server is on/],
  [['#'.repeat(513)], /over 512 bytes/],
  [['--wait', 'long'], /Wait must be a number/],
])('with no server, %j fails with its cause', async (rest, cause) => {
  const { code, stderr } = await runCli(sendTo({ udpPort: await freeUdpPort() }, ...rest));
  expect([code, stderr]).toEqual([1, expect.stringMatching(cause)]);
});

test('a line given in place of the host is refused', async () => {
  const { code, stderr } = await runCli(['send', '#1P1500T100']);
  expect([code, stderr]).toEqual([1, expect.stringContaining('is not a host name')]);
});
