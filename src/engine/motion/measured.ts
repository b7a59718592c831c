import { exactly } from '../../model/joints/travel';
import { neutralOf } from '../../model/joints/wiring';
import { clamp } from '../../support/range';
import type { MotionParts } from './createMotion';
import type { Intake } from './intake';

/** A sensor's own jitter is below this. */
const JITTER_US = 2.5;
/** A servo that is further than this from its goal is on its way, and not just sagging. */
const UNDER_WAY_US = 25;
const STILL_AFTER_MS = 300;
/** A joint that starts to move has been at rest until the last reading but one. */
export const LONGEST_SAMPLE_MS = 100;

/** Has the board model follow what servos measure, wherever the app is not the one to know. */
export function followMeasurements(parts: MotionParts, intake: Intake): void {
  const { clock, events, wiring, board, poller } = parts;
  const seen = new Map<number, { pulseUs: number; atMs: number }>();
  const activeAtMs = new Map<number, number>();
  /** After Stop, these may still be making for their last frame at their own speed. */
  const runaways = new Set<number>();

  const place = (channel: number, pulseUs: number): void =>
    board.positions.place(channel, exactly(pulseUs), clock.nowMs());

  function notePosition(channel: number, pulseUs: number): void {
    const atMs = clock.nowMs();
    const last = seen.get(channel);
    const isLoose = board.grips.get(channel) !== 'held';
    if (isLoose) place(channel, pulseUs);
    if (last && Math.abs(pulseUs - last.pulseUs) < JITTER_US) return;
    seen.set(channel, { pulseUs, atMs });
    activeAtMs.set(channel, atMs);
    poller.hurry();
    const rangeUs = wiring().channels.get(channel)?.rangeUs;
    if (!isLoose || !rangeUs || !wiring().profile.hasFeedback) return;
    const targets = [{ channel, pulseUs: clamp(pulseUs, rangeUs) }];
    const timeMs = Math.min(LONGEST_SAMPLE_MS, Math.round(atMs - (last?.atMs ?? atMs)));
    events.emit('posed', { move: { targets, timeMs }, targets, atMs });
  }

  function holdRunaways(stoppedAtMs: number): void {
    const targets = [...runaways].flatMap((channel) => {
      const { reading, measuredAtMs = -Infinity } = poller.servos.get(channel) ?? {};
      const goalUs = board.positions.at(channel, Infinity)?.pulseUs;
      if (reading?.pulseUs === undefined || goalUs === undefined || measuredAtMs < stoppedAtMs)
        return [];
      return Math.abs(reading.pulseUs - goalUs) > UNDER_WAY_US
        ? { channel, pulseUs: reading.pulseUs }
        : [];
    });
    runaways.clear();
    if (targets.length === 0) return;
    for (const { channel, pulseUs } of targets) place(channel, pulseUs);
    intake.force({ targets, timeMs: 0 });
    events.emit('due');
  }

  events.on('read', ({ channel, pulseUs, isRelaxed }) => {
    // An answer may be older than the move that has just switched the torque on.
    const isSettled = !board.positions.isMoving(channel, clock.nowMs() - STILL_AFTER_MS);
    if (isRelaxed && (isSettled || !board.grips.has(channel))) board.grips.set(channel, 'relaxed');
    if (pulseUs !== undefined && !neutralOf(wiring(), channel)) notePosition(channel, pulseUs);
  });
  events.on('silent', (channel) => void (poller.isLost(channel) && board.grips.delete(channel)));
  events.on('accepted', ({ targets }) => {
    if (wiring().profile.moves !== 'untimed') return;
    const nowMs = clock.nowMs();
    for (const { channel } of targets) {
      runaways.delete(channel);
      activeAtMs.set(channel, nowMs);
    }
  });
  events.on('halted', () => {
    if (wiring().profile.moves !== 'untimed' || runaways.size > 0) return;
    const nowMs = clock.nowMs();
    const isStill = (channel: number): boolean =>
      wiring().profile.hasFeedback &&
      (activeAtMs.get(channel) ?? -Infinity) < nowMs - STILL_AFTER_MS;
    for (const [channel, grip] of board.grips) {
      if (grip === 'held' && !neutralOf(wiring(), channel) && !isStill(channel))
        runaways.add(channel);
    }
    void poller.measure([...runaways]).then(() => holdRunaways(nowMs));
  });
  events.on('reset', () => [seen, runaways, board.grips].forEach((state) => state.clear()));
}
