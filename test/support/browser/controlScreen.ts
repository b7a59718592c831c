import type { Page } from 'playwright-core';
import { locators } from './locators';

const THUMB_PX = 24;

/** The Control screen and the Connection bar, by the names that a user meets. */
export function controlScreen(page: Page) {
  const { button, toggle, slider, field } = locators(page);
  const bar = page.getByRole('banner');

  /** Where the thumb of this slider sits at `value`. */
  async function pointOf(name: string, value?: number) {
    const element = slider(name);
    await element.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await element.boundingBox();
    const [min, max, now] = await Promise.all(
      ['min', 'max', 'now'].map((end) => element.getAttribute(`aria-value${end}`).then(Number)),
    );
    const fraction = ((value ?? now) - min) / (max - min);
    return { x: x + THUMB_PX / 2 + fraction * (width - THUMB_PX), y: y + height / 2 };
  }

  return {
    bar,
    button,
    toggle,
    slider,
    field,
    pointOf,
    valueOf: (name: string) => slider(name).getAttribute('aria-valuenow').then(Number),
    waitForState: (state: string) => bar.getByText(state, { exact: true }).waitFor(),
    openSettings: () => bar.getByRole('button', { name: /^Settings/ }).click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    async type(name: string, text: string | number) {
      await field(name).fill(String(text));
      await field(name).press('Enter');
    },
    async drag(name: string, value: number) {
      // Waits for the shield that a tap in the same place may have left.
      await slider(name).hover();
      const [from, to] = [await pointOf(name), await pointOf(name, value)];
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.mouse.move(to.x, to.y, { steps: 8 });
      await page.mouse.up();
    },
  };
}
