import { useAtomValue } from 'jotai';
import { useEngine } from '../useEngine';
import { useVirtualBoard } from './useVirtualBoard';

/** Never beside a real device: its horns would look like that device's. */
export function useBoardInView(): boolean {
  const { device } = useAtomValue(useEngine().connection.sessionAtom);
  return useVirtualBoard('pluggedIn') && (device?.isVirtual ?? true);
}
