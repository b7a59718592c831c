import type { Move, Query } from '../../model/commands/command';
import { targetOn, type Target } from '../../model/poses/pose';
import type { Frames } from '../drivers/driver';
import type { Input, Stream } from './inputs';

/** A command that waits for the wire. Raw bytes have targets where they read as a move. */
export interface Entry extends Move {
  kind: 'move' | 'line' | 'program' | 'raw' | 'relax';
  input: Input;
  /** Null for a move whose targets have changed since it was encoded. */
  frames: Frames | null;
  wireMs: number;
  /** How long it keeps the board from starting the next move. */
  boardMs: number;
  ending?: string;
  /** What the board will say to a `line`. */
  answer?: Query['answer'];
  /** The channels that it relaxes. */
  relaxed?: readonly number[];
  /** It may be written as one move with other inputs' entries that say the same. */
  mayShare?: boolean;
  /** It is that stream's newest target for one channel. */
  newestOf?: Stream;
}

/** What could be written next. It goes on waiting until it is taken. */
export interface Candidate {
  entry: Entry;
  take(): void;
}

export type Queue = ReturnType<typeof createQueue>;

/** The same entries, with these joints taken out of every move. */
export const without = (entries: readonly Entry[], targets: readonly Target[]): Entry[] =>
  entries.flatMap((entry) => {
    const left = entry.targets.filter(({ channel }) => !targetOn(targets, channel));
    if (entry.kind !== 'move' || left.length === entry.targets.length) return entry;
    return left.length > 0 ? { ...entry, targets: left, frames: null } : [];
  });

export function createQueue() {
  let entries: Entry[] = [];

  function drop(test: (entry: Entry) => boolean): void {
    entries = entries.filter((entry) => !test(entry));
  }

  /** A target never overtakes another command on its channel, raw bytes or a stored program. */
  function pushTarget(newest: Entry, channel: number): boolean {
    const stream = newest.newestOf;
    let isBlocked = false;
    let olderAt = entries.length - 1;
    for (; olderAt >= 0; olderAt--) {
      const entry = entries[olderAt]!;
      if (entry.newestOf !== stream)
        isBlocked ||= entry.kind !== 'move' || !!targetOn(entry.targets, channel);
      else if (entry.targets[0]!.channel === channel) break;
    }
    if (olderAt >= 0 && !isBlocked) {
      entries[olderAt] = newest;
      return true;
    }
    // The channel's foremost target stays, or a run of other commands could starve it.
    const foremostAt = entries.findIndex(
      (one) => one.newestOf === stream && targetOn(one.targets, channel),
    );
    if (olderAt > foremostAt) entries.splice(olderAt, 1);
    entries.push(newest);
    return olderAt > foremostAt;
  }

  /** Queues a move so that it replaces its stream's older targets. Returns whether it did. */
  function pushNewest(
    { input, targets, timeMs, boardMs, ...move }: Entry,
    newestOf: Stream,
  ): boolean {
    const wireMs = move.wireMs / targets.length;
    const replaces = (target: Target): boolean =>
      pushTarget(
        { kind: 'move', input, targets: [target], timeMs, frames: null, wireMs, boardMs, newestOf },
        target.channel,
      );
    return targets.filter(replaces).length > 0;
  }

  /** The entries that can be written with the first, without overtaking one on their channels. */
  function companionsOf(first: Entry): Entry[] {
    const passed = new Set<number | Input>();
    const companions: Entry[] = [];
    for (const entry of entries) {
      if (entry.kind !== 'move') break;
      const fits = first.newestOf
        ? entry.newestOf === first.newestOf && entry.timeMs === first.timeMs
        : entry.mayShare && !passed.has(entry.input);
      if (fits && !entry.targets.some(({ channel }) => passed.has(channel))) companions.push(entry);
      passed.add(entry.input);
      for (const { channel } of entry.targets) passed.add(channel);
    }
    return companions;
  }

  return {
    entries: (): readonly Entry[] => entries,
    push: (entry: Entry): void => void entries.push(entry),
    pushNewest,
    drop,
    dropTargets: (joints: readonly Target[]): void => void (entries = without(entries, joints)),

    backlogMs(): number {
      let wholeMs = 0;
      let thinnedWireMs = 0;
      let thinnedBoardMs = 0;
      for (const { wireMs, boardMs, newestOf } of entries) {
        if (newestOf) {
          thinnedWireMs += wireMs;
          thinnedBoardMs = Math.max(thinnedBoardMs, boardMs);
        } else wholeMs += Math.max(wireMs, boardMs);
      }
      return wholeMs + Math.max(thinnedWireMs, thinnedBoardMs);
    },

    /** Thins what a stream already has waiting. Returns how many moves were replaced. */
    thin(stream: Stream): number {
      let replacedCount = 0;
      for (const entry of entries.splice(0)) {
        if (entry.kind !== 'move' || entry.input.stream !== stream) entries.push(entry);
        else if (pushNewest(entry, stream)) replacedCount++;
      }
      return replacedCount;
    },

    peek(): Candidate | undefined {
      const first = entries[0];
      if (!first) return undefined;
      if (!first.newestOf && !first.mayShare) return { entry: first, take: () => entries.shift() };
      const shared = companionsOf(first);
      const targets = shared.flatMap((entry) => entry.targets);
      const longest = shared.reduce((a, b) => ((b.timeMs ?? 0) > (a.timeMs ?? 0) ? b : a));
      return {
        entry: shared.length > 1 ? { ...longest, targets, frames: null } : first,
        take: () => drop((entry) => shared.includes(entry)),
      };
    },

    /** The first of these targets to be waiting. Taking them drops older ones on their channels. */
    peekAhead(wanted: readonly Target[]): Candidate | undefined {
      if (wanted.length === 0) return undefined;
      const isWanted = ({ channel, pulseUs }: Target): boolean =>
        targetOn(wanted, channel)?.pulseUs === pulseUs;
      const found = entries.find(({ kind, targets }) => kind === 'move' && targets.some(isWanted));
      if (!found) return undefined;
      const targets = found.targets.filter(isWanted);
      return {
        entry: { ...found, targets, frames: null },
        take: () =>
          entries.unshift(...without(entries.splice(0, entries.indexOf(found) + 1), targets)),
      };
    },
  };
}
