import type { Page } from 'playwright-core';
import { locators } from './locators';

/** What a person does in channel set-up and the sequence editor, at phone width. */
export function robotScreens(page: Page) {
  const { role, button, field } = locators(page);
  const press = async (...names: (string | RegExp)[]) => {
    for (const name of names) await button(name).click();
  };
  const fill = async (fields: Record<string, string | number>) => {
    for (const [name, value] of Object.entries(fields)) await field(name).fill(String(value));
  };
  const text = (words: string | RegExp) => page.getByText(words).locator('visible=true').first();
  const steps = page.getByTestId('step');
  /** By its number in the sequence. */
  const step = (number: number) =>
    steps.filter({ has: page.getByText(`${number}`, { exact: true }) });

  async function select(number: number) {
    if ((await step(number).getAttribute('aria-pressed')) !== 'true') await step(number).click();
  }

  async function openShelf(name: string) {
    await role('tab', 'Groups').click();
    await role('radio', name).click();
  }

  return {
    openShelf,
    role,
    button,
    field,
    press,
    fill,
    text,
    steps,
    step,
    select,
    see: (words: string | RegExp) => text(words).waitFor(),
    tab: (name: string | RegExp) => role('tab', name).click(),
    openSetup: (channel: number) =>
      press(`Channel ${channel} nudge and set-up`, `Set up channel ${channel}`),

    async newSequence(name: string) {
      await openShelf('Sequences');
      await press('New sequence');
      await fill({ 'Sequence name': name });
      await press('Create');
    },

    async pose(pulses: Record<number, number>) {
      for (const [channel, pulseUs] of Object.entries(pulses)) {
        await field(`Channel ${channel} value`).fill(String(pulseUs));
        await field(`Channel ${channel} value`).press('Enter');
      }
    },

    async editStep(number: number, fields: Record<string, string | number>, easing?: string) {
      await select(number);
      await press('Edit');
      await fill(fields);
      if (easing) await role('radio', easing).click();
      await press('Save');
    },
  };
}
