import { createBench } from '../support/real/createBench';
import { launchBridge } from '../support/real/launchBridge';
import { runCli } from '../support/real/runCli';
import { waitFor } from '../support/waitFor';

it('walks a hexapod that is made from a template', async () => {
  const bridge = await launchBridge({ args: ['--template', 'hexapod-12'] });
  await bridge.waitForOutput(/at 115200 baud/);
  await (await bridge.createPeer()).send('PLAY Forward');
  await waitFor(() => expect(bridge.board.lines()[2]).toMatch(/^(#\d+P\d+){12}T100$/));
});

it('refuses a board that lacks the channels', async () => {
  const { flags } = await createBench({ serial: 'virtual' });
  const { code, stderr } = await runCli([
    'bridge',
    ...flags,
    '--template',
    'hexapod-18',
    '--board',
    'standard',
  ]);
  expect([code, stderr]).toEqual([1, expect.stringContaining('Standard has only 16 channels')]);
});
