import { atom, useAtomValue, useSetAtom, type PrimitiveAtom } from 'jotai';
import { useId, useLayoutEffect, useMemo } from 'react';
import { useIsShown } from '../layout/useIsShown';

/** Of all who share `rivalsAtom`, true for the one that came into view last. */
export function useIsNewest(rivalsAtom: PrimitiveAtom<string[]>): boolean {
  const id = useId();
  const isShown = useIsShown();
  const setRivals = useSetAtom(rivalsAtom);
  useLayoutEffect(() => {
    if (!isShown) return;
    setRivals((ids) => [...ids, id]);
    return () => setRivals((ids) => ids.filter((other) => other !== id));
  }, [id, isShown, setRivals]);
  return useAtomValue(
    useMemo(() => atom((get) => get(rivalsAtom).at(-1) === id), [id, rivalsAtom]),
  );
}
