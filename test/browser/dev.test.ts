import { once } from 'node:events';
import { WebSocket } from 'ws';
import { SOCKET_PATH } from '../../src/client/protocol';
import { openBrowser } from '../support/browser/chromium';
import { onCleanUp } from '../support/cleanUp';
import { startCli } from '../support/real/runCli';
import { temporaryFolder } from '../support/real/temporaryFolder';

/** Vite prepares the libraries during the first load. */
const FIRST_LOAD_MS = 180_000;

test(
  'npm run dev shows the app on the virtual board, and lets no other site reach it',
  async () => {
    const script = { path: 'scripts/dev.ts', nodeArgs: ['--import', 'tsx'] };
    const dev = startCli(['--data', temporaryFolder()], { ...script, env: { BROWSER: 'none' } });
    // Killed outright, it would leave its engine running.
    onCleanUp(() => dev.stop());
    const [url] = await dev.waitForOutput(/^http\S+/m);
    const page = await (await openBrowser()).context.newPage();
    page.setDefaultTimeout(FIRST_LOAD_MS);
    await page.goto(url);
    await page.getByText('Connected', { exact: true }).waitFor();

    const otherName = `other.example:${new URL(url).port}`;
    for (const headers of [{}, { Host: otherName }]) {
      const options = { origin: `http://${otherName}`, headers };
      const socket = new WebSocket(new URL(SOCKET_PATH, url), options);
      await expect(once(socket, 'open')).rejects.toThrow('Unexpected server response');
    }
    expect((await fetch(url, { headers: { 'Sec-Fetch-Site': 'cross-site' } })).status).toBe(403);
  },
  FIRST_LOAD_MS,
);
