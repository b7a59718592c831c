import { atom, createStore } from 'jotai';
import type { ReactNode } from 'react';

/** What floats over the screens. It is apart from the app's store, which knows no React. */
export const overlayStore = createStore();

/** Open dialogs by id, the topmost last. */
export const dialogsAtom = atom<ReadonlyMap<string, ReactNode>>(new Map());
