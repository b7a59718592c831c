import { atom, type Atom } from 'jotai/vanilla';
import mitt from 'mitt';
import type { Cancel } from '../../support/cancel';
import type { Clock } from '../../ports/clock';
import type { Atoms } from '../atoms';
import { createLineBuffer } from './lineBuffer';
import { LineSplitter, ROW_BYTES } from './lineSplitter';
import { LogLine } from './logLine';
import type { LogDirection, TrafficLog } from './trafficLog';

/** Faster than anyone reads, and slow enough to leave a phone most of its frames. */
export const PUBLISH_INTERVAL_MS = 125;
/** Lets the write that caused a line leave before any screen redraws. */
export const PUBLISH_DELAY_MS = 10;
/** An unfinished line this old, or this far up, goes on below the traffic that overtook it. */
const OVERTAKEN = { ageMs: 1000, lines: 64 };

export interface Log extends TrafficLog {
  /** Oldest first. It is kept up to date only while something subscribes to it. */
  linesAtom: Atom<readonly LogLine[]>;
  /** The lines at this moment, whether or not anything subscribes. */
  lines(): LogLine[];
  clear(): void;
  /** Every read from the device, as it came. */
  onReceived(listener: (bytes: Uint8Array) => void): Cancel;
}

interface LogOptions {
  clock: Clock;
  atoms: Atoms;
  maxLines: () => number;
}

export function createLog({ clock, atoms, maxLines }: LogOptions): Log {
  const buffer = createLineBuffer(maxLines);
  const events = mitt<{ received: Uint8Array }>();
  const linesAtom = atom<readonly LogLine[]>([]);
  let isWatched = false;
  let cancelPublish: Cancel | null = null;
  let publishedAtMs = -Infinity;
  let lastId = 0;
  let lastAtMs: number | null = null;
  /** The time of the call under way: one read makes many lines, and a phone's clock is a native call. */
  let callAtMs = 0;

  linesAtom.onMount = (setLines) => {
    isWatched = true;
    setLines(buffer.snapshot());
    return () => {
      isWatched = false;
      cancelPublish?.();
      cancelPublish = null;
    };
  };

  function publish(): void {
    cancelPublish?.();
    cancelPublish = null;
    publishedAtMs = clock.nowMs();
    atoms.set(linesAtom, buffer.snapshot());
  }

  function add(dir: LogDirection, content: Uint8Array | string, peer: string | null): LogLine {
    const deltaMs = callAtMs - (lastAtMs ?? callAtMs);
    const line = new LogLine(++lastId, callAtMs, deltaMs, dir, peer, content);
    lastAtMs = callAtMs;
    buffer.add(line);
    return line;
  }

  function beginCall(): void {
    callAtMs = clock.wallMs();
    if (!isWatched || cancelPublish) return;
    const dueMs = Math.max(clock.nowMs() + PUBLISH_DELAY_MS, publishedAtMs + PUBLISH_INTERVAL_MS);
    cancelPublish = clock.at(dueMs, publish);
  }

  const incoming = new LineSplitter((content) => add('in', content, null));
  const outgoing = new LineSplitter((content) => add('out', content, null));

  const isOvertaken = ({ id, atMs }: LogLine): boolean =>
    id !== lastId && (callAtMs - atMs > OVERTAKEN.ageMs || lastId - id > OVERTAKEN.lines);

  return {
    linesAtom,
    lines: buffer.snapshot,
    received(bytes) {
      beginCall();
      if (incoming.openLine && isOvertaken(incoming.openLine)) incoming.cutSoon();
      incoming.push(bytes);
      events.emit('received', bytes);
    },
    sent(bytes) {
      beginCall();
      // Long text is written in pieces, which may halve a character.
      if (outgoing.openLine && isOvertaken(outgoing.openLine)) outgoing.drop();
      else outgoing.cut();
      outgoing.push(bytes);
    },
    note(dir, text, peer) {
      beginCall();
      add(
        dir,
        text.length > 2 * ROW_BYTES ? `${text.slice(0, 2 * ROW_BYTES)}…` : text,
        peer ?? null,
      );
    },
    clear() {
      incoming.drop();
      outgoing.drop();
      buffer.clear();
      lastAtMs = null;
      publish();
    },
    onReceived(listener) {
      events.on('received', listener);
      return () => events.off('received', listener);
    },
  };
}
