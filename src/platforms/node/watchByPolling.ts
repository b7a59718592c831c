import type { Cancel } from '../../ports/cancel';

export interface Watch {
  subscribe(listener: () => void): Cancel;
}

/** Tells listeners when `read` gives a new answer, and after its first. It rests while none listen. */
export function watchByPolling(intervalMs: number, read: () => Promise<unknown>): Watch {
  const listeners = new Set<() => void>();
  let isPolling = false;
  let lastAnswer: string | null = null;

  async function poll(): Promise<void> {
    const answer = JSON.stringify(await read());
    const hasChanged = answer !== lastAnswer;
    lastAnswer = answer;
    pollLater();
    if (hasChanged) [...listeners].forEach((listener) => listener());
  }

  function pollLater(): void {
    isPolling = listeners.size > 0;
    if (isPolling) setTimeout(() => void poll(), intervalMs).unref();
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      // What the newcomer has seen is unknown, so it is told to look again.
      lastAnswer = null;
      if (!isPolling) pollLater();
      return () => void listeners.delete(listener);
    },
  };
}
