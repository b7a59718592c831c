import mitt from 'mitt';
import type { LogDirection } from '../../model/log';
import type { Cancel } from '../../support/cancel';
import type { Clock } from '../../ports/clock';
import { createListeners } from '../../support/listeners';
import { createDeferred, createThrottle } from '../timing/throttle';
import { createLineBuffer } from './lineBuffer';
import { LineSplitter, ROW_BYTES } from './lineSplitter';
import { LogLine } from './logLine';
import type { TrafficLog } from './trafficLog';

/** Faster than anyone reads, and slow enough to leave a phone most of its frames. */
export const PUBLISH_INTERVAL_MS = 125;
/** Lets the write that caused a line leave before any screen redraws. */
export const PUBLISH_DELAY_MS = 10;
/** An unfinished line this old, or this far up, goes on below the traffic that overtook it. */
const OVERTAKEN = { ageMs: 1000, lines: 64 };

export interface Log extends TrafficLog {
  /** Oldest first. */
  lines(): LogLine[];
  totals(): { newestId: number; errorCount: number };
  /** Told in batches, and never inside the call that made the change. */
  onChange(listener: () => void): Cancel;
  clear(): void;
  /** Every read from the device, as it came. */
  onReceived(listener: (bytes: Uint8Array) => void): Cancel;
}

export function createLog(clock: Clock, maxLines: () => number): Log {
  const buffer = createLineBuffer(maxLines);
  const events = mitt<{ received: Uint8Array }>();
  const watchers = createListeners();
  const publishSoon = createDeferred(clock, PUBLISH_DELAY_MS, watchers.notify);
  const publish = createThrottle(clock, PUBLISH_INTERVAL_MS, publishSoon.request);
  let lastId = 0;
  let lastAtMs: number | null = null;
  /** The time of the call under way: one read makes many lines, and a phone's clock is a native call. */
  let callAtMs = 0;

  function add(dir: LogDirection, note: string | null = null, peer: string | null = null): LogLine {
    const deltaMs = callAtMs - (lastAtMs ?? callAtMs);
    const line = new LogLine(++lastId, callAtMs, deltaMs, dir, peer, note);
    lastAtMs = callAtMs;
    buffer.add(line);
    return line;
  }

  function beginCall(): void {
    callAtMs = clock.wallMs();
    if (watchers.any()) publish.request();
  }

  const incoming = new LineSplitter(() => add('in'));
  const outgoing = new LineSplitter(() => add('out'));

  const isOvertaken = ({ id, atMs }: LogLine): boolean =>
    id !== lastId && (callAtMs - atMs > OVERTAKEN.ageMs || lastId - id > OVERTAKEN.lines);

  return {
    onChange: watchers.add,
    lines: buffer.snapshot,
    totals: () => ({ newestId: lastId, errorCount: buffer.errorCount() }),
    received(bytes) {
      beginCall();
      if (incoming.openLine && isOvertaken(incoming.openLine)) incoming.cutSoon();
      incoming.push(bytes);
      events.emit('received', bytes);
    },
    sent(bytes) {
      beginCall();
      // Long text is written in pieces, which may halve a character.
      if (outgoing.openLine && isOvertaken(outgoing.openLine)) outgoing.close();
      else outgoing.cut();
      outgoing.push(bytes);
    },
    note(dir, text, peer) {
      beginCall();
      add(dir, text.length > 2 * ROW_BYTES ? `${text.slice(0, 2 * ROW_BYTES)}…` : text, peer);
    },
    clear() {
      incoming.close();
      outgoing.close();
      buffer.clear();
      lastAtMs = null;
      watchers.notify();
    },
    onReceived(listener) {
      events.on('received', listener);
      return () => events.off('received', listener);
    },
  };
}
