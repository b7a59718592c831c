import { useAtomValue } from 'jotai';
import { useEngine } from '../useEngine';

export const useConnected = (): boolean =>
  useAtomValue(useEngine().connection.sessionAtom).state === 'connected';
