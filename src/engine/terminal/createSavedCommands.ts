import type { Atom } from 'jotai/vanilla';
import { v4 as uuid } from 'uuid';
import { nextCreatedAt, type Records } from '../library/documents/records';
import {
  orderOf,
  SavedCommandSchema,
  type CommandDraft,
  type SavedCommand,
} from '../../model/terminal/savedCommand';
import type { Clock } from '../../ports/clock';
import { check } from '../../support/check';
import { DONE, type Result } from '../../support/result';

export interface SavedCommands {
  atom: Atom<readonly SavedCommand[]>;
  /** Adds at the end, edits, or puts back one that was removed. */
  save(draft: CommandDraft): Result;
  remove(command: SavedCommand): void;
  /** Swaps it with the one before it, or the one after. */
  move(id: string, by: -1 | 1): void;
}

export function createSavedCommands(
  records: Records<SavedCommand>,
  clock: Clock,
  endRepeat: (id: string) => void,
): SavedCommands {
  return {
    atom: records.atom,
    save({ id = uuid(), label, createdAt, ...rest }) {
      const orders = records.all().map((command) => ({ createdAt: orderOf(command) }));
      createdAt ??= nextCreatedAt(orders, clock.wallMs());
      const checked = check(SavedCommandSchema, { ...rest, id, label: label.trim(), createdAt });
      if (!checked.ok) return checked;
      endRepeat(id);
      records.put(checked.value);
      return DONE;
    },
    remove(command) {
      endRepeat(command.id);
      records.remove(command);
    },
    move(id, by) {
      const all = records.all();
      const at = all.findIndex((command) => command.id === id);
      const [moved, other] = [all[at], all[at + by]];
      if (!moved || !other) return;
      records.put({ ...moved, order: orderOf(other) }, { ...other, order: orderOf(moved) });
    },
  };
}
