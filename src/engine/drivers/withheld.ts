import { refuse } from '../../support/result';
import type { Driver } from './driver';

/** For a device that is plainly another board: only the Terminal's raw bytes reach it. */
export const withheld = ({ decode, flush }: Driver, reason: string): Driver => ({
  decode,
  flush,
  findFault: () => reason,
  program: () => refuse(reason),
  move: () => [],
  stop: () => [],
  endsFrame: () => true,
  recovery: new Uint8Array(0),
  frameGapMs: 0,
});
