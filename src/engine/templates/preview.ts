import type { Pose } from '../../model/pose';
import { curveOf, type Curve } from '../../model/timeline/curve';
import type { Cancel } from '../../support/cancel';
import { createListeners } from '../../support/listeners';
import { DONE, refuse, type Result } from '../../support/result';
import { stageOf, type Context } from '../context';

interface Showing {
  id: string;
  atMs(): number;
  curve: Curve;
  cancels: Cancel[];
}

/** Plays a sequence for the drawing alone, while there is no device to play it on. */
export type Preview = ReturnType<typeof createPreview>;

export function createPreview(context: Context) {
  const { clock, atoms, library, connection, motion } = context;
  const changes = createListeners();
  let showing: Showing | null = null;

  function end(): void {
    showing?.cancels.forEach((cancel) => cancel());
    showing = null;
    changes.notify();
  }

  function start(id: string, fromMs = 0): Result {
    const sequence = library.sequences.find(id);
    if (!sequence) return refuse('that sequence no longer exists');
    if (connection.isConnected()) return refuse('the drawing is following the device');
    end();
    const { loops = false, speed = 1 } = sequence;
    const curve = curveOf(sequence, stageOf(context), loops);
    const startMs = clock.nowMs() - fromMs / speed;
    motion.events.on('halted', end);
    showing = {
      id,
      curve,
      atMs() {
        const playedMs = (clock.nowMs() - startMs) * speed;
        return loops ? playedMs % (curve.durationMs || 1) : playedMs;
      },
      cancels: [
        () => motion.events.off('halted', end),
        atoms.sub(connection.sessionAtom, end),
        atoms.sub(library.sequences.atom, end),
        ...(loops ? [] : [clock.at(startMs + curve.durationMs / speed, end)]),
      ],
    };
    changes.notify();
    return DONE;
  }

  return {
    start,
    end,
    onChange: changes.add,
    id: (): string | null => showing?.id ?? null,
    pose: (): Pose => showing?.curve.poseAt(showing.atMs()) ?? {},
    playheadMs: (id: string): number | null => (showing?.id === id ? showing.atMs() : null),
  };
}
