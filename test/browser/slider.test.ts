import { DESKTOP, waitFor } from '../support/browser/launchApp';
import { launchControl } from '../support/browser/launchControl';

const NAME = 'Channel 4 pulse';

async function launchWithTouch() {
  const app = await launchControl({
    browser: { hasTouch: true },
    preferences: { control: { live: true } },
  });
  const devTools = await app.context.newCDPSession(app.page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  /** Lands at `from`, goes through each offset in small steps, and lifts. */
  async function swipe(from, ...offsets) {
    const at = { ...from };
    await touch('touchStart', at);
    for (const [dx, dy] of offsets) {
      for (let step = 0; step < 10; step++) {
        at.x += dx / 10;
        at.y += dy / 10;
        await touch('touchMove', at);
      }
    }
    await touch('touchEnd');
  }
  return { app, swipe, touch };
}

test('a tap or a scroll, even one that wanders sideways, never moves a slider', async () => {
  const { app, swipe } = await launchWithTouch();
  const before = await app.pointOf(NAME);

  await swipe(await app.pointOf(NAME, 2400));
  await swipe(before, [5, -100], [60, 0]);

  await waitFor(async () =>
    expect((await app.slider(NAME).boundingBox()).y).toBeLessThan(before.y - 50),
  );
  await app.button('Stop').click();
  await app.board.waitForText('#STOP\r\n');
  expect(app.board.text()).toBe('#STOP\r\n');
});

test('a drag that lands far from the thumb moves it from where it is', async () => {
  const { app, swipe } = await launchWithTouch();

  await swipe(await app.pointOf(NAME, 600), [40, 0]);

  const pulseUs = await app.valueOf(NAME);
  expect(pulseUs).toBeGreaterThan(1500);
  await app.board.waitForText(`#4P${pulseUs}T500\r\n`);
  const sent = app.board.lines().map((line) => Number(/P(\d+)/.exec(line)[1]));
  expect(sent[0]).toBeGreaterThan(1500);
  expect(sent).toEqual([...sent].sort((a, b) => a - b));
});

test('a second finger reaches Stop during a drag, which then moves nothing more', async () => {
  const { app, touch } = await launchWithTouch();
  const { x, y } = await app.pointOf(NAME, 1000);
  const held = (dx) => ({ id: 0, x: x + dx, y });
  const stop = await app.button('Stop').boundingBox();
  const second = { id: 1, x: stop.x + 20, y: stop.y + 20 };
  await touch('touchStart', held(0));
  for (const dx of [10, 20, 30]) await touch('touchMove', held(dx));
  await app.board.waitForText('#4P');

  await touch('touchStart', held(30), second);
  await app.board.waitForText('#STOP\r\n');
  const pulseUs = await app.valueOf(NAME);
  for (const dx of [40, 50]) await touch('touchMove', held(dx), second);
  await touch('touchEnd');

  expect(await app.valueOf(NAME)).toBe(pulseUs);
  expect(app.board.text()).toMatch(/#STOP\r\n$/);
});

test('keys step a slider and take it to its limits', async () => {
  const app = await launchControl({ channels: { 4: { minUs: 733, maxUs: 2104 } } });
  const seen = [];
  for (const key of ['ArrowRight', 'PageDown', 'End', 'ArrowLeft', 'Home', 'ArrowDown']) {
    await app.slider(NAME).press(key);
    seen.push(await app.valueOf(NAME));
  }
  expect(seen).toEqual([1510, 1410, 2104, 2100, 733, 733]);
});

/** The middle of the gold in a picture of the slider's row, in pixels from the window's edge. */
async function drawnThumbX(app) {
  const { y } = await app.pointOf(NAME);
  const picture = await app.page.screenshot({ clip: { x: 0, y, width: 360, height: 1 } });
  const goldXs = await app.page.evaluate(async (bytes) => {
    const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const canvas = new OffscreenCanvas(image.width, 1).getContext('2d');
    canvas.drawImage(image, 0, 0);
    const { data } = canvas.getImageData(0, 0, image.width, 1);
    const xs = Array.from({ length: image.width }, (_, x) => x);
    return xs.filter((x) => data.slice(4 * x, 4 * x + 3).join() === '227,179,65');
  }, Array.from(picture));
  return (goldXs[0] + goldXs.at(-1) + 1) / 2;
}

test('the thumb is drawn at its value, at rest and under the mouse', async () => {
  const app = await launchControl({ preferences: { control: { live: true } } });
  const expectThumbAt = (pulseUs) =>
    waitFor(async () => {
      const { x } = await app.pointOf(NAME, pulseUs);
      expect(Math.abs((await drawnThumbX(app)) - x)).toBeLessThan(1.5);
    });
  await app.type('Channel 4 value', 700);
  await expectThumbAt(700);

  const [from, to] = [await app.pointOf(NAME), await app.pointOf(NAME, 2200)];
  await app.page.mouse.move(from.x, from.y);
  await app.page.mouse.down();
  await app.page.mouse.move(to.x, to.y, { steps: 4 });
  await expectThumbAt(2200);

  await app.page.mouse.up();
  await app.page.keyboard.press('End');
  await expectThumbAt(2500);
});

test('the list scrolls again after a drag', async () => {
  const { app, swipe } = await launchWithTouch();
  const before = await app.pointOf(NAME);

  await swipe(before, [40, 0]);
  await swipe(before, [0, -100]);

  await waitFor(async () =>
    expect((await app.slider(NAME).boundingBox()).y).toBeLessThan(before.y - 50),
  );
});

test.each(['Control', 'the group editor'])(
  'on %s, a drag goes on from a half-typed value',
  async (screen) => {
    const members = [{ channel: 4, pulseUs: 1500 }];
    const group = { id: 'a', slot: 1, name: 'Up', members, timeMs: 500, repeat: 1, updatedAt: 0 };
    const app = await launchControl({ groups: { 1: group } });
    if (screen !== 'Control') {
      await app.openTab('Groups');
      await app.button('Edit group 1').click();
    }
    const { x, y } = await app.pointOf(NAME);
    await app.field('Channel 4 value').fill('600');

    await app.page.mouse.move(x, y);
    await app.page.mouse.down();
    await app.page.mouse.move(x + 5, y);
    await app.page.mouse.up();

    expect(await app.field('Channel 4 value').inputValue()).toMatch(/^6[1-9]0$/);
  },
);

/** With the mouse still down, and the first move written. */
async function holdSlider() {
  const app = await launchControl({
    preferences: { control: { live: true }, remote: { enabled: true } },
  });
  const { x, y } = await app.pointOf(NAME);
  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x - 20, y);
  await app.board.waitForText('\r\n');
  return { app, x, y };
}

async function expectNothingBeforeStop(app) {
  await app.page.keyboard.press('F2');
  await app.board.waitForText('#STOP\r\n');
  expect(app.board.lines()).toEqual(['#STOP']);
}

test.each([
  ['another tab', (app) => app.page.getByRole('tab', { name: 'Terminal' }).press('Enter')],
  ['Settings', (app) => app.bar.getByRole('button', { name: /^Settings/ }).press('Enter')],
  [
    'letting go while the right button is down',
    async ({ page }) => {
      await page.mouse.down({ button: 'right' });
      await page.mouse.up();
    },
  ],
])('a drag is ended by %s', async (_, interrupt) => {
  const { app, x, y } = await holdSlider();
  await interrupt(app);
  // Past the throttle, which would let Stop hide a move.
  await app.page.waitForTimeout(100);
  app.board.clear();

  await app.page.mouse.move(x + 30, y, { steps: 3 });

  await expectNothingBeforeStop(app);
});

test('a finger that was resting on a slider when the layout changed moves nothing', async () => {
  const { app, touch } = await launchWithTouch();
  const { x, y } = await app.pointOf(NAME);
  await touch('touchStart', { x, y });
  await app.page.setViewportSize(DESKTOP);
  await app.button('Channel 4 up 1 µs').waitFor();

  for (const dx of [20, 30, 40]) await touch('touchMove', { x: x + dx, y });
  await touch('touchEnd');

  await expectNothingBeforeStop(app);
});

test('a held thumb follows a move from elsewhere', async () => {
  const { app } = await holdSlider();
  const peer = await app.reachByUdp();
  await peer.send('#4P2200T100');
  await waitFor(async () => expect(await app.valueOf(NAME)).toBe(2200));
});
