import { random } from 'es-toolkit/math';
import type { Idle } from '../../model/sequences/show';
import { durationMsOf } from '../../model/timeline/curve';
import type { Cancel } from '../../support/cancel';
import type { Context } from '../context';
import type { Input } from '../motion/inputs';
import type { Player } from '../player/createPlayer';

/** Plays a sequence at random moments, whenever it can be over by `untilMs`. */
export function startIdling(
  { clock, library }: Context,
  player: Player,
  { sequenceId, everyMs, untilMs, starter }: Idle & { untilMs: number; starter: Input },
): Cancel {
  let cancelTimer: Cancel = () => {};

  function wait(): void {
    cancelTimer();
    cancelTimer = clock.at(clock.nowMs() + everyMs * random(0.25, 1.75), play);
  }

  function play(): void {
    const sequence = library.sequences.find(sequenceId);
    const speed = sequence?.speed ?? 1;
    if (!sequence || clock.nowMs() + durationMsOf(sequence) / speed > untilMs) return;

    // It misses its turn while another idle sequence has one of its joints.
    if (!player.play(sequenceId, { starter, onEnded: wait }).ok) wait();
  }

  wait();
  return () => cancelTimer();
}
