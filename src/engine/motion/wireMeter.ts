import { atom, type Atom } from 'jotai/vanilla';
import type { Clock } from '../../ports/clock';
import { BAUD_PRESETS } from '../../model/preferences';
import type { Atoms } from '../atoms';
import { createDeferred } from '../timing/throttle';

const WINDOW_MS = 500;
/** Below this, a backlog is the board's doing and a faster wire would not help. */
export const SATURATED_LOAD = 0.8;

export interface WireStatus {
  /** The share of time that the wire was busy lately, from 0 to 1. */
  load: number;
  /** How long a line sent now would wait. */
  lagMs: number;
  /** Moves that gave way to a newer target. */
  replacedCount: number;
  /** The baud rate that was too slow for a stream. While it is in use, suggest a higher one. */
  outrunBaud: number | null;
}

export interface WireMeter {
  statusAtom: Atom<WireStatus>;
  status(): WireStatus;
  /** Keeps the meter running. It stops by itself once the wire is quiet. */
  noteTraffic(): void;
  noteReplaced(count: number): void;
}

interface Dependencies {
  clock: Clock;
  atoms: Atoms;
  busyTotalMs(): number;
  lagMs(): number;
  baud(): number;
}

export function createWireMeter({
  clock,
  atoms,
  busyTotalMs,
  lagMs,
  baud,
}: Dependencies): WireMeter {
  let load = 0;
  let replacedCount = 0;
  let outrunBaud: number | null = null;
  let atLastWindow = { busyMs: 0, replacedCount };
  const status = (): WireStatus => ({
    load,
    lagMs: Math.round(lagMs()),
    replacedCount,
    outrunBaud,
  });
  const statusAtom = atom<WireStatus>({ load, lagMs: 0, replacedCount, outrunBaud });

  const nextWindow = createDeferred(clock, WINDOW_MS, () => {
    load = Math.min(1, (busyTotalMs() - atLastWindow.busyMs) / WINDOW_MS);
    const outrun = replacedCount > atLastWindow.replacedCount && load >= SATURATED_LOAD;
    if (outrun && BAUD_PRESETS.some((preset) => preset > baud())) outrunBaud = baud();
    atLastWindow = { busyMs: busyTotalMs(), replacedCount };
    atoms.set(statusAtom, status());
    if (load > 0 || lagMs() > 0) nextWindow.request();
  });

  return {
    statusAtom,
    status,
    noteTraffic: nextWindow.request,
    noteReplaced: (count) => void (replacedCount += count),
  };
}
