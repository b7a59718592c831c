import isEqual from 'fast-deep-equal';
import { createContext, use, useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import type { Client } from '../client/createClient';
import type { ArgumentOf, Commands, PlainTopicName, TopicName, ValueOf } from '../client/types';
import type { Cancel } from '../support/cancel';
import type { Changing } from '../support/changing';
import { report, showToast } from '../ui';
import { buildWiring, type Wiring } from '../model/joints/wiring';
import type { Result } from '../support/result';

export const ClientContext = createContext<Client | null>(null);

const useClient = (): Client => use(ClientContext)!;

export const useApi = (): Commands => useClient().api;

function useFollow(name: string, argument?: unknown): (listener: () => void) => Cancel {
  const client = useClient();
  const json = JSON.stringify(argument);
  return useCallback(
    (listener) => client.follow(name, json && JSON.parse(json), listener),
    [client, name, json],
  );
}

const whole = <Part>(value: unknown): Part => value as Part;

/** A piece of the engine's state. It renders again only when what `select` gives is not equal. */
export function useTopic<Name extends PlainTopicName, Part = ValueOf<Name>>(
  name: Name,
  select: (value: ValueOf<Name>) => Part = whole,
): Part {
  const client = useClient();
  const read = useCallback(() => client.read(name) as ValueOf<Name>, [client, name]);
  return useSyncExternalStoreWithSelector(useFollow(name), read, null, select, isEqual);
}

/** Undefined at first. When the argument changes, the old value stands until the new one comes. */
export function useTopicFor<Name extends TopicName>(
  name: Name,
  argument: ArgumentOf<Name> | undefined,
): ValueOf<Name> | undefined {
  const client = useClient();
  const value = useSyncExternalStore(useFollow(name, argument), () => client.read(name, argument));
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return (value === undefined ? last : value) as ValueOf<Name> | undefined;
}

/** For state that changes too often to render for each change. */
export function useChangingTopic<Name extends PlainTopicName>(name: Name): Changing<ValueOf<Name>>;
export function useChangingTopic<Name extends TopicName>(
  name: Name,
  argument: ArgumentOf<Name>,
): Changing<ValueOf<Name> | undefined>;
export function useChangingTopic(name: TopicName, argument?: unknown): Changing<unknown> {
  const client = useClient();
  const follow = useFollow(name, argument);
  return useMemo(
    () => ({ follow, read: () => client.read(name, argument) }),
    [client, follow, name, argument],
  );
}

/** A servo bus has 254 channels, which is too many to wire again for each component. */
const wirings = new WeakMap<object, Wiring>();

export function useWiring(): Wiring {
  const stored = useTopic('joints.wiring');
  const wiring =
    wirings.get(stored) ?? buildWiring(stored.board, stored.joints, stored.locks, stored.unit);
  wirings.set(stored, wiring);
  return wiring;
}

export const useConnected = (): boolean =>
  useTopic('connection.session', ({ state }) => state === 'connected');

/** Shows the outcome of a command that can be undone, and says whether it was done. */
export function useUndoable(): (done: Result<number>, message: string) => boolean {
  const api = useApi();
  return (done, message) => {
    if (done.ok) {
      showToast(message, { label: 'Undo', onPress: () => api.app.undo(done.value).then(report) });
    }
    return report(done);
  };
}
