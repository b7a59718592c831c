import type { Move } from '../../model/commands/command';
import { atOwnSpeeds, cappedTimeMs, partWay } from '../../model/joints/travel';
import type { Cancel } from '../../support/cancel';
import { clamp } from '../../support/range';
import type { Frames } from '../drivers/driver';
import type { Halt } from './boardModel';
import { leaveOutSettled } from './overload';
import type { Entry } from './queue';
import type { MotionParts } from './createMotion';

/** As long as a usual stop command: where the servos halt has to be known before it is made. */
const USUAL_STOP_LENGTH = 7;
/** A wheel's neutral waits this long for the board to finish a move, and cuts a longer one short. */
const NEUTRAL_PATIENCE_MS = 100;
/** A bus is left free for this long after a script's query. */
const ANSWER_MS = 20;

/** Decides what is written next, and when: a halt, a wheel's neutral, a long move, the queue. */
export type Sender = ReturnType<typeof createSender>;

export function createSender(parts: MotionParts, onPumped: () => void) {
  const { clock, events, wire, queue, longMoves, board, wiring, ramps, poller, readiness } = parts;
  let halts: Frames[] = [];
  let latest: 'command' | 'halt' | 'stop' = 'command';
  let wake: { atMs: number; cancel: Cancel } | null = null;
  /** Those that wait for all to be written. */
  const onDrained: (() => void)[] = [];

  /** A move that is written in parts has more to come. */
  const hasPartsLeft = (): boolean => longMoves.hasPartsLeft() || ramps.hasPartsLeft();
  const isHalting = (): boolean => latest !== 'command' && (wire.isBusy() || halts.length > 0);

  function wakeAt(atMs: number): void {
    if (wake?.atMs === atMs) return;
    wake?.cancel();
    const ring = (): void => {
      wake = null;
      pump();
    };
    wake = atMs < Infinity ? { atMs, cancel: clock.at(atMs, ring) } : null;
  }

  function noteMove(written: Move, targets = written.targets, landsAtMs = wire.freeAtMs()): void {
    if (targets.length === 0) return;
    const atMs = Math.max(clock.nowMs(), board.readyAtMs());
    const move = atOwnSpeeds(written, (channel) => board.positions.at(channel, landsAtMs));
    board.noteMove(move, landsAtMs);
    events.emit('written', { move, targets, atMs });
  }

  /** Writes the board's stop command next. Moves of other joints carry on after it. */
  function halt(wanted: Halt): void {
    // A board that has yet to answer may be starting up, so its wheels are told again when it has.
    const unheard = wire.driver().startUp?.() ? board.turningWheels() : [];
    const ramped = ramps.halt(wanted.channels);
    const moving = wanted.channels.filter((one) => board.positions.isMoving(one, clock.nowMs()));
    const length = wire.driver().stopLength?.(moving.length) ?? USUAL_STOP_LENGTH;
    const { order, frozen, interrupted } = board.noteHalt(
      wanted,
      wire.landsAtMs([new Uint8Array(length)]),
    );
    const { neutrals: targets } = order;
    const frames = wire.driver().stop(order);
    const landsAtMs = wire.landsAtMs(frames);
    longMoves.drop(targets);
    longMoves.resume(interrupted);
    if (latest === 'command') latest = 'halt';
    halts.push(frames);
    writeNext();
    events.emit('frozen', [...ramped, ...frozen]);
    noteMove({ targets, timeMs: wiring().profile.timeRangeMs.min }, targets, landsAtMs);
    if (unheard.length === 0) return;
    board.noteUnknown(unheard.map(({ channel }) => channel));
    longMoves.resume([{ targets: unheard, timeMs: 0 }]);
  }

  /** A board has nothing to time a relaxed servo's move from, until it has its last pulse again. */
  function wakingFor({ targets }: Move): Frames {
    const { profile, channels } = wiring();
    if (profile.moves === 'untimed' || profile.hasFeedback || !profile.canRelax) return [];
    const limp = targets.filter(
      ({ channel }) =>
        board.grips.get(channel) === 'relaxed' && board.positions.travels.has(channel),
    );
    if (limp.length === 0) return [];
    const leftUs = (channel: number): number =>
      clamp(board.positions.at(channel, Infinity)!.pulseUs, channels.get(channel)!.rangeUs);
    return wire.driver().move({ targets: partWay(wiring(), limp, leftUs, 0), timeMs: null });
  }

  const writers: Record<Entry['kind'], (entry: Entry, frames: Frames) => void> = {
    move(entry, whole) {
      const driver = wire.driver();
      const isRamped = wiring().profile.moves === 'untimed';
      const waking = wakingFor(entry);
      const startMsOf = (frames: Frames): number =>
        Math.max(wire.landsAtMs([...waking, ...frames]), board.readyAtMs());
      const startMs = isRamped ? clock.nowMs() : startMsOf(whole);
      let move = longMoves.fit(entry, startMs);
      // A way-point may have fewer digits than its target, and so find the servo less far on.
      if (!isRamped && move.targets !== entry.targets) {
        const partStartMs = startMsOf(driver.move(move, entry.ending));
        longMoves.drop(entry.targets);
        move = longMoves.fit(entry, Math.min(startMs, partStartMs));
      }
      const first = isRamped ? ramps.begin(move, wire.timeMs(whole)) : move;
      const frames = first === entry ? whole : driver.move(first, entry.ending);
      wire.send([...waking, ...(driver.prepare?.(first, frames) ?? frames)]);
      noteMove(move, entry.targets, isRamped ? startMs : wire.freeAtMs());
      // With the Terminal's other line endings, only some boards play it.
      if (wire.isMidFrame()) board.noteUnknown(entry.targets.map(({ channel }) => channel));
    },
    relax({ relaxed = [] }, frames) {
      ramps.halt(relaxed);
      board.noteRelaxed(relaxed, clock.nowMs());
      wire.send(frames.length > 0 ? frames : (wire.driver().relax?.(relaxed) ?? []));
    },
    line({ input, answer }, frames) {
      wire.send(frames);
      if (answer === undefined) return;
      wire.noteAsked(answer, input, wire.freeAtMs());
      poller.keepQuiet(wire.freeAtMs() + ANSWER_MS);
    },
    program({ input }, frames) {
      wire.send(frames);
      board.noteProgram(input);
      board.noteUnknown();
    },
    raw(entry, frames) {
      const isSure = entry.targets.length > 0 && !wire.isMidFrame();
      wire.send(frames, { isRaw: true });
      longMoves.drop(entry.targets);
      noteMove(entry);
      if (!isSure) board.noteUnknown();
    },
  };

  /** Whether writing `next` as it is gives these wheels their neutral, in the time asked for. */
  const carries = (next: Entry, neutral: Entry, nowMs: number): boolean =>
    neutral.targets.every((target) => next.targets.includes(target)) &&
    cappedTimeMs(wiring(), next.targets, (one) => board.positions.at(one, nowMs)) <=
      (next.timeMs ?? 0);

  /** Whether anything will need doing once the wire is free. If not, the processor can sleep on. */
  function wantsWire(): boolean {
    const { startUp, askPositions } = wire.driver();
    const waitingCount = queue.entries().length + onDrained.length;
    return waitingCount > 0 || hasPartsLeft() || !!startUp || !!askPositions;
  }

  function writeNext(): void {
    if (wire.isWriting()) return;
    const nowMs = clock.nowMs();
    if (nowMs < poller.busFreeAtMs()) return wakeAt(poller.busFreeAtMs());
    // The port holds one frame at most, so a halt can go straight in behind it.
    if (halts.length > 0) return wire.send(halts.shift() as Frames);
    if (nowMs < wire.freeAtMs()) return wakeAt(wantsWire() ? wire.freeAtMs() : Infinity);

    const inTurn = longMoves.peek(nowMs) ?? queue.peek();
    const neutral = queue.peekAhead(board.turningWheels());
    if (!neutral && (poller.cutIn() || ramps.writeAheadOf(inTurn?.entry))) return;
    if (!inTurn) return wakeAt(readiness.fill(Math.min(longMoves.dueMs(), ramps.dueMs())));
    const readyMs = Math.max(nowMs, board.readyAtMs());
    if (neutral && readyMs > nowMs + NEUTRAL_PATIENCE_MS) {
      neutral.take();
      return halt({
        channels: neutral.entry.targets.map(({ channel }) => channel),
        endsProgram: false,
      });
    }

    const next = neutral && !carries(inTurn.entry, neutral.entry, readyMs) ? neutral : inTurn;
    let { entry } = next;
    if (entry.newestOf) entry = leaveOutSettled(entry, wiring(), board.positions, readyMs);
    if (entry.kind === 'move' && entry.targets.length === 0) {
      next.take();
      return writeNext();
    }

    const frames = entry.frames ?? wire.driver().move(entry, entry.ending);
    if (entry.kind !== 'raw') {
      const heldUntilMs = readiness.holdUp(entry.targets);
      if (heldUntilMs !== undefined) return wakeAt(heldUntilMs);
      const fault = readiness.findFault(entry.targets);
      if (fault) {
        next.take();
        readiness.noteDropped(fault);
        return wakeAt(nowMs);
      }
      // Timed so that the last byte lands as the board finishes its last move.
      const writeAtMs = readyMs - wire.timeMs(frames);
      if (nowMs < writeAtMs) return wakeAt(writeAtMs);
    }
    next.take();
    latest = 'command';
    if (entry.kind === 'raw' || entry.kind === 'program') wire.driver().noteUnknown?.();
    writers[entry.kind](entry, frames);
  }

  /** Writes what is due. Call it whenever something may have become so. */
  function pump(): void {
    writeNext();
    onPumped();
    if (onDrained.length === 0 || wire.isBusy() || queue.entries().length + halts.length > 0)
      return;
    for (const resolve of onDrained.splice(0)) resolve();
  }

  function dropWaiting(): void {
    queue.drop(() => true);
    longMoves.drop();
  }

  events.on('progressed', pump);
  events.on('due', pump);
  // Or a poll would pass for a Stop that is still on its way.
  events.on('asked', () => (latest = 'command'));
  events.on('reply', ({ endsProgram }) => {
    if (endsProgram) board.noteProgram();
  });
  events.on('heard', pump);

  return {
    pump,
    halt,
    isHalting,
    hasPartsLeft,
    dropWaiting,
    /** Forgets all that waits, and halts everything. */
    stop(): void {
      dropWaiting();
      // A flood of Stops must not pile up behind the one that is on its way.
      if (latest === 'stop' && wire.isBusy()) return;
      if (wire.dropStalled()) board.noteUnknown();
      else if (latest === 'command') wire.cutShort();
      latest = 'stop';
      halt({ channels: [...wiring().channels.keys()], endsProgram: true });
    },
    /** Forgets all that waits, a Stop included. */
    reset(): void {
      dropWaiting();
      halts = [];
      pump();
    },
    /** Resolves when all is written, or the device is gone. */
    drained: (): Promise<void> =>
      new Promise((resolve) => {
        onDrained.push(resolve);
        pump();
      }),
  };
}
