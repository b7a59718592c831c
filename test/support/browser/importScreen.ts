import type { Page } from 'playwright-core';
import { locators } from './locators';

export const button = (page: Page, name: string | RegExp) => locators(page).button(name);

export async function openImport(page: Page) {
  await button(page, /^Settings:/).click();
  await button(page, /^Import a file/).click();
}

/** Answers the picker with a path, or with a file's name and text. */
export async function pickFile(
  page: Page,
  name: string,
  text?: string,
  key: string | RegExp = /^(Choose a|Change) file$/,
) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, key).click();
  const file =
    text === undefined ? name : { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
  await (await choosing).setFiles(file);
}

export async function confirmImport(page: Page) {
  await button(page, 'Import').last().click();
  await page.getByText(/^Imported /).waitFor();
}
