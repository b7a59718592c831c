import { useEffect } from 'react';
import { useLatest } from '../basics/useLatest';

/** What Back can close, the topmost last. The page's history has an entry for each. */
const closers: (() => void)[] = [];

const readDepth = (): number => (history.state as number | null) ?? 0;
let depth = readDepth();

addEventListener('popstate', () => {
  const wentBack = readDepth() < depth;
  depth = readDepth();
  if (!wentBack) return;
  if (depth < closers.length) closers.at(-1)!();
  // That entry was left by something that was closed in another way.
  else history.back();
});

/** The browser's Back calls the newest `onBack`, and leaves the app only when there is none. */
export function useBrowserBack(onBack: () => void, isWanted = true): void {
  const back = useLatest(onBack);
  useEffect(() => {
    if (!isWanted) return;
    const close = (): void => back.current();
    closers.push(close);
    while (depth < closers.length) history.pushState(++depth, '');
    return () => void closers.splice(closers.indexOf(close), 1);
  }, [back, isWanted]);
}
