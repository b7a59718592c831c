import type { Cancel } from '../support/cancel';
import { createListeners } from '../support/listeners';
import { ok, refuse, type Result } from '../support/result';

/** Only the toast on screen offers Undo, so a few are plenty. */
const KEPT_UNDOS = 4;

type Undo = () => Result | void | Promise<Result>;

/** What the engine keeps for one client. */
export interface Caller {
  /** Swaps an undo for a number, which the client can give to `app.undo`. */
  undoable(done: Result<Undo>): Result<number>;
  /** One that is refused can be tried again. */
  undo(number: number): Promise<Result | void>;
  /** To free what this client left half done. */
  onLeave(listener: () => void): Cancel;
  leave(): void;
}

export function createCaller(): Caller {
  const undos = new Map<number, Undo>();
  const leaving = createListeners();
  let undoCount = 0;

  return {
    undoable(done) {
      if (!done.ok) return done;
      undos.set(++undoCount, done.value).delete(undoCount - KEPT_UNDOS);
      return ok(undoCount);
    },
    async undo(number) {
      const undo = undos.get(number);
      if (!undo) return refuse('that can no longer be undone');
      undos.delete(number);
      const undone = await undo();
      if (undone?.ok === false) undos.set(number, undo);
      return undone;
    },
    onLeave: leaving.add,
    leave: leaving.notify,
  };
}
