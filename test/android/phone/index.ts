import { temporaryFolder } from '../../support/real/temporaryFolder';
import { createFakeClock } from '../../support/simulated/fakeClock';
import { scriptDisk } from './disk';
import { nativeEvent } from './nativeEvent';
import { scriptSystem } from './system';

/**
 * The native modules as scripts, in place of those of the last phone. They follow the specs and the
 * Kotlin as written, so they test the TypeScript and say nothing of Android itself.
 */
export function createPhone(dataFolder = temporaryFolder()) {
  const clock = createFakeClock();
  const onAppStateChange = nativeEvent();
  const system = scriptSystem(clock, () => onAppStateChange.emit(system.appState));
  const disk = scriptDisk(dataFolder);
  const AppState = {
    get currentState() {
      return system.appState;
    },
    addEventListener: (_, handler) => onAppStateChange(handler),
  };
  const modules = { AppState, ...system.modules, ...disk.modules };
  globalThis.phoneModules = modules;
  return Object.assign(system, disk, { modules, advance: clock.advance });
}
