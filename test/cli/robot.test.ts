import { createNodeStorage } from '../../src/platforms/node/storage';
import { createBench } from '../support/real/createBench';
import { launchBridge } from '../support/real/launchBridge';
import { runCli } from '../support/real/runCli';
import { temporaryFolder } from '../support/real/temporaryFolder';

test('--robot opens the robot of that name', async () => {
  const dataFolder = temporaryFolder();
  const storage = createNodeStorage(dataFolder);
  await storage.load();
  await storage.apply([
    { key: 'robot-1/robot/main', json: '{"version":1,"name":"Arm"}' },
    { key: 'robot-2/robot/main', json: '{"version":1,"name":"Big Hex","board":"ssc-32"}' },
  ]);
  const bridge = await launchBridge({ dataFolder, args: ['--robot', 'big hex'] });
  await bridge.waitForOutput(/The robot is "Big Hex"/);
  expect(await (await bridge.createPeer()).ask('STATUS')).toContain('"board":"ssc-32"');
});

test.each([['bridge'], ['app', '--no-open', '--http-port', '0']])(
  '%s lists the robots when none has the name',
  async (...command) => {
    const { code, stderr } = await runCli([
      ...command,
      ...(await createBench({})).flags,
      '--robot',
      'Dog',
    ]);
    expect([code, stderr]).toEqual([1, expect.stringContaining('The robots are "My robot".')]);
  },
);
