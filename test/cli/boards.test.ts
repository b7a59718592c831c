import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchBridge } from '../support/real/launchBridge';
import { runCli } from '../support/real/runCli';
import { temporaryFolder } from '../support/real/temporaryFolder';
import { APP_HOST } from '../support/real/udpPeer';
import { waitFor } from '../support/waitFor';

it('bridges to bus servos at their own baud rate, and plays a file in their own unit', async () => {
  const bridge = await launchBridge({ serial: 'virtual', args: ['--board', 'feetech-sts'] });
  await bridge.waitForOutput(/at 1000000 baud/);
  const file = join(temporaryFolder(), 'wave.txt');
  writeFileSync(file, '#1P2600#6P1999T300\n#1P2701T100\n');
  expect(await runCli(['play', APP_HOST, file, '--port', String(bridge.udpPort)])).toMatchObject({
    code: 0,
  });
  const peer = await bridge.createPeer();
  await waitFor(async () =>
    expect(JSON.parse((await peer.ask('STATUS')).slice('STATUS'.length))).toMatchObject({
      pose: { 1: 2701, 6: 1999 },
      servos: { 1: { position: 2701, relaxed: false }, 2: { relaxed: true } },
      alarms: [],
    }),
  );
});

it('explains a Maestro that is silent', async () => {
  const bridge = await launchBridge({ args: ['--board', 'maestro-6'] });
  await (await bridge.createPeer()).send('#2P1500');
  await waitFor(() =>
    expect(bridge.output.stdout + bridge.output.stderr).toContain('USB Dual Port'),
  );
});
