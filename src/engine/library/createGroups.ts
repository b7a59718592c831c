import isEqual from 'fast-deep-equal';
import { atom } from 'jotai/vanilla';
import { v4 as uuid } from 'uuid';
import { targetsIn } from '../../model/poses/pose';
import { AS_SHOWN, poseOf, resolveTargets } from '../../model/joints/wiring';
import type { Undo } from '../../support/cancel';
import type { Context } from '../context';
import { NONE_ENABLED, type Control } from '../inputs/control/createControl';
import {
  GROUP_SLOTS,
  ServoGroupSchema,
  targetsOfGroup,
  type GroupDraft,
  type GroupSlot,
  type ServoGroup,
} from '../../model/poses/group';
import { check } from '../../support/check';
import { DONE, ok, refuse, type Result } from '../../support/result';
import { createGroupRunner } from '../player/groupRunner';

/** As long as Undo is offered. */
export const SAME_SAVE_MS = 10_000;

interface GroupCard {
  slot: GroupSlot;
  /** With its targets for members. */
  group: ServoGroup | null;
  /** Why the present limits or board exclude its pose. */
  fault: string | null;
}

export type Groups = ReturnType<typeof createGroups>;

export function createGroups(context: Context, control: Control) {
  const { clock, library, joints } = context;
  const runner = createGroupRunner(context);
  const groupIn = (slot: GroupSlot) => library.groups.find(String(slot));
  let lastSave: { group: ServoGroup; undo: Undo } | undefined;

  function replace(slot: GroupSlot, next: ServoGroup | undefined): Undo {
    const previous = groupIn(slot);
    // A repeat must not go on playing a pose that the card no longer shows.
    runner.end(slot);
    if (next) library.groups.put(next);
    else if (previous) library.groups.remove(previous);
    return () => void replace(slot, previous);
  }

  const repeats = (saved: ServoGroup, next: ServoGroup): boolean =>
    groupIn(next.slot) === saved &&
    next.updatedAt - saved.updatedAt < SAME_SAVE_MS &&
    isEqual(saved, { ...next, updatedAt: saved.updatedAt });

  function save(slot: GroupSlot, draft: GroupDraft): Result<Undo> {
    const { id, repeat } = groupIn(slot) ?? { id: uuid(), repeat: 1 };
    const checked = check(ServoGroupSchema, {
      id,
      slot,
      repeat,
      name: draft.name.trim() || `Group ${slot}`,
      members: draft.members,
      timeMs: draft.timeMs,
      updatedAt: clock.wallMs(),
    });
    if (!checked.ok) return checked;
    const allowed = resolveTargets(joints.wiring(), draft.members, AS_SHOWN);
    if (!allowed.ok) return allowed;
    const group = { ...checked.value, members: targetsIn(poseOf(draft.members, joints.wiring())) };
    // A second tap must not take the place of the first one's Undo.
    if (!lastSave || !repeats(lastSave.group, group)) {
      lastSave = { group, undo: replace(slot, group) };
    }
    return ok(lastSave.undo);
  }

  return {
    ...runner,
    cardsAtom: atom((get) =>
      GROUP_SLOTS.map((slot): GroupCard => {
        const wiring = get(joints.wiringAtom);
        const stored = get(library.groups.atom).find((found) => found.slot === slot);
        const group = stored ? { ...stored, members: targetsOfGroup(stored, wiring) } : null;
        const allowed = resolveTargets(wiring, group?.members ?? [], AS_SHOWN);
        return { slot, group, fault: allowed.ok ? null : allowed.reason };
      }),
    ),
    save,
    /** Stores the enabled channels and the move time, and keeps the group's name. */
    saveFromControl(slot: GroupSlot): Result<Undo> {
      const members = control.enabledTargets();
      if (members.length === 0) return NONE_ENABLED;
      const name = groupIn(slot)?.name ?? '';
      return save(slot, { name, members, timeMs: library.control.get().timeMs });
    },
    /** Together they make one line, which is sent as often as the highest Repeat among them says. */
    runWithRepeat(slots: GroupSlot[]): Result {
      const count = Math.max(1, ...slots.map((slot) => groupIn(slot)?.repeat ?? 1));
      return runner.run({ groups: slots, count: count > 1 ? count : null });
    },
    setRepeat(slot: GroupSlot, repeat: number): Result {
      const group = groupIn(slot);
      if (!group) return refuse(`group ${slot} is empty`);
      const changed = check(ServoGroupSchema, { ...group, repeat });
      if (!changed.ok) return changed;
      library.groups.put(changed.value);
      return DONE;
    },
    clear: (slot: GroupSlot): Undo => replace(slot, undefined),
  };
}
