import { createContext, use } from 'react';
import type { Engine } from '../engine/createEngine';

export const EngineContext = createContext<Engine | null>(null);

/** `App` also provides the engine's store, so `useAtomValue` reads its atoms with no more ado. */
export function useEngine(): Engine {
  const engine = use(EngineContext);
  if (!engine) throw new Error('useCore() needs an <App> above it');
  return engine;
}
