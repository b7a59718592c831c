import type { Cancel } from '../../ports/cancel';

export function createListeners(): { add(listener: () => void): Cancel; notify(): void } {
  const listeners = new Set<() => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify: () => [...listeners].forEach((listener) => listener()),
  };
}
