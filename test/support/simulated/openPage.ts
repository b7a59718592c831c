import { openSession } from '../../../src/api/session';
import { createClient } from '../../../src/client/createClient';
import type { SimulatedApp } from './simulatedApp';

/** A client of the simulated app, as a screen is. */
export function openPage({ engine, clock }: SimulatedApp) {
  const { api, follow, read } = createClient((deliver) => openSession(engine, deliver));
  return {
    api,
    /** Follows a topic for one frame. */
    async look(name, argument) {
      const cancel = follow(name, argument, () => {});
      await clock.advance(20);
      const value = read(name, argument);
      cancel();
      return value;
    },
  };
}
