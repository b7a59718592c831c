import type { Atom } from 'jotai';
import type { Atoms } from '../../engine/atoms';
import type { Cancel } from '../../support/cancel';

export interface PausableStore extends Atoms {
  /** While paused it has no subscription. On resuming, each listener that missed a change is called. */
  setPaused(paused: boolean): void;
}

interface Subscription {
  atom: Atom<unknown>;
  listener(): void;
  /** Null while paused. */
  cancel: Cancel | null;
}

/** Readers hold different values, so the listeners are called whatever the atom comes back to. */
const MIXED = Symbol();

/** A view of `store` for a screen that stays mounted while out of sight. It starts paused. */
export function createPausableStore(store: Atoms): PausableStore {
  const subscriptions = new Set<Subscription>();
  /** What each atom's readers hold. Null unless paused. */
  let seen: WeakMap<Atom<unknown>, unknown> | null = new WeakMap();

  function get<Value>(atom: Atom<Value>): Value {
    const value = store.get(atom);
    seen?.set(atom, !seen.has(atom) || Object.is(seen.get(atom), value) ? value : MIXED);
    return value;
  }

  function pause(): void {
    seen = new WeakMap();
    for (const { atom } of subscriptions) get(atom);
    for (const subscription of subscriptions) {
      subscription.cancel?.();
      subscription.cancel = null;
    }
  }

  function resume(held: WeakMap<Atom<unknown>, unknown>): void {
    seen = null;
    for (const subscription of subscriptions) {
      const { atom, listener } = subscription;
      subscription.cancel ??= store.sub(atom, listener);
      if (!Object.is(store.get(atom), held.get(atom))) listener();
    }
  }

  return {
    get,
    set: store.set,
    sub(atom, listener) {
      if (seen) get(atom);
      const subscription = { atom, listener, cancel: seen ? null : store.sub(atom, listener) };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
        subscription.cancel?.();
      };
    },
    setPaused(paused) {
      if (paused && !seen) pause();
      else if (!paused && seen) resume(seen);
    },
  };
}
