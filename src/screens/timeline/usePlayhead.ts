import { useMemo } from 'react';
import { combine } from '../../support/changing';
import { useChanging } from '../../ui';
import { useChangingTopic } from '../useApi';
import type { Desk } from './desk';

/** It renders once for every frame of a run or a scrub, so only small parts use it. */
export function usePlayhead(desk: Desk): { atMs: number; isPlaying?: boolean } {
  const told = useChangingTopic('timeline.playhead', desk.id);
  const shown = useMemo(
    () =>
      combine(desk.heldMs, told, (heldMs, playhead) => ({
        atMs: heldMs ?? playhead?.atMs ?? 0,
        isPlaying: playhead?.isPlaying,
      })),
    [desk, told],
  );
  return useChanging(shown, (playhead) => playhead);
}
