import { waitFor } from '../support/browser/launchApp';
import { launchRobot, lineOf } from '../support/browser/launchRobot';
import { waitUntilListening } from '../support/browser/remoteTab';

const WHOLE_JOB_MS = 240_000;

test("the robot's name on the bar leads to the robots, and from there back to the tabs", async () => {
  const app = await launchRobot({ args: ['--template', 'pan-tilt'] });
  await app.tab('Terminal');
  await app.press('Robot: Pan and tilt', 'Back', 'Clear log');
  await app.press('Robot: Pan and tilt', /^My robot/, 'Clear log');
  await app.button('Robot: My robot').waitFor();
});

test(
  'a tripod gait on twelve servos, looped, beside a head, and started over UDP',
  async () => {
    const [LOW, HIGH, AHEAD, BEHIND] = [1500, 1800, 1700, 1300];
    /** Odd channels are hips and even ones knees. Every other leg belongs to the same tripod. */
    const legs = (first: number[], second: number[]) =>
      [1, 2, 3].flatMap(() => [...first, ...second]);
    const gait = [
      legs([BEHIND, HIGH], [AHEAD, LOW]),
      legs([AHEAD, LOW], [BEHIND, LOW]),
      legs([AHEAD, LOW], [BEHIND, HIGH]),
      legs([BEHIND, LOW], [AHEAD, LOW]),
    ];
    const stride = gait.map((pulses) => lineOf(pulses, 200));

    const app = await launchRobot();
    await app.newSequence('Walk');
    for (let channel = 1; channel <= 12; channel++) {
      await app.toggle(`Channel ${channel} enabled`).click();
    }
    for (const [index, pulses] of gait.entries()) {
      const changed = pulses
        .map((pulseUs, at) => [at + 1, pulseUs])
        .filter(([channel, pulseUs]) => pulseUs !== (gait[index - 1]?.[channel - 1] ?? 1500));
      await app.pose(Object.fromEntries(changed));
      await app.press(`Capture step ${index + 1}`);
    }
    for (let channel = 1; channel <= 13; channel++) {
      await app.toggle(`Channel ${channel} enabled`).click();
    }
    await app.tab('Steps (4)');
    await app.press('Edit');
    await app.fill({ 'Move time, ms': 200 });
    await app.role('checkbox', 'Give every step these times and this easing').click();
    await app.press('Save');

    for (const [index, line] of stride.slice(0, 2).entries()) {
      await app.press('Step once');
      await app.see(`Paused at step ${index + 1}`);
      await app.takeLines(line);
    }
    await app.press('End', 'Back');

    await app.newSequence('Look');
    await app.pose({ 13: 2000 });
    await app.press('Capture step 1', 'Back', /^Walk/, 'Loop', 'Play');
    await app.see(/pass ([3-9]|\d\d+)/);
    await app.expectAccessible();
    await app.press('Back', 'Play Look');
    await app.board.waitForText('#13P2000T500\r\n');
    const walked = app.board.lines().length;
    await waitFor(() => expect(app.board.lines().length).toBeGreaterThan(walked + 4));
    await app.press('Stop');
    await waitFor(() => expect(app.board.lines().at(-1)).toBe('#STOP'));
    await app.button('Play Walk').waitFor();
    const strides = app.board
      .lines()
      .slice(0, -1)
      .filter((line) => !line.startsWith('#13P'));
    expect(strides).toEqual(strides.map((_, index) => stride[index % 4]));
    app.board.clear();

    await app.tab('Remote');
    await app.toggle('UDP server').click();
    await waitUntilListening(app);
    await (await app.createPeer()).send('PLAY walk 2');
    await app.takeLines(...stride, ...stride);
  },
  WHOLE_JOB_MS,
);
