import type { Context } from '../engine/context';
import type { Cancel } from '../support/cancel';
import { messageOf } from '../support/result';
import type { Source } from './define';

const FRAME_MS = 16;

/** New values, by the key under which each was followed. */
type Changes = [key: string, value: unknown][];

/** Settles when the client has taken them. */
export type Deliver = (changes: Changes) => unknown;

/**
 * Tells one client of the state that it follows: at most once a frame, and one batch at a time, so
 * that a client that stalls costs neither time nor memory.
 */
export interface Feed {
  follow(key: string, source: Source): void;
  unfollow(key: string): void;
  count(): number;
  /** Runs `work`, and resolves once what it changed has been sent. */
  after<Value>(work: () => Promise<Value>): Promise<Value>;
  close(): void;
}

interface Followed {
  key: string;
  source: Source;
  cancels: Cancel[];
  dueMs: number;
  /** Numbers its last change. */
  change: number;
  onSent: (() => void)[];
}

export function createFeed({ clock, atoms, log }: Context, deliver: Deliver): Feed {
  const all = new Map<string, Followed>();
  const unsent = new Set<Followed>();
  let changeCount = 0;
  let nextFrameMs = -Infinity;
  let isDelivering = false;
  let cancelSend: Cancel | undefined;

  function schedule(): void {
    cancelSend?.();
    if (isDelivering || unsent.size === 0) return;
    let dueMs = Infinity;
    unsent.forEach((followed) => (dueMs = Math.min(dueMs, followed.dueMs)));
    cancelSend = clock.at(Math.max(dueMs, nextFrameMs, clock.nowMs()), send);
  }

  function send(): void {
    const nowMs = clock.nowMs();
    const changes: Changes = [];
    isDelivering = true;
    nextFrameMs = nowMs + FRAME_MS;
    for (const followed of [...unsent]) {
      const { key, source, dueMs, onSent } = followed;
      if (dueMs > nowMs) continue;
      unsent.delete(followed);
      onSent.splice(0).forEach((resolve) => resolve());
      try {
        changes.push([key, source.read()]);
        followed.dueMs = nowMs + (source.everyMs ?? 0);
        if (source.isMoving?.()) unsent.add(followed);
      } catch (error) {
        // What a screen asks for must never bring the engine down.
        log.note('error', `Could not show ${key}: ${messageOf(error)}`);
      }
    }
    const delivered = (): void => {
      isDelivering = false;
      schedule();
    };
    Promise.resolve(deliver(changes)).then(delivered, delivered);
  }

  function unfollow(key: string): void {
    const followed = all.get(key);
    if (!followed) return;
    all.delete(key);
    unsent.delete(followed);
    for (const release of [...followed.cancels, ...followed.onSent]) release();
    schedule();
  }

  return {
    unfollow,
    count: () => all.size,
    close: () => [...all.keys()].forEach(unfollow),

    follow(key, source) {
      unfollow(key);
      const followed: Followed = {
        key,
        source,
        cancels: [],
        dueMs: -Infinity,
        change: 0,
        onSent: [],
      };
      function onChange(): void {
        followed.change = ++changeCount;
        if (unsent.has(followed) || all.get(key) !== followed) return;
        unsent.add(followed);
        schedule();
      }
      all.set(key, followed);
      followed.cancels = source.on.map((cause) =>
        typeof cause === 'function' ? cause(onChange) : atoms.sub(cause, onChange),
      );
      onChange();
    },

    async after(work) {
      const countBefore = changeCount;
      const value = await work();
      await Promise.all(
        [...unsent]
          .filter(({ change }) => change > countBefore)
          .map(({ onSent }) => new Promise<void>((resolve) => onSent.push(resolve))),
      );
      return value;
    },
  };
}
