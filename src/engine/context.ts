import type { Stage } from '../model/timeline/lanes';
import type { Clock } from '../ports/clock';
import type { Joints } from './library/createJoints';
import type { Connection } from './connection/createConnection';
import type { TrafficLog } from './log/trafficLog';
import type { Runs } from './player/runs';
import type { Motion } from './motion/createMotion';
import type { Library } from './library/createLibrary';
import type { createStore } from 'jotai/vanilla';

/** What every feature that moves servos is built on. */
export interface Context {
  clock: Clock;
  atoms: Atoms;
  log: TrafficLog;
  library: Library;
  joints: Joints;
  connection: Connection;
  motion: Motion;
  runs: Runs;
}

/** What the connection and the motion are built on. */
export type Basics = Pick<Context, 'clock' | 'atoms' | 'log' | 'library' | 'joints'>;

/** A servo is on its way, or timed work is about to send it. */
export const isAnythingMoving = ({ clock, atoms, connection, motion, runs }: Context): boolean =>
  connection.isConnected() && (atoms.get(runs.playingAtom) || motion.board.isMoving(clock.nowMs()));

export const stageOf = ({ joints, library }: Basics): Stage => ({
  wiring: joints.wiring(),
  mixes: library.mixes.all(),
});

export type Atoms = ReturnType<typeof createStore>;
