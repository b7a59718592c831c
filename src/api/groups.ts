import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { GROUP_SLOTS, GroupDraftSchema } from '../model/poses/group';
import { ok } from '../support/result';
import type { Caller } from './caller';
import { command, topic } from './define';

const SlotSchema = v.picklist(GROUP_SLOTS);
const SlotsSchema = v.pipe(v.array(SlotSchema), v.maxLength(GROUP_SLOTS.length));

export const groupsApi = ({ groups, motion }: Engine, caller: Caller) => ({
  cards: topic(groups.cardsAtom),
  /** By slot, for the groups that are repeating. */
  repeats: topic(groups.progressAtom),

  save: command([SlotSchema, GroupDraftSchema], (slot, draft) =>
    caller.undoable(groups.save(slot, draft)),
  ),
  saveFromControl: command([SlotSchema], (slot) => caller.undoable(groups.saveFromControl(slot))),
  clear: command([SlotSchema], (slot) => caller.undoable(ok(groups.clear(slot)))),
  setRepeat: command([SlotSchema, v.number()], groups.setRepeat),
  tryPose: command([GroupDraftSchema], ({ members, timeMs }) =>
    motion.move({ targets: members, timeMs }),
  ),
  check: command([SlotsSchema], groups.check),
  run: command([SlotsSchema], groups.runWithRepeat),
  endRepeat: command([SlotSchema], groups.end),
});
