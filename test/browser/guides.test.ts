// Each test takes the steps of its page in the manual, in the same order. Change them together.
import { middleOf } from '../support/browser/fingers';
import { launchRobot, lineOf } from '../support/browser/launchRobot';
import { waitUntilStored } from '../support/browser/screenActions';
import { pulsesIn } from '../support/simulated/driving';
import { waitFor } from '../support/waitFor';

jest.setTimeout(240_000);

type App = Awaited<ReturnType<typeof launchRobot>>;

const expectPulses = ({ board }: App, pulses: object) =>
  waitFor(() => expect(pulsesIn(board.text())).toMatchObject(pulses));

/** Holds a pad or a slider that far from its middle. */
async function push({ page }: App, control, dx: number, dy: number) {
  await control.hover();
  const { x, y } = await middleOf(control);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 4 });
}

/** Step 4 of docs/getting-started.md, up to fitting the horns. */
async function setUp(app: App, template: RegExp, servoCount: number) {
  await app.press('Start from a template', template, 'Create robot', 'It is wired as listed');
  await app.tab('Control');
  await app.press('Home all');
  for (let channel = 1; channel <= servoCount; channel++) {
    await waitFor(() => expect(app.board.lines()[channel - 1]).toMatch(`#${channel}P1500T`));
  }
  await app.button('Home all').waitFor();
  app.board.clear();
}

test('docs/getting-started.md', async () => {
  // As for a board whose USB chip the app does not know.
  const preferences = { settings: { autoConnect: false } };
  const app = await launchRobot({ preferences, connected: false });

  // Connect.
  await app.bar.getByText('No device').click();
  await app.press(/^Board profile/);
  await app.role('radio', /^RTrobot 16/).click();
  await app.press(new RegExp(app.board.path));
  await app.see('In use');

  // Move one servo.
  await app.press('Back');
  await app.toggle('Live').click();
  expect(await app.slider('Channel 1 pulse').getAttribute('aria-valuetext')).toMatch('unknown');
  expect(app.board.text()).toBe('');
  await app.drag('Channel 1 pulse', 1700);
  await waitFor(() => expect(app.board.text()).toMatch(/^(#1P1[5-7]\d0T500\r\n)+$/));
  await app.drag('Channel 1 pulse', 2300);
  await app.press('Stop');
  await app.skipTo('~ST');

  // Set up your robot, whose two plugs are swapped, and whose Pan is mounted the other way round.
  await setUp(app, /^Pan and tilt/, 2);
  await app.press('Wiring', 'Twitch channel 1');
  await app.skipTo('#1P1500T600');
  await app.press('Channel 2, Tilt', 'Up', 'Twitch channel 2');
  await app.skipTo('#2P1500T600');
  await app.press('Channel 2, Pan', 'Right', 'Done', /^Trim/, 'Hold at reference');
  await expectPulses(app, { 1: 1500, 2: 1500 });
  await app.press('Tilt trim up 1°');
  await expectPulses(app, { 1: 1511 });
  await app.press('Back');
  await app.toggle('Live').click();
  await app.pose({ 1: 9, 2: 9 });
  await expectPulses(app, { 1: 1611, 2: 1400 });
});

test('docs/guides/arm.md', async () => {
  const app = await launchRobot();
  await setUp(app, /^Arm/, 6);

  // Find the limits.
  await app.openSetup(5);
  await app.press('Calibrate');
  for (const [key, pulseUs, limit] of [
    ['Creep down 2°', 1478, 'Set minimum'],
    ['Creep up 2°', 1522, 'Set maximum'],
  ] as const) {
    await app.press(key);
    await expectPulses(app, { 5: pulseUs });
    await app.see(pulseUs < 1500 ? /^[-−]2°/ : /^2°/);
    await app.press(limit, /^Return/);
    await expectPulses(app, { 5: 1500 });
    // A creep starts from where the servo has got to.
    await app.page.waitForTimeout(1100);
  }
  await app.press('Set home', 'Save and next');
  await app.role('heading', 'Channel 6').waitFor();
  await app.fill({ Maximum: 40 });
  await app.press('Save');
  await waitFor(async () => {
    expect(await app.slider('Channel 5 pulse').getAttribute('aria-valuemin')).toBe('-2');
    expect(await app.slider('Channel 6 pulse').getAttribute('aria-valuemax')).toBe('40');
  });

  // Show it where the part is.
  await app.openShelf('Poses');
  await app.press(/^Down left/, 'Go to');
  await app.skipTo(lineOf([1111, 1778, 1389, 2000, 1500], 1000));
  await app.toggle('Live').click();
  await app.pose({ 2: 27 });
  await app.takeLines('#2P1800T500');
  await app.press('Update', 'Back');
  await app.press(/^Grip/, 'Go to');
  await app.pose({ 6: 9 });
  await app.skipTo('#6P1600T500');
  await app.press('Update', 'Back');

  // Play it.
  await app.openSequence('Pick and place');
  await app.press('Step once');
  await app.see('Paused at step 1');
  await app.press('Continue');
  await app.board.waitForText('#1P1111#2P1800#3P1389#4P2000');
  await app.board.waitForText('#6P1600');
  await expectPulses(app, { 1: 1500, 2: 1500, 3: 1500, 4: 1500, 6: 1833 });
  await app.button('Play').waitFor();
  await app.press('Back');

  // Make a move of your own.
  await app.newSequence('Point');
  await app.pose({ 1: -9 });
  await app.press('Capture step 1');
  await app.pose({ 1: 9 });
  await app.press('Capture step 2');
  await app.expectAccessible();
  await app.tab('Steps (2)');
  await app.editStep(2, { 'Move time, ms': 400 }, 'Ease both');
  await app.expectAccessible();
  await app.select(1);
  await app.press('Go to');
  await app.skipTo(lineOf([1400, 1500, 1500, 1500, 1500, 1833], 1000));
  await app.tab('Pose');
  await app.pose({ 4: 4.5 });
  await app.takeLines('#4P1550T500');
  await app.press('Update 1');
  await app.tab('Steps (2)');
  await app.press('Play');
  const eased = [
    [1431, 1542],
    [1500, 1525],
    [1569, 1508],
    [1600, 1500],
  ].map(([base, wrist]) => lineOf([base, 1500, 1500, wrist, 1500, 1833], 100));
  await app.takeLines(lineOf([1400, 1500, 1500, 1550, 1500, 1833], 500), ...eased);

  await waitUntilStored(app, '1550');
  await app.restart();
  await app.takeLines('#STOP');
  await app.openShelf('Sequences');
  await app.press('Play Point');
  await waitFor(() => expect(app.board.lines().slice(-4)).toEqual(eased));
});

test('docs/guides/hexapod.md', async () => {
  const app = await launchRobot();
  await app.page.evaluate("window.taps = 0; addEventListener('pointerdown', () => taps++, true)");
  await setUp(app, /^Hexapod 18/, 18);
  const hipsOf = (lines: string[]) => lines.map((line) => pulsesIn(line)[4]).filter(Boolean);

  // Walk in the air.
  await app.openShelf('Sequences');
  await app.press('Play Forward');
  await waitFor(() => expect(app.board.lines().length).toBeGreaterThan(10));
  const stride = app.board.lines().slice(1, 10);
  for (const line of stride) expect(line).toMatch(/^(#\d+P\d+){18}T\d+$/);
  expect(new Set(stride).size).toBe(8);
  expect(stride[8]).toBe(stride[0]);
  expect(await app.page.evaluate('taps')).toBe(9);
  await app.press('Stop');
  await app.skipTo('#STOP');

  // Fit the gaits to your robot.
  await app.tab('Control');
  await app.press('Gaits');
  await app.fill({ Thigh: 80 });
  await app.slider('Stride').press('Home');
  await app.press('Save gaits');
  await app.see('Saved the gaits');

  // Steer it.
  await app.tab('Drive');
  await app.press('Button 1: Stand');
  await waitFor(() => expect(app.board.text()).toMatch(/#18P\d+T\d+\r\n$/));
  const standing = pulsesIn(app.board.text());
  app.board.clear();
  await push(app, app.role('group', 'Left pad'), 0, -70);
  await waitFor(() => expect(new Set(app.board.lines()).size).toBeGreaterThan(5));
  await app.page.mouse.up();
  await expectPulses(app, standing);
  const farthestUs = Math.max(...hipsOf(app.board.lines()));
  expect(farthestUs).toBeGreaterThan(standing[4]);
  expect(farthestUs).toBeLessThan(Math.max(...hipsOf(stride)) - 50);

  // These two hips are mirror images, so their pulses go the same way only in a turn.
  const isTurning = (line: string) => {
    const pulses = pulsesIn(line);
    return (pulses[1] - standing[1]) * (pulses[13] - standing[13]) > 0;
  };
  expect(app.board.lines().filter(isTurning)).toEqual([]);
  await push(app, app.role('group', 'Left pad'), 70, 0);
  await waitFor(() => expect(app.board.lines().filter(isTurning).length).toBeGreaterThan(3));
  await app.page.mouse.up();
  await expectPulses(app, standing);
});

test('docs/guides/talking-head.md', async () => {
  const app = await launchRobot();
  const expectSpeech = () =>
    waitFor(() => expect(app.board.text()).toMatch(/#4P1[67][^]*#4P1500/), 60_000);
  async function addSound(path: string) {
    const chooser = app.page.waitForEvent('filechooser');
    await app.press('Add sound');
    await (await chooser).setFiles(path);
  }
  async function addToShow(button: string, sequence: string) {
    await app.press(button);
    await app.role('checkbox', sequence).click();
    await app.press('Add');
  }

  await setUp(app, /^Animatronic head/, 11);
  await app.tab('Drive');
  await app.press('Button 1: Hello');
  await expectSpeech();

  // Give it your own line.
  await app.openShelf('Sequences');
  await app.button('Play Hello').waitFor();
  await app.newSequence('Welcome');
  await app.press('Timeline');
  await addSound('LICENSE');
  await app.see('"LICENSE" is not a WAV or MP3 file');
  await addSound('test/fixtures/sounds/mono.mp3');
  await app.press('Jaw from sound', 'Write the lane');
  await app.page.getByTestId('waveform').waitFor();
  await waitFor(async () => expect(await app.button('Undo edit').isEnabled()).toBe(true));
  app.board.clear();
  await app.press('Play');
  await expectSpeech();

  // Act the rest.
  await app.role('checkbox', 'Arm Neck turn').click();
  await app.press('To the start', 'Record');
  await app.role('heading', 'Recording').waitFor();
  await push(app, app.slider('Neck turn'), 175, 0);
  await expectPulses(app, { 1: 2000 });
  await app.page.mouse.up();
  await app.press('Finish take');
  await app.see(/^Recorded \d+ keys/);

  // Put on a show.
  await app.press('Back');
  await app.openShelf('Shows');
  await app.press('New show');
  await app.fill({ 'Show name': 'Porch' });
  await app.press('Create');
  await addToShow('Add sequences', 'Welcome');
  await app.press(/^Welcome/);
  await app.fill({ 'Pause after it (s)': 4.5 });
  await app.press('Save');

  await addToShow('Add idle sequences', 'Blink');
  await app.see('At random');
  await app.role('radio', 'Loop').click();
  await app.see('then a pause of 4.5 s');
  await app.press(/^Park pose/);
  await app.role('radio', 'Rest').click();
  await app.expectAccessible();
  app.board.clear();
  await app.press('Start show');
  await expectSpeech();
  // The eyelids shut.
  await waitFor(() => expect(app.board.text()).toContain('#7P1000'), 60_000);

  // Whatever else a page started would end 3 s after it has gone.
  await app.page.goto('about:blank');
  await app.page.waitForTimeout(3500);
  app.board.clear();
  await expectSpeech();
  await app.page.goto(app.url);
  await app.openShelf('Shows');
  await app.press(/^Porch/, 'End show');
  await expectPulses(app, { 1: 1500, 2: 1367, 7: 1000 });
});
