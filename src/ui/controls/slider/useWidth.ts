import { useRef, type RefObject } from 'react';
import type { ViewProps } from 'react-native';

/** Props for a view, and a function that gives its width in dp, or 0 before it has one. */
export function useWidth(_view: RefObject<unknown>): [ViewProps, () => number] {
  const widthDp = useRef(0);
  return [
    { onLayout: ({ nativeEvent }) => (widthDp.current = nativeEvent.layout.width) },
    () => widthDp.current,
  ];
}
