import { useEffect, useRef, type Ref } from 'react';

/** Lays out a hidden tab as soon as it has content, so that its first visit is quick. */
export function useEarlyLayout(hasContent: boolean): Ref<HTMLElement> {
  const tab = useRef<HTMLElement>(null);
  useEffect(() => {
    const timer = setTimeout(() => tab.current?.firstElementChild?.getBoundingClientRect());
    return () => clearTimeout(timer);
  }, [hasContent]);
  return tab;
}
