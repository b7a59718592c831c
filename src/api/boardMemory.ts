import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { POWER_UPS } from '../model/boards/storedSteps';
import { command, topic } from './define';

const ChoiceSchema = v.object({
  stepCount: v.number(),
  firstPose: v.number(),
  powerUp: v.picklist(POWER_UPS),
});

export const boardMemoryApi = ({ boardMemory }: Engine) => ({
  status: topic(boardMemory.statusAtom),

  preview: command([v.string()], boardMemory.preview),
  store: command([v.string(), ChoiceSchema], boardMemory.store),
  clearPowerUp: command([], boardMemory.clearPowerUp),
  cancel: command([], boardMemory.cancel),
  dismiss: command([], boardMemory.dismiss),
});
