import { useDeferredValue, type ReactNode } from 'react';

/** Mounts a screen in a render that gives way to moves, which share its thread on a phone. */
export function InSlices({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
