import {
  card,
  choose,
  expectCardToList,
  launchOnGroups,
  runTogether,
} from '../support/browser/groupsTab';
import { DESKTOP, PHONE, waitFor } from '../support/browser/launchApp';
import {
  expectLines,
  expectNothingSent,
  named,
  press,
  shown,
  waitUntilStored,
} from '../support/browser/screenActions';

const WAVE = { name: 'Wave', pose: { 1: 600, 2: 900 } };
const WAVE_LINE = '#1P600#2P900T100';

describe('running a group', () => {
  test('the first Run asks once, sends nothing until answered, and remembers', async () => {
    const app = await launchOnGroups({ groups: { 1: WAVE } });
    await press(app, 'Run group 1');
    await named(app, 'dialog', 'Group run').getByText('escapes your limits').waitFor();
    await press(app, 'Close');
    await expectNothingSent(app);

    await press(app, 'Run group 1');
    await choose(app, 'Pose only');
    await expectLines(app, ['#STOP', WAVE_LINE]);

    await waitUntilStored(app, '"groupRun":"pose"');
    await app.restart();
    await app.openTab('Groups');
    await press(app, 'Run group 1');
    await waitFor(() =>
      expect(app.board.lines().filter((line) => line !== '#STOP')).toEqual([WAVE_LINE, WAVE_LINE]),
    );
  });

  test('a Repeat of 1 sends #1G, and a count typed just before Run sends #1GC<n>', async () => {
    const app = await launchOnGroups({ groups: { 1: WAVE }, settings: { groupRun: 'both' } });
    await shown(app, 'escapes your limits').waitFor();
    await press(app, 'Run group 1');
    await app.field('Repeat group 1').fill('2');
    await press(app, 'Run group 1');
    await expectLines(app, [WAVE_LINE, '#1G', WAVE_LINE, '#1GC2', WAVE_LINE]);
  });

  test('a refused Repeat does not run with the old count', async () => {
    const app = await launchOnGroups({ groups: { 1: WAVE }, settings: { groupRun: 'both' } });
    await app.field('Repeat group 1').fill('100');
    await press(app, 'Run group 1');
    await shown(app, 'repeat count 100 is outside 1-99').waitFor();
    await expectNothingSent(app);
  });

  test('together is one pose over the longest time, and one board command', async () => {
    const app = await launchOnGroups({
      groups: { 1: WAVE, 2: { pose: { 1: 700 } }, 3: { pose: { 5: 2000 }, timeMs: 400 } },
      settings: { groupRun: 'both' },
    });
    await runTogether(app, [3, 2, 1]);
    await shown(app, 'Channel 1 is in two groups').waitFor();
    await named(app, 'checkbox', 'Select group 2').click();
    await shown(app, 'Channel 1 is in two groups').waitFor({ state: 'detached' });
    await press(app, 'Run selected together');
    await expectLines(app, ['#1P600#2P900#5P2000T400', '#1G#3G']);
  });

  test('End ends one repeat and leaves another going', async () => {
    const slow = { timeMs: 400, repeat: 99 };
    const app = await launchOnGroups({
      groups: { 1: { pose: { 1: 600 }, ...slow }, 2: { pose: { 2: 700 }, ...slow } },
      settings: { groupRun: 'pose' },
    });
    await press(app, 'Run group 1');
    await press(app, 'Run group 2');
    await card(app, 1)
      .getByText(/^([2-9]|\d\d)\/99$/)
      .waitFor();
    await press(app, 'End group 1');

    app.board.clear();
    await waitFor(() => expect(app.board.lines().slice(-3)).toEqual(Array(3).fill('#2P700T400')));
  });

  test('a pose outside the limits is flagged, and runs once it is mended', async () => {
    const app = await launchOnGroups({
      groups: { 1: WAVE },
      channels: { 1: { minUs: 1000, maxUs: 2000 } },
      settings: { groupRun: 'pose' },
    });
    await card(app, 1).getByText('channel 1 pulse 600 is outside 1000-2000').waitFor();
    expect(await app.button('Run group 1').isDisabled()).toBe(true);

    await press(app, 'Edit group 1');
    await app.slider('Channel 1 pulse').press('End');
    await press(app, 'Save');
    await press(app, 'Run group 1');
    await expectLines(app, ['#1P2000#2P900T100']);
  });
});

describe('the Group editor', () => {
  test('builds a group from nothing, and moves servos only on Try pose', async () => {
    const app = await launchOnGroups();
    await press(app, 'Edit group 2');
    await press(app, 'Save');
    await shown(app, 'a group needs at least one channel').waitFor();

    await app.field('Name').fill('Reach <b>');
    await press(app, 'Add channels');
    for (const channel of [9, 3, 4]) await named(app, 'checkbox', `Channel ${channel}`).click();
    await press(app, 'Done');
    await press(app, 'Remove channel 4');
    await app.slider('Channel 3 pulse').press('Home');
    await app.slider('Move time').press('End');
    await app.field('Channel 9 value').fill('1234');
    await press(app, 'Try pose');
    await expectLines(app, ['#3P500#9P1234T1000']);

    await press(app, 'Save');
    await expectCardToList(app, 2, ['#3 500', '#9 1234']);
    expect(await card(app, 2).innerText()).toMatch(/Reach <b>.*1000 ms/s);
  });

  test.each([
    ['2600', 'channel 2 pulse 2600 is outside 500-2500'],
    ['9o0', 'Enter a whole number'],
  ])('does not save a pulse typed as %s', async (typed, error) => {
    const app = await launchOnGroups({ groups: { 1: WAVE } });
    await press(app, 'Edit group 1');
    await app.field('Channel 2 value').fill(typed);
    await press(app, 'Save');
    await shown(app, error).first().waitFor();
    expect(await app.field('Channel 2 value').inputValue()).toBe(typed);

    await press(app, 'Back');
    await press(app, 'Discard');
    await expectCardToList(app, 1, ['#1 600', '#2 900']);
  });

  test('asks before Back loses an edit, and only then', async () => {
    const app = await launchOnGroups({ groups: { 1: WAVE } });
    await press(app, 'Edit group 1');
    await app.type('Channel 1 value', '600');
    await press(app, 'Back');
    await press(app, 'Edit group 1');

    await app.field('Name').fill('Bow');
    await press(app, 'Back');
    await press(app, 'Keep editing');
    await app.openSettings();
    await press(app, 'Back');
    expect(await app.field('Name').inputValue()).toBe('Bow');

    await press(app, 'Back');
    await press(app, 'Discard');
    await card(app, 1).getByText('Wave').waitFor();
  });

  test('has the browser ask before a reload loses an edit', async () => {
    const app = await launchOnGroups({ groups: { 1: WAVE } });
    await press(app, 'Edit group 1');
    await app.field('Name').fill('Bow');
    const asked = app.page.waitForEvent('dialog');
    await app.page.evaluate('void setTimeout(() => location.reload())');
    await (await asked).dismiss();
    expect(await app.field('Name').inputValue()).toBe('Bow');
  });

  test('Delete empties the group, and Undo brings it back whole', async () => {
    const app = await launchOnGroups({ groups: { 1: { ...WAVE, repeat: 7 } } });
    await press(app, 'Edit group 1');
    await press(app, 'Delete');
    await card(app, 1).getByText('Empty').waitFor();

    await press(app, 'Undo');
    await expectCardToList(app, 1, ['#1 600', '#2 900']);
    expect(await app.field('Repeat group 1').inputValue()).toBe('7');
  });
});

test.each([
  ['light', PHONE],
  ['dark', DESKTOP],
] as const)(
  'Groups, its editor and their dialogs pass axe in %s',
  async (colorScheme, viewport) => {
    const app = await launchOnGroups({
      groups: { 1: { ...WAVE, repeat: 99, timeMs: 1000 }, 2: { pose: { 3: 600 } } },
      channels: { 3: { name: 'Elbow', minUs: 1000 } },
      browser: { colorScheme, viewport },
    });
    const steps = [
      () => press(app, 'Run group 1'),
      () => choose(app, 'Pose only'),
      () => press(app, 'Edit group 2'),
      () => press(app, 'Add channels'),
    ];
    for (const step of steps) {
      await step();
      expect(await app.axeViolations()).toEqual([]);
    }
  },
);
