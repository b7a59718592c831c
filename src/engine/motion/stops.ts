import { atom } from 'jotai/vanilla';
import type { Target } from '../../model/pose';
import type { Wiring } from '../../model/wiring';
import { isWithin } from '../../support/check';
import { DONE, type Result } from '../../support/result';
import { NO_DEVICE, type Connection } from '../connection/createConnection';
import type { MotionParts } from './createMotion';
import type { Release } from './release';
import type { Sender } from './sender';

/** All of a joint's set-up that bears on a move, which its name and display do not. */
function rulesOf({ channels, locked }: Wiring, channel: number): string {
  const { joint, rangeUs, leader, followers } = channels.get(channel) ?? {};
  const mirrors = [leader, ...(followers ?? [])].map((one) => one && [one.channel, one.homeUs]);
  const own = [joint?.homeUs, joint?.speedCapUsPerS, joint?.continuous];
  return JSON.stringify([rangeUs, own, mirrors, locked.includes(channel)]);
}

/** Stop, and what keeps a machine from running on when its cable, its port or its set-up changes. */
export function createStops(
  parts: MotionParts,
  connection: Connection,
  sender: Sender,
  release: Release,
) {
  const { clock, atoms, log, events, board, queue, longMoves, wire, wiring } = parts;
  /** A Stop has not reached the board, and is written as soon as a device is connected. */
  const owedAtom = atom(false);
  let isLeaving = false;
  let wasReal = false;
  /** The virtual board cannot take a Stop or a neutral in a real one's place. */
  let isOwedElsewhere = false;

  /** Ends everything and writes the board's stop command next. */
  function stop(): Result {
    const isConnected = connection.isConnected();
    if (isConnected) sender.stop();
    events.emit('halted');
    atoms.set(owedAtom, !isConnected || isOwedElsewhere);
    return isConnected ? DONE : NO_DEVICE;
  }

  connection.events.on('leaving', (waitFor) => {
    const mayBeSendingNeutral = wiring().neutrals.length > 0 && wire.isBusy();
    if (board.turningWheels().length === 0 && !mayBeSendingNeutral && !sender.isHalting()) return;
    isLeaving = true;
    sender.dropWaiting();
    events.emit('halted');
    release.wheels(() => true);
    waitFor(sender.drained());
  });
  connection.events.on('retuning', (waitFor) => sender.isHalting() && waitFor(sender.drained()));
  connection.events.on('closed', () => {
    isLeaving = false;
    if (sender.isHalting()) atoms.set(owedAtom, true);
    board.noteDisconnected(wire.isBusy() ? clock.nowMs() : null);
    wire.reset();
    sender.reset();
    events.emit('halted');
  });
  connection.events.on('opened', () => {
    const isReal = !atoms.get(connection.sessionAtom).device?.isVirtual;
    const isOwed = atoms.get(owedAtom);
    const wasLeftGoing = wasReal && (isOwed || board.turningWheels().length > 0);
    isOwedElsewhere = !isReal && (isOwedElsewhere || wasLeftGoing);
    wasReal = isReal;
    if (isOwed || isOwedElsewhere) stop();
    // A wheel that was left turning has had no owner since.
    else release.wheels(() => true);
  });

  return {
    stop,
    owedAtom,
    takesCommands: (): boolean => connection.isConnected() && !isLeaving,

    /** Stops in the old board's own words, if the new set-up cannot answer for what is going on. */
    beforeRewiring(next: Wiring): void {
      const isChanged = ({ channel }: Target): boolean =>
        next.profile !== wiring().profile || rulesOf(next, channel) !== rulesOf(wiring(), channel);
      const isDisowned = ({ channel }: Target): boolean =>
        next.profile.firmware !== wiring().profile.firmware ||
        !next.neutrals.some((wheel) => wheel.channel === channel);
      const headsOutOfBounds = [...board.positions.travels].some(([channel, { to, endMs }]) => {
        const rangeUs = next.channels.get(channel)?.rangeUs;
        const isAllowed = rangeUs !== undefined && isWithin(to.pulseUs, rangeUs);
        return clock.nowMs() < endMs && !isAllowed;
      });
      const waiting = [
        ...queue.entries().flatMap(({ targets }) => targets),
        ...longMoves.targets(),
      ];
      if (!headsOutOfBounds && !waiting.some(isChanged) && !board.turningWheels().some(isDisowned))
        return;
      log.note('error', 'Stopped: the board or a channel was changed while it was being moved');
      stop();
    },
  };
}
