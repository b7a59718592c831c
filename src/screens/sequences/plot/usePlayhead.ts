import { useEffect, useState } from 'react';
import { useEngine } from '../../useEngine';

/** The playhead in milliseconds, to the nearest `unitMs`. Only its caller renders, and only when that changes. */
export function usePlayhead(id: string, unitMs: number): number {
  const { player } = useEngine();
  const [atMs, setAtMs] = useState(0);
  useEffect(() => {
    let frame: number;
    function read(): void {
      const playheadMs = player.playheadMs(id);
      if (playheadMs !== null) setAtMs(Math.round(playheadMs / unitMs) * unitMs);
      frame = requestAnimationFrame(read);
    }
    read();
    return () => cancelAnimationFrame(frame);
  }, [player, id, unitMs]);
  return atMs;
}
