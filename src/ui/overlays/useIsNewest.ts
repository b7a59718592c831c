import { useAtom, type PrimitiveAtom } from 'jotai';
import { useId, useLayoutEffect } from 'react';
import { useIsShown } from '../layout/useIsShown';

/** Of all who share `rivalsAtom`, true for the one that came into view last. */
export function useIsNewest(rivalsAtom: PrimitiveAtom<string[]>): boolean {
  const id = useId();
  const isShown = useIsShown();
  const [rivals, setRivals] = useAtom(rivalsAtom);
  useLayoutEffect(() => {
    if (!isShown) return;
    setRivals((ids) => [...ids, id]);
    return () => setRivals((ids) => ids.filter((other) => other !== id));
  }, [id, isShown, setRivals]);
  return rivals.at(-1) === id;
}
