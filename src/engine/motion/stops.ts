import { atom } from 'jotai/vanilla';
import { DONE, type Result } from '../../support/result';
import { NO_DEVICE, type Connection } from '../connection/createConnection';
import type { MotionParts } from './createMotion';
import type { Release } from './release';
import type { Sender } from './sender';

/** Stop, and what keeps a machine from running on when its cable or its port changes. */
export function createStops(
  parts: MotionParts,
  connection: Connection,
  sender: Sender,
  release: Release,
) {
  const { clock, atoms, events, board, wire, wiring, ramps } = parts;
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
    // First, since a wheel whose ramp is cut short never reaches its neutral.
    ramps.haltAll();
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
  events.on('woke', () => release.wheels(() => true));

  return {
    stop,
    owedAtom,
    takesCommands: (): boolean => connection.isConnected() && !isLeaving,
  };
}
