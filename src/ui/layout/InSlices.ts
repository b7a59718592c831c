import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

/** Any other update starts such a render again, so a busy screen could put it off for seconds. */
const LONGEST_WAIT_MS = 200;

/** Mounts a screen or dialog in a render that gives way to moves, which share a phone's thread. */
export function InSlices({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  const [isOverdue, setOverdue] = useState(false);
  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => setOverdue(true), LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);
  return (isReady || isOverdue) && children;
}
