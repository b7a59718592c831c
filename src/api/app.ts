import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { BOARD_PROFILES } from '../model/board';
import { SettingsSchema } from '../model/preferences';
import type { Caller } from './caller';
import { command, patchOf, topic } from './define';

const ChoicesSchema = patchOf(SettingsSchema, [
  'board',
  'groupRun',
  'autoConnect',
  'keepAwake',
  'maxLogLines',
]);

export const appApi = ({ startupAtom, library, stop }: Engine, caller: Caller) => ({
  startup: topic(startupAtom),
  boards: topic({ read: () => Object.values(BOARD_PROFILES), on: [] }),
  settings: topic(library.settings.atom),
  /** Why the last save failed. */
  saveFault: topic(library.saver.errorAtom),

  stop: command([], stop),
  choose: command([ChoicesSchema], library.settings.update),
  retrySave: command([], library.saver.flush),
  undo: command([v.number()], caller.undo),
});
