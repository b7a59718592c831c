import { launchWithFingers, middleOf } from '../support/browser/fingers';
import { DESKTOP, waitFor } from '../support/browser/launchApp';
import { launchControl } from '../support/browser/launchControl';

const NAME = 'Channel 4 pulse';

test('a tap or a scroll, even one that wanders sideways, never moves a slider', async () => {
  const app = await launchWithFingers();
  const before = await app.pointOf(NAME);

  await app.swipe(await app.pointOf(NAME, 2400));
  await app.swipe(before, [5, -100], [60, 0]);

  await waitFor(async () =>
    expect((await app.slider(NAME).boundingBox()).y).toBeLessThan(before.y - 50),
  );
  await app.button('Stop').click();
  await app.board.waitForText('#STOP\r\n');
  expect(app.board.text()).toBe('#STOP\r\n');
});

test('a drag that lands far from the thumb moves it from where it is', async () => {
  const app = await launchWithFingers();

  await app.swipe(await app.pointOf(NAME, 600), [40, 0]);

  const pulseUs = await app.valueOf(NAME);
  expect(pulseUs).toBeGreaterThan(1500);
  await app.board.waitForText(`#4P${pulseUs}T500\r\n`);
  const sent = app.board.lines().map((line) => Number(/P(\d+)/.exec(line)[1]));
  expect(sent[0]).toBeGreaterThan(1500);
  expect(sent).toEqual([...sent].sort((a, b) => a - b));
});

test('two fingers each move a slider of their own, and one goes on when the other lifts', async () => {
  const app = await launchWithFingers();
  const first = await app.land(await app.pointOf(NAME));
  await first.move(30);
  const firstUs = await app.valueOf(NAME);

  const second = await app.land(await app.pointOf('Channel 2 pulse'));
  await second.move(-30);
  expect(await app.valueOf(NAME)).toBe(firstUs);
  await first.move(60);
  await first.lift();
  await second.move(-60);

  await app.board.waitForText('#4P2500');
  await app.board.waitForText('#2P500');
});

test('a palm, on the slider or beside it, neither moves nor ends a drag', async () => {
  const app = await launchWithFingers();
  const finger = await app.land(await app.pointOf(NAME));
  await finger.move(30);
  const pulseUs = await app.valueOf(NAME);

  for (const at of [await app.pointOf(NAME, 600), await middleOf(app.field('Channel 6 value'))]) {
    await app.swipe(at, [-20, 0]);
  }
  expect(await app.valueOf(NAME)).toBe(pulseUs);

  await finger.move(60);
  await app.board.waitForText('#4P2500');
});

test('a second finger reaches Stop during a drag, which then moves nothing more', async () => {
  const app = await launchWithFingers();
  const finger = await app.land(await app.pointOf(NAME, 1000));
  await finger.move(30);
  await app.board.waitForText('#4P');

  await app.land(await middleOf(app.button('Stop')));
  await app.board.waitForText('#STOP\r\n');
  app.board.clear();
  await finger.move(20);

  await expectNothingBeforeStop(app);
});

test('a drag becomes finer away from the track, down to single steps, with no jump', async () => {
  const app = await launchWithFingers();
  const finger = await app.land(await app.pointOf(NAME));
  await finger.move(20);
  const pulseUs = await app.valueOf(NAME);
  await app.page.getByText('Away for fine').waitFor();

  await finger.move(0, 140);
  await app.page.getByText('Finest').waitFor();
  expect(await app.valueOf(NAME)).toBe(pulseUs);
  await finger.move(12);

  await app.board.waitForText(`#4P${pulseUs + 3}T500`);
});

test('a field keeps its text for typing while the servo moves on', async () => {
  const app = await launchControl({
    preferences: { control: { live: true }, remote: { enabled: true } },
  });
  const peer = await app.reachByUdp();
  async function moveTo(pulseUs) {
    await peer.send(`#4P${pulseUs}T100`);
    await waitFor(async () => expect(await app.valueOf(NAME)).toBe(pulseUs));
  }
  await app.field('Channel 4 value').selectText();
  await moveTo(2000);
  await app.page.keyboard.type('7');
  await moveTo(2100);
  await app.page.keyboard.type('50\n');
  await app.board.waitForText('#4P750T500');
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

test('quick keys each take a step', async () => {
  const app = await launchControl({ preferences: { control: { live: true } } });
  await app.slider(NAME).focus();
  await Promise.all(Array.from({ length: 20 }, () => app.page.keyboard.down('ArrowRight')));
  await app.board.waitForText('#4P1700');
});

test('the thumb is drawn at its value, at rest and under the mouse', async () => {
  const app = await launchControl({ preferences: { control: { live: true } } });
  // Whatever it is made of, the thumb is the one part that is as tall as it is wide.
  const drawnThumbX = () =>
    app.slider(NAME).evaluate((slider) => {
      const boxes = [...slider.querySelectorAll('*')].map((part) => part.getBoundingClientRect());
      const { x, width } = boxes.find(
        ({ width, height }) => width > 20 && Math.abs(width - height) < 1,
      );
      return x + width / 2;
    });
  const expectThumbAt = (pulseUs) =>
    waitFor(async () => {
      const { x } = await app.pointOf(NAME, pulseUs);
      expect(Math.abs((await drawnThumbX()) - x)).toBeLessThan(1.5);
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
  const app = await launchWithFingers();
  const before = await app.pointOf(NAME);

  await app.swipe(before, [40, 0]);
  await app.swipe(before, [0, -100]);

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
    await waitFor(async () => expect(await app.valueOf(NAME)).toBe(600));
    await app.page.mouse.move(x + 5, y);
    await app.page.mouse.up();

    await waitFor(async () =>
      expect(await app.field('Channel 4 value').inputValue()).toMatch(/^6[1-9]0$/),
    );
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
    'a replug',
    async (app) => {
      await app.board.unplug();
      await app.waitForState('No device');
      await app.board.replug();
      await app.waitForState('Connected');
    },
  ],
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
  const app = await launchWithFingers();
  const finger = await app.land(await app.pointOf(NAME));
  await app.page.setViewportSize(DESKTOP);
  await app.button('Channel 4 up 1 µs').waitFor();

  await finger.move(40);
  await finger.lift();

  await expectNothingBeforeStop(app);
});

test('a thumb that is let go follows a move that came from elsewhere', async () => {
  const { app } = await holdSlider();
  const peer = await app.reachByUdp();
  await peer.send('#4P2200T100');
  await app.page.mouse.up();
  await waitFor(async () => expect(await app.valueOf(NAME)).toBe(2200));
});
