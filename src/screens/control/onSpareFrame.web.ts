const LONGEST_WAIT_MS = 50;

/** Waits for a frame with time to spare, in a browser that can tell. Safari cannot. */
export function onSpareFrame(task: () => void): void {
  requestAnimationFrame(() => {
    if ('requestIdleCallback' in window) requestIdleCallback(task, { timeout: LONGEST_WAIT_MS });
    else task();
  });
}
