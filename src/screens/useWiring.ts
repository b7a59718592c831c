import { useMemo } from 'react';
import { buildWiring, type Wiring } from '../model/wiring';
import { useTopic } from './useApi';

export function useWiring(): Wiring {
  const { board, joints } = useTopic('joints.wiring');
  return useMemo(() => buildWiring(board, joints), [board, joints]);
}
