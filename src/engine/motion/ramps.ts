import type { Move } from '../../model/commands/command';
import type { Target } from '../../model/poses/pose';
import { exactly, partWay } from '../../model/joints/travel';
import type { MotionParts } from './createMotion';

/** Servos take a pulse this often. */
const FRAME_MS = 20;
/** After a longer stall, a ramp carries on from where it was: catching up would be a jump. */
const MAX_LATE_MS = 200;

export type Ramps = ReturnType<typeof createRamps>;

/** Times the moves of a board that only jumps, by writing where each servo should be by now. */
export function createRamps(
  parts: Pick<MotionParts, 'clock' | 'events' | 'wiring' | 'board' | 'wire' | 'poller'>,
) {
  const { clock, events, wiring, wire, poller } = parts;
  const { positions } = parts.board;
  const writtenUs = new Map<number, number>();
  /** The channels that are on their way, and when each had its last frame. */
  const framedAtMs = new Map<number, number>();
  let whole = { channelCount: 0, wireMs: 0 };
  let wentLast = false;

  const endsOf = (channels: Iterable<number>): Target[] =>
    [...channels].map((channel) => ({
      channel,
      pulseUs: positions.at(channel, Infinity)?.pulseUs as number,
    }));

  function frameWireMs(): number {
    if (whole.channelCount !== framedAtMs.size) {
      const frames = wire.driver().move({ targets: endsOf(framedAtMs.keys()), timeMs: 0 });
      whole = { channelCount: framedAtMs.size, wireMs: wire.timeMs(frames) };
    }
    return whole.wireMs;
  }

  /** Infinity when nothing is on its way. */
  function dueMs(): number {
    if (framedAtMs.size === 0) return Infinity;
    const nextMs = Math.min(...framedAtMs.values()) + FRAME_MS;
    const endsMs = [...framedAtMs.keys()].map((one) => positions.travels.get(one)?.endMs ?? 0);
    const lastChanceMs = Math.min(...endsMs) - frameWireMs();
    // A frame is left out where it would make a move's last one late.
    return Math.max(nextMs, wire.freeAtMs()) + frameWireMs() > lastChanceMs ? lastChanceMs : nextMs;
  }

  /** A servo that has stopped answering gets nothing, or it would jump on its return. */
  function noteFrame(
    wayPoints: readonly Target[],
    ends: readonly Target[],
    atMs: number,
  ): Target[] {
    wayPoints.forEach(({ channel, pulseUs }, index) => {
      writtenUs.set(channel, pulseUs);
      if (pulseUs === ends[index]?.pulseUs || poller.isLost(channel)) framedAtMs.delete(channel);
      else framedAtMs.set(channel, atMs);
    });
    return wayPoints.filter(({ channel }) => !poller.isLost(channel));
  }

  function makeUpForStall(nowMs: number): void {
    framedAtMs.forEach((atMs, channel) => {
      const lateMs = nowMs - atMs - FRAME_MS;
      const travel = positions.travels.get(channel);
      if (!travel || nowMs - Math.max(atMs, wire.freeAtMs()) < MAX_LATE_MS + frameWireMs()) return;
      positions.travels.set(channel, {
        ...travel,
        startMs: travel.startMs + lateMs,
        endMs: travel.endMs + lateMs,
      });
      framedAtMs.set(channel, atMs + lateMs);
    });
  }

  /** They stay at their last frame. Returns those that were on their way. */
  function halt(channels: Iterable<number>): Target[] {
    return [...channels].flatMap((channel) => {
      const pulseUs = writtenUs.get(channel);
      const wasMoving = framedAtMs.delete(channel) || positions.isMoving(channel, clock.nowMs());
      if (pulseUs === undefined || !wasMoving) return [];
      positions.place(channel, exactly(pulseUs), clock.nowMs());
      return { channel, pulseUs };
    });
  }

  const haltAll = (): void => events.emit('frozen', halt(framedAtMs.keys()));

  events.on('reset', () => {
    haltAll();
    writtenUs.clear();
    whole = { channelCount: 0, wireMs: 0 };
  });

  return {
    dueMs,
    hasPartsLeft: (): boolean => framedAtMs.size > 0,
    halt,
    haltAll,

    /** What to write of a move that starts now: where it will be when that has crossed the wire. */
    begin(move: Move, wireMs: number): Move {
      const nowMs = clock.nowMs();
      const timeMs = move.timeMs ?? 0;
      const startUs = (channel: number): number | undefined =>
        positions.at(channel, nowMs)?.pulseUs;
      const wayPoints =
        timeMs > Math.max(FRAME_MS, 2 * wireMs)
          ? partWay(wiring(), move.targets, startUs, wireMs / timeMs)
          : move.targets;
      const targets = noteFrame(wayPoints, move.targets, nowMs);
      wentLast = false;
      return wayPoints === move.targets && targets.length === wayPoints.length
        ? move
        : { targets, timeMs: 0 };
    },

    /** Writes a frame if one is due. On a full wire, frames and what waits take turns. */
    writeAheadOf(waiting?: Pick<Move, 'targets'>): boolean {
      if (framedAtMs.size === 0) return false;
      const nowMs = clock.nowMs();
      makeUpForStall(nowMs);
      const frameMs = dueMs();
      const replacedCount = waiting?.targets.filter(({ channel }) =>
        framedAtMs.has(channel),
      ).length;
      if (nowMs < frameMs || (waiting && (wentLast || replacedCount === framedAtMs.size)))
        return false;

      const ends = endsOf(framedAtMs.keys());
      const landsAtMs = nowMs + frameWireMs();
      const wayPoints = partWay(wiring(), ends, (one) => positions.at(one, landsAtMs)?.pulseUs, 0);
      const unchanged = wayPoints.filter(
        ({ channel, pulseUs }) => writtenUs.get(channel) === pulseUs,
      );
      // Timers that ring a little late do not slow the beat.
      const beatMs = nowMs - frameMs < FRAME_MS / 2 ? frameMs : nowMs;
      const targets = noteFrame(wayPoints, ends, beatMs).filter((one) => !unchanged.includes(one));
      if (targets.length === 0) return false;
      const driver = wire.driver();
      const frames = driver.move({ targets, timeMs: 0 });
      wire.send(driver.prepare?.({ targets, timeMs: 0 }, frames) ?? frames);
      return (wentLast = true);
    },
  };
}
