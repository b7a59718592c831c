import type { Target } from '../../model/poses/pose';
import { isExact, partWay } from '../../model/joints/travel';
import { leaderOf, neutralOf } from '../../model/joints/wiring';
import { SCREENS, type Input } from './inputs';
import type { Intake } from './intake';
import type { Sender } from './sender';
import type { MotionParts } from './createMotion';

type IsGone = (input: Input | undefined) => boolean;

export type Release = ReturnType<typeof createRelease>;

/** Brings to rest what lost inputs had set going, and leaves everyone else's motion alone. */
export function createRelease(parts: MotionParts, intake: Intake, sender: Sender) {
  const { clock, wiring, owners, board, queue, longMoves, wire } = parts;
  const { positions } = board;

  /** A joint that nobody commanded obeys programs and raw text. */
  const ownerOf = (channel: number): Input =>
    owners.of(leaderOf(wiring(), channel)) ?? board.programOwner() ?? SCREENS;
  const ownedBy = (isGone: IsGone, targets: readonly Target[]): Target[] =>
    targets.filter(({ channel }) => isGone(ownerOf(channel)));

  function sendAtOnce(wanted: Target[]): void {
    // One that the board cannot take would have the whole move dropped.
    const targets = wanted.filter((target) => !wire.driver().findFault?.([target]));
    if (targets.length > 0) intake.force({ targets, timeMs: wiring().profile.timeRangeMs.min });
    sender.pump();
  }

  function dropWheelTargets(isGone: IsGone): Target[] {
    const owned = ownedBy(isGone, wiring().neutrals);
    queue.dropTargets(owned);
    longMoves.drop(owned);
    return ownedBy(isGone, board.turningWheels());
  }

  return {
    /** Gives their wheels the neutral. Returns those that were turning. */
    wheels(isGone: IsGone): Target[] {
      const neutrals = dropWheelTargets(isGone);
      sendAtOnce(neutrals);
      return neutrals;
    },

    /** Also ends their waiting moves, their moves under way and their stored program. */
    everything(isGone: IsGone): void {
      const nowMs = clock.nowMs();
      queue.drop(({ input }) => isGone(input));
      longMoves.drop(ownedBy(isGone, longMoves.targets()));
      const neutrals = dropWheelTargets(isGone);
      const endsProgram = isGone(board.programOwner());
      const all = [...wiring().channels.keys()];
      const moving = all.filter(
        (channel) => positions.isMoving(channel, nowMs) && !neutralOf(wiring(), channel),
      );
      const theirs = moving.filter((channel) => isGone(ownerOf(channel)));
      // The stop command would make the others stumble. A move to where a joint is halts it alone.
      const canHold =
        wiring().profile.moves !== 'queued' &&
        theirs.length < moving.length &&
        queue.entries().length === 0 &&
        theirs.every((channel) => isExact(positions.at(channel, nowMs)));
      if (!endsProgram && (theirs.length === 0 || canHold)) {
        const hereUs = (channel: number): number => positions.at(channel, nowMs)?.pulseUs as number;
        const here = theirs.map((channel) => ({ channel, pulseUs: hereUs(channel) }));
        return sendAtOnce([...partWay(wiring(), here, hereUs, 0), ...neutrals]);
      }
      sender.halt({ channels: all.filter((channel) => isGone(ownerOf(channel))), endsProgram });
    },
  };
}
