import { useState } from 'react';
import type { Sequence } from '../../../model/sequence';

export interface Selection {
  /** Null when no step is selected. */
  index: number | null;
  /** New with each `select`, so that the list shows the step again even if it is the same one. */
  request: object;
  select(index: number | null): void;
}

/** An undo or a deletion that takes the selected step away selects the last one. */
export function useSelection(stepCount: number): Selection {
  const [request, setRequest] = useState<{ index: number | null }>({ index: null });
  const [select] = useState(() => (index: number | null) => setRequest({ index }));
  const { index } = request;
  return {
    index: index === null || stepCount === 0 ? null : Math.min(index, stepCount - 1),
    request,
    select,
  };
}

export interface EditorProps {
  sequence: Sequence;
  selection: Selection;
}
