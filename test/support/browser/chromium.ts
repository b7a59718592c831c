import axe from 'axe-core';
import { buffer } from 'node:stream/consumers';
import { chromium, type BrowserContextOptions, type Download, type Page } from 'playwright-core';
import { findProgram } from '../../../scripts/programs';
import { onCleanUp } from '../cleanUp';

export const PHONE = { width: 360, height: 740 };
export const DESKTOP = { width: 1280, height: 800 };

export function launchOptions() {
  const executablePath = findProgram('chromium');
  if (!executablePath) throw new Error('Chromium is needed. Run `npm test`, or set CHROMIUM.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

/**
 * A profile of its own at phone size, in the tests' one Chromium. A benchmark gets a new Chromium.
 * An error on any of its pages fails the clean-up.
 */
export async function openBrowser(options: BrowserContextOptions = {}) {
  const shared = process.env.SHARED_CHROMIUM;
  const browser = await (shared ? chromium.connect(shared) : chromium.launch(launchOptions()));
  const pageErrors: string[] = [];
  onCleanUp(async () => {
    const errors = [...pageErrors];
    await browser.close();
    if (errors.length > 0) throw new Error(`The page reported:\n${errors.join('\n')}`);
  });

  const context = await browser.newContext({
    viewport: PHONE,
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  context.setDefaultTimeout(20_000);
  context.on('weberror', (event) => pageErrors.push(event.error().stack ?? event.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error') pageErrors.push(message.text());
  });
  return { context, pageErrors };
}

/** In a shared browser a download has no path. */
export const bytesOf = async (download: Download) => buffer(await download.createReadStream());

/** One line for each element that breaks one of axe's rules. */
export async function axeViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
