import { waitFor } from '../support/browser/launchApp';
import { launchRobot } from '../support/browser/launchRobot';
import { step } from '../support/simulated/simulatedApp';

const ON_SIDE = { width: 568, height: 320 };

const shareInView = (control) =>
  control.evaluate(
    (element) =>
      new Promise((resolve) =>
        new IntersectionObserver(([seen]) => resolve(seen.intersectionRatio)).observe(element),
      ),
  );

test('no notice shifts a control', async () => {
  const app = await launchRobot({ preferences: { remote: { enabled: true } } });
  const controls = [app.slider('Channel 1 pulse'), app.button('Send all')];
  const places = () => Promise.all(controls.map((control) => control.boundingBox()));
  const before = await places();

  await app.press('Stop');
  await app.see('Stop paused remote control');
  await app.see('Device may lack power');
  expect(await places()).toEqual(before);

  await app.board.unplug();
  await app.see('Sending is off');
  expect(await places()).toEqual(before);
});

test("no notice shifts another's button, as it comes or as it goes", async () => {
  const app = await launchRobot({ preferences: { remote: { enabled: true } } });
  const placeOf = (name: string) => app.button(name).boundingBox();
  await app.board.unplug();
  await app.button('Use virtual board').waitFor();
  const open = await placeOf('Open the Terminal');
  await app.press('Stop');
  await app.see('Stop was not delivered');
  const resume = await placeOf('Resume');
  expect(await placeOf('Open the Terminal')).toEqual(open);

  await app.board.replug();
  await app.waitForState('Connected');
  await app.button('Open the Terminal').waitFor({ state: 'detached' });
  expect(await placeOf('Resume')).toEqual(resume);
});

test("the browser's Back closes what is on top, and Settings opens only once", async () => {
  const app = await launchRobot();
  const back = () => app.page.evaluate('history.back()');
  const heading = (name: string) => app.role('heading', name).waitFor();
  const tab = (name: string) => app.page.getByRole('tab', { name, selected: true }).waitFor();
  await app.openSetup(1);
  await app.fill({ Name: 'Base' });
  await back();
  await heading('Discard changes?');
  await back();
  await heading('Channel 1');
  await app.press('Back', 'Discard');

  await app.tab('Groups');
  await app.openSettings();
  await app.press(/^Import/);
  await heading('Import');
  await app.openSettings();
  await heading('Settings');
  await back();
  await tab('Groups');
  await back();
  await tab('Control');
});

test('calibration fits a narrow phone, and one on its side', async () => {
  const app = await launchRobot();
  await app.openSetup(1);
  await app.press('Calibrate', 'Wake at 1500 µs');
  const names = ['Creep down 25 µs', 'Creep up 25 µs', 'Return to 1500 µs', 'Set minimum'];

  for (const size of [{ width: 320, height: 568 }, { width: 780, height: 360 }, ON_SIDE]) {
    await app.page.setViewportSize(size);
    await waitFor(async () =>
      expect(await Promise.all(names.map((name) => shareInView(app.button(name))))).toEqual([
        1, 1, 1, 1,
      ]),
    );
  }
});

test("the virtual board's 32 labels can be read, and its panel outlasts Unplug", async () => {
  const app = await launchRobot({
    serial: 'virtual',
    preferences: { settings: { board: 'ssc-32' } },
  });
  const label = app.role('img', /32 servo horns/).getByText('31');
  expect((await label.boundingBox()).height).toBeGreaterThanOrEqual(11);

  await app.press('Virtual board controls', 'Unplug', 'Close');
  await app.waitForState('No device');
  await app.press('Virtual board controls', 'Plug in');
  await app.waitForState('Connected');
});

test('turning a small phone closes nothing, and leaves rows in view beside their tools', async () => {
  const app = await launchRobot({
    sequences: { Wave: [1000, 1400, 2000].map((pulseUs) => step({ 1: pulseUs }, 200)) },
  });
  const expectInView = (...controls) =>
    waitFor(async () =>
      expect(Math.min(...(await Promise.all(controls.map(shareInView))))).toBeCloseTo(1, 1),
    );
  await app.press('Time of each slider move');
  await app.page.setViewportSize(ON_SIDE);
  await app.press('Done');
  await expectInView(app.slider('Channel 2 pulse'), app.button('Send all'));

  await app.openSequence('Wave');
  await app.press('More', /^Select steps/);
  await app.field('To step').press('Enter');
  await expectInView(app.step(3), app.button('Reverse'), app.button('Delete'), app.button('Play'));
  expect(await app.page.evaluate('document.activeElement.ariaLabel')).toBe('More');
});
