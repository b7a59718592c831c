import { atom } from 'jotai/vanilla';
import type { Cancel } from '../../support/cancel';
import type { Context } from '../context';
import { SCREENS } from '../motion/inputs';
import type { Guest } from '../sharing/createSharing';
import { LEAST_SILENCE_MS } from '../timing/silence';
import { createDeferred } from '../timing/throttle';

import { SLIDERS } from './control/liveSliders';

/** Long enough for a reload. */
const GRACE_MS = 3000;
const PING_MS = 125;
const SILENT_PINGS = LEAST_SILENCE_MS / PING_MS;
const MOST_MISSED_PINGS = 3000 / PING_MS;

/** A client that shows the screens: this device's own, or a paired computer's. */
interface Viewer {
  guest?: Guest;
}

export type Screens = ReturnType<typeof createScreens>;

/** Ends what the screens started, once none is left on which to press Stop. */
export function createScreens({ clock, atoms, motion, runs }: Context, hasOwnScreen = false) {
  const viewersAtom = atom<Viewer[]>([]);
  const present = new Set<object>();
  let lastUsed: Viewer | undefined;
  let commanding: Viewer | undefined;
  const release = createDeferred(clock, GRACE_MS, () => {
    // A phone's own screen never goes. But one that is worked from a computer is out of reach.
    if (!hasOwnScreen || lastUsed?.guest) motion.releaseScreens();
  });

  const noteMotion = (): void => void (lastUsed = commanding ?? lastUsed);
  motion.events.on('accepted', noteMotion);
  atoms.sub(runs.playingAtom, noteMotion);

  return {
    viewersAtom,
    add(viewer: Viewer): Cancel {
      atoms.set(viewersAtom, (all) => [...all, viewer]);
      return () => atoms.set(viewersAtom, (all) => all.filter((one) => one !== viewer));
    },
    /** A phone's screen gives commands with nobody there, so it takes charge only by moving something. */
    onBehalfOf<Value>(viewer: Viewer, command: () => Value): Value {
      if (viewer.guest) lastUsed = viewer;
      commanding = viewer;
      try {
        return command();
      } finally {
        commanding = undefined;
      }
    },
    /** A robot that has left a computer's range must not roll on, even if a slider set it going. */
    noteSilent(viewer: Viewer): void {
      if (viewer.guest && viewer === lastUsed) [SCREENS, SLIDERS].forEach(motion.releaseWheels);
    },

    /**
     * For a screen in another process. One that hangs keeps its socket open, so it counts as gone for
     * as long as it leaves `ping` unanswered. What it holds cannot wait that long: `onSilent` comes first.
     */
    join(ping: () => Promise<unknown>, onSilent?: () => void, countMessages = () => 0): Cancel {
      // Pings are counted, and not time, lest a stall here be blamed on the screen.
      const screen = { missedPings: 0, messageCount: 0, hasLeft: false };
      const nextPing = createDeferred(clock, PING_MS, () => {
        if (screen.missedPings++ === 0) ping().then(markPresent, markAbsent);
        // A busy browser goes on sending a finger's moves while it puts off its answer.
        if (countMessages() > screen.messageCount) screen.missedPings = 1;
        screen.messageCount = countMessages();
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
