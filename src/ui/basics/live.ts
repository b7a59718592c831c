import { atom, useAtomValue, useStore, type Atom } from 'jotai';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';

export type Plain = string | number | null | undefined;

/** A value or, where it can change in every frame, an atom of it. */
export type Live<Value extends Plain> = Value | Atom<Value>;

export const isAtom = <Value extends Plain>(live: Live<Value>): live is Atom<Value> =>
  typeof live === 'object' && live !== null;

const NOTHING = atom(null);

/** Renders again at each change. */
export function useLiveValue<Value extends Plain>(live: Live<Value>): Value {
  const followed = useAtomValue(isAtom(live) ? live : NOTHING);
  return (isAtom(live) ? followed : live) as Value;
}

/** For event handlers, which may have been rendered many changes ago. */
export function useLiveReader<Value extends Plain>(live: Live<Value>): () => Value {
  const store = useStore();
  return () => (isAtom(live) ? store.get(live) : live);
}

/** Runs after each render and at each change, with no render for the change. */
export function useLiveEffect<Value extends Plain>(
  live: Live<Value>,
  effect: (value: Value) => void,
): void {
  const store = useStore();
  const read = useLiveReader(live);
  const run = useRef(() => {});
  useLayoutEffect(() => {
    run.current = () => effect(read());
    run.current();
  });
  const [fault, setFault] = useState<{ error: unknown } | null>(null);
  const followed = isAtom(live) ? live : null;
  useLayoutEffect(() => {
    if (!followed) return;
    return store.sub(followed, () => {
      try {
        run.current();
      } catch (error) {
        // It belongs to the screen's error boundary, and must not reach whoever set the atom.
        setFault({ error });
      }
    });
  }, [store, followed]);
  if (fault) throw fault.error;
}

/** `derive` must keep its identity between renders. */
export function useDerived<From extends Plain, To extends Plain>(
  live: Live<From>,
  derive: (value: From) => To,
): Live<To> {
  return useMemo(
    () => (isAtom(live) ? atom((get) => derive(get(live))) : derive(live)),
    [live, derive],
  );
}
