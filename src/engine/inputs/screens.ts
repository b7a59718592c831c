import type { Cancel } from '../../support/cancel';
import type { Context } from '../context';
import { LEAST_SILENCE_MS } from '../timing/silence';
import { createDeferred } from '../timing/throttle';

/** Long enough for a reload. */
const GRACE_MS = 3000;
const PING_MS = 125;
const SILENT_PINGS = LEAST_SILENCE_MS / PING_MS;
const MOST_MISSED_PINGS = 3000 / PING_MS;

/** Ends what the screens started, once none is left on which to press Stop. */
export function createScreens({ clock, motion }: Context) {
  const present = new Set<object>();
  const release = createDeferred(clock, GRACE_MS, motion.releaseScreens);

  return {
    /**
     * For a screen in another process. One that hangs keeps its socket open, so it counts as gone for
     * as long as it leaves `ping` unanswered. What it holds cannot wait that long: `onSilent` comes first.
     */
    join(ping: () => Promise<unknown>, onSilent?: () => void): Cancel {
      // Pings are counted, and not time, lest a stall here be blamed on the screen.
      const screen = { missedPings: 0, hasLeft: false };
      const nextPing = createDeferred(clock, PING_MS, () => {
        if (screen.missedPings++ === 0) ping().then(markPresent, markAbsent);
        if (screen.missedPings === SILENT_PINGS) onSilent?.();
        if (screen.missedPings > MOST_MISSED_PINGS) markAbsent();
        nextPing.request();
      });

      function markPresent(): void {
        if (screen.hasLeft) return;
        screen.missedPings = 0;
        present.add(screen);
        release.cancel();
      }

      function markAbsent(): void {
        if (present.delete(screen) && present.size === 0) release.request();
      }

      markPresent();
      nextPing.request();
      return () => {
        screen.hasLeft = true;
        nextPing.cancel();
        markAbsent();
      };
    },
  };
}
