import type { createStore } from 'jotai/vanilla';
import { isInFront, onReturnToFront } from './appFront';

type Store = ReturnType<typeof createStore>;

/**
 * The store as the screens get it: out of front, their news waits for the return. React Native
 * draws nothing then, but queues every render's changes, so a stream would fill memory.
 */
export function createScreenStore({ get, set, sub }: Store): Store {
  const waiting = new Set<() => void>();
  onReturnToFront(() => {
    for (const listener of waiting) {
      waiting.delete(listener);
      listener();
    }
  });
  return {
    get,
    set,
    sub(atom, listener) {
      const tell = (): void => listener();
      const unsubscribe = sub(atom, () => (isInFront() ? tell() : void waiting.add(tell)));
      return () => {
        waiting.delete(tell);
        unsubscribe();
      };
    },
  };
}
