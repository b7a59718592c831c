import type { Atom } from 'jotai';
import type { Cancel } from '../../ports/cancel';
import type { Store } from '../../core/support/store';

export interface PausableStore extends Store {
  /** While paused it has no subscription. On resuming, each listener that missed a change is called. */
  setPaused(paused: boolean): void;
}

interface Subscription {
  atom: Atom<unknown>;
  listener(): void;
  /** Null while paused. */
  cancel: Cancel | null;
  valueAtPause?: unknown;
}

/** A view of `store` for a screen that stays mounted while out of sight. It starts paused. */
export function createPausableStore(store: Store): PausableStore {
  const subscriptions = new Set<Subscription>();
  let isPaused = true;

  function pause(subscription: Subscription): void {
    subscription.valueAtPause = store.get(subscription.atom);
    subscription.cancel?.();
    subscription.cancel = null;
  }

  function resume(subscription: Subscription): void {
    const { atom, listener, valueAtPause } = subscription;
    subscription.cancel = store.sub(atom, listener);
    subscription.valueAtPause = undefined;
    if (!Object.is(store.get(atom), valueAtPause)) listener();
  }

  return {
    get: store.get,
    set: store.set,
    sub(atom, listener) {
      const subscription = { atom, listener, cancel: isPaused ? null : store.sub(atom, listener) };
      if (isPaused) pause(subscription);
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
        subscription.cancel?.();
      };
    },
    setPaused(paused) {
      if (paused === isPaused) return;
      isPaused = paused;
      subscriptions.forEach(paused ? pause : resume);
    },
  };
}
