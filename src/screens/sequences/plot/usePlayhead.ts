import { useEffect, useState } from 'react';
import { useCore } from '../../useCore';

/** The playhead in whole units of `unitMs`. Only its caller renders, and only when that changes. */
export function usePlayhead(id: string, unitMs: number): number {
  const { player } = useCore();
  const [units, setUnits] = useState(0);
  useEffect(() => {
    let frame: number;
    function read(): void {
      const playheadMs = player.playheadMs(id);
      if (playheadMs !== null) setUnits(Math.round(playheadMs / unitMs));
      frame = requestAnimationFrame(read);
    }
    read();
    return () => cancelAnimationFrame(frame);
  }, [player, id, unitMs]);
  return units;
}
