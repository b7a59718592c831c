import type { Cancel } from '../support/cancel';
import { createListeners } from '../support/listeners';
import type { Client } from './createClient';

export function pausable(client: Omit<Client, 'setPaused' | 'branch'>): Client {
  const switches = createListeners();
  let isPaused = false;

  const own: Client = {
    ...client,
    branch: () => pausable(own),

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
  return own;
}
