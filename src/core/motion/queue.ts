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
  /** A neutral pulse, which no speed cap may hold up. */
  urgent?: boolean;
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
  newest: Map<number, { pulseUs: number; timeMs: number | null }>;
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

  function pushNewest(
    { source, targets, timeMs }: Move & { source: Stream },
    costMs: number,
  ): boolean {
    let replaced = false;
    for (const { channel, pulseUs } of targets) {
      const bit = bitOf(channel);
      const entry =
        findPool(source, bit) ??
        append({
          item: { kind: 'pool', source, newest: new Map(), draining: false },
          mask: 0,
          costMs,
        });
      replaced ||= (entry.mask & bit) !== 0;
      entry.mask |= bit;
      (entry.item as Pool).newest.set(channel, { pulseUs, timeMs });
    }
    return replaced;
  }

  /** The channel that has waited longest, and all that share its time. */
  function nextLineOf({ source, newest }: Pool): QueuedMove {
    const targets: Target[] = [];
    let lineTimeMs: number | null | undefined;
    newest.forEach(({ pulseUs, timeMs }, channel) => {
      if (lineTimeMs === undefined) lineTimeMs = timeMs;
      if (timeMs === lineTimeMs) targets.push({ channel, pulseUs });
    });
    return { kind: 'move', source, targets, timeMs: lineTimeMs ?? null, ending };
  }

  return {
    length: () => entries.length,
    backlogMs: () => backlogMs,
    countTouching: (mask, source) =>
      entries.filter(
        (entry) => entry.mask & mask && entry.item.kind === 'move' && entry.item.source === source,
      ).length,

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
        if (head.mask !== 0) return;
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
