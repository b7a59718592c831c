import { debounce } from 'es-toolkit/function';
import isEqual from 'fast-deep-equal';
import { startTransition, useLayoutEffect, useMemo, useReducer, useRef } from 'react';
import { Platform } from 'react-native';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { unchanging, type Changing } from '../../support/changing';
import { useLatest } from './useLatest';

/** For a prop that takes a number either way. */
export const useAsChanging = <Value extends number | null>(
  value: Value | Changing<Value>,
): Changing<Value> =>
  useMemo(() => (value && typeof value === 'object' ? value : unchanging(value)), [value]);

/** Renders again only when what `select` gives is not equal. */
export const useChanging = <Value, Part>(
  { follow, read }: Changing<Value>,
  select: (value: Value) => Part,
): Part => useSyncExternalStoreWithSelector(follow, read, null, select, isEqual);

const REST_MS = 1000;
const owedRenders = new Set<() => void>();
const renderAtRest = debounce(() => {
  startTransition(() => owedRenders.forEach((render) => render()));
  owedRenders.clear();
}, REST_MS);

/**
 * Gives the value to render. On a phone a change renders nothing, since even the least render
 * costs milliseconds of the servos' thread: `setNatively` hands it to the view with
 * `setNativeProps`, and React catches up once all is at rest. A browser's views have no such
 * method, so there each change renders.
 */
export function useNativelySet<Value>(
  changing: Changing<Value>,
  setNatively: (value: Value, before?: Value) => void,
): Value {
  const [, render] = useReducer((count: number) => count + 1, 0);
  const rendered = changing.read();
  const shown = useRef({ value: rendered, isRendered: true });

  const keepUp = useLatest(() => {
    const value = changing.read();
    if (value === shown.current.value) return;
    if (Platform.OS === 'web') return render();
    setNatively(value, shown.current.value);
    shown.current = { value, isRendered: false };
    owedRenders.add(render);
    renderAtRest();
  });
  useLayoutEffect(() => changing.follow(() => keepUp.current()), [changing, keepUp]);

  useLayoutEffect(() => {
    // React leaves out a prop that is as it last rendered it, whatever the view has been given since.
    if (!shown.current.isRendered && shown.current.value !== rendered) setNatively(rendered);
    shown.current = { value: rendered, isRendered: true };
    keepUp.current();
  });
  return rendered;
}
