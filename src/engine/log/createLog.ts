import mitt from 'mitt';
import type { LogDirection } from '../../model/terminal/log';
import type { Clock } from '../../ports/clock';
import type { Cancel } from '../../support/cancel';
import { createListeners } from '../../support/listeners';
import { createDeferred, createThrottle } from '../timing/throttle';
import { createLineBuffer } from './lineBuffer';
import { LineSplitter, ROW_BYTES } from './lineSplitter';
import { LogLine } from './logLine';
import { watchRedraws } from './redraws';
import type { TrafficLog, WriteKind } from './trafficLog';

/** Faster than anyone reads, and slow enough to leave a phone most of its frames. */
export const PUBLISH_INTERVAL_MS = 150;
/** Lets the write that caused a line leave before any screen redraws. */
export const PUBLISH_DELAY_MS = 10;
/** An unfinished line this old, or this far up, goes on below the traffic that overtook it. */
const OVERTAKEN = { ageMs: 1000, lines: 64 };
/** A device that is heard this soon was perhaps in mid-line when its port was opened. */
const JOINED_MID_LINE_MS = 250;
const TEXT: WriteKind = {};

/** Such a write and its answer get rows of their own. */
const isExchange = ({ isBinary, isRoutine }: WriteKind): boolean => !!(isBinary || isRoutine);

/** Each has a limit of its own, so that neither of the last two pushes the first out. */
type Shelf = 'usual' | 'redrawn' | 'routine';

export interface Log extends TrafficLog {
  /** Oldest first. */
  lines(shelf?: Shelf): LogLine[];
  /** How many usual rows there have ever been. */
  addedCount(): number;
  totals(): { addedCount: number; errorCount: number; hasRoutine: boolean };
  /** Told in batches, and never inside the call that made the change. */
  onChange(listener: () => void): Cancel;
  clear(): void;
  /** Every read from the device, as it came. */
  onReceived(listener: (bytes: Uint8Array) => void): Cancel;
}

export function createLog(clock: Clock, maxLines: () => number): Log {
  const shelves = {
    usual: createLineBuffer(maxLines),
    redrawn: createLineBuffer(maxLines),
    routine: createLineBuffer(maxLines),
  };
  const events = mitt<{ received: Uint8Array }>();
  const watchers = createListeners();
  const publishSoon = createDeferred(clock, PUBLISH_DELAY_MS, watchers.notify);
  const publish = createThrottle(clock, PUBLISH_INTERVAL_MS, publishSoon.request);
  let redraws = watchRedraws();
  let lastWrite = { kind: TEXT, length: 0, atMs: 0 };
  let openedAtMs = -Infinity;
  let lastId = 0;
  let lastAtMs: number | null = null;
  /** The time of the call under way: one read makes many lines, and a phone's clock is a native call. */
  let callAtMs = 0;

  function add(dir: LogDirection, kind: WriteKind, note?: string, peer?: string): LogLine {
    const deltaMs = callAtMs - (lastAtMs ?? callAtMs);
    const line = new LogLine(++lastId, callAtMs, deltaMs, dir, kind, peer, note);
    if (!kind.isRoutine) lastAtMs = callAtMs;
    (kind.isRoutine ? shelves.routine : shelves.usual).add(line);
    return line;
  }

  function beginCall(): void {
    callAtMs = clock.wallMs();
    if (watchers.any()) publish.request();
  }

  function shelveRedrawn(line: LogLine | null): void {
    if (line && shelves.usual.takeBack(line)) shelves.redrawn.add(line);
  }

  function endRedrawing(): void {
    shelveRedrawn(redraws.covered());
    redraws.startAfresh();
  }

  const incoming = new LineSplitter(
    () => add('in', lastWrite.kind),
    (line) => line.kind.isBinary || shelveRedrawn(redraws.noteGrowth(line)),
  );
  const outgoing = new LineSplitter(() => add('out', lastWrite.kind));

  const addedCount = (): number => shelves.usual.addedCount() - (redraws.covered() ? 1 : 0);

  const isOvertaken = ({ id, atMs }: LogLine): boolean =>
    id !== lastId && (callAtMs - atMs > OVERTAKEN.ageMs || lastId - id > OVERTAKEN.lines);

  return {
    onChange: watchers.add,
    lines(shelf = 'usual') {
      const lines = shelves[shelf].snapshot();
      const covered = redraws.covered();
      if (covered && shelf === 'redrawn') lines.push(covered);
      return covered && shelf === 'usual' ? lines.filter((line) => line !== covered) : lines;
    },
    addedCount,
    totals: () => ({
      addedCount: addedCount(),
      errorCount: shelves.usual.errorCount(),
      hasRoutine: shelves.routine.addedCount() > 0,
    }),
    received(bytes) {
      beginCall();
      if (callAtMs - openedAtMs < JOINED_MID_LINE_MS) incoming.restart({ isMidLine: true });
      openedAtMs = -Infinity;
      if (incoming.openLine && isOvertaken(incoming.openLine)) incoming.cutSoon();
      incoming.push(bytes);
      events.emit('received', bytes);
    },
    sent(bytes, kind = TEXT) {
      beginCall();
      const { openLine } = outgoing;
      const isSpeltOut =
        bytes.length === 1 && lastWrite.length === 1 && callAtMs - lastWrite.atMs < OVERTAKEN.ageMs;
      const startsExchange = isExchange(kind) || isExchange(lastWrite.kind);
      if (startsExchange) incoming.close();
      if (startsExchange || (openLine && isOvertaken(openLine))) outgoing.close();
      else if (!isSpeltOut) outgoing.cut();
      lastWrite = { kind, length: bytes.length, atMs: callAtMs };
      endRedrawing();
      outgoing.push(bytes);
    },
    note(dir, text, peer) {
      beginCall();
      add(dir, TEXT, text.length > 2 * ROW_BYTES ? `${text.slice(0, 2 * ROW_BYTES)}…` : text, peer);
    },
    noteOpening() {
      incoming.restart({ isMidLine: false });
      outgoing.close();
      endRedrawing();
      redraws = watchRedraws();
      lastWrite = { kind: TEXT, length: 0, atMs: 0 };
      openedAtMs = clock.wallMs();
    },
    clear() {
      incoming.close();
      outgoing.close();
      Object.values(shelves).forEach((shelf) => shelf.clear());
      endRedrawing();
      lastAtMs = null;
      watchers.notify();
    },
    onReceived(listener) {
      events.on('received', listener);
      return () => events.off('received', listener);
    },
  };
}
