import type { Background } from './background';
import type { Clock } from './clock';
import type { NetworkInfo } from './networkInfo';
import type { Recordings } from './recordings';
import type { Serial } from './serial';
import type { Sharing } from './sharing';
import type { Sound } from './sound';
import type { Storage } from './storage';
import type { Udp } from './udp';
import type { VirtualBoard } from './virtualBoard';

/** Everything that a platform supplies to the engine. */
export interface Ports {
  background: Background;
  /** Its sockets hear broadcasts, and share their port with other copies of the app. */
  beacon: Udp;
  clock: Clock;
  networkInfo: NetworkInfo;
  recordings: Recordings;
  serial: Serial;
  sharing: Sharing;
  sound: Sound;
  storage: Storage;
  udp: Udp;
  virtualBoard: VirtualBoard;
}
