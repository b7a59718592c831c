import type { Cancel } from '../../support/cancel';
import type { Clock } from '../../ports/clock';
import type { Wiring } from '../../model/wiring';
import type { Move } from '../../model/commands/command';
import { formatMove, LINE_END } from '../../model/commands/formatCommand';
import type { Target } from '../../model/pose';
import { neutralMove, type BoardModel } from './boardModel';
import { ALL_CHANNELS, bitOf, maskOf, type ChannelMask } from './channelMask';
import type { Item, QueuedMove } from './items';
import type { Queue } from './queue';
import { cutMove, fitMove, type FittedMove } from './speedCap';
import type { Wire } from './wire';

/** The rest of a move that was too long for one line. */
interface Remainder {
  move: QueuedMove & { timeMs: number };
  dueMs: number;
}

/** Decides what goes on the wire next, and when: Stop, then remainders, then the queue. */
export interface Sender {
  /** Writes what is due. Call it whenever something may have become so. */
  pump(): void;
  stop(): void;
  /** Forgets everything unwritten, a Stop included. */
  clear(): void;
  hasRemainders(): boolean;
}

interface Dependencies {
  clock: Clock;
  wire: Wire;
  queue: Queue;
  board: BoardModel;
  wiring(): Wiring;
  byteMs(): number;
  /** Just before servos are set going. */
  onMotion(): void;
  /** `targets` are where the servos will end up; `written` may go only part of the way. */
  onMoveWritten(written: Move, targets: readonly Target[]): void;
  /** The next line has to wait for the board. */
  onHeld(): void;
  onIdle(): void;
}

export function createSender(dependencies: Dependencies): Sender {
  const { clock, wire, queue, board, wiring, byteMs } = dependencies;
  const { onMotion, onMoveWritten, onHeld, onIdle } = dependencies;
  let stopLines: string[] = [];
  let stopCrossedAtMs = -Infinity;
  let remainders: Remainder[] = [];
  let wake: { atMs: number; cancel: Cancel } | null = null;

  const lineMs = (line: string): number => (line.length + LINE_END.length) * byteMs();

  function wakeAt(atMs: number): void {
    if (wake?.atMs === atMs) return;
    wake?.cancel();
    const cancel = clock.at(atMs, () => {
      wake = null;
      pump();
    });
    wake = { atMs, cancel };
  }

  function noteMove(written: Move, targets: readonly Target[]): void {
    if (remainders.length > 0) {
      const mask = maskOf(targets);
      for (const { move } of remainders) {
        move.targets = move.targets.filter(({ channel }) => !(mask & bitOf(channel)));
      }
      remainders = remainders.filter(({ move }) => move.targets.length > 0);
    }
    board.noteMove(written, wire.freeAtMs());
    onMoveWritten(written, targets);
  }

  /** A move that is being cut keeps its estimate, or its rest would go in one line, past the cap. */
  const unlessBeingCut = (mask: ChannelMask): ChannelMask =>
    remainders.reduce((left, { move }) => left & ~maskOf(move.targets), mask);

  function writeMove(move: QueuedMove, { now, restMs }: FittedMove, nowMs: number): void {
    onMotion();
    wire.sendLine(formatMove(now) + move.ending);
    noteMove(now, move.targets);
    if (restMs === 0) {
      // Only some boards play a line that does not end in CR LF.
      if (move.ending !== LINE_END) board.noteUnknownText(maskOf(move.targets));
      return;
    }
    const dueMs = wiring().profile.queuesMoves ? nowMs : nowMs + (now.timeMs ?? 0);
    remainders.push({ move: { ...move, timeMs: restMs }, dueMs });
    remainders.sort((a, b) => a.dueMs - b.dueMs);
  }

  function fit(move: QueuedMove, nowMs: number): FittedMove {
    if (move.urgent) return { now: move, restMs: 0 };
    // It starts when its line lands or, on a board that queues moves, when the last one ends.
    const startMs = Math.max(nowMs + lineMs(formatMove(move)), board.readyAtMs());
    return fitMove(wiring(), board.positions, move, startMs);
  }

  /** A board that runs one move at a time can play two sequences only from shared lines. */
  function withOtherSequences(move: QueuedMove, sequenceIds: (string | undefined)[]): QueuedMove {
    const next = queue.peek();
    if (next?.kind !== 'move' || !next.sequenceId || sequenceIds.includes(next.sequenceId))
      return move;
    if (maskOf(move.targets) & maskOf(next.targets)) return move;
    queue.shift(next);
    const timeMs = Math.max(move.timeMs ?? 0, next.timeMs ?? 0);
    const shared = { ...move, targets: [...move.targets, ...next.targets], timeMs };
    return withOtherSequences(shared, [...sequenceIds, next.sequenceId]);
  }

  function write(item: Item, nowMs: number): void {
    if (item.kind === 'move') {
      const shares = item.sequenceId !== undefined && wiring().profile.queuesMoves;
      const move = shares ? withOtherSequences(item, [item.sequenceId]) : item;
      writeMove(move, fit(move, nowMs), nowMs);
    } else if (item.kind === 'program') {
      board.noteProgram(unlessBeingCut(ALL_CHANNELS));
      onMotion();
      wire.sendLine(item.line + item.ending);
    } else if (item.readsAs) {
      const joinsText = wire.unfinishedLine() !== null;
      onMotion();
      wire.sendRaw(item.bytes);
      noteMove(item.readsAs, item.readsAs.targets);
      if (joinsText) board.noteUnknownText(unlessBeingCut(ALL_CHANNELS));
    } else {
      wire.sendRaw(item.bytes);
      board.noteUnknownText(unlessBeingCut(ALL_CHANNELS));
    }
  }

  function writeStopLine(line: string): void {
    wire.sendLine(line, { pauseAfter: stopLines.length > 0 });
    stopCrossedAtMs = wire.freeAtMs();
    board.noteStop(stopCrossedAtMs);
    const neutral = neutralMove(wiring());
    if (stopLines.length === 0 && neutral.targets.length > 0) noteMove(neutral, neutral.targets);
  }

  /** Timed so that the line's last byte lands as a board that queues moves finishes the last. */
  function readyForMs(item: Item): number {
    if (item.kind === 'raw' || !wiring().profile.queuesMoves) return -Infinity;
    if (item.kind === 'move' && item.urgent) return -Infinity;
    return board.readyAtMs() - lineMs(item.kind === 'move' ? formatMove(item) : item.line);
  }

  function pump(): void {
    if (wire.isWriting()) return;
    const nowMs = clock.nowMs();
    if (nowMs < wire.freeAtMs()) return wakeAt(wire.freeAtMs());
    if (stopLines.length > 0) return continueStop();

    const [remainder] = remainders;
    const due = remainder && remainder.dueMs <= nowMs ? remainder.move : undefined;
    const item = due ?? queue.peek();
    if (!item) {
      // The wire is idle once more when a board that queues moves ends the last.
      const nextMs = remainder?.dueMs ?? board.readyAtMs();
      if (nowMs < nextMs) wakeAt(nextMs);
      return onIdle();
    }
    const readyMs = readyForMs(item);
    if (nowMs < readyMs) {
      wakeAt(readyMs);
      return onHeld();
    }

    // Raw text may continue raw text. Nothing else joins an unfinished line.
    const unfinished = wire.unfinishedLine();
    if (unfinished === 'cut' || (unfinished && item.kind !== 'raw')) return wire.spoilLine();

    if (due) {
      remainders.shift();
      writeMove(due, cutMove(wiring(), board.positions, due, Infinity), nowMs);
    } else {
      queue.shift(item);
      write(item, nowMs);
    }
  }

  function continueStop(): void {
    if (wire.unfinishedLine()) wire.spoilLine();
    else writeStopLine(stopLines.shift() as string);
  }

  function clear(): void {
    queue.clear();
    remainders = [];
  }

  const isStopping = (): boolean => stopLines.length > 0 || clock.nowMs() < stopCrossedAtMs;

  return {
    pump,
    stop() {
      clear();
      // Nothing has been written since the Stop that is on its way, and a flood must not pile up.
      if (isStopping()) return;
      stopLines = board.stopLines(clock.nowMs());
      // The driver holds one line at most, so Stop can go straight in behind it.
      if (!wire.isWriting()) continueStop();
    },
    clear() {
      clear();
      stopLines = [];
      stopCrossedAtMs = -Infinity;
      wake?.cancel();
      wake = null;
    },
    hasRemainders: () => remainders.length > 0,
  };
}
