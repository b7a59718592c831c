import type { Cancel } from '../../support/cancel';
import { createListeners } from '../../support/listeners';

/** Tells listeners when `read` gives a new answer, and after its first. It rests while none listen. */
export function watchByPolling(
  intervalMs: number,
  read: () => Promise<unknown>,
): (listener: () => void) => Cancel {
  const listeners = createListeners();
  let isPolling = false;
  let lastAnswer: string | null = null;

  async function poll(): Promise<void> {
    // A failure counts as an answer: listeners who ask again will meet it, and report it.
    const answer = JSON.stringify(await read().catch(String));
    const hasChanged = answer !== lastAnswer;
    lastAnswer = answer;
    pollLater();
    if (hasChanged) listeners.notify();
  }

  function pollLater(): void {
    isPolling = listeners.any();
    if (isPolling) setTimeout(() => void poll(), intervalMs).unref();
  }

  return (listener) => {
    const cancel = listeners.add(listener);
    // What the newcomer has seen is unknown, so it is told to look again.
    lastAnswer = null;
    if (!isPolling) pollLater();
    return cancel;
  };
}
