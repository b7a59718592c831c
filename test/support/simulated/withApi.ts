import { openPage } from './openPage';
import { startSimulatedApp } from './simulatedApp';

/** The simulated app, with the commands of one page. */
export async function startWithApi(options?: Parameters<typeof startSimulatedApp>[0]) {
  const app = await startSimulatedApp(options);
  return {
    ...app,
    ...openPage(app),
    /** The lines that are written in the ten seconds from `act` on. */
    async linesOf(act: () => unknown) {
      app.line.take();
      await act();
      await app.clock.advance(10_000);
      return app.line.lines();
    },
  };
}
