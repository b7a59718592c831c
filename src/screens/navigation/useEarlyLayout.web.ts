import { useEffect, useRef, type Ref } from 'react';

/** Lays out a hidden tab in idle time, once React has rendered it, so its first visit is quick. */
export function useEarlyLayout(): Ref<HTMLElement> {
  const tab = useRef<HTMLElement>(null);
  useEffect(() => {
    // Safari has no idle time to offer.
    if (!('requestIdleCallback' in window)) return;
    let request = requestIdleCallback(function layOut() {
      const screen = tab.current?.querySelector('div');
      if (!screen) return void (request = requestIdleCallback(layOut));
      // React hid it, but so does the tab's own style.
      screen.style.removeProperty('display');
      screen.getBoundingClientRect();
    });
    return () => cancelIdleCallback(request);
  }, []);
  return tab;
}
