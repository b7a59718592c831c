import type { Cancel } from './cancel';

export interface Listeners {
  add(listener: () => void): Cancel;
  any(): boolean;
  notify(): void;
}

export function createListeners(): Listeners {
  const listeners = new Set<() => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    any: () => listeners.size > 0,
    notify() {
      if (listeners.size > 0) for (const listener of [...listeners]) listener();
    },
  };
}
