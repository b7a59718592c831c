import { range } from 'es-toolkit/math';
import { useEffect, useMemo, useState } from 'react';

/** Each item of the list is a window of this many steps, which it asks the engine for. */
export const WINDOW_STEPS = 10;
/** FlashList places all new items at once. More than this would make a phone's moves late. */
const ADDED_A_FRAME = 1500;

interface Windows {
  /** The index of each one's first step. */
  windows: number[];
  /** The list has them all, and can scroll to any. */
  loaded: boolean;
  onLoad(): void;
}

export function useWindows(stepCount: number): Windows {
  // FlashList places the rest by the height of those that it has measured, so it gets one first.
  const [mostCount, setMostCount] = useState(1);
  const isGrowing = mostCount > 1 && mostCount * WINDOW_STEPS < stepCount;
  useEffect(() => {
    if (!isGrowing) return;
    const frame = requestAnimationFrame(() => setMostCount(mostCount + ADDED_A_FRAME));
    return () => cancelAnimationFrame(frame);
  }, [isGrowing, mostCount]);

  const count = Math.min(mostCount, Math.ceil(stepCount / WINDOW_STEPS));
  return {
    windows: useMemo(() => range(0, count * WINDOW_STEPS, WINDOW_STEPS), [count]),
    loaded: mostCount > 1 && !isGrowing,
    onLoad: () => setMostCount(ADDED_A_FRAME),
  };
}
