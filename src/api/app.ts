import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import type { Caller } from './caller';
import { command, topic } from './define';

export const appApi = (engine: Engine, caller: Caller) => ({
  startup: topic(engine.startupAtom),
  settings: topic(engine.library.settings.atom),
  stop: command([], engine.stop),
  undo: command([v.number()], caller.undo),
});
