import { watchForSuspension } from '../../ports/suspension';
import { createNodeClock } from './clock';

const SUSPENDED_MS = 1000;
/** More than a socket can hold, so that a flood cannot keep the backlog from ending. */
const MOST_WAITING = 1000;

/** Tells the messages that waited in a socket while the process was suspended from fresh ones. */
export function watchBacklog(): { isStale(): boolean; end(): void } {
  /** Null once the backlog has been read. */
  let staleCount: number | null = null;

  /** The backlog ends with the first turn of the event loop that reads nothing. */
  function awaitQuietTurn(lastCount: number | null): void {
    if (staleCount === null) return;
    if (staleCount === lastCount || staleCount > MOST_WAITING) staleCount = null;
    else setImmediate(awaitQuietTurn, staleCount);
  }

  const { check, end } = watchForSuspension(createNodeClock(), SUSPENDED_MS, () => {
    staleCount = 0;
    setImmediate(awaitQuietTurn, null);
  });

  return {
    isStale() {
      check();
      if (staleCount !== null) staleCount++;
      return staleCount !== null;
    },
    end,
  };
}
