import { createContext, use } from 'react';
import type { Core } from '../core/createCore';

export const CoreContext = createContext<Core | null>(null);

/** `App` also provides the core's store, so `useAtomValue` reads its atoms with no more ado. */
export function useCore(): Core {
  const core = use(CoreContext);
  if (!core) throw new Error('useCore() needs an <App> above it');
  return core;
}
