import { SCREENS, type Input } from '../engine/motion/inputs';
import type { Guest } from '../engine/sharing/createSharing';
import { createListeners } from '../support/listeners';
import { ok, refuse, type Result } from '../support/result';

/** Only the toast on screen offers Undo, so a few are plenty. */
const KEPT_UNDOS = 4;

type Undo = () => Result | void | Promise<Result>;

/** For an undo that knows which robot it is about. */
export const ON_ANY_ROBOT = { onAnyRobot: true };

/** What the engine keeps for one client. */
export type Caller = ReturnType<typeof createCaller>;

export function createCaller(openRobotId: () => string, guest?: Guest) {
  const undos = new Map<number, Undo>();
  const leaving = createListeners();
  let undoCount = 0;
  const input: Input = { parent: SCREENS };

  return {
    /** Undefined for a screen of this device. */
    guest,
    /** For what this client holds. It is released as soon as the client leaves or falls silent. */
    input,
    /** Swaps an undo for a number, which the client can give to `app.undo`. */
    undoable(done: Result<Undo>, { onAnyRobot = false } = {}): Result<number> {
      if (!done.ok) return done;
      const robotId = openRobotId();
      const undo: Undo = () =>
        onAnyRobot || robotId === openRobotId()
          ? done.value()
          : refuse('that was done on another robot');
      undos.set(++undoCount, undo).delete(undoCount - KEPT_UNDOS);
      return ok(undoCount);
    },
    /** One that is refused can be tried again. */
    async undo(number: number): Promise<Result | void> {
      const undo = undos.get(number);
      if (!undo) return refuse('that can no longer be undone');
      undos.delete(number);
      const undone = await undo();
      if (undone?.ok === false) undos.set(number, undo);
      return undone;
    },
    /** To free what this client left half done. */
    onLeave: leaving.add,
    leave: leaving.notify,
  };
}
