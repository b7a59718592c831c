import { defaultJoint } from '../../src/model/joints/joint';
import { seedDataFolder } from '../support/real/seedDataFolder';
import { launchBridge } from '../support/real/launchBridge';
import { createLossyNetwork } from '../support/real/lossyNetwork';
import { runCli, startCli } from '../support/real/runCli';
import { rtrobotXml } from '../support/samples/sampleFiles';
import { temporaryFile } from '../support/real/temporaryFolder';
import { APP_HOST } from '../support/real/udpPeer';
import { waitFor } from '../support/waitFor';

const ENDLESS = '#1P1000T100D600000\n#1P2000T100\n';

const playOn = ({ udpPort }, text: string, ...flags: string[]) => [
  ...['play', `${APP_HOST}:${udpPort}`, temporaryFile(text)],
  ...flags,
];

test('it cuts a long move from where the servo is, takes its time and shows progress', async () => {
  const bridge = await launchBridge();
  await (await bridge.createPeer()).ask('#1P1000T100\nPING');
  const startMs = performance.now();
  const { code, stderr } = await runCli(playOn(bridge, '#1P2000T1200D300 ; reach\n#2P900T100'));
  expect(performance.now() - startMs).toBeGreaterThan(1600);
  expect([code, stderr]).toEqual([0, expect.stringMatching(/%.*\n100% {2}1\.6 of 1\.6 s\n$/)]);
  await waitFor(() =>
    expect(bridge.board.lines()).toEqual([
      '#1P1000T100',
      '#1P1500T600',
      '#1P2000T600',
      '#2P900T100',
    ]),
  );
});

test("it repeats one sequence of another program's file", async () => {
  const bridge = await launchBridge({ args: ['--board', 'rtrobot-32'] });
  const xml = rtrobotXml([
    ['Sit', '#1P900T50'],
    ['Wave', '#32P1000T50D10\n#32P2000T50'],
  ]);
  const { code } = await runCli(playOn(bridge, xml, '--sequence', 'wave', '--repeat', '2'));
  expect(code).toBe(0);
  await waitFor(() => expect(bridge.board.text()).toBe('#32P1000T50\r\n#32P2000T50\r\n'.repeat(2)));
});

test.each([
  ['#1P1500T100\n#20P1500T100', /step 2: channel 20 is outside 1-16.*"standard"/],
  ['#1P1500T100\nhello', /line 2/],
])('a fault anywhere in %j is found before anything moves', async (text, cause) => {
  const bridge = await launchBridge();
  const { code, stderr } = await runCli(playOn(bridge, text));
  expect([code, stderr, bridge.board.text()]).toEqual([1, expect.stringMatching(cause), '']);
});

test("a Blender file's servo 0 is the device's own first channel", async () => {
  const bridge = await launchBridge({ args: ['--board', 'ssc-32'] });
  const file = JSON.stringify({ fps: 10, positions: [{ 0: 900 }] });
  expect((await runCli([...playOn(bridge, file), '--unit', 'us'])).code).toBe(0);
  await bridge.board.waitForText('#0P900T100');
});

test('Ctrl-C sends Stop until it is answered', async () => {
  const bridge = await launchBridge();
  const network = await createLossyNetwork(bridge.udpPort);
  const player = startCli(['play', network.address, temporaryFile(ENDLESS)]);
  await bridge.board.waitForText('#1P1000T100\r\n');

  network.drops = () => true;
  player.child.kill('SIGINT');
  await player.waitForOutput(/Still sending Stop/);
  network.drops = () => false;
  expect(await player.exited).toMatchObject({
    code: 130,
    stderr: expect.stringMatching(/Stopped\.\n$/),
  });
  await waitFor(() => expect(bridge.board.lines().slice(0, 2)).toEqual(['#1P1000T100', '#STOP']));
});

test('a second Ctrl-C gives up, with a warning', async () => {
  const bridge = await launchBridge();
  const player = startCli(playOn(bridge, ENDLESS));
  await bridge.board.waitForText('#1P1000T100\r\n');
  await bridge.stop('SIGKILL');
  player.child.kill('SIGINT');
  await player.waitForOutput(/Still sending Stop/);
  const { code, stderr } = await player.stop('SIGINT');
  expect([code, stderr]).toEqual([1, expect.stringContaining('may still be moving')]);
});

test('a refusal ends it, and with no device it does not start', async () => {
  const bridge = await launchBridge();
  const args = playOn(bridge, '#1P1000T100\n#1P2000T100', '--repeat', '99');
  const player = startCli(args);
  await bridge.board.waitForText('#1P1000T100\r\n');
  await bridge.board.unplug();
  const { code, stderr } = await player.exited;
  expect([code, stderr]).toEqual([1, expect.stringMatching(/After #1P.*"ERR no device"/)]);
  expect((await runCli(args)).stderr).toMatch(/has no device\. Connect the board/);
});

test('a device that falls silent ends it', async () => {
  const bridge = await launchBridge();
  const network = await createLossyNetwork(bridge.udpPort);
  network.drops = (text) => text === 'STATUS' && network.sent.some((sent) => sent.startsWith('#'));
  const { code, stderr } = await runCli(['play', network.address, temporaryFile(ENDLESS)]);
  expect([code, stderr]).toEqual([1, expect.stringMatching(/No answer from .*\nStopped/)]);
  await bridge.board.waitForText('#STOP\r\n');
});

test("it keeps to the device's limits, and a wheel turns through a long hold and no longer", async () => {
  const channels = {
    1: { ...defaultJoint(1), maxUs: 2000 },
    6: { ...defaultJoint(6), continuous: true, homeUs: 1485 },
  };
  const bridge = await launchBridge({ dataFolder: await seedDataFolder({ channels }) });
  expect(await runCli(playOn(bridge, '#1P1500T100\n#1P2400T100'))).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('step 2: channel 1 pulse 2400 is outside 500-2000'),
  });
  const lines = ['#6P1800T100', '#6P1850T100', '#1P900T100'];
  expect((await runCli(playOn(bridge, lines.join('\n').replace('1850T100', '$&D1500')))).code).toBe(
    0,
  );
  await waitFor(() => expect(bridge.board.lines()).toEqual([...lines, '#6P1485T100']));
});

test("another sender's Stop ends it", async () => {
  const bridge = await launchBridge();
  const player = startCli(playOn(bridge, '#1P1000T100\n#1P2000T100', '--repeat', '99'));
  await bridge.board.waitForText('#1P1000T100\r\n');
  await (await bridge.createPeer()).ask('#STOP');
  expect(await player.exited).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('ended by a Stop'),
  });
  expect(bridge.board.text()).toMatch(/^[^S]*(#STOP\r\n)+$/);
});
