import { pick } from 'es-toolkit/object';
import { v4 as uuid } from 'uuid';
import { findByName } from '../../model/names';
import { ShowSchema, type Show } from '../../model/sequences/show';
import { check } from '../../support/check';
import { DONE, ok, refuse, type Result } from '../../support/result';
import type { Context } from '../context';
import { nextCreatedAt } from '../library/documents/records';

export const SHOW_GONE = refuse('that show no longer exists');

export function createShowEditing({ clock, library }: Context) {
  const { all, find, put, remove } = library.shows;

  function store(wanted: Partial<Show>): Result {
    const show = check(ShowSchema, wanted);
    if (!show.ok) return show;
    if ((findByName(all(), show.value.name) ?? wanted).id !== wanted.id)
      return refuse('another show has that name');
    put(show.value);
    return DONE;
  }

  return {
    create(name: string): Result<string> {
      const id = uuid();
      const stored = store({ id, name, createdAt: nextCreatedAt(all(), clock.wallMs()) });
      return stored.ok ? ok(id) : stored;
    },
    /** Returns its undo, as `remove` does. */
    update(id: string, patch: Partial<Show>): Result<() => Result> {
      const show = find(id);
      if (!show) return SHOW_GONE;
      const before = pick(show, Object.keys(patch) as (keyof Show)[]);
      const stored = store({ ...show, ...patch });
      return stored.ok ? ok(() => store({ ...find(id), ...before })) : stored;
    },
    remove(id: string): Result<() => Result> {
      const show = find(id);
      if (!show) return SHOW_GONE;
      remove(show);
      return ok(() => store(show));
    },
  };
}
