import { useSyncExternalStore } from 'react';
import type { VirtualBoardStatus } from '../../ports/virtualBoard';
import { useCore } from '../useCore';

/** One field, so that a horn starting to turn renders only what draws it. */
export function useVirtualBoard<Field extends keyof VirtualBoardStatus>(
  field: Field,
): VirtualBoardStatus[Field] {
  const { virtualBoard } = useCore().ports;
  return useSyncExternalStore(virtualBoard.onChange, () => virtualBoard.status()[field]);
}
