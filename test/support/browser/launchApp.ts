import type { BrowserContextOptions } from 'playwright-core';
import { axeViolations, openBrowser } from './chromium';
import { createBench, type BenchOptions } from '../real/createBench';
import { startCli } from '../real/runCli';

export { DESKTOP, PHONE } from './chromium';
export { cleanUp } from '../cleanUp';
export { waitFor } from '../waitFor';

export interface LaunchOptions extends BenchOptions {
  /** Playwright's context options, such as `viewport`, `colorScheme` and `hasTouch`. */
  browser?: BrowserContextOptions;
  /** False returns without waiting for the bar to say Connected. */
  connected?: boolean;
}

/** The built `servo-terminal app`, with no page open. */
export async function startApp(flags: string[]) {
  const host = startCli(['app', '--no-open', '--http-port', '0', ...flags]);
  const [, url] = await host.waitForOutput(/^(http:\S+)\n/);
  return { host, url };
}

/**
 * The built app in Chromium, on a real serial line and an empty data folder. Jest undoes it after
 * each test, and fails the test if the page had an error; a benchmark calls `cleanUp`.
 */
export async function launchApp(options: LaunchOptions = {}) {
  const bench = await createBench(options);
  const [started, { context, pageErrors }] = await Promise.all([
    startApp(bench.flags),
    openBrowser(options.browser),
  ]);
  const page = await context.newPage();

  const waitUntilConnected = () =>
    page
      .getByText(/^Connected\b/)
      .locator('visible=true')
      .first()
      .waitFor();

  async function visit() {
    await page.goto(app.url);
    if (options.connected !== false) await waitUntilConnected();
    await page.locator('[aria-busy]').first().waitFor({ state: 'detached' });
  }

  const app = {
    ...bench,
    ...started,
    context,
    page,
    pageErrors,
    waitUntilConnected,
    axeViolations: () => axeViolations(page),
    /** Ends the host and starts another on the same folder and line. `page` stays valid. */
    async restart(signal: NodeJS.Signals = 'SIGTERM') {
      await app.host.stop(signal);
      Object.assign(app, await startApp(bench.flags));
      await visit();
    },
  };
  await visit();
  return app;
}

export type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;
