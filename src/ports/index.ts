import type { Background } from './background';
import type { Clock } from './clock';
import type { Files } from './files';
import type { NetworkInfo } from './networkInfo';
import type { Serial } from './serial';
import type { Storage } from './storage';
import type { Udp } from './udp';
import type { VirtualBoard } from './virtualBoard';

export interface Clipboard {
  copy(text: string): Promise<void>;
}

export interface KeepAwake {
  setScreenOn(on: boolean): void;
}

/** Everything that a platform supplies. */
export interface Ports {
  background: Background;
  clipboard: Clipboard;
  clock: Clock;
  files: Files;
  keepAwake: KeepAwake;
  networkInfo: NetworkInfo;
  serial: Serial;
  storage: Storage;
  udp: Udp;
  virtualBoard: VirtualBoard;
}
