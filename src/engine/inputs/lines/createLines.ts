import type { Command } from '../../../model/commands/command';
import {
  groupRunOf,
  isGuarded,
  refuseLocked,
  resolveTargets,
  servosOf,
} from '../../../model/joints/wiring';
import { DONE, refuse, type Result } from '../../../support/result';
import type { Context } from '../../context';
import type { Groups } from '../../library/createGroups';
import type { Input } from '../../motion/inputs';
import type { Servos } from '../../servos/createServos';
import { createOffsets } from './offsets';

const ESCAPES = refuse(
  "the board's own program would escape the limits. To allow it, choose another Group run in Settings",
);

export type Lines = ReturnType<typeof createLines>;

/** Carries out the commands that UDP and the Terminal have read. */
export function createLines(context: Context, groups: Groups, servos: Servos) {
  const { library, joints, motion } = context;
  const offsets = createOffsets(context);

  /** Nothing in its set-up says that a servo is on it. */
  function isPlainOutput(channel: number): boolean {
    const wiring = joints.wiring();
    const wired = wiring.channels.get(channel);
    return (
      !!wired &&
      !isGuarded(wired) &&
      servosOf(wiring, channel).length === 1 &&
      !wiring.locked.includes(channel)
    );
  }

  function checkProgram(): Result {
    const [locked] = joints.wiring().locked;
    if (locked !== undefined) return refuseLocked(locked);
    return groupRunOf(library.settings.get().groupRun, joints.wiring()) === 'pose' ? ESCAPES : DONE;
  }

  /** Finds what would refuse it, and sends nothing. */
  function check(command: Command): Result<unknown> {
    switch (command.kind) {
      case 'move':
        return resolveTargets(joints.wiring(), offsets.addTo(command).targets);
      case 'groups':
        return groups.checkRun(command);
      case 'several':
        return untilRefused(command.commands, check);
      case 'program':
        return checkProgram();
      case 'level':
        return command.isHigh && !isPlainOutput(command.channel)
          ? refuse(`channel ${command.channel} is set up as a servo, so it is not held high`)
          : DONE;
      case 'offset':
        return joints.wiring().channels.get(command.channel)?.leader
          ? refuse(`channel ${command.channel} is a mirror: give its leader the offset`)
          : DONE;
      default:
        return DONE;
    }
  }

  function carryOut(command: Command, input: Input, ending?: string): Result {
    switch (command.kind) {
      case 'move':
        return motion.move(offsets.addTo(command), { input, ending });
      case 'groups':
        return groups.run(command, ending, input);
      case 'stop':
        return motion.stop();
      case 'several':
        return untilRefused(command.commands, (one) => carryOut(one, input, ending));
      case 'halt':
        return motion.halt(command.channels, input);
      case 'relax':
        return motion.relax(command.channels, input);
      case 'hold':
        return untilRefused(command.channels, (channel) => servos.wake(channel, input));
      case 'level':
        return motion.relax(
          [command.channel],
          input,
          isPlainOutput(command.channel) ? command.line : undefined,
        );
      case 'offset':
        return offsets.set(command.channel, command.offsetUs, input);
      case 'program':
        return motion.programLine(command.line, input);
      case 'query':
        return motion.line(command.line, input, command.answer);
    }
  }

  return {
    check,
    /** `ending` is the Terminal's choice. */
    execute(command: Command, input: Input, ending?: string): Result {
      // A move is checked on its way, and is the one kind that comes in floods.
      const allowed = command.kind === 'move' ? DONE : check(command);
      return allowed.ok ? carryOut(command, input, ending) : allowed;
    },
  };
}

function untilRefused<Item>(items: readonly Item[], act: (item: Item) => Result<unknown>): Result {
  for (const item of items) {
    const done = act(item);
    if (!done.ok) return done;
  }
  return DONE;
}
