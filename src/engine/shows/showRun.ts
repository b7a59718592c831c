import type { Cancel } from '../../support/cancel';
import { DONE, type Result } from '../../support/result';
import type { Context } from '../context';
import type { Poses } from '../library/poses/createPoses';
import type { Player } from '../player/createPlayer';
import type { RunEnd, RunPlan } from '../player/runs';
import type { Servos } from '../servos/createServos';
import type { Speaker } from '../sound/createSpeaker';
import type { Cue, Cues } from './cues';
import { startIdling } from './idling';

/** What carries out the cues. */
export interface Features {
  player: Player;
  poses: Poses;
  servos: Servos;
  speaker: Speaker;
}

interface Setup extends Pick<RunPlan, 'starter' | 'joints'> {
  onCue(cue: Cue): void;
  onEnded(end: RunEnd): void;
}

export type ShowRun = ReturnType<typeof createShowRun>;

/** One run of a show. Between its sequences it owns their joints itself, and ends if one is taken. */
export function createShowRun(context: Context, { player, poses, servos }: Features, setup: Setup) {
  const { clock, joints, runs } = context;
  let cues: Cues;
  let present: Cue | null = null;
  const underWay: Cancel[] = [];
  const parent = runs.openParent({
    ...setup,
    onEnded(end) {
      leaveCue();
      setup.onEnded(end);
    },
  });
  const starter = parent.input;

  function leaveCue(): void {
    present = null;
    parent.endChildren();
    underWay.splice(0).forEach((cancel) => cancel());
  }

  function advanceAt(dueMs: number): Result {
    underWay.push(clock.at(dueMs, () => advance(dueMs)));
    return DONE;
  }

  function begin(cue: Cue, dueMs: number): Result {
    function onEnded(end: RunEnd, endMs: number): void {
      if (cue === present) void (end === 'done' ? advanceAt(endMs) : parent.end(end));
    }

    switch (cue.kind) {
      case 'play':
        return player.play(cue.sequenceId, { starter, dueMs, onEnded, takesOver: true });
      case 'park':
        return poses.goTo(cue.poseId, { starter, onEnded });
      case 'relax': {
        const relaxed = joints.wiring().profile.canRelax ? servos.relax(null, starter) : DONE;
        return relaxed.ok ? advanceAt(dueMs) : relaxed;
      }
      default:
        for (const idle of cue.idles)
          underWay.push(startIdling(context, player, { ...idle, untilMs: cue.untilMs, starter }));
        return advanceAt(cue.untilMs);
    }
  }

  function advance(dueMs: number): Result {
    leaveCue();
    const next = cues.next(dueMs);
    if (next.done) {
      parent.end('done');
      return DONE;
    }
    present = next.value;
    setup.onCue(present);
    const begun = begin(present, dueMs);
    if (!begun.ok) parent.end(begun);
    return begun;
  }

  return {
    /** Drops whatever it was doing. The result is that of the first cue. */
    follow(next: Cues): Result {
      cues = next;
      return advance(clock.nowMs());
    },
    end: (): void => parent.end('ended'),
  };
}
