import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { BOARD_PROFILES } from '../model/boards/board';
import { SettingsSchema } from '../model/settings';
import type { Caller } from './caller';
import { command, patchOf, topic } from './define';

const ChoicesSchema = patchOf(SettingsSchema, [
  'board',
  'groupRun',
  'unit',
  'chipClocksKHz',
  'wasWarnedOfRelax',
  'foldsDrawing',
  'autoConnect',
  'keepAwake',
  'maxLogLines',
]);

export const appApi = ({ startupAtom, library, motion, stop, choose }: Engine, caller: Caller) => ({
  startup: topic(startupAtom),
  boards: topic({ read: () => Object.values(BOARD_PROFILES), on: [] }),
  settings: topic(library.settings.atom),
  /** A Stop has yet to reach the board. */
  stopOwed: topic(motion.stopOwedAtom),
  /** Why the last save failed. */
  saveFault: topic(library.saver.errorAtom),
  /** A sentence for each stored document that could not be read. */
  setAside: topic(library.setAside.noticesAtom),

  stop: command([], stop),
  choose: command([ChoicesSchema], choose),
  retrySave: command([], library.saver.flush),
  dismissSetAside: command([], library.setAside.dismiss),
  undo: command([v.number()], caller.undo),
});
