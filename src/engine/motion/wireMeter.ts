import { atom } from 'jotai/vanilla';
import { BAUD_PRESETS } from '../../model/settings';
import { createDeferred } from '../timing/throttle';
import type { MotionParts } from './createMotion';

const WINDOW_MS = 500;
/** The advice outlasts a pause in the stream, and the time it takes to tap it. */
const ADVICE_MS = 5000;
/** Below this, a backlog is the board's doing and a faster wire would not help. */
export const SATURATED_LOAD = 0.8;

export interface WireStatus {
  /** The share of time that the wire was busy lately, from 0 to 1. */
  load: number;
  /** How long a line sent now would wait. */
  lagMs: number;
  /** Moves that gave way to a newer target. */
  replacedCount: number;
  /** The baud rate that is too slow for a stream. While it is in use, suggest a higher one. */
  outrunBaud: number | null;
}

export function createWireMeter(parts: MotionParts) {
  const { clock, atoms, library, events, wire, lagMs } = parts;
  let load = 0;
  let replacedCount = 0;
  let outrunBaud: number | null = null;
  let outrunAtMs = -Infinity;
  let atLastWindow = { busyMs: 0, replacedCount };
  const status = (): WireStatus => ({
    load,
    lagMs: Math.round(lagMs()),
    replacedCount,
    outrunBaud,
  });
  const statusAtom = atom(status());

  const nextWindow = createDeferred(clock, WINDOW_MS, () => {
    load = Math.min(1, (wire.busyTotalMs() - atLastWindow.busyMs) / WINDOW_MS);
    const { baud } = library.settings.get();
    const outrun = replacedCount > atLastWindow.replacedCount && load >= SATURATED_LOAD;
    if (outrun) outrunAtMs = clock.nowMs();
    if (clock.nowMs() - outrunAtMs >= ADVICE_MS) outrunBaud = null;
    if (outrun && BAUD_PRESETS.some((preset) => preset > baud)) outrunBaud = baud;
    atLastWindow = { busyMs: wire.busyTotalMs(), replacedCount };
    atoms.set(statusAtom, status());
    if (load > 0 || lagMs() > 0 || outrunBaud !== null) nextWindow.request();
  });

  events.on('progressed', nextWindow.request);

  return {
    statusAtom,
    status,
    noteReplaced: (count: number): void => void (replacedCount += count),
  };
}
