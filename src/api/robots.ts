import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { ok, refuse } from '../support/result';
import { ON_ANY_ROBOT, type Caller } from './caller';
import { command, Id, topic } from './define';

export const robotsApi = ({ library, robots }: Engine, caller: Caller) => ({
  all: topic({
    read: () =>
      library.robots.list().map(({ id, name, board }) => ({
        id,
        name,
        board,
        isOpen: id === library.robots.openId(),
        sequenceCount: library.sequences.of(id).all().length,
      })),
    on: [library.robots.listAtom, library.robots.openIdAtom, library.sequences.everyonesAtom],
  }),

  /** It starts on the board that is in use. */
  create: command([v.string()], (name) => {
    if (library.robots.findByName(name)) return refuse('another robot has that name');
    const created = robots.create({ name, board: library.settings.get().board });
    return created.ok ? ok(created.value.id) : created;
  }),
  open: command([Id], robots.open),
  rename: command([Id, v.string()], robots.rename),
  duplicate: command([Id], robots.duplicate),
  remove: command([Id], (id) => caller.undoable(robots.remove(id), ON_ANY_ROBOT)),
});
