import { launchWithFingers, middleOf } from '../support/browser/fingers';
import { waitFor } from '../support/browser/launchApp';
import { expectNothingSent, named, press, shown } from '../support/browser/screenActions';
import { seedRobot } from '../support/real/seedRobot';
import { DRIVEN_ROVER } from '../support/samples/drivenRover';
import { pulsesIn } from '../support/simulated/driving';

async function launchDrive(options = {}) {
  const app = await launchWithFingers(options);
  await app.openTab('Drive');
  return Object.assign(app, {
    pad: (name: string) => named(app, 'group', name),
    landOn: async (control) => app.land(await middleOf(control)),
    expectPulses: (expected: object) =>
      waitFor(() => expect(pulsesIn(app.board.text())).toMatchObject(expected)),
  });
}

const launchRover = async () => launchDrive({ dataFolder: await seedRobot(DRIVEN_ROVER) });

test('four fingers work at once, upright and on its side', async () => {
  const app = await launchRover();
  for (const [size, way] of [
    [{ width: 320, height: 568 }, 1],
    [{ width: 780, height: 360 }, -1],
  ] as const) {
    await app.page.setViewportSize(size);
    await waitFor(async () => {
      const { x, width, height } = await app.pad('Right pad').boundingBox();
      expect(x + width).toBe(size.width);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(160);
    });
    app.board.clear();
    const left = await app.landOn(app.pad('Left pad'));
    const right = await app.landOn(app.pad('Right pad'));
    const fader = await app.landOn(app.slider('Fader 1'));
    await left.move(0, -80);
    await right.move(-80, 0);
    await fader.move(0, way * -200);
    const button = await app.landOn(app.button('Button 2: Wave'));
    await app.expectPulses({ 1: 2000, 2: 2000, 3: 1000, 5: 1500 + way * 500, 6: 1800 });

    await left.lift();
    await app.expectPulses({ 1: 1500, 2: 1500, 3: 1000 });
    for (const finger of [right, fader, button]) await finger.lift();
    await app.expectPulses({ 3: 1500, 5: 1500 + way * 500 });
  }
  for (const key of ['End', 'ArrowDown', 'ArrowDown']) await app.slider('Fader 2').press(key);
  await app.expectPulses({ 7: 1950 });
  expect(await app.axeViolations()).toEqual([]);
});

test('a held wheel halts on Stop, out of focus, on another tab and with the page', async () => {
  const app = await launchRover();
  const tap = async (control) => (await app.landOn(control)).lift();
  for (const end of [
    () => tap(app.button('Stop')),
    () => app.page.evaluate("dispatchEvent(new Event('blur'))"),
    () => app.openTab('Groups').then(() => app.openTab('Drive')),
    () => app.page.reload(),
  ]) {
    await app.pad('Left pad').hover();
    const thumb = await app.landOn(app.pad('Left pad'));
    await thumb.move(0, -70);
    await app.expectPulses({ 1: 2000 });
    await end();
    await app.expectPulses({ 1: 1500, 2: 1500 });
    await thumb.lift();
  }
});

test('a move in the same frame as Stop does not follow it', async () => {
  const app = await launchRover();
  await app.pad('Left pad').hover();
  // The move waits to see whether this finger moves too.
  await app.landOn(app.pad('Right pad'));
  const thumb = await app.landOn(app.slider('Fader 1'));
  await app.page.evaluate(
    "addEventListener('pointermove', () => document.body.dispatchEvent(new KeyboardEvent('keydown', { key: 'F2', bubbles: true })), { once: true })",
  );
  await thumb.move(0, -70);
  await app.board.waitForText('#STOP');
  await app.slider('Fader 2').press('End');
  await app.expectPulses({ 7: 2000 });
  expect(app.board.text()).not.toContain('#5P');
});

test('a pad is a Tab stop, and its arrows hold it until they are let go', async () => {
  const app = await launchRover();
  const { keyboard } = app.page;
  await app.slider('Fader 2').press('Tab');
  for (const end of [() => keyboard.up('ArrowUp'), () => keyboard.press('Tab')]) {
    for (let repeat = 0; repeat < 20; repeat++) await keyboard.down('ArrowUp');
    await app.expectPulses({ 1: 2000, 2: 2000 });
    await end();
    await app.expectPulses({ 1: 1500, 2: 1500 });
  }
  expect(app.board.text()).not.toContain('#4P');
});

test('a gamepad and the keyboard drive, and are bound by pressing', async () => {
  const app = await launchRover();
  const plugIn = (axes: number[] | null) =>
    app.page.evaluate((axes) => {
      const gamepad = axes && { index: 0, connected: true, mapping: 'standard', axes, buttons: [] };
      return new Promise<void>(
        (polled) => (navigator.getGamepads = () => (polled(), [gamepad as never])),
      );
    }, axes);
  await plugIn([0, -1, 0, 0]);
  await plugIn([0, -0.9, 0, 0]);
  await plugIn([0, -1, 1, 0]);
  await app.expectPulses({ 3: 2000 });
  expect(app.board.text()).not.toContain('#1P');
  await plugIn([0, 0, 0, 0]);
  await plugIn([0, -1, 0, 0]);
  await app.expectPulses({ 1: 2000 });
  await plugIn(null);
  await app.expectPulses({ 1: 1500 });

  for (const name of ['Set up Drive', /^Left pad Y/, 'Bind down']) await press(app, name);
  await shown(app, /Push a stick down/).waitFor();
  await app.page.keyboard.press('k');
  await shown(app, 'Key K').waitFor();
  expect(await app.axeViolations()).toEqual([]);
  await press(app, 'Back');
  await press(app, 'Back');
  await app.pad('Left pad').waitFor();
  await app.page.keyboard.down('k');
  await app.expectPulses({ 1: 1000 });
  await app.page.keyboard.press('Space');
  await app.board.waitForText('#STOP');
});

test('an empty tab is bound in one tap, and a mix is captured for a pad', async () => {
  const app = await launchDrive({ preferences: { control: { live: false } } });
  await press(app, 'Bind the first joints');
  const { x, y } = await middleOf(app.pad('Left pad'));
  await app.swipe({ x: x + 60, y: y - 60 });
  await expectNothingSent(app);

  for (const name of ['Set up Drive', /^Left pad X/, 'New mix']) await press(app, name);
  await app.field('Name').fill('Look');
  await app.slider('Channel 7 pulse').press('Home');
  await press(app, 'Capture low');
  await app.slider('Channel 7 pulse').press('End');
  await app.field('Channel 8 value').fill('1700');
  await press(app, 'Capture high');
  await shown(app, 'Moves channels 7-8').waitFor();
  for (const name of ['Save', 'Back', 'Back']) await press(app, name);
  await (await app.landOn(app.pad('Left pad'))).move(70, 0);
  await app.expectPulses({ 7: 2500, 8: 1700 });
});
