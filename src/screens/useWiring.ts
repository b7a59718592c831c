import { useMemo } from 'react';
import { buildWiring, type Wiring } from '../model/wiring';
import { useTopic } from './useApi';

export function useWiring(): Wiring {
  const { board, joints, locked } = useTopic('joints.wiring');
  return useMemo(() => buildWiring(board, joints, locked), [board, joints, locked]);
}
