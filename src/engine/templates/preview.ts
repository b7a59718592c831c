import type { Pose } from '../../model/pose';
import { curveOf } from '../../model/timeline/curve';
import type { Cancel } from '../../support/cancel';
import { createListeners } from '../../support/listeners';
import { DONE, refuse, type Result } from '../../support/result';
import type { Context } from '../context';

interface Showing {
  id: string;
  pose(): Pose;
  cancels: Cancel[];
}

/** Plays a sequence for the drawing alone, while there is no device to play it on. */
export function createPreview({ clock, atoms, library, joints, connection, motion }: Context) {
  const changes = createListeners();
  let showing: Showing | null = null;

  function end(): void {
    showing?.cancels.forEach((cancel) => cancel());
    showing = null;
    changes.notify();
  }

  function start(id: string): Result {
    const sequence = library.sequences.find(id);
    if (!sequence) return refuse('that sequence no longer exists');
    if (connection.isConnected()) return refuse('the drawing is following the device');
    end();
    const { loops = false, speed = 1 } = sequence;
    const curve = curveOf(sequence, { wiring: joints.wiring() }, loops);
    const startMs = clock.nowMs();
    motion.events.on('halted', end);
    showing = {
      id,
      pose() {
        const playedMs = (clock.nowMs() - startMs) * speed;
        return curve.poseAt(loops ? playedMs % (curve.durationMs || 1) : playedMs);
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
    pose: (): Pose => showing?.pose() ?? {},
  };
}
