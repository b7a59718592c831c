import type { Atom } from 'jotai/vanilla';
import { v4 as uuid } from 'uuid';
import type { Clock } from '../../ports/clock';
import { nextCreatedAt } from '../../model/createdAt';
import { SavedCommandSchema, type CommandDraft, type SavedCommand } from '../../model/savedCommand';
import type { Records } from '../library/documents/records';
import { check } from '../../support/check';
import { DONE, type Result } from '../../support/result';

export interface SavedCommands {
  /** Oldest first. */
  atom: Atom<readonly SavedCommand[]>;
  /** Adds, edits, or puts back one that was removed. */
  save(draft: CommandDraft): Result;
  remove(command: SavedCommand): void;
}

export function createSavedCommands(records: Records<SavedCommand>, clock: Clock): SavedCommands {
  return {
    atom: records.atom,
    save({ id = uuid(), label, text, createdAt }) {
      createdAt ??= nextCreatedAt(records.all(), clock.wallMs());
      const checked = check(SavedCommandSchema, { id, label: label.trim(), text, createdAt });
      if (!checked.ok) return checked;
      records.put(checked.value);
      return DONE;
    },
    remove: records.remove,
  };
}
