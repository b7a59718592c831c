import { waitFor } from '../support/browser/launchApp';
import { launchRobot } from '../support/browser/launchRobot';
import { connectPage } from '../support/real/connectPage';
import { step, valueOf } from '../support/simulated/simulatedApp';

const NAMES = [
  'Rest',
  'Above',
  'Reach',
  'Grip',
  'Lift',
  'Swing',
  'Lower',
  'Release',
  'Back off',
  'Wave',
];
const JOB = [0, 1, 2, 3, 4, 5, 6, 7, 8, 0, 1, 2, 3, 4, 5, 6, 7, 8, 0, 9, 9, 1, 0];

test('23 steps from ten poses take 25 taps, and one Update corrects all that use a pose', async () => {
  const app = await launchRobot({ preferences: { control: { timeMs: 100 } } });
  const { api } = await connectPage(app.url);
  const pulses = NAMES.map((_, index) => 1010 + 100 * index);
  for (const [index, name] of NAMES.entries()) {
    await api.control.setPulse(1, pulses[index], { send: false });
    valueOf(await api.poses.capture(name));
  }
  await app.tab('Groups');

  await app.page.evaluate(`window.taps = 0; addEventListener('pointerdown', () => taps++, true)`);
  await app.role('radio', 'Poses').click();
  await app.press('Make a sequence', ...JOB.map((index) => `Add ${NAMES[index]}`));
  await app.role('tab', 'Steps (23)').waitFor();
  expect(await app.page.evaluate('taps')).toBe(25);

  await app.press('Done', 'Back', /^Rest.*4 steps in Sequence/);
  await app.pose({ 1: (pulses[0] = 950) });
  await app.press('Update');
  await app.see('Updated "Rest", and 4 steps in Sequence');
  await app.press(/^Used in/, /^Sequence/, 'Play');
  await app.takeLines(...JOB.map((index) => `#1P${pulses[index]}T100`));
});

test('a pose is captured and mirrored, after one question about left and right', async () => {
  const app = await launchRobot({
    channels: { 1: { name: 'Left arm' }, 2: { name: 'Right arm' } },
  });
  await app.openShelf('Poses');
  await app.press('New pose');
  await app.pose({ 1: 1900 });
  await app.press('Capture pose');
  await app.fill({ 'Pose name': 'Wave left' });
  await app.press('Save', 'Back', /^Wave left/, 'More', 'Make a mirrored copy');
  await app.role('checkbox', 'Left arm opposite').click();
  expect(await app.axeViolations()).toEqual([]);
  await app.press('Mirror', 'Go to Wave right');
  await app.takeLines('#1P1500#2P1100T1000');
  await app.press('Undo');
  await app.button('Go to Wave right').waitFor({ state: 'detached' });
});

const FOUR = [1000, 1200, 1400, 1600].map((pulseUs) => step({ 1: pulseUs }, 200));

test('a range of steps is copied, reversed and retimed', async () => {
  const app = await launchRobot({ sequences: { Wave: FOUR } });
  await app.openSequence('Wave');
  await app.select(1);
  await app.role('checkbox', 'Include step 3').click();
  await app.press('Copy');
  await app.button(/^Steps 4-6/).waitFor();
  await app.press('Down', 'Reverse', 'Retime');
  await app.fill({ 'Length in all, ms': 300 });
  await app.press('Save', 'Delete', 'Undo edit');
  await app.button(/^Steps 5-7/).waitFor();
  expect(await app.axeViolations()).toEqual([]);
  await app.press('Play');
  await app.takeLines(
    ...FOUR.map(({ pose }) => `#1P${pose[1]}T200`),
    ...[1400, 1200, 1000].map((pulseUs) => `#1P${pulseUs}T100`),
  );
});

test("a step's form outlasts its deletion on another page, and Save puts the step back", async () => {
  const app = await launchRobot({ sequences: { Wave: FOUR.slice(0, 1) } });
  const { sequences } = (await connectPage(app.url)).api;
  await app.openSequence('Wave');
  await app.select(1);
  await app.press('Edit');
  await app.fill({ 'Channel 1': 1234 });
  await sequences.removeSteps({ id: 's0', stepId: valueOf(await sequences.stepAt('s0', 0)) });
  await app.see('This step was deleted elsewhere');
  await app.press('Save', 'Play');
  await app.takeLines('#1P1234T200');
});

test('the drawing folds away, and stays so', async () => {
  const app = await launchRobot({ serial: 'virtual' });
  const firstRowY = async () => (await app.slider('Channel 1 pulse').boundingBox()).y;
  const unfoldedY = await firstRowY();
  await app.press('Hide the drawing');
  await app.button('Show the drawing').waitFor();
  expect(await firstRowY()).toBeLessThan(unfoldedY - 40);
  await app.page.reload();
  await app.press('Show the drawing');
  await waitFor(async () => expect(await firstRowY()).toBe(unfoldedY));
});
