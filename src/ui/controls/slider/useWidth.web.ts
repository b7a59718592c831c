import type { RefObject } from 'react';

/** Measures only when asked: `onLayout` would make the browser lay out the rows out of view. */
export const useWidth = (view: RefObject<HTMLElement>): [object, () => number] => [
  {},
  () => view.current.offsetWidth,
];
