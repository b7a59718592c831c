import type { Deliver } from '../api/feed';
import type { Session } from '../api/session';
import type { Cancel } from '../support/cancel';
import { createListeners, type Listeners } from '../support/listeners';
import { pausable } from './pausable';
import type { Commands } from './types';

/** A session in this process, or its stand-in across a socket. */
export interface EngineLink extends Pick<Session, 'call' | 'unfollow'> {
  follow(...request: Parameters<Session['follow']>): unknown;
}

export interface Client {
  api: Commands;
  /** Undefined until the engine has sent it. */
  read(name: string, argument?: unknown): unknown;
  follow(name: string, argument: unknown, listener: () => void): Cancel;
  /** While it is paused, the engine sends it nothing. */
  setPaused(paused: boolean): void;
  /** The same with a pause of its own, for a part of the app that can go out of sight. */
  branch(): Client;
  /** For a link that has been made anew. */
  followAgain(): void;
}

const keyOf = (name: string, argument: unknown): string =>
  argument === undefined ? name : `${name} ${JSON.stringify(argument)}`;

/** An object that has every member, each made when it is first asked for. */
function madeOnDemand(make: (name: string) => unknown): object {
  return new Proxy<Record<string, unknown>>(
    {},
    { get: (made, name) => (made[String(name)] ??= make(String(name))) },
  );
}

export function createClient(connect: (deliver: Deliver) => EngineLink): Client {
  const values = new Map<string, unknown>();
  const followed = new Map<string, { listeners: Listeners; ask(): void }>();

  const link = connect((changes) => {
    for (const [key, value] of changes) {
      const isPlain = !key.includes(' ');
      if (isPlain || followed.has(key)) values.set(key, value);
    }
    for (const [key] of changes) followed.get(key)?.listeners.notify();
  });

  return pausable({
    api: madeOnDemand((area) =>
      madeOnDemand(
        (name) =>
          (...args: unknown[]) =>
            link.call(`${area}.${name}`, args),
      ),
    ) as Commands,

    read: (name, argument) => values.get(keyOf(name, argument)),

    follow(name, argument, listener) {
      const key = keyOf(name, argument);
      const ask = (): void => void link.follow(key, name, argument);
      const entry = followed.get(key) ?? { listeners: createListeners(), ask };
      if (!followed.has(key)) ask();
      followed.set(key, entry);
      const cancel = entry.listeners.add(listener);

      function unfollow(): void {
        if (entry.listeners.any() || followed.get(key) !== entry) return;
        followed.delete(key);
        if (argument !== undefined) values.delete(key);
        link.unfollow(key);
      }
      return () => {
        cancel();
        // Not at once: the screen that takes this one's place follows much of the same.
        if (!entry.listeners.any()) void Promise.resolve().then(unfollow);
      };
    },

    followAgain: () => followed.forEach(({ ask }) => ask()),
  });
}
