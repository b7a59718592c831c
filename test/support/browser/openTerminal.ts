import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchApp, type LaunchOptions } from './launchApp';
import { locators } from './locators';

export const numbered = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => `line ${from + index}\r\n`).join('');

/** The built app on its Terminal tab, with that screen's controls by name. */
export async function openTerminal(options?: LaunchOptions) {
  const app = await launchApp(options);
  const { page } = app;
  const { button, field } = locators(page);
  const show = () => page.getByRole('tab', { name: 'Terminal' }).click();
  const log = page.getByRole('log', { name: 'Traffic' });
  const input = field('Command');
  await show();

  return Object.assign(app, {
    button,
    field,
    show,
    log,
    input,
    async send(text: string) {
      await input.fill(text);
      await input.press('Enter');
    },
    /** The rows that are drawn, without their time stamps. */
    rows: async () =>
      (await log.getByRole('listitem').allTextContents()).map((row) =>
        row.replace(/^\S+ (\S+) +/, '$1 '),
      ),
    async record() {
      await button('Tools').click();
      await button('Record').click();
      await button('Finish recording').waitFor();
    },
    /** Ends the recording, and reads its file. */
    async finishRecording() {
      await button('Finish recording').click();
      await button(/^Share serial-/).waitFor();
      const folder = join(app.dataFolder, 'recordings');
      return readFileSync(join(folder, readdirSync(folder)[0]));
    },
  });
}
