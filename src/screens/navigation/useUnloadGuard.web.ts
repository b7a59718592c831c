import { useEffect } from 'react';

/** Has the browser ask before the page is closed or reloaded. */
export function useUnloadGuard(edited: boolean): void {
  useEffect(() => {
    if (!edited) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [edited]);
}
