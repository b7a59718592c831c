import type { RefObject } from 'react';
import { isAtom, useLiveEffect, useLiveReader, type Live, type Plain } from './live';
import type { LiveProps } from './useLiveProps';

function write(element: HTMLElement, name: string, text: string): void {
  if (name === 'children') {
    (element.firstChild as Text).data = text;
  } else if (name === 'value') {
    // Even the same text would move the cursor.
    if ((element as HTMLInputElement).value !== text) (element as HTMLInputElement).value = text;
  } else {
    element.setAttribute(name, text);
  }
}

/** A browser lays out and paints on the script's thread, so a change is spared its render. */
export function useLiveProps<Value extends Plain, Props extends LiveProps>(
  element: RefObject<HTMLElement>,
  live: Live<Value>,
  toProps: (value: Value) => Props,
): Props {
  useLiveEffect(live, (value) => {
    if (!isAtom(live)) return;
    for (const [name, text] of Object.entries(toProps(value))) {
      write(element.current, name, String(text));
    }
  });
  return toProps(useLiveReader(live)());
}
