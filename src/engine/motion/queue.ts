import type { Move } from '../../model/commands/command';
import { ALL_CHANNELS, bitOf, maskOf, type ChannelMask } from './channelMask';
import type { Item, QueuedMove, Source, Stream } from './items';
import { costMsOf, createPool, movesIn, nextLineOf, type Pool } from './pool';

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
  if (item.kind === 'pool') return movesIn(item);
  if (item.kind === 'move') return [item];
  return item.kind === 'raw' && item.readsAs ? [item.readsAs] : [];
}

export function createQueue(): Queue {
  let entries: Entry[] = [];
  let backlogMs = 0;

  function insert(entry: Entry, index = entries.length): Entry {
    entries.splice(index, 0, entry);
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

  function price(entry: Entry, pool: Pool): void {
    const costMs = costMsOf(pool);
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
        findPool(source, bit) ?? insert({ item: createPool(source, boardMs), mask: 0, costMs: 0 });
      const overwrites = (entry.mask & bit) !== 0;
      if (!overwrites) grown.add(entry);
      if (overwrites || dropMiddleTarget(source, channel)) replaced = true;
      entry.mask |= bit;
      (entry.item as Pool).newest.set(channel, { pulseUs, timeMs, wireMs });
    }
    grown.forEach((entry) => price(entry, entry.item as Pool));
    return replaced;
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
      const mask = item.kind === 'move' ? maskOf(item.targets) : ALL_CHANNELS;
      let index = entries.length;
      const mayOvertake = (entry?: Entry): boolean =>
        entry !== undefined &&
        movesOf(entry.item).every(({ targets }) => !(maskOf(targets) & mask));
      while (item.kind === 'move' && item.urgent && mayOvertake(entries[index - 1])) index--;
      insert({ item, costMs, mask }, index);
    },

    pushNewest,

    thin(stream) {
      const waiting = entries;
      let replaced = 0;
      entries = [];
      backlogMs = 0;
      for (const entry of waiting) {
        const { item, costMs } = entry;
        if (item.kind !== 'move' || item.source !== stream) insert(entry);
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
