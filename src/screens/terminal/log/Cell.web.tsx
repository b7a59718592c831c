import { useLayoutEffect, type ReactElement, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';
import { PlainView } from '../../../ui';

export const placedAt = new WeakMap<Element, number>();

interface CellProps extends ViewProps {
  index: number;
  ref: RefObject<View & Element>;
}

/** FlashList reuses its cells in any order, but a mouse selects, and a reader reads, in the document's. */
export function Cell({ index, ref, ...rest }: CellProps): ReactElement {
  useLayoutEffect(() => {
    const cell = ref.current;
    const list = cell.parentElement!;
    placedAt.set(cell, index);
    const next = [...list.children].find((other) => (placedAt.get(other) ?? -1) > index) ?? null;
    list.insertBefore(cell, next);
    list.role = 'list';
  }, [index, ref]);
  return <PlainView ref={ref} {...rest} />;
}
