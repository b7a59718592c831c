import { useAtomValue } from 'jotai';
import { useCore } from '../useCore';

export const useConnected = (): boolean =>
  useAtomValue(useCore().connection.sessionAtom).state === 'connected';
