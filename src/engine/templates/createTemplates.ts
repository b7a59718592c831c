import type { BoardName } from '../../model/boards/board';
import { findTemplate, type TemplateName } from '../../model/templates';
import { robotFrom } from '../../model/templates/robotFrom';
import type { Context } from '../context';
import type { Robots } from '../library/robots/createRobots';
import type { Sequences } from '../library/sequences/createSequences';
import { createGaits } from './gaits';
import { createTwitch } from './twitch';

/** What a robot can do for having been made from a template. */
export function createTemplates(context: Context, robots: Robots, sequences: Sequences) {
  const current = () => findTemplate(context.library.settings.get().template);

  return {
    /** The open robot's, if it has one. */
    current,
    gaits: createGaits(context, sequences, current),
    twitch: createTwitch(context, current),
    /** Stores and opens a new robot. */
    createRobot(name: TemplateName, board?: BoardName): ReturnType<Robots['create']> {
      const draft = robotFrom(name, board);
      return draft.ok ? robots.create(draft.value) : draft;
    },
  };
}
