import type { Context } from '../../context';
import { leaderOf } from '../../../model/joints/wiring';
import { targetsIn, type Target } from '../../../model/poses/pose';
import { SCREENS, type Input } from '../../motion/inputs';
import { createThrottle, type Throttle } from '../../timing/throttle';
import type { ChannelStates } from './channelStates';

export const LIVE_THROTTLE_MS = 50;
export const SLIDERS: Input = { parent: SCREENS, stream: { isSteered: true } };

/** Sends slider moves, and has the sliders follow everyone else's. */
export function createLiveSliders(context: Context, states: ChannelStates) {
  const { clock, log, library, joints, motion } = context;
  const throttles = new Map<number, Throttle>();
  /** The user's latest values that have yet to be written. Until then, older lines are not followed. */
  const unwrittenUs = new Map<number, number>();
  /** Channels whose latest value the throttle still holds: an older line may carry the same pulse. */
  const held = new Set<number>();

  const isAwaited = ({ channel }: Target): boolean =>
    unwrittenUs.has(leaderOf(motion.wiring(), channel));
  const followOthers = (targets: readonly Target[]): void =>
    states.follow(targets.filter((target) => !isAwaited(target)));

  function timeMs(): number {
    const { liveTimeMs, timeMs: moveTimeMs } = library.control.get();
    return Math.max(liveTimeMs ?? moveTimeMs, joints.wiring().profile.timeRangeMs.min);
  }

  function sendLatest(channel: number): void {
    held.delete(channel);
    const pulseUs = unwrittenUs.get(channel);
    if (pulseUs === undefined) return;
    const move = { targets: [{ channel, pulseUs }], timeMs: timeMs() };
    const sent = motion.move(move, { input: SLIDERS });
    if (sent.ok) return;
    unwrittenUs.delete(channel);
    log.note('error', `Channel ${channel} was not moved: ${sent.reason}`);
  }

  function cancel(): void {
    throttles.forEach((throttle) => throttle.cancel());
    unwrittenUs.clear();
    held.clear();
  }

  motion.events.on('halted', () => {
    // A slider goes back from a value that was never sent, or the next nudge would jump there.
    states.follow(targetsIn(motion.board.commandedPose()).filter(isAwaited));
    cancel();
  });
  motion.events.on('frozen', states.follow);
  motion.events.on('posed', ({ targets }) => followOthers(targets));
  motion.events.on('accepted', ({ input, targets }) => {
    // A newer command wins over a value that the throttle is still holding.
    if (input === SLIDERS || unwrittenUs.size === 0) return;
    for (const { channel } of targets) unwrittenUs.delete(channel);
  });
  motion.events.on('written', ({ targets }) => {
    if (unwrittenUs.size === 0) return states.follow(targets);
    for (const { channel, pulseUs } of targets) {
      if (unwrittenUs.get(channel) === pulseUs && !held.has(channel)) unwrittenUs.delete(channel);
    }
    followOthers(targets);
  });

  return {
    timeMs,
    /** Forgets values that the throttles still hold. */
    cancel,
    send(channel: number, pulseUs: number): void {
      unwrittenUs.set(channel, pulseUs);
      held.add(channel);
      const throttle =
        throttles.get(channel) ??
        createThrottle(clock, LIVE_THROTTLE_MS, () => sendLatest(channel));
      throttles.set(channel, throttle);
      throttle.request();
    },
  };
}
