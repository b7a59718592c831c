import { chromium } from 'playwright-core';
import { launchOptions } from './chromium';

/** Jest runs this once, and its workers inherit the address. */
export default async function startChromium() {
  globalThis.sharedChromium = await chromium.launchServer({
    ...launchOptions(),
    host: '127.0.0.1',
  });
  process.env.SHARED_CHROMIUM = globalThis.sharedChromium.wsEndpoint();
}
