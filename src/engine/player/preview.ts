import type { Pose } from '../../model/poses/pose';
import { SEQUENCE_GONE } from '../../model/sequences/sequence';
import { curveOf, type Curve } from '../../model/timeline/curve';
import type { Cancel } from '../../support/cancel';
import { createListeners } from '../../support/listeners';
import { DONE, refuse, type Result } from '../../support/result';
import { stageOf, type Context } from '../context';
import { SCREENS, type Input } from '../motion/inputs';
import { READY_CHECK_MS } from './curvePlayback';
import type { Speaker } from '../sound/createSpeaker';

interface Showing {
  id: string;
  atMs(): number;
  curve: Curve;
  cancels: Cancel[];
}

/** Plays a sequence for the drawing and the speaker alone, while there is no device to play it on. */
export type Preview = ReturnType<typeof createPreview>;

export function createPreview(context: Context, speaker: Speaker) {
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
    if (!sequence) return SEQUENCE_GONE;
    if (connection.isConnected()) return refuse('the drawing is following the device');
    end();
    const { loops = false, speed = 1 } = sequence;
    const curve = curveOf(sequence, stageOf(context), loops);
    const conductor = speaker.conductorOf(sequence);
    /** When this pass began, or would have. Null until its sound is ready. */
    let startMs: number | null = null;
    let cancelTimer: Cancel;

    function beginPass(passFromMs: number): void {
      if (conductor?.isReady() === false) {
        cancelTimer = clock.at(clock.nowMs() + READY_CHECK_MS, () => beginPass(passFromMs));
        return;
      }
      startMs = clock.nowMs() - passFromMs / speed;
      conductor?.start(passFromMs, speed);
      cancelTimer = clock.at(
        startMs + (curve.durationMs || 1) / speed,
        loops ? () => beginPass(0) : end,
      );
    }

    const onReleased = (isGone: (input: Input) => boolean): void => void (isGone(SCREENS) && end());
    beginPass(fromMs);
    motion.events.on('halted', end);
    motion.events.on('released', onReleased);
    showing = {
      id,
      curve,
      atMs: () =>
        startMs === null
          ? fromMs
          : Math.max(0, conductor?.positionMs() ?? (clock.nowMs() - startMs) * speed),
      cancels: [
        () => motion.events.off('halted', end),
        () => motion.events.off('released', onReleased),
        atoms.sub(connection.sessionAtom, end),
        atoms.sub(library.sequences.atom, end),
        () => cancelTimer(),
        () => conductor?.stop(),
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
