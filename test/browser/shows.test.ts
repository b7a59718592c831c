import { defaultJoint } from '../../src/model/joint';
import { StepList } from '../../src/model/stepList';
import { waitFor } from '../support/browser/launchApp';
import { launchRobot } from '../support/browser/launchRobot';
import { locators } from '../support/browser/locators';
import { shown } from '../support/browser/screenActions';
import { seedRobot } from '../support/real/seedRobot';
import { keyedSequence } from '../support/simulated/keys';
import { step } from '../support/simulated/simulatedApp';

test('an MP3 moves the jaw in four taps, and a bad file says why not', async () => {
  const app = await launchRobot({
    dataFolder: await seedRobot({
      name: 'Head',
      joints: [{ ...defaultJoint(2), name: 'Jaw', maxUs: 1700, minUs: 1500 }],
      sequences: [keyedSequence({ 1: [[0, 1500]] })],
    }),
  });
  async function addSound(path: string) {
    const chooser = app.page.waitForEvent('filechooser');
    await app.press('Add sound');
    await (await chooser).setFiles(path);
  }
  await app.openSequence('Keyed');
  await addSound('LICENSE');
  await shown(app, '"LICENSE" is not a WAV or MP3 file').waitFor();

  await addSound('test/fixtures/sounds/mono.mp3');
  await app.press('Jaw from sound');
  await app.press('Write the lane');
  await app.page.getByTestId('waveform').waitFor();
  await waitFor(async () => expect(await app.button('Undo edit').isEnabled()).toBe(true));
  await app.press('Play');
  await waitFor(() => expect(app.board.text()).toMatch(/#2P1500[^]*#2P1700[^]*#2P1500/));
});

test('a show is made and started by tapping, and goes on with its page closed', async () => {
  const sequences = ['Nod', 'Wave'].map((name, index) => ({
    id: name,
    name,
    createdAt: index,
    steps: StepList.of([step({ [index + 1]: 1600 }, 100)]),
  }));
  const app = await launchRobot({ dataFolder: await seedRobot({ name: 'Head', sequences }) });
  const { role, field } = locators(app.page);
  await app.openShelf('Shows');
  await app.press('New show');
  await field('Show name').fill('Porch');
  await app.press('Create');
  await app.press('Add sequences');
  for (const name of ['Wave', 'Nod']) await role('checkbox', name).click();
  await app.press('Add 2');
  await app.press(/^Wave/);
  await field('Pause after it (s)').fill('4.5');
  await app.press('Save');
  await shown(app, 'then a pause of 4.5 s').waitFor();
  expect(await app.axeViolations()).toEqual([]);

  await app.press('Start show');
  await waitFor(() => expect(app.board.lines()[0]).toBe('#2P1600T100'));
  await app.page.close();
  await app.takeLines('#2P1600T100', '#1P1600T100');
});
