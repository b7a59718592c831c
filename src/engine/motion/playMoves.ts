import type { Cancel } from '../../support/cancel';
import type { Move } from '../../model/commands/command';
import type { TrafficLog } from '../log/trafficLog';
import { DONE, type Result } from '../../support/result';
import type { ChannelMask } from './channelMask';
import type { Claim } from './claims';
import type { Cues } from './createCues';
import type { Motion } from './createMotion';

export interface MoveList {
  moves: readonly Move[];
  mask: ChannelMask;
  gapMs: number;
  /** Called with the number sent so far, and with null at the end, however it comes. */
  onProgress(sentCount: number | null): void;
}

/** Sends moves one after another until done or displaced. The result is the first move's. */
export function playMoves(
  { motion, cues, log }: { motion: Motion; cues: Cues; log: TrafficLog },
  { moves, mask, gapMs, onProgress }: MoveList,
): Result {
  let first: Result = DONE;
  let sentCount = 0;
  let cancel: Cancel | null = null;
  const claim: Claim = {
    mask,
    onEnded() {
      cancel?.();
      onProgress(null);
    },
  };

  cancel = cues.run(mask, () => {
    const move = moves[sentCount] as Move;
    const sent = motion.move(move, { source: 'cue', claim });
    if (sentCount === 0) {
      first = sent;
      if (!sent.ok) return null;
      motion.claims.add(claim);
    }
    if (sent.ok && ++sentCount < moves.length) {
      onProgress(sentCount);
      return gapMs;
    }
    if (!sent.ok) log.note('error', `Ended early: ${sent.reason}`);
    motion.claims.release(claim);
    onProgress(null);
    return null;
  });
  return first;
}
