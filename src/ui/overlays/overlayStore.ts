import { atom, createStore, useAtomValue, type Atom } from 'jotai';
import type { ReactNode } from 'react';

/** What floats over the screens. */
export const overlayStore = createStore();

export const useOverlay = <Value>(state: Atom<Value>): Awaited<Value> =>
  useAtomValue(state, { store: overlayStore });

/** Open dialogs by id, the topmost last. */
export const dialogsAtom = atom<ReadonlyMap<string, ReactNode>>(new Map());
