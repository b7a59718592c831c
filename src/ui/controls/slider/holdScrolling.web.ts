/**
 * Keeps the list around `element` still, until the result is called. Chromium then repaints only
 * the rows in view. A list whose scroll bar takes up room is left alone, since it would jump.
 */
export function holdScrolling(element: HTMLElement): (() => void) | undefined {
  let list = element.parentElement;
  while (list && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  if (!list || list.offsetWidth > list.clientWidth) return undefined;
  const { style } = list;
  style.overflowY = 'hidden';
  return () => void style.removeProperty('overflow-y');
}
