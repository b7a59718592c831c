import type { Query } from '../../model/commands/command';
import type { Target } from '../../model/poses/pose';
import { servosOf } from '../../model/joints/wiring';
import { DONE, refuse, type Refusal, type Result } from '../../support/result';
import type { Frames } from '../drivers/driver';
import type { Memory } from '../drivers/memory/memory';
import type { MotionParts } from './createMotion';
import { SCREENS, type Input } from './inputs';
import type { Intake } from './intake';
import type { Sender } from './sender';

interface Door {
  intake: Intake;
  sender: Sender;
  findBar(input: Input): Refusal | null;
  accept(queued: Result, input: Input, targets?: readonly Target[]): Result;
}

/** What an input can ask of the board besides a move. */
export function createOrders(parts: MotionParts, { intake, sender, findBar, accept }: Door) {
  const { clock, wiring, wire, board, owners, queue, longMoves, readiness } = parts;
  const framesOf = (line: string): Frames => wire.driver().line?.(line) ?? [];

  function findRefusal(input: Input): Refusal | null {
    const fault = readiness.findFault([]);
    return findBar(input) ?? (fault ? refuse(fault) : null);
  }

  /** Takes these joints, with their mirrors, and forgets their moves that wait. */
  function takeOver(named: readonly number[], input: Input): Target[] {
    const channels = new Set(named.flatMap((channel) => servosOf(wiring(), channel)));
    const joints = [...channels].map((channel) => ({ channel, pulseUs: 0 }));
    // First, so that the neutral of a run that this ends is dropped too.
    owners.take(input, joints);
    queue.dropTargets(joints);
    longMoves.drop(joints);
    return joints;
  }

  return {
    /** Ends the pulses or the torque of these joints until their next move, with `line` if there is one. */
    relax(named: readonly number[], input: Input = SCREENS, line?: string): Result {
      const refusal = findRefusal(input);
      if (refusal) return refusal;
      if (!wire.driver().relax) return refuse(`${wiring().profile.label} cannot relax a servo`);
      const joints = takeOver(named, input);
      const relaxed = joints.map(({ channel }) => channel);
      return accept(intake.relax(relaxed, input, line ? framesOf(line) : []), input, joints);
    },

    /** Stop, for these joints alone. */
    halt(named: readonly number[], input: Input): Result {
      const refusal = findRefusal(input);
      if (refusal) return refusal;
      const joints = takeOver(named, input);
      const channels = joints.map(({ channel }) => channel);
      const isUrgent =
        channels.some((channel) => board.positions.isMoving(channel, clock.nowMs())) ||
        board.turningWheels().some(({ channel }) => channels.includes(channel));
      if (isUrgent) sender.halt({ channels, endsProgram: false });
      // Otherwise it takes its turn, so that a flood of them cannot get ahead of a Stop.
      const stopOf = (channel: number): Frames =>
        wire.driver().stop({ channels: [channel], halted: [], neutrals: [], endsProgram: false });
      return accept(isUrgent ? DONE : intake.line(channels.flatMap(stopOf), input), input, joints);
    },

    /** A command in the board's own words that moves nothing. */
    line: (line: string, input: Input, answer?: Query['answer']): Result =>
      findRefusal(input) ?? accept(intake.line(framesOf(line), input, answer), input),

    programLine: (line: string, input: Input): Result =>
      findRefusal(input) ?? accept(intake.program(framesOf(line), input), input),

    memory: (): Memory | undefined => wire.driver().memory,
  };
}
