import type { Clock } from '../ports/clock';
import type { Channels } from './channels/createChannels';
import type { Connection } from './connection/createConnection';
import type { TrafficLog } from './log/trafficLog';
import type { Cues } from './motion/createCues';
import type { Motion } from './motion/createMotion';
import type { Stored } from './stored/createStored';
import type { Store } from './support/store';

/** What every feature that moves servos is built on. */
export interface Context {
  clock: Clock;
  store: Store;
  log: TrafficLog;
  stored: Stored;
  channels: Channels;
  connection: Connection;
  motion: Motion;
  cues: Cues;
}

/** A servo is on its way, or timed work is about to send it. */
export const isAnythingMoving = ({ clock, store, motion, cues }: Context): boolean =>
  store.get(cues.runningAtom) || clock.nowMs() < motion.board.restsAtMs();
