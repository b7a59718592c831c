import {
  choose,
  expectCardToList,
  launchOnGroups,
  runTogether,
} from '../../support/browser/groupsTab';
import { waitFor } from '../../support/browser/launchApp';
import { launchControl } from '../../support/browser/launchControl';
import {
  expectLines,
  expectNothingSent,
  press,
  shown,
  waitForLogLine,
  waitUntilStored,
} from '../../support/browser/screenActions';

test('acceptance check 6: a saved group lists its channels, also after a restart', async () => {
  const app = await launchControl();
  await app.toggle('Channel 1 enabled').click();
  await app.toggle('Channel 8 enabled').click();
  await app.type('Channel 1 value', '600');
  await app.type('Channel 8 value', '2500');
  await press(app, 'Save as group 1');
  await app.openTab('Groups');
  await expectCardToList(app, 1, ['#1 600', '#8 2500']);

  await waitUntilStored(app, '2500');
  await app.restart();
  await app.openTab('Groups');
  await expectCardToList(app, 1, ['#1 600', '#8 2500']);

  await press(app, 'Run group 1');
  await choose(app, 'Pose and board command');
  await expectLines(app, ['#1P600#8P2500T500', '#1G']);
});

test('acceptance check 7: overlapping groups are refused, and nothing is sent', async () => {
  const app = await launchOnGroups({
    groups: { 1: { pose: { 1: 600, 2: 900 } }, 3: { pose: { 2: 2000, 5: 1000 } } },
  });
  await runTogether(app, [1, 3]);

  await shown(app, /^Channel 2 is in two groups$/).waitFor();
  expect(await app.page.getByRole('dialog').count()).toBe(0);
  await expectNothingSent(app);
});

test('acceptance check 11: a detach ends the loop, shows No device and logs an error', async () => {
  const app = await launchOnGroups({
    groups: { 1: { pose: { 1: 600 }, timeMs: 500, repeat: 99 } },
    settings: { groupRun: 'both' },
  });
  await press(app, 'Run group 1');
  await waitFor(() =>
    expect(app.board.lines().slice(0, 3)).toEqual(['#1P600T500', '#1GC99', '#1P600T500']),
  );
  await app.button('End group 1').waitFor();

  await app.board.unplug();
  await app.waitForState('No device');
  await app.button('End group 1').waitFor({ state: 'detached' });
  expect(await app.button('Run group 1').isDisabled()).toBe(true);
  await waitForLogLine(app, /error .*(detached|unplugged)/i);

  app.board.clear();
  app.board.replug();
  await app.waitUntilConnected();
  await expectNothingSent(app);
});
