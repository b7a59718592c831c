import type { Engine } from '../engine/createEngine';
import { lockDataFolder } from '../platforms/node/lockDataFolder';
import { startStorageThread } from '../platforms/node/storageThread';
import type { Storage } from '../ports/storage';
import { STORAGE_SCRIPT } from './builtFiles';

export interface Keeper {
  storage: Storage;
  shutDown(engine: Engine): Promise<void>;
}

/** Makes this process the one that saves in the folder. */
export function ownData(dataFolder: string): Keeper {
  const unlock = lockDataFolder(dataFolder);
  return {
    storage: startStorageThread(STORAGE_SCRIPT, dataFolder),
    async shutDown(engine) {
      await engine.shutDown().finally(unlock);
      const fault = engine.atoms.get(engine.library.saver.errorAtom);
      if (fault !== null) console.error(`The last changes could not be saved: ${fault}`);
    },
  };
}
