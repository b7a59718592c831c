import type { Move } from '../commands/command';
import type { Target } from '../model/pose';
import { ALL_CHANNELS, bitOf, maskOf, type ChannelMask } from './channelMask';

/** The two sources whose moves may be thinned. */
export type Stream = 'slider' | 'udp';
/** `cue` is a step of a sequence, a group repeat or Home all. */
export type Source = Stream | 'cue' | 'single';

export interface QueuedMove extends Move {
  kind: 'move';
  source: Source;
  ending: string;
  wireMs: number;
  /** A neutral pulse, which no speed cap may hold up. */
  urgent?: boolean;
  /** The sequence that it is a step of, whose lines may be shared with another's. */
  sequenceId?: string;
}

export interface QueuedProgram {
  kind: 'program';
  line: string;
  ending: string;
}

export interface QueuedRaw {
  kind: 'raw';
  bytes: Uint8Array;
  /** What the text will do to the servos, where it reads as a move. */
  readsAs: Move | null;
}

export type Item = QueuedMove | QueuedProgram | QueuedRaw;

/** A thinned stream's newest target for each channel. A Map keeps a channel's turn on overwrite. */
interface Pool {
  kind: 'pool';
  source: Stream;
  newest: Map<number, { pulseUs: number; timeMs: number | null; wireMs: number }>;
  boardMs: number;
  /** Once it has given a line it takes no new channels, so what waits behind it gets a turn. */
  draining: boolean;
}

interface Entry {
  item: Item | Pool;
  mask: ChannelMask;
  /** The time that it takes from the wire, or from a board that queues moves. */
  costMs: number;
}

export interface Queue {
  length(): number;
  backlogMs(): number;
  /** How many waiting entries touch these channels. */
  countTouching(mask: ChannelMask, source: Source): number;
  /** In order, with what each entry will do to the servos where that is known. */
  waiting(): { moves: Move[]; costMs: number }[];
  push(item: Item, costMs: number): void;
  /** Queues a move so that it replaces its stream's older targets. Returns whether it did. */
  pushNewest(move: QueuedMove & { source: Stream }, costMs: number): boolean;
  /** Thins what a stream already has waiting. Returns how many moves were replaced. */
  thin(stream: Stream): number;
  peek(): Item | undefined;
  /** Removes what `peek` gave. */
  shift(item: Item): void;
  clear(): void;
}

function movesOf(item: Item | Pool): Move[] {
  if (item.kind === 'move') return [item];
  if (item.kind !== 'pool') return item.kind === 'raw' && item.readsAs ? [item.readsAs] : [];
  return [...item.newest].map(([channel, { pulseUs, timeMs }]) => ({
    targets: [{ channel, pulseUs }],
    timeMs,
  }));
}

export function createQueue(ending: string): Queue {
  let entries: Entry[] = [];
  let backlogMs = 0;

  function append(entry: Entry): Entry {
    entries.push(entry);
    backlogMs += entry.costMs;
    return entry;
  }

  /** The last pool that a target can join without overtaking anything on its channel. */
  function findPool(stream: Stream, bit: ChannelMask): Entry | undefined {
    let open: Entry | undefined;
    for (let index = entries.length - 1; index >= 0; index--) {
      const entry = entries[index] as Entry;
      const { item } = entry;
      const ownPool = item.kind === 'pool' && item.source === stream;
      if (entry.mask & bit) return ownPool ? entry : open;
      if (ownPool && !item.draining) open ??= entry;
    }
    return open;
  }

  /** A pool costs the wire time of its targets, or one move's time on a board that queues moves. */
  function price(entry: Entry, { newest, boardMs }: Pool): void {
    let wireMs = 0;
    newest.forEach((target) => (wireMs += target.wireMs));
    const costMs = newest.size === 0 ? 0 : Math.max(wireMs, boardMs);
    backlogMs += costMs - entry.costMs;
    entry.costMs = costMs;
  }

  /**
   * Makes way for a target that has to wait behind something else. The channel's foremost target
   * stays, or a run of such things could starve it.
   */
  function dropMiddleTarget(stream: Stream, channel: number): boolean {
    const bit = bitOf(channel);
    const [, entry] = entries.filter(
      ({ item, mask }) => mask & bit && item.kind === 'pool' && item.source === stream,
    );
    if (entry?.item.kind !== 'pool') return false;
    entry.item.newest.delete(channel);
    entry.mask &= ~bit;
    price(entry, entry.item);
    if (entry.mask === 0) entries.splice(entries.indexOf(entry), 1);
    return true;
  }

  function pushNewest(move: QueuedMove & { source: Stream }, costMs: number): boolean {
    const { source, targets, timeMs } = move;
    const wireMs = move.wireMs / targets.length;
    const boardMs = costMs > move.wireMs ? costMs : 0;
    const grown = new Set<Entry>();
    let replaced = false;
    for (const { channel, pulseUs } of targets) {
      const bit = bitOf(channel);
      const entry =
        findPool(source, bit) ??
        append({
          item: { kind: 'pool', source, newest: new Map(), boardMs, draining: false },
          mask: 0,
          costMs: 0,
        });
      const overwrites = (entry.mask & bit) !== 0;
      if (!overwrites) grown.add(entry);
      if (overwrites || dropMiddleTarget(source, channel)) replaced = true;
      entry.mask |= bit;
      (entry.item as Pool).newest.set(channel, { pulseUs, timeMs, wireMs });
    }
    grown.forEach((entry) => price(entry, entry.item as Pool));
    return replaced;
  }

  /** The channel that has waited longest, and all that share its time. */
  function nextLineOf({ source, newest }: Pool): QueuedMove {
    const targets: Target[] = [];
    let timeMs: number | null | undefined;
    let wireMs = 0;
    newest.forEach((target, channel) => {
      if (timeMs === undefined) timeMs = target.timeMs;
      if (target.timeMs !== timeMs) return;
      targets.push({ channel, pulseUs: target.pulseUs });
      wireMs += target.wireMs;
    });
    return { kind: 'move', source, targets, timeMs: timeMs ?? null, ending, wireMs };
  }

  return {
    length: () => entries.length,
    backlogMs: () => backlogMs,
    countTouching: (mask, source) =>
      entries.filter(
        (entry) => entry.mask & mask && entry.item.kind === 'move' && entry.item.source === source,
      ).length,
    waiting: () => entries.map(({ item, costMs }) => ({ moves: movesOf(item), costMs })),

    push(item, costMs) {
      append({ item, costMs, mask: item.kind === 'move' ? maskOf(item.targets) : ALL_CHANNELS });
    },

    pushNewest,

    thin(stream) {
      const waiting = entries;
      let replaced = 0;
      entries = [];
      backlogMs = 0;
      for (const entry of waiting) {
        const { item, costMs } = entry;
        if (item.kind !== 'move' || item.source !== stream) append(entry);
        else if (pushNewest({ ...item, source: stream }, costMs)) replaced++;
      }
      return replaced;
    },

    peek() {
      const item = entries[0]?.item;
      return item?.kind === 'pool' ? nextLineOf(item) : item;
    },

    shift(taken) {
      const head = entries[0];
      if (!head) return;
      if (head.item.kind === 'pool' && taken.kind === 'move') {
        for (const { channel } of taken.targets) head.item.newest.delete(channel);
        head.item.draining = true;
        head.mask &= ~maskOf(taken.targets);
        if (head.mask !== 0) return price(head, head.item);
      }
      entries.shift();
      backlogMs = entries.length === 0 ? 0 : backlogMs - head.costMs;
    },

    clear() {
      entries = [];
      backlogMs = 0;
    },
  };
}
