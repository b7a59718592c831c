import { useAtomValue } from 'jotai';
import { useTopicFor } from '../useApi';
import type { Desk } from './desk';

/** It renders at every frame of a run or a scrub, so only small parts use it. */
export function usePlayheadMs(desk: Desk): number {
  const atMs = useTopicFor('timeline.playhead', desk.id)?.atMs ?? 0;
  return useAtomValue(desk.heldMs) ?? atMs;
}
