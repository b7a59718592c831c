import { createStore } from 'jotai/vanilla';
import { createLibrary } from '../../../src/engine/library/createLibrary';
import type { RobotDraft } from '../../../src/model/robot';
import { createNodeStorage } from '../../../src/platforms/node/storage';
import { temporaryFolder } from './temporaryFolder';

/** A data folder in which this robot is the open one. */
export async function seedRobot(
  robot: RobotDraft,
  baud = 115_200,
  addMore?: (library: ReturnType<typeof createLibrary>) => void,
) {
  const folder = temporaryFolder();
  const library = createLibrary(createNodeStorage(folder), createStore(), { robot });
  const loaded = await library.load();
  if (!loaded.ok) throw new Error(loaded.reason);
  library.robots.open(library.robots.openId());
  library.settings.update({ baud, lineUnclaimed: true });
  addMore?.(library);
  await library.saver.flush();
  return folder;
}
