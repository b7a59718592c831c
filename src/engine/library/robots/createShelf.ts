import isEqual from 'fast-deep-equal';
import { atom, type PrimitiveAtom } from 'jotai/vanilla';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { findByName, freeName, nameKey } from '../../../model/names';
import { RobotSchema } from '../../../model/settings';
import type { ControlState } from '../../../model/controlState';
import {
  byPart,
  idOf,
  PART_NAMES,
  robotOf,
  type PartName,
  type Robot,
  type RobotDraft,
  type RobotParts,
} from '../../../model/robot';
import { createListeners } from '../../../support/listeners';
import { FIRST_ROBOT, keyOf, KINDS, placeOf, ROBOT_ID_START } from '../documents/kinds';
import { createPreference } from '../documents/preference';
import { createRecords, type Keeping, type Records } from '../documents/records';
import { locksOf } from '../documents/setAside';

type Head = v.InferOutput<typeof RobotSchema>;

interface Contents {
  parts: Record<PartName, Records<object>>;
  heads: Records<Head>;
  controls: Records<ControlState>;
}

/** The stored robots, and which of them is open. It knows nothing of motion. */
export function createShelf(
  keeping: Keeping & { openIdAtom: PrimitiveAtom<string> },
  contents: Contents,
) {
  const { saver, atoms, openIdAtom } = keeping;
  const { parts, heads, controls } = contents;
  const choice = createPreference<v.InferOutput<typeof KINDS.shelf.schema>>(keeping, [
    createRecords(keeping, KINDS.shelf),
  ]);
  const leaving = createListeners();
  /** A robot may have no document of its own name: on a first run nothing is stored. */
  const foundIdsAtom = atom([FIRST_ROBOT]);
  const openId = (): string => atoms.get(openIdAtom);
  const headOf = (id: string): Head => heads.of(id).all()[0] ?? v.parse(RobotSchema, {});
  const unreadableOf = (id: string) =>
    atoms.get(saver.unreadableAtom).filter(({ key }) => placeOf(key).owner === id);

  const listAtom = atom((get) =>
    [...new Set([...get(foundIdsAtom), ...Object.keys(get(heads.everyonesAtom))])]
      .filter((id) => !get(choice.atom).deletedIds.includes(id))
      .map((id) => ({ id, ...headOf(id) }))
      .sort((a, b) => (nameKey(a.name) < nameKey(b.name) ? -1 : 1)),
  );
  const list = () => atoms.get(listAtom);
  const newId = (): string => ROBOT_ID_START + uuid();

  const read = (id: string): Robot =>
    robotOf({
      ...headOf(id),
      control: controls.of(id).all()[0],
      ...(byPart((name) => parts[name].of(id).all()) as RobotParts),
    });

  function write(id: string, robot: Robot): void {
    // An untouched robot has no document yet, and would be gone after a restart.
    if (canStoreHead(openId())) heads.put(headOf(openId()));
    heads.of(id).put(v.parse(RobotSchema, robot));
    controls.of(id).put(robot.control);
    for (const name of PART_NAMES) parts[name].of(id).put(...robot[name]);
  }

  /** Stores only what differs, so that the way back loses nothing that was made since. */
  function rewrite(id: string, before: Robot, after: Robot): void {
    const head = { ...v.parse(RobotSchema, after), name: headOf(id).name };
    const isHeadChanged = !isEqual(v.parse(RobotSchema, before), v.parse(RobotSchema, after));
    if (isHeadChanged && (canStoreHead(id) || after.board !== before.board)) heads.of(id).put(head);
    for (const name of PART_NAMES) {
      const [old, next] = [new Set<object>(before[name]), after[name] as readonly object[]];
      const keptIds = new Set(next.map(idOf));
      const dropped = [...old].filter((item) => !keptIds.has(idOf(item)));
      const changed = next.filter((item) => !old.has(item));
      if (dropped.length > 0) parts[name].of(id).remove(...dropped);
      if (changed.length > 0) parts[name].of(id).put(...changed);
    }
    // Last, or the old limits would clamp the new sliders.
    if (after.control !== before.control) controls.of(id).put(after.control);
  }

  /** A default must not take the place of a board that could not be read. */
  const canStoreHead = (id: string): boolean =>
    !unreadableOf(id).some(({ key }) => key === keyOf(id, KINDS.robot));

  function idOfNamed(wanted: string): string {
    const found = findByName(list(), wanted);
    if (found) return found.id;
    const names = list().map(({ name }) => JSON.stringify(name));
    throw new Error(
      `No robot is named ${JSON.stringify(wanted)}. The robots are ${names.join(', ')}.`,
    );
  }

  /** It is made only once. A namesake from no template, or from another, is some other machine. */
  function idOfDrafted(draft: RobotDraft): string {
    const robot = robotOf(draft);
    const strangers = list().filter(({ template }) => template !== robot.template);
    const name = freeName(strangers, robot.name);
    const found = findByName(list(), name);
    const id = found?.id ?? newId();
    if (!found) write(id, { ...robot, name });
    return id;
  }

  return {
    openIdAtom,
    openId,
    /** By name. */
    listAtom,
    list,
    findByName: (name: string) => findByName(list(), name),
    freeName: (wanted: string): string => freeName(list(), wanted),
    newId,
    read,
    /** Stores a new robot under an id from `newId`. The caller has validated it. */
    write,
    rewrite,
    /** Fires while the robot that is being left is still the open one. */
    onLeaving: leaving.add,
    /** None of its joints is held still because its set-up could not be read. */
    isSetupReadable: (id: string): boolean => locksOf(unreadableOf(id)).length === 0,
    /** Nothing has been made or chosen for it. */
    isUntouched: (id: string): boolean =>
      unreadableOf(id).length === 0 &&
      isEqual({ ...read(id), control: null }, { ...robotOf(), control: null }),

    open(id: string): void {
      if (id !== openId()) leaving.notify();
      choice.update({ openId: id });
      atoms.set(openIdAtom, id);
    },
    /** Says whether it could. */
    rename(id: string, name: string): boolean {
      if (canStoreHead(id)) heads.of(id).put({ ...headOf(id), name });
      return canStoreHead(id);
    },
    setDeleted(id: string, isDeleted: boolean): void {
      const others = choice.get().deletedIds.filter((other) => other !== id);
      choice.update({ deletedIds: isDeleted ? [...others, id] : others });
    },

    /** Once the documents are read. Throws when no robot has the name that is wanted. */
    start(keys: string[], wanted?: string | RobotDraft): void {
      const owners = new Set(keys.map((key) => placeOf(key).owner));
      const deletedIds = choice.get().deletedIds.filter((id) => owners.has(id));
      saver.discard(keys.filter((key) => deletedIds.includes(placeOf(key).owner)));
      if (deletedIds.length < choice.get().deletedIds.length) choice.update({ deletedIds });
      const found = [...owners].filter(
        (id) => id.startsWith(ROBOT_ID_START) && !deletedIds.includes(id),
      );
      if (found.length === 0) found.push(deletedIds.includes(FIRST_ROBOT) ? newId() : FIRST_ROBOT);
      atoms.set(foundIdsAtom, found);
      const lastId = found.find((id) => id === choice.get().openId) ?? found[0]!;
      atoms.set(openIdAtom, lastId);
      if (wanted !== undefined)
        atoms.set(openIdAtom, typeof wanted === 'string' ? idOfNamed(wanted) : idOfDrafted(wanted));
    },
  };
}
