import type { Cancel } from './cancel';
import { createListeners } from './listeners';

/** A value that may change many times a second. */
export interface Changing<Value> {
  /** Gives the very same value until it changes. */
  read(): Value;
  /** The listener may also be called when nothing has changed. */
  follow(listener: () => void): Cancel;
}

export type Settable<Value> = Changing<Value> & { set(value: Value): void };

export function createChanging<Value>(value: Value): Settable<Value> {
  const listeners = createListeners();
  return {
    read: () => value,
    follow: listeners.add,
    set(next) {
      value = next;
      listeners.notify();
    },
  };
}

export const unchanging = <Value>(value: Value): Changing<Value> => ({
  read: () => value,
  follow: () => () => {},
});

/** `join` runs only when the result is read, and once for each change. */
export function combine<First, Second, Value>(
  first: Changing<First>,
  second: Changing<Second>,
  join: (first: First, second: Second) => Value,
): Changing<Value> {
  let last: { one: First; other: Second; value: Value } | undefined;
  return {
    read() {
      const one = first.read();
      const other = second.read();
      if (!last || last.one !== one || last.other !== other)
        last = { one, other, value: join(one, other) };
      return last.value;
    },
    follow(listener) {
      const cancels = [first.follow(listener), second.follow(listener)];
      return () => cancels.forEach((cancel) => cancel());
    },
  };
}

const NOTHING = unchanging(undefined);

export const derive = <Source, Value>(
  source: Changing<Source>,
  convert: (source: Source) => Value,
): Changing<Value> => combine(source, NOTHING, convert);
