import { atom, useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';
import { useEngine } from '../../useEngine';
import type { EditorProps } from '../editor/useSelection';

/** About as many as can be told apart across a phone. */
const PAGE_STEPS = 60;

interface Zoom {
  fromIndex: number;
  toIndex: number;
  /** Null when the whole sequence fits one page. */
  zoom: { on: boolean; toggle(): void } | null;
}

/** Zoomed in, the plot shows the page of steps that is playing, or else the selected step's. */
export function useZoom({ sequence: { id, steps }, selection }: EditorProps): Zoom {
  const { statesAtom } = useEngine().player;
  const [wanted, setWanted] = useState(false);
  const isLong = steps.length > PAGE_STEPS;
  const on = wanted && isLong;
  const selected = selection.index ?? 0;
  const fromAtom = useMemo(
    () =>
      atom((get) => {
        if (!on) return 0;
        const index = Math.max(0, get(statesAtom)[id]?.stepIndex ?? selected);
        return index - (index % PAGE_STEPS);
      }),
    [statesAtom, id, on, selected],
  );
  const fromIndex = useAtomValue(fromAtom);
  return {
    fromIndex,
    toIndex: on ? Math.min(steps.length, fromIndex + PAGE_STEPS) : steps.length,
    zoom: isLong ? { on, toggle: () => setWanted(!on) } : null,
  };
}
