import type { RefObject } from 'react';
import { useLiveValue, type Live, type Plain } from './live';

/** What a browser can write straight to an element. */
export type LiveProps = Partial<Record<'children' | 'value' | `aria-${string}`, Plain>>;

/** The props that follow a live value, to be spread on `element`. */
export function useLiveProps<Value extends Plain, Props extends LiveProps>(
  _element: RefObject<unknown>,
  live: Live<Value>,
  toProps: (value: Value) => Props,
): Props {
  return toProps(useLiveValue(live));
}
