import { useEffect, useRef } from 'react';
import type { ValueOf } from '../../../client/types';
import { showToast } from '../../../ui';
import { useApi, useTopic } from '../../useApi';
import { countOf } from '../../wording';

export type Take = NonNullable<ValueOf<'timeline.take'>>;

/** The take that is under way in that sequence. */
export const useTake = (id: string): Take | null =>
  useTopic('timeline.take', (take) => (take?.sequenceId === id ? take : null));

/** Says what a take gave, however it ended. */
export function useTakeToast(id: string): void {
  const { undo } = useApi().sequences;
  const { number, keyCount } = useTopic('timeline.lastTake');
  const told = useRef(number);
  useEffect(() => {
    if (told.current === number) return;
    told.current = number;
    if (keyCount === 0) showToast('No armed lane was moved, so nothing changed');
    else
      showToast(`Recorded ${countOf(keyCount, 'key')}`, { label: 'Undo', onPress: () => undo(id) });
  }, [id, number, keyCount, undo]);
}
