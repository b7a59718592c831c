import { targetsIn } from '../../../src/model/poses/pose';
import { launchControl, type App, type Options } from './launchControl';
import { named, press } from './screenActions';
import { waitFor } from '../waitFor';

interface Start extends Options {
  /** By slot: `pose` gives pulses by channel, and the rest overrides the group's fields. */
  groups?: Record<number, { pose: Record<number, number>; [field: string]: unknown }>;
  settings?: object;
}

/** The app on its Groups tab, with these already stored. */
export async function launchOnGroups({ groups = {}, settings = {}, ...options }: Start = {}) {
  const stored = Object.entries(groups).map(([slot, { pose, ...fields }]) => [
    slot,
    {
      id: slot,
      slot: Number(slot),
      name: `Group ${slot}`,
      members: targetsIn(pose),
      timeMs: 100,
      repeat: 1,
      updatedAt: 0,
      ...fields,
    },
  ]);
  const app = await launchControl({
    ...options,
    preferences: { settings },
    groups: Object.fromEntries(stored),
  });
  await app.openTab('Groups');
  return app;
}

export const card = (app: App, slot: number) => named(app, 'group', `Group ${slot}`);

export const expectCardToList = (app: App, slot: number, members: string[]) =>
  waitFor(async () => {
    await card(app, slot).waitFor();
    expect(await card(app, slot).getByRole('listitem').allTextContents()).toEqual(members);
  });

export async function runTogether(app: App, slots: number[]) {
  for (const slot of slots) await named(app, 'checkbox', `Select group ${slot}`).click();
  await press(app, 'Run selected together');
}

/** Answers the first Run's question. */
export const choose = ({ page }: App, mode: string) =>
  page.getByRole('dialog').getByRole('button', { name: mode }).click();
