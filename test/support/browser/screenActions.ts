import Sqlite from 'better-sqlite3';
import { join } from 'node:path';
import { DATABASE_NAME } from '../../../src/platforms/node/storage';
import type { App } from './launchControl';
import { waitFor } from '../waitFor';
import { locators } from './locators';

export const named = ({ page }: App, role, name: string) => locators(page).role(role, name);

export const press = (app: App, name: string | RegExp) => app.button(name).click();

export const shown = ({ page }: App, text: string | RegExp) =>
  page.getByText(text).locator('visible=true');

export async function waitForLogLine(app: App, line: RegExp) {
  await app.openTab('Terminal');
  await app.page.getByRole('log').getByRole('listitem').filter({ hasText: line }).first().waitFor();
}

export const expectLines = ({ board }: App, lines: string[]) =>
  waitFor(() => expect(board.text()).toBe(lines.map((line) => `${line}\r\n`).join('')));

/** Stop goes the same way as any line, so if it arrives alone nothing was sent before it. */
export async function expectNothingSent(app: App) {
  await press(app, 'Stop');
  await expectLines(app, ['#STOP']);
}

export const waitUntilStored = ({ dataFolder }: App, text: string) =>
  waitFor(() => {
    const database = new Sqlite(join(dataFolder, DATABASE_NAME), { readonly: true });
    try {
      expect(database.prepare('select text from documents').pluck().all().join()).toContain(text);
    } finally {
      database.close();
    }
  });
