import type { Job } from '../../model/drive/controls';
import { DONE, refuse, type Result } from '../../support/result';
import type { Context } from '../context';
import type { Poses } from '../library/poses/createPoses';
import type { Input } from '../motion/inputs';
import type { Player } from '../player/createPlayer';
import type { Servos } from '../servos/createServos';
import type { Shows } from '../shows/createShows';
import type { Handler } from './holds';

/** What buttons can set going. */
export interface Actions {
  player: Player;
  poses: Poses;
  servos: Servos;
  shows: Shows;
  /** The Stop of a person at this device. */
  stop(): Result;
}

const rootOf = (input: Input): Input => (input.parent ? rootOf(input.parent) : input);

export function createButton({ motion }: Context, actions: Actions, job: Job | 'stop'): Handler {
  let isPressed = false;
  /** The starter of what lasts only while the button is held. */
  let press: Input | null = null;

  function act(input: Input): Result {
    // What runs to its end outlives the finger, as if it were started anywhere else on the screens.
    const starter = rootOf(input);
    if (job === 'stop') return starter.peer ? motion.stop() : actions.stop();
    switch (job.kind) {
      case 'sequence':
        if (job.whileHeld) press = { parent: input };
        return actions.player.play(job.id, {
          starter: press ?? starter,
          passes: press ? Infinity : 1,
          takesOver: true,
        });
      case 'pose':
        return actions.poses.goTo(job.id, { starter });
      case 'show':
        return actions.shows.start(job.id, { starter });
      case 'relax':
        return actions.servos.relax(null);
      default:
        return refuse('a button cannot do that');
    }
  }

  return {
    read: () => Number(isPressed),
    work(_, input) {
      if (isPressed) return DONE;
      isPressed = true;
      return act(input);
    },
    letGo() {
      const ended = press;
      [isPressed, press] = [false, null];
      if (ended) motion.release((input) => input === ended);
    },
    forget: () => void (press = null),
  };
}
