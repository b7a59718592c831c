import { launchControl, type App, type Options } from './launchControl';
import { named, shown } from './screenActions';

export const waitUntilListening = (app: App) => shown(app, /^Listening on port/).waitFor();

/** The app on its Remote tab, with the UDP server switched on there. */
export async function launchListening(options?: Options) {
  const app = await launchControl(options);
  await app.openTab('Remote');
  await app.toggle('UDP server').click();
  await waitUntilListening(app);
  return app;
}

export async function expectCounters(app: App, counters: Record<string, number>) {
  for (const [label, count] of Object.entries(counters)) {
    await named(app, 'group', `${label} ${count}`).waitFor();
  }
}
