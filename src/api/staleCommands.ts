import type { Engine } from '../engine/createEngine';
import { watchForSuspension } from '../ports/suspension';
import { refuse } from '../support/result';
import type { Session } from './session';

const SUSPENDED_MS = 2000;
const NEVER_STALE = ['app.stop', 'drive.letGo'];
const STALE = refuse('the app was suspended while this waited');

/** Of the commands that waited while the engine was suspended, this session obeys only those that end motion. */
export function refusingStale(
  session: Session,
  { clock, motion }: Engine,
  ping: () => Promise<unknown>,
): Session {
  /** Messages come in order, so all that waited is ahead of the answer to a ping sent on waking. */
  let unansweredCount = 0;
  const suspension = watchForSuspension(clock, SUSPENDED_MS, () => {
    unansweredCount++;
    ping().then(
      () => unansweredCount--,
      () => {},
    );
  });

  return {
    ...session,
    call(name, args) {
      suspension.check();
      if (unansweredCount === 0 || NEVER_STALE.includes(name)) return session.call(name, args);
      // It may have been the one that was to end a run, or to stop a wheel.
      session.release();
      motion.releaseScreens();
      return Promise.resolve(STALE);
    },
    close() {
      suspension.end();
      session.close();
    },
  };
}
