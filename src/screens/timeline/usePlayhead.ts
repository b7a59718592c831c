import { useMemo } from 'react';
import { combine, type Changing } from '../../support/changing';
import { useChangingTopic } from '../useApi';
import type { Desk } from './desk';

export function usePlayhead(desk: Desk): Changing<{ atMs: number; isPlaying?: boolean }> {
  const told = useChangingTopic('timeline.playhead', desk.id);
  return useMemo(
    () =>
      combine(desk.heldMs, told, (heldMs, playhead) => ({
        atMs: heldMs ?? playhead?.atMs ?? 0,
        isPlaying: playhead?.isPlaying,
      })),
    [desk, told],
  );
}
