import type { Controllers } from './controllers';
import type { Files } from './files';

/** What is done where the screens are, which need not be where the engine is. */
export interface ScreenPorts {
  clipboard: { copy(text: string): Promise<void> };
  controllers: Controllers;
  files: Pick<Files, 'pick' | 'share' | 'shareRecording'>;
  keepAwake: { setScreenOn(on: boolean): void };
}
