import { useCallback } from 'react';
import type { Result } from '../../../support/result';
import { useApi } from '../../useApi';
import type { EditorProps } from '../editor/editorProps';

/** Selects the steps from one index through another. */
export function useSelectIndexes(
  id: string,
  select: EditorProps['select'],
): (first: number, last: number) => Promise<Result<unknown>> {
  const { sequences } = useApi();
  return useCallback(
    async (first, last) => {
      const range = await sequences.rangeAt(id, first, last);
      if (range.ok) select(range.value.stepId, range.value.throughId);
      return range;
    },
    [sequences, id, select],
  );
}
