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
  source: Source;
  cancels: Cancel[];
  dueMs: number;
  /** Numbers its last change. 0 once that has been sent. */
  change: number;
  onSent: (() => void)[];
}

export function createFeed({ clock, atoms, log }: Context, deliver: Deliver): Feed {
  const all = new Map<string, Followed>();
  let changeCount = 0;
  let nextFrameMs = -Infinity;
  let isDelivering = false;
  let cancelSend: Cancel | undefined;

  function schedule(): void {
    cancelSend?.();
    const changed = [...all.values()].filter(({ change }) => change > 0);
    if (isDelivering || changed.length === 0) return;
    const dueMs = Math.min(...changed.map((one) => one.dueMs));
    cancelSend = clock.at(Math.max(dueMs, nextFrameMs, clock.nowMs()), send);
  }

  function send(): void {
    const nowMs = clock.nowMs();
    const changes: Changes = [];
    isDelivering = true;
    nextFrameMs = nowMs + FRAME_MS;
    for (const [key, followed] of all) {
      const { source, change, dueMs, onSent } = followed;
      if (change === 0 || dueMs > nowMs) continue;
      followed.change = 0;
      onSent.splice(0).forEach((resolve) => resolve());
      try {
        changes.push([key, source.read()]);
        followed.dueMs = nowMs + (source.everyMs ?? 0);
        if (source.isMoving?.()) followed.change = change;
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
    const { cancels = [], onSent = [] } = all.get(key) ?? {};
    all.delete(key);
    for (const release of [...cancels, ...onSent]) release();
    schedule();
  }

  return {
    unfollow,
    count: () => all.size,
    close: () => [...all.keys()].forEach(unfollow),

    follow(key, source) {
      unfollow(key);
      const followed: Followed = { source, cancels: [], dueMs: -Infinity, change: 0, onSent: [] };
      function onChange(): void {
        const wasSent = followed.change === 0;
        followed.change = ++changeCount;
        if (wasSent) schedule();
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
        [...all.values()]
          .filter(({ change }) => change > countBefore)
          .map(({ onSent }) => new Promise<void>((resolve) => onSent.push(resolve))),
      );
      return value;
    },
  };
}
