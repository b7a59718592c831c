import type { Signals } from '../../ports/serial';
import { NO_DEVICE } from '../connection/createConnection';
import { isAnythingMoving, type Context } from '../context';
import { DONE, refuse, type Result } from '../../support/result';

type Step = Partial<Signals> & { holdMs?: number };

/**
 * An Arduino restarts as DTR comes on. An ESP is held in reset by RTS alone, and starts its
 * bootloader, not the program, if DTR is on as it wakes. So DTR pulses first, and stays off after.
 */
const RESET: readonly Step[] = [
  { dtr: false, rts: false, holdMs: 50 },
  { dtr: true, holdMs: 50 },
  { dtr: false },
  { rts: true, holdMs: 100 },
  { rts: false, holdMs: 200 },
];

/** Longer than one character at the lowest baud rate. */
const BREAK: readonly Step[] = [{ break: true, holdMs: 250 }, { break: false }];

/** The control lines. One change at a time, since each is made on top of the last. */
export type SignalControl = ReturnType<typeof createSignals>;

export function createSignals(context: Context) {
  const { clock, atoms, connection, motion } = context;
  let isBusy = false;
  let closures = 0;
  connection.events.on('closed', () => closures++);

  async function play(steps: readonly Step[]): Promise<Result> {
    if (isBusy) return refuse('the control lines are still changing');
    isBusy = true;
    const closuresAtStart = closures;
    let outcome = DONE;
    for (const { holdMs, ...levels } of steps) {
      // The rest of a pulse must not reach the next device to be plugged in.
      outcome = closures === closuresAtStart ? await connection.setSignals(levels) : NO_DEVICE;
      if (!outcome.ok) break;
      if (holdMs) await new Promise<void>((held) => clock.at(clock.nowMs() + holdMs, held));
    }
    isBusy = false;
    return outcome;
  }

  /** A device that is restarting, or under a break, hears only part of a line, and no Stop. */
  async function interrupt(steps: readonly Step[]): Promise<Result> {
    return isAnythingMoving(context) ? refuse('servos are moving: tap Stop first') : play(steps);
  }

  return {
    set: (levels: Partial<Signals>) => play([levels]),
    sendBreak: () => interrupt(BREAK),
    async reset(): Promise<Result> {
      const { dtr, rts } = atoms.get(connection.signalsAtom);
      const played = await interrupt([...RESET, { dtr, rts }]);
      // A restarted board has forgotten where its servos are.
      if (played.ok) motion.board.positions.forget();
      return played;
    },
  };
}
