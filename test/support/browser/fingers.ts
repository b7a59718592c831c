import type { Locator } from 'playwright-core';
import { launchControl, type Options } from './launchControl';

export async function middleOf(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The app with Live on, on a touch screen that takes any number of fingers. */
export async function launchWithFingers(options: Options = {}) {
  const app = await launchControl({
    ...options,
    browser: { hasTouch: true, ...options.browser },
    preferences: { control: { live: true }, ...options.preferences },
  });
  const devTools = await app.context.newCDPSession(app.page);
  const send = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const down = new Set();
  let count = 0;

  async function land(at: { x: number; y: number }) {
    const finger = { ...at, id: count++ };
    await send('touchStart', [...down.add(finger)]);
    return {
      /** In small steps. A page hears of each with its next frame. */
      async move(dx: number, dy = 0) {
        const steps = Math.ceil(Math.hypot(dx, dy) / 10);
        for (let step = 0; step < steps; step++) {
          finger.x += dx / steps;
          finger.y += dy / steps;
          await send('touchMove', [...down]);
        }
        await app.page.evaluate(
          'new Promise((done) => requestAnimationFrame(() => setTimeout(done)))',
        );
      },
      async lift() {
        down.delete(finger);
        await send('touchEnd', [finger]);
      },
    };
  }

  /** Lands at `from`, goes through each offset, and lifts. */
  async function swipe(from, ...offsets: [number, number][]) {
    const finger = await land(from);
    for (const offset of offsets) await finger.move(...offset);
    await finger.lift();
  }
  return Object.assign(app, { land, swipe });
}
