import { atom } from 'jotai/vanilla';
import mitt, { type Emitter } from 'mitt';
import type { GroupRun, Move } from '../../model/commands/command';
import { targetOn, type Target } from '../../model/poses/pose';
import type { Locate } from '../../model/joints/travel';
import { resolveTargets, type Wiring } from '../../model/joints/wiring';
import type { Cancel } from '../../support/cancel';
import { DONE, refuse, type Refusal, type Result } from '../../support/result';
import { NO_DEVICE, type Connection } from '../connection/createConnection';
import type { Basics } from '../context';
import type { Frames, Reading } from '../drivers/driver';
import { createBoardModel, type BoardModel } from './boardModel';
import { comesFrom, createOwners, SCREENS, type Input, type Owners } from './inputs';
import { createIntake } from './intake';
import { createLongMoves, type LongMoves } from './longMoves';
import { followMeasurements } from './measured';
import { BACKLOG_LIMIT_MS } from './overload';
import { createOrders } from './orders';
import type { Answer } from './queries';
import { createPoller, type Poller } from './poller';
import { createQueue, type Entry, type Queue } from './queue';
import { createRamps, type Ramps } from './ramps';
import { createReadiness, type Readiness } from './readiness';
import { createRelease } from './release';
import { rewire } from './rewiring';
import { createSender } from './sender';
import { createStops } from './stops';
import { createWire, type Wire } from './wire';
import { createWireMeter } from './wireMeter';

interface MoveOptions extends Pick<Entry, 'ending' | 'mayShare'> {
  /** The screens, unless it says otherwise. */
  input?: Input;
  /** For calibration, which has to look beyond the stored limits to widen them. */
  pastLimits?: boolean;
}

type MotionEvents = {
  accepted: { input: Input; targets: readonly Target[] };
  /** `move` may go only part of the way to `targets`. The board can start it at `atMs`. */
  written: { move: Move; targets: readonly Target[]; atMs: number };
  /** The port took a command. */
  progressed: void;
  reply: Answer;
  /** Once after all the replies in a read, of which there may be hundreds. */
  heard: void;
  /** The device has replied to something other than polling. */
  answered: void;
  /** A board that was too silent to be sent anything has answered. */
  woke: void;
  /** Stop, a lost device or a new rig: whatever was waiting is gone. */
  halted: void;
  /** These joints were brought to rest short of their targets. */
  frozen: readonly Target[];
  released: (input: Input) => boolean;
  /** A hand has moved a joint. `targets` are within its limits. */
  posed: MotionEvents['written'];
  /** A question was written. */
  asked: void;
  read: Reading;
  /** The servo on this channel gives no answer. */
  silent: number;
  /** There may be something to write. */
  due: void;
  /** The device or its driver is another, or gone. */
  reset: void;
};

/** The one way to the serial port: limits, owners, the queue, then pacing by wire time. */
export type Motion = ReturnType<typeof createMotion>;

/** What the motion's own files share. */
export interface MotionParts extends Basics {
  events: Emitter<MotionEvents>;
  board: BoardModel;
  owners: Owners;
  wire: Wire;
  queue: Queue;
  longMoves: LongMoves;
  ramps: Ramps;
  poller: Poller;
  readiness: Readiness;
  wiring(): Wiring;
  /** How long a command that is queued now would wait. */
  lagMs(): number;
}

export function createMotion(basics: Basics, connection: Connection) {
  const { clock, atoms, joints } = basics;
  const events = mitt<MotionEvents>();
  /** A wheel turns, or commands are waiting that will need the clock for a while yet. */
  const busyAtom = atom(false);
  let isBusy = false;
  let diversion: ((move: Move, input: Input) => readonly Target[]) | null = null;
  let reserved: { input: Input; refusal: Refusal } | null = null;
  let currentWiring = joints.wiring();
  const wiring = (): Wiring => currentWiring;

  const owners = createOwners();
  const queue = createQueue();
  const board = createBoardModel(wiring);
  const longMoves = createLongMoves(wiring, board.positions);
  const wire = createWire({ ...basics, events, wiring }, connection);
  const freeAtMs = (): number => Math.max(wire.freeAtMs(), board.readyAtMs());
  const lagMs = (): number => Math.max(0, freeAtMs() - clock.nowMs()) + queue.backlogMs();
  const poller = createPoller({ clock, events, wiring, wire }, connection);
  const line = { ...basics, events, wiring, board, wire, poller };
  const ramps = createRamps(line);
  const readiness = createReadiness(line, connection);
  const parts = { ...line, owners, queue, longMoves, ramps, readiness, lagMs };
  const meter = createWireMeter(parts);
  const intake = createIntake(parts, meter.noteReplaced);
  const sender = createSender(parts, () => {
    const isBacklogged = queue.entries().length > 0 && (isBusy || lagMs() > BACKLOG_LIMIT_MS);
    const isBusyNow =
      isBacklogged ||
      reserved !== null ||
      sender.hasPartsLeft() ||
      (connection.isConnected() && board.turningWheels().length > 0);
    if (isBusyNow !== isBusy) atoms.set(busyAtom, (isBusy = isBusyNow));
  });
  const releaser = createRelease(parts, intake, sender);
  followMeasurements(parts, intake);
  // Ahead of the stops, which may write as the device opens.
  connection.events.on('opened', () => events.emit('reset'));
  connection.events.on('closed', () => events.emit('reset'));
  const stops = createStops(parts, connection, sender, releaser);

  /** Why this input can have nothing written now. */
  function findBar(input: Input): Refusal | null {
    if (!stops.takesCommands()) return NO_DEVICE;
    return reserved && reserved.input !== input ? reserved.refusal : null;
  }

  function accept(queued: Result, input: Input, targets: readonly Target[] = []): Result {
    if (!queued.ok) return queued;
    events.emit('accepted', { input, targets });
    owners.take(input, targets);
    sender.pump();
    return DONE;
  }

  /** Ends all that these inputs, and those that they opened, have started. The rest goes on. */
  function release(test: (input: Input) => boolean): void {
    const isGone = (input?: Input): boolean => comesFrom(input, test);
    events.emit('released', isGone);
    if (connection.isConnected()) releaser.everything(isGone);
  }

  const releaseWheels = (input: Input): Target[] =>
    connection.isConnected() ? releaser.wheels((owner) => owner === input) : [];

  function changeDriver(): void {
    events.emit('reset');
    sender.pump();
  }

  events.on('halted', intake.endThinning);
  connection.events.on('opened', sender.pump);
  atoms.sub(
    atom((get) => get(connection.matchAtom)?.verdict === 'wrong'),
    changeDriver,
  );
  atoms.sub(joints.wiringAtom, () => {
    const { profile } = currentWiring;
    function adopt(): void {
      currentWiring = joints.wiring();
      if (currentWiring.profile === profile) return;
      // A board that reads lines may only have been given a profile that fits it better.
      const { firmware, takesLines } = currentWiring.profile;
      const isOtherBoard = firmware !== profile.firmware && !(takesLines && profile.takesLines);
      if (isOtherBoard) sender.dropWaiting();
      changeDriver();
      if (isOtherBoard) board.noteOtherBoard();
    }
    rewire(parts, joints.wiring(), { stop: stops.stop, adopt, releaseWheels });
  });

  return {
    events,
    /** The one in force. It is quicker to ask for than the joints' own. */
    wiring,
    board,
    owners,
    poller,
    faultAtom: readiness.faultAtom,
    busyAtom,
    wireStatusAtom: meter.statusAtom,
    wireStatus: meter.status,
    wireTimeMs: (move: Move): number => wire.timeMs(wire.driver().move(move)),
    stop: stops.stop,
    stopOwedAtom: stops.owedAtom,
    drained: sender.drained,
    release,
    releaseScreens: (): void => release((input) => input === SCREENS),
    /** Gives the neutral to the wheels that the input owns. Returns those that were turning. */
    releaseWheels,
    /** A move of this channel is in the queue. */
    isWaiting: (channel: number): boolean =>
      queue.entries().some(({ targets }) => targetOn(targets, channel)),

    move({ targets: named, timeMs, pauseMs }: Move, options: MoveOptions = {}): Result {
      const { input = SCREENS } = options;
      const targets = resolveTargets(currentWiring, named, options);
      if (!targets.ok) return targets;
      const bar = findBar(input);
      if (bar) return bar;
      const fault = readiness.findFault(targets.value);
      if (fault) return refuse(fault);
      const left = diversion?.({ targets: targets.value, timeMs }, input) ?? targets.value;
      if (diversion && left.length === 0) return DONE;
      return accept(intake.move({ targets: left, timeMs, pauseMs }, input, options), input, left);
    },
    /** It is shown each move that is allowed, and returns the targets that it will not see to itself. */
    divert: (next: typeof diversion): void => void (diversion = next),

    ...createOrders(parts, { intake, sender, findBar, accept }),
    encodeRenumbering: (from: number, to: number): Frames | undefined =>
      wire.driver().renumber?.(from, to),

    encodeProgram: (run: GroupRun, ending?: string): Result<Frames> =>
      wire.driver().program?.(run, ending) ??
      refuse(`${currentWiring.profile.label} stores no programs`),
    /** Starts programs stored in the board, which escape the limits. */
    program: (frames: Frames, input: Input): Result =>
      findBar(input) ?? accept(intake.program(frames, input), input),

    /** Until it is ended, the board hears only this input, and Stop. */
    reserve(input: Input, refusal: Refusal): Cancel {
      reserved = { input, refusal };
      poller.keepQuiet(Infinity);
      return () => {
        reserved = null;
        poller.keepQuiet(-Infinity);
        sender.pump();
      };
    },

    /** Bytes as they are, never thinned. They escape the limits. */
    raw(bytes: Uint8Array, input: Input = SCREENS): Result {
      const move = wire.driver().readMove?.(bytes);
      return findBar(input) ?? accept(intake.raw(bytes, input, move), input, move?.targets);
    },

    /** The servos as a move that is queued now will find them or, with `atRest`, once all has ended. */
    forecast({ atRest }: { atRest: boolean }): Locate {
      const positions = board.copyPositions();
      let atMs = Math.max(clock.nowMs(), freeAtMs());
      for (const entry of queue.entries()) {
        positions.begin(entry, atMs);
        atMs += Math.max(entry.wireMs, entry.boardMs);
      }
      return (channel) => positions.at(channel, atRest ? Infinity : atMs);
    },

    /** The input has all the moves waiting that a run may. */
    isHoldingUp(input: Input): boolean {
      const [first, second] = queue.entries().filter((entry) => entry.input === input);
      // A board that queues moves spaces them itself, and a move in hand can be shared.
      return second !== undefined || first?.boardMs === 0;
    },

    /** When all that the input has sent will have crossed the wire. Infinity while any of it waits. */
    crossesAtMs: (input: Input): number =>
      queue.entries().some((entry) => entry.input === input)
        ? Infinity
        : Math.max(clock.nowMs(), wire.freeAtMs()),
  };
}
