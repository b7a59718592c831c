import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { BOARD_NAMES } from '../model/boards/board';
import { GaitSettingsSchema } from '../model/gaits/gait';
import { ChannelSchema } from '../model/poses/pose';
import { TEMPLATE_NAMES } from '../model/templates';
import { DONE } from '../support/result';
import type { Caller } from './caller';
import { command, topic } from './define';

export const templatesApi = ({ library, templates }: Engine, caller: Caller) => ({
  /** The open robot's template, and how its gaits were made. */
  current: topic({
    read: () => ({ name: library.settings.get().template, gait: templates.gaits.settings() }),
    on: [library.settings.atom, library.sequences.atom],
  }),

  createRobot: command([v.picklist(TEMPLATE_NAMES), v.picklist(BOARD_NAMES)], (name, board) => {
    const created = templates.createRobot(name, board);
    return created.ok ? DONE : created;
  }),
  twitch: command([ChannelSchema], templates.twitch),
  makeGaits: command([GaitSettingsSchema], (settings) =>
    caller.undoable(templates.gaits.make(settings)),
  ),
});
