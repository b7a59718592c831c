import type { Atom } from 'jotai/vanilla';
import mitt, { type Emitter } from 'mitt';
import type { Clock } from '../../ports/clock';
import type { Joints } from '../library/createJoints';
import { resolveTargets } from '../../model/wiring';
import type { Move } from '../../model/commands/command';
import { formatMove, LINE_END } from '../../model/commands/formatCommand';
import { NO_DEVICE, type Connection } from '../connection/createConnection';
import { byteTimeMs } from '../connection/lineSettings';
import type { TrafficLog } from '../log/trafficLog';
import type { Target } from '../../model/pose';
import type { Settings } from '../../model/preferences';
import type { Preference } from '../library/documents/preference';
import { DONE, type Result } from '../../support/result';
import type { Atoms } from '../atoms';
import { createBoardModel, type BoardModel } from './boardModel';
import { maskOf, type ChannelMask } from './channelMask';
import { createClaims, type Claim, type Claims } from './claims';
import { forecast, type Forecast } from './forecast';
import { createIntake } from './intake';
import type { QueuedMove, Source } from './items';
import { createQueue } from './queue';
import { readRawAsMove } from './readRawAsMove';
import { createSender } from './sender';
import { BACKLOG_LIMIT_MS } from './streamWatch';
import { createWire, SPOIL_LINE } from './wire';
import { createWireMeter, type WireStatus } from './wireMeter';

export interface MoveOptions extends Pick<QueuedMove, 'urgent' | 'sequenceId'> {
  /** For calibration, which has to look beyond the stored limits to widen them. */
  pastLimits?: boolean;
  source?: Source;
  /** The Terminal's choice. Everything else ends in CR LF. */
  ending?: string;
  /** The loop or sequence that this move belongs to, which it must not end. */
  claim?: Claim;
}

type MotionEvents = {
  accepted: { source: Source; targets: readonly Target[] };
  /** Just before servos are set going. */
  starting: void;
  written: { move: Move; targets: readonly Target[] };
  /** The driver took a write. */
  progressed: void;
  /** The next line has to wait for the board. */
  held: void;
  stopTextChanged: void;
  /** The wire is free and the queue is empty. */
  idle: void;
  /** Stop, a lost device or a new rig: whatever was waiting is gone. */
  halted: void;
};

/** The one way to the serial port: limits, then the queue, then pacing by wire time. */
export interface Motion {
  events: Emitter<MotionEvents>;
  board: BoardModel;
  claims: Claims;
  wireStatusAtom: Atom<WireStatus>;
  wireStatus(): WireStatus;
  /** The wire time of this move's line. */
  wireTimeMs(move: Move): number;
  move(move: Move, options?: MoveOptions): Result;
  /** Starts programs stored in the board, which escape the limits. */
  program(line: string, ending?: string): Result;
  /** Bytes as they are, never thinned. They escape the limits. */
  raw(bytes: Uint8Array): Result;
  /** Ends everything and writes the board's stop command next. */
  stop(): Result;
  /** A line from the device, which may say that a stored program has ended. */
  noteReply(line: string): void;
  forecast(): Forecast;
  /** The run on these channels has all the lines waiting that it may. */
  isHoldingCues(mask: ChannelMask): boolean;
  /** Lines are waiting that will need the clock for a while yet. */
  isBacklogged(): boolean;
  /** What `stop` would write, for a host that outlives the engine. */
  stopText(): string;
  /** Resolves when all is written, or the device is gone. */
  drained(): Promise<void>;
}

interface Dependencies {
  clock: Clock;
  atoms: Atoms;
  log: TrafficLog;
  connection: Connection;
  joints: Joints;
  settings: Preference<Settings>;
}

export function createMotion(dependencies: Dependencies): Motion {
  const { clock, atoms, log, connection, joints, settings } = dependencies;
  const { wiring } = joints;
  const events = mitt<MotionEvents>();
  const byteMs = (): number => byteTimeMs(settings.get());
  const board = createBoardModel(wiring);
  const claims = createClaims();
  const queue = createQueue();

  const wire = createWire({
    connection,
    clock,
    log,
    byteMs,
    onMidLineChanged: () => events.emit('stopTextChanged'),
    onWritten() {
      meter.noteTraffic();
      events.emit('progressed');
      sender.pump();
    },
  });
  const sender = createSender({
    clock,
    wire,
    queue,
    board,
    wiring,
    byteMs,
    onMotion: () => events.emit('starting'),
    onMoveWritten: (move, targets) => events.emit('written', { move, targets }),
    onHeld: () => events.emit('held'),
    onIdle() {
      if (clock.nowMs() >= board.readyAtMs()) intake.endThinning();
      events.emit('idle');
    },
  });
  const freeAtMs = (): number => Math.max(wire.freeAtMs(), board.readyAtMs());
  const lagMs = (): number => Math.max(0, freeAtMs() - clock.nowMs()) + queue.backlogMs();
  const meter = createWireMeter({
    clock,
    atoms,
    lagMs,
    busyTotalMs: wire.busyTotalMs,
    baud: () => settings.get().baud,
  });
  const intake = createIntake({
    clock,
    queue,
    wiring,
    byteMs,
    lagMs,
    onReplaced: meter.noteReplaced,
  });

  const wireTimeMs = (move: Move): number => (formatMove(move).length + LINE_END.length) * byteMs();

  function takeChannels(source: Source, targets: readonly Target[], claim?: Claim): void {
    claims.end(maskOf(targets), claim);
    events.emit('accepted', { source, targets });
  }

  function sendIfQueued(queued: Result): Result {
    if (queued.ok) sender.pump();
    return queued;
  }

  function halt(): void {
    intake.endThinning();
    claims.end();
    events.emit('halted');
  }

  connection.events.on('closed', () => {
    sender.clear();
    board.reset();
    halt();
  });

  // What waits was checked against the old limits, or written for another board.
  atoms.sub(joints.wiringAtom, () => {
    if (queue.length() === 0 && !sender.hasRemainders()) return;
    log.note('error', 'Stopped: the board or its channels were changed while moves were waiting');
    stop();
  });

  function stop(): Result {
    halt();
    if (!connection.isConnected()) return NO_DEVICE;
    sender.stop();
    return DONE;
  }

  return {
    events,
    board,
    claims,
    wireStatusAtom: meter.statusAtom,
    wireStatus: meter.status,
    wireTimeMs,
    stop,

    move({ targets: named, timeMs }, options = {}) {
      const { source = 'single', ending = LINE_END, urgent, sequenceId, claim } = options;
      const resolved = resolveTargets(wiring(), named, options);
      if (!resolved.ok) return resolved;
      if (!connection.isConnected()) return NO_DEVICE;
      const targets = resolved.value;
      const wireMs = wireTimeMs({ targets, timeMs });
      const queued = intake.move({
        kind: 'move',
        source,
        targets,
        timeMs,
        ending,
        wireMs,
        urgent,
        sequenceId,
      });
      if (queued.ok) takeChannels(source, targets, claim);
      return sendIfQueued(queued);
    },

    program: (line, ending = LINE_END) =>
      connection.isConnected() ? sendIfQueued(intake.program(line, ending)) : NO_DEVICE,

    raw(bytes) {
      if (!connection.isConnected()) return NO_DEVICE;
      const move = readRawAsMove(bytes, wiring().profile);
      const queued = intake.raw(bytes, move);
      if (queued.ok && move) takeChannels('single', move.targets);
      return sendIfQueued(queued);
    },

    noteReply(line) {
      if (line !== wiring().profile.replies.programDone) return;
      board.noteProgramDone();
      sender.pump();
    },

    forecast: () => forecast(board.positions, queue, Math.max(clock.nowMs(), freeAtMs())),
    // A board that queues moves spaces them itself, and a line in hand lets sequences share the next.
    isHoldingCues: (mask) =>
      queue.countTouching(mask, 'cue') > (wiring().profile.queuesMoves ? 1 : 0),
    isBacklogged: () =>
      (queue.length() > 0 && lagMs() > BACKLOG_LIMIT_MS) || sender.hasRemainders(),

    stopText: () =>
      (wire.mayBeMidLine() ? SPOIL_LINE : '') +
      board.stopLines(clock.nowMs(), { everyChannel: true }).join(''),

    drained: () =>
      new Promise((resolve) => {
        if (!connection.isConnected()) return resolve();
        const finish = (): void => {
          events.off('idle', finish);
          connection.events.off('closed', finish);
          resolve();
        };
        events.on('idle', finish);
        connection.events.on('closed', finish);
        sender.pump();
      }),
  };
}
