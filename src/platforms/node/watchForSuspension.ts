const TICK_MS = 250;
/** A process that has not run for this long was suspended, and what waited for it is stale. */
const SUSPENDED_MS = 1000;
/** More than a socket can hold, so that a flood cannot keep the backlog from ending. */
const MOST_WAITING = 1000;

/** Tells the datagrams that waited in a socket while the process was suspended from fresh ones. */
export function watchForSuspension(): { isStale(): boolean; end(): void } {
  let ranAtMs = performance.now();
  /** Null once the backlog has been read. */
  let staleCount: number | null = null;

  /** The backlog ends with the first turn of the event loop that reads nothing. */
  function awaitQuietTurn(lastCount: number | null): void {
    if (staleCount === null) return;
    if (staleCount === lastCount || staleCount > MOST_WAITING) staleCount = null;
    else setImmediate(awaitQuietTurn, staleCount);
  }

  function noteRunning(): void {
    if (performance.now() - ranAtMs > SUSPENDED_MS) {
      staleCount = 0;
      setImmediate(awaitQuietTurn, null);
    }
    ranAtMs = performance.now();
  }
  const timer = setInterval(noteRunning, TICK_MS).unref();

  return {
    isStale() {
      noteRunning();
      if (staleCount !== null) staleCount++;
      return staleCount !== null;
    },
    end: () => clearInterval(timer),
  };
}
