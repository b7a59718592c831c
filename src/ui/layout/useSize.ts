import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, which is `guess` until it is laid out, and its `onLayout`. */
export function useSize(
  guess: Size = { width: 0, height: 0 },
): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(guess);
  // A screen that is covered has no width in a browser.
  return [size, ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)];
}
