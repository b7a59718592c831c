import { useEffect, useState } from 'react';

/** What opened each open dialog or screen, the newest first. */
let openers: HTMLElement[] = [];

/**
 * When the caller goes, the focus returns to the control that opened it or, if that went with its
 * menu, to the one that opened the menu.
 */
export function useReturnFocus(): void {
  const [chain] = useState(() => [document.activeElement as HTMLElement, ...openers]);
  useEffect(() => {
    openers = chain;
    return () => {
      openers = chain.slice(1).filter((opener) => opener.isConnected);
      chain
        .find((opener) => opener.isConnected && opener !== document.body)
        ?.focus({ preventScroll: true });
    };
  }, [chain]);
}
