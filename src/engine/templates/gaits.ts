import { GAIT_MOVES, gaitIdOf, type GaitSettings } from '../../model/gaits/gait';
import { makeGaits, type GaitSequence } from '../../model/gaits/makeGaits';
import { freeName } from '../../model/names';
import type { Template } from '../../model/templates/template';
import type { Undo } from '../../support/cancel';
import { ok, refuse, type Result } from '../../support/result';
import type { Context } from '../context';
import { nextCreatedAt } from '../library/documents/records';
import type { Sequences } from '../library/sequences/createSequences';

/** Keeps a legged robot's gaits among its sequences. */
export function createGaits(
  { clock, library, joints }: Context,
  sequences: Sequences,
  template: () => Template | null,
) {
  const { all, find, put, remove } = library.sequences;

  /** One that exists keeps its name, Loop and speed, but not its keys. */
  function store(made: GaitSequence): Undo {
    const old = find(made.id);
    if (old) sequences.amend({ ...old, gait: made.gait, tracks: undefined }, made.steps);
    else {
      const createdAt = nextCreatedAt(all(), clock.wallMs());
      put({ ...made, name: freeName(all(), made.name), createdAt });
    }
    return () => {
      const now = find(made.id);
      if (now && old)
        sequences.amend({ ...now, gait: old.gait ?? made.gait, tracks: old.tracks }, old.steps);
      else if (now) remove(now);
    };
  }

  return {
    /** As the gaits were last made. Null for a robot with no legs. */
    settings(): GaitSettings | null {
      const usual = template()?.walker?.gait;
      const stored = GAIT_MOVES.map((move) => find(gaitIdOf(move))?.gait).find(Boolean);
      return usual ? (stored ?? usual) : null;
    },
    /** Makes them all, or none. */
    make(settings: GaitSettings): Result<Undo> {
      const legs = template()?.walker?.legs;
      if (!legs) return refuse('this robot has no legs');
      const made = makeGaits(legs, settings, joints.wiring());
      if (!made.ok) return made;
      const undos = made.value.map(store);
      return ok(() => undos.forEach((undo) => undo()));
    },
  };
}
