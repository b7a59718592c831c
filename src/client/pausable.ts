import type { Cancel } from '../support/cancel';
import { createListeners } from '../support/listeners';
import type { Client } from './createClient';

/** The same client with a switch of its own, for a part of the app that can go out of sight. */
export function pausable(client: Omit<Client, 'setPaused'>): Client {
  const switches = createListeners();
  let isPaused = false;

  return {
    ...client,

    follow(name, argument, listener) {
      const start = (): Cancel | null =>
        isPaused ? null : client.follow(name, argument, listener);
      let cancel = start();
      const forget = switches.add(() => {
        cancel?.();
        cancel = start();
        // Another follower may have been told of a change meanwhile.
        if (cancel && client.read(name, argument) !== undefined) listener();
      });
      return () => {
        forget();
        cancel?.();
      };
    },

    setPaused(paused) {
      if (paused === isPaused) return;
      isPaused = paused;
      switches.notify();
    },
  };
}
