import { atom } from 'jotai/vanilla';
import type { Move } from '../../model/commands/command';
import { targetOn, type Target } from '../../model/poses/pose';
import { DONE, ok, type Refusal, type Result } from '../../support/result';
import type { Basics } from '../context';
import type { Motion } from '../motion/createMotion';
import { comesFrom, type Input } from '../motion/inputs';
import { createPacer } from './pacer';

/**
 * `ended` is before its time, on request. `halted` is Stop or a lost device, and `released` the loss of
 * the input that started it.
 */
export type RunEnd = 'done' | 'ended' | 'taken' | 'halted' | 'released' | Refusal;

export type RunFrame = Result<Move & { lastsMs: number }> | 'pause';

export interface RunPlan {
  starter: Input;
  /** It owns them from its first frame on, also while paused, and ends when one is taken. */
  joints: readonly { channel: number }[];
  /** Each is asked for when it is due. */
  frames: Iterator<RunFrame>;
  mayShare?: boolean;
  /** It gives up a joint that is taken, and goes on with the rest. */
  givesWay?: boolean;
  /** When it should have begun, for one that follows another with no lateness adding up. */
  dueMs?: number;
  /** A frame was accepted, or the run was paused. */
  onChange(): void;
  /** `dueMs` is when its last frame was to end. */
  onEnded(end: RunEnd, dueMs: number): void;
}

/** An input that plays timed frames: a sequence, a group's repeats or Home all. */
export interface Run {
  /** Also starts it. The result is that of the frame that is played inside the call. */
  resume(): Result;
  /** The move already sent runs to its end. Wheels rest until it is resumed. */
  pause(): void;
  end(): void;
  isPlaying(): boolean;
  /** How much of the last frame is over, from 0 to 1. */
  frameShare(): number;
}

interface MoveList extends Pick<RunPlan, 'starter' | 'givesWay'> {
  moves: readonly Move[];
  gapMs: number;
  /** Called with the number sent so far, and with null at the end, however it comes. */
  onProgress(sentCount: number | null): void;
}

export type Runs = ReturnType<typeof createRuns>;

export function createRuns({ clock, atoms, log, joints: { wiring } }: Basics, motion: Motion) {
  const enders = new Map<Input, (end: RunEnd) => void>();
  const playing = new Set<Input>();
  const playingAtom = atom(false);

  function open(plan: RunPlan): Run {
    const { starter, joints, frames, mayShare, givesWay, onChange, onEnded } = plan;
    const taken = new Set<number>();
    const input: Input = {
      parent: starter,
      onTaken(channel) {
        if (givesWay) taken.add(channel);
        else end('taken');
        if (enders.has(starter)) starter.onTaken?.(channel);
      },
    };
    const pacer = createPacer(clock, playFrame, () => motion.isHoldingUp(input));
    let outcome = DONE;
    /** How its wheels were turning when it was paused. */
    let pausedWheels: Target[] = [];

    function rest(): void {
      pacer.stop();
      playing.delete(input);
      atoms.set(playingAtom, playing.size > 0);
    }

    function pause(): null {
      rest();
      const pose = motion.board.commandedPose();
      for (const { channel, pulseUs } of motion.releaseWheels(input)) {
        pausedWheels.push({ channel, pulseUs: pose[channel] ?? pulseUs });
      }
      onChange();
      return null;
    }

    function end(cause: RunEnd): null {
      if (!enders.delete(input)) return null;
      if (typeof cause === 'object') outcome = cause;
      rest();
      // Whoever halts or releases it sees to the wheels.
      if (cause !== 'halted' && cause !== 'released') motion.releaseWheels(input);
      onEnded(cause, pacer.frameEndMs());
      return null;
    }

    function playFrame(): number | null {
      const next = frames.next();
      if (next.done) return end('done');
      if (next.value === 'pause') return pause();
      if (!next.value.ok) return end(next.value);
      const { timeMs, lastsMs, ...frame } = next.value.value;
      const targets = frame.targets.filter(({ channel }) => !taken.has(channel));
      pausedWheels = pausedWheels.filter(({ channel }) => !targetOn(targets, channel));
      const sent =
        targets.length > 0 ? motion.move({ targets, timeMs }, { input, mayShare }) : DONE;
      if (!sent.ok) return end(sent);
      onChange();
      // Time must pass, or a loop of empty waits would spin.
      return lastsMs || 1;
    }

    enders.set(input, end);
    return {
      resume() {
        playing.add(input);
        pacer.start(plan.dueMs);
        if (!playing.has(input)) return outcome;
        // Their last owner could no longer stop them, and the run may not name them for a long time.
        const inherited = motion.board
          .turningWheels()
          .filter(({ channel }) => motion.owners.of(channel) !== input)
          .filter(({ channel }) => targetOn(joints, channel));
        motion.owners.take(input, joints);
        const restart = {
          targets: [...pausedWheels.splice(0), ...inherited],
          timeMs: wiring().profile.timeRangeMs.min,
        };
        if (restart.targets.length > 0) motion.move(restart, { input });
        atoms.set(playingAtom, playing.size > 0);
        return outcome;
      },
      pause: () => void pause(),
      end: () => void end('ended'),
      isPlaying: () => playing.has(input),
      frameShare: pacer.frameShare,
    };
  }

  /** A run that moves nothing itself, but starts others, and owns its joints in between. */
  function openParent(plan: Pick<RunPlan, 'starter' | 'joints'> & { onEnded(end: RunEnd): void }) {
    const input: Input = {
      parent: plan.starter,
      onTaken(channel) {
        const isKept = comesFrom(motion.owners.of(channel), (owner) => owner === input);
        if (!isKept && targetOn(plan.joints, channel)) end('taken');
      },
    };
    const endChildren = (cause: RunEnd = 'ended'): void =>
      enders.forEach((endChild, child) => child.parent === input && endChild(cause));

    function end(cause: RunEnd): void {
      if (!enders.delete(input)) return;

      endChildren(typeof cause === 'string' ? cause : undefined);
      playing.delete(input);
      atoms.set(playingAtom, playing.size > 0);
      plan.onEnded(cause);
    }

    motion.owners.take(input, plan.joints);
    motion.releaseWheels(input);

    enders.set(input, end);
    playing.add(input);
    atoms.set(playingAtom, true);
    return { input, end, endChildren };
  }

  motion.events.on('halted', () => enders.forEach((end) => end('halted')));
  motion.events.on('released', (isGone) =>
    enders.forEach((end, input) => isGone(input) && end('released')),
  );

  return {
    playingAtom,
    open,
    openParent,
    /** A run of moves that are evenly spaced. */
    openList({ starter, givesWay, moves, gapMs, onProgress }: MoveList): Run {
      let sentCount = 0;
      return open({
        starter,
        givesWay,
        joints: moves.flatMap(({ targets }) => targets),
        frames: moves.map((move) => ok({ ...move, lastsMs: gapMs })).values(),
        onChange: () => onProgress(++sentCount < moves.length ? sentCount : null),
        onEnded(end) {
          if (typeof end === 'object' && sentCount > 0)
            log.note('error', `Ended early: ${end.reason}`);
          if (sentCount > 0) onProgress(null);
        },
      });
    },
  };
}
