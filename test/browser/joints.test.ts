import { launchRobot } from '../support/browser/launchRobot';
import { waitUntilStored } from '../support/browser/screenActions';
import { step } from '../support/simulated/simulatedApp';

const HIDDEN = Object.fromEntries(
  Array.from({ length: 13 }, (_, index) => [index + 4, { hidden: true }]),
);
const ARM = {
  channels: {
    ...HIDDEN,
    1: { name: 'Base' },
    2: { name: 'Elbow', minUs: 900 },
    3: { name: 'Grip' },
  },
  sequences: {
    Pick: [step({ 1: 1200, 2: 900 }, 100), step({ 2: 1700 }, 100)],
  },
  preferences: { control: { live: true } },
};

test('a re-seated horn is corrected everywhere in 5 taps', async () => {
  const app = await launchRobot(ARM);
  let tapCount = 0;
  await app.page.exposeFunction('countTap', () => tapCount++);
  await app.page.evaluate(() => addEventListener('pointerdown', () => window.countTap(), true));

  await app.press(/^Trim/, 'Hold at reference');
  await app.takeLines('#1P1500T500', '#2P1500T500', '#3P1500T500');
  await app.field('Elbow trim').click();
  await app.page.keyboard.type('-160\n');
  await app.takeLines('#2P1340T640');
  await app.press('Elbow trim up 10 µs');
  await app.board.waitForText('#2P1350T');
  await app.expectAccessible();
  await app.press('Back');
  await waitUntilStored(app, '"trimUs":-150');
  expect(tapCount).toBe(5);

  app.board.clear();
  await app.openSequence('Pick');
  await app.press('Play');
  await app.takeLines('#1P1200#2P750T100', '#2P1550T100');
});

test('joints are set up together, measured, calibrated and typed in degrees', async () => {
  const app = await launchRobot(ARM);
  await app.press(/^Joints/);
  await app.role('radio', 'Degrees').click();
  await app.press('Select all', 'Set up 3 joints');
  await app.fill({ Minimum: -45, Maximum: 99 });
  await app.role('radio', 'Reversed').click();
  await app.press('Save');
  await app.see('Maximum 99 is outside -90 to 90');
  await app.fill({ Maximum: 22.5 });
  await app.press('Save', /^Base/, 'Calibrate', 'Wake at 0°', 'Creep down 2°');
  await app.takeLines('#1P1500T1000', '#1P1522T100');
  await app.see(/^-2°$/);
  await app.press('Close', /^Angles/, 'Measure two angles');
  await app.fill({
    'First pulse': 1100,
    'First angle': -40,
    'Second pulse': 1700,
    'Second angle': 20,
  });
  await app.press('Go to the first');
  await app.takeLines('#1P1900T1000');
  await app.press('Set scale');
  await app.see('It turns 200°, as measured.');
  await app.press('Copy to…', 'Select all', 'Copy');
  await app.see('Copied to 2 joints');
  await app.press('Back', 'Back');

  await app.pose({ 3: -12.5 });
  await app.takeLines('#3P1625T500');
  await app.pose({ 3: 30 });
  await app.see('Angle 30 is outside -50 to 25');
});

test('robots are made, switched from the bar, and deleted with Undo', async () => {
  const app = await launchRobot(ARM);
  await app.press(/^Settings:/, /^Robots/, /^New robot/);
  await app.fill({ 'Robot name': 'Rover' });
  await app.press('Create');
  await app.slider('Channel 16 pulse').waitFor();

  await app.openSetup(1);
  await app.fill({ Name: 'Half typed' });
  await app.press('Robot: Rover', 'Discard', 'More for Rover', 'Delete', 'Undo');
  await app.button('Robot: Rover').waitFor();
  await app.expectAccessible();
  await app.press(/^My robot/);
  await app.see(/^Elbow$/);
  expect(app.board.text()).toBe('');
});
