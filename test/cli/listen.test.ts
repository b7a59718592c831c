import { launchBridge } from '../support/real/launchBridge';
import { runCli, startCli } from '../support/real/runCli';
import { APP_HOST, freeUdpPort, PEER_HOST } from '../support/real/udpPeer';

const listenOn = (host: string, port: number) => ['listen', '--listen', host, '--port', `${port}`];

test("it prints the replies to another program's commands, until Ctrl-C", async () => {
  const bridge = await launchBridge({ serial: 'virtual' });
  const listener = startCli(listenOn(PEER_HOST, bridge.udpPort));
  await listener.waitForOutput(/Listening/);
  await (await bridge.createPeer()).send('#1P1500T100');
  await listener.waitForOutput(/^OK$/m);
  expect(await listener.stop('SIGINT')).toMatchObject({ code: 0, stdout: 'OK\n' });
});

test.each([
  ['another computer', PEER_HOST],
  ["the bridge's own computer", APP_HOST],
])('given the host, it asks for the replies from %s, and moves nothing', async (_, ownHost) => {
  const { board, udpPort } = await launchBridge();
  const listener = startCli([...listenOn(ownHost, udpPort), APP_HOST]);
  await listener.waitForOutput(/Listening to/);
  await board.write('battery 7.4\r\n');
  await listener.waitForOutput(/battery/);
  expect([listener.output.stdout, board.text()]).toEqual(['battery 7.4\n', '']);
});

test('a busy port gets advice', async () => {
  const { udpPort } = await launchBridge();
  const { code, stderr } = await runCli(listenOn(APP_HOST, udpPort));
  expect([code, stderr]).toEqual([1, expect.stringMatching(/in use.*listen 127\.0\.0\.1/)]);
});

test('a host that does not answer is reported', async () => {
  const { code, stderr } = await runCli([...listenOn(PEER_HOST, await freeUdpPort()), APP_HOST]);
  expect([code, stderr]).toEqual([1, expect.stringContaining('No answer from')]);
});
