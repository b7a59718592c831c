import { RobotNameSchema } from '../../../model/settings';
import { robotOf, WholeRobotSchema, type Robot, type RobotDraft } from '../../../model/robot';
import type { Undo } from '../../../support/cancel';
import { check } from '../../../support/check';
import { DONE, ok, refuse, type Result } from '../../../support/result';
import type { Library } from '../createLibrary';

export const ROBOT_GONE = refuse('that robot no longer exists');

export type Robots = ReturnType<typeof createRobots>;

/** What a person can do with a robot as a whole. */
export function createRobots({ robots: shelf }: Library) {
  const find = (wanted: string) => shelf.list().find(({ id }) => id === wanted);

  /** There is always an open robot, so the last one to go leaves an untouched one. */
  function remove(id: string, nextId?: string): Result<Undo> {
    const removed = find(id);
    if (!removed) return ROBOT_GONE;
    const wasOpen = id === shelf.openId();
    const other = shelf.list().find((one) => one.id !== id);
    const heirId = (nextId && find(nextId)?.id) ?? other?.id ?? shelf.newId();
    if (!other) shelf.write(heirId, robotOf());
    if (wasOpen) shelf.open(heirId);
    shelf.setDeleted(id, true);

    return ok(() => {
      const dropsHeir = !other && shelf.isUntouched(heirId);
      if (dropsHeir) shelf.setDeleted(heirId, true);
      shelf.rename(id, shelf.freeName(removed.name));
      shelf.setDeleted(id, false);
      if (wasOpen) shelf.open(id);
    });
  }

  /** A name that is taken gets a number, but an untouched robot gives up its place. */
  function planArrival(robot: Robot) {
    const id = shelf.newId();
    const namesake = shelf.findByName(robot.name);
    const replacedId = namesake && shelf.isUntouched(namesake.id) ? namesake.id : null;
    const name = replacedId ? robot.name : shelf.freeName(robot.name);
    return {
      id,
      name,
      store: (): void => shelf.write(id, { ...robot, name }),
      open(): Undo {
        const leftId = shelf.openId();
        shelf.open(id);
        if (replacedId && shelf.isUntouched(replacedId)) shelf.setDeleted(replacedId, true);
        return () => void remove(id, leftId);
      },
    };
  }

  /** Checks, stores and opens it. */
  function create(draft: RobotDraft): Result<{ id: string; undo: Undo }> {
    const robot = check(WholeRobotSchema, draft);
    if (!robot.ok) return robot;
    const { id, store, open } = planArrival(robot.value);
    store();
    return ok({ id, undo: open() });
  }

  return {
    create,
    planArrival,
    remove: (id: string): Result<Undo> => remove(id),
    open(id: string): Result {
      if (!find(id)) return ROBOT_GONE;
      shelf.open(id);
      return DONE;
    },
    /** The copy is not opened. Gives its name. */
    duplicate(id: string): Result<string> {
      if (!find(id)) return ROBOT_GONE;
      if (!shelf.isSetupReadable(id))
        return refuse('some of its set-up is unreadable, so a copy would lack those limits');
      const robot = shelf.read(id);
      const name = shelf.freeName(robot.name);
      shelf.write(shelf.newId(), { ...robot, name });
      return ok(name);
    },
    rename(id: string, wantedName: string): Result {
      const name = check(RobotNameSchema, wantedName);
      if (!find(id)) return ROBOT_GONE;
      if (!name.ok) return name;
      if ((shelf.findByName(name.value)?.id ?? id) !== id)
        return refuse('another robot has that name');
      return shelf.rename(id, name.value) ? DONE : refuse('choose its board first');
    },
  };
}
