import { launchBridge } from './launchBridge';
import { createNodeStorage } from '../../../src/platforms/node/storage';
import { startNamedRobot } from '../simulated/namedRobot';
import { createMemoryStorage } from '../simulated/simulatedApp';
import { temporaryFolder } from './temporaryFolder';

/** The built bridge, with the robot of `startNamedRobot` in its data folder. */
export async function launchNamedRobot(args: string[] = []) {
  const made = createMemoryStorage();
  const { engine } = await startNamedRobot({ storage: made });
  await engine.library.saver.flush();
  const dataFolder = temporaryFolder();
  const storage = createNodeStorage(dataFolder);
  await storage.load();
  await storage.apply(await made.load());
  return launchBridge({ dataFolder, args });
}
