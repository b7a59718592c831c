import { useRef } from 'react';

/** Measures only when asked: `onLayout` would make the browser lay out the rows out of view. */
export function useWidth(): [object, () => number] {
  const ref = useRef<HTMLElement>(null);
  return [{ ref }, () => ref.current?.offsetWidth ?? 0];
}
