import { useAtomValue } from 'jotai';
import { useCore } from '../useCore';
import { useVirtualBoard } from './useVirtualBoard';

/** Never beside a real device: its horns would look like that device's. */
export function useBoardInView(): boolean {
  const { device } = useAtomValue(useCore().connection.sessionAtom);
  return useVirtualBoard('pluggedIn') && (device?.isVirtual ?? true);
}
