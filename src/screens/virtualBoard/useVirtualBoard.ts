import { useSyncExternalStore } from 'react';
import type { VirtualBoardStatus } from '../../ports/virtualBoard';
import { useEngine } from '../useEngine';

/** One field, so that a horn starting to turn renders only what draws it. */
export function useVirtualBoard<Field extends keyof VirtualBoardStatus>(
  field: Field,
): VirtualBoardStatus[Field] {
  const { virtualBoard } = useEngine().ports;
  return useSyncExternalStore(virtualBoard.onChange, () => virtualBoard.status()[field]);
}
